import { z } from 'zod';
import { id, time } from './basics.js';

export const storedRating = z
  .object({
    id,
    rideId: id,
    fromUserId: id,
    toUserId: id,
    stars: z.int().min(1).max(5),
    comment: z.string().nullable(),
    createdAt: time,
  })
  .meta({ id: 'Rating' });

export const flaggedRating = storedRating.extend({
  fromName: z.string(),
  toName: z.string(),
  fromRole: z.enum(['rider', 'driver']),
  handledAt: time.nullable(),
  handledByName: z.string().nullable(),
  handledNote: z.string().nullable(),
});

/** The part of a ride that tells of the viewer's own rating. */
export const rideRating = z.object({
  myRating: storedRating.pick({ stars: true, comment: true }).nullable(),
  rateUntil: time.nullable(),
});
