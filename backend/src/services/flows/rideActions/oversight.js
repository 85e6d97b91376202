import { isActive } from '../../../../../common/rides.js';
import { Refusal } from '../../../refusal.js';
import { rideOfCoop } from '../../rides/coopRides.js';
import { refusalForStatus } from '../../rides/moves.js';
import { closeReview } from '../../rides/review.js';
import { changeRide } from '../changeRide.js';
import { endStuckRide } from './stuckRides.js';

// What a co-op's admin does with its rides.

export async function markReviewed(ctx, coopId, id) {
  await rideOfCoop(ctx, coopId, id);
  await changeRide(ctx, id, closeReview);
}

export async function endAsAdmin(ctx, coopId, id) {
  const ride = await rideOfCoop(ctx, coopId, id);
  if (ride.endReason === 'admin') return;
  if (!isActive(ride)) throw refusalForStatus(ride);
  await endStuckRide(ctx, ride, 'admin');
  if (isActive(await rideOfCoop(ctx, coopId, id))) {
    throw new Refusal(409, 'wrong_state', 'This ride has just moved on, so it may not be stuck.');
  }
}
