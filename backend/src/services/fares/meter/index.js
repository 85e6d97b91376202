import { sum } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';
import { measureStretch } from './distance.js';
import { gpsOf, usableFixes } from './fixes.js';
import { GUESS_AFTER_SECONDS, silentEnd } from './gaps.js';
import { withoutDrift } from './halts.js';
import { withoutLeaps } from './leaps.js';

const MIN_FIXES = 3;
/** A trip made mostly of guesses is not metered. */
const MAX_GUESSED_SHARE = 2 / 3;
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
 * The kilometres driven, or null when the pings are too few to tell. They may come in any order.
 * `ends`, `{ startedAt, completedAt, pickup, drop }`, covers a phone that was silent at either end.
 * Its `car` is where to stop instead, on a trip that the driver has not completed.
 */
export async function meterTrip(map, pings, ends) {
  const fixes = withoutLeaps(usableFixes(pings), ends);
  if (fixes.length < MIN_FIXES) return null;
  const gps = gpsOf(fixes);

  const stretches = [];
  for (const points of stretchesOf(withoutDrift(fixes, gps))) {
    stretches.push(await measureStretch(map, points, gps));
  }
  const legs = stretches.flatMap((stretch) => stretch.legs);
  if (ends) {
    const start = { ...ends.pickup, ts: ends.startedAt };
    const end = { ...(ends.car ?? ends.drop), ts: ends.completedAt };
    legs.push(
      await silentEnd(map, start, fixes[0], legs[0]?.pace),
      await silentEnd(map, fixes.at(-1), end, legs.at(-1)?.pace),
    );
  }

  const metres = sum(legs, (leg) => leg.metres) + sum(stretches, (stretch) => stretch.shortfall);
  const unknown = sum(legs, (leg) => leg.unknownMetres);
  const guessed = sum(legs, (leg) => (leg.unseenSeconds > GUESS_AFTER_SECONDS ? leg.metres : 0));
  if (guessed + unknown > MAX_GUESSED_SHARE * (metres + unknown)) return null;
  return Math.max(0, metres) / 1000;
}
