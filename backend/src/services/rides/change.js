import { EVENT } from '../../../../common/events.js';
import { DRIVER_TAPS, RIDE } from '../../../../common/rides.js';
import { Refusal, notFound } from '../../refusal.js';
import { loadRide, viewRide } from './views.js';

/** Every way that a ride's status can change. */
const MOVES = {
  accept: { from: [RIDE.requested], to: RIDE.accepted },
  ...Object.fromEntries(
    Object.entries(DRIVER_TAPS).map(([tap, { from, to }]) => [tap, { from: [from], to }]),
  ),
  cancel: { from: [RIDE.requested, RIDE.accepted, RIDE.arrived], to: RIDE.cancelled },
  redispatch: { from: [RIDE.accepted, RIDE.arrived], to: RIDE.requested },
  giveUp: { from: [RIDE.requested], to: RIDE.noDriver },
};

const WHY_NOT = {
  [RIDE.requested]: ['wrong_state', 'This ride has no driver yet.'],
  [RIDE.accepted]: ['wrong_state', 'Tap Arrived first.'],
  [RIDE.arrived]: ['wrong_state', 'Start the trip first.'],
  [RIDE.inProgress]: ['wrong_state', 'The trip has already started.'],
  [RIDE.completed]: ['ride_ended', 'This ride is already completed.'],
  [RIDE.cancelled]: ['ride_ended', 'This ride was cancelled.'],
  [RIDE.noDriver]: ['ride_ended', 'This ride found no driver.'],
};

export const refusalForStatus = (ride) => new Refusal(409, ...WHY_NOT[ride.status]);

export function assertCanMove(ride, move) {
  if (!MOVES[move].from.includes(ride.status)) throw refusalForStatus(ride);
}

export async function updateRide(change, data) {
  const { id, status } = change.ride;
  change.ride = await change.tx.ride.update({
    where: { id, status },
    data: { ...data, version: { increment: 1 } },
  });
}

export function moveRide(change, move, data) {
  assertCanMove(change.ride, move);
  return updateRide(change, { ...data, status: MOVES[move].to });
}

async function announce(ctx, before, after) {
  const drivers = new Set([before.driverId, after.driverId].filter(Boolean));
  drivers.forEach((id) => ctx.tracker.refresh(id));
  const ride = await loadRide(ctx, after.id);
  for (const id of [ride.riderId, ...drivers]) {
    ctx.realtime.toUser(id, EVENT.ride, viewRide(ctx, ride, { id }));
  }
}

/**
 * The only way to change a ride. `work(change)` runs in a transaction with the ride locked, where
 * `change` is `{ ctx, tx, ride, now, afterCommit }`. The apps are told after the commit.
 */
export async function changeRide(ctx, rideId, work) {
  const effects = [];
  const change = { ctx, afterCommit: (effect) => effects.push(effect) };
  let before;
  const result = await ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT 1 FROM "Ride" WHERE id = ${rideId}::uuid FOR NO KEY UPDATE`;
    before = await tx.ride.findUnique({ where: { id: rideId } });
    if (!before) throw notFound('ride');
    return work(Object.assign(change, { tx, ride: before, now: ctx.clock.now() }));
  });
  if (change.ride !== before) effects.unshift(() => announce(ctx, before, change.ride));
  // The change is made, so a failure from here on must not be reported as if it were not.
  for (const effect of effects) await ctx.background.run('after a ride change', effect);
  return result;
}
