import { Refusal } from '../../refusal.js';
import { findUserByContact, parseContact } from '../accounts/contacts.js';
import { findAccount, leaveAccountNews } from '../accounts/fromCommands.js';
import { findOrCreateUser } from '../accounts/users.js';
import { lockCoop, withCoopsLocked } from './lock.js';

/** An account belongs to one co-op, whether as admin, as member or as both. */
export async function assertMayAdminister(db, coopId, contact) {
  const { value } = contact;
  const user = await findUserByContact(db, contact, {
    coop: { select: { name: true } },
    deletionRequests: { where: { status: 'open' } },
  });
  if (user?.deletionRequests.length > 0) {
    throw new Refusal(409, 'deletion_open', `The account of ${value} is being deleted.`);
  }
  if (user?.coopId && user.coopId !== coopId) {
    const message = `${value} belongs to ${user.coop.name}, and an account has one co-op. Use another contact.`;
    throw new Refusal(409, 'other_coop', message);
  }
}

export async function appointAdmin(tx, coopId, contact, now) {
  const { id } = await findOrCreateUser(tx, contact, now);
  await leaveAccountNews(tx, id, now);
  return tx.user.update({ where: { id }, data: { role: 'admin', coopId } });
}

export function addAdmin(ctx, coop, typed) {
  const contact = parseContact(typed, [coop.country]);
  return withCoopsLocked(ctx, async (tx) => {
    await assertMayAdminister(tx, coop.id, contact);
    return appointAdmin(tx, coop.id, contact, ctx.clock.date());
  });
}

/** It locks the co-op, so that two admins cannot both leave at once. */
export async function isOnlyAdmin(tx, { id, coopId }) {
  await lockCoop(tx, coopId);
  const staying = { id: { not: id }, deletionRequests: { none: { status: 'open' } } };
  return (await tx.user.count({ where: { coopId, role: 'admin', ...staying } })) === 0;
}

export async function removeAdmin(ctx, typed) {
  const { id, role, coopId, driver } = await findAccount(
    ctx.db,
    typed,
    await ctx.coops.countries(),
  );
  if (role !== 'admin') throw new Refusal(409, 'not_admin', `${typed} is not an admin.`);
  return withCoopsLocked(ctx, async (tx) => {
    if (await isOnlyAdmin(tx, { id, coopId })) {
      const message = `${typed} is the co-op’s only admin. Add another first: coop-rideshare admin add`;
      throw new Refusal(409, 'last_admin', message);
    }
    await leaveAccountNews(tx, id, ctx.clock.now());
    const data = { role: driver ? 'driver' : 'rider', coopId: driver?.coopId ?? null };
    return tx.user.update({ where: { id }, data });
  });
}
