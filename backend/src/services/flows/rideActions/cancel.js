import { RIDE, cancelFeeAt } from '../../../../../common/rides.js';
import { Refusal, notFound } from '../../../refusal.js';
import { hasAccepted } from '../../dispatch/offers.js';
import { assertNoShow } from '../../rides/arrival.js';
import { assertCanMove, refusalForStatus } from '../../rides/moves.js';
import { doubtsAboutFee, markForReview } from '../../rides/review.js';
import { assertRole } from '../../rides/roles.js';
import { cancelTerms } from '../../rides/views.js';
import { lastFixOfCar } from '../../tracking/car.js';
import { changeRide } from '../changeRide.js';
import { driverCancelled, rideCancelled, riderStillWantsRide } from '../ride.js';

async function cancelAsRider(change, acceptedFee) {
  const { tx, ride, now } = change;
  assertCanMove(ride, 'cancel');
  const fee = cancelFeeAt(cancelTerms(ride), now);
  if (fee > (acceptedFee ?? fee)) {
    throw new Refusal(
      409,
      'fee_changed',
      'The free time has ended, and cancelling now has a fee.',
      { fee },
    );
  }
  const doubts = fee > 0 && doubtsAboutFee(ride, await lastFixOfCar(tx, ride), now);
  const review = doubts ? markForReview(ride, doubts) : {};
  await rideCancelled(change, { cancelledBy: 'rider', amountDue: fee, ...review });
}

/** A driver who repeats their cancel is no longer on the ride, and nothing more happens. */
async function hasLeft({ tx, ride }, userId) {
  if ([ride.riderId, ride.driverId].includes(userId)) return false;
  if (await hasAccepted(tx, userId, ride.id)) return true;
  throw notFound('ride');
}

export const cancelRide = (ctx, userId, rideId, { acceptedFee }) =>
  changeRide(ctx, rideId, async (change) => {
    if ((await hasLeft(change, userId)) || change.ride.status === RIDE.cancelled) return;
    if (userId === change.ride.riderId) await cancelAsRider(change, acceptedFee);
    else await driverCancelled(change);
  });

export const reportNoShow = (ctx, driverId, rideId) =>
  changeRide(ctx, rideId, async (change) => {
    if (await hasLeft(change, driverId)) return;
    assertRole(change.ride, driverId, 'driver');
    if (change.ride.status === RIDE.cancelled) return;
    assertNoShow(change, await lastFixOfCar(change.tx, change.ride));
    await driverCancelled(change, { isNoShow: true });
  });

/** The rider's answer to a no-show. Repeating it does nothing. */
export const searchAgain = (ctx, riderId, rideId) =>
  changeRide(ctx, rideId, async (change) => {
    assertRole(change.ride, riderId, 'rider');
    if (change.ride.endedAt) throw refusalForStatus(change.ride);
    if (change.ride.awaitingRider) await riderStillWantsRide(change);
  });
