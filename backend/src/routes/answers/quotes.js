import { z } from 'zod';
import { amount, currency, id, kerb, place, polyline, time } from './basics.js';
import { briefCoop } from './coops.js';
import { pricedTrip, rates } from './fares.js';

export const quote = z
  .object({
    id,
    coopId: id,
    coop: briefCoop,
    pickup: place,
    drop: place,
    meetingPoint: kerb,
    dropPoint: kerb,
    polyline,
    hasToll: z.boolean(),
    currency,
    rates,
    ...pricedTrip.shape,
    cancelFee: amount,
    expiresAt: time,
  })
  .meta({ id: 'Quote' });

export const tripQuote = quote.extend({ nearestDriverMin: z.int().nullable() });
