import { metresBetween } from '../../common/routeLine.js';
// With their extensions, so that the benchmark can load this file in Node.
import { followFix, onLine, turnBetween } from './carTrack.js';
import { facesAway, HALF_CAR_METRES, layWay, poseOn } from './carWay.js';

// How the marker moves between pings. Each new motion starts exactly where the last one is on
// screen and works off the difference gradually, so that nothing hops.

/** How long past its last fix the car is carried forward. */
const CARRY_SECONDS = 5.5;
/**
 * The marker slows by this much, in m/s², because it can catch up but can never reverse. A slow car
 * may stop at any moment and stay for long, so up to `slow` is added below `slowSpeed`.
 */
const CAUTION = { always: 0.25, slow: 0.8, slowSpeed: 16 };
const CATCH_UP = { minSeconds: 0.75, maxSeconds: 3, speed: 25 };
const TURN_MS = 800;
/** Farther than this, the marker jumps instead of gliding. */
const MAX_GLIDE_METRES = { usually: 500, afterSilence: 50 };
const SILENCE_MS = 60_000;
/** A marker that ran ahead waits for the car, unless the fixes themselves fall back by this much. */
const CORRECTION_METRES = 40;
const PARKED_SLACK_METRES = 15;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Falls smoothly from 1 to 0. */
function fade(elapsed, duration) {
  const share = clamp(elapsed / duration, 0, 1);
  return 1 - share * share * (3 - 2 * share);
}

/** Metres covered since the fix. A braking car is expected to go on braking. */
function carried({ fix, speed, acceleration }, now) {
  const slowness = Math.max(0, 1 - speed / CAUTION.slowSpeed);
  const braking = CAUTION.always + CAUTION.slow * slowness - acceleration;
  const untilStopped = braking > 0 ? speed / braking : Infinity;
  const seconds = clamp((now - fix.ts) / 1000, 0, Math.min(CARRY_SECONDS, untilStopped));
  return speed * seconds - (braking * seconds ** 2) / 2;
}

/** Metres that the marker has advanced, given that it set off `lead` metres ahead of the car. */
function advanced({ track, setsOff, lead, catchUp }, time) {
  const now = Math.max(time, setsOff);
  const [driven, inAll] = [now, Infinity].map((at) => carried(track, at) - carried(track, setsOff));
  if (lead < 0) return driven - lead * (1 - fade((now - setsOff) / 1000, catchUp));
  const givenUp = lead * (1 - Math.exp(-driven / (lead + HALF_CAR_METRES)));
  return clamp(inAll - lead, 0, driven - givenUp);
}

/** The motion from the pose `shown`, or from the car itself if that is null. */
function motionFrom(shown, track, line, now) {
  const run = { now: carried(track, now), atLast: carried(track, Infinity) };
  const way = layWay(track, line, shown, run);
  // A marker that faces away from its way turns before it moves.
  const setsOff = shown && facesAway(shown.heading, way) ? now + TURN_MS : now;
  const ahead = way.start - way.fixAt;
  // However far ahead it is, it finishes its approach.
  const lead = Math.min(ahead, run.atLast - (way.mergeAt - way.start)) - carried(track, setsOff);
  const catchUp = clamp(-lead / CATCH_UP.speed, CATCH_UP.minSeconds, CATCH_UP.maxSeconds);
  const turn = shown ? turnBetween(poseOn(way, 0).heading, shown.heading) : 0;
  return { line, track, latest: track, way, since: now, turn, setsOff, ahead, lead, catchUp };
}

/** Whether the marker can get to the car by gliding forwards, or by waiting for it. */
function canGlide(shown, lastFix, { track: { fix }, ahead }) {
  const gap = metresBetween(shown, fix);
  const fellBack = Math.min(ahead, gap - metresBetween(shown, lastFix));
  const farthest = MAX_GLIDE_METRES[fix.ts - lastFix.ts < SILENCE_MS ? 'usually' : 'afterSilence'];
  return gap < farthest && fellBack < CORRECTION_METRES;
}

/** Once the marker has been sent to a halt, it stays while the car is near the halt or near it. */
const staysParked = (halt, shown, rest) =>
  halt && rest && [halt, shown].some((spot) => metresBetween(spot, rest) < PARKED_SLACK_METRES);

/**
 * Takes in a ping, a new route or both. `line` comes from `decodeLine` and stays the same object
 * until the route changes; `fix.ts` and `now` are on one clock. Null until a fix is usable.
 */
export function advanceCar(motion, { fix, line = null, now }) {
  const rerouted = motion !== null && line !== motion.line;
  const before = rerouted ? onLine(motion.latest, line) : (motion?.latest ?? null);
  const track = followFix(before, fix, line);
  if (!track) return null;
  if (!motion) return motionFrom(null, track, line, now);

  const shown = { ...carAt(motion, now), ...(rerouted && { along: null }) };
  const goesOn = track.fix === before.fix || staysParked(motion.track.rest, shown, track.rest);
  if (goesOn && !rerouted) return { ...motion, latest: track };

  const glide = motionFrom(shown, track, line, now);
  return canGlide(shown, before.fix, glide) ? glide : motionFrom(null, track, line, now);
}

/** Where to draw the car. Once `moving` is false it stays there until the next `advanceCar`. */
export function carAt(motion, time) {
  if (!motion) return null;
  const { way, track, since, turn, setsOff, catchUp } = motion;
  const now = Math.max(time, since);
  const pose = poseOn(way, advanced(motion, now));
  const settlesAt = Math.max(since + TURN_MS, setsOff + 1000 * catchUp);
  return {
    ...pose,
    heading: (pose.heading + turn * fade(now - since, TURN_MS) + 360) % 360,
    moving: now < settlesAt || carried(track, now) < carried(track, Infinity),
  };
}
