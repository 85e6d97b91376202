import { postMessage } from '../../messages/messages.js';
import { storeProblem } from '../../rides/problems.js';
import { changeRide } from '../changeRide.js';

// What a ride's rider and driver write: to each other, and to the co-op.

export const sendMessage = (ctx, userId, rideId, draft) =>
  changeRide(ctx, rideId, (change) => postMessage(change, userId, draft));

export const reportProblem = (ctx, userId, rideId, { text }) =>
  changeRide(ctx, rideId, (change) => storeProblem(change, userId, text));
