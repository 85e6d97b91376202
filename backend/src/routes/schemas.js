import { z } from 'zod';
import { position } from '../../../common/fields.js';

export const idParam = z.object({ id: z.uuid() });

export const page = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  before: z.uuid().optional(),
});

const degrees = (range) => z.string().trim().min(1).pipe(z.coerce.number()).pipe(range);

const blankAsAbsent = (schema) => z.preprocess((typed) => typed || undefined, schema.optional());

export const positionQuery = z.object({
  lat: degrees(position.shape.lat),
  lng: degrees(position.shape.lng),
});

export const optionalPositionQuery = z.object({
  lat: blankAsAbsent(positionQuery.shape.lat),
  lng: blankAsAbsent(positionQuery.shape.lng),
});

/** Epoch milliseconds on a phone's clock, which may be years wrong. */
export const phoneTime = z.number().min(0).max(1e13);

export const ping = position.extend({
  ts: phoneTime,
  heading: z.number().nullish(),
  accuracy: z.number().nullish(),
  speed: z.number().nullish(),
  sentAt: phoneTime.nullish(),
});
