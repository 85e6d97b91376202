import { z } from 'zod';
import { id, time } from './basics.js';

export const role = z.enum(['rider', 'driver']);

export const message = z
  .object({
    id,
    draftId: id.nullable().describe('The `id` that its sender posted it with'),
    rideId: id,
    from: role,
    text: z.string(),
    createdAt: time,
  })
  .meta({ id: 'Message' });

export const rideAtKerb = z.object({
  note: z.string().nullable().describe('For the rider, and the driver who accepted, until the end'),
  waitingSince: time.nullable().describe('Null after Arrived while the car is still far off'),
  awaitingRider: z.boolean().describe('After a no-show, until the rider asks to search again'),
});
