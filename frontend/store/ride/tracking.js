import { createSlice } from '@reduxjs/toolkit';
import { legOf } from '../../../common/rides.js';
import { socketConnected, socketDisconnected } from '../connection/events';
import { routeReceived, selectRide } from './slice';

// The shown minutes hold until the estimate is well clear of them, most of all upwards.
const ETA_FALLS_AFTER = 0.6;
const ETA_RISES_AFTER = 1;

function steadyEta(shown, minutes) {
  if (minutes == null) return shown;
  const holds =
    shown !== null && minutes > shown - ETA_FALLS_AFTER && minutes < shown + ETA_RISES_AFTER;
  return holds ? shown : Math.max(1, Math.round(minutes));
}

/** What changes with every ping. It is never written to storage. */
const slice = createSlice({
  name: 'tracking',
  initialState: { location: null, eta: null, connected: false },
  reducers: {
    driverLocated(state, { payload: location }) {
      if (location.ts < state.location?.ts) return;
      state.location = location;
      state.eta = steadyEta(state.eta, location.etaMin);
    },
    trackingCleared(state) {
      state.location = null;
      state.eta = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(routeReceived, (state, { payload: route }) => {
        if (route.id !== state.location?.routeId) state.eta = steadyEta(state.eta, route.minutes);
      })
      .addCase(socketConnected, (state) => {
        state.connected = true;
      })
      .addCase(socketDisconnected, (state) => {
        state.connected = false;
      }),
});

export const trackingReducer = slice.reducer;
export const { driverLocated, trackingCleared } = slice.actions;

export const selectDriverLocation = (state) => state.tracking.location;
export const selectSocketConnected = (state) => state.tracking.connected;

export function selectRoute({ ride: { route, current } }) {
  return route && route.rideId === current?.id ? route : null;
}

/** Null in the moment between Start and the route to the drop-off. */
export function selectLegRoute(state) {
  const route = selectRoute(state);
  return route && route.leg === legOf(selectRide(state)) ? route : null;
}

/** Whole minutes to the end of the leg, or null. */
export const selectEta = (state) => (selectLegRoute(state) ? state.tracking.eta : null);
