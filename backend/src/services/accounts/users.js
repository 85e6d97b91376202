import { EVENT } from '../../../../common/events.js';
import { briefCoop } from '../coops/directory.js';
import { amountOwed } from '../payments/plan.js';
import { pick } from '../pick.js';

/** All that riders and drivers see of each other. */
export const publicPerson = (user) =>
  pick(user, ['id', 'name', 'photoUrl', 'ratingAvg', 'ratingCount']);

export const viewDriver = (profile) =>
  pick(profile, [
    'userId',
    'coopId',
    'status',
    'statusReason',
    'vehicleMake',
    'vehicleModel',
    'plate',
    'seats',
    'online',
    'offlineReason',
    'handovers',
    'lastSeenAt',
  ]);

export async function findOrCreateUser(db, { kind, value }, createdAt) {
  await db.user.createMany({ data: { [kind]: value, createdAt }, skipDuplicates: true });
  return db.user.findUniqueOrThrow({ where: { [kind]: value } });
}

export const findUnpaidRide = (db, riderId) =>
  db.ride.findFirst({ where: { riderId, paymentStatus: 'failed' } });

/** A user as they see themselves. */
export async function viewUser(ctx, id) {
  const [user, unpaid] = await Promise.all([
    ctx.db.user.findUniqueOrThrow({ where: { id }, include: { driver: true } }),
    findUnpaidRide(ctx.db, id),
  ]);
  const coopId = user.coopId ?? user.driver?.coopId;
  return {
    ...publicPerson(user),
    ...pick(user, ['role', 'phone', 'email', 'coopId', 'createdAt', 'deletedAt']),
    coop: coopId ? briefCoop(await ctx.coops.get(coopId)) : null,
    driver: user.driver && viewDriver(user.driver),
    unpaidRide: unpaid && {
      id: unpaid.id,
      amountOwed: amountOwed(unpaid),
      currency: unpaid.currency,
    },
  };
}

/** Tells a user's apps, and the ping relay, that their account changed. Returns the new view. */
export async function announceAccount(ctx, id) {
  ctx.tracker.refresh(id);
  const user = await viewUser(ctx, id);
  ctx.realtime.toUser(id, EVENT.account, user);
  return user;
}

export async function renameUser(ctx, id, name) {
  await ctx.db.user.update({ where: { id }, data: { name } });
  return viewUser(ctx, id);
}
