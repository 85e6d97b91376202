import { Refusal } from '../../refusal.js';
import { parseContact } from '../accounts/contacts.js';
import { findOrCreateUser } from '../accounts/users.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { withCoopsLocked } from './ground.js';

/** A command reaches no sockets itself, so it leaves the news for a running server to pass on. */
export const leaveAccountNews = (db, userId, now) =>
  schedule(db, DEADLINE.accountNews, userId, now);

/** The account that signs in with a contact as an operator types it, with its driver profile. */
export async function findAccount(ctx, typed) {
  const countries = (await ctx.coops.all()).map(({ country }) => country);
  const { kind, value } = parseContact(typed, countries);
  const user = await ctx.db.user.findUnique({
    where: { [kind]: value },
    include: { driver: true },
  });
  if (!user) throw new Refusal(404, 'not_found', `Nobody signs in as ${value}.`);
  return user;
}

/** An account belongs to one co-op, whether as admin, as member or as both. */
export async function assertMayAdminister(db, coopId, { kind, value }) {
  const user = await db.user.findUnique({
    where: { [kind]: value },
    include: { coop: { select: { name: true } }, deletionRequests: { where: { status: 'open' } } },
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

export async function removeAdmin(ctx, typed) {
  const { id, role, coopId, driver } = await findAccount(ctx, typed);
  if (role !== 'admin') throw new Refusal(409, 'not_admin', `${typed} is not an admin.`);
  return withCoopsLocked(ctx, async (tx) => {
    if ((await tx.user.count({ where: { coopId, role, id: { not: id } } })) === 0) {
      const message = `${typed} is the co-op’s only admin. Add another first: coop-rideshare admin add`;
      throw new Refusal(409, 'last_admin', message);
    }
    await leaveAccountNews(tx, id, ctx.clock.now());
    const data = { role: driver ? 'driver' : 'rider', coopId: driver?.coopId ?? null };
    return tx.user.update({ where: { id }, data });
  });
}
