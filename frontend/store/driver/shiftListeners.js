import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { RIDE } from '../../../common/rides.js';
import { connectShift, isTakenOver } from '../../services/shift';
import { refreshUser } from '../account/endpoints';
import { selectUser, signedIn, signedOut, userUpdated } from '../account/slice';
import { offerReceived, pingAnswered, resynced, socketConnected } from '../connection/events';
import { appForegrounded, connectionChanged } from '../connection/slice';
import { selectRestored } from '../persistence';
import { resync } from '../ride/resync';
import { rideReceived } from '../ride/slice';
import { isRehydration } from '../watch';
import {
  handedOver,
  selectDrivingHere,
  selectHandover,
  startedDrivingHere,
  stoppedDrivingHere,
} from './device';
import { selectDrivenRide, selectDriverOnline, selectOnShift } from './endpoints';
import { fetchOffer } from './offer';
import { selectMyTaps, selectTappedRide, tapDelivered, tapQueued, tapRefused } from './taps';

/**
 * What `services/shift` shares the position for, or null. A ride's pings always count, even for a
 * driver who was suspended during it.
 */
const selectShift = createSelector(
  [
    (state) => selectOnShift(state) && selectDrivingHere(state),
    (state) => selectUser(state)?.id,
    (state) => selectTappedRide(state)?.id ?? null,
    (state) => selectTappedRide(state)?.status === RIDE.completed,
    selectMyTaps,
    selectHandover,
  ],
  (sharing, userId, rideId, finished, taps, handover) =>
    sharing ? { userId, rideId, finished, taps, handover } : null,
);

const mayLetTapsThrough = isAnyOf(
  isRehydration,
  signedIn,
  tapQueued,
  socketConnected,
  pingAnswered,
  appForegrounded,
  (action) => connectionChanged.match(action) && action.payload,
);

// The user is read again at each start, reconnect and return to the foreground.
const mayChangeDevice = isAnyOf(startedDrivingHere, userUpdated, pingAnswered);

/** In a pocket the socket may be asleep, and a ping's reply is then the only news. */
const followPingReply =
  ({ offer, ride, online, handovers }) =>
  (dispatch, getState) => {
    if (!selectShift(getState())) return;
    if (offer) dispatch(offerReceived(offer));
    if (ride) dispatch(rideReceived(ride));
    else if (selectDrivenRide(getState())) dispatch(resync());
    const takenOver = isTakenOver(selectHandover(getState()), handovers);
    if (takenOver || online !== selectDriverOnline(getState())) dispatch(refreshUser());
    dispatch(pingAnswered());
  };

const connectStore = ({ dispatch, getState }) =>
  connectShift({
    nextTap: () => selectMyTaps(getState())[0],
    device: () => ({
      userId: selectUser(getState())?.id,
      handover: selectHandover(getState()),
      handovers: selectUser(getState())?.driver?.handovers,
    }),
    onPingReply: (reply) => dispatch(followPingReply(reply)),
    onTapDelivered(tap, ride) {
      dispatch(rideReceived(ride));
      dispatch(tapDelivered(tap));
    },
    onTapRefused(tap) {
      dispatch(tapRefused(tap));
      dispatch(resync());
    },
    onHandedOver: (handover) => selectDrivingHere(getState()) && dispatch(handedOver(handover)),
    onTakenOver: () => dispatch(stoppedDrivingHere()),
  });

/** Shares the driver's position exactly while they are online or on a ride, on this device. */
export function listenToShift({ listen, watch, dispatch, getState }) {
  const shift = connectStore({ dispatch, getState });
  const whileSharing = (matches, effect) =>
    listen({
      predicate: (action, state) => matches(action) && Boolean(selectShift(state)),
      effect,
    });

  listen({ matcher: mayLetTapsThrough, effect: shift.sendTaps });
  listen({
    predicate: (action, state) => mayChangeDevice(action) && selectDrivingHere(state),
    effect: shift.claimDevice,
  });

  watch(
    // Until the saved state is back, a driver in mid-trip looks signed out.
    (state) => (selectUser(state) || selectRestored(state) ? selectShift(state) : undefined),
    (after, before) => {
      const rideLeft = before?.rideId && before.rideId !== after?.rideId;
      // When it is the sign-in that ended, the pings wait for the next one.
      if (rideLeft && selectUser(getState())) shift.forgetPings(before.userId);
      shift.share(after);
      if (after && after.rideId !== before?.rideId) shift.pingNow();
    },
  );
  listen({
    predicate: (_action, state) => selectDrivingHere(state) && !selectOnShift(state),
    effect: () => dispatch(stoppedDrivingHere()),
  });
  listen({
    actionCreator: signedOut,
    effect({ payload: { explicit } }, { getOriginalState }) {
      const user = selectUser(getOriginalState());
      const nothingToSend = selectMyTaps(getOriginalState()).length === 0;
      if (user && explicit && nothingToSend) shift.forgetPings(user.id);
    },
  });

  whileSharing(socketConnected.match, shift.pingNow);
  // Android drops the task's notice with the process, and restores it only from the screen.
  whileSharing(appForegrounded.match, shift.restartTask);
  whileSharing(resynced.match, () => !selectDrivenRide(getState()) && dispatch(fetchOffer()));
}
