import { dropOf, pickupOf } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import {
  FAR_FROM_PLACE_METRES,
  LOCATION_STALE_MS,
  MINUTE,
  SECOND,
} from '../../../../common/rules.js';
import { fareRange } from '../fares/pricing.js';
import { updateRide } from './moves.js';

// The charges apply as written, but these cases are put before the co-op's admin.

const LATE_MS = 5 * MINUTE;
const TOP_METRES_PER_SECOND = 50;

/** The ride's columns after adding each reason whose value is true. */
export function markForReview(ride, reasons) {
  const added = Object.keys(reasons).filter(
    (name) => reasons[name] && !ride.reviewReasons.includes(name),
  );
  return added.length > 0
    ? { reviewReasons: [...ride.reviewReasons, ...added], needsReview: true }
    : {};
}

/** Puts the ride before the admin, also if they have seen it for this reason before. */
export const flagForReview = (change, reason) =>
  updateRide(change, { ...markForReview(change.ride, { [reason]: true }), needsReview: true });

export const closeReview = (change) =>
  change.ride.needsReview && updateRide(change, { needsReview: false });

export const doubtsAboutFee = (ride, driver, now) => ({
  fee_driver_silent: now - driver.lastSeenAt > LOCATION_STALE_MS,
  fee_driver_late:
    Boolean(ride.pickupDueAt) && (ride.arrivedAt ?? now) - ride.pickupDueAt >= LATE_MS,
});

function wasFarFrom(place, trace, moment) {
  const gap = (ping) => Math.abs(ping.ts - moment);
  const nearby = trace
    .filter((ping) => gap(ping) <= LOCATION_STALE_MS)
    .sort((a, b) => gap(a) - gap(b));
  // Two pings must agree, so that one wild fix accuses nobody.
  const witnesses = nearby.slice(0, 2);
  return (
    witnesses.length > 0 &&
    witnesses.every((ping) => metresBetween(ping, place) > FAR_FROM_PLACE_METRES)
  );
}

/** Shows without any pings that the two taps were not both at their places. */
function wasTooQuick(ride, completedAt) {
  const shortest = metresBetween(pickupOf(ride), dropOf(ride)) - 2 * FAR_FROM_PLACE_METRES;
  return shortest > (TOP_METRES_PER_SECOND * (completedAt - ride.startedAt)) / SECOND;
}

export const doubtsAboutTrip = (ride, trace, { completedAt, fare }) => ({
  start_far: wasFarFrom(pickupOf(ride), trace, ride.startedAt),
  complete_far: wasFarFrom(dropOf(ride), trace, completedAt) || wasTooQuick(ride, completedAt),
  uncapped_over: fare > fareRange(ride.rates, ride.quotedFare).max,
});
