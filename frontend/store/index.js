import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import { accountMiddleware } from './account';
import { api } from './api';
import { bookingReducer } from './booking';
import { connectionReducer } from './connection';
import { demoMiddleware, demoReducer } from './demo';
import { deviceReducer } from './device';
import { deviceMiddleware } from './deviceMiddleware';
import { driverAlertMiddleware } from './driverAlertMiddleware';
import { lastSeenMiddleware, lastSeenReducer } from './lastSeen';
import { locationPromptReducer } from './locationPrompt';
import { offerReducer } from './offer';
import { persisted } from './persistence';
import { realtimeMiddleware } from './realtimeMiddleware';
import { rideReducer } from './ride';
import { rideMiddleware } from './rideMiddleware';
import { sessionReducer, signedOut } from './session';
import { shiftMiddleware } from './shiftMiddleware';
import { tapMiddleware } from './tapMiddleware';
import { tapsReducer } from './taps';
import { trackingReducer } from './tracking';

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
