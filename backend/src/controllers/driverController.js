import { goOffline, goOnline } from '../services/dispatch/availability.js';
import { showOpenOffer } from '../services/dispatch/offers.js';
import { showActiveRide } from '../services/rides/history.js';

export const setOnline = (ctx, { user, body }) =>
  (body.online ? goOnline : goOffline)(ctx, user.id);

export const offer = (ctx, { user }) => showOpenOffer(ctx, user.id);

export async function pings(ctx, { user, body }) {
  await ctx.tracker.receiveAndFlush(user.id, body.pings, body.sentAt);
  const [openOffer, ride] = await Promise.all([
    showOpenOffer(ctx, user.id),
    showActiveRide(ctx, user),
  ]);
  return { offer: openOffer, ride, online: user.driver.online };
}
