import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { TRIP_PING_MS } from '../../../common/rules.js';
import { colors } from '../../theme';
import { isInFront } from '../alerts/deviceAlerts';
import {
  announceOffer,
  announceRideEnded,
  announceSetOffline,
  announceTakenOver,
} from '../alerts/driverAlerts';
import { noteFixes, refreshAccess } from '../location';
import { fixesOf } from '../location/gpsClock';
import { PRECISE } from '../location/gpsPrecision';
import { isRefusal } from '../server/api';
import { readToken } from '../server/tokenStorage';
import { backlog } from './backlog';
import { reportFixes } from './pings';
import { isTakenOver, readShift, replaceShift } from './savedShift';
import { sendTap } from './taps';

const TASK = 'share-driver-location';

/** Must be called with the app on screen. Resolves to whether the system agreed. */
export const startLocationTask = () =>
  Location.startLocationUpdatesAsync(TASK, {
    ...PRECISE,
    timeInterval: TRIP_PING_MS / 2,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'You are online',
      notificationBody: 'Your co-op can see where you are until you go offline.',
      notificationColor: colors.ink,
    },
  }).then(
    () => true,
    () => false,
  );

export async function stopLocationTask() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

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

async function report(fixes) {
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

// At module scope, because the system may start the app for this alone, with no views or socket.
TaskManager.defineTask(TASK, async ({ data, error }) => {
  if (error) await refreshAccess();
  else if (data.locations.length > 0) await report(fixesOf(data.locations));
  if (!(await readShift())) await stopLocationTask();
});
