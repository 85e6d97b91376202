import { isActive } from '../../../../common/rides.js';
import { SECOND } from '../../../../common/rules.js';
import { announceAccount } from '../accounts/users.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { continueSearch } from '../dispatch/search.js';
import { changeRide, updateRide } from '../rides/change.js';
import { endRide } from '../rides/ending.js';
import { markForReview } from '../rides/review.js';
import { nextOperation, paymentState } from './plan.js';
import { askProcessor } from './processor.js';

const RETRY_AFTER_MS = 5 * SECOND;
const CALLER_PATIENCE_MS = 5 * SECOND;

export const operationsOf = (db, rideId) =>
  db.paymentOperation.findMany({ where: { rideId }, orderBy: { step: 'asc' } });

export const appendOperation = ({ tx, ride, now }, operations, operation) =>
  tx.paymentOperation.create({
    data: { ...operation, rideId: ride.id, step: operations.length, createdAt: new Date(now) },
  });

/** The deadline makes sure that the ride is settled even if this process dies first. */
export const scheduleSettlement = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.payment, ride.id, now + RETRY_AFTER_MS);

/** Settles the ride after the commit. The caller waits for that, unless the processor is slow. */
export async function settleSoon(change) {
  const { ctx, ride } = change;
  await scheduleSettlement(change);
  change.afterCommit(() =>
    ctx.background.runAndWait('payment', () => settleRide(ctx, ride.id), CALLER_PATIENCE_MS),
  );
}

async function recordOutcome(change, operation, outcome) {
  const { count } = await change.tx.paymentOperation.updateMany({
    where: { id: operation.id, status: 'pending' },
    data: outcome.ok
      ? { status: 'succeeded', ref: outcome.ref }
      : { status: 'declined', declineCode: outcome.code ?? 'declined' },
  });
  if (count === 0 || outcome.ok) return;
  if (operation.kind === 'refund') {
    const review = markForReview(change.ride, { refund_declined: true });
    await updateRide(change, { ...review, needsReview: true });
  }
  if (operation.kind === 'authorize') {
    // Nothing came of the quote, so the rider may use it with another card.
    await updateRide(change, { quoteId: null });
    if (isActive(change.ride)) {
      await endRide(change, 'cancel', { cancelledBy: 'system', endReason: 'card_declined' });
    }
  }
}

async function updatePaymentState(change, operations) {
  const before = change.ride;
  const state = paymentState(before, operations);
  if (Object.keys(state).every((name) => state[name] === before[name])) return;
  await updateRide(change, state);
  if ([before, state].some(({ paymentStatus }) => paymentStatus === 'failed')) {
    change.afterCommit(() => announceAccount(change.ctx, before.riderId));
  }
  if (change.ride.status === 'requested') await continueSearch(change);
}

/** Returns the operation to send, which is committed first, or nothing when all is settled. */
async function takeNextStep(change) {
  const { tx, ride } = change;
  const operations = await operationsOf(tx, ride.id);
  let operation = operations.find(({ status }) => status === 'pending');
  const planned = !operation && nextOperation(ride, operations);
  if (planned) operations.push((operation = await appendOperation(change, operations, planned)));
  await updatePaymentState(change, operations);
  // The search may have just given up, which leaves a hold to void.
  if (!operation && change.ride.status !== ride.status) return takeNextStep(change);
  if (!operation) return void (await unschedule(tx, [DEADLINE.payment], ride.id));
  const attempt = await tx.paymentOperation.update({
    where: { id: operation.id },
    data: { attempts: { increment: 1 } },
    include: { card: true },
  });
  return { ...attempt, ride };
}

/**
 * Works through a ride's ledger. It throws when an outcome is unknown, and the payment deadline
 * then runs it again with the same key. The processor is never called inside a transaction.
 */
export async function settleRide(ctx, rideId) {
  let operation = await changeRide(ctx, rideId, takeNextStep);
  while (operation) {
    const sent = operation;
    const outcome = await askProcessor(ctx.processor, sent);
    operation = await changeRide(ctx, rideId, async (change) => {
      await recordOutcome(change, sent, outcome);
      return takeNextStep(change);
    });
  }
}
