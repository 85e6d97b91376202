import { notFound } from '../../refusal.js';
import { dayOf } from '../coops/calendar.js';
import { findMemberIds } from '../members/numbers.js';
import { newestFirst } from '../paging.js';
import { REAL_RIDES } from './history.js';
import { loadRides, viewRide } from './views.js';

export async function rideOfCoop(ctx, coopId, id) {
  const ride = await ctx.db.ride.findFirst({ where: { id, coopId } });
  if (!ride) throw notFound('ride');
  return ride;
}

/** The Prisma filter for a receipt number, a member and the day of the end, each if given. */
async function matching(ctx, coopId, { receipt, member, day }) {
  const span = day && dayOf(day, (await ctx.coops.get(coopId)).timezone);
  return {
    receiptNumber: receipt,
    driverId: member && { in: await findMemberIds(ctx.db, coopId, member) },
    endedAt: span && { gte: span.from, lt: span.until },
  };
}

/** Those marked for review, newest first, and then the rest. Each part walks the index alone. */
export async function listCoopRides(ctx, admin, { limit, before, beforeMarked, ...search }) {
  const { coopId } = admin;
  const wanted = await matching(ctx, coopId, search);
  const part = (needsReview, page) =>
    loadRides(ctx, {
      ...newestFirst({ coopId, needsReview, ...wanted, ...REAL_RIDES }, page),
      omit: { polyline: true },
    });
  // The last ride may have been reviewed or marked since the caller saw it.
  const pastMarked =
    before && !(beforeMarked ?? (await rideOfCoop(ctx, coopId, before)).needsReview);
  const rides = pastMarked ? [] : await part(true, { limit, before });
  if (rides.length < limit) {
    rides.push(
      ...(await part(false, { limit: limit - rides.length, before: pastMarked && before })),
    );
  }
  return rides.map((ride) => viewRide(ctx, ride, admin));
}
