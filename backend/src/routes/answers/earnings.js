import { z } from 'zod';
import { amount, count, currency, day, id, time } from './basics.js';
import { paymentStatus } from './payments.js';
import { rideStatus } from './rides.js';

const trip = z.object({
  id,
  endedAt: time,
  status: rideStatus,
  pickupLabel: z.string().nullable(),
  dropLabel: z.string().nullable(),
  paymentStatus,
  amount,
});

export const earnings = z.object({
  currency,
  timezone: z.string(),
  today: z.object({ total: amount, trips: count }),
  week: z.object({ start: day, total: amount, trips: count, unpaid: amount }),
  trips: z.array(trip),
});

const memberTotal = z.object({
  userId: id,
  name: z.string(),
  trips: count,
  collected: amount,
  unpaid: amount,
  refunded: amount,
});

export const memberTotals = z.object({ weekStart: day, currency, members: z.array(memberTotal) });
