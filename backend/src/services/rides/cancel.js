import { RIDE, cancelFeeAt } from '../../../../common/rides.js';
import { DbNull } from '../../config/database.js';
import { Refusal, notFound } from '../../refusal.js';
import { continueSearch } from '../dispatch/search.js';
import { assertCanMove, changeRide, moveRide } from './change.js';
import { endRide, releaseDriver } from './ending.js';
import { doubtsAboutFee, markForReview } from './review.js';
import { cancelTerms } from './views.js';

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
  await endRide(change, 'cancel', { cancelledBy: 'rider', amountDue: fee, ...review });
}

async function cancelAsDriver(change) {
  if (change.ride.redispatched) return endRide(change, 'cancel', { cancelledBy: 'driver' });
  assertCanMove(change.ride, 'redispatch');
  await releaseDriver(change);
  await moveRide(change, 'redispatch', {
    redispatched: true,
    driverId: null,
    searchStartedAt: new Date(change.now),
    acceptedAt: null,
    arrivedAt: null,
    pickupDueAt: null,
    liveRoute: DbNull,
  });
  return continueSearch(change);
}

export const cancelRide = (ctx, userId, rideId, { acceptedFee }) =>
  changeRide(ctx, rideId, async (change) => {
    const { tx, ride } = change;
    if (![ride.riderId, ride.driverId].includes(userId)) {
      const cancelledBefore = await tx.offer.count({
        where: { rideId, driverId: userId, response: 'accepted' },
      });
      if (!cancelledBefore) throw notFound('ride');
    } else if (ride.status !== RIDE.cancelled) {
      await (userId === ride.riderId ? cancelAsRider(change, acceptedFee) : cancelAsDriver(change));
    }
  });
