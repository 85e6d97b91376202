import CheapRuler from 'cheap-ruler';
import { headingBetween, locate, metresBetween, pointAt } from '../../common/routeLine.js';
// With its extension, so that the benchmark can load this file in Node.
import { followFix, onLine, turnBetween } from './carTrack.js';

// How the marker moves between pings. Each new motion starts exactly where the last one is on
// screen and works off the difference gradually, so that nothing hops.

/** How long past its last fix the car is carried forward. */
const CARRY_SECONDS = 5.5;
/** The marker slows by this much, in m/s², because it can catch up but can never reverse. */
const CAUTION = 0.35;
const CATCH_UP = { minSeconds: 1, maxSeconds: 3, speed: 25 };
const TURN_SECONDS = 0.8;
/** A marker that ran ahead waits for the car. If it is this far ahead, it is moved back. */
const MAX_LEAD_METRES = 120;
/** Farther than this, as after a long gap in the pings, the marker jumps instead of gliding. */
const MAX_GLIDE_METRES = 500;
/** After a longer gap in the pings, the car's last speed says nothing of its present one. */
const MAX_GLIDE_GAP_MS = 60_000;
const PARKED_SLACK_METRES = 15;
const HALF_CAR_METRES = 5;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Falls smoothly from 1 to 0. */
function fade(seconds, duration) {
  const share = clamp(seconds / duration, 0, 1);
  return 1 - share * share * (3 - 2 * share);
}

/** Metres covered since the fix. A braking car is expected to go on braking. */
function carried(track, now) {
  const { fix, speed } = track;
  const braking = CAUTION - track.acceleration;
  const untilStopped = braking > 0 ? speed / braking : Infinity;
  const seconds = clamp((now - fix.ts) / 1000, 0, Math.min(CARRY_SECONDS, untilStopped));
  return speed * seconds - (braking * seconds ** 2) / 2;
}

function ahead(from, heading, metres) {
  const ruler = new CheapRuler(from.lat, 'meters');
  const [lng, lat] = ruler.destination([from.lng, from.lat], metres, heading);
  return { lat, lng };
}

/** Metres that the marker has advanced, given that it began `lead` metres ahead of the car. */
function advanced({ track, since, lead, catchUp }, now) {
  const driven = carried(track, now) - carried(track, since);
  if (lead < 0) return driven - lead * (1 - fade((now - since) / 1000, catchUp));
  return driven - lead * (1 - Math.exp(-driven / (lead + HALF_CAR_METRES)));
}

function onCourse(motion, now) {
  const { line, track, start } = motion;
  const metres = advanced(motion, now);
  if (track.along === null) {
    return { ...ahead(start, track.heading, metres), heading: track.heading, along: null };
  }
  const along = Math.min(start.along + metres, line.length);
  const tail = pointAt(line, along - HALF_CAR_METRES);
  const nose = pointAt(line, along + HALF_CAR_METRES);
  return { ...pointAt(line, along), heading: headingBetween(tail, nose), along };
}

/** Where on the car's course the marker joins it, and how far ahead of the car that is. */
function joinCourse(track, line, shown, now) {
  const metres = carried(track, now);
  if (track.along === null) {
    const car = ahead(track.rest ?? track.fix, track.heading, metres);
    const bearing = radians(headingBetween(car, shown ?? car) - track.heading);
    const gap = metresBetween(car, shown ?? car);
    const lead = gap > MAX_LEAD_METRES ? 0 : gap * Math.cos(bearing);
    return { start: ahead(car, track.heading, lead), lead };
  }
  const car = Math.min(track.along + metres, line.length);
  const within = { from: car - MAX_LEAD_METRES, to: car + MAX_LEAD_METRES };
  const joined = shown ? (shown.along ?? locate(line, shown, within).along) : car;
  const along = joined > within.to ? car : joined;
  return { start: { along }, lead: along - car };
}

/**
 * Takes in a ping, a new route or both. `line` comes from `decodeLine` and stays the same object
 * until the route changes; `fix.ts` and `now` are on one clock. Null until a fix is usable.
 */
export function advanceCar(motion, { fix, line = null, now }) {
  const rerouted = motion !== null && line !== motion.line;
  const before = rerouted ? onLine(motion.latest, line) : (motion?.latest ?? null);
  const track = followFix(before, fix, line);
  if (!track) return null;

  const last = motion && carAt(motion, now);
  const settled =
    track.rest && motion?.track.rest && (track.along === null) === (last.along === null);
  const stays = settled && metresBetween(last, track.rest) < PARKED_SLACK_METRES;
  if (!rerouted && (stays || track.fix === before?.fix)) return { ...motion, latest: track };

  const glides =
    last &&
    metresBetween(last, track.fix) < MAX_GLIDE_METRES &&
    track.fix.ts - before.fix.ts < MAX_GLIDE_GAP_MS;
  const shown = glides ? { ...last, along: rerouted ? null : last.along } : null;
  const next = { line, track, since: now, catchUp: 1, ...joinCourse(track, line, shown, now) };
  const joined = onCourse(next, now);
  const from = shown ?? joined;
  const gap = Math.max(-next.lead, metresBetween(from, joined));
  return {
    ...next,
    latest: track,
    catchUp: clamp(gap / CATCH_UP.speed, CATCH_UP.minSeconds, CATCH_UP.maxSeconds),
    aside: {
      lat: from.lat - joined.lat,
      lng: from.lng - joined.lng,
      heading: turnBetween(joined.heading, from.heading),
    },
  };
}

/** Where to draw the car. Once `moving` is false it stays there until the next `advanceCar`. */
export function carAt(motion, time) {
  if (!motion) return null;
  const { aside, since, catchUp, track } = motion;
  const now = Math.max(time, since);
  const seconds = (now - since) / 1000;
  const { lat, lng, heading, along } = onCourse(motion, now);
  const left = fade(seconds, catchUp);
  return {
    lat: lat + aside.lat * left,
    lng: lng + aside.lng * left,
    heading: (heading + aside.heading * fade(seconds, TURN_SECONDS) + 360) % 360,
    along,
    moving: seconds < catchUp || carried(track, now) < carried(track, Infinity),
  };
}
