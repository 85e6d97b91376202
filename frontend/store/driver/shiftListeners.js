import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { legOf, RIDE } from '../../../common/rides.js';
import { connectShift, isTakenOver } from '../../services/shift';
import { refreshUser } from '../account/endpoints';
import { selectUser, signedIn, signedOut, userUpdated } from '../account/slice';
import { offerReceived, pingAnswered, resynced, socketConnected } from '../connection/events';
import { appForegrounded, connectionChanged } from '../connection/slice';
import { selectRestored } from '../persistence';
import { resync } from '../ride/resync';
import { rideReceived, selectRide } from '../ride/slice';
import { isRehydration } from '../watch';
import {
  handedOver,
  selectDrivingHere,
  selectHandover,
  startedDrivingHere,
  stoppedDrivingHere,
} from './device';
import { selectDrivenRide, selectDriverOnline, selectOnShift } from './selectors';
import { fetchOffer } from './offer';
import {
  queueTap,
  selectMyTaps,
  selectTappedRide,
  tapDelivered,
  tapQueued,
  tapsDropped,
} from './taps';

/**
 * What `services/shift` shares the position for, or null. A ride's pings always count, even for a
 * driver who was suspended during it.
 */
const selectShift = createSelector(
  [
    (state) => selectOnShift(state) && selectDrivingHere(state),
    (state) => selectUser(state)?.id,
    (state) => selectTappedRide(state)?.id ?? null,
    (state) => legOf(selectTappedRide(state)) === 'drop',
    (state) => selectTappedRide(state)?.status === RIDE.completed,
    selectMyTaps,
    selectHandover,
  ],
  (sharing, userId, rideId, started, finished, taps, handover) =>
    sharing ? { userId, rideId, started, finished, taps, handover } : null,
);

/** The ride whose pings must stay on the phone. It may have ended, if its taps are still unsent. */
const selectRideOwedPings = (state) => selectMyTaps(state)[0]?.rideId ?? selectShift(state)?.rideId;

/** A trip that someone else ended under the driver is completed now, so that it can be priced. */
function completeEndedTrip(_action, { dispatch, getState, getOriginalState }) {
  const before = getOriginalState();
  const driven = selectTappedRide(before);
  const ride = selectRide(getState());
  if (driven?.status !== RIDE.inProgress || driven.id !== ride?.id) return;
  const endedByOthers = ride.status === RIDE.cancelled || ride.endReason;
  if (endedByOthers && selectDrivingHere(before)) dispatch(queueTap(driven, 'complete'));
}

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
      dispatch(tapsDropped(tap));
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

  listen({ actionCreator: rideReceived, effect: completeEndedTrip });
  listen({ matcher: mayLetTapsThrough, effect: shift.sendTaps });
  listen({
    predicate: (action, state) => mayChangeDevice(action) && selectDrivingHere(state),
    effect: shift.claimDevice,
  });

  watch(
    // Until the saved state is back, a driver in mid-trip looks signed out.
    (state) => (selectUser(state) || selectRestored(state) ? selectShift(state) : undefined),
    (after, before) => {
      shift.share(after);
      if (after && after.rideId !== before?.rideId) shift.pingNow();
    },
  );
  watch(selectRideOwedPings, (rideId, before) => {
    // When it is the sign-in that ended, the pings wait for the next one.
    const user = selectUser(getState());
    if (before && !rideId && user) shift.forgetPings(user.id);
  });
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
