import { sum } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';
import { believableFixes, noiseOf, secondsBetween } from './fixes.js';
import { GAP_SECONDS, isQuickEnough, measureLegs } from './legs.js';
import { quickestWay } from './roads.js';
import { withoutDrift } from './standing.js';

const MIN_FIXES = 3;
/** Distance covered in a longer silence is a guess, and a trip made mostly of it is not metered. */
const GUESS_AFTER_SECONDS = 120;
const MAX_GUESSED_SHARE = 2 / 3;
const AT_PLACE_METRES = 50;
/** Well inside the 16,000 points and 200 km that Valhalla matches at once. */
const STRETCH = { points: 2000, metres: 80_000 };

/** Each stretch begins with the point that ends the one before. */
function stretchesOf(points) {
  const stretches = [];
  for (let first = 0, metres = 0, i = 1; i < points.length; i++) {
    metres += metresBetween(points[i - 1], points[i]);
    if (i === points.length - 1 || i - first === STRETCH.points || metres > STRETCH.metres) {
      stretches.push(points.slice(first, i + 1));
      [first, metres] = [i, 0];
    }
  }
  return stretches;
}

/**
 * The drive before the first fix or after the last, as a list of one leg or none. A trip may end
 * short of its drop-off, so the way there counts only if the silence was long enough to drive it.
 */
async function silentEnd(map, from, to) {
  const seconds = secondsBetween(from, to);
  if (!(seconds > GAP_SECONDS && metresBetween(from, to) > AT_PLACE_METRES)) return [];
  const way = await quickestWay(map, from, to);
  if (way && isQuickEnough(way, seconds)) return [{ metres: way.metres, unseenSeconds: seconds }];
  return [{ metres: 0, unseenSeconds: seconds, unknownMetres: metresBetween(from, to) }];
}

/**
 * The kilometres driven, or null when the pings are too few to tell. They may come in any order.
 * `ends`, `{ startedAt, completedAt, pickup, drop }`, covers a phone that was silent at either end.
 */
export async function meterTrip(map, pings, ends) {
  const fixes = believableFixes(pings);
  if (fixes.length < MIN_FIXES) return null;
  const noise = noiseOf(fixes);

  let legs = [];
  for (const stretch of stretchesOf(withoutDrift(fixes, noise))) {
    legs = legs.concat(await measureLegs(map, stretch, noise));
  }
  if (ends) {
    const place = ({ lat, lng }, ts) => ({ lat, lng, ts });
    const [first, last] = [fixes[0], fixes.at(-1)].map((fix) => place(fix, fix.ts));
    legs.push(...(await silentEnd(map, place(ends.pickup, ends.startedAt), first)));
    legs.push(...(await silentEnd(map, last, place(ends.drop, ends.completedAt))));
  }

  const seen = sum(legs, (leg) => (leg.unseenSeconds > GUESS_AFTER_SECONDS ? 0 : leg.metres));
  const guessed = sum(legs, (leg) =>
    leg.unseenSeconds > GUESS_AFTER_SECONDS ? (leg.unknownMetres ?? leg.metres) : 0,
  );
  if (guessed > MAX_GUESSED_SHARE * (seen + guessed)) return null;
  return (
    Math.max(
      0,
      sum(legs, (leg) => leg.metres),
    ) / 1000
  );
}
