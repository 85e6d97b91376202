import { RIDE, dropOf, pickupOf } from '../../../../common/rides.js';
import { MINUTE, MIN_TRIP_METRES } from '../../../../common/rules.js';
import { DbNull } from '../../config/database.js';
import { Refusal, notFound } from '../../refusal.js';
import { planRoute } from '../fares/plannedRoute.js';
import { assertFarEnough, liveQuote, quotedTerms, storeQuote } from '../fares/quotes.js';
import { pick } from '../pick.js';
import { changeRide, updateRide } from './change.js';
import { measureTrip } from './completion.js';

function assertOnTrip(ride) {
  if (ride.status === RIDE.inProgress) return;
  throw new Refusal(409, 'wrong_state', 'The destination can only be changed during the trip.');
}

const assertRealChange = (ride, drop) =>
  assertFarEnough(
    dropOf(ride),
    drop,
    `That is within ${MIN_TRIP_METRES} m of your destination. Just ask your driver.`,
  );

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
  const pickup = pickupOf(ride);
  const { lastLat: lat, lastLng: lng, lastHeading, lastSeenAt } = ride.driver.driver;
  const car = lastSeenAt >= ride.startedAt && lat !== null ? { lat, lng } : pickup;
  const now = ctx.clock.now();
  const [driven, onward] = await Promise.all([
    measureTrip(ctx, ride, now, car),
    planRoute(ctx, coop, car, drop, { underWay: true, heading: lastHeading ?? undefined }),
  ]);
  const drivenKm = driven.km ?? (car === pickup ? 0 : (await planRoute(ctx, coop, pickup, car)).km);
  const route = {
    ...onward,
    km: drivenKm + onward.km,
    minutes: (now - ride.startedAt) / MINUTE + onward.minutes,
  };
  return storeQuote(ctx, { coop, pickup, drop, route, rates: ride.rates, riderId, rideId });
}

/** The old quote stands until the driver's app acknowledges the new one. */
export const proposeDestination = (ctx, riderId, rideId, { quoteId }) =>
  changeRide(ctx, rideId, async (change) => {
    const { tx, ride, now } = change;
    if (ride.riderId !== riderId) throw notFound('ride');
    assertOnTrip(ride);
    const quote = await liveQuote(tx, { id: quoteId, riderId, rideId }, now);
    const isRepeat =
      ride.pendingQuote?.id === quoteId ||
      (ride.dropLat === quote.dropLat && ride.dropLng === quote.dropLng);
    if (!isRepeat) await updateRide(change, { pendingQuote: quote });
  });

/** Too late once the driver's app has acknowledged, and then it does nothing. */
export const withdrawDestination = (ctx, riderId, rideId) =>
  changeRide(ctx, rideId, async (change) => {
    if (change.ride.riderId !== riderId) throw notFound('ride');
    if (change.ride.pendingQuote) await updateRide(change, { pendingQuote: DbNull });
  });

/** An acknowledgement of anything but the waiting quote is a repeat or outdated, and does nothing. */
export const acknowledgeDestination = (ctx, driverId, rideId, { quoteId }) =>
  changeRide(ctx, rideId, async (change) => {
    const { ride } = change;
    if (ride.driverId !== driverId) throw notFound('ride');
    if (ride.pendingQuote?.id !== quoteId) return;
    const terms = { ...quotedTerms(ride.pendingQuote), destinationChanged: true };
    const replaced = { until: change.now, terms: pick(ride, Object.keys(terms)) };
    await updateRide(change, {
      ...terms,
      replacedTerms: [...(ride.replacedTerms ?? []), replaced],
      pendingQuote: DbNull,
      liveRoute: DbNull,
    });
    change.afterCommit(() => ctx.tracker.startLeg(driverId));
  });
