import { pick } from '../pick.js';

export const viewDriver = (profile) =>
  pick(profile, [
    'userId',
    'coopId',
    'status',
    'statusReason',
    'vehicleMake',
    'vehicleModel',
    'vehicleColour',
    'plate',
    'seats',
    'pendingVehicle',
    'vehicleRejection',
    'online',
    'offlineReason',
    'handovers',
    'lastSeenAt',
  ]);

/** Accepting an offer takes the same lock, so a ride cannot begin while the profile changes. */
export async function lockDriver(tx, userId) {
  await tx.$executeRaw`SELECT 1 FROM "DriverProfile" WHERE "userId" = ${userId}::uuid FOR NO KEY UPDATE`;
  return tx.driverProfile.findUnique({ where: { userId } });
}
