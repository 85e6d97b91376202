import { isAnyOf } from '@reduxjs/toolkit';
import { request } from '../services/api';
import { announceTakenOver } from '../services/driverAlerts';
import { flushPings } from '../services/pings/report';
import { isTakenOver } from '../services/pings/shift';
import {
  handedOver,
  selectDrivingHere,
  selectHandover,
  startedDrivingHere,
  stoppedDrivingHere,
} from './device';
import { pingAnswered } from './realtimeActions';
import { selectUser, userUpdated } from './session';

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
