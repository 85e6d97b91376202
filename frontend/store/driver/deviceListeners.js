import { isAnyOf } from '@reduxjs/toolkit';
import { announceTakenOver } from '../../services/alerts/driverAlerts';
import { request } from '../../services/server/api';
import { flushPings } from '../../services/shift/pings';
import { isTakenOver } from '../../services/shift/savedShift';
import { selectUser, userUpdated } from '../account/slice';
import { pingAnswered } from '../connection/events';
import {
  handedOver,
  selectDrivingHere,
  selectHandover,
  startedDrivingHere,
  stoppedDrivingHere,
} from './device';

// The user is read again at each start, reconnect and return to the foreground.
const isWorthATry = isAnyOf(startedDrivingHere, userUpdated, pingAnswered);

/** Tells the server that this device is in the car, and gives way when another says so later. */
export function deviceMiddleware({ dispatch, getState }) {
  let busy = false;

  const mustGiveWay = () =>
    isTakenOver(selectHandover(getState()), selectUser(getState())?.driver?.handovers);

  async function agreeWithServer() {
    if (selectHandover(getState()) === null) {
      const { handovers } = await request({ url: '/driver/device', method: 'PUT' });
      if (selectDrivingHere(getState())) dispatch(handedOver(handovers));
    }
    // What it gathered without signal still belongs to the trip.
    if (mustGiveWay()) await flushPings(selectUser(getState()).id);
    if (!mustGiveWay()) return;
    dispatch(stoppedDrivingHere());
    announceTakenOver();
  }

  return (next) => (action) => {
    const result = next(action);
    if (!busy && isWorthATry(action) && selectDrivingHere(getState())) {
      busy = true;
      // After a failure it goes on sharing, and tries again with the next news.
      agreeWithServer()
        .catch(() => {})
        .finally(() => (busy = false));
    }
    return result;
  };
}
