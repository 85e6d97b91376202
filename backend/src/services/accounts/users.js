import { pick } from '../pick.js';

/** All that riders and drivers see of each other. */
export const publicPerson = (user) =>
  pick(user, ['id', 'name', 'photoUrl', 'ratingAvg', 'ratingCount']);

export async function findOrCreateUser(db, { kind, value }, createdAt) {
  await db.user.createMany({ data: { [kind]: value, createdAt }, skipDuplicates: true });
  return db.user.findUniqueOrThrow({ where: { [kind]: value } });
}

export const renameUser = (db, id, name) => db.user.update({ where: { id }, data: { name } });
