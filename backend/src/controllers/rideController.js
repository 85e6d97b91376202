import { quoteTrip } from '../services/flows/quote.js';
import { payDebt } from '../services/flows/rideActions/payNow.js';
import { cancelRide } from '../services/flows/rideActions/cancel.js';
import {
  acknowledgeDestination,
  proposeDestination,
  quoteNewDestination,
  withdrawDestination,
} from '../services/flows/rideActions/destination.js';
import { listRides, showActiveRide, showRide } from '../services/rides/history.js';
import { requestRide } from '../services/flows/rideActions/request.js';
import { applyTap } from '../services/flows/rideActions/taps.js';
import { loadRide, viewRide } from '../services/rides/views.js';
import { showLive } from '../services/tracking/liveRoute.js';

/** Runs `action(ctx, userId, rideId, body)`, which checks who may, and answers with the ride. */
const thenRide =
  (action) =>
  async (ctx, { user, params, body }) => {
    await action(ctx, user.id, params.id, body);
    return viewRide(ctx, await loadRide(ctx, params.id), user);
  };

export const quote = (ctx, { user, body }) => quoteTrip(ctx, user.id, body);

export const request = async (ctx, { user, body }) =>
  showRide(ctx, user, await requestRide(ctx, user.id, body));

export const list = (ctx, { user, query }) => listRides(ctx, user, query);

export const active = (ctx, { user }) => showActiveRide(ctx, user);

export const show = (ctx, { user, params }) => showRide(ctx, user, params.id);

export const live = (ctx, { user, params }) => showLive(ctx, user.id, params.id);

export const tap = (name) =>
  thenRide((ctx, userId, id, timing) => applyTap(ctx, userId, id, name, timing));

export const cancel = thenRide(cancelRide);

export const pay = thenRide(payDebt);

export const quoteDestination = (ctx, { user, params, body }) =>
  quoteNewDestination(ctx, user.id, params.id, body.drop);

export const changeDestination = thenRide(proposeDestination);

export const keepDestination = thenRide(withdrawDestination);

export const acknowledge = thenRide(acknowledgeDestination);
