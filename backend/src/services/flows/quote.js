import { assertWithinReach } from '../coops/coopMaps.js';
import { nearestFreeDriver } from '../dispatch/candidates.js';
import { nullIfNoRoute, planRoute } from '../fares/plannedRoute.js';
import { coopForTrip, quoteFare } from '../fares/quotes.js';

async function minutesToNearestDriver(ctx, coop, pickup, riderId) {
  const driver = await nearestFreeDriver(
    ctx.db,
    { coopId: coop.id, pickup, riderId },
    ctx.clock.now(),
  );
  const route =
    driver && (await planRoute(ctx, coop, driver, pickup, { underWay: true }).catch(nullIfNoRoute));
  return route && Math.max(1, Math.round(route.minutes));
}

/** A quote, with how far away the nearest driver is. */
export async function quoteTrip(ctx, riderId, trip) {
  const coop = await coopForTrip(ctx, trip);
  await assertWithinReach(ctx, coop, trip.drop);
  const [quote, nearestDriverMin] = await Promise.all([
    quoteFare(ctx, coop, riderId, trip),
    minutesToNearestDriver(ctx, coop, trip.pickup, riderId),
  ]);
  return { ...quote, nearestDriverMin };
}
