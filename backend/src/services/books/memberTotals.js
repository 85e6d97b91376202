import { weekAround, weekOf } from '../coops/calendar.js';
import { memberNumberOf, memberOf, nameInBooks } from '../members/numbers.js';
import { NOTHING, openBooks, sumEntries, totalsOfMember } from './totals.js';

/** All who have, or once had, a number in the co-op, or are approved to drive for it. */
export async function membersOf({ db, coopId }) {
  const find = (where) => db.user.findMany({ where, select: memberOf(coopId) });
  const [numbered, approved] = await Promise.all([
    db.memberNumber.findMany({ where: { coopId }, select: { user: { select: memberOf(coopId) } } }),
    find({ coopId, driver: { status: 'approved' } }),
  ]);
  const entry = (user, isApproved) => [user.id, { ...nameInBooks(user), isApproved }];
  return new Map([
    ...numbered.map(({ user }) => entry(user, false)),
    ...approved.map((user) => entry(user, true)),
  ]);
}

/** Every approved member, and anyone else with an entry in the week. */
export async function totalsByMember(books, week, members) {
  const totals = await sumEntries(books, week);
  return [...members.values()]
    .filter(({ userId, isApproved }) => isApproved || totals.has(userId))
    .map(({ isApproved, ...member }) => ({ ...member, ...(totals.get(member.userId) ?? NOTHING) }));
}

/** For the week that has `date` in it, or this one. */
export async function memberTotals(ctx, coopId, date) {
  const books = await openBooks(ctx, coopId);
  const week = date ? weekOf(date, books.timezone) : books.thisWeek;
  const members = await totalsByMember(books, week, await membersOf(books));
  members.sort((a, b) => b.collected - a.collected || a.name.localeCompare(b.name));
  return { weekStart: week.start, currency: books.currency, members };
}

/** What may still be due to someone who is leaving, or nothing if they never were a member. */
export async function recentTakings(ctx, coopId, userId) {
  const memberNumber = await memberNumberOf(ctx.db, coopId, userId);
  if (!memberNumber) return undefined;
  const books = await openBooks(ctx, coopId);
  const inWeek = async (week) => ({
    start: week.start,
    ...(await totalsOfMember(books, week, userId)),
  });
  return {
    memberNumber,
    currency: books.currency,
    thisWeek: await inWeek(books.thisWeek),
    lastWeek: await inWeek(weekAround(books.thisWeek.from - 1, books.timezone)),
  };
}
