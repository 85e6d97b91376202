import { pick } from '../pick.js';
import { findUserByContact } from './contacts.js';

/** All that riders and drivers see of each other. */
export const publicPerson = (user) =>
  pick(user, ['id', 'name', 'photoUrl', 'ratingAvg', 'ratingCount']);

export async function findOrCreateUser(db, contact, createdAt) {
  const { kind, value } = contact;
  const known = await findUserByContact(db, contact);
  if (known) return known;
  await db.user.createMany({ data: { [kind]: value, createdAt }, skipDuplicates: true });
  return db.user.findUniqueOrThrow({ where: { [kind]: value } });
}

export const renameUser = (db, id, name) => db.user.update({ where: { id }, data: { name } });
