import { RIDE, hasArrivedFarOff, isActive } from '../../../../common/rides.js';
import { SECOND } from '../../../../common/rules.js';
import { markIdle, noteAnswer, noteMissedOffer, reserveDriver } from '../dispatch/availability.js';
import { closeLapsedOffer, closeOpenOffer, timesAsked } from '../dispatch/offers.js';
import { continueSearch, stopSearch } from '../dispatch/search.js';
import { eraseMessages } from '../messages/messages.js';
import {
  orderRefund,
  withdrawRefunds,
  writeOffDebt,
  writeOffIfTooSmall,
} from '../payments/adjustments.js';
import * as attempts from '../payments/attempts.js';
import { awaitHold } from '../payments/hold.js';
import { orderConfirmedCharge } from '../payments/laterCharge.js';
import * as ledger from '../payments/ledger.js';
import { applyReversal } from '../payments/reversals.js';
import { askProcessor } from '../payments/sending.js';
import { orderDebtPayment } from '../payments/settlement.js';
import { stopWatchingForAbandonment, watchForAbandonment } from '../rides/abandonment.js';
import { isAtMeetingPoint, wasFarOff } from '../rides/arrival.js';
import * as destination from '../rides/destination.js';
import { allowLateTaps, recordLateStart, recordOfflineTrip } from '../rides/lateTaps.js';
import * as moves from '../rides/moves.js';
import { closeReview, flagForReview, lapseReview } from '../rides/review.js';
import { awaitDecision, confirmUndecided, waiveUndecided } from '../rides/undecided.js';
import { fixesSince, lastFixOfCar, watchCar } from '../tracking/car.js';
import { dropTrace } from '../tracking/trace.js';
import { announceAccount } from './account.js';
import { changeRide } from './changeRide.js';
import { offerWaitingRides } from './waitingRides.js';

// The life of a ride: each thing that can happen to it, and what is then done. A function that
// takes `change` runs inside the ride's transaction. The files in rideActions/ decide whether
// someone may make it happen, and do any slow work beforehand.

// Requesting and searching

/** The search starts once the hold is in place; see `paymentStateChanged`. */
export async function rideRequested(change, payer) {
  await ledger.orderHold(change, payer);
  await ledger.scheduleSettlement(change);
  await holdAwaited(change);
}

/** A request ends if neither the card service nor the rider's bank says yes in time. */
async function holdAwaited(change) {
  const endReason = await awaitHold(change);
  if (endReason) await rideCancelled(change, { cancelledBy: 'system', endReason });
}

/** The search takes its next step, from wherever it stands. Offers are made in order of request. */
export async function searchGoesOn(change) {
  if (change.ride.status !== RIDE.requested) return;
  if (change.ride.paymentStatus === 'pending') return holdAwaited(change);
  const lapsed = await closeLapsedOffer(change);
  if (lapsed) await offerLapsed(change, lapsed.driverId);
  const { isOver } = await continueSearch(change);
  if (isOver) await searchRanOut(change);
  else change.afterCommit(offerWaitingRides);
}

async function offerLapsed(change, driverId) {
  if ((await timesAsked(change, driverId)) > 1) return;
  const { wentOffline } = await noteMissedOffer(change.tx, driverId);
  if (wentOffline) change.afterCommit((ctx) => announceAccount(ctx, driverId));
}

export async function offerDeclined(change, driverId) {
  await closeOpenOffer(change, 'declined');
  await noteAnswer(change.tx, driverId);
  await searchGoesOn(change);
}

export async function offerAccepted(change, driverId) {
  await reserveDriver(change.tx, driverId);
  await closeOpenOffer(change, 'accepted');
  await moves.assignDriver(change, driverId);
  await stopSearch(change);
  await watchForAbandonment(change);
  showNewRoute(change);
}

/** After a no-show, the rider says that they are there after all. */
export async function riderStillWantsRide(change) {
  await moves.resumeSearch(change);
  await searchGoesOn(change);
}

async function searchRanOut(change) {
  if (change.ride.awaitingRider) await moves.endRide(change, 'cancel', NO_SHOW);
  else await moves.endRide(change, 'giveUp');
  await rideEnded(change);
}

// Driving

export async function driverArrived(change, tappedAt) {
  const isFar = wasFarOff(change.ride, await lastFixOfCar(change.tx, change.ride), tappedAt);
  await moves.markArrived(change, tappedAt, { isFar });
  await watchForAbandonment(change);
  if (isFar) await watchCar(change);
}

export async function arrivalTakenBack(change) {
  await moves.unmarkArrived(change);
  showNewRoute(change);
}

export async function tripStarted(change, tappedAt) {
  await moves.markStarted(change, tappedAt);
  await watchForAbandonment(change);
  showNewRoute(change);
}

export async function destinationProposed(change, quoteId) {
  await destination.storeProposal(change, quoteId, await lastFixOfCar(change.tx, change.ride));
  await watchCar(change);
}

export async function destinationAcknowledged(change) {
  await lapseOverdueProposal(change);
  if (!change.ride.pendingQuote) return;
  await destination.bindDestination(change);
  showNewRoute(change);
}

async function lapseOverdueProposal(change) {
  const fixes = await fixesSince(change.tx, change.ride, change.ride.pendingQuote.proposedAt);
  if (destination.hasProposalLapsed(change, fixes)) await destination.lapseProposal(change);
}

/** Runs every few seconds while the ride depends on where the car gets to. */
export async function carWatched(change) {
  const { tx, ride, now } = change;
  if (ride.pendingQuote) await lapseOverdueProposal(change);
  if (hasArrivedFarOff(ride) && isAtMeetingPoint(ride, await lastFixOfCar(tx, ride))) {
    await moves.updateRide(change, { waitingSince: new Date(now) });
  }
  if (change.ride.pendingQuote || hasArrivedFarOff(change.ride)) await watchCar(change);
}

function showNewRoute({ ride, afterCommit }) {
  afterCommit((ctx) => ctx.tracker.startLeg(ride.driverId));
}

// Ending

const NO_SHOW = { cancelledBy: 'driver', endReason: 'no_show' };

/** `priced` is the ride's columns from `priceCompletedTrip`. */
export async function tripCompleted(change, priced) {
  await moves.endRide(change, 'complete', priced);
  if (priced.endReason) await allowLateTaps(change);
  if (priced.amountUndecided > 0) await awaitDecision(change);
  await rideEnded(change);
}

/** `ending` says who cancelled, and may add a fee, a reason and marks for review. */
export async function rideCancelled(change, ending) {
  await moves.endRide(change, 'cancel', ending);
  if (change.ride.driverId && ending.cancelledBy !== 'driver') await allowLateTaps(change);
  await rideEnded(change);
}

/** The first driver to cancel is replaced. The second ends the ride. */
export async function driverCancelled(change, { isNoShow = false } = {}) {
  if (change.ride.redispatched) {
    return rideCancelled(change, isNoShow ? NO_SHOW : { cancelledBy: 'driver' });
  }
  await driverReleased(change);
  await moves.returnToSearch(change, { awaitingRider: isNoShow });
  await searchGoesOn(change);
}

async function rideEnded(change) {
  await closeOpenOffer(change, 'expired');
  await stopSearch(change);
  if (change.ride.driverId) await driverReleased(change);
  change.afterCommit(offerWaitingRides);
  await paymentNeeded(change);
}

async function driverReleased(change) {
  const mayBePricedAgain = change.ride.startedAt && change.ride.lateTapsUntil;
  if (!mayBePricedAgain) await dropTrace(change);
  await eraseMessages(change);
  await markIdle(change);
  await stopWatchingForAbandonment(change);
}

// After the end

/** The driver had started the trip, out of signal. If no Complete follows, the system prices it. */
export async function lateStartHeard(change, tappedAt) {
  await recordLateStart(change, tappedAt);
  await watchForAbandonment(change);
}

export async function offlineTripMeasured(change, measured) {
  await waiveUndecided(change);
  await recordOfflineTrip(change, measured);
  await dropTrace(change);
  await stopWatchingForAbandonment(change);
  if (change.ride.amountUndecided > 0) await awaitDecision(change);
}

export async function chargeConfirmed(change, reply) {
  await confirmUndecided(change);
  await closeReview(change, 'charged', reply);
  await orderConfirmedCharge(change);
  await paymentAwaited(change);
}

export async function chargeWaived(change, reply) {
  await waiveUndecided(change);
  await closeReview(change, 'waived', reply);
}

export async function decisionOverdue(change) {
  if (change.ride.amountUndecided === 0) return;
  await waiveUndecided(change);
  await lapseReview(change);
}

// Paying

/** Pay now. Returns the operation whose outcome the rider waits for. */
export async function riderPaysDebt(change, order) {
  await paymentAwaited(change);
  return orderDebtPayment(change, order);
}

/** A refund is the admin's answer to a review, so it closes that too. */
export async function adminRefunded(change, order) {
  const isInFull = order.amount === undefined;
  if (isInFull) await waiveUndecided(change);
  await orderRefund(change, order);
  await closeReview(change, 'refunded');
  await paymentAwaited(change);
}

export async function adminWroteOff(change, order) {
  await writeOffDebt(change, order);
  await closeReview(change, 'written_off');
  await paymentAwaited(change);
}

/** The ledger is worked through after the commit, and nobody waits for that. */
async function paymentNeeded(change) {
  const { id } = change.ride;
  await ledger.scheduleSettlement(change);
  change.afterCommit((ctx) => void ctx.background.run('payment', () => settleRide(ctx, id)));
}

/** The same for a caller who asked for the payment, and wants its outcome. */
async function paymentAwaited(change) {
  await ledger.scheduleSettlement(change);
  change.afterCommit((ctx) => settleAndWait(ctx, change.ride.id));
}

/** If the processor is slow, it goes on alone. */
export async function settleAndWait(ctx, rideId, patienceMs = 5 * SECOND) {
  const patience = AbortSignal.timeout(patienceMs);
  await ctx.background.runAndWait('payment', () => settleRide(ctx, rideId), patienceMs);
  await attempts.untilNoCallRuns(ctx, rideId, patience);
}

/**
 * Works through a ride's ledger. It throws when an outcome is unknown, and the payment deadline
 * then runs it again with the same key. The processor is called between the transactions.
 */
export async function settleRide(ctx, rideId) {
  const onRide = (step, ...details) =>
    changeRide(ctx, rideId, (change) => step(change, ...details));
  let operation = await onRide(nextPaymentStep);
  while (operation) {
    const sent = operation;
    const heardLate = (late) => ctx.background.run('payment', () => onRide(newsHeard, sent, late));
    const outcome = await askProcessor(ctx.processor, sent, heardLate).catch(async (error) => {
      await onRide(attempts.endAttempt, sent);
      throw error;
    });
    operation = await onRide(
      outcome.pending ? processorDeferred : processorAnswered,
      sent,
      outcome,
    );
  }
}

/** The outcome will come later, perhaps once the rider has confirmed with their bank. */
async function processorDeferred(change, operation, outcome) {
  await attempts.notePending(change, operation, outcome);
  if (operation.kind === 'authorize') await searchGoesOn(change);
}

async function processorAnswered(change, operation, outcome) {
  await outcomeKnown(change, operation, outcome);
  return nextPaymentStep(change);
}

/** A webhook, or a call that answered after its time. Without an outcome, the processor is asked. */
export async function newsHeard(change, operation, outcome) {
  if (outcome && !outcome.pending) await outcomeKnown(change, operation, outcome);
  await replan(change);
  await paymentNeeded(change);
}

async function outcomeKnown(change, operation, outcome) {
  if (!(await ledger.recordOutcome(change, operation, outcome))) {
    const isAstray = outcome.ok && (await ledger.overturnDecline(change, operation, outcome));
    if (isAstray) await flagForReview(change, 'payment_astray');
  } else if (!outcome.ok) {
    if (operation.kind === 'authorize') await holdDeclined(change, operation);
    if (operation.kind === 'refund') await refundDeclined(change);
    await writeOffIfTooSmall(change, operation, outcome);
  }
}

async function holdDeclined(change, { bankUrl }) {
  if (!isActive(change.ride)) return;
  // Nothing came of the quote, so the rider may use it with another card.
  await moves.updateRide(change, { quoteId: null });
  const endReason = bankUrl ? 'bank_unconfirmed' : 'card_declined';
  await rideCancelled(change, { cancelledBy: 'system', endReason });
}

async function refundDeclined(change) {
  await withdrawRefunds(change);
  await flagForReview(change, 'refund_declined');
}

export async function paymentReversed(change, reversalId, operation) {
  if (!(await applyReversal(change, reversalId, operation))) return;
  await flagForReview(change, operation.kind === 'refund' ? 'refund_declined' : 'chargeback');
  await newsHeard(change);
}

export async function paymentOverdue(change) {
  if (await attempts.hasStuckOperation(change)) await flagForReview(change, 'payment_stuck');
}

/** Returns the operation to send, which is committed first, or nothing if there is none to send. */
async function nextPaymentStep(change) {
  const operation = await replan(change);
  if (operation) return attempts.beginAttempt(change, operation);
  await ledger.stopSettlement(change);
}

async function replan(change) {
  const before = change.ride;
  const operation = await ledger.planOperation(change);
  if (change.ride !== before) await paymentStateChanged(change, before);
  return operation;
}

async function paymentStateChanged(change, before) {
  const debtChanged = [before, change.ride].some(({ paymentStatus }) => paymentStatus === 'failed');
  if (debtChanged) change.afterCommit((ctx) => announceAccount(ctx, before.riderId));
  if (change.ride.status !== RIDE.requested || before.paymentStatus !== 'pending') return;
  // The hold is in place. However long that took, the search gets its whole time.
  await moves.resumeSearch(change);
  await searchGoesOn(change);
}
