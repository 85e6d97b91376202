const RIDE_COLUMNS = Object.fromEntries(
  'id version status riderId driverId coopId pickupLat pickupLng dropLat dropLng meetingPoint dropPoint pickupDueAt liveRoute'
    .split(' ')
    .map((name) => [name, true]),
);

const MAX_AT_ONCE = 200;

async function readDrivers(db, ids) {
  const profiles = await db.driverProfile.findMany({
    where: { userId: { in: [...ids] } },
    include: {
      user: { select: { ridesDriven: { where: { endedAt: null }, select: RIDE_COLUMNS } } },
    },
  });
  return new Map(profiles.map((profile) => [profile.userId, profile]));
}

/**
 * Returns the function that reads a driver's profile with their ride. Those asked for during one
 * query share the next, since after a restart every driver's first ping comes within seconds.
 */
export function createDriverReader(db) {
  let waiting = null;
  let previous = Promise.resolve();

  function nextLot() {
    const lot = { ids: new Set() };
    lot.profiles = previous.then(() => {
      if (waiting === lot) waiting = null;
      return readDrivers(db, lot.ids);
    });
    previous = lot.profiles.then(
      () => {},
      () => {},
    );
    return lot;
  }

  return async (id) => {
    if (!waiting || waiting.ids.size >= MAX_AT_ONCE) waiting = nextLot();
    waiting.ids.add(id);
    return (await waiting.profiles).get(id);
  };
}
