import { IDLE_PING_MS, MAX_PINGS_PER_BATCH, TRIP_PING_MS } from '../../../common/rules.js';
import { newestOf } from '../../utils/fix';
import { getLocationState, sendingTime, sourceNow } from '../location';
import { isRefusal, request } from '../server/api';
import { backlog } from './backlog';
import { createPace } from './pace';
import { readShift } from './savedShift';
import { streamPing } from './stream';

const pace = createPace();
let catchingUp = false;
let replyListener = null;

/** `listener` hears the reply to each ping that went over HTTP. */
export function onPingReply(listener) {
  replyListener = listener;
}

function post(pings) {
  const body = { pings, sentAt: sendingTime() };
  return request({ url: '/driver/pings', method: 'POST', body });
}

/** Only the server's time can tell a clock that was set from a pause in the fixes. */
async function undoClockChange(userId) {
  const onPhoneClock = sendingTime() !== undefined;
  if (!onPhoneClock || !(await backlog.mayHideClockChange(userId))) return;
  await request({ url: '/health' });
  await backlog.moveToPresentClock(userId);
}

/** Sends what is waiting, and rejects if it may be worth sending again. */
export async function flushPings(userId) {
  await undoClockChange(userId);
  const waiting = await backlog.of(userId);
  let reply = null;
  for (let first = 0; first < waiting.length; first += MAX_PINGS_PER_BATCH) {
    const batch = waiting.slice(first, first + MAX_PINGS_PER_BATCH);
    // Pings that the server will never take must not hold up a Complete for ever.
    reply = await post(batch).catch((error) => (isRefusal(error) ? null : Promise.reject(error)));
    await backlog.remove(userId, batch);
  }
  return reply;
}

async function catchUp(userId) {
  if (catchingUp) return null;
  catchingUp = true;
  return flushPings(userId).finally(() => (catchingUp = false));
}

async function sendOnTrip({ userId, finished }, fixes, overSocket) {
  const due = pace.dueAmong(fixes, TRIP_PING_MS, sourceNow());
  if (due.length === 0) return null;
  // Where the driver goes after Complete is no part of the ride, but a reply shows there is signal.
  if (finished) return (await catchUp(userId)) ?? post([]);
  await backlog.add(userId, due);
  if (overSocket && due.length === 1) {
    const stored = await streamPing(due[0], { patient: true });
    if (!stored) return null;
    await backlog.remove(userId, stored);
  }
  return (await readShift()) && catchUp(userId);
}

async function sendWhileIdle(fixes, overSocket) {
  const [ping] = pace.dueAmong([newestOf(fixes)], IDLE_PING_MS, sourceNow());
  if (!ping || (overSocket && (await streamPing(ping)).length > 0)) return null;
  return (await readShift()) && post([ping]);
}

/**
 * Turns fixes into pings at the pace the shift calls for. Resolves to a reply that no listener
 * took, if there was one, and rejects when the pings could not be delivered.
 */
export async function reportFixes(fixes, { overSocket }) {
  const shift = await readShift();
  if (!shift) return null;
  const reply = await (shift.rideId
    ? sendOnTrip(shift, fixes, overSocket)
    : sendWhileIdle(fixes, overSocket));
  if (!reply || !replyListener) return reply;
  replyListener(reply);
  return null;
}

/** An undelivered ping is either kept or outdated by the next one, so there is nothing to do. */
export const reportFromScreen = (fixes) => reportFixes(fixes, { overSocket: true }).catch(() => {});

function freshFixes() {
  const { fix } = getLocationState();
  return fix && Math.abs(sourceNow() - fix.ts) < TRIP_PING_MS ? [fix] : [];
}

/** Sends the latest fix if it is fresh and unsent, and otherwise the very next one. */
export function pingNow() {
  pace.hurry();
  const fixes = freshFixes();
  if (fixes.length > 0) reportFromScreen(fixes);
}

function keepLatestFix(userId) {
  pace.hurry();
  return backlog.add(userId, pace.dueAmong(freshFixes(), TRIP_PING_MS, sourceNow()));
}

/** Marks where and when a button was tapped, so that the meter has both ends of the trip. */
export function markTap(tap) {
  keepLatestFix(tap.userId);
  return backlog.addTap(tap);
}

/** Resolves once the server has the trip so far, up to where the car is now. */
export async function sendTripSoFar(userId) {
  await keepLatestFix(userId);
  await flushPings(userId);
}
