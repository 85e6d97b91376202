import { z } from 'zod';
import { amount, time } from './basics.js';
import { role } from './kerb.js';

const problem = z.object({
  from: role,
  text: z.string(),
  createdAt: time,
  contact: z.string().nullish().describe('A rider’s, for admins only'),
});

export const rideReview = z.object({
  review: z
    .object({
      status: z.enum(['open', 'closed']),
      outcome: z.enum(['stands', 'refunded', 'written_off', 'charged', 'waived']).nullable(),
      reply: z.string().nullable().describe('The admin’s answer, for whoever reported a problem'),
    })
    .nullable(),
  problems: z.array(problem).describe('Your own, or all of them for an admin'),
  amountUndecided: amount.describe('Charged on top only if an admin confirms it'),
  decideBy: time.nullable(),
  offlineTrip: z
    .object({ km: z.number(), minutes: z.number(), fare: amount })
    .nullable()
    .describe('The trip as it was driven, if the ride ended while its driver had no signal'),
});
