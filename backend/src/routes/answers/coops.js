import { z } from 'zod';
import { currency, id } from './basics.js';
import { fareTable, pricedTrip } from './fares.js';

export const briefCoop = z
  .object({
    id,
    name: z.string(),
    country: z.string(),
    currency,
    timezone: z.string(),
    contact: z.string().nullable(),
    bounds: z.array(z.number()).length(4).describe('West, south, east and north'),
  })
  .meta({ id: 'Coop' });

export const wholeCoop = briefCoop.extend({
  areaPolygon: z.looseObject({ type: z.enum(['Polygon', 'MultiPolygon']) }).describe('GeoJSON'),
  fareTable,
  fareHistory: z.array(fareTable),
  comingFares: z.array(fareTable).describe('Tables that start later, soonest first'),
  example: pricedTrip,
});

export const coverage = z.object({ coop: briefCoop.nullable() });
