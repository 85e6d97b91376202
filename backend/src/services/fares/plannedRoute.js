import { decodeLine } from '../../../../common/routeLine.js';
import { Refusal } from '../../refusal.js';
import { cheapestRoute } from './cheapestRoute.js';
import { cheapestTrip } from './cheapestTrip.js';
import { drivingOf, searchByFare, searchByTime } from './tripSearch.js';

// Each route here comes with the `minutes` that the co-op has learned to expect for it. With
// `underWay`, those are the minutes of a car that is moving already.

export { nullIfNoRoute } from './cheapestRoute.js';

async function roadsOf(ctx, coop, underWay) {
  const [map, estimate] = await Promise.all([ctx.coops.mapOf(coop), ctx.estimators.of(coop)]);
  const minutesOf = (route) => estimate(route, { underWay });
  return {
    map,
    driving: drivingOf(coop, ctx.clock.now()),
    minutesOf,
    withMinutes({ typicalSeconds: seconds, ...route }) {
      return { ...route, seconds, minutes: minutesOf({ ...route, seconds }) };
    },
  };
}

/** The cheapest sensible route at `rates`, or without them the quickest. */
export async function planRoute(ctx, coop, from, to, { rates, underWay, ...options } = {}) {
  const { map, driving, minutesOf, withMinutes } = await roadsOf(ctx, coop, underWay);
  const search = rates ? searchByFare(map, driving, rates, minutesOf) : searchByTime(map, driving);
  return withMinutes(await cheapestRoute(search, from, to, options));
}

/** The kerbs that may serve a place. One that the rider has `chosen` is the only one. */
export async function kerbsFor(map, driving, place, chosen) {
  if (chosen) return { door: (await map.kerbsOf(chosen, driving)).door };
  return map.kerbsOf(place, { ...driving, street: await map.streetOfHouseAt(place) });
}

const CLOSED_NOW =
  'The roads to or from that place are closed at this hour. Choose a spot on a larger road nearby.';

/** Throws the error, or names the cause if there is a way at another hour. */
async function explainClosure(error, map, { localTime, ...atAnyHour }, from, to) {
  if (error.code !== 'no_route') throw error;
  await map.route(from, to, atAnyHour);
  throw new Refusal(422, 'no_route', CLOSED_NOW);
}

/** The route to quote, from kerb to kerb. With a `car`, it is the way on for a trip under way. */
export async function planTrip(ctx, coop, rates, trip, { car, heading } = {}) {
  const { map, driving, minutesOf, withMinutes } = await roadsOf(ctx, coop, Boolean(car));
  const [start, end] = await Promise.all([
    car ? { door: car } : kerbsFor(map, driving, trip.pickup, trip.meetingPoint),
    kerbsFor(map, driving, trip.drop, trip.dropPoint),
  ]);
  const search = searchByFare(map, driving, rates, minutesOf);
  const route = await cheapestTrip(search, start, end, { heading }).catch((error) =>
    explainClosure(error, map, driving, start.door, end.door),
  );
  return withMinutes(route);
}

/** A ride's own route with its turns, or null if the map no longer has its roads. */
export async function quotedRoute(ctx, coop, { polyline, routeSeconds }) {
  const { map, driving, withMinutes } = await roadsOf(ctx, coop, true);
  const turns = await map.turnsAlong(polyline, driving);
  const km = decodeLine(polyline).length / 1000;
  return turns && withMinutes({ polyline, km, typicalSeconds: routeSeconds, turns });
}
