import { least } from 'd3-array';
import { decodeLine, pointAt } from '../../../../common/routeLine.js';
import { cheapestRoute, nullIfNoRoute, sensibleSeconds, weigh } from './cheapestRoute.js';

// One-way and divided roads can make the nearest kerb a costly one. Routing from each kerb in turn
// would be slow, so one search scouts from all the roads around both places at once. It knows
// nothing of walking. If it finds a saving, the kerbs that can be walked to are compared on how
// well they join its route.

/** Shares of the fare: what the scout must save for a closer look, and what a walk must save. */
const WORTH = { aLook: 0.065, aWalk: 0.05 };
/** Among kerbs, a metre on foot weighs as much as this share of the fare. */
const SHARE_PER_METRE = 0.00015;
/** Kerbs are compared on the first stretch, and only if that falls short, on the whole trip. */
const STRETCHES_METRES = [500, Infinity];

const shareSaved = (search, route, other) => 1 - weigh(search, other) / weigh(search, route);

async function bestKerb(search, scouted, kerbs, { atStart, stretch }) {
  if (!kerbs.nearby) return kerbs.door;
  const { map, driving, secondsPerKm, costOf } = search;
  const line = decodeLine(scouted.polyline);
  const metres = Math.min(stretch, line.length);
  const joint = pointAt(line, atStart ? metres : line.length - metres);
  const choices = [kerbs.door, ...(await kerbs.nearby())];
  const ends = atStart ? [choices, [joint]] : [[joint], choices];
  const ways = await map.distances(...ends, { ...driving, secondsPerKm }).catch(nullIfNoRoute);

  const rest = 1 - metres / line.length;
  function burden(kerb) {
    const way = ways?.[choices.indexOf(kerb)];
    if (!way) return Infinity;
    const whole = { km: scouted.km * rest + way.km, seconds: scouted.seconds * rest + way.seconds };
    return costOf(whole) * (1 + kerb.walkM * SHARE_PER_METRE);
  }
  return least(choices, burden);
}

/**
 * The cheapest sensible route between the kerbs of two places, as `map.kerbsOf` gives them. An end
 * with only a `door` is fixed. `options` are those of `map.route`.
 */
export async function cheapestTrip(search, start, end, options) {
  const { map, driving, secondsPerKm } = search;
  // The scout errs on the side of distance, so as to overlook no saving.
  const asScout = { secondsPerKm: 2 * secondsPerKm };
  function scout(avoidTolls) {
    const ends = [start, end].map(({ around, door }) => around ?? door);
    const wishes = { ...driving, ...options, ...asScout, avoidTolls };
    return map.route(...ends, wishes).catch(nullIfNoRoute);
  }
  const [fromDoor, anyWay] = await Promise.all([
    cheapestRoute(search, start.door, end.door, options),
    scout(false),
  ]);
  const scouted = anyWay?.hasToll && !fromDoor.hasToll ? await scout(true) : anyWay;

  const allowedSeconds = sensibleSeconds(fromDoor.quickestSeconds);
  const onFoot = { ...search, allowedSeconds, moreWishes: [asScout] };
  let best = fromDoor;
  for (const stretch of STRETCHES_METRES) {
    if (!scouted || !(shareSaved(search, best, scouted) > WORTH.aLook)) break;
    const [from, to] = await Promise.all([
      bestKerb(search, scouted, start, { atStart: true, stretch }),
      bestKerb(search, scouted, end, { atStart: false, stretch }),
    ]);
    if (from === start.door && to === end.door) continue;
    const walked = await cheapestRoute(onFoot, from, to, options).catch(nullIfNoRoute);
    if (walked) best = least([best, walked], (route) => weigh(search, route));
  }
  return shareSaved(search, fromDoor, best) > WORTH.aWalk ? best : fromDoor;
}
