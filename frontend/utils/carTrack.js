import { knownOrNull } from '../../common/fixes.js';
import {
  headingBetween,
  locate,
  measureLine,
  metresBetween,
  pointAt,
} from '../../common/routeLine.js';
import { TOP_METRES_PER_SECOND } from '../../common/rules.js';

// What the pings say of the car: which to believe, where it is on its route and how fast it goes.
// Speeds are in metres a second.

const TOP_ACCELERATION = 4;
const FIX_SLACK_METRES = 40;
/** So many fixes that agree with each other replace the track before them. */
const FIXES_TO_RELOCATE = { likely: 2, unlikely: 5 };
/** A GPS that was stuck or blocked may come back this far on. */
const LIKELY_JUMP_METRES = 3000;
/**
 * How far fixes are trusted, in metres, by whether the phone's fixes are steady.
 * - `join`, `keep`: beside the route. A moving car keeps to it more readily than one joins it or
 *   parks on it. `across`: the same for a car that has stopped facing another way.
 * - `creep`: a longer step is no noise, so the car is not standing.
 * - `quickening`: the share of a rise in speed that is expected to go on. A fall goes on in full,
 *   because to guess short is safer than to overshoot.
 */
const TRUST = {
  steady: { join: 10, keep: 20, across: 5, creep: 3, quickening: 0.3 },
  noisy: { join: 15, keep: 25, across: 15, creep: Infinity, quickening: 0 },
};
/** Fixes are steady while this `share` of the latest lie within `metres` of their neighbours' line. */
const STEADY = { metres: 0.5, share: 0.36, shareAtFirst: 0.3, fixes: 16 };
/** Along the route, noise moves a fix by no more than this. */
const SLIP_METRES = 25;
const DEGREES = { across: 45, against: 120 };
/** The road round a corner is at most this many times the straight line. */
const CORNER = 1.15;
/** A phone's first fixes are its worst, so only this share of the first step's speed is believed. */
const FIRST_STEP_SHARE = 0.35;
const STANDING_SPEED = 0.7;
const STANDING_METRES = 14;
const FIX_VARIANCE = 5 ** 2;
const REPORTED_SPEED_DOUBT = 0.7;

const secondsBetween = (earlier, later) => (later.ts - earlier.ts) / 1000;
export const turnBetween = (from, to) => ((to - from + 540) % 360) - 180;
const isKnown = (reading) => knownOrNull(reading) !== null;

const trustIn = (track) => TRUST[track.steadyShare > STEADY.share ? 'steady' : 'noisy'];

function steadyShareAfter({ earlier, fix: middle, steadyShare }, fix) {
  if (!earlier) return steadyShare;
  const isInLine = locate(measureLine([earlier, fix]), middle).offset < STEADY.metres;
  return steadyShare + (Number(isInLine) - steadyShare) / STEADY.fixes;
}

function isUsable({ lat, lng, ts }) {
  return [lat, lng, ts].every(Number.isFinite) && (lat !== 0 || lng !== 0);
}

function reach(track, fix) {
  const seconds = secondsBetween(track.fix, fix);
  const speed =
    track.support > 1 ? track.measured + (TOP_ACCELERATION * seconds) / 2 : TOP_METRES_PER_SECOND;
  return Math.min(speed, TOP_METRES_PER_SECOND) * seconds + FIX_SLACK_METRES;
}

const canReach = (track, fix) => metresBetween(track.fix, fix) <= reach(track, fix);

/** A route may pass one place twice, so a spot near the `expected` one is preferred. */
function alongLine(line, position, { from, expected, to, within }) {
  if (!line) return null;
  const doubt = (spot) => spot.offset + Math.abs(spot.along - expected) / 4;
  const [best] = [{ from, to: expected }, { from: expected, to }, {}]
    .map((part) => locate(line, position, part))
    .filter((spot) => spot.offset <= within)
    .sort((a, b) => doubt(a) - doubt(b));
  return best?.along ?? null;
}

/** A new route starts about where the car is. A car that is not close to it joins it later. */
export function onLine(track, line) {
  const along = alongLine(line, track.fix, {
    from: 0,
    expected: 0,
    to: 2 * FIX_SLACK_METRES,
    within: TRUST.steady.join,
  });
  return {
    ...track,
    along,
    reached: along ?? 0,
    variance: FIX_VARIANCE,
    rival: track.rival && onLine(track.rival, line),
  };
}

function startTrack(fix, line) {
  const speed = isKnown(fix.speed) && fix.speed >= STANDING_SPEED ? fix.speed : 0;
  const heading = isKnown(fix.heading) ? fix.heading : 0;
  const rest = speed === 0 ? { ...fix, count: 1 } : null;
  const history = { earlier: null, steadyShare: STEADY.shareAtFirst, support: 1, rival: null };
  return onLine({ fix, speed, heading, measured: speed, acceleration: 0, rest, ...history }, line);
}

/** The mean of the fixes since the car stopped, or null if it is moving. */
function restAfter(track, fix) {
  const { rest, fix: last } = track;
  const centre = rest ?? { ...last, count: 1 };
  const strayed = metresBetween(centre, fix);
  const creeps = metresBetween(last, fix) > trustIn(track).creep;
  const standing = isKnown(fix.speed)
    ? fix.speed < (rest ? 2 : 1) * STANDING_SPEED && (!rest || strayed < 2 * STANDING_METRES)
    : !creeps && strayed < (rest ? STANDING_METRES : STANDING_METRES / 2);
  if (!standing) return null;
  const count = rest ? Math.min(rest.count + 1, 8) : 1;
  const towards = (key) => centre[key] + (fix[key] - centre[key]) / count;
  return { lat: towards('lat'), lng: towards('lng'), count };
}

/** Weighs the fix against where the reported speeds put the car: a one-number Kalman filter. */
function filterAlong(track, fix, seen) {
  if (seen === null || track.along === null || !isKnown(fix.speed) || !isKnown(track.fix.speed)) {
    return { along: seen, variance: FIX_VARIANCE };
  }
  const seconds = secondsBetween(track.fix, fix);
  const expected = track.along + ((track.fix.speed + fix.speed) / 2) * seconds;
  const doubt = track.variance + (REPORTED_SPEED_DOUBT * seconds) ** 2;
  const gain = Math.abs(seen - expected) > SLIP_METRES ? 1 : doubt / (doubt + FIX_VARIANCE);
  return { along: expected + gain * (seen - expected), variance: gain * FIX_VARIANCE };
}

/** The `measured` speed, and the `speed` and `acceleration` with which the car is carried on. */
function speedsAfter(track, fix, covered) {
  const seconds = secondsBetween(track.fix, fix);
  const isReported = isKnown(fix.speed);
  const measured = Math.min(isReported ? fix.speed : covered / seconds, TOP_METRES_PER_SECOND);
  if (!isReported && track.support === 1) {
    return { measured, speed: FIRST_STEP_SHARE * measured, acceleration: 0 };
  }

  const change = measured - track.measured;
  const { quickening } = isReported ? TRUST.steady : trustIn(track);
  const trend = change < 0 ? change : quickening * change;
  return {
    measured,
    // A speed worked out from positions is the mean since the last fix, so it is half a step old.
    speed: isReported ? measured : Math.max(0, measured + trend / 2),
    acceleration: trend / Math.max(seconds, 1),
  };
}

/** Where on its route the car is seen, or null if it is beside it, across it or against it. */
function placeOnLine(track, { fix, rest, heading }, line) {
  const trust = trustIn(track);
  const last = track.along ?? track.reached;
  const seen = alongLine(line, fix, {
    from: last - SLIP_METRES,
    expected: last + track.measured * secondsBetween(track.fix, fix),
    to: last + reach(track, fix),
    within: track.along === null || rest ? trust.join : trust.keep,
  });
  if (seen === null) return null;

  const spot = pointAt(line, seen);
  const angle = Math.abs(turnBetween(spot.heading, heading));
  const turnedOff = rest && angle > DEGREES.across && metresBetween(spot, fix) > trust.across;
  // From the farthest place that it `reached`, so that a slow way back is noticed too.
  const wrongWay =
    track.along === null ? !rest && angle > DEGREES.against : seen < track.reached - SLIP_METRES;
  return turnedOff || wrongWay ? null : seen;
}

function extendTrack(track, fix, line) {
  const rest = restAfter(track, fix);
  const course = isKnown(fix.heading) ? fix.heading : headingBetween(track.fix, fix);
  const heading = rest ? track.heading : course;
  const seen = placeOnLine(track, { fix, rest, heading }, line);
  const keptToLine = seen !== null && track.along !== null;
  const straight = metresBetween(track.fix, fix);
  const byRoad = keptToLine ? Math.max(0, seen - track.along) : straight;
  const covered = Math.min(byRoad, CORNER * straight);
  return {
    ...filterAlong(track, fix, seen),
    ...(rest ? { measured: 0, speed: 0, acceleration: 0 } : speedsAfter(track, fix, covered)),
    fix,
    rest,
    heading,
    reached: keptToLine ? Math.max(seen, track.reached) : (seen ?? track.reached),
    earlier: track.fix,
    steadyShare: steadyShareAfter(track, fix),
    support: track.support + 1,
    rival: null,
  };
}

/** A jump across town, or off the route that the car was keeping to, is likelier the GPS's fault. */
function fixesToRelocate(track, rival) {
  const leavesRoute = track.along !== null && rival.along === null;
  const isLikely = !leavesRoute && metresBetween(track.fix, rival.fix) < LIKELY_JUMP_METRES;
  return Math.min(track.support + 1, FIXES_TO_RELOCATE[isLikely ? 'likely' : 'unlikely']);
}

/**
 * The track after one more fix. A fix that the car cannot have reached starts a rival track, which
 * takes over once more fixes confirm it: one jump is ignored, and a bad first fix is dropped.
 */
export function followFix(track, fix, line) {
  if (!fix || !isUsable(fix)) return track;
  if (!track) return startTrack(fix, line);
  if (fix.ts <= (track.rival ?? track).fix.ts) return track;
  if (canReach(track, fix)) return extendTrack(track, fix, line);

  const confirms = track.rival && canReach(track.rival, fix);
  const rival = confirms ? extendTrack(track.rival, fix, line) : startTrack(fix, line);
  return rival.support >= fixesToRelocate(track, rival) ? rival : { ...track, rival };
}
