import { EVENT } from '../../../../common/events.js';
import { recordTakings } from '../books/record.js';
import { lockRide } from '../rides/moves.js';
import { loadRide, viewRide } from '../rides/views.js';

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
 * `change` is `{ tx, ride, now, afterCommit }`, and the apps are told after the commit. Whatever
 * it does to the ride's amounts is entered in the books, in the same transaction.
 *
 * `change` has no `ctx`, so the work cannot reach the outer database client, the sockets or the
 * processor. What needs those goes in `afterCommit((ctx) => …)`.
 */
export async function changeRide(ctx, rideId, work) {
  const effects = new Set();
  const change = { afterCommit: (effect) => effects.add(effect) };
  let before;
  const result = await ctx.db.$transaction(async (tx) => {
    before = await lockRide(tx, rideId);
    const outcome = await work(Object.assign(change, { tx, ride: before, now: ctx.clock.now() }));
    await recordTakings(change, before);
    return outcome;
  });
  const news = change.ride === before ? [] : [() => announce(ctx, before, change.ride)];
  // The change is made, so a failure from here on must not be reported as if it were not.
  for (const effect of [...news, ...effects]) {
    await ctx.background.run('after a ride change', () => effect(ctx));
  }
  return result;
}
