import { DbNull } from '../../config/database.js';
import { Refusal } from '../../refusal.js';
import { lockDriver } from './profile.js';

const NEXT_VERSION = { version: { increment: 1 } };

const matches = (application, stored) =>
  Object.keys(application).every((name) => application[name] === stored?.[name]);

/** The member goes on with the vehicle that they have. Sending that one again withdraws the change. */
async function askToChangeVehicle(tx, profile, { coopId, ...vehicle }) {
  const isPresentOne = matches(vehicle, profile);
  if (isPresentOne ? !profile.pendingVehicle : matches(vehicle, profile.pendingVehicle)) return;
  const pendingVehicle = isPresentOne ? DbNull : { vehicleColour: null, ...vehicle };
  await tx.driverProfile.update({
    where: { userId: profile.userId },
    data: { pendingVehicle, vehicleRejection: null, ...NEXT_VERSION },
  });
}

async function askToJoin(tx, { id: userId, role }, application) {
  await tx.driverProfile.upsert({
    where: { userId },
    create: { userId, ...application },
    update: {
      vehicleColour: null,
      ...application,
      status: 'pending',
      statusReason: null,
      online: false,
      offlineReason: null,
      pendingVehicle: DbNull,
      vehicleRejection: null,
      ...NEXT_VERSION,
    },
  });
  if (role === 'admin') return;
  await tx.user.update({
    where: { id: userId },
    data: { role: 'driver', coopId: application.coopId },
  });
}

/** Returns `{ mustWait }`, which is true if the person cannot drive until an admin has decided. */
export async function storeApplication(tx, userId, application) {
  const user = await tx.user.findUniqueOrThrow({ where: { id: userId } });
  const profile = await lockDriver(tx, userId);
  if (user.role === 'admin' && user.coopId !== application.coopId) {
    throw new Refusal(409, 'other_coop', 'An admin can only drive for their own co-op.');
  }
  if (profile?.status === 'suspended') {
    throw new Refusal(409, 'suspended', 'Your membership is suspended. Ask your co-op’s admin.');
  }
  const isSame = matches(application, profile);
  if (!isSame && (await tx.ride.count({ where: { driverId: userId, endedAt: null } }))) {
    throw new Refusal(409, 'ride_active', 'Finish your ride before changing your vehicle.');
  }
  const isMember = profile?.status === 'approved' && profile.coopId === application.coopId;
  if (isMember) await askToChangeVehicle(tx, profile, application);
  else if (!isSame || profile.status === 'rejected') await askToJoin(tx, user, application);
  return { mustWait: !isMember };
}
