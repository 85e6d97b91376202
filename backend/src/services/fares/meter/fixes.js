import { median, pairs, quantile, quantileSorted } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';

/** A phone that is less sure than this is guessing from masts. */
const WORST_ACCURACY_METRES = 150;
const USUAL_ACCURACY_METRES = 10;

/** A car this near to its pickup or drop-off is there. */
export const AT_PLACE_METRES = 50;

/** Fixes farther apart than this are sparse: a corner, a leap or a turn back can fall between them. */
export const SPARSE_SECONDS = 10;

export const secondsBetween = (earlier, later) => (later.ts - earlier.ts) / 1000;

/** A quantile of a few numbers. It is taken at every fix, and d3's own is slow to start. */
export const quantileOfFew = (values, share) =>
  quantileSorted(Float64Array.from(values).sort(), share);

function isWellFormed({ lat, lng, ts, accuracy }) {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return [lat, lng, ts].every(Number.isFinite) && onEarth && !(accuracy > WORST_ACCURACY_METRES);
}

/** The sound pings in order, one a second: more tell nothing new, and make the work unbounded. */
export function usableFixes(pings) {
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

export const stepsOf = (fixes) => pairs(fixes, stepBetween);

/** The typical error along one axis, in metres. Phones report a radius that holds two in three. */
export function noiseOf(fixes) {
  const reported = median(fixes, ({ accuracy }) => (accuracy > 0 ? accuracy : undefined));
  return Math.max(4, (reported ?? USUAL_ACCURACY_METRES) / 1.5);
}

/**
 * The part of that error which changes from fix to fix, and so looks like movement. A good GPS may
 * be metres off the road and still draw a smooth line. It shows where the car drives most evenly.
 */
function jitterOf(fixes) {
  const changes = pairs(stepsOf(fixes), (a, b) => Math.hypot(b.east - a.east, b.north - a.north));
  const calm = quantile(
    changes.filter((metres) => metres > 0),
    0.25,
  );
  return Math.min(noiseOf(fixes), Math.max(1, 1.4 * (calm ?? 0)));
}

/** How far from one fix the next may lie while the car stands. It grows with the wait between them. */
function driftOf(fixes) {
  const isSparse = median(pairs(fixes, secondsBetween)) > SPARSE_SECONDS;
  return (isSparse ? 4 : 1.5) * noiseOf(fixes);
}

/** What a trip's fixes tell of the GPS that made them. */
export const gpsOf = (fixes) => ({
  noise: noiseOf(fixes),
  jitter: jitterOf(fixes),
  drift: driftOf(fixes),
});
