import { OFFER_MS, PING_FRESH_MS, SEARCH_MS } from '../../../../common/rules.js';
import { sql } from '../../config/database.js';

// Who can be offered which ride. In these queries `d` is a driver's profile, and `OFFSET 0` makes
// the planner check rows one by one and stop at the first that will do.

const REACH_METRES = 8000;

/** Whole metres in a straight line, so that a tie is a tie. The factors are WGS 84's at `lat`. */
const metresTo = (lat, lng) => sql`round(sqrt(
  ((180 - abs(180 - abs(d."lastLng" - ${lng}))) * (111412.84 * cosd(${lat}) - 93.5 * cosd(3 * ${lat}))) ^ 2 +
  ((d."lastLat" - ${lat}) * (111132.92 - 559.82 * cosd(2 * ${lat}))) ^ 2))`;

const isOnDuty = (now) =>
  sql`d.online AND d.status = 'approved' AND d."lastSeenAt" > ${new Date(now - PING_FRESH_MS)}`;

const IS_FREE = sql`
  NOT EXISTS (SELECT FROM "Ride" WHERE "driverId" = d."userId" AND "endedAt" IS NULL OFFSET 0)
  AND NOT EXISTS (SELECT FROM "Ride" WHERE "riderId" = d."userId" AND "endedAt" IS NULL OFFSET 0)
  AND NOT EXISTS (SELECT FROM "Offer" WHERE "driverId" = d."userId" AND response = 'pending' OFFSET 0)`;

/** A driver who only let an offer lapse has not turned the ride down. */
const hasNotTurnedDown = (rideId) => sql`NOT EXISTS (
  SELECT FROM "Offer" WHERE "rideId" = ${rideId} AND "driverId" = d."userId"
    AND response IN ('declined', 'accepted') OFFSET 0)`;

/**
 * The co-op's nearest member who could take an offer now, as `{ userId, lat, lng, metres }`. A tie
 * goes to the longest idle. One who let this ride's offer lapse comes after all who did not.
 */
export async function nearestFreeDriver(db, { coopId, pickup, riderId, rideId = null }, now) {
  const [driver] = await db.$queryRaw`
    SELECT "userId", lat, lng, metres FROM (
      SELECT "userId", "lastLat" AS lat, "lastLng" AS lng, "idleSince",
        ${metresTo(sql`${pickup.lat}::float8`, sql`${pickup.lng}::float8`)} AS metres,
        cardinality(array_positions(
          ARRAY(SELECT "driverId" FROM "Offer" WHERE "rideId" = ${rideId}::uuid), "userId")) AS asked
      FROM "DriverProfile" d
      WHERE "coopId" = ${coopId}::uuid AND ${isOnDuty(now)} AND "userId" <> ${riderId}::uuid
      ORDER BY asked, metres, "idleSince"
      OFFSET 0) d
    WHERE metres <= ${REACH_METRES}::float8 AND ${IS_FREE} AND ${hasNotTurnedDown(sql`${rideId}::uuid`)}
    ORDER BY asked, metres, "idleSince" LIMIT 1`;
  return driver ?? null;
}

/**
 * The id of the ride that has waited longest among those that a free driver can reach, so that a
 * ride which nobody can reach holds up no other. Rides in `passedOver` are left out.
 */
export async function nextRideInLine(db, now, passedOver) {
  const [ride] = await db.$queryRaw`
    WITH waiting AS MATERIALIZED (
      SELECT id, "coopId", "pickupLat", "pickupLng",
        coalesce("firstRequestedAt", "requestedAt") AS since
      FROM "Ride" r
      WHERE "endedAt" IS NULL AND "driverId" IS NULL
        AND "paymentStatus" = 'authorized' AND NOT "awaitingRider"
        AND "searchStartedAt" >= ${new Date(now - SEARCH_MS + OFFER_MS)}
        AND id <> ALL (${passedOver}::uuid[])
        AND NOT EXISTS (SELECT FROM "Offer" WHERE "rideId" = r.id AND response = 'pending' OFFSET 0)),
    free AS MATERIALIZED (
      SELECT "userId", "coopId", "lastLat", "lastLng" FROM "DriverProfile" d
      WHERE ${isOnDuty(now)} AND ${IS_FREE})
    SELECT id FROM (SELECT * FROM waiting ORDER BY since, id OFFSET 0) w
    WHERE EXISTS (
      SELECT FROM free d
      WHERE d."coopId" = w."coopId"
        AND ${metresTo(sql`w."pickupLat"`, sql`w."pickupLng"`)} <= ${REACH_METRES}::float8
        AND ${hasNotTurnedDown(sql`w.id`)}
      OFFSET 0)
    ORDER BY since, id LIMIT 1`;
  return ride?.id;
}
