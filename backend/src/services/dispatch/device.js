import { announceAccount, viewDriver } from '../accounts/users.js';

// A driver may be signed in on several devices, and only one of them is in the car.

/** The device before it stops sharing when it sees `handovers` rise. Returns the driver profile. */
export async function takeOver(ctx, { driver }, sessionId) {
  if (driver.drivingSessionId === sessionId) return viewDriver(driver);
  const taken = await ctx.db.driverProfile.update({
    where: { userId: driver.userId },
    data: { drivingSessionId: sessionId, handovers: { increment: 1 } },
  });
  await announceAccount(ctx, driver.userId);
  // Not the announced profile, which may already count a later handover.
  return viewDriver(taken);
}

export async function drivesElsewhere(ctx, { drivingSessionId: id }, sessionId) {
  return Boolean(id) && id !== sessionId && (await ctx.db.session.count({ where: { id } })) > 0;
}
