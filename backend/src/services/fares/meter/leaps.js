import { metresBetween } from '../../../../../common/routeLine.js';
import { AT_PLACE_METRES, noiseOf, quantileOfFew, secondsBetween, stepsOf } from './fixes.js';

// A leap is a step between two fixes that the car cannot have made.

/** In metres a second. */
const TOP_SPEED = 60;
const FIX_SLACK_METRES = 40;
/** The most fixes between a leap and its return. */
const LONGEST_LEAP = 15;
/** So few fixes before or after a leap do not show that the car was there. */
const STRAYS_AT_END = 2;
/** The pace is taken over enough steps that neither a halt nor a few leaps set it. */
const PACE = { window: 8, share: 0.7 };
const LOOK_BACK = 100;
/** A GPS that has frozen repeats its last position, give or take this much. */
const FROZEN_METRES = 2;

const isAt = (place, fix) => place && metresBetween(place, fix) <= AT_PLACE_METRES;

/** The steps that end far from where the velocity around them leads, and by how much. */
function leapsIn(fixes) {
  const noise = noiseOf(fixes);
  const slack = FIX_SLACK_METRES + 3 * noise;
  const steps = stepsOf(fixes);
  const speeds = steps.map(({ east, north, seconds }) => Math.hypot(east, north) / seconds);
  return steps.flatMap((step, i) => {
    const first = Math.max(0, Math.min(i - 2, steps.length - 5));
    const around = steps.slice(first, first + 5);
    const [east, north] = ['east', 'north'].map((axis) => {
      const velocities = around.map((near) => near[axis] / near.seconds);
      return step[axis] - step.seconds * quantileOfFew(velocities, 0.5);
    });
    const metres = Math.hypot(east, north);
    // Hard braking or turning, at 2 m/s², moves a car off its course by seconds² metres.
    if (metres <= slack + step.seconds ** 2) return [];
    // A sharp turn leaves the course too, but covers no more ground than the steps around it.
    const nearby = speeds.slice(Math.max(0, i - PACE.window), i + PACE.window + 1);
    const isLong = (speeds[i] - quantileOfFew(nearby, PACE.share)) * step.seconds > 3 * noise;
    return [{ landing: i + 1, east, north, metres, isLong }];
  });
}

const undoes = (back, out) =>
  (out.isLong || back.isLong) &&
  back.landing - out.landing <= LONGEST_LEAP &&
  Math.hypot(out.east + back.east, out.north + back.north) < out.metres * 0.7;

/** Drops the fixes between a leap and its return. */
function withoutExcursions(fixes) {
  const leaps = leapsIn(fixes);
  const strays = [];
  for (let i = 0; i < leaps.length; i++) {
    const { landing } = leaps[i];
    const back = leaps.slice(i + 1, i + 4).findIndex((later) => undoes(later, leaps[i]));
    // A small leap can hide its other half inside a large one.
    const overlapped = [leaps[i + 1], leaps[i - 1]].find(
      (other) => Math.abs(other?.landing - landing) <= 4 && (other.isLong || leaps[i].isLong),
    );
    if (back >= 0) strays.push([landing, leaps[(i += back + 1)].landing]);
    else if (overlapped) strays.push([landing, overlapped.landing].sort((a, b) => a - b));
  }
  return fixes.filter((_, i) => !strays.some(([from, to]) => i >= from && i < to));
}

/** Drops a fix or two that a leap cuts off at either end, unless that end is where it should be. */
function withoutStrayEnds(fixes, ends) {
  const landings = leapsIn(fixes).flatMap(({ isLong, landing }) => (isLong ? [landing] : []));
  const first = landings.findLast((landing) => landing <= STRAYS_AT_END);
  const last = landings.find((landing) => landing >= fixes.length - STRAYS_AT_END);
  return fixes.slice(
    first && !isAt(ends?.pickup, fixes[0]) ? first : 0,
    last && !isAt(ends?.drop, fixes.at(-1)) ? last : fixes.length,
  );
}

const canDrive = (from, to) =>
  metresBetween(from, to) <= TOP_SPEED * secondsBetween(from, to) + FIX_SLACK_METRES;

/**
 * Drops the repeats of a GPS that froze and then leapt to where the car had got to. What remains is
 * a gap, whose length tells how far the car can have gone.
 */
function withoutFreezes(fixes, ends) {
  const repeats = new Set();
  for (let landing = 2; landing < fixes.length; landing++) {
    const [stale, fresh] = [fixes[landing - 1], fixes[landing]];
    const fromStandstill = FIX_SLACK_METRES + secondsBetween(stale, fresh) ** 2;
    if (metresBetween(stale, fresh) <= fromStandstill) continue;
    const isConfirmed = landing < fixes.length - STRAYS_AT_END || isAt(ends?.drop, fresh);
    if (!isConfirmed) continue;
    for (let i = landing - 1; i > 0 && metresBetween(fixes[i - 1], stale) < FROZEN_METRES; i--) {
      repeats.add(i);
    }
  }
  return fixes.filter((_, i) => !repeats.has(i));
}

/**
 * The longest chain of fixes that one car can have driven. Judging each fix by the one before
 * would let a bad first fix condemn all the good ones.
 */
function drivableChain(fixes) {
  const loose = [];
  let best = null;
  for (const fix of fixes) {
    let previous = null;
    for (const link of loose.slice(-LOOK_BACK).reverse()) {
      if (link.count > (previous?.count ?? 0) && canDrive(link.fix, fix)) previous = link;
    }
    const link = { fix, previous, count: (previous?.count ?? 0) + 1 };
    // Only the last few links of a chain are worth coming back to, however long ago it broke off.
    const spent = loose.lastIndexOf(previous?.previous?.previous?.previous);
    if (spent >= 0) loose.splice(spent, 1);
    loose.push(link);
    if (link.count > (best?.count ?? 0)) best = link;
  }
  const chain = [];
  for (let link = best; link; link = link.previous) chain.push(link.fix);
  return chain.reverse();
}

/** The fixes without those that the car cannot have sent. `ends` may name its pickup and drop-off. */
export function withoutLeaps(fixes, ends) {
  const unfrozen = withoutFreezes(withoutExcursions(fixes), ends);
  return drivableChain(withoutStrayEnds(unfrozen, ends));
}
