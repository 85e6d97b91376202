import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { isPending, ledgerChanged, operationsOf, scheduleSettlement } from './ledger.js';
import { CALL_TIMEOUT_MS } from './processor.js';

// An operation between being stored and having its outcome: who is sending it, and who waits.

const LEASE_MS = CALL_TIMEOUT_MS + 3 * SECOND;
const HOLD_WAIT_MS = 30 * SECOND;
const BANK_WAIT_MS = 10 * MINUTE;
const STUCK_AFTER_MS = 15 * MINUTE;
const LOOK_AGAIN_MS = { soonest: 5 * SECOND, latest: 5 * MINUTE };

export const giveUpTimeOf = ({ giveUpAt, createdAt }) =>
  giveUpAt ? +giveUpAt : +createdAt + HOLD_WAIT_MS;

function isRiderWaiting({ ride, now }, { kind, wayBack, bankUrl, giveUpAt }) {
  if (!wayBack || (kind === 'authorize' && ride.endedAt)) return false;
  return !bankUrl || now < giveUpAt;
}

/**
 * Counts an attempt, and returns the operation with all that the processor is to be told. While
 * another attempt may still be running, in any process, it returns nothing.
 */
export async function beginAttempt(change, { id, busyUntil }) {
  const { tx, ride, now } = change;
  if (busyUntil > now) return void (await scheduleSettlement(change, +busyUntil));
  const attempt = await tx.paymentOperation.update({
    where: { id },
    data: { attempts: { increment: 1 }, busyUntil: new Date(now + LEASE_MS) },
    include: { card: true },
  });
  return { ...attempt, ride, isRiderWaiting: isRiderWaiting(change, attempt) };
}

/** For an attempt that brought no outcome. Returns false if another has taken over or succeeded. */
export async function endAttempt({ tx, ride }, { id, attempts, createdAt }, data) {
  const { count } = await tx.paymentOperation.updateMany({
    where: { id, attempts, status: 'pending' },
    data: { ...data, busyUntil: null },
  });
  if (count > 0 && !ride.reviewReasons.includes('payment_stuck')) {
    await schedule(tx, DEADLINE.stuckPayment, ride.id, +createdAt + STUCK_AFTER_MS);
  }
  return count > 0;
}

/** The bank's page has its own time. Once the rider is past it, the usual wait starts again. */
function waitAfter({ now }, { bankUrl, isRiderWaiting: isWaiting }, url) {
  if (!isWaiting || Boolean(url) === Boolean(bankUrl)) return undefined;
  return { bankUrl: url ?? null, giveUpAt: new Date(now + (url ? BANK_WAIT_MS : HOLD_WAIT_MS)) };
}

/** The processor has the operation and will say later. It is asked too, in case it never does. */
export async function notePending(change, operation, { ref, url }) {
  const wait = waitAfter(change, operation, url);
  if (!(await endAttempt(change, operation, { ref, ...wait }))) return;
  if (wait) await ledgerChanged(change);
  const { soonest, latest } = LOOK_AGAIN_MS;
  const patience = operation.isRiderWaiting && url ? 0 : (change.now - operation.createdAt) / 2;
  await scheduleSettlement(change, change.now + Math.min(Math.max(soonest, patience), latest));
}

export async function hasStuckOperation({ tx, ride, now }) {
  const pending = (await operationsOf(tx, ride.id)).find(isPending);
  return Boolean(pending) && now - pending.createdAt >= STUCK_AFTER_MS;
}

/** Waits while a call about the ride is under way, as after a double tap, until `signal` aborts. */
export async function untilNoCallRuns({ db, clock }, rideId, signal) {
  const where = { rideId, status: 'pending', busyUntil: { gt: clock.date() } };
  while (!signal.aborted && (await db.paymentOperation.count({ where })) > 0) await sleep(100);
}
