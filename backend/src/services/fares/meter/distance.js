import { bridge, GAP_SECONDS } from './gaps.js';
import { legsOf, MOST_STRAYS } from './legs.js';
import { matchToRoads } from './roads.js';
import { shortfallOf, turnBackMetres, turnsBack } from './turnBacks.js';

/** This many unmatched points in a row are on a road that the map lacks. */
const OFF_ROAD_POINTS = 3;

/** Whether the car went unseen for long, or was seen only by stray fixes. */
const isGap = ({ seconds, skipped, isDoubtful }) =>
  seconds > GAP_SECONDS && (skipped === 0 || (isDoubtful && skipped <= MOST_STRAYS));

/** The road's length where the car had time to drive it; otherwise the length of its own track. */
function seenMetres(before, leg, after, gps) {
  const { straight, track, matched, farthest, roadFits, skipped } = leg;
  if (skipped >= OFF_ROAD_POINTS) return track;
  const metres = roadFits ? matched : Math.min(track, farthest);
  // A fix matched short is made up for by the next leg, but at either end there is none.
  if (!before || !after) return Math.max(metres, straight);
  if (skipped || !turnsBack(before, after, gps)) return metres;
  return Math.max(metres, turnBackMetres(before, leg, after));
}

/** Measures a run of points: its `legs`, each with `metres`, and the `shortfall` to add to them. */
export async function measureStretch(map, points, gps) {
  const legs = legsOf(points, await matchToRoads(map, points, gps.noise), gps.noise);
  for (const [i, leg] of legs.entries()) {
    leg.unseenSeconds = isGap(leg) ? leg.seconds : 0;
    leg.metres = isGap(leg)
      ? await bridge(map, leg)
      : seenMetres(legs[i - 1], leg, legs[i + 1], gps);
  }
  return { legs, shortfall: shortfallOf(legs, gps) };
}
