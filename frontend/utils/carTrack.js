import { knownOrNull } from '../../common/fixes.js';
import { headingBetween, locate, metresBetween, pointAt } from '../../common/routeLine.js';

// What the pings say of the car: which to believe, where it is on its route and how fast it goes.
// Speeds are in metres a second.

const TOP_SPEED = 70;
const TOP_ACCELERATION = 4;
const FIX_SLACK_METRES = 40;
/** So many fixes that agree with each other replace the track before them. */
const FIXES_TO_RELOCATE = { likely: 2, unlikely: 5 };
/** A GPS that was stuck or blocked may come back this far on. */
const LIKELY_JUMP_METRES = 3000;
/** A moving car keeps to its route more readily than a car joins it or parks on it. */
const ROUTE_METRES = { join: 15, keep: 25 };
const AGAINST_DEGREES = 120;
/** The road round a corner is at most this many times the straight line. */
const CORNER = 1.4;
/** The share of a change in speed that is expected to go on. To guess short is safer than to overshoot. */
const CARRIES_ON = { slowing: 1, quickening: 0.3 };
const STANDING_SPEED = 0.7;
const STANDING_METRES = 14;
const FIX_VARIANCE = 5 ** 2;
const REPORTED_SPEED_DOUBT = 0.7;

const secondsBetween = (earlier, later) => (later.ts - earlier.ts) / 1000;
export const turnBetween = (from, to) => ((to - from + 540) % 360) - 180;
const isKnown = (reading) => knownOrNull(reading) !== null;

function isUsable({ lat, lng, ts }) {
  return [lat, lng, ts].every(Number.isFinite) && (lat !== 0 || lng !== 0);
}

function reach(track, fix) {
  const seconds = secondsBetween(track.fix, fix);
  const speed = track.support > 1 ? track.measured + (TOP_ACCELERATION * seconds) / 2 : TOP_SPEED;
  return Math.min(speed, TOP_SPEED) * seconds + FIX_SLACK_METRES;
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

/** A new route starts about where the car is. */
export function onLine(track, line) {
  const along = alongLine(line, track.fix, {
    from: 0,
    expected: 0,
    to: 2 * FIX_SLACK_METRES,
    within: ROUTE_METRES.join,
  });
  return {
    ...track,
    along,
    leftLineAt: 0,
    variance: FIX_VARIANCE,
    rival: track.rival && onLine(track.rival, line),
  };
}

function startTrack(fix, line) {
  const speed = isKnown(fix.speed) && fix.speed >= STANDING_SPEED ? fix.speed : 0;
  const heading = isKnown(fix.heading) ? fix.heading : 0;
  const rest = speed === 0 ? { ...fix, count: 1 } : null;
  return onLine(
    { fix, speed, heading, measured: speed, acceleration: 0, rest, support: 1, rival: null },
    line,
  );
}

/** The mean of the fixes since the car stopped, or null if it is moving. */
function restAfter({ rest, fix: last }, fix) {
  const centre = rest ?? { ...last, count: 1 };
  const strayed = metresBetween(centre, fix);
  const standing = isKnown(fix.speed)
    ? fix.speed < (rest ? 2 : 1) * STANDING_SPEED && (!rest || strayed < 2 * STANDING_METRES)
    : strayed < (rest ? STANDING_METRES : STANDING_METRES / 2);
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
  const gain = Math.abs(seen - expected) > ROUTE_METRES.keep ? 1 : doubt / (doubt + FIX_VARIANCE);
  return { along: expected + gain * (seen - expected), variance: gain * FIX_VARIANCE };
}

/** The `measured` speed, and the `speed` and `acceleration` with which the car is carried on. */
function speedsAfter(track, fix, covered) {
  const seconds = secondsBetween(track.fix, fix);
  const isReported = isKnown(fix.speed);
  const measured = Math.min(isReported ? fix.speed : covered / seconds, TOP_SPEED);
  // A phone's first fixes are its worst, so one step between them is only half believed.
  if (!isReported && track.support === 1) return { measured, speed: measured / 2, acceleration: 0 };

  const change = measured - track.measured;
  const trend = change * (change < 0 ? CARRIES_ON.slowing : CARRIES_ON.quickening);
  return {
    measured,
    // A speed worked out from positions is the mean since the last fix, so it is half a step old.
    speed: isReported ? measured : Math.max(0, measured + trend / 2),
    acceleration: trend / Math.max(seconds, 1),
  };
}

function extendTrack(track, fix, line) {
  const seconds = secondsBetween(track.fix, fix);
  const rest = restAfter(track, fix);
  const last = track.along ?? track.leftLineAt;
  const seen = alongLine(line, fix, {
    from: last - ROUTE_METRES.keep,
    expected: last + track.measured * seconds,
    to: last + reach(track, fix),
    within: track.along === null || rest ? ROUTE_METRES.join : ROUTE_METRES.keep,
  });
  const straight = metresBetween(track.fix, fix);
  const wasOnLine = seen !== null && track.along !== null;
  const course = isKnown(fix.heading) ? fix.heading : headingBetween(track.fix, fix);
  // A car that drives against its route neither stays on it nor joins it.
  const wrongWay = wasOnLine
    ? seen < track.along - ROUTE_METRES.keep
    : seen !== null &&
      !rest &&
      Math.abs(turnBetween(pointAt(line, seen).heading, course)) > AGAINST_DEGREES;
  const byRoad = wasOnLine && !wrongWay ? Math.max(0, seen - track.along) : straight;
  const covered = Math.min(byRoad, CORNER * straight);
  return {
    ...filterAlong(track, fix, wrongWay ? null : seen),
    ...(rest ? { measured: 0, speed: 0, acceleration: 0 } : speedsAfter(track, fix, covered)),
    fix,
    rest,
    heading: rest ? track.heading : course,
    leftLineAt: last,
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
