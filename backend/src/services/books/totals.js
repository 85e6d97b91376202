import { weekAround } from '../coops/calendar.js';
import { closeBooksUntil } from './counters.js';

// Every total that anyone sees comes from `sumEntries`.

export const NOTHING = { trips: 0, collected: 0, unpaid: 0, refunded: 0, writtenOff: 0 };

/** What one unit of each kind adds to the money collected. */
export const CASH = { fare: 0, fee: 0, payment: 1, refund: -1, write_off: 0, chargeback: -1 };

/** A co-op's books, ready to be read: the co-op, with its ended weeks closed. */
export async function openBooks(ctx, coopId) {
  const { currency, timezone } = await ctx.coops.get(coopId);
  const thisWeek = weekAround(ctx.clock.now(), timezone);
  const { trialEntries } = await closeBooksUntil(ctx.db, coopId, thisWeek.from);
  return { db: ctx.db, coopId, currency, timezone, thisWeek, trialEntries };
}

/** The Prisma filter for the entries that count in a span, of one member if one is named. */
export const entriesIn = ({ coopId, trialEntries }, { from, until }, driverId) => ({
  coopId,
  driverId,
  bookedAt: { gte: from, lt: until },
  number: { gt: trialEntries },
});

/** A map from each member with entries in the span to their totals. */
export async function sumEntries(books, span, driverId) {
  const groups = await books.db.bookEntry.groupBy({
    by: ['driverId', 'kind', 'isTrip'],
    where: entriesIn(books, span, driverId),
    _sum: { amount: true, unpaidChange: true },
    _count: true,
  });
  const totals = new Map(groups.map((group) => [group.driverId, { ...NOTHING }]));
  for (const { driverId: member, kind, isTrip, _sum, _count } of groups) {
    const total = totals.get(member);
    total.collected += CASH[kind] * _sum.amount;
    total.unpaid += _sum.unpaidChange;
    if (isTrip) total.trips += _count;
    if (CASH[kind] < 0) total.refunded += _sum.amount;
    if (kind === 'write_off') total.writtenOff += _sum.amount;
  }
  return totals;
}

export const totalsOfMember = async (books, span, driverId) =>
  (await sumEntries(books, span, driverId)).get(driverId) ?? NOTHING;
