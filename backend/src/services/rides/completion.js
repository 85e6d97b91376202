import { MINUTE } from '../../../../common/rules.js';
import { fareRange, priceFinishedTrip } from '../fares/pricing.js';
import { termsAt } from './destination.js';
import { doubtsAboutTrip, markForReview } from './review.js';

/**
 * Prices what `measureTrip` returned. `excess` is the part of an uncapped fare that is above what
 * the cap would have been.
 */
export function priceMeasuredTrip(ride, { until, km }) {
  const minutes = (until - ride.startedAt) / MINUTE;
  const priced = priceFinishedTrip(ride, { km: km ?? ride.quotedKm, minutes });
  const excess = Math.max(0, priced.fare - fareRange(ride.rates, ride.quotedFare).max);
  return { ...priced, excess, distanceSource: km === null ? 'quoted' : 'metered' };
}

/** The columns of a ride whose trip has been measured. `endReason` is set if no driver ended it. */
export function priceCompletedTrip(stored, measured, endReason) {
  const { until, tappedAt, trace } = measured;
  const terms = termsAt(stored, tappedAt);
  const ride = { ...stored, ...terms };
  const { km, minutes, fare, excess, distanceSource } = priceMeasuredTrip(ride, measured);
  return {
    ...terms,
    completedAt: new Date(until),
    endedAt: new Date(until),
    pricedAtStop: until < tappedAt,
    actualKm: km,
    actualMin: minutes,
    distanceSource,
    finalFare: fare,
    amountDue: fare - excess,
    amountUndecided: excess,
    endReason,
    ...markForReview(ride, {
      ...doubtsAboutTrip(ride, trace, tappedAt),
      uncapped_over: excess > 0,
      system_ended: endReason === 'abandoned',
      rider_ended: endReason === 'rider',
    }),
  };
}
