import { dropPointOf, hasArrivedFarOff, meetingPointOf } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { FAR_FROM_PLACE_METRES, LOCATION_STALE_MS, MINUTE } from '../../../../common/rules.js';
import { farthestDrivenIn, wasFarOff } from './arrival.js';
import { updateRide } from './moves.js';

// The charges apply as written, but these cases are put before the co-op's admin.

const LATE_MS = 5 * MINUTE;
const PAYMENT_TROUBLES = ['refund_declined', 'chargeback', 'payment_stuck', 'payment_astray'];

/** The ride's columns after adding each reason whose value is true. */
export function markForReview(ride, reasons) {
  const added = Object.keys(reasons).filter(
    (name) => reasons[name] && !ride.reviewReasons.includes(name),
  );
  return added.length > 0
    ? { reviewReasons: [...ride.reviewReasons, ...added], needsReview: true, reviewOutcome: null }
    : {};
}

export const isReportedProblem = (reason) => reason.endsWith('_problem');

/**
 * Puts the ride before the admin, also if they have seen it for this reason before. A reported
 * problem does not reopen what was decided about the charge.
 */
export const flagForReview = (change, reason) =>
  updateRide(change, {
    ...markForReview(change.ride, { [reason]: true }),
    needsReview: true,
    reviewOutcome: isReportedProblem(reason) ? change.ride.reviewOutcome : null,
  });

/** The rider and the driver are shown the `outcome`, and whoever reported a problem the `reply`. */
export async function closeReview(change, outcome, reply) {
  const { tx, ride } = change;
  if (!ride.needsReview) return;
  await tx.problem.updateMany({
    where: { rideId: ride.id, isOpen: true },
    data: { isOpen: false, reply: reply || null },
  });
  await updateRide(change, {
    // A review stays open for as long as a charge awaits its decision.
    needsReview: ride.amountUndecided > 0,
    reviewOutcome: (outcome === 'stands' && ride.reviewOutcome) || outcome,
  });
}

/** No admin decided on the charge in time. Anything else that is wrong still waits for one. */
export async function lapseReview(change) {
  const { tx, ride } = change;
  const needsReview =
    ride.reviewReasons.some((reason) => PAYMENT_TROUBLES.includes(reason)) ||
    (await tx.problem.count({ where: { rideId: ride.id, isOpen: true } })) > 0;
  await updateRide(change, { needsReview, reviewOutcome: 'waived' });
}

/** `car` is the driver's last fix, if there is one. */
export const doubtsAboutFee = (ride, car, now) => ({
  fee_driver_silent: !car || now - car.ts > LOCATION_STALE_MS,
  fee_driver_late:
    Boolean(ride.pickupDueAt) && (ride.waitingSince ?? now) - ride.pickupDueAt >= LATE_MS,
  fee_driver_far: hasArrivedFarOff(ride) || Boolean(ride.arrivedAt && wasFarOff(ride, car, now)),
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
  const apart = metresBetween(meetingPointOf(ride), dropPointOf(ride));
  return apart - 2 * FAR_FROM_PLACE_METRES > farthestDrivenIn(completedAt - ride.startedAt);
}

export const doubtsAboutTrip = (ride, trace, completedAt) => ({
  start_far: wasFarFrom(meetingPointOf(ride), trace, ride.startedAt),
  complete_far: wasFarFrom(dropPointOf(ride), trace, completedAt) || wasTooQuick(ride, completedAt),
});
