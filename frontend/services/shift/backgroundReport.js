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
async function sendTaps(shift) {
  try {
    for (const tap of shift.taps) await sendTap(tap);
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
  await replaceShift(shift, { ...shift, taps: [] });
}

/** What the store would do with a ping's reply, for when the task runs without one. */
async function followReply(shift, { offer, ride, online, handovers }) {
  if (offer) await announceOffer(offer);
  if (shift.taps.length > 0) return sendTaps(shift);
  if (isTakenOver(shift.handover, handovers)) {
    await replaceShift(shift, null);
    return announceTakenOver();
  }
  if (shift.rideId && !ride) {
    await backlog.clear(shift.userId);
    if (!shift.finished) await announceRideEnded();
  }
  const rideId = ride?.id ?? null;
  if (!online && !ride) {
    await replaceShift(shift, null);
    await announceSetOffline();
  } else if (shift.rideId !== rideId) {
    await replaceShift(shift, { ...shift, rideId, finished: false });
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
