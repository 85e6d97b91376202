import { DAY } from '../../../../common/rules.js';
import { priceMeasuredTrip } from './completion.js';
import { updateRide } from './moves.js';
import { flagForReview } from './review.js';

// A ride may end while its driver is out of signal and drives on. Their phone's taps and pings
// are then still taken, so that the trip can be priced and put before an admin.

const LATE_TAPS_MS = 3 * DAY;

export const takesLateTaps = (ride, now) => ride.lateTapsUntil > now;

export const allowLateTaps = (change) =>
  updateRide(change, { lateTapsUntil: new Date(change.now + LATE_TAPS_MS) });

export async function recordLateStart(change, tappedAt) {
  const { endedAt, cancelledBy } = change.ride;
  await updateRide(change, { startedAt: new Date(tappedAt) });
  const wasAboard = tappedAt < endedAt && cancelledBy === 'rider';
  await flagForReview(change, wasAboard ? 'start_before_cancel' : 'driven_offline');
}

export async function recordOfflineTrip(change, measured) {
  const { km, minutes, fare, distanceSource } = priceMeasuredTrip(change.ride, measured);
  await updateRide(change, {
    offlineTrip: { km, minutes, fare, distanceSource },
    amountUndecided: Math.max(0, fare - change.ride.amountDue),
    lateTapsUntil: null,
  });
  await flagForReview(change, 'driven_offline');
}
