import { least, min } from 'd3-array';

// A `search` is `{ map, driving, costOf(route), secondsPerKm }`: the co-op's rules of the road, what
// a route costs, and how many seconds of driving cost as much as a km. With `allowedSeconds`, no
// route within that time is too slow.

/** A sensible route takes at most a quarter longer than the quickest, or two minutes if that is more. */
const MUCH_SLOWER = { share: 1.25, seconds: 120 };
/** A toll road is taken only if avoiding it adds over a quarter. */
const TOLL_HANDICAP = 1.25;

export const sensibleSeconds = (quickest) =>
  Math.max(quickest * MUCH_SLOWER.share, quickest + MUCH_SLOWER.seconds);

/** What routes are compared by. */
export const weigh = ({ costOf }, route) => costOf(route) * (route.hasToll ? TOLL_HANDICAP : 1);

export const nullIfNoRoute = (error) => (error.code === 'no_route' ? null : Promise.reject(error));

/** Valhalla's quickest route and its thriftiest, and if that is too slow, some in between. */
async function sensibleRoutes(search, from, to, options) {
  const { map, driving, secondsPerKm, costOf, allowedSeconds = 0 } = search;
  const find = async (...wishes) =>
    (
      await Promise.all(
        wishes.map((wish) => map.routes(from, to, { ...driving, ...options, ...wish })),
      )
    ).flat();
  const routes = await (secondsPerKm > 0 ? find({}, { secondsPerKm }) : find({}));
  const isSensible = ({ seconds }) =>
    seconds <= Math.max(allowedSeconds, sensibleSeconds(min(routes, (it) => it.seconds)));
  if (!isSensible(least(routes, costOf))) {
    const compromises = [3, 6, 12, 24].map((part) => ({
      secondsPerKm: secondsPerKm / part,
      alternates: 2,
    }));
    routes.push(...(await find(...compromises)));
  }
  const quickestSeconds = min(routes, (it) => it.seconds);
  return routes.filter(isSensible).map((route) => ({ ...route, quickestSeconds }));
}

/**
 * The cheapest sensible route between two points, with the `quickestSeconds` that it was held
 * against. `options` are those of `map.route`.
 */
export async function cheapestRoute(search, from, to, options) {
  const best = (routes) => least(routes, (route) => weigh(search, route));
  const routes = await sensibleRoutes(search, from, to, options);
  // A route with no toll need not keep up with one that has.
  if (!routes.some(({ hasToll }) => hasToll)) return best(routes);
  const avoiding = { ...options, avoidTolls: true };
  const tollFree = await sensibleRoutes(search, from, to, avoiding).catch(nullIfNoRoute);
  return best([...routes, ...(tollFree ?? [])]);
}
