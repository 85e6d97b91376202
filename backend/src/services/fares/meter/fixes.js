import { median } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';

/** In metres a second. */
const TOP_SPEED = 60;
/** A phone that is less sure than this is guessing from masts. */
const WORST_ACCURACY_METRES = 150;
const USUAL_ACCURACY_METRES = 10;
const FIX_SLACK_METRES = 40;
/** The most fixes between a leap and its return. */
const LONGEST_LEAP = 15;
const LOOK_BACK = 100;

export const secondsBetween = (earlier, later) => (later.ts - earlier.ts) / 1000;

/** The typical error along one axis, in metres. Phones report a radius that holds two in three. */
export function noiseOf(fixes) {
  const reported = median(fixes, ({ accuracy }) => (accuracy > 0 ? accuracy : undefined));
  return Math.max(4, (reported ?? USUAL_ACCURACY_METRES) / 1.5);
}

function isWellFormed({ lat, lng, ts, accuracy }) {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return [lat, lng, ts].every(Number.isFinite) && onEarth && !(accuracy > WORST_ACCURACY_METRES);
}

/** One fix a second is kept: more tell nothing new, and would make the work unbounded. */
function inOrder(pings) {
  const secondOf = (ping) => Math.floor(ping.ts / 1000);
  return pings
    .filter(isWellFormed)
    .sort((a, b) => a.ts - b.ts || a.lat - b.lat || a.lng - b.lng)
    .filter((ping, i, all) => i === 0 || secondOf(ping) !== secondOf(all[i - 1]));
}

function stepBetween(from, to) {
  const east = metresBetween(from, { lat: from.lat, lng: to.lng }) * Math.sign(to.lng - from.lng);
  const north = metresBetween(from, { lat: to.lat, lng: from.lng }) * Math.sign(to.lat - from.lat);
  return { east, north, seconds: secondsBetween(from, to) };
}

/** The steps that end far from where the velocity around them leads, and by how much. */
function leapsIn(fixes) {
  const noise = noiseOf(fixes);
  const slack = FIX_SLACK_METRES + 3 * noise;
  const steps = fixes.slice(1).map((fix, i) => stepBetween(fixes[i], fix));
  return steps.flatMap((step, i) => {
    const first = Math.max(0, Math.min(i - 2, steps.length - 5));
    const around = steps.slice(first, first + 5);
    const [east, north] = ['east', 'north'].map(
      (axis) => step[axis] - step.seconds * median(around, (near) => near[axis] / near.seconds),
    );
    const metres = Math.hypot(east, north);
    // A sharp turn leaves the course too, but covers no more ground than the steps around it.
    const pace = median(around, (near) => Math.hypot(near.east, near.north) / near.seconds);
    const isLong = Math.hypot(step.east, step.north) > pace * step.seconds + 3 * noise;
    // Hard braking or turning, at 2 m/s², moves a car off its course by seconds² metres.
    return metres > slack + step.seconds ** 2
      ? [{ landing: i + 1, east, north, metres, isLong }]
      : [];
  });
}

const undoes = (back, out) =>
  back.landing - out.landing <= LONGEST_LEAP &&
  Math.hypot(out.east + back.east, out.north + back.north) < out.metres * 0.7;

/** Drops the fixes between a leap and its return, and a stray fix or two at either end. */
function withoutExcursions(fixes) {
  const leaps = leapsIn(fixes);
  const strays = [];
  for (let i = 0; i < leaps.length; i++) {
    const { landing } = leaps[i];
    const back = leaps.slice(i + 1, i + 4).findIndex((later) => undoes(later, leaps[i]));
    // A small leap can hide its other half inside a large one.
    const overlapped = [leaps[i + 1], leaps[i - 1]].find(
      (other) => Math.abs(other?.landing - landing) <= 4,
    );
    if (back >= 0) strays.push([landing, leaps[(i += back + 1)].landing]);
    else if (overlapped) strays.push([landing, overlapped.landing].sort((a, b) => a - b));
    else if (!leaps[i].isLong) continue;
    else if (landing <= 2) strays.push([0, landing]);
    else if (landing >= fixes.length - 2) strays.push([landing, fixes.length]);
  }
  return fixes.filter((_, i) => !strays.some(([from, to]) => i >= from && i < to));
}

const canDrive = (from, to) =>
  metresBetween(from, to) <= TOP_SPEED * secondsBetween(from, to) + FIX_SLACK_METRES;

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

/** The pings in order, without repeats and without those that the car cannot have sent. */
export const believableFixes = (pings) => drivableChain(withoutExcursions(inOrder(pings)));
