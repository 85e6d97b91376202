const RIDE_COLUMNS = Object.fromEntries(
  'id version status riderId driverId coopId pickupLat pickupLng dropLat dropLng meetingPoint dropPoint pickupDueAt liveRoute'
    .split(' ')
    .map((name) => [name, true]),
);

/** A driver's profile with their ride. Prisma joins the reads of one moment into one query. */
export const readDriver = (db, userId) =>
  db.driverProfile.findUnique({
    where: { userId },
    include: {
      user: { select: { ridesDriven: { where: { endedAt: null }, select: RIDE_COLUMNS } } },
    },
  });
