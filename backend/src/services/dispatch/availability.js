import { Refusal } from '../../refusal.js';
import { lockDriver } from '../members/profile.js';
import { assertNoActiveRide } from '../rides/history.js';

const MAX_MISSED_OFFERS = 3;

/** Does nothing unless the driver is approved and offline. */
export const markOnline = (db, userId, now) =>
  db.driverProfile.updateMany({
    where: { userId, status: 'approved', online: false },
    data: {
      online: true,
      offlineReason: null,
      missedOffers: 0,
      idleSince: new Date(now),
      drivingSessionId: null,
    },
  });

/** Does nothing while the driver has a ride under way. */
export const markOffline = (db, userId) =>
  db.$transaction(async (tx) => {
    await lockDriver(tx, userId);
    if (await tx.ride.count({ where: { driverId: userId, endedAt: null } })) return;
    await tx.driverProfile.update({ where: { userId }, data: { online: false } });
  });

export const markIdle = ({ tx, ride, now }) =>
  tx.driverProfile.update({ where: { userId: ride.driverId }, data: { idleSince: new Date(now) } });

/** Refuses a driver who cannot take a ride now. */
export async function reserveDriver(tx, userId) {
  // The update also locks the profile, so that going offline and accepting cannot both succeed.
  const { count } = await tx.driverProfile.updateMany({
    where: { userId, online: true, status: 'approved' },
    data: { missedOffers: 0 },
  });
  if (count === 0) throw new Refusal(409, 'driver_offline', 'Go online to accept rides.');
  await assertNoActiveRide(tx, userId);
}

export const noteAnswer = (tx, userId) =>
  tx.driverProfile.update({ where: { userId }, data: { missedOffers: 0 } });

/** A driver who misses the offers of several rides in a row is set offline. */
export async function noteMissedOffer(tx, userId) {
  const { missedOffers, online } = await tx.driverProfile.update({
    where: { userId },
    data: { missedOffers: { increment: 1 } },
  });
  if (!online || missedOffers < MAX_MISSED_OFFERS) return { wentOffline: false };
  await tx.driverProfile.update({
    where: { userId },
    data: { online: false, offlineReason: 'missed_offers' },
  });
  return { wentOffline: true };
}
