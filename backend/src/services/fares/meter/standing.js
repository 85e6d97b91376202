import { median } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';
import { secondsBetween } from './fixes.js';

/** The longer a car stands, the farther its fixes stray; a tight circle keeps slow driving apart. */
const HALTS = [
  { seconds: 120, radius: (noise) => 15 + 3.5 * noise },
  { seconds: 40, radius: (noise) => 15 + 1.5 * noise },
  { seconds: 12, radius: (noise) => 8 + 1.5 * noise },
];
/** Reported speeds, in metres a second, that leave no doubt. An unknown one may come as 0. */
const SPEED = { standing: 0.5, driving: 3 };

/** Takes fixes for as long as each stays within `radius` of the mean of those before it. */
function huddleFrom(fixes, first, radius) {
  const centre = { lat: fixes[first].lat, lng: fixes[first].lng };
  let end = first + 1;
  for (; end < fixes.length; end++) {
    const { lat, lng, speed } = fixes[end];
    // Reflections off buildings move a fix, but not the speed that comes with it.
    const saysStanding = speed > 0 && speed < SPEED.standing;
    if (speed > SPEED.driving) break;
    if (metresBetween(centre, fixes[end]) > (saysStanding ? 2 : 1) * radius) break;
    centre.lat += (lat - centre.lat) / (end - first + 1);
    centre.lng += (lng - centre.lng) / (end - first + 1);
  }
  return fixes.slice(first, end);
}

function haltFrom(fixes, first, noise) {
  for (const { seconds, radius } of HALTS) {
    const huddle = huddleFrom(fixes, first, radius(noise));
    if (secondsBetween(huddle[0], huddle.at(-1)) >= seconds) return huddle;
  }
  return null;
}

/**
 * Replaces the fixes of each halt with one in their middle, so that drift is not driven. Every
 * point returned was reached at `ts` and left at `leftAt`.
 */
export function withoutDrift(fixes, noise) {
  const points = [];
  for (let i = 0; i < fixes.length;) {
    const taken = haltFrom(fixes, i, noise) ?? [fixes[i]];
    points.push({
      lat: median(taken, (fix) => fix.lat),
      lng: median(taken, (fix) => fix.lng),
      ts: taken[0].ts,
      leftAt: taken.at(-1).ts,
    });
    i += taken.length;
  }
  return points;
}

/** The seconds between leaving one of those points and reaching another. */
export const secondsDriven = (from, to) => (to.ts - from.leftAt) / 1000;
