import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { TRIP_PING_MS } from '../../../common/rules.js';
import { colors } from '../../theme';
import { refreshAccess } from '../location';
import { fixesOf } from '../location/gpsClock';
import { PRECISE } from '../location/gpsPrecision';
import { reportFromBackground } from './backgroundReport';
import { readShift } from './savedShift';
import { cancelSilenceAlarm, putOffSilenceAlarm } from './silenceAlarm';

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
    () => putOffSilenceAlarm().then(() => true),
    () => false,
  );

export const isLocationTaskRunning = () => Location.hasStartedLocationUpdatesAsync(TASK);

export async function stopLocationTask() {
  if (await isLocationTaskRunning()) await Location.stopLocationUpdatesAsync(TASK);
  await cancelSilenceAlarm();
}

// At module scope, because the system may start the app for this alone, with no views or socket.
TaskManager.defineTask(TASK, async ({ data, error }) => {
  if (error) await refreshAccess();
  else if (data.locations.length > 0) {
    putOffSilenceAlarm();
    await reportFromBackground(fixesOf(data.locations));
  }
  if (!(await readShift())) await stopLocationTask();
});
