import { SPARSE_SECONDS } from './fixes.js';
import { bridge, GAP_SECONDS } from './gaps.js';
import { legsOf } from './legs.js';
import { matchToRoads } from './roads.js';
import { MOST_STRAYS, straysIn } from './strays.js';
import { hidesTurnBack, shortfallOf, turnBackMetres } from './turnBacks.js';

/** This many unmatched points in a row are on a road that the map lacks. */
const OFF_ROAD_POINTS = 3;
/** Dropping strays can bring others to light. */
const MOST_MATCHES = 3;

/** Strays pull their neighbours onto wrong roads too, so the rest is matched again without them. */
async function matchedLegs(map, points, gps, matches = 1) {
  const spots = await matchToRoads(map, points, gps);
  const legs = legsOf(points, spots, gps.noise);
  const strays = straysIn(legs, points, spots, gps.noise);
  if (strays.size === 0 || matches === MOST_MATCHES) return legs;
  const rest = points.filter((_, i) => !strays.has(i));
  return matchedLegs(map, rest, gps, matches + 1);
}

/** Whether the car went unseen for long, or was seen only by stray fixes. */
const isGap = ({ seconds, skipped, isDoubtful }) =>
  seconds > GAP_SECONDS && (skipped === 0 || (isDoubtful && skipped <= MOST_STRAYS));

/** The matched road if the car had time to drive it; otherwise another way, or its own track. */
function wayMetres(map, leg) {
  const { track, matched, farthest, roadFits, seconds } = leg;
  if (roadFits) return matched;
  // The matcher gives up on a road that winds far between two fixes.
  if (matched === null && seconds > SPARSE_SECONDS) return bridge(map, leg);
  return Math.min(track, farthest);
}

async function seenMetres(map, before, leg, after, gps) {
  if (leg.skipped >= OFF_ROAD_POINTS) return leg.track;
  const metres = await wayMetres(map, leg);
  // A fix matched short is made up for by the next leg, but at either end there is none.
  if (!before || !after) return Math.max(metres, leg.straight);
  if (!hidesTurnBack(before, leg, after, gps)) return metres;
  return Math.max(metres, turnBackMetres(before, leg, after));
}

/** Measures a run of points: its `legs`, each with `metres`, and the `shortfall` to add to them. */
export async function measureStretch(map, points, gps) {
  const legs = await matchedLegs(map, points, gps);
  for (const [i, leg] of legs.entries()) {
    leg.unseenSeconds = isGap(leg) ? leg.seconds : 0;
    leg.metres = await (isGap(leg)
      ? bridge(map, leg)
      : seenMetres(map, legs[i - 1], leg, legs[i + 1], gps));
  }
  return { legs, shortfall: shortfallOf(legs, gps) };
}
