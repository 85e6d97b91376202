import { RIDE, cancelFeeAt } from '../../../../../common/rides.js';
import { Refusal, notFound } from '../../../refusal.js';
import { hasAccepted } from '../../dispatch/offers.js';
import { assertCanMove } from '../../rides/moves.js';
import { doubtsAboutFee, markForReview } from '../../rides/review.js';
import { cancelTerms } from '../../rides/views.js';
import { changeRide } from '../changeRide.js';
import { driverCancelled, rideCancelled } from '../ride.js';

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
  const driver =
    fee > 0 && (await tx.driverProfile.findUnique({ where: { userId: ride.driverId } }));
  const review = driver ? markForReview(ride, doubtsAboutFee(ride, driver, now)) : {};
  await rideCancelled(change, { cancelledBy: 'rider', amountDue: fee, ...review });
}

export const cancelRide = (ctx, userId, rideId, { acceptedFee }) =>
  changeRide(ctx, rideId, async (change) => {
    const { tx, ride } = change;
    if (![ride.riderId, ride.driverId].includes(userId)) {
      // A driver who repeats their cancel is no longer on the ride.
      if (!(await hasAccepted(tx, userId, rideId))) throw notFound('ride');
    } else if (ride.status !== RIDE.cancelled) {
      await (userId === ride.riderId
        ? cancelAsRider(change, acceptedFee)
        : driverCancelled(change));
    }
  });
