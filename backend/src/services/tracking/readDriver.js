import { lastFixOf } from './fixes.js';

/** After a restart this runs for every driver at once, so it bypasses Prisma. */
const READ_DRIVER = `
  SELECT d.online AND d.status = 'approved' AS "isOnDuty",
    d."lastLat", d."lastLng", d."lastHeading", d."lastSeenAt",
    r.id, r.version, r.status, r."riderId", r."driverId", r."coopId",
    r."pickupLat", r."pickupLng", r."dropLat", r."dropLng", r."meetingPoint", r."dropPoint",
    r."pickupDueAt", r."liveRoute"
  FROM "DriverProfile" d
  LEFT JOIN "Ride" r ON r."driverId" = d."userId" AND r."endedAt" IS NULL
  WHERE d."userId" = $1`;

/** What is stored of a driver: `{ isOnDuty, fix, ride, liveRoute }`, or nothing if they are none. */
export async function readDriver(bareDb, userId) {
  const [row] = (await bareDb.query(READ_DRIVER, [userId], { name: 'driver' })).rows;
  if (!row) return {};
  const { isOnDuty, lastLat, lastLng, lastHeading, lastSeenAt, liveRoute, ...ride } = row;
  const fix = lastFixOf({ lastLat, lastLng, lastHeading, lastSeenAt });
  return { isOnDuty, fix, ride: ride.id && ride, liveRoute };
}
