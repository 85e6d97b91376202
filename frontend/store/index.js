import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import { accountMiddleware } from './account/endpoints';
import { locationPromptReducer } from './account/locationPrompt';
import { sessionReducer, signedOut } from './account/slice';
import { api } from './api';
import { bookingReducer } from './booking/slice';
import { realtimeMiddleware } from './connection/listeners';
import { connectionReducer } from './connection/slice';
import { demoMiddleware, demoReducer } from './demo/slice';
import { driverAlertMiddleware } from './driver/alertListeners';
import { deviceReducer } from './driver/device';
import { deviceMiddleware } from './driver/deviceListeners';
import { offerReducer } from './driver/offer';
import { shiftMiddleware } from './driver/shiftListeners';
import { tapMiddleware } from './driver/tapListeners';
import { tapsReducer } from './driver/taps';
import { persisted } from './persistence';
import { lastSeenMiddleware, lastSeenReducer } from './ride/lastSeen';
import { rideMiddleware } from './ride/listeners';
import { rideReducer } from './ride/slice';
import { trackingReducer } from './ride/tracking';

const reducers = {
  [api.reducerPath]: api.reducer,
  session: sessionReducer,
  connection: connectionReducer,
  booking: bookingReducer,
  ride: rideReducer,
  tracking: trackingReducer,
  lastSeen: lastSeenReducer,
  locationPrompt: locationPromptReducer,
  device: deviceReducer,
  offer: offerReducer,
  taps: tapsReducer,
  demo: demoReducer,
};

const middleware = [
  api.middleware,
  accountMiddleware,
  rideMiddleware,
  lastSeenMiddleware,
  realtimeMiddleware,
  shiftMiddleware,
  deviceMiddleware,
  tapMiddleware,
  driverAlertMiddleware,
  demoMiddleware,
];

/** Taps are work not yet sent, which waits for the same person to sign in again. */
const KEPT_AT_SIGN_OUT = ['taps', 'connection', api.reducerPath];

const appReducer = combineReducers(reducers);

function forgettingReducer(state, action) {
  if (!signedOut.match(action)) return appReducer(state, action);
  return appReducer(Object.fromEntries(KEPT_AT_SIGN_OUT.map((key) => [key, state[key]])), action);
}

export const createStore = (preloadedState) =>
  configureStore({
    reducer: persisted(forgettingReducer),
    preloadedState,
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
      }).concat(middleware),
  });
