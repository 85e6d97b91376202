import { SECOND } from '../../../common/rules.js';
import { newestOf, toFix } from '../../utils/fix';

/** A fix may take this long to reach us. */
const DELIVERY_MS = 3 * SECOND;

/** How far the fixes' clock is ahead of the phone's. */
let skew = 0;
let previous = null;

/** Fixes on another clock keep a steady lead. The lead of fixes that are merely late changes. */
const keepsPace = ({ lead, at }) =>
  previous !== null &&
  Math.abs(lead - previous.lead) < Math.min(DELIVERY_MS, (at - previous.at) / 2);

/**
 * Turns the system's locations into fixes on the phone's clock, which taps and `sentAt` are on.
 * Android may stamp a location in satellite time instead, whatever the phone's clock says.
 */
export function fixesOf(locations) {
  const fixes = locations.map(toFix);
  const at = Date.now();
  const lead = newestOf(fixes).ts - at;
  if (Math.abs(lead - skew) > DELIVERY_MS && (lead > skew || keepsPace({ lead, at }))) {
    skew = Math.abs(lead) > DELIVERY_MS ? lead : 0;
  }
  previous = { lead, at };
  return fixes.map((fix) => ({ ...fix, ts: fix.ts - skew }));
}
