import CheapRuler from 'cheap-ruler';
import { PING_FRESH_MS } from '../../../../common/rules.js';

const REACH_METRES = 8000;

/**
 * The co-op's nearest member who could take an offer now, as `{ userId, lat, lng, metres }`.
 * `OFFSET 0` makes the planner check drivers one by one, nearest first, and stop at the first.
 * Distances are whole metres, so that a tie is a tie and goes to the longest idle.
 */
export async function nearestFreeDriver(db, { coopId, pickup, riderId, rideId = null }, now) {
  const { kx, ky } = new CheapRuler(pickup.lat, 'meters');
  const [driver] = await db.$queryRaw`
    SELECT "userId", lat, lng, metres FROM (
      SELECT "userId", "lastLat" AS lat, "lastLng" AS lng, "idleSince", round(sqrt(
        ((180 - abs(180 - abs("lastLng" - ${pickup.lng}::float8))) * ${kx}::float8) ^ 2 +
        (("lastLat" - ${pickup.lat}::float8) * ${ky}::float8) ^ 2)) AS metres
      FROM "DriverProfile"
      WHERE "coopId" = ${coopId}::uuid AND online AND status = 'approved'
        AND "lastSeenAt" > ${new Date(now - PING_FRESH_MS)} AND "userId" <> ${riderId}::uuid
      ORDER BY metres, "idleSince"
      OFFSET 0) d
    WHERE metres <= ${REACH_METRES}::float8
      AND NOT EXISTS (SELECT FROM "Ride" WHERE "driverId" = d."userId" AND "endedAt" IS NULL OFFSET 0)
      AND NOT EXISTS (SELECT FROM "Ride" WHERE "riderId" = d."userId" AND "endedAt" IS NULL OFFSET 0)
      AND NOT EXISTS (SELECT FROM "Offer" WHERE "driverId" = d."userId" AND response = 'pending' OFFSET 0)
      AND "userId" NOT IN (SELECT "driverId" FROM "Offer" WHERE "rideId" = ${rideId}::uuid)
    ORDER BY metres, "idleSince" LIMIT 1`;
  return driver ?? null;
}
