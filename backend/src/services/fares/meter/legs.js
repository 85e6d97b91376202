import { least, pairs, range } from 'd3-array';
import { measureLine, metresBetween, pointAt } from '../../../../../common/routeLine.js';
import { quantileOfFew } from './fixes.js';
import { GAP_SECONDS } from './gaps.js';
import { secondsDriven } from './halts.js';
import { doublesBack } from './roads.js';

// A leg runs from one matched point to the next. It has three lengths: `straight`, along the
// `track` of its points, and along the `matched` road, which is null where the match broke off.

/** The pace is the speed that this share of the legs within so many of a leg stay under. */
const BRISK = 0.92;
const PACE_WINDOW = 6;
/**
 * How many times its reach a leg's road may be. A road that leads through gets the most leeway:
 * one that doubles back may do so only because the matcher found nowhere nearer to turn.
 */
const LEEWAY = { any: 1.15, otherPass: 1.25, throughRoad: 1.5 };
const CORNER_METRES = 15;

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

/** Adds the car's brisk `pace` around each leg, and how far that lets it `reach`. */
function withReach(legs) {
  const speeds = legs.map(speedOn);
  return legs.map((leg, i) => {
    const { from, to, straight, track, seconds, skipped } = leg;
    // Its own speed is left out, or a leap would vouch for itself.
    const earlier = speeds.slice(Math.max(0, i - PACE_WINDOW), i);
    const later = speeds.slice(i + 1, i + 1 + PACE_WINDOW);
    const pace = quantileOfFew([...earlier, ...later], BRISK) ?? speeds[i];
    const insideHalts = metresBetween(from, from.left) + metresBetween(to.arrived, to);
    const reach = pace * seconds + insideHalts;
    // Points that were not matched still show how far the car went.
    const farthest = Math.max(straight, Math.min(reach, skipped ? track : Infinity));
    return Object.assign(leg, { pace, reach, farthest });
  });
}

/**
 * Where the road passes a point twice, as at a hairpin, the matcher may take the wrong pass, since
 * it knows nothing of time. This moves the point to a pass that leaves time for both of its legs.
 */
function moveToRightPass(before, after, noise) {
  if (before.matched === null || after.matched === null) return;
  const [first, spot, last] = [before.start, before.end, after.end];
  const earliest = Math.max(first.along, last.along - LEEWAY.otherPass * after.farthest);
  const latest = Math.min(last.along, first.along + LEEWAY.otherPass * before.farthest);
  if (spot.along >= earliest && spot.along <= latest) return;

  const offsetAt = (along) => metresBetween(before.to, pointAt(spot.line, along));
  const along = least(range(earliest, latest, noise / 2), offsetAt);
  if (along === undefined || offsetAt(along) > 3 * noise) return;
  const { lat, lng } = pointAt(spot.line, along);
  before.end = after.start = { ...spot, lat, lng, along };
  before.matched = along - first.along;
  after.matched = last.along - along;
}

/** Adds whether the car had time for the matched road, and whether anything about the leg is amiss. */
function withVerdict(leg, noise) {
  const { start, end, straight, matched, reach, farthest } = leg;
  const isWithin = (metres) => matched !== null && matched <= metres;
  const fitsEasily = isWithin(LEEWAY.any * farthest + CORNER_METRES + 2 * noise);
  const roadFits =
    fitsEasily || (isWithin(LEEWAY.throughRoad * farthest) && !doublesBack(start, end));
  const isDoubtful = !fitsEasily || straight > LEEWAY.any * reach + 2 * noise;
  return Object.assign(leg, { roadFits, isDoubtful });
}

/** Cuts points into legs. `spots` has each point's place on the roads, or null. */
export function legsOf(points, spots, noise) {
  const joints = jointsOf(points, spots);
  const legs = withReach(pairs(joints, (first, last) => legBetween(first, last, points, spots)));
  for (const [before, after] of pairs(legs)) moveToRightPass(before, after, noise);
  return legs.map((leg) => withVerdict(leg, noise));
}
