import { z } from 'zod';
import { RATE_NAMES } from '../../../../common/fields.js';
import { amount, id, time } from './basics.js';

export const rates = z
  .object(Object.fromEntries(RATE_NAMES.map((name) => [name, amount])))
  .meta({ id: 'Rates' });

export const fareTable = z
  .object({
    coopId: id,
    version: z.int(),
    ...rates.shape,
    updatedAt: time.describe('When it was published'),
    effectiveAt: time,
    authorName: z.string().nullable(),
  })
  .meta({ id: 'FareTable' });

export const fareLine = z
  .object({
    kind: z.enum(['base', 'distance', 'time', 'minimum', 'cap', 'floor', 'cancel_fee']),
    amount,
    quantity: z.number().optional(),
    rate: amount.optional(),
  })
  .meta({ id: 'FareLine' });

export const fareRange = z.object({ min: amount, max: amount.nullable() });

export const pricedTrip = z.object({
  km: z.number(),
  minutes: z.number(),
  fare: amount,
  lines: z.array(fareLine),
  fareRange,
});

export const farePreview = z.object({
  samples: z.array(
    z.object({ km: z.number(), minutes: z.number(), before: amount, after: amount }),
  ),
  largeChange: z.boolean(),
});
