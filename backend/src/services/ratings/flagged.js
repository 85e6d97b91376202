import { notFound } from '../../refusal.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';
import { SHOWN_FIELDS } from './ratings.js';

const FLAGGED = { stars: { lte: 2 } };

async function loadFlagged(db, query) {
  const ratings = await db.rating.findMany({
    ...query,
    include: { from: true, to: true, handledBy: true, ride: { select: { riderId: true } } },
  });
  return ratings.map((rating) => ({
    ...pick(rating, [...SHOWN_FIELDS, 'handledAt', 'handledNote']),
    fromName: rating.from.name,
    toName: rating.to.name,
    fromRole: rating.fromUserId === rating.ride.riderId ? 'rider' : 'driver',
    handledByName: rating.handledBy?.name ?? null,
  }));
}

export function listFlaggedRatings(ctx, coopId, { handled, ...page }) {
  const where = { coopId, ...FLAGGED, handledAt: handled ? { not: null } : null };
  return loadFlagged(ctx.db, newestFirst(where, page));
}

/** The first admin's note stands, and the answer shows it to a second. */
export async function markRatingHandled(ctx, admin, id, note) {
  const where = { id, coopId: admin.coopId, ...FLAGGED };
  await ctx.db.rating.updateMany({
    where: { ...where, handledAt: null },
    data: { handledAt: ctx.clock.date(), handledById: admin.id, handledNote: note },
  });
  const [rating] = await loadFlagged(ctx.db, { where });
  if (!rating) throw notFound('rating');
  return rating;
}
