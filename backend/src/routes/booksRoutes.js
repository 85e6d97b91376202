import { z } from 'zod';
import * as books from '../controllers/booksController.js';
import { earnings, memberTotals } from './answers/earnings.js';
import { date, page } from './schemas.js';

const dayInWeek = date('Give a day of the week as YYYY-MM-DD.');
const inWeek = z.object({ week: dayInWeek.optional() });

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
];
