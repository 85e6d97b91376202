import { dropOf, pickupOf } from '../../../../common/rides.js';
import { LOCATION_STALE_MS, MINUTE, TRIP_PING_MS } from '../../../../common/rules.js';
import { meterTrip } from '../fares/meter/index.js';
import { priceFinishedTrip } from '../fares/pricing.js';
import { endRide } from './ending.js';
import { doubtsAboutTrip, markForReview } from './review.js';

const MAX_TRACE_POINTS = 50_000;
/** Metered beyond each tap, so that the ends are neither cut short nor stretched. */
const MARGIN_MS = TRIP_PING_MS / 2;

/** Null if it cannot, for a broken meter must not keep a ride from ending. */
async function meter(ctx, ride, trace, ends) {
  try {
    const map = await ctx.coops.mapOf(await ctx.coops.get(ride.coopId));
    return await meterTrip(map, trace, ends);
  } catch (err) {
    ctx.log.error({ err, rideId: ride.id }, 'trip not metered');
    return null;
  }
}

/** Meters a trip from its start until a moment. It is slow work, so it runs outside the lock. */
export async function measureTrip(ctx, ride, until, car) {
  await ctx.tracker.flush();
  const startedAt = +ride.startedAt;
  // The pings before Start show a review where it was tapped.
  const trace = await ctx.db.$queryRaw`
    SELECT ts, lat, lng, accuracy, speed FROM "TracePoint"
    WHERE "rideId" = ${ride.id}::uuid
      AND ts BETWEEN ${startedAt - LOCATION_STALE_MS}::float8 AND ${until + MARGIN_MS}::float8
    ORDER BY ts LIMIT ${MAX_TRACE_POINTS}`;
  const driven = trace.filter(({ ts }) => ts >= startedAt - MARGIN_MS);
  const ends = { startedAt, completedAt: until, pickup: pickupOf(ride), drop: dropOf(ride), car };
  return { until, trace, km: await meter(ctx, ride, driven, ends) };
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
