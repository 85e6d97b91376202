import { meetingPointOf, pickupOf } from '../../../../../common/rides.js';
import { MINUTE } from '../../../../../common/rules.js';
import { notFound } from '../../../refusal.js';
import { assertWithinReach } from '../../coops/coopMaps.js';
import { planRoute, planTrip } from '../../fares/plannedRoute.js';
import { storeQuote } from '../../fares/quotes.js';
import { assertOnTrip, assertRealChange, dropProposal } from '../../rides/destination.js';
import { assertRole } from '../../rides/roles.js';
import { kmSoFar } from '../../tracking/trace.js';
import { changeRide } from '../changeRide.js';
import { destinationAcknowledged, destinationProposed } from '../ride.js';

/** Quotes the whole trip at the ride's rates: what has been driven, and the way on from the car. */
export async function quoteNewDestination(ctx, riderId, rideId, drop) {
  await ctx.tracker.flush();
  const ride = await ctx.db.ride.findFirst({
    where: { id: rideId, riderId },
    include: { driver: { include: { driver: true } } },
  });
  if (!ride) throw notFound('ride');
  assertOnTrip(ride);
  assertRealChange(ride, drop);

  const coop = await ctx.coops.get(ride.coopId);
  await assertWithinReach(ctx, coop, drop);
  const { rates } = ride;
  const start = meetingPointOf(ride);
  const { lastLat: lat, lastLng: lng, lastHeading, lastSeenAt } = ride.driver.driver;
  const car = lastSeenAt >= ride.startedAt && lat !== null ? { lat, lng } : start;
  const now = ctx.clock.now();
  const [driven, onward] = await Promise.all([
    kmSoFar(ctx, ride, now, car),
    planTrip(ctx, coop, rates, { drop }, { car, heading: lastHeading ?? undefined }),
  ]);
  const drivenKm =
    driven ?? (car === start ? 0 : (await planRoute(ctx, coop, start, car, { rates })).km);
  const route = {
    ...onward,
    km: drivenKm + onward.km,
    minutes: (now - ride.startedAt) / MINUTE + onward.minutes,
  };
  return storeQuote(ctx, { coop, pickup: pickupOf(ride), drop, route, rates, riderId, ride });
}

export const proposeDestination = (ctx, riderId, rideId, { quoteId }) =>
  changeRide(ctx, rideId, async (change) => {
    assertRole(change.ride, riderId, 'rider');
    await destinationProposed(change, quoteId);
  });

/** Too late once the driver's app has acknowledged, and then it does nothing. */
export const withdrawDestination = (ctx, riderId, rideId) =>
  changeRide(ctx, rideId, async (change) => {
    assertRole(change.ride, riderId, 'rider');
    await dropProposal(change);
  });

/** An acknowledgement of anything but the waiting quote is a repeat or outdated, and does nothing. */
export async function acknowledgeDestination(ctx, driverId, rideId, { quoteId }) {
  // The pings that came with the signal may show that the car has reached the old drop-off.
  await ctx.tracker.flush();
  await changeRide(ctx, rideId, async (change) => {
    assertRole(change.ride, driverId, 'driver');
    if (change.ride.pendingQuote?.id === quoteId) await destinationAcknowledged(change);
  });
}
