import { SECOND } from '../../../../common/rules.js';
import { DbNull } from '../../config/database.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { updateRide } from '../rides/moves.js';
import { DECLINE, blamesCard } from './declines.js';
import { nextOperation, paymentState } from './plan.js';

const RETRY_AFTER_MS = 5 * SECOND;

export const isPending = ({ status }) => status === 'pending';

export const operationsOf = (db, rideId) =>
  db.paymentOperation.findMany({ where: { rideId }, orderBy: { step: 'asc' } });

export const appendOperation = ({ tx, ride, now }, operations, { wayBack, ...operation }) =>
  tx.paymentOperation.create({
    data: {
      ...operation,
      wayBack: wayBack ?? DbNull,
      rideId: ride.id,
      step: operations.length,
      createdAt: new Date(now),
    },
  });

export const orderHold = (change, payer) =>
  appendOperation(change, [], { kind: 'authorize', amount: change.ride.quotedFare, ...payer });

/** The deadline makes sure that the ride is settled even if this process dies first. */
export const scheduleSettlement = ({ tx, ride, now }, dueAt = now + RETRY_AFTER_MS) =>
  schedule(tx, DEADLINE.payment, ride.id, dueAt);

export const stopSettlement = ({ tx, ride }) =>
  unschedule(tx, [DEADLINE.payment, DEADLINE.stuckPayment], ride.id);

/** A ride shows its ledger as card activity, so its version rises and the apps are told. */
export const ledgerChanged = (change) => updateRide(change, {});

/** So that the app offers another card next time. */
async function rememberHowCardDid({ tx, now }, { kind, cardId: id }, { ok, code }) {
  if (!id || ['void', 'refund'].includes(kind) || (!ok && !blamesCard(code))) return;
  await tx.paymentMethod.updateMany({
    where: ok ? { id, declinedAt: { not: null } } : { id },
    data: { declinedAt: ok ? null : new Date(now) },
  });
}

/** Returns false if the operation has its outcome already. */
export async function recordOutcome(change, operation, outcome) {
  const result = outcome.ok
    ? { status: 'succeeded', ref: outcome.ref }
    : { status: 'declined', declineCode: outcome.code ?? 'declined' };
  const { count } = await change.tx.paymentOperation.updateMany({
    where: { id: operation.id, status: 'pending' },
    data: { ...result, busyUntil: null, bankUrl: null },
  });
  if (count === 0) return false;
  await rememberHowCardDid(change, operation, outcome);
  await ledgerChanged(change);
  return true;
}

/**
 * For a success of an operation that may have been closed as declined, as when a call that seemed
 * lost arrives after all. A hold is taken up again, to be voided. Returns true for anything else,
 * since money then moved that the ledger does not have.
 */
export async function overturnDecline(change, { id, kind }, { ref }) {
  const isHold = kind === 'authorize';
  const { count } = await change.tx.paymentOperation.updateMany({
    where: {
      id,
      status: 'declined',
      declineCode: { notIn: [DECLINE.overturned, DECLINE.reversed] },
    },
    data: isHold
      ? { status: 'succeeded', ref, declineCode: null }
      : { declineCode: DECLINE.overturned },
  });
  return count > 0 && !isHold;
}

/**
 * Returns the operation that is pending, or stores and returns the next that the ride needs, if any.
 * It also brings the ride's payment columns in line with the ledger.
 */
export async function planOperation(change) {
  const { tx, ride } = change;
  const operations = await operationsOf(tx, ride.id);
  const planned = !operations.some(isPending) && nextOperation(ride, operations);
  if (planned) operations.push(await appendOperation(change, operations, planned));
  const state = paymentState(ride, operations);
  if (planned || Object.keys(state).some((name) => state[name] !== ride[name]))
    await updateRide(change, state);
  return operations.find(isPending);
}
