import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DRIVER_TAPS } from '../../../common/rides.js';
import { markTap } from '../../services/shift';
import { selectUser } from '../account/slice';
import { startedDrivingHere } from './device';
import { selectDrivenRide } from './selectors';

/** Taps that the server has not confirmed: `{ userId, rideId, name, tappedAt }`, oldest first. */
const slice = createSlice({
  name: 'taps',
  initialState: { queue: [] },
  reducers: {
    tapQueued(state, { payload: tap }) {
      state.queue.push(tap);
    },
    tapDelivered(state, { payload: { rideId, name } }) {
      state.queue = state.queue.filter((tap) => tap.rideId !== rideId || tap.name !== name);
    },
    /** Drops all of a ride's taps. */
    tapsDropped(state, { payload: { rideId } }) {
      state.queue = state.queue.filter((tap) => tap.rideId !== rideId);
    },
  },
});

export const tapsReducer = slice.reducer;
export const { tapQueued, tapDelivered, tapsDropped } = slice.actions;

/** Another person's taps wait for that person to sign in again. */
export const selectMyTaps = createSelector(
  [(state) => state.taps.queue, (state) => selectUser(state)?.id],
  (queue, userId) => queue.filter((tap) => tap.userId === userId),
);

const afterTap = (ride, { name }) =>
  ride.status === DRIVER_TAPS[name].from ? { ...ride, status: DRIVER_TAPS[name].to } : ride;

/** The ride as the driver sees it, with the taps in `waiting` already applied. */
export const selectTappedRide = createSelector([selectDrivenRide, selectMyTaps], (ride, taps) => {
  if (!ride) return null;
  const waiting = taps.filter((tap) => tap.rideId === ride.id);
  return waiting.reduce(afterTap, { ...ride, waiting });
});

export const queueTap = (ride, name) => (dispatch) => {
  const queued = { userId: ride.driverId, rideId: ride.id, name, tappedAt: Date.now() };
  markTap(queued);
  dispatch(tapQueued(queued));
};

/** `name` is a key of DRIVER_TAPS. A tap that is not the ride's next step is ignored. */
export const tap = (name) => (dispatch, getState) => {
  const ride = selectTappedRide(getState());
  if (ride?.status !== DRIVER_TAPS[name].from) return;
  dispatch(queueTap(ride, name));
  dispatch(startedDrivingHere());
};
