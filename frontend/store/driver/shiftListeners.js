import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { REHYDRATE } from 'redux-persist';
import { RIDE } from '../../../common/rides.js';
import { backlog } from '../../services/shift/backlog';
import { onPingReply, pingNow } from '../../services/shift/pings';
import { isTakenOver } from '../../services/shift/savedShift';
import { shareLocation, updateTask } from '../../services/shift/sharing';
import { refreshUser } from '../account/endpoints';
import { selectUser, signedOut } from '../account/slice';
import { offerReceived, pingAnswered, resynced, socketConnected } from '../connection/events';
import { appForegrounded } from '../connection/slice';
import { resync } from '../ride/resync';
import { rideReceived } from '../ride/slice';
import { selectDrivingHere, selectHandover, stoppedDrivingHere } from './device';
import { selectDrivenRide, selectDriverOnline, selectOnShift } from './endpoints';
import { fetchOffer } from './offer';
import { selectMyTaps, selectTappedRide } from './taps';

/** A ride's pings always count, even for a driver who was suspended during it. */
const selectShift = createSelector(
  [
    (state) => selectUser(state)?.id,
    selectOnShift,
    selectDrivingHere,
    selectTappedRide,
    selectMyTaps,
    selectHandover,
  ],
  (userId, onShift, drivingHere, ride, taps, handover) =>
    onShift && drivingHere
      ? {
          userId,
          rideId: ride?.id ?? null,
          finished: ride?.status === RIDE.completed,
          taps,
          handover,
        }
      : null,
);

/** Shares the driver's position exactly while they are online or on a ride, on this device. */
export function shiftMiddleware({ dispatch, getState }) {
  let shift;
  let rehydrated = false;

  // In a pocket the socket may be asleep, and a ping's reply is the only news.
  onPingReply(({ offer, ride, online, handovers }) => {
    if (!shift) return;
    if (offer) dispatch(offerReceived(offer));
    if (ride) dispatch(rideReceived(ride));
    else if (selectDrivenRide(getState())) dispatch(resync());
    if (online !== selectDriverOnline(getState()) || isTakenOver(shift?.handover, handovers)) {
      dispatch(refreshUser());
    }
    dispatch(pingAnswered());
  });

  function followShift() {
    const before = shift;
    const after = selectShift(getState());
    if (shallowEqual(before, after)) return;
    shift = after;
    const rideLeft = before?.rideId && before.rideId !== after?.rideId;
    // When it is the sign-in that ended, the pings wait for the next one.
    if (rideLeft && selectUser(getState())) backlog.clear(before.userId);
    shareLocation(after);
    if (after && after.rideId !== before?.rideId) pingNow();
  }

  return (next) => (action) => {
    const user = selectUser(getState());
    const leavesNothingToSend = selectMyTaps(getState()).length === 0;
    const result = next(action);
    rehydrated ||= action.type === REHYDRATE;
    // Until the saved state is back, a driver in mid-trip looks signed out.
    if (!user && !selectUser(getState()) && !rehydrated) return result;

    followShift();
    if (selectDrivingHere(getState()) && !selectOnShift(getState())) dispatch(stoppedDrivingHere());
    const choseToLeave = user && signedOut.match(action) && action.payload.explicit;
    if (choseToLeave && leavesNothingToSend) backlog.clear(user.id);
    if (!shift) return result;

    if (socketConnected.match(action)) pingNow();
    // Android drops the task's notice with the process, and restores it only from the screen.
    if (appForegrounded.match(action)) updateTask();
    if (resynced.match(action) && !shift.rideId) dispatch(fetchOffer());
    return result;
  };
}
