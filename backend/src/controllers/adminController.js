import { listOpenDeletions, markDeletionDone } from '../services/flows/deletion.js';
import { changeFares, withdrawFares } from '../services/fares/publishing.js';
import { previewFares } from '../services/fares/tables.js';
import { decideOnMember } from '../services/flows/membership.js';
import { listMembers, showMember } from '../services/members/memberList.js';
import { listCoopRides } from '../services/rides/coopRides.js';
import { showRide } from '../services/rides/history.js';
import { refundAsAdmin, writeOffAsAdmin } from '../services/flows/rideActions/adjust.js';
import * as review from '../services/flows/rideActions/review.js';
import { endAsAdmin } from '../services/flows/rideActions/stuckRides.js';
import { listFlaggedRatings, markRatingHandled } from '../services/ratings/flagged.js';

// The co-op is always the admin's own, never one that the request names.

export const members = (ctx, { user, query }) => listMembers(ctx, user.coopId, query);

export const member = (ctx, { user, params }) => showMember(ctx.db, user.coopId, params.userId);

export const decide = (ctx, { user, params, body }) =>
  decideOnMember(ctx, user, params.userId, body);

export const preview = (ctx, { user, body }) => previewFares(ctx, user.coopId, body);

export const setFares = (ctx, { user, body }) => changeFares(ctx, user, body);

export const withdraw = (ctx, { user, params }) => withdrawFares(ctx, user.coopId, params.version);

export const rides = (ctx, { user, query }) => listCoopRides(ctx, user, query);

const onOwnRide =
  (action) =>
  async (ctx, { user, params, body }) => {
    await action(ctx, user, params.id, body);
    return showRide(ctx, user, params.id);
  };

export const end = onOwnRide(endAsAdmin);

export const reviewed = onOwnRide(review.letChargesStand);

export const charge = onOwnRide(review.confirmCharge);

export const waive = onOwnRide(review.waiveCharge);

export const refund = onOwnRide(refundAsAdmin);

export const writeOff = onOwnRide(writeOffAsAdmin);

export const flagged = (ctx, { user, query }) => listFlaggedRatings(ctx, user.coopId, query);

export const handled = (ctx, { user, params, body }) =>
  markRatingHandled(ctx, user, params.id, body.note);

export const deletions = (ctx, { user, query }) => listOpenDeletions(ctx, user.coopId, query);

export const deletionDone = (ctx, { user, params }) =>
  markDeletionDone(ctx, user.coopId, params.id);
