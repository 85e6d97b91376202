import { z } from 'zod';
import { amount, clockReading, count, currency, id, place, time } from './basics.js';
import { wholeRide } from './rides.js';

export const offer = z
  .object({
    id,
    rideId: id,
    driverId: id,
    response: z.enum(['pending', 'accepted', 'declined', 'expired']),
    sentAt: time,
    expiresAt: time,
    serverTime: clockReading,
    pickupKm: z.number().describe('By road, or in a straight line if `pickupMin` is null'),
    pickupMin: z.number().nullable(),
    km: z.number(),
    minutes: z.number(),
    fare: amount,
    currency,
    pickup: place,
    drop: place,
    hasToll: z.boolean(),
  })
  .meta({ id: 'Offer' });

export const pingsStored = z.object({
  offer: offer.nullable(),
  ride: wholeRide.nullable(),
  online: z.boolean(),
  handovers: count,
});
