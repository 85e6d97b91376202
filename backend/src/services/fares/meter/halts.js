import { median } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';
import { secondsBetween } from './fixes.js';

/** The longer a car stands, the farther its fixes stray; a tight circle keeps slow driving apart. */
const HALTS = [
  { seconds: 120, radius: (jitter) => 15 + 3.5 * jitter },
  { seconds: 40, radius: (jitter) => 5 + 3 * jitter },
  { seconds: 12, radius: (jitter) => 2 + 2.5 * jitter },
];
/** Reported speeds, in metres a second, that leave no doubt. An unknown one may come as 0. */
const SPEED = { standing: 0.5, driving: 3 };

/** Takes fixes for as long as each stays within `radius` of the mean of those before it. */
function fixesCloseTogether(fixes, first, radius, { noise, jitter }) {
  const centre = { lat: fixes[first].lat, lng: fixes[first].lng };
  let end = first + 1;
  for (; end < fixes.length; end++) {
    const { lat, lng, speed } = fixes[end];
    // Reflections off buildings move a fix, but not the speed that comes with it.
    const saysStanding = speed > 0 && speed < SPEED.standing;
    if (speed > SPEED.driving) break;
    if (metresBetween(centre, fixes[end]) > (saysStanding ? 2 * radius(noise) : radius(jitter)))
      break;
    centre.lat += (lat - centre.lat) / (end - first + 1);
    centre.lng += (lng - centre.lng) / (end - first + 1);
  }
  return fixes.slice(first, end);
}

function haltFrom(fixes, first, gps) {
  for (const { seconds, radius } of HALTS) {
    const close = fixesCloseTogether(fixes, first, radius, gps);
    if (secondsBetween(close[0], close.at(-1)) >= seconds) return close;
  }
  return null;
}

/** Before a car sets off and after it parks, even a steady GPS wanders by its whole error. */
function haltAtEitherEnd(fixes, first, { noise }) {
  const halt = haltFrom(fixes, first, { noise, jitter: noise });
  return first === 0 || halt?.at(-1) === fixes.at(-1) ? halt : null;
}

/**
 * Replaces the fixes of each halt with one point in their middle, so that drift is not driven.
 * Every point has the fixes with which the car `arrived` there and `left`.
 */
export function withoutDrift(fixes, gps) {
  const points = [];
  for (let i = 0; i < fixes.length;) {
    const taken = haltAtEitherEnd(fixes, i, gps) ?? haltFrom(fixes, i, gps) ?? [fixes[i]];
    points.push({
      lat: median(taken, (fix) => fix.lat),
      lng: median(taken, (fix) => fix.lng),
      arrived: taken[0],
      left: taken.at(-1),
    });
    i += taken.length;
  }
  return points;
}

/** The seconds between leaving one of those points and reaching another. */
export const secondsDriven = (from, to) => secondsBetween(from.left, to.arrived);
