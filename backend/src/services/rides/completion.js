import { dropOf, pickupOf } from '../../../../common/rides.js';
import { MINUTE, TRIP_PING_MS } from '../../../../common/rules.js';
import { meterTrip } from '../fares/meter/index.js';
import { priceFinishedTrip } from '../fares/pricing.js';
import { endRide } from './ending.js';
import { doubtsAboutTrip, markForReview } from './review.js';

const MAX_TRACE_POINTS = 50_000;

/** Meters a trip from its start until a moment. It is slow work, so it runs outside the lock. */
export async function measureTrip(ctx, ride, until, end = dropOf(ride)) {
  await ctx.tracker.flush();
  const startedAt = +ride.startedAt;
  // Half a ping interval beyond each tap, so that the ends are neither cut short nor stretched.
  const trace = await ctx.db.$queryRaw`
    SELECT ts, lat, lng, accuracy, speed FROM "TracePoint"
    WHERE "rideId" = ${ride.id}::uuid
      AND ts BETWEEN ${startedAt - TRIP_PING_MS / 2}::float8 AND ${until + TRIP_PING_MS / 2}::float8
    ORDER BY ts LIMIT ${MAX_TRACE_POINTS}`;
  const map = await ctx.coops.mapOf(await ctx.coops.get(ride.coopId));
  const ends = { startedAt, completedAt: until, pickup: pickupOf(ride), drop: end };
  return { until, trace, km: await meterTrip(map, trace, ends) };
}

export function completeRide(change, { until: completedAt, trace, km }, { endReason } = {}) {
  // A change of destination acknowledged after the tap came too late to bind.
  const terms = change.ride.replacedTerms?.find(({ until }) => completedAt < until)?.terms;
  const ride = { ...change.ride, ...terms };
  const minutes = (completedAt - ride.startedAt) / MINUTE;
  const priced = priceFinishedTrip(ride, { km: km ?? ride.quotedKm, minutes });
  const doubts = doubtsAboutTrip(ride, trace, { completedAt, fare: priced.fare });
  return endRide(change, 'complete', {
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
  });
}
