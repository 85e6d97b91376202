import { RIDE, isActive } from '../../../../common/rides.js';
import { HOUR } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { changeRide } from './change.js';
import { completeRide, measureTrip } from './completion.js';
import { endRide } from './ending.js';
import { markForReview } from './review.js';

/** Nothing is ended sooner, since the driver may only be out of signal. */
const SILENCE_MS = 2 * HOUR;

export const watchForAbandonment = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.abandonment, ride.id, now + SILENCE_MS);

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
    measured = await measureTrip(ctx, ride, until, end).catch((err) => {
      // This is the last way out of a ride, so it must work even if the meter does not.
      ctx.log.error({ err, rideId: ride.id }, 'trip not metered');
      return { until, trace: [], km: null };
    });
  }
  await changeRide(ctx, ride.id, async (change) => {
    // A move since then shows that the ride is not stuck after all.
    if (change.ride.status !== ride.status || !isActive(ride)) return;
    if (measured) return completeRide(change, measured, { endReason });
    const review = markForReview(change.ride, { system_ended: endReason === 'abandoned' });
    return endRide(change, 'cancel', { cancelledBy: 'system', endReason, ...review });
  });
}

export async function endIfAbandoned(ctx, rideId) {
  const ride = await ctx.db.ride.findUnique({ where: { id: rideId } });
  if (!isActive(ride) || !ride.driverId) return;
  const dueAt = +(await lastPing(ctx, ride)).lastSeenAt + SILENCE_MS;
  if (dueAt > ctx.clock.now()) await schedule(ctx.db, DEADLINE.abandonment, rideId, dueAt);
  else await endStuckRide(ctx, ride, 'abandoned');
}
