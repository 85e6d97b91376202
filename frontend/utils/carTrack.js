import { knownOrNull } from '../../common/fixes.js';
import { headingBetween, locate, metresBetween } from '../../common/routeLine.js';

// What the pings say of the car: which to believe, where it is on its route and how fast it goes.
// Speeds are in metres a second.

const TOP_SPEED = 70;
const TOP_ACCELERATION = 4;
const FIX_SLACK_METRES = 40;
/** This many fixes that agree with each other replace any track before them. */
const FIXES_TO_RELOCATE = 5;
const ON_ROUTE_METRES = 25;
const STANDING_SPEED = 0.7;
const STANDING_METRES = 14;
const FIX_VARIANCE = 5 ** 2;
const REPORTED_SPEED_DOUBT = 0.7;

const secondsBetween = (earlier, later) => (later.ts - earlier.ts) / 1000;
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
function alongLine(line, position, { from, expected, to }) {
  if (!line) return null;
  const doubt = (spot) => spot.offset + Math.abs(spot.along - expected) / 4;
  const [best] = [{ from, to: expected }, { from: expected, to }, {}]
    .map((within) => locate(line, position, within))
    .filter((spot) => spot.offset <= ON_ROUTE_METRES)
    .sort((a, b) => doubt(a) - doubt(b));
  return best?.along ?? null;
}

/** A new route starts about where the car is. */
export function onLine(track, line) {
  const along = alongLine(line, track.fix, { from: 0, expected: 0, to: 2 * FIX_SLACK_METRES });
  return { ...track, along, leftLineAt: 0, variance: FIX_VARIANCE };
}

function startTrack(fix, line) {
  const speed = isKnown(fix.speed) && fix.speed >= STANDING_SPEED ? fix.speed : 0;
  const heading = isKnown(fix.heading) ? fix.heading : 0;
  const rest = speed === 0 ? { ...fix, count: 1 } : null;
  return onLine(
    { fix, speed, heading, measured: speed, braking: 0, rest, support: 1, rival: null },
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
  const gain = Math.abs(seen - expected) > ON_ROUTE_METRES ? 1 : doubt / (doubt + FIX_VARIANCE);
  return { along: expected + gain * (seen - expected), variance: gain * FIX_VARIANCE };
}

function extendTrack(track, fix, line) {
  const seconds = secondsBetween(track.fix, fix);
  const last = track.along ?? track.leftLineAt;
  const seen = alongLine(line, fix, {
    from: last - ON_ROUTE_METRES,
    expected: last + track.measured * seconds,
    to: last + reach(track, fix),
  });
  const straight = metresBetween(track.fix, fix);
  const wasOnLine = seen !== null && track.along !== null;
  const wrongWay = wasOnLine && seen < track.along - ON_ROUTE_METRES;
  const covered = wasOnLine && !wrongWay ? Math.max(0, seen - track.along) : straight;
  const rest = restAfter(track, fix);
  const measured = rest
    ? 0
    : Math.min(isKnown(fix.speed) ? fix.speed : covered / seconds, TOP_SPEED);
  const slowing = Math.max(0, track.measured - measured);
  // A speed worked out from positions is the mean since the last fix: a braking car is below it.
  const speed = isKnown(fix.speed) ? measured : Math.max(0, measured - slowing / 2);
  const course = isKnown(fix.heading) ? fix.heading : headingBetween(track.fix, fix);
  return {
    ...filterAlong(track, fix, wrongWay ? null : seen),
    fix,
    speed,
    rest,
    heading: rest ? track.heading : course,
    leftLineAt: last,
    measured,
    braking: slowing / Math.max(seconds, 1),
    support: Math.min(track.support + 1, FIXES_TO_RELOCATE - 1),
    rival: null,
  };
}

/**
 * The track after one more fix. A fix that the car cannot have reached starts a rival track, which
 * takes over only once it has more support: one jump is ignored, and a bad first fix is dropped.
 */
export function followFix(track, fix, line) {
  if (!fix || !isUsable(fix)) return track;
  if (!track) return startTrack(fix, line);
  const { rival } = track;
  if (fix.ts <= (rival ?? track).fix.ts) return track;
  if (canReach(track, fix)) return extendTrack(track, fix, line);
  const support = rival && canReach(rival, fix) ? rival.support + 1 : 1;
  if (support > track.support) return startTrack(fix, line);
  return { ...track, rival: { fix, measured: TOP_SPEED, support } };
}
