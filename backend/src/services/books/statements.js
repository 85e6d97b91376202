import { Refusal } from '../../refusal.js';
import { wallClock, weekOf, weeksFrom } from '../coops/calendar.js';
import { membersOf, totalsByMember } from './memberTotals.js';
import { CASH, entriesIn, openBooks } from './totals.js';

// The books as tables for `toCsv`. They are read a batch at a time, so memory stays flat.

const BATCH = 1000;
const MAX_WEEKS = 260;

/** From the week that has the date `week` in it, through the one that has `until`. */
function chosenWeeks({ timezone, thisWeek }, { week, until }) {
  const first = week ? weekOf(week, timezone) : thisWeek;
  const refuse = (message) => new Refusal(400, 'invalid', message, { field: 'until' });
  if (until < first.start) throw refuse('The last week cannot be before the first.');
  const weeks = [];
  for (const next of weeksFrom(first.start, timezone)) {
    if (next.start > (until ?? first.start)) return weeks;
    if (weeks.push(next) > MAX_WEEKS) throw refuse(`Export at most ${MAX_WEEKS} weeks at a time.`);
  }
}

async function* entryBatches(books, week) {
  let last;
  do {
    const rest = entriesIn(books, { from: last?.bookedAt ?? week.from, until: week.until });
    const entries = await books.db.bookEntry.findMany({
      where: {
        ...rest,
        ...(last && { NOT: { bookedAt: last.bookedAt, number: { lte: last.number } } }),
      },
      orderBy: [{ bookedAt: 'asc' }, { number: 'asc' }],
      include: { ride: { select: { receiptNumber: true } } },
      take: BATCH,
    });
    yield entries;
    last = entries[BATCH - 1];
  } while (last);
}

async function* entryRows(books, weeks, members) {
  const clock = wallClock(books.timezone);
  for (const week of weeks) {
    for await (const entries of entryBatches(books, week)) {
      yield entries.map((entry) => ({
        ...entry,
        ...members.get(entry.driverId),
        week: week.start,
        time: clock(entry.bookedAt),
        receiptNumber: entry.ride.receiptNumber,
        collected: CASH[entry.kind] * entry.amount,
        currency: books.currency,
      }));
    }
  }
}

async function* totalRows(books, weeks, members) {
  for (const week of weeks) {
    const totals = await totalsByMember(books, week, members);
    yield totals
      .sort((a, b) => a.memberNumber - b.memberNumber)
      .map((total) => ({ ...total, week: week.start, currency: books.currency }));
  }
}

const MEMBER_COLUMNS = { memberNumber: 'Member number', name: 'Member' };

const TABLES = {
  statement: {
    rowsOf: entryRows,
    columns: {
      week: 'Week',
      time: 'Time',
      number: 'Entry',
      ...MEMBER_COLUMNS,
      receiptNumber: 'Receipt',
      kind: 'Kind',
      isCorrection: 'Correction',
      amount: 'Amount',
      collected: 'Collected',
      unpaidChange: 'Unpaid',
      currency: 'Currency',
      rideId: 'Ride',
    },
    amounts: ['amount', 'collected', 'unpaidChange'],
  },
  'member-totals': {
    rowsOf: totalRows,
    columns: {
      week: 'Week',
      ...MEMBER_COLUMNS,
      trips: 'Trips',
      collected: 'Collected',
      unpaid: 'Unpaid',
      refunded: 'Refunded',
      writtenOff: 'Written off',
      currency: 'Currency',
    },
    amounts: ['collected', 'unpaid', 'refunded', 'writtenOff'],
  },
};

/** `name` is 'statement' for the entries, or 'member-totals'. */
export async function openTable(ctx, coopId, name, span) {
  const books = await openBooks(ctx, coopId);
  const weeks = chosenWeeks(books, span);
  const { rowsOf, ...table } = TABLES[name];
  const mondays = new Set([weeks[0].start, weeks.at(-1).start]);
  return {
    ...table,
    title: [name, ...mondays].join('_'),
    currency: books.currency,
    batches: rowsOf(books, weeks, await membersOf(books)),
  };
}
