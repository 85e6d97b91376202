import { RIDE, isActive } from '../../../../../common/rides.js';
import { DEADLINE, schedule } from '../../deadlines/schedule.js';
import { ABANDONED_AFTER_MS } from '../../rides/abandonment.js';
import { priceCompletedTrip } from '../../rides/completion.js';
import { markForReview } from '../../rides/review.js';
import { measureTrip } from '../../tracking/trace.js';
import { changeRide } from '../changeRide.js';
import { rideCancelled, tripCompleted } from '../ride.js';

async function lastPing(ctx, ride) {
  await ctx.tracker.flush();
  return ctx.db.driverProfile.findUnique({ where: { userId: ride.driverId } });
}

/** Completes a started ride as of its last ping, and cancels any other for free. */
export async function endStuckRide(ctx, ride, endReason) {
  let measured;
  if (ride.status === RIDE.inProgress) {
    const { lastSeenAt, lastLat: lat, lastLng: lng } = await lastPing(ctx, ride);
    const until = Math.max(+ride.startedAt, +lastSeenAt);
    const end = lat === null ? undefined : { lat, lng };
    measured = await measureTrip(ctx, ride, until, end);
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

export async function endIfAbandoned(ctx, rideId) {
  const ride = await ctx.db.ride.findUnique({ where: { id: rideId } });
  if (!isActive(ride) || !ride.driverId) return;
  const dueAt = +(await lastPing(ctx, ride)).lastSeenAt + ABANDONED_AFTER_MS;
  if (dueAt > ctx.clock.now()) await schedule(ctx.db, DEADLINE.abandonment, rideId, dueAt);
  else await endStuckRide(ctx, ride, 'abandoned');
}
