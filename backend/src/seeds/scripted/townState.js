import { RIDE } from '../../../../common/rides.js';
import { LOCATION_STALE_MS } from '../../../../common/rules.js';
import { lastFixOf } from '../../services/tracking/fixes.js';

export const rideOf = (rides, userId) =>
  rides.find(({ riderId, driverId }) => riderId === userId || driverId === userId);

/** Who is driving the ride, or deciding whether to. */
export const driverAsked = (ride) => ride.driverId ?? ride.offers[0]?.driverId;

/** What is going on in town: the rides under way, and the users who wait for one to drive. */
export async function readTownState({ db, clock }, scriptedIds) {
  const rides = await db.ride.findMany({
    where: { endedAt: null },
    select: {
      id: true,
      status: true,
      riderId: true,
      driverId: true,
      searchStartedAt: true,
      offers: { where: { response: 'pending' }, select: { driverId: true } },
    },
  });
  const online = await db.driverProfile.findMany({
    where: {
      userId: { notIn: scriptedIds },
      online: true,
      lastLat: { not: null },
      lastSeenAt: { gt: new Date(clock.now() - LOCATION_STALE_MS) },
    },
  });
  return {
    rides,
    searches: rides.filter(({ status }) => status === RIDE.requested),
    waitingDrivers: online
      .filter(({ userId }) => !rideOf(rides, userId))
      .map((profile) => ({ userId: profile.userId, position: lastFixOf(profile) })),
  };
}

/** Whether someone who is not a driver has the app open, and may be about to ask for a ride. */
export async function isRiderAbout({ db, realtime }, scriptedIds) {
  const connected = [...realtime.io.sockets.sockets.values()].map(({ data }) => data.userId);
  const riders = await db.user.count({
    where: { id: { in: connected, notIn: scriptedIds }, role: 'rider', driver: null },
  });
  return riders > 0;
}
