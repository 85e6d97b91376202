import { SECOND } from '../../../../common/rules.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { updateRide } from '../rides/moves.js';
import { nextOperation, paymentState } from './plan.js';

const RETRY_AFTER_MS = 5 * SECOND;

export const isPending = ({ status }) => status === 'pending';

export const operationsOf = (db, rideId) =>
  db.paymentOperation.findMany({ where: { rideId }, orderBy: { step: 'asc' } });

export const appendOperation = ({ tx, ride, now }, operations, operation) =>
  tx.paymentOperation.create({
    data: { ...operation, rideId: ride.id, step: operations.length, createdAt: new Date(now) },
  });

export const orderHold = (change, card) =>
  appendOperation(change, [], { kind: 'authorize', amount: change.ride.quotedFare, ...card });

/** The deadline makes sure that the ride is settled even if this process dies first. */
export const scheduleSettlement = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.payment, ride.id, now + RETRY_AFTER_MS);

export const stopSettlement = ({ tx, ride }) => unschedule(tx, [DEADLINE.payment], ride.id);

/** A ride shows its ledger as card activity, so its version rises and the apps are told. */
export const ledgerChanged = (change) => updateRide(change, {});

/** Returns false if another process recorded the outcome first. */
export async function recordOutcome(change, operation, outcome) {
  const { count } = await change.tx.paymentOperation.updateMany({
    where: { id: operation.id, status: 'pending' },
    data: outcome.ok
      ? { status: 'succeeded', ref: outcome.ref }
      : { status: 'declined', declineCode: outcome.code ?? 'declined' },
  });
  if (count > 0) await ledgerChanged(change);
  return count > 0;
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

/** Counts the attempt, and returns the operation with all that the processor is to be told. */
export async function beginAttempt({ tx, ride }, { id }) {
  const attempt = await tx.paymentOperation.update({
    where: { id },
    data: { attempts: { increment: 1 } },
    include: { card: true },
  });
  return { ...attempt, ride };
}
