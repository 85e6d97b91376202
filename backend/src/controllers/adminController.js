import { listOpenDeletions, markDeletionDone } from '../services/flows/deletion.js';
import { changeFares, previewFares } from '../services/fares/tables.js';
import { decideOnMember } from '../services/flows/membership.js';
import { listMembers } from '../services/members/membership.js';
import { listCoopRides } from '../services/rides/coopRides.js';
import { showRide } from '../services/rides/history.js';
import * as review from '../services/flows/rideActions/review.js';
import { endAsAdmin } from '../services/flows/rideActions/stuckRides.js';
import { listFlaggedRatings } from '../services/ratings/ratings.js';

// The co-op is always the admin's own, never one that the request names.

export const members = (ctx, { user, query }) => listMembers(ctx, user.coopId, query);

export const decide = (ctx, { user, params, body }) =>
  decideOnMember(ctx, user, params.userId, body);

export const preview = (ctx, { user, body }) => previewFares(ctx, user.coopId, body);

export const setFares = (ctx, { user, body }) => changeFares(ctx, user, body);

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

export const flagged = (ctx, { user, query }) => listFlaggedRatings(ctx, user.coopId, query);

export const deletions = (ctx, { user, query }) => listOpenDeletions(ctx, user.coopId, query);

export const deletionDone = (ctx, { user, params }) =>
  markDeletionDone(ctx, user.coopId, params.id);
