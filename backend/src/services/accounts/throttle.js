import { MINUTE } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { fingerprint } from './secret.js';

/** Counts an attempt in the database, so that the limit holds across processes. */
export async function throttle(ctx, { name, limit, windowMs, message }, subject) {
  const now = ctx.clock.date();
  const [{ count, resetAt }] = await ctx.db.$queryRaw`
    INSERT INTO "Throttle" AS t (key, count, "resetAt")
    VALUES (${fingerprint(ctx, name, subject)}, 1, ${new Date(+now + windowMs)})
    ON CONFLICT (key) DO UPDATE SET
      count = CASE WHEN t."resetAt" <= ${now} THEN 1 ELSE t.count + 1 END,
      "resetAt" = CASE WHEN t."resetAt" <= ${now} THEN excluded."resetAt" ELSE t."resetAt" END
    RETURNING count, "resetAt"`;
  if (count <= limit) return;
  const minutes = Math.ceil((resetAt - now) / MINUTE);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  throw new Refusal(429, 'too_many', message ?? `Too many attempts. Try again in ${wait}.`);
}
