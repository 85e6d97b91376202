import { pipeline } from 'node:stream/promises';
import { toCsv } from '../services/books/csv.js';
import { showEarnings } from '../services/books/earnings.js';
import { memberTotals } from '../services/books/memberTotals.js';
import { openTable } from '../services/books/statements.js';

export const earnings = (ctx, { user, query }) => showEarnings(ctx, user.driver, query);

export const totals = (ctx, { user, query }) => memberTotals(ctx, user.coopId, query.week);

export const download =
  (name) =>
  async (ctx, { user, query: { locale, ...span } }, res) => {
    const table = await openTable(ctx, user.coopId, name, span);
    res.attachment(`${table.title}.csv`);
    await pipeline(toCsv(table, locale), res).catch((err) => {
      // The connection is cut either way, so half a file never passes for a whole one.
      if (err.code !== 'ERR_STREAM_PREMATURE_CLOSE') ctx.log.error({ err }, 'export failed');
    });
  };
