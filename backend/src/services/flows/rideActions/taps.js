import { DRIVER_TAPS, RIDE } from '../../../../../common/rides.js';
import { LOCATION_STALE_MS } from '../../../../../common/rules.js';
import { priceCompletedTrip } from '../../rides/completion.js';
import { takesLateTaps } from '../../rides/lateTaps.js';
import { assertCanMove, refusalForStatus } from '../../rides/moves.js';
import { assertRole } from '../../rides/roles.js';
import { measureTrip } from '../../tracking/trace.js';
import { changeRide } from '../changeRide.js';
import * as life from '../ride.js';

const lastMoveAt = (ride) => +(ride.startedAt ?? ride.arrivedAt ?? ride.acceptedAt);

/** When the button was tapped, on our clock: no earlier than the last move, no later than now. */
function tapTime(ride, { tappedAt, sentAt }, arrivedAt) {
  if (tappedAt == null) return Math.max(arrivedAt, lastMoveAt(ride));
  const offset = sentAt == null ? 0 : arrivedAt - sentAt;
  return Math.max(lastMoveAt(ride), Math.min(Math.round(tappedAt + offset), arrivedAt));
}

async function tapOnActiveRide(change, { name, tappedAt, measured }) {
  if (change.ride[DRIVER_TAPS[name].stamp]) return;
  if (name === 'arrive') await life.driverArrived(change, tappedAt);
  if (name === 'start') await life.tripStarted(change, tappedAt);
  if (name === 'complete') {
    await life.tripCompleted(change, priceCompletedTrip(change.ride, measured));
  }
}

/** A driver with signal is told that the ride has ended. One without it may have driven the trip. */
async function tapOnEndedRide(change, { name, tappedAt, measured }) {
  const { ride, now } = change;
  const isOpen = takesLateTaps(ride, now);
  if (isOpen && measured) return life.offlineTripMeasured(change, measured);
  if (ride.offlineTrip || ride[DRIVER_TAPS[name].stamp]) return;
  const wasQueued = tappedAt < ride.endedAt || now - tappedAt > LOCATION_STALE_MS;
  if (!isOpen || !wasQueued) throw refusalForStatus(ride);
  if (name === 'start') await life.lateStartHeard(change, tappedAt);
}

/** Arrived, Start trip or Complete. Repeating one changes nothing and succeeds. */
export async function applyTap(ctx, driverId, rideId, name, timing) {
  const arrivedAt = ctx.clock.now();
  const seen = await ctx.db.ride.findUnique({ where: { id: rideId } });
  assertRole(seen, driverId, 'driver');
  const tappedAt = tapTime(seen, timing, arrivedAt);
  if (name === 'complete' && !seen.startedAt) assertCanMove(seen, name);
  const isUnpriced = !seen.endedAt || takesLateTaps(seen, arrivedAt);
  const measured = name === 'complete' && isUnpriced && (await measureTrip(ctx, seen, tappedAt));
  // Arrived is judged by where the car is, so its latest ping must be stored first.
  if (name === 'arrive') await ctx.tracker.flush();

  await changeRide(ctx, rideId, (change) => {
    assertRole(change.ride, driverId, 'driver');
    const apply = change.ride.endedAt ? tapOnEndedRide : tapOnActiveRide;
    return apply(change, { name, tappedAt, measured });
  });
}

/** Repeating it does nothing. */
export const takeBackArrival = (ctx, driverId, rideId) =>
  changeRide(ctx, rideId, async (change) => {
    assertRole(change.ride, driverId, 'driver');
    if (change.ride.status !== RIDE.accepted) await life.arrivalTakenBack(change);
  });
