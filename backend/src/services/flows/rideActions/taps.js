import { DRIVER_TAPS, RIDE } from '../../../../../common/rides.js';
import { notFound } from '../../../refusal.js';
import { priceCompletedTrip } from '../../rides/completion.js';
import { assertCanMove, refusalForStatus, updateRide } from '../../rides/moves.js';
import { markForReview } from '../../rides/review.js';
import { measureTrip } from '../../tracking/trace.js';
import { changeRide } from '../changeRide.js';
import { driverArrived, tripCompleted, tripStarted } from '../ride.js';

const lastMoveAt = (ride) => +(ride.startedAt ?? ride.arrivedAt ?? ride.acceptedAt);

/** When the button was tapped, on our clock: no earlier than the last move, no later than now. */
function tapTime(ride, { tappedAt, sentAt }, arrivedAt) {
  if (tappedAt == null) return Math.max(arrivedAt, lastMoveAt(ride));
  const offset = sentAt == null ? 0 : arrivedAt - sentAt;
  return Math.max(lastMoveAt(ride), Math.min(Math.round(tappedAt + offset), arrivedAt));
}

/** A tap that reached a cancelled ride. Returns its refusal, to be thrown after the commit. */
async function answerLateTap(change, tap, tappedAt, wasQueued) {
  const { ride } = change;
  const cameFirst = tappedAt < ride.endedAt;
  // A refused Arrived would clear the phone's queue before the Start behind it was heard of.
  if (tap === 'arrive' && wasQueued && cameFirst) return undefined;
  // The rider may have been aboard when they cancelled, which only the admin can sort out.
  if (tap === 'start' && cameFirst && ride.cancelledBy === 'rider') {
    await updateRide(change, markForReview(ride, { start_before_cancel: true }));
  }
  return refusalForStatus(ride);
}

/** Arrived, Start trip or Complete. Repeating one changes nothing and succeeds. */
export async function applyTap(ctx, driverId, rideId, tap, timing) {
  const arrivedAt = ctx.clock.now();
  const { stamp } = DRIVER_TAPS[tap];
  const seen = await ctx.db.ride.findFirst({ where: { id: rideId, driverId } });
  if (!seen) throw notFound('ride');
  if (seen[stamp]) return;
  const tappedAt = tapTime(seen, timing, arrivedAt);
  const isOn = seen.status !== RIDE.cancelled;
  if (isOn) assertCanMove(seen, tap);
  const measured = isOn && tap === 'complete' && (await measureTrip(ctx, seen, tappedAt));

  const refusal = await changeRide(ctx, rideId, async (change) => {
    if (change.ride.driverId !== driverId) throw notFound('ride');
    if (change.ride.status === RIDE.cancelled) {
      return answerLateTap(change, tap, tappedAt, timing.tappedAt != null);
    }
    if (change.ride[stamp]) return undefined;
    if (tap === 'arrive') await driverArrived(change, tappedAt);
    if (tap === 'start') await tripStarted(change, tappedAt);
    if (tap === 'complete') await tripCompleted(change, priceCompletedTrip(change.ride, measured));
  });
  if (refusal) throw refusal;
}
