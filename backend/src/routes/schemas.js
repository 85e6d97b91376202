import { z } from 'zod';
import { position } from '../../../common/fields.js';

export const idParam = z.object({ id: z.uuid() });

export const date = (message) => z.iso.date(message).regex(/^2/, message);

export const page = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  before: z.uuid().optional(),
});

// A route that moves money or sets fares is strict, since an ignored field could cost someone.

export const noFields = z.strictObject({});

/** Strict, but that a client may send back the `resource` as it got it, read-only fields and all. */
export function strictBesides(resource, schema) {
  const isReadOnly = (name) => Object.hasOwn(resource.shape, name) && !(name in schema.shape);
  const writable = (body) =>
    body && Object.fromEntries(Object.entries(body).filter(([name]) => !isReadOnly(name)));
  return z.preprocess(writable, schema.strict());
}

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
