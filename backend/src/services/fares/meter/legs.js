import { pairs, quantile, range } from 'd3-array';
import { measureLine, metresBetween } from '../../../../../common/routeLine.js';
import { GAP_SECONDS } from './gaps.js';
import { secondsDriven } from './halts.js';

// A leg runs from one matched point to the next. It has three lengths: `straight`, along the
// `track` of its points, and along the `matched` road, which is null where the match broke off.

/** The pace is the speed that this share of the legs within so many of a leg stay under. */
const BRISK = 0.85;
const PACE_WINDOW = 6;
/** A road between two fixes is longer than the straight line, by its bends and by a corner. */
const BENDS = 1.15;
const CORNER_METRES = 15;
/** More points than this in a row are not strays. */
export const MOST_STRAYS = 3;

/** The indexes at which legs meet: matched points, the two ends, and the edges of gaps. */
function jointsOf(points, spots) {
  const isBreak = (i) =>
    !points[i] || !points[i + 1] || secondsDriven(points[i], points[i + 1]) > GAP_SECONDS;
  return [...points.keys()].filter((i) => spots[i] || isBreak(i - 1) || isBreak(i));
}

function legBetween(first, last, points, spots) {
  const [from, to, start, end] = [points[first], points[last], spots[first], spots[last]];
  return {
    first,
    last,
    from,
    to,
    start,
    end,
    seconds: secondsDriven(from, to),
    straight: metresBetween(from, to),
    track: measureLine(points.slice(first, last + 1)).length,
    matched: start && start.piece === end?.piece ? end.along - start.along : null,
    skipped: last - first - 1,
  };
}

/** In metres a second. A matched road far longer than the straight line may be a wrong match. */
const speedOn = ({ from, straight, matched, seconds }) =>
  from.left.speed || Math.max(straight, Math.min(matched ?? 0, 2 * straight)) / seconds;

/** Adds the car's brisk `pace` around each leg, how far that lets it `reach`, and what fits in that. */
function withLimits(legs, noise) {
  const speeds = legs.map(speedOn);
  return legs.map((leg, i) => {
    const { from, to, straight, track, matched, seconds, skipped } = leg;
    const pace = quantile(speeds.slice(Math.max(0, i - PACE_WINDOW), i + PACE_WINDOW), BRISK);
    const insideHalts = metresBetween(from, from.left) + metresBetween(to.arrived, to);
    const reach = pace * seconds + insideHalts;
    // Points that were not matched still show how far the car went.
    const farthest = Math.max(straight, Math.min(reach, skipped ? track : Infinity));
    const roadFits = matched !== null && matched <= BENDS * farthest + CORNER_METRES + 2 * noise;
    const isDoubtful = !roadFits || straight > BENDS * reach + 2 * noise;
    return Object.assign(leg, { pace, reach, farthest, roadFits, isDoubtful });
  });
}

/**
 * The points that leapt onto another road: the legs to them and back are both doubtful. Such a leap
 * only gets this far when fixes are so sparse that it looked like driving.
 */
function straysIn(legs) {
  const doubtful = legs.filter((leg) => leg.isDoubtful && leg.seconds > GAP_SECONDS / 2);
  return pairs(doubtful)
    .filter(([out, back]) => out.start && back.end && back.last - out.first - 1 <= MOST_STRAYS)
    .flatMap(([out, back]) => range(out.first + 1, back.last));
}

/** Cuts points into legs. `spots` has each point's place on the roads, or null. */
export function legsOf(points, spots, noise) {
  const cutAt = (joints) => pairs(joints, (first, last) => legBetween(first, last, points, spots));
  const joints = jointsOf(points, spots);
  const legs = withLimits(cutAt(joints), noise);
  const strays = new Set(straysIn(legs));
  if (strays.size === 0) return legs;
  const merged = cutAt(joints.filter((i) => !strays.has(i)));
  // The match went by way of the strays, so it says nothing of the road past them.
  return withLimits(
    merged.map((leg) => (strays.has(leg.first + 1) ? { ...leg, matched: null } : leg)),
    noise,
  );
}
