import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '../../../../common/rules.js';

const BATCH = 50;
const LEASE_MS = 15 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

/** A claim pushes the deadline back, so the work comes round again if this process dies. */
function claimDue(ctx) {
  const now = ctx.clock.date();
  return ctx.db.$queryRaw`
    WITH due AS (
      SELECT kind, "subjectId" FROM "Deadline" WHERE "dueAt" <= ${now}
      ORDER BY "dueAt" LIMIT ${BATCH} FOR UPDATE SKIP LOCKED)
    UPDATE "Deadline" d
    SET claim = ${randomUUID()}, attempts = attempts + 1, "dueAt" = ${new Date(+now + LEASE_MS)}
    FROM due WHERE d.kind = due.kind AND d."subjectId" = due."subjectId"
    RETURNING d.kind, d."subjectId", d.claim, d.attempts`;
}

async function work(ctx, handlers, { attempts, ...claimed }) {
  try {
    await handlers[claimed.kind](ctx, claimed.subjectId);
  } catch (error) {
    const dueAt = new Date(ctx.clock.now() + Math.min(2 ** attempts * SECOND, LONGEST_RETRY_MS));
    await ctx.db.deadline.updateMany({ where: claimed, data: { dueAt, claim: null } });
    throw error;
  }
  await ctx.db.deadline.deleteMany({ where: claimed });
}

/**
 * Starts a batch of due work without waiting for it, so that a slow processor delays no offer.
 * `handlers` has a function `(ctx, subjectId)` for each kind of deadline.
 */
export async function startDueWork(ctx, handlers) {
  const due = await claimDue(ctx);
  for (const deadline of due)
    ctx.background.run(deadline.kind, () => work(ctx, handlers, deadline));
  return due.length;
}
