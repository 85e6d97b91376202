import { dropPointOf, meetingPointOf } from '../../../../common/rides.js';
import { LOCATION_STALE_MS, TRIP_PING_MS } from '../../../../common/rules.js';
import { meterTrip } from '../fares/meter/index.js';
import { termsAt } from '../rides/destination.js';
import { takesLateTaps } from '../rides/lateTaps.js';
import { isNullIsland, toFix } from './fixes.js';
import { findForgottenStop } from './forgottenComplete.js';

const MAX_TRACE_POINTS = 50_000;
/** Metered beyond each tap, so that the ends are neither cut short nor stretched. */
const MARGIN_MS = TRIP_PING_MS / 2;

const drivenPart = (trace, ride, until) =>
  trace.filter(({ ts }) => ts >= ride.startedAt - MARGIN_MS && ts <= until + MARGIN_MS);

/** Null if it cannot, for a broken meter must not keep a ride from ending. */
async function meter(ctx, ride, trace, until, car) {
  const places = { pickup: meetingPointOf(ride), drop: dropPointOf(ride), car };
  const ends = { startedAt: +ride.startedAt, completedAt: until, ...places };
  try {
    const coop = await ctx.coops.get(ride.coopId);
    const map = { ...(await ctx.coops.mapOf(coop)), taxiLanes: coop.taxiLanes };
    return await meterTrip(map, drivenPart(trace, ride, until), ends);
  } catch (err) {
    ctx.log.error({ err, rideId: ride.id }, 'trip not metered');
    return null;
  }
}

async function readTrace(ctx, ride, until) {
  await ctx.tracker.flush();
  // The pings before Start show a review where it was tapped.
  return ctx.db.$queryRaw`
    SELECT ts, lat, lng, accuracy, speed FROM "TracePoint"
    WHERE "rideId" = ${ride.id}::uuid
      AND ts BETWEEN ${ride.startedAt - LOCATION_STALE_MS}::float8 AND ${until + MARGIN_MS}::float8
    ORDER BY ts LIMIT ${MAX_TRACE_POINTS}`;
}

/** The km from Start until a moment. `car` is where to stop, if not at the drop-off. */
export const kmSoFar = async (ctx, ride, until, car) =>
  meter(ctx, ride, await readTrace(ctx, ride, until), until, car);

/**
 * Meters a trip that was ended at `tappedAt`, and returns `{ km, until, tappedAt, trace }`. `until`
 * is earlier if Complete was forgotten. It is slow work, so it runs outside the ride's lock.
 */
export async function measureTrip(ctx, stored, tappedAt, car) {
  const ride = { ...stored, ...termsAt(stored, tappedAt) };
  const trace = await readTrace(ctx, ride, tappedAt);
  const stop = findForgottenStop(ride, drivenPart(trace, ride, tappedAt), tappedAt);
  const until = Math.min(stop?.until ?? Infinity, tappedAt);
  return { km: await meter(ctx, ride, trace, until, stop ?? car), until, tappedAt, trace };
}

/** Keeps a backlog for the driver's last ride, if that ended while they were out of signal. */
export async function keepLatePings(ctx, driverId, pings, sentAt, now) {
  const ride = await ctx.db.ride.findFirst({
    where: { driverId },
    // Not by id, since a ride that lost its first driver may be older than the one driven before it.
    orderBy: [{ endedAt: 'desc' }, { id: 'desc' }],
    select: { id: true, acceptedAt: true, startedAt: true, lateTapsUntil: true },
  });
  if (!ride || !takesLateTaps(ride, now)) return;
  const fixes = pings
    .map((ping) => toFix(ping, sentAt, now))
    .filter((fix) => !isNullIsland(fix) && fix.ts >= ride.acceptedAt);
  // A driver who heard of the cancel in time sends only fresh pings, which are no part of a trip.
  if (!ride.startedAt && fixes.every(({ ts }) => now - ts <= LOCATION_STALE_MS)) return;
  await ctx.db.tracePoint.createMany({
    data: fixes.map(({ heading, ...fix }) => ({ ...fix, rideId: ride.id })),
    skipDuplicates: true,
  });
}

export const lastPingOf = (db, ride) =>
  db.tracePoint.findFirst({ where: { rideId: ride.id }, orderBy: { ts: 'desc' } });

export const dropTrace = ({ tx, ride }) => tx.tracePoint.deleteMany({ where: { rideId: ride.id } });
