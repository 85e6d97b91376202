import { request } from '../server/api';
import { flushPings } from './pings';

/** Resolves to the ride. Sending a tap twice is harmless: the server takes a repeat as done. */
export async function sendTap({ userId, rideId, name, tappedAt }) {
  // The server prices a Complete from the pings that it has at that moment.
  await flushPings(userId);
  const body = { tappedAt, sentAt: Date.now() };
  return request({ url: `/rides/${rideId}/${name}`, method: 'POST', body });
}
