import { quoteTrip } from '../services/flows/quote.js';
import { cancelRide, reportNoShow, searchAgain } from '../services/flows/rideActions/cancel.js';
import {
  acknowledgeDestination,
  proposeDestination,
  quoteNewDestination,
  withdrawDestination,
} from '../services/flows/rideActions/destination.js';
import { payDebt } from '../services/flows/rideActions/payNow.js';
import { requestRide } from '../services/flows/rideActions/request.js';
import { endAsRider } from '../services/flows/rideActions/stuckRides.js';
import { applyTap, takeBackArrival } from '../services/flows/rideActions/taps.js';
import { reportProblem, sendMessage } from '../services/flows/rideActions/words.js';
import { listMessages } from '../services/messages/messages.js';
import { listRides, showActiveRide, showRide } from '../services/rides/history.js';
import { loadRide, viewRide } from '../services/rides/views.js';
import { showLive } from '../services/tracking/liveRoute.js';
import { withWayBack } from './paymentController.js';

/** Runs `action(ctx, userId, rideId, body)`, which checks who may, and answers with the ride. */
const thenRide =
  (action) =>
  async (ctx, { user, params, body }) => {
    await action(ctx, user.id, params.id, body);
    return viewRide(ctx, await loadRide(ctx, params.id), user);
  };

export const quote = (ctx, { user, body }) => quoteTrip(ctx, user.id, body);

export const request = async (ctx, input) =>
  showRide(ctx, input.user, await requestRide(ctx, input.user.id, withWayBack(input)));

export const list = (ctx, { user, query }) => listRides(ctx, user, query);

export const active = (ctx, { user }) => showActiveRide(ctx, user);

export const show = (ctx, { user, params }) => showRide(ctx, user, params.id);

export const live = (ctx, { user, params }) => showLive(ctx, user.id, params.id);

export const tap = (name) =>
  thenRide((ctx, userId, id, timing) => applyTap(ctx, userId, id, name, timing));

export const takeBack = thenRide(takeBackArrival);

export const send = (ctx, { user, params, body }) => sendMessage(ctx, user.id, params.id, body);

export const messages = (ctx, { user, params, query }) =>
  listMessages(ctx.db, user.id, params.id, query);

export const cancel = thenRide(cancelRide);

export const noShow = thenRide(reportNoShow);

export const stillWant = thenRide(searchAgain);

export const end = thenRide(endAsRider);

export const problem = thenRide(reportProblem);

export const pay = (ctx, input) => thenRide(payDebt)(ctx, { ...input, body: withWayBack(input) });

export const quoteDestination = (ctx, { user, params, body }) =>
  quoteNewDestination(ctx, user.id, params.id, body.drop);

export const changeDestination = thenRide(proposeDestination);

export const keepDestination = thenRide(withdrawDestination);

export const acknowledge = thenRide(acknowledgeDestination);
