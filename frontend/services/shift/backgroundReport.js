import { isInFront } from '../alerts/deviceAlerts';
import {
  announceOffer,
  announceRideEnded,
  announceSetOffline,
  announceTakenOver,
} from '../alerts/driverAlerts';
import { noteFixes } from '../location';
import { isRefusal } from '../server/api';
import { readToken } from '../server/tokenStorage';
import { backlog } from './backlog';
import { isTakenOver } from './deviceClaim';
import { reportFixes } from './pings';
import { readShift, replaceShift } from './savedShift';
import { sendTap } from './taps';

/** The store keeps its own queue, and learns how the taps went by repeating them when it opens. */
async function sendTaps(taps) {
  try {
    for (const tap of taps) await sendTap(tap);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}

/** A trip that was ended under the driver is completed now, so that the server can price it. */
async function leaveEndedRide({ userId, rideId, started, finished }) {
  if (started && !finished) {
    await sendTaps([{ userId, rideId, name: 'complete', tappedAt: Date.now() }]);
  }
  await backlog.clear(userId);
  if (!finished) await announceRideEnded();
}

/** What the store would do with a ping's reply, for when the task runs without one. */
async function followReply(shift, { offer, ride, online, handovers }) {
  if (offer) await announceOffer(offer);
  if (shift.taps.length > 0) {
    await sendTaps(shift.taps);
    return replaceShift(shift, { ...shift, taps: [] });
  }
  if (isTakenOver(shift.handover, handovers)) {
    await replaceShift(shift, null);
    return announceTakenOver();
  }
  if (shift.rideId && !ride) await leaveEndedRide(shift);
  const rideId = ride?.id ?? null;
  if (!online && !ride) {
    await replaceShift(shift, null);
    await announceSetOffline();
  } else if (shift.rideId !== rideId) {
    await replaceShift(shift, { ...shift, rideId, started: false, finished: false });
  }
}

/** Sends the fixes that the background task was given, whether or not there is a store. */
export async function reportFromBackground(fixes) {
  noteFixes(fixes);
  const shift = await readShift();
  if (!shift) return;
  try {
    // The app may have been closed between forgetting its token and forgetting the shift.
    if (!(await readToken())) return await replaceShift(shift, null);
    const reply = await reportFixes(fixes, { overSocket: isInFront() });
    if (reply && shift === (await readShift())) await followReply(shift, reply);
  } catch (error) {
    // Any other failure is the network's, and the next fix tries again.
    if (error.code === 'signed_out') await replaceShift(shift, null);
  }
}
