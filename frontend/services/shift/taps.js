import { SECOND } from '../../../common/rules.js';
import { Notifier } from '../alerts/Notifier';
import { isRefusal, request } from '../server/api';
import { backlog } from './backlog';
import { flushPings } from './pings';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = 15 * SECOND;

/** Resolves to the ride. Sending a tap twice is harmless: the server takes a repeat as done. */
export async function sendTap(tap) {
  // The server prices a Complete from the pings that it has at that moment.
  await flushPings(tap.userId);
  const body = { tappedAt: await backlog.timeOfTap(tap), sentAt: Date.now() };
  const ride = await request({ url: `/rides/${tap.rideId}/${tap.name}`, method: 'POST', body });
  await backlog.removeTap(tap);
  return ride;
}

/** Returns a function that sends the taps in order, until each is confirmed or refused. */
export function createTapSender({ nextTap, onTapDelivered, onTapRefused }) {
  let sending = false;
  let failures = 0;
  let retryTimer;

  async function deliver(tap) {
    try {
      onTapDelivered(tap, await sendTap(tap));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      onTapRefused(tap);
      Notifier.notify({ title: 'Your tap did not count', body: error.message, tone: 'danger' });
    }
  }

  return async function sendTaps() {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    try {
      while (nextTap()) await deliver(nextTap());
      failures = 0;
    } catch {
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      retryTimer = setTimeout(sendTaps, backoff * (1 - Math.random() / 2));
    } finally {
      sending = false;
    }
  };
}
