import { quantile } from 'd3-array';
import { measureLine, metresBetween } from '../../../../../common/routeLine.js';
import { facing, matchToRoads, quickestWay } from './roads.js';
import { secondsDriven } from './standing.js';

/** A longer wait between fixes is a gap, in which the car took roads that nobody saw. */
export const GAP_SECONDS = 20;
/** How much faster than its pace nearby, or than the router expects, a car may have gone. */
const HASTE = 1.3;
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

export const isQuickEnough = (way, seconds) => way.seconds <= HASTE * seconds + GAP_SECONDS;

/** The likeliest way that fits the time. When none does, the straight line, which cannot be over. */
async function bridge(map, { from, to, start, end, straight, matched, seconds, pace }) {
  const fits = (way) =>
    way &&
    way.metres >= 0.9 * straight &&
    way.metres <= 4 * straight + 200 &&
    (isQuickEnough(way, seconds) || way.metres <= HASTE * pace * seconds);

  // The matcher takes the shortest way, but drivers take the quickest.
  const onward = start && end && (await quickestWay(map, facing(start, -1), facing(end, 1)));
  if (fits(onward) && onward.metres <= HASTE * (matched ?? Infinity)) return onward.metres;
  const anyWay = await quickestWay(map, start ?? from, end ?? to);
  return [anyWay, matched && { metres: matched }].find(fits)?.metres ?? straight;
}

/** The road's length where the car had time to drive it; otherwise the length of its own track. */
function drivenMetres({ straight, track, matched, seconds, pace, isOuter }, noise) {
  const most = Math.max(straight, pace * seconds);
  if (matched === null || matched > BENDS * most + CORNER_METRES + 2 * noise)
    return Math.min(track, most);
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
  let [total, run, peak] = [0, 0, 0];
  for (const { straight, metres } of [...legs, { straight: 0, metres: Infinity }]) {
    run += straight - metres - noise * 0.3;
    peak = Math.max(peak, run);
    if (run > 0) continue;
    if (peak > 3 * noise) total += peak;
    [run, peak] = [0, 0];
  }
  return total;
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
      isOuter: first === 0 || last === points.length - 1,
    };
    const isGap = last === first + 1 && leg.seconds > GAP_SECONDS;
    legs.push({
      metres: isGap ? await bridge(map, leg) : drivenMetres(leg, noise),
      straight: Math.min(leg.straight, 2 * leg.pace * leg.seconds),
      unseenSeconds: isGap ? leg.seconds : 0,
    });
  }
  return [...legs, { metres: shortfallOf(legs, noise), unseenSeconds: 0 }];
}
