import { SECOND } from '../../../common/rules.js';
import { isInFront } from '../alerts/deviceAlerts';
import { announceTrouble } from '../alerts/driverAlerts';
import {
  getLocationState,
  noteFrontOnly,
  subscribeToLocation,
  troubleOf,
  watchPosition,
} from '../location';
import { isLocationTaskRunning, startLocationTask, stopLocationTask } from './backgroundTask';
import { reportFromScreen } from './pings';
import { writeShift } from './savedShift';

const TASK_CHECK_MS = 10 * SECOND;

let stopFollowing = null;
let taskChanges = Promise.resolve();

/** The task reads the real GPS, so it stays off while another source stands in for that. */
const suitsTask = ({ permission, switchedOff, replaced }) =>
  permission === 'granted' && !switchedOff && !replaced;

/** Changes run one at a time, so that a quick online and offline cannot leave the task running. */
export function updateTask() {
  taskChanges = taskChanges
    .then(async () => {
      if (stopFollowing && suitsTask(getLocationState())) {
        noteFrontOnly(!(await startLocationTask()));
      } else if (!stopFollowing || getLocationState().replaced) {
        await stopLocationTask();
      }
    })
    .catch((error) => console.warn('Could not stop background location:', error.message));
}

/** On iOS, Expo drops its tasks if a launch in the background fails, and tells nobody. */
async function restoreLostTask() {
  if (isInFront() && !getLocationState().frontOnly && !(await isLocationTaskRunning()))
    updateTask();
}

function followLocation() {
  let before = getLocationState();
  const unsubscribe = subscribeToLocation((state) => {
    const trouble = troubleOf(state);
    if (trouble && trouble !== troubleOf(before)) announceTrouble(trouble);
    if (suitsTask(state) !== suitsTask(before)) updateTask();
    before = state;
  });
  const unwatch = watchPosition(reportFromScreen);
  const taskCheck = setInterval(restoreLostTask, TASK_CHECK_MS);
  return () => {
    clearInterval(taskCheck);
    unwatch();
    unsubscribe();
  };
}

/** Starts, changes or (given null) ends the sharing of a driver's position. */
export function shareLocation(shift) {
  writeShift(shift);
  if (shift && stopFollowing) return;
  stopFollowing?.();
  stopFollowing = shift && followLocation();
  updateTask();
}
