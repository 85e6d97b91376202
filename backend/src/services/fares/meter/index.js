import { measureLine, metresBetween } from '../../../../../common/routeLine.js';

const STANDING_METRES = 20;

/** The kilometres driven, or null when the pings are too few to tell. */
export async function meterTrip(map, pings) {
  const fixes = [];
  for (const ping of pings.toSorted((a, b) => a.ts - b.ts)) {
    const last = fixes.at(-1);
    const metres = last && metresBetween(last, ping);
    if (!last || (metres > STANDING_METRES && metres < (ping.ts - last.ts) * 0.07))
      fixes.push(ping);
  }
  return fixes.length < 2 ? null : measureLine(fixes).length / 1000;
}
