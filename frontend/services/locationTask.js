import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { TRIP_PING_MS } from '../../common/rules.js';
import { colors } from '../theme';
import { toFix } from '../utils/fix';
import { isInFront } from './deviceAlerts';
import {
  announceOffer,
  announceRideEnded,
  announceSetOffline,
  announceUnsentTaps,
} from './driverAlerts';
import { PRECISE } from './gpsPrecision';
import { noteFixes, refreshAccess } from './location';
import { backlog } from './pings/backlog';
import { reportFixes } from './pings/report';
import { readShift, writeShift } from './pings/shift';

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

/** What the store would do with a ping's reply, for when the task runs without one. */
async function followReply({ offer, ride, online }) {
  const shift = await readShift();
  if (!shift) return;
  if (offer) await announceOffer(offer);
  if (shift.finished && ride) await announceUnsentTaps();
  if (shift.rideId && !ride) {
    await backlog.clear(shift.userId);
    if (!shift.finished) await announceRideEnded();
  }
  if (!online && !ride) {
    await writeShift(null);
    await announceSetOffline();
  } else if (shift.rideId !== (ride?.id ?? null)) {
    await writeShift({ userId: shift.userId, rideId: ride?.id ?? null });
  }
}

async function report(fixes) {
  noteFixes(fixes);
  try {
    const reply = await reportFixes(fixes, { overSocket: isInFront() });
    if (reply) await followReply(reply);
  } catch (error) {
    // Any other failure is the network's, and the next fix tries again.
    if (error.status === 401) await writeShift(null);
  }
}

// At module scope, because the system may start the app for this alone, with no views or socket.
TaskManager.defineTask(TASK, async ({ data, error }) => {
  if (error) await refreshAccess();
  else if (data.locations.length > 0) await report(data.locations.map(toFix));
  if (!(await readShift())) await stopLocationTask();
});
