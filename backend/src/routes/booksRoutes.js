import { z } from 'zod';
import { typedNumber } from '../../../common/books.js';
import { MAX_SEARCH_LENGTH, reason, text } from '../../../common/fields.js';
import * as books from '../controllers/booksController.js';
import { earnings, memberTotals } from './answers/earnings.js';
import { wholeRide } from './answers/rides.js';
import { idParam, page } from './schemas.js';

const date = (message) => z.iso.date(message).regex(/^2/, message);
const dayInWeek = date('Give a day of the week as YYYY-MM-DD.');
const inWeek = z.object({ week: dayInWeek.optional() });

export const rideSearch = z
  .object({
    receipt: z.preprocess(
      (typed) => typedNumber(String(typed)),
      z.number('Give the receipt’s number in digits.'),
    ),
    member: text({ what: 'a member’s name or number', max: MAX_SEARCH_LENGTH }),
    day: date('Give the day as YYYY-MM-DD.').describe('On which the ride ended, in the co-op'),
  })
  .partial();

function isLocale(tag) {
  try {
    return Boolean(new Intl.Locale(tag));
  } catch {
    return false;
  }
}

const exportOptions = inWeek.extend({
  until: dayInWeek.optional().describe('A day of the last week, for a span of weeks'),
  locale: z
    .string()
    .refine(isLocale, 'Give a locale such as en-GB or de-CH.')
    .default('en')
    .describe('The spreadsheet’s, which decides the separator and the decimal mark'),
});

const csv = (name, summary) => ({
  method: 'get',
  path: `/admin/${name}.csv`,
  access: 'admin',
  summary,
  query: exportOptions,
  download: 'text/csv',
  handle: books.download(name),
});

const AMOUNT_MESSAGE = 'Give the amount as a whole number of minor units, above zero.';

const refund = z.strictObject({
  reason,
  amount: z.int32(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE).optional(),
  key: text({ what: 'the key', max: 100 })
    .optional()
    .describe('Your own name for this refund; a repeat with the same key is made once'),
});

const onRide = (action, route) => ({
  method: 'post',
  path: `/admin/rides/:id/${action}`,
  access: 'admin',
  params: idParam,
  answer: wholeRide,
  ...route,
});

export const booksRoutes = [
  {
    method: 'get',
    path: '/driver/earnings',
    access: 'driver',
    summary: 'Your totals for today and a week, its corrections, and a page of your trips',
    query: page.extend(inWeek.shape),
    answer: earnings,
    handle: books.earnings,
  },
  {
    method: 'get',
    path: '/admin/member-totals',
    access: 'admin',
    summary: 'What each member took in a week, this one unless you name a day of another',
    query: inWeek,
    answer: memberTotals,
    handle: books.totals,
  },
  csv('statement', 'The entries of a week, or of a span of weeks'),
  csv('member-totals', 'Each member’s totals for a week, or for each week of a span'),
  onRide('refund', {
    summary: 'Refund an amount; without one, refund all that was paid and write off the rest',
    body: refund,
    handle: books.refund,
  }),
  onRide('write-off', {
    summary: 'Forgive what the rider still owes',
    body: z.strictObject({ reason }),
    handle: books.writeOff,
  }),
];
