import { Refusal } from '../../refusal.js';
import { lockDriver } from '../accounts/locks.js';
import { announceAccount } from '../accounts/users.js';
import { withdrawOffer } from './answers.js';

/** Returns the driver profile. */
export async function goOnline(ctx, userId) {
  await ctx.db.driverProfile.updateMany({
    where: { userId, status: 'approved', online: false },
    data: {
      online: true,
      offlineReason: null,
      missedOffers: 0,
      idleSince: ctx.clock.date(),
      drivingSessionId: null,
    },
  });
  const { driver } = await announceAccount(ctx, userId);
  if (driver.status === 'approved') return driver;
  throw new Refusal(403, 'not_approved', 'Only approved members can go online.');
}

/** Returns the driver profile, which is still online if a ride is under way. */
export async function takeOffline(ctx, userId) {
  await ctx.db.$transaction(async (tx) => {
    await lockDriver(tx, userId);
    if (await tx.ride.count({ where: { driverId: userId, endedAt: null } })) return;
    await tx.driverProfile.update({ where: { userId }, data: { online: false } });
  });
  await withdrawOffer(ctx, userId);
  return (await announceAccount(ctx, userId)).driver;
}

export async function goOffline(ctx, userId) {
  const driver = await takeOffline(ctx, userId);
  if (driver.online)
    throw new Refusal(409, 'ride_active', 'Finish your ride before going offline.');
  return driver;
}
