import { z } from 'zod';
import { amount, count, currency, day, id, time } from './basics.js';
import { memberNumber } from './members.js';
import { ridePayment } from './payments.js';
import { receiptNumber } from './receipts.js';
import { rideStatus } from './rides.js';

const totals = z.object({
  trips: count,
  collected: amount.describe('The money that moved: payments less refunds'),
  unpaid: amount.describe('What the week’s rides still owed at its end'),
  refunded: amount,
  writtenOff: amount,
});

const week = totals.extend({ start: day });

const trip = ridePayment
  .pick({
    paymentStatus: true,
    amountCollected: true,
    amountRefunded: true,
    amountWrittenOff: true,
  })
  .extend({
    id,
    receiptNumber,
    endedAt: time,
    status: rideStatus,
    pickupLabel: z.string().nullable(),
    dropLabel: z.string().nullable(),
    amount,
  });

const correction = z.object({
  number: count,
  bookedAt: time,
  kind: z.enum(['fare', 'fee', 'payment', 'refund', 'write_off', 'chargeback']),
  amount,
  rideId: id,
  receiptNumber,
  rideEndedAt: time,
});

export const earnings = z.object({
  memberNumber,
  currency,
  timezone: z.string(),
  today: z.object({ total: amount, trips: count }),
  week: week.extend({ total: amount.describe('Collected plus unpaid') }),
  trips: z.array(trip),
  corrections: z.array(correction),
});

export const memberTotals = z.object({
  weekStart: day,
  currency,
  members: z.array(totals.extend({ userId: id, memberNumber, name: z.string() })),
});

export const recentTakings = z.object({ memberNumber, currency, thisWeek: week, lastWeek: week });
