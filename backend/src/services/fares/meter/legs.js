import { quantile, sum } from 'd3-array';
import { measureLine, metresBetween } from '../../../../../common/routeLine.js';
import { bridge, GAP_SECONDS } from './gaps.js';
import { matchToRoads } from './roads.js';
import { secondsDriven } from './standing.js';

const PACE_WINDOW = 6;
/** A road between two fixes is longer than the straight line, by its bends and by a corner. */
const BENDS = 1.15;
const CORNER_METRES = 15;
/** This many unmatched points in a row are on a road that the map lacks; fewer are strays. */
const OFF_ROAD_POINTS = 3;

/** A brisk speed for the car around a point, in metres a second, unmoved by a stray fix. */
function paceAround(points, index) {
  const near = points.slice(Math.max(0, index - PACE_WINDOW), index + PACE_WINDOW);
  const speeds = near
    .slice(1)
    .map((point, i) => metresBetween(near[i], point) / secondsDriven(near[i], point));
  return quantile(speeds, 0.7);
}

/** The road's length where the car had time to drive it; otherwise the length of its own track. */
function drivenMetres({ straight, track, matched, seconds, pace, isOuter, skips }, noise) {
  // Points that were not matched still show how far the car went.
  const most = Math.max(straight, Math.min(pace * seconds, skips ? track : Infinity));
  const longestRoad = BENDS * most + CORNER_METRES + 2 * noise;
  if (matched === null || matched > longestRoad) return Math.min(track, most);
  // A fix matched short is made up for by the next leg, but at either end there is none.
  return isOuter ? Math.max(matched, straight) : matched;
}

/** The indexes at which legs meet: matched points, the two ends, and the edges of gaps. */
function jointsOf(points, spots) {
  const isBreak = (i) =>
    !points[i] || !points[i + 1] || secondsDriven(points[i], points[i + 1]) > GAP_SECONDS;
  return [...points.keys()].filter((i) => spots[i] || isBreak(i - 1) || isBreak(i));
}

/**
 * What the match left out. No road is shorter than the straight lines between its fixes, so where
 * it falls behind them by more than noise explains, the car turned round or left the map's roads.
 */
function shortfallOf(legs, noise) {
  const runs = [];
  for (const { straight, metres } of legs) {
    if (!(runs.at(-1)?.unexplained > 0)) runs.push({ behind: 0, unexplained: 0, peak: 0 });
    const run = runs.at(-1);
    run.behind += straight - metres;
    run.unexplained += straight - metres - 0.3 * noise;
    run.peak = Math.max(run.peak, run.unexplained);
  }
  // A match that caught up again was only late.
  return sum(runs, ({ behind, peak }) =>
    peak > 3 * noise ? Math.max(0, Math.min(behind, peak)) : 0,
  );
}

/** Cuts a run of points into legs of `{ metres, unseenSeconds }`, each measured the best way. */
export async function measureLegs(map, points, noise) {
  const spots = await matchToRoads(map, points, noise);
  const joints = jointsOf(points, spots);
  const legs = [];
  for (let i = 1; i < joints.length; i++) {
    const [first, last] = [joints[i - 1], joints[i]];
    const [from, to, start, end] = [points[first], points[last], spots[first], spots[last]];
    const track = measureLine(points.slice(first, last + 1)).length;
    const offRoad = last - first > OFF_ROAD_POINTS;
    const leg = {
      from,
      to,
      start,
      end,
      track,
      straight: metresBetween(from, to),
      matched: start && start.piece === end?.piece && !offRoad ? end.along - start.along : null,
      seconds: secondsDriven(from, to),
      pace: offRoad ? Infinity : paceAround(points, last),
      skips: last > first + 1,
      isOuter: first === 0 || last === points.length - 1,
    };
    const isGap = !leg.skips && leg.seconds > GAP_SECONDS;
    legs.push({
      metres: isGap ? await bridge(map, leg) : drivenMetres(leg, noise),
      // Capped, so that a leap which slipped through is not restored as a shortfall.
      straight: Math.min(leg.straight, 2 * leg.pace * leg.seconds),
      unseenSeconds: isGap ? leg.seconds : 0,
    });
  }
  return [...legs, { metres: shortfallOf(legs, noise) }];
}
