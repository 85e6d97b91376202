import { DRIVER_TAPS, RIDE } from '../../../../common/rides.js';
import { DbNull } from '../../config/database.js';
import { notFound } from '../../refusal.js';
import { watchForAbandonment } from './abandonment.js';
import { assertCanMove, changeRide, moveRide, refusalForStatus, updateRide } from './change.js';
import { completeRide, measureTrip } from './completion.js';
import { markForReview } from './review.js';

const lastMoveAt = (ride) => +(ride.startedAt ?? ride.arrivedAt ?? ride.acceptedAt);

/** When the button was tapped, on our clock: no earlier than the last move, no later than now. */
function tapTime(ride, { tappedAt, sentAt }, arrivedAt) {
  if (tappedAt == null) return Math.max(arrivedAt, lastMoveAt(ride));
  const offset = sentAt == null ? 0 : arrivedAt - sentAt;
  return Math.max(lastMoveAt(ride), Math.min(Math.round(tappedAt + offset), arrivedAt));
}

/** The rider may have been aboard when they cancelled, which only the admin can sort out. */
function noteStartBeforeCancel(ctx, ride, tappedAt) {
  if (ride.cancelledBy !== 'rider' || tappedAt >= ride.endedAt) return undefined;
  return changeRide(ctx, ride.id, (change) =>
    updateRide(change, markForReview(change.ride, { start_before_cancel: true })),
  );
}

/** Arrived, Start trip or Complete. Repeating one changes nothing and succeeds. */
export async function applyTap(ctx, driverId, rideId, tap, timing) {
  const arrivedAt = ctx.clock.now();
  const { stamp } = DRIVER_TAPS[tap];
  const seen = await ctx.db.ride.findFirst({ where: { id: rideId, driverId } });
  if (!seen) throw notFound('ride');
  if (seen[stamp]) return;
  const tappedAt = tapTime(seen, timing, arrivedAt);
  if (seen.status === RIDE.cancelled) {
    // A refused Arrived would clear the phone's queue before the Start behind it was heard of.
    if (tap === 'arrive' && timing.tappedAt != null && tappedAt < seen.endedAt) return;
    if (tap === 'start') await noteStartBeforeCancel(ctx, seen, tappedAt);
    throw refusalForStatus(seen);
  }
  assertCanMove(seen, tap);
  const measured = tap === 'complete' && (await measureTrip(ctx, seen, tappedAt));

  await changeRide(ctx, rideId, async (change) => {
    if (change.ride.driverId !== driverId) throw notFound('ride');
    if (change.ride[stamp]) return;
    if (measured) return completeRide(change, measured);
    const nextLeg = tap === 'start' ? { liveRoute: DbNull } : {};
    await moveRide(change, tap, { [stamp]: new Date(tappedAt), ...nextLeg });
    await watchForAbandonment(change);
    if (tap === 'start') change.afterCommit(() => ctx.tracker.startLeg(driverId));
  });
}
