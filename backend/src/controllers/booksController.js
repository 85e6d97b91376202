import { pipeline } from 'node:stream/promises';
import { toCsv } from '../services/books/csv.js';
import { showEarnings } from '../services/books/earnings.js';
import { memberTotals } from '../services/books/memberTotals.js';
import { openTable } from '../services/books/statements.js';
import { refundAsAdmin, writeOffAsAdmin } from '../services/flows/rideActions/adjust.js';
import { showRide } from '../services/rides/history.js';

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

export async function refund(ctx, { user, params, body }) {
  await refundAsAdmin(ctx, user, params.id, body);
  return showRide(ctx, user, params.id);
}

export async function writeOff(ctx, { user, params, body }) {
  await writeOffAsAdmin(ctx, user, params.id, body);
  return showRide(ctx, user, params.id);
}
