import { isAnyOf } from '@reduxjs/toolkit';
import { RIDE, statusForRider } from '../../../common/rides.js';
import { MINUTE, SECOND } from '../../../common/rules.js';
import { Notifier } from '../../services/alerts/Notifier';
import { serverNow } from '../../services/server/clock';
import { firstName, formatVehicle } from '../../utils/format';
import { selectUser } from '../account/slice';
import { appForegrounded, appLeft } from '../connection/slice';
import { partIn, rideReceived, selectRide } from './slice';
import { driverLocated, selectDriverLocation } from './tracking';

const ID = 'car-due';
const AHEAD_MS = MINUTE;
const SOONEST_MS = 5 * SECOND;
/** The estimate moves with every ping, and a smaller change is not worth a new notice. */
const TOLERANCE_MS = 20 * SECOND;

/** When the rider's car is expected at the pickup, on the server's clock, or null. */
function carDueAt(state) {
  const ride = selectRide(state);
  if (!ride || partIn(ride, selectUser(state)?.id) !== 'rider') return null;
  const { ts, etaMin } = selectDriverLocation(state) ?? {};
  return statusForRider(ride) === RIDE.accepted && etaMin != null ? ts + etaMin * MINUTE : null;
}

const reminderFor = ({ driver }) => ({
  id: ID,
  urgent: true,
  title: `${firstName(driver.name)} should be there in about a minute`,
  body: `This is an estimate. Open the app to see the ${formatVehicle(driver)}.`,
});

/** An app in a pocket may hear nothing more, so it leaves a notice for when the car is nearly due. */
export function listenForArrivalReminder({ listen, getState }) {
  let isAway = false;
  let remindAt = null;

  function update() {
    const dueAt = isAway && carDueAt(getState());
    if (!dueAt) {
      if (remindAt) Notifier.withdraw(ID);
      remindAt = null;
      return;
    }
    const now = serverNow();
    const wanted = dueAt - AHEAD_MS;
    const wasShown = remindAt && remindAt <= now && wanted < now + AHEAD_MS;
    if (wasShown || Math.abs(wanted - remindAt) < TOLERANCE_MS) return;
    remindAt = Math.max(wanted, now + SOONEST_MS);
    Notifier.notifyLater(reminderFor(selectRide(getState())), remindAt - now);
  }

  listen({
    matcher: isAnyOf(appLeft, appForegrounded, driverLocated, rideReceived),
    effect(action) {
      if (isAnyOf(appLeft, appForegrounded)(action)) isAway = appLeft.match(action);
      update();
    },
  });
}
