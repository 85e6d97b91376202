import { z } from 'zod';
import { count, place, point } from './basics.js';

const detail = z.string().nullable().describe('A second line, such as the street or the town');

export const foundPlace = place.extend({ detail, distanceM: count.optional() });

export const recentPlace = place.extend({ detail });

export const namedPoint = point.extend({ label: z.string().nullable(), detail });
