import { createSlice } from '@reduxjs/toolkit';
import { isActive, isTracked } from '../../../common/rides.js';

/** 'rider', 'driver', or null for a ride that is not, or no longer, the user's. */
export function partIn(ride, userId) {
  if (!userId) return null;
  if (ride.riderId === userId) return 'rider';
  return ride.driverId === userId ? 'driver' : null;
}

/** A ride leaves the screen of someone who is no longer in it, or who cancelled it for free. */
const isOverFor = (ride, part) => !part || (ride.cancelledBy === part && !ride.amountDue);

function isOutdated({ current, closed }, ride) {
  if (closed?.id === ride.id) return ride.version <= closed.version;
  if (current?.id !== ride.id) return false;
  return ride.version < current.version || (ride.version === current.version && isActive(ride));
}

function close(state, { id, version }) {
  state.closed = { id, version };
  state.current = null;
  state.route = null;
}

function routeSurvives({ current, route }, ride) {
  const driverReplaced = current?.id === ride.id && current.driverId !== ride.driverId;
  return isTracked(ride) && route?.rideId === ride.id && !(driverReplaced && current.driverId);
}

const slice = createSlice({
  name: 'ride',
  // `closed` keeps a late reply from bringing back the ride that was last on screen.
  initialState: { current: null, route: null, closed: null },
  reducers: {
    /** Takes any ride from the server. `checkRideNews` adds `meta.userId`. */
    rideReceived(state, { payload: ride, meta }) {
      if (isOutdated(state, ride)) return;
      const isCurrent = state.current?.id === ride.id;
      if (isOverFor(ride, partIn(ride, meta.userId))) {
        if (isCurrent) close(state, ride);
        return;
      }
      if (!isCurrent && !isActive(ride)) return;
      if (!routeSurvives(state, ride)) state.route = null;
      if (state.current && !isCurrent) {
        state.closed = { id: state.current.id, version: state.current.version };
      }
      state.current = ride;
    },
    rideDismissed(state) {
      if (state.current) close(state, state.current);
    },
    routeReceived(state, { payload: route }) {
      if (route.id !== state.route?.id) state.route = route;
    },
  },
});

export const rideReducer = slice.reducer;
export const { rideReceived, rideDismissed, routeReceived } = slice.actions;

export const selectRide = (state) => state.ride.current;
