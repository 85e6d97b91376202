import { least, min } from 'd3-array';

// A `search` is `{ map, driving, costOf(route), secondsPerKm }`: the co-op's rules of the road, what
// a route costs, and how many seconds of driving cost as much as a km. With `allowedSeconds`, no
// route within that time is too slow, and `moreWishes` are further searches to make.

/** A sensible route takes at most a quarter longer than the quickest, or two minutes if that is more. */
const MUCH_SLOWER = { share: 1.25, seconds: 120 };
/** A toll road is taken only if avoiding it adds over a quarter. */
const TOLL_HANDICAP = 1.25;

export const sensibleSeconds = (quickest) =>
  Math.max(quickest * MUCH_SLOWER.share, quickest + MUCH_SLOWER.seconds);

/** The least time against which a route of so many seconds is still sensible. */
const heldAgainst = (seconds) =>
  Math.min(seconds / MUCH_SLOWER.share, seconds - MUCH_SLOWER.seconds);

/** What routes are compared by. */
export const weigh = ({ costOf }, route) => costOf(route) * (route.hasToll ? TOLL_HANDICAP : 1);

export const nullIfNoRoute = (error) => (error.code === 'no_route' ? null : Promise.reject(error));

/** From Valhalla's `usual` route and its thriftiest, and if that is too slow, some in between. */
async function sensibleRoutes(search, from, to, options) {
  const { map, driving, secondsPerKm, costOf, allowedSeconds = 0, moreWishes = [] } = search;
  const find = async (...wishes) =>
    (
      await Promise.all(
        wishes.map((wish) => map.routes(from, to, { ...driving, ...options, ...wish })),
      )
    ).flat();
  const routes = await (secondsPerKm > 0 ? find({}, { secondsPerKm }, ...moreWishes) : find({}));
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
  const sensible = routes.filter(isSensible).map((route) => ({ ...route, quickestSeconds }));
  return { sensible, usual: routes[0] };
}

/**
 * The cheapest sensible route between two points, with the `quickestSeconds` that it was held
 * against and the `typicalSeconds` that its minutes follow from. `options` are those of `map.route`.
 */
export async function cheapestRoute(search, from, to, options) {
  const { sensible, usual } = await sensibleRoutes(search, from, to, options);
  // A route with no toll need not keep up with one that has.
  if (sensible.some(({ hasToll }) => hasToll)) {
    const avoiding = { ...options, avoidTolls: true };
    const tollFree = await sensibleRoutes(search, from, to, avoiding).catch(nullIfNoRoute);
    sensible.push(...(tollFree?.sensible ?? []));
  }
  const best = least(sensible, (route) => weigh(search, route));
  // The usual route foretells real trips best, unless the way round a toll is much slower.
  return { ...best, typicalSeconds: Math.max(usual.seconds, heldAgainst(best.seconds)) };
}
