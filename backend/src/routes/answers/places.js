import { z } from 'zod';
import { count, place, point } from './basics.js';

const detail = z.string().nullable().describe('A second line, such as the street or the town');

export const foundPlace = place.extend({
  detail,
  distanceM: count.optional(),
  approximate: z
    .literal(true)
    .optional()
    .describe('The map lacks the house, so its position is an estimate'),
  note: z.string().optional().describe('What was typed beyond the place, such as "Apt 4"'),
});

export const recentPlace = place.extend({ detail });

export const namedPoint = point.extend({ label: z.string().nullable(), detail });
