import { EVENT } from '../../../common/events.js';
import { isActive } from '../../../common/rides.js';
import { noteServerTime } from '../../services/server/clock';
import {
  closeSocket,
  isSocketConnected,
  openSocket,
  reconnectSocket,
} from '../../services/server/socket';
import { refreshUser } from '../account/endpoints';
import { selectUser, signedOut, userUpdated } from '../account/slice';
import { fetchRide, resync } from '../ride/resync';
import { rideReceived, routeReceived, selectRide } from '../ride/slice';
import { driverLocated } from '../ride/tracking';
import { offerClosed, offerReceived, socketConnected, socketDisconnected } from './events';
import { appForegrounded, selectOnline } from './slice';

const RESYNC_RETRY_MS = 5000;
/** An event is lost for good if a server dies between storing a change and announcing it. */
const RIDE_CHECK_MS = 30_000;

function socketHandlers(dispatch) {
  const relay = (action) => (payload) => {
    if (payload.serverTime) noteServerTime(payload.serverTime);
    dispatch(action(payload));
  };
  return {
    connect: () => dispatch(socketConnected()),
    disconnect: () => dispatch(socketDisconnected()),
    [EVENT.ride]: relay(rideReceived),
    [EVENT.route]: relay(routeReceived),
    [EVENT.driverLocation]: relay(driverLocated),
    [EVENT.offer]: relay(offerReceived),
    [EVENT.offerClosed]: relay(offerClosed),
    [EVENT.account]: relay(userUpdated),
    [EVENT.signedOut]: () => dispatch(signedOut()),
  };
}

/** Keeps a socket open while someone is signed in, and re-syncs whenever it may have missed news. */
export function realtimeMiddleware({ dispatch, getState }) {
  let openFor;
  let retryTimer;
  let checkTimer = null;

  async function catchUp() {
    const userId = openFor;
    const done = await dispatch(resync());
    if (openFor !== userId) return;
    clearTimeout(retryTimer);
    // Without a socket, its return is the next try.
    if (!done && isSocketConnected()) retryTimer = setTimeout(catchUp, RESYNC_RETRY_MS);
  }

  function followSession() {
    const userId = selectUser(getState())?.id;
    if (userId === openFor) return;
    openFor = userId;
    clearTimeout(retryTimer);
    if (userId) openSocket(socketHandlers(dispatch));
    else closeSocket();
  }

  function watchActiveRide() {
    const state = getState();
    if (isActive(selectRide(state)) && selectOnline(state)) {
      checkTimer ??= setInterval(() => dispatch(fetchRide()), RIDE_CHECK_MS);
    } else {
      clearInterval(checkTimer);
      checkTimer = null;
    }
  }

  return (next) => (action) => {
    const wasOnline = selectOnline(getState());
    const result = next(action);
    followSession();
    watchActiveRide();
    if (!openFor) return result;

    if (socketConnected.match(action)) {
      dispatch(refreshUser());
      catchUp();
    } else if (appForegrounded.match(action)) {
      if (!isSocketConnected()) reconnectSocket();
      catchUp();
    } else if (!wasOnline && selectOnline(getState())) {
      reconnectSocket();
    }
    return result;
  };
}
