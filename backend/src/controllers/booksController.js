import { showEarnings } from '../services/books/earnings.js';
import { memberTotals } from '../services/books/memberTotals.js';
import { refundAsAdmin, writeOffAsAdmin } from '../services/flows/rideActions/adjust.js';
import { showRide } from '../services/rides/history.js';

export const earnings = (ctx, { user, query }) => showEarnings(ctx, user.driver, query);

export const totals = (ctx, { user, query }) => memberTotals(ctx, user.coopId, query.week);

export async function refund(ctx, { user, params, body }) {
  await refundAsAdmin(ctx, user, params.id, body);
  return showRide(ctx, user, params.id);
}

export async function writeOff(ctx, { user, params, body }) {
  await writeOffAsAdmin(ctx, user, params.id, body);
  return showRide(ctx, user, params.id);
}
