import { knownOrNull } from '../../../../common/fixes.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { SECOND, TOP_METRES_PER_SECOND } from '../../../../common/rules.js';

const LEAP_ALLOWANCE_METRES = 1000;
/** After this many leaps in a row, it was the position before them that was wrong. */
const MAX_LEAPS = 4;
/** A fix that is further behind the last one shows that the phone's clock was set back. */
const LONGEST_DELAY_MS = 30 * SECOND;

/** Puts a ping on the server's clock, by comparing when the phone sent it with when it arrived. */
export function toFix(ping, batchSentAt, now) {
  const sentAt = batchSentAt ?? ping.sentAt;
  return {
    lat: ping.lat,
    lng: ping.lng,
    heading: knownOrNull(ping.heading),
    speed: knownOrNull(ping.speed),
    accuracy: knownOrNull(ping.accuracy),
    phoneTs: ping.ts,
    ts: Math.round(sentAt == null ? ping.ts : ping.ts + now - sentAt),
  };
}

/** Some GPS receivers report 0, 0 until they know where they are. */
export const isNullIsland = ({ lat, lng }) => lat === 0 && lng === 0;

/** A post that was held up on its way seems newer than it is, except by the phone's own clock. */
function isOvertaken(fix, last) {
  const behind = last.phoneTs - fix.phoneTs;
  return fix.ts < last.ts || (behind >= 0 && behind < LONGEST_DELAY_MS);
}

/** Whether the fix should become the driver's position. It counts leaps on `driver`. */
export function advancesPosition(driver, fix) {
  const { last } = driver;
  if (!last) return true;
  if (isOvertaken(fix, last)) return false;
  if (!driver.ride) return true;
  const reach = LEAP_ALLOWANCE_METRES + (TOP_METRES_PER_SECOND * (fix.ts - last.ts)) / 1000;
  if (metresBetween(last, fix) > reach && ++driver.leaps <= MAX_LEAPS) return false;
  driver.leaps = 0;
  return true;
}

export const LAST_FIX_COLUMNS = {
  lastLat: true,
  lastLng: true,
  lastHeading: true,
  lastSeenAt: true,
};

export const lastFixOf = ({ lastLat: lat, lastLng: lng, lastHeading: heading, lastSeenAt }) =>
  lat === null ? null : { lat, lng, heading, speed: null, ts: +lastSeenAt };

/** Of two fixes that may be missing. A tie goes to the first. */
export const newerFix = (one, other) => (!other || one?.ts >= other.ts ? one : other) ?? null;
