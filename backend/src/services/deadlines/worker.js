import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '../../../../common/rules.js';
import { carryOutDeletion } from '../accounts/deletion.js';
import { announceAccount } from '../accounts/users.js';
import { advanceSearch } from '../dispatch/search.js';
import { settleRide } from '../payments/ledger.js';
import { endIfAbandoned } from '../rides/abandonment.js';
import { waitForPhones } from '../rides/silence.js';
import { DEADLINE } from './schedule.js';
import { sweep } from './sweep.js';

/** Each may run twice, since a slow process cannot be told from a dead one. */
const HANDLERS = {
  [DEADLINE.search]: advanceSearch,
  [DEADLINE.payment]: settleRide,
  [DEADLINE.abandonment]: endIfAbandoned,
  [DEADLINE.accountNews]: announceAccount,
  [DEADLINE.deletion]: carryOutDeletion,
  [DEADLINE.sweep]: sweep,
};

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

async function work(ctx, { attempts, ...claimed }) {
  try {
    await HANDLERS[claimed.kind](ctx, claimed.subjectId);
  } catch (error) {
    const dueAt = new Date(ctx.clock.now() + Math.min(2 ** attempts * SECOND, LONGEST_RETRY_MS));
    await ctx.db.deadline.updateMany({ where: claimed, data: { dueAt, claim: null } });
    throw error;
  }
  await ctx.db.deadline.deleteMany({ where: claimed });
}

/** Starts a batch of due work without waiting for it, so a slow processor delays no offer. */
async function startDueWork(ctx) {
  const due = await claimDue(ctx);
  for (const deadline of due) ctx.background.run(deadline.kind, () => work(ctx, deadline));
  return due.length;
}

/** Returns the function that a server calls again and again. */
export function createDeadlinePoll(ctx) {
  let lostDatabase = false;
  return async () => {
    try {
      if (lostDatabase) await waitForPhones(ctx);
      await startDueWork(ctx);
      lostDatabase = false;
    } catch (error) {
      lostDatabase = true;
      throw error;
    }
  };
}

/** Works until nothing is due, for those who move the clock. */
export async function finishDueWork(ctx) {
  do await ctx.background.idle();
  while ((await startDueWork(ctx)) > 0);
}
