import { Refusal } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { storeApplication } from '../members/applications.js';
import { showMember } from '../members/memberList.js';
import { recordDecision } from '../members/membership.js';
import { announceAccount } from './account.js';
import { withdrawOffer } from './rideActions/offers.js';

/** A first application, a new try, or a change of vehicle or co-op. Returns the driver profile. */
export async function applyToDrive(ctx, user, application) {
  await ctx.coops.get(application.coopId);
  const { mustWait } = await withUserLocked(ctx, user.id, (tx) =>
    storeApplication(tx, user.id, application),
  );
  if (mustWait) await withdrawOffer(ctx, user.id);
  return (await announceAccount(ctx, user.id)).driver;
}

export async function decideOnMember(ctx, admin, userId, { status, reason, plate, version }) {
  if (userId === admin.id) {
    const message = 'Another admin, or the operator, must decide on your own membership.';
    throw new Refusal(403, 'own_membership', message);
  }
  const { coopId } = admin;
  const made = { byUserId: admin.id, createdAt: ctx.clock.date() };
  await ctx.db.$transaction((tx) =>
    recordDecision(tx, { userId, coopId, status, reason, plate, version, ...made }),
  );
  const { driver } = await announceAccount(ctx, userId);
  if (driver.status !== 'approved') await withdrawOffer(ctx, userId);
  return showMember(ctx.db, coopId, userId);
}
