import { isActive } from '../../../../common/rides.js';
import { Refusal, notFound } from '../../refusal.js';
import { newestFirst } from '../paging.js';
import { operationsOf } from '../payments/ledger.js';
import { refundRide } from '../payments/settlement.js';
import { endStuckRide } from './abandonment.js';
import { changeRide, refusalForStatus, updateRide } from './change.js';
import { REAL_RIDES } from './history.js';
import { loadRides, viewRide } from './views.js';

// What a co-op's admin does with its rides.

async function rideOfCoop(ctx, coopId, id) {
  const ride = await ctx.db.ride.findFirst({ where: { id, coopId } });
  if (!ride) throw notFound('ride');
  return ride;
}

/** Those marked for review, newest first, and then the rest. Each part walks the index alone. */
export async function listCoopRides(ctx, admin, { limit, before, beforeMarked }) {
  const { coopId } = admin;
  const part = (needsReview, page) =>
    loadRides(ctx, {
      ...newestFirst({ coopId, needsReview, ...REAL_RIDES }, page),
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

const closeReview = (change) =>
  change.ride.needsReview && updateRide(change, { needsReview: false });

export async function markReviewed(ctx, coopId, id) {
  await rideOfCoop(ctx, coopId, id);
  await changeRide(ctx, id, closeReview);
}

/** A refund is the admin's answer to a review, so it closes that too. */
export async function refundAsAdmin(ctx, coopId, id, { reason }) {
  await rideOfCoop(ctx, coopId, id);
  await changeRide(ctx, id, async (change) => {
    await refundRide(change, reason);
    await closeReview(change);
  });
  const last = (await operationsOf(ctx.db, id)).at(-1);
  if (last.kind === 'refund' && last.status === 'declined') {
    throw new Refusal(402, 'refund_declined', 'The card service declined the refund.');
  }
}

export async function endAsAdmin(ctx, coopId, id) {
  const ride = await rideOfCoop(ctx, coopId, id);
  if (ride.endReason === 'admin') return;
  if (!isActive(ride)) throw refusalForStatus(ride);
  await endStuckRide(ctx, ride, 'admin');
  if (isActive(await rideOfCoop(ctx, coopId, id))) {
    throw new Refusal(409, 'wrong_state', 'This ride has just moved on, so it may not be stuck.');
  }
}
