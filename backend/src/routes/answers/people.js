import { z } from 'zod';
import { count, id } from './basics.js';

/** All that riders and drivers see of each other. */
export const person = z.object({
  id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: count,
});

export const vehicle = z.object({
  vehicleMake: z.string(),
  vehicleModel: z.string(),
  vehicleColour: z.string().nullish(),
  plate: z.string(),
});
