import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { RIDE } from '../../common/rides.js';
import { renewLocationTask, shareLocation } from '../services/locationSharing';
import { backlog } from '../services/pings/backlog';
import { onPingReply, pingNow } from '../services/pings/report';
import { refreshUser } from './account';
import { appForegrounded } from './connection';
import { selectDrivenRide, selectDriverOnline } from './driver';
import { fetchOffer } from './offer';
import { offerReceived, resynced, socketConnected } from './realtimeActions';
import { resync } from './resync';
import { rideReceived } from './ride';
import { selectUser, signedOut } from './session';
import { selectTappedRide } from './taps';

/** A ride's pings always count, even for a driver who was suspended during it. */
const selectShift = createSelector(
  [(state) => selectUser(state)?.id, selectDriverOnline, selectTappedRide],
  (userId, online, ride) =>
    online || ride
      ? { userId, rideId: ride?.id ?? null, finished: ride?.status === RIDE.completed }
      : null,
);

/** Shares the driver's position exactly while they are online or on a ride. */
export function shiftMiddleware({ dispatch, getState }) {
  let shift;

  // In a pocket the socket may be asleep, and a ping's reply is the only news.
  onPingReply(({ offer, ride, online }) => {
    if (!shift) return;
    if (offer) dispatch(offerReceived(offer));
    if (ride) dispatch(rideReceived(ride));
    else if (selectDrivenRide(getState())) dispatch(resync());
    if (online !== selectDriverOnline(getState())) dispatch(refreshUser());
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
  }

  return (next) => (action) => {
    const user = selectUser(getState());
    const result = next(action);
    // Until the saved state is back, a driver in mid-trip looks signed out.
    if (!user && !selectUser(getState()) && !getState()._persist?.rehydrated) return result;

    followShift();
    if (signedOut.match(action) && action.payload.explicit && user) backlog.clear(user.id);
    if (!shift) return result;

    if (socketConnected.match(action)) pingNow();
    if (appForegrounded.match(action)) renewLocationTask();
    if (resynced.match(action) && !shift.rideId) dispatch(fetchOffer());
    return result;
  };
}
