import { RIDE, isActive } from '../../../../../common/rides.js';
import { RIDER_MAY_END_AFTER_MS } from '../../../../../common/rules.js';
import { Refusal } from '../../../refusal.js';
import { DEADLINE, schedule } from '../../deadlines/schedule.js';
import { ABANDONED_AFTER_MS } from '../../rides/abandonment.js';
import { priceCompletedTrip } from '../../rides/completion.js';
import { rideOfCoop } from '../../rides/coopRides.js';
import { takesLateTaps } from '../../rides/lateTaps.js';
import { refusalForStatus } from '../../rides/moves.js';
import { markForReview } from '../../rides/review.js';
import { assertRole } from '../../rides/roles.js';
import { lastFixOfCar } from '../../tracking/car.js';
import { lastPingOf, measureTrip } from '../../tracking/trace.js';
import { changeRide } from '../changeRide.js';
import { offlineTripMeasured, rideCancelled, tripCompleted } from '../ride.js';

// Rides whose driver has gone silent, which the system, an admin or the rider ends for them.

/** The car's last fix, and `heardAt`: when the driver last sent that or started the trip. */
async function lastSignOfLife(ctx, ride) {
  await ctx.tracker.flush();
  const car = await lastFixOfCar(ctx.db, ride);
  return { car, heardAt: Math.max(car?.ts ?? 0, ride.startedAt) };
}

/** Completes a started ride as of `until` or else its last ping, and cancels any other for free. */
async function endStuckRide(ctx, ride, endReason, until) {
  let measured;
  if (ride.status === RIDE.inProgress) {
    const { car, heardAt } = await lastSignOfLife(ctx, ride);
    measured = await measureTrip(ctx, ride, until ?? heardAt, car);
  }
  await changeRide(ctx, ride.id, async (change) => {
    // A move since then shows that the ride is not stuck after all.
    if (change.ride.status !== ride.status || !isActive(ride)) return;
    if (measured)
      return tripCompleted(change, priceCompletedTrip(change.ride, measured, endReason));
    const review = markForReview(change.ride, { system_ended: endReason === 'abandoned' });
    return rideCancelled(change, { cancelledBy: 'system', endReason, ...review });
  });
}

/** A Start came for a ride that had ended, but no Complete, so it is priced as of its last ping. */
async function priceUnfinishedOfflineTrip(ctx, ride) {
  const car = await lastPingOf(ctx.db, ride);
  const measured = await measureTrip(ctx, ride, Math.max(car?.ts ?? 0, ride.startedAt), car);
  await changeRide(ctx, ride.id, async (change) => {
    if (takesLateTaps(change.ride, change.now)) await offlineTripMeasured(change, measured);
  });
}

export async function endIfAbandoned(ctx, rideId) {
  const ride = await ctx.db.ride.findUnique({ where: { id: rideId } });
  const now = ctx.clock.now();
  if (ride.status === RIDE.cancelled && ride.startedAt && takesLateTaps(ride, now)) {
    return priceUnfinishedOfflineTrip(ctx, ride);
  }
  if (!isActive(ride) || !ride.driverId) return;
  const dueAt = (await lastSignOfLife(ctx, ride)).heardAt + ABANDONED_AFTER_MS;
  if (dueAt > now) await schedule(ctx.db, DEADLINE.abandonment, rideId, dueAt);
  else await endStuckRide(ctx, ride, 'abandoned');
}

/** The time runs until now, but only the distance up to the last ping is charged. */
export async function endAsRider(ctx, riderId, rideId) {
  const ride = await ctx.db.ride.findUnique({ where: { id: rideId } });
  assertRole(ride, riderId, 'rider');
  if (ride.status === RIDE.completed) return;
  if (!isActive(ride)) throw refusalForStatus(ride);
  if (ride.status !== RIDE.inProgress) {
    throw new Refusal(409, 'wrong_state', 'The trip has not started. Cancel the ride instead.');
  }
  const now = ctx.clock.now();
  if (now - (await lastSignOfLife(ctx, ride)).heardAt < RIDER_MAY_END_AFTER_MS) {
    const message =
      'You can end the trip once your driver’s phone has been silent for five minutes.';
    throw new Refusal(409, 'too_early', message);
  }
  await endStuckRide(ctx, ride, 'rider', now);
}

export async function endAsAdmin(ctx, { coopId }, id) {
  const ride = await rideOfCoop(ctx, coopId, id);
  if (ride.endReason === 'admin') return;
  if (!isActive(ride)) throw refusalForStatus(ride);
  await endStuckRide(ctx, ride, 'admin');
  if (isActive(await rideOfCoop(ctx, coopId, id))) {
    throw new Refusal(409, 'wrong_state', 'This ride has just moved on, so it may not be stuck.');
  }
}
