import { matchesSearch } from './search.js';

/** Null for someone whom the co-op has never approved. */
export async function memberNumberOf(db, coopId, userId) {
  const member = await db.memberNumber.findUnique({ where: { coopId_userId: { coopId, userId } } });
  return member?.number ?? null;
}

/** Gives a member the co-op's next number, unless they have one. */
export async function numberMember(tx, coopId, userId) {
  if (await memberNumberOf(tx, coopId, userId)) return;
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${`member numbers ${coopId}`}))`;
  if (await memberNumberOf(tx, coopId, userId)) return;
  const { _max } = await tx.memberNumber.aggregate({ where: { coopId }, _max: { number: true } });
  await tx.memberNumber.create({ data: { coopId, userId, number: (_max.number ?? 0) + 1 } });
}

/** The `select` that reads a person as a co-op's books name them, for `nameInBooks`. */
export const memberOf = (coopId) => ({
  id: true,
  name: true,
  memberNumbers: { where: { coopId } },
});

export const nameInBooks = ({ id, name, memberNumbers }) => ({
  userId: id,
  memberNumber: memberNumbers[0]?.number ?? null,
  name,
});

/** Present and past members, by their number or by words of their name. */
export async function findMemberIds(db, coopId, typed) {
  const members = await db.memberNumber.findMany({
    where: { coopId },
    include: { user: { select: { name: true } } },
  });
  const matches = ({ number, user }) => matchesSearch(typed, { number, texts: [user.name] });
  return members.filter(matches).map(({ userId }) => userId);
}
