import { greatest } from 'd3-array';
import { decodeLine, metresBetween, pointAt } from '../../../../common/routeLine.js';
import { SHORT_WALK_METRES } from '../maps/routing/kerbs.js';
import { cheapestRoute, nullIfNoRoute, weigh } from './cheapestRoute.js';

// One-way and divided roads can make the nearest kerb a costly one. Routing the whole trip from
// every kerb would be slow, so the kerbs of each end are compared on the first stretch alone.

/** That stretch ends where the car has come this much nearer to the other end. */
const HEADWAY_METRES = 700;
const STEP_METRES = 25;
/** A rider is asked to walk on only to save this share of the fare, and more for each metre. */
const WORTH_A_WALK = { share: 0.02, sharePerMetre: 0.0002, drivenPerMetre: 3 };

/** The spot of a route where its first stretch ends, as seen from its start or from its end. */
function firstStretch(line, atStart) {
  const spotAt = (metres) => pointAt(line, atStart ? metres : line.length - metres);
  const [near, far] = [spotAt(0), spotAt(line.length)];
  const goal = Math.max(0, metresBetween(near, far) - HEADWAY_METRES);
  let metres = 0;
  while (metres < line.length && metresBetween(spotAt(metres), far) > goal) metres += STEP_METRES;
  metres = Math.min(metres, line.length);
  return { spot: spotAt(metres), metres, detour: metres - metresBetween(near, spotAt(metres)) };
}

/** What a route of so many metres less would save, as a share of the fare. */
function shareSaved({ costOf }, route, metres) {
  const part = 1 - metres / (route.km * 1000);
  return 1 - costOf({ km: route.km * part, seconds: route.seconds * part }) / costOf(route);
}

/** The kerb of one end of a route that is most worth walking to, if any is. */
async function betterKerb(search, route, kerbs, atStart) {
  const stretch = firstStretch(decodeLine(route.polyline), atStart);
  const gain = (metres, walk) =>
    metres < walk * WORTH_A_WALK.drivenPerMetre
      ? 0
      : shareSaved(search, route, metres) - WORTH_A_WALK.share - walk * WORTH_A_WALK.sharePerMetre;
  if (!(gain(stretch.detour, SHORT_WALK_METRES) > 0)) return undefined;

  const nearby = await kerbs.nearby();
  if (nearby.length === 0) return undefined;
  const ends = atStart ? [nearby, [stretch.spot]] : [[stretch.spot], nearby];
  const { map, driving, secondsPerKm } = search;
  const ways = await map.distances(...ends, { ...driving, secondsPerKm }).catch(nullIfNoRoute);
  const choices = nearby.map((kerb, i) => {
    const walk = Math.max(0, kerb.walkM - kerbs.door.walkM);
    return { kerb, gain: ways?.[i] ? gain(stretch.metres - ways[i].km * 1000, walk) : 0 };
  });
  const best = greatest(choices, (choice) => choice.gain);
  return best?.gain > 0 ? best.kerb : undefined;
}

/**
 * The cheapest sensible route between the kerbs of two places, as `map.kerbsOf` gives them. An end
 * without `nearby` is fixed.
 */
export async function cheapestTrip(search, start, end, options) {
  const route = await cheapestRoute(search, start.door, end.door, options);
  const [from, to] = await Promise.all([
    start.nearby && betterKerb(search, route, start, true),
    end.nearby && betterKerb(search, route, end, false),
  ]);
  if (!from && !to) return route;
  const other = await cheapestRoute(search, from ?? start.door, to ?? end.door, options).catch(
    nullIfNoRoute,
  );
  return other && weigh(search, other) < weigh(search, route) ? other : route;
}
