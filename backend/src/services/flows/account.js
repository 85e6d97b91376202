import { EVENT } from '../../../../common/events.js';
import { publicPerson } from '../accounts/users.js';
import { briefCoop } from '../coops/directory.js';
import { viewDriver } from '../members/profile.js';
import { pick } from '../pick.js';
import { amountOwed, findUnpaidRide } from '../rides/debt.js';

/** A user, given with their driver profile, as they see themselves. */
export async function viewAccount(ctx, user) {
  const unpaid = await findUnpaidRide(ctx.db, user.id);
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

/** The same, read afresh. */
export const viewUser = async (ctx, id) =>
  viewAccount(
    ctx,
    await ctx.db.user.findUniqueOrThrow({ where: { id }, include: { driver: true } }),
  );

/** Tells a user's apps, and the ping relay, that their account changed. Returns the new view. */
export async function announceAccount(ctx, id) {
  ctx.tracker.refresh(id);
  const user = await viewUser(ctx, id);
  ctx.realtime.toUser(id, EVENT.account, user);
  return user;
}
