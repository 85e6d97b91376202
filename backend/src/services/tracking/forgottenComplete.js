import { dropOf, dropPointOf } from '../../../../common/rides.js';
import { decodeLine, locate, metresBetween } from '../../../../common/routeLine.js';
import { AT_DROP_METRES, FAR_FROM_PLACE_METRES, MINUTE } from '../../../../common/rules.js';
import { noiseOf, usableFixes } from '../fares/meter/fixes.js';
import { withoutDrift } from '../fares/meter/halts.js';
import { withoutLeaps } from '../fares/meter/leaps.js';

const LONGEST_PAID_HALT_MS = 3 * MINUTE;
const ON_ROUTE_METRES = 30;
const STANDING_METRES = 20;

/** A route may come near the drop-off, say at a red light, and still have a way round to go. */
function isOnTheWay(ride, halt) {
  const route = decodeLine(ride.polyline);
  const { along, offset } = locate(route, halt);
  return offset <= ON_ROUTE_METRES && route.length - along > AT_DROP_METRES;
}

/** The meter's halts take in the fixes of rolling up and pulling away, which this leaves out. */
function timesOf(halt, fixes) {
  const standing = fixes.filter(
    (fix) =>
      fix.ts >= halt.ts && fix.ts <= halt.leftAt && metresBetween(fix, halt) <= STANDING_METRES,
  );
  const [first = halt, last = halt] = [standing[0], standing.at(-1)];
  return { ts: first.ts, leftAt: halt.leftAt === Infinity ? Infinity : last.ts };
}

function metresDriven(points) {
  return points.slice(1).reduce((sum, point, i) => sum + metresBetween(points[i], point), 0);
}

/**
 * Where and when a trip really ended, as `{ lat, lng, until }`, if the car halted at the drop-off
 * and Complete came only much later or farther on. Otherwise it returns null.
 */
export function findForgottenStop(ride, pings, completedAt) {
  // The car may have passed the present drop-off before the rider chose it.
  const chosenAt = ride.replacedTerms?.findLast(({ until }) => until <= completedAt)?.until ?? 0;
  const fixes = withoutLeaps(usableFixes(pings)).filter(({ ts }) => ts >= chosenAt);
  if (fixes.length < 2) return null;
  // With all of the GPS's error taken for jitter, a stop is not split by shuffling at the kerb.
  const noise = noiseOf(fixes);
  const points = withoutDrift(fixes, { noise, jitter: noise }).map(
    ({ lat, lng, arrived, left }) => ({ lat, lng, ts: arrived.ts, leftAt: left.ts }),
  );
  // As far as is known, the car stayed where it was last seen.
  points.at(-1).leftAt = Infinity;

  const isAtDrop = (point) =>
    [dropOf(ride), dropPointOf(ride)].some((drop) => metresBetween(point, drop) <= AT_DROP_METRES);
  const index = points.findLastIndex(
    (point) => point.leftAt > point.ts && isAtDrop(point) && !isOnTheWay(ride, point),
  );
  if (index < 0) return null;
  const { lat, lng } = points[index];
  const { ts, leftAt } = timesOf(points[index], fixes);
  const wasForgotten =
    completedAt - ts > LONGEST_PAID_HALT_MS ||
    metresDriven(points.slice(index)) > FAR_FROM_PLACE_METRES;
  return wasForgotten ? { lat, lng, until: Math.min(leftAt, ts + LONGEST_PAID_HALT_MS) } : null;
}
