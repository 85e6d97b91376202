import { z } from 'zod';
import { reason, text } from '../../../common/fields.js';
import * as books from '../controllers/booksController.js';
import { earnings, memberTotals } from './answers/earnings.js';
import { wholeRide } from './answers/rides.js';
import { idParam, page } from './schemas.js';

const WEEK_MESSAGE = 'Give a day of the week as YYYY-MM-DD.';
const dayInWeek = z.iso.date(WEEK_MESSAGE).regex(/^2/, WEEK_MESSAGE);
const inWeek = z.object({ week: dayInWeek.optional() });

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
