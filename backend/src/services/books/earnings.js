import { sum } from 'd3-array';
import { dayOf, localDate, weekOf } from '../coops/calendar.js';
import { memberNumberOf } from '../members/numbers.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { entriesIn, openBooks, totalsOfMember } from './totals.js';

const TRIP_FIELDS = `id endedAt status pickupLabel dropLabel receiptNumber
  paymentStatus amountCollected amountRefunded amountWrittenOff`.split(/\s+/);

/** A member's total is what the admin sees as collected, plus what is unpaid. */
const withTotal = (totals) => ({ ...totals, total: totals.collected + totals.unpaid });

/** With a week, the rides that were first entered in it, at what they cost by its end. Without, all. */
async function tripsOf(books, driverId, week, page) {
  const { db, coopId, trialEntries } = books;
  const charges = {
    ...(week ? entriesIn(books, week, driverId) : { number: { gt: trialEntries } }),
    kind: { in: ['fare', 'fee'] },
  };
  const entered = week ? { ...charges, isCorrection: false } : charges;
  const rides = await db.ride.findMany({
    ...newestFirst({ driverId, coopId, entries: { some: entered } }, page),
    omit: { polyline: true },
    include: { entries: { where: charges } },
  });
  return rides.map((ride) => ({
    ...pick(ride, TRIP_FIELDS),
    amount: sum(ride.entries, ({ amount }) => amount),
  }));
}

async function correctionsOf(books, driverId, week) {
  const entries = await books.db.bookEntry.findMany({
    where: { ...entriesIn(books, week, driverId), isCorrection: true },
    orderBy: { number: 'desc' },
    include: { ride: { select: { receiptNumber: true, endedAt: true } } },
  });
  return entries.map((entry) => ({
    ...pick(entry, ['number', 'bookedAt', 'kind', 'amount', 'rideId']),
    receiptNumber: entry.ride.receiptNumber,
    rideEndedAt: entry.ride.endedAt,
  }));
}

/** In the member's present co-op: today, and the week that has the date `week` in it. */
export async function showEarnings(ctx, { userId, coopId }, { week: date, ...page }) {
  const books = await openBooks(ctx, coopId);
  const { currency, timezone } = books;
  const day = dayOf(localDate(ctx.clock.now(), timezone), timezone);
  const week = date ? weekOf(date, timezone) : books.thisWeek;
  const [memberNumber, inDay, inWeek, trips, corrections] = await Promise.all([
    memberNumberOf(ctx.db, coopId, userId),
    totalsOfMember(books, day, userId),
    totalsOfMember(books, week, userId),
    tripsOf(books, userId, date && week, page),
    correctionsOf(books, userId, week),
  ]);
  return {
    memberNumber,
    currency,
    timezone,
    today: pick(withTotal(inDay), ['total', 'trips']),
    week: { start: week.start, ...withTotal(inWeek) },
    trips,
    corrections,
  };
}
