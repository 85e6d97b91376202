import { MINUTE } from '../../../../common/rules.js';
import { priceFinishedTrip } from '../fares/pricing.js';
import { doubtsAboutTrip, markForReview } from './review.js';

/** The columns of a ride whose trip has been measured. */
export function priceCompletedTrip(stored, { until: completedAt, trace, km }, endReason) {
  // A change of destination acknowledged after the tap came too late to bind.
  const terms = stored.replacedTerms?.find(({ until }) => completedAt < until)?.terms;
  const ride = { ...stored, ...terms };
  const minutes = (completedAt - ride.startedAt) / MINUTE;
  const priced = priceFinishedTrip(ride, { km: km ?? ride.quotedKm, minutes });
  const doubts = doubtsAboutTrip(ride, trace, { completedAt, fare: priced.fare });
  return {
    ...terms,
    completedAt: new Date(completedAt),
    // Earnings go to the day of the tap, however late it reached us.
    endedAt: new Date(completedAt),
    actualKm: priced.km,
    actualMin: priced.minutes,
    distanceSource: km === null ? 'quoted' : 'metered',
    finalFare: priced.fare,
    amountDue: priced.fare,
    endReason,
    ...markForReview(ride, { ...doubts, system_ended: endReason === 'abandoned' }),
  };
}
