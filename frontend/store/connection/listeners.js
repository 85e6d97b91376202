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
import { receiveMessages } from '../messages/exchange';
import { fetchRide, resync } from '../ride/resync';
import { rideReceived, routeReceived, selectRide } from '../ride/slice';
import { driverLocated } from '../ride/tracking';
import { offerClosed, offerReceived, socketConnected, socketDisconnected } from './events';
import { appForegrounded, isBackOnline, selectOnline } from './slice';

const RESYNC_RETRY_MS = 5000;
/** An event is lost for good if a server dies between storing a change and announcing it. */
const RIDE_CHECK_MS = 30_000;
const PAYMENT_CHECK_MS = 5000;

/** How often to read the ride again, while there is news of it still to come. */
function checkIntervalOf(ride) {
  if (isActive(ride)) return RIDE_CHECK_MS;
  const isBeingCharged =
    ride?.amountDue > 0 && ['pending', 'authorized'].includes(ride.paymentStatus);
  return isBeingCharged && PAYMENT_CHECK_MS;
}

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
    [EVENT.message]: (message) => dispatch(receiveMessages([message])),
    [EVENT.offer]: relay(offerReceived),
    [EVENT.offerClosed]: relay(offerClosed),
    [EVENT.account]: relay(userUpdated),
    [EVENT.signedOut]: () => dispatch(signedOut()),
  };
}

/** Keeps a socket open while someone is signed in, and re-syncs whenever it may have missed news. */
export function listenToConnection({ listen, watch, dispatch, getState }) {
  const userId = () => selectUser(getState())?.id;
  let retryTimer;
  let checkTimer;

  async function catchUp() {
    const askedFor = userId();
    const done = await dispatch(resync());
    if (userId() !== askedFor) return;
    clearTimeout(retryTimer);
    // Without a socket there is no retry, since its reconnecting catches up anyway.
    if (!done && isSocketConnected()) retryTimer = setTimeout(catchUp, RESYNC_RETRY_MS);
  }

  watch(
    (state) => selectUser(state)?.id,
    (id) => {
      clearTimeout(retryTimer);
      if (id) openSocket(socketHandlers(dispatch));
      else closeSocket();
    },
  );
  watch(
    (state) => selectOnline(state) && checkIntervalOf(selectRide(state)),
    (interval) => {
      clearInterval(checkTimer);
      if (interval) checkTimer = setInterval(() => dispatch(fetchRide()), interval);
    },
  );

  const whileSignedIn = (predicate, effect) =>
    listen({ predicate, effect: () => userId() && effect() });

  whileSignedIn(socketConnected.match, () => {
    dispatch(refreshUser());
    catchUp();
  });
  whileSignedIn(appForegrounded.match, () => {
    if (!isSocketConnected()) reconnectSocket();
    catchUp();
  });
  whileSignedIn(isBackOnline, reconnectSocket);
}
