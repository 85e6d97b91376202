import { HOUR, MINUTE } from '../../../../common/rules.js';
import { SESSION_IDLE_MS, endSessions } from '../accounts/sessions.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';

const SWEEP_EVERY_MS = 10 * MINUTE;

/** A sweep that is already due keeps its time, or frequent restarts would put it off for ever. */
export const ensureSweep = ({ db, clock }) =>
  db.deadline.createMany({
    data: { kind: DEADLINE.sweep, subjectId: 'all', dueAt: new Date(clock.now() + SWEEP_EVERY_MS) },
    skipDuplicates: true,
  });

/** Clears what has lapsed, and positions that nothing needs any more. */
export async function sweep(ctx) {
  const { db } = ctx;
  const now = ctx.clock.date();
  const hourAgo = new Date(now - HOUR);
  // Kept a while, so that a late Request hears "expired" rather than "not found".
  await db.quote.deleteMany({ where: { expiresAt: { lt: hourAgo } } });
  await db.signInCode.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.throttle.deleteMany({ where: { resetAt: { lt: now } } });
  await endSessions(ctx, { lastUsedAt: { lt: new Date(now - SESSION_IDLE_MS) } });
  await db.driverProfile.updateMany({
    where: {
      lastLat: { not: null },
      OR: [{ online: false }, { lastSeenAt: { lt: hourAgo } }],
      user: { ridesDriven: { none: { endedAt: null } } },
    },
    data: { lastLat: null, lastLng: null, lastHeading: null },
  });
  await db.$executeRaw`
    DELETE FROM "TracePoint" t USING "Ride" r
    WHERE r.id = t."rideId" AND r."endedAt" IS NOT NULL
      AND (r."lateTapsUntil" IS NULL OR r."lateTapsUntil" <= ${now})`;
  await schedule(db, DEADLINE.sweep, 'all', ctx.clock.now() + SWEEP_EVERY_MS);
}
