import { goOffline, goOnline, takeOver } from '../services/flows/availability.js';
import { showOpenOffer } from '../services/dispatch/offers.js';
import { showActiveRide } from '../services/rides/history.js';
import { keepLatePings } from '../services/tracking/trace.js';

export const setOnline = (ctx, { user, body }) =>
  (body.online ? goOnline : goOffline)(ctx, user.id);

export const driveHere = (ctx, { user, sessionId }) => takeOver(ctx, user, sessionId);

export const offer = (ctx, { user }) => showOpenOffer(ctx, user.id);

export async function pings(ctx, { user, body, arrivedAt }) {
  await ctx.tracker.receiveAndFlush(user.id, body.pings, body.sentAt, arrivedAt);
  const ride = await showActiveRide(ctx, user);
  const openOffer = ride?.driverId === user.id ? null : await showOpenOffer(ctx, user.id);
  if (!ride) await keepLatePings(ctx, user.id, body.pings, body.sentAt, arrivedAt);
  const { online, handovers } = user.driver;
  return { offer: openOffer, ride, online, handovers };
}
