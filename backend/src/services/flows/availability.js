import { Refusal } from '../../refusal.js';
import { markOffline, markOnline } from '../dispatch/availability.js';
import { recordHandover } from '../dispatch/device.js';
import { viewDriver } from '../members/profile.js';
import { announceAccount } from './account.js';
import { withdrawOffer } from './rideActions/offers.js';
import { offerWaitingRides } from './waitingRides.js';

// A driver goes online or offline, or moves to another device. Each returns the driver profile.

export async function goOnline(ctx, userId) {
  await markOnline(ctx.db, userId, ctx.clock.now());
  const { driver } = await announceAccount(ctx, userId);
  if (driver.status !== 'approved') {
    throw new Refusal(403, 'not_approved', 'Only approved members can go online.');
  }
  await offerWaitingRides(ctx);
  return driver;
}

/** The driver stays online if a ride is under way. */
export async function takeOffline(ctx, userId) {
  await markOffline(ctx.db, userId);
  await withdrawOffer(ctx, userId);
  return (await announceAccount(ctx, userId)).driver;
}

export async function goOffline(ctx, userId) {
  const driver = await takeOffline(ctx, userId);
  if (!driver.online) return driver;
  throw new Refusal(409, 'ride_active', 'Finish your ride before going offline.');
}

export async function takeOver(ctx, { driver }, sessionId) {
  if (driver.drivingSessionId === sessionId) return viewDriver(driver);
  const taken = await recordHandover(ctx.db, driver.userId, sessionId);
  await announceAccount(ctx, driver.userId);
  // Not the announced profile, which may already count a later handover.
  return viewDriver(taken);
}
