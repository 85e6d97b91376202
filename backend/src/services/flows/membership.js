import { Refusal } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { recordDecision, showMember, storeApplication } from '../members/membership.js';
import { announceAccount } from './account.js';
import { withdrawOffer } from './rideActions/offers.js';

/** A first application, a new try, or a change of vehicle or co-op. Returns the driver profile. */
export async function applyToDrive(ctx, user, application) {
  await ctx.coops.get(application.coopId);
  const changed = await withUserLocked(ctx, user.id, (tx) =>
    storeApplication(tx, user.id, application),
  );
  if (changed) await withdrawOffer(ctx, user.id);
  return (await announceAccount(ctx, user.id)).driver;
}

export async function decideOnMember(ctx, admin, userId, { status, reason, plate }) {
  if (userId === admin.id) {
    const message = 'Another admin, or the operator, must decide on your own membership.';
    throw new Refusal(403, 'own_membership', message);
  }
  const { coopId } = admin;
  const made = { byUserId: admin.id, createdAt: ctx.clock.date() };
  await ctx.db.$transaction((tx) =>
    recordDecision(tx, { userId, coopId, status, reason, plate, ...made }),
  );
  if (status !== 'approved') await withdrawOffer(ctx, userId);
  await announceAccount(ctx, userId);
  return showMember(ctx.db, coopId, userId);
}
