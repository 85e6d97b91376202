import { dropOf, pickupOf } from '../../../../common/rides.js';
import { LOCATION_STALE_MS, TRIP_PING_MS } from '../../../../common/rules.js';
import { meterTrip } from '../fares/meter/index.js';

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

export const dropTrace = ({ tx, ride }) => tx.tracePoint.deleteMany({ where: { rideId: ride.id } });
