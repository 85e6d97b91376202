import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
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

/** Saved on the device. */
const PERSISTED = [
  'session',
  'booking',
  'ride',
  'lastSeen',
  'device',
  'taps',
  'locationPrompt',
  'demo',
];
/** Taps are work not yet sent, which waits for the same person to sign in again. */
const KEPT_AT_SIGN_OUT = ['taps', 'connection', api.reducerPath];

const appReducer = combineReducers(reducers);

function forgettingReducer(state, action) {
  if (!signedOut.match(action)) return appReducer(state, action);
  return appReducer(Object.fromEntries(KEPT_AT_SIGN_OUT.map((key) => [key, state[key]])), action);
}

const persistence = {
  key: 'app',
  storage: AsyncStorage,
  whitelist: PERSISTED,
  // The default gives up after 5 s and then overwrites what was saved, queued taps included.
  timeout: 0,
  // The default merge would drop fields that a newer version of the app adds to a slice.
  stateReconciler: autoMergeLevel2,
};

export const createStore = (preloadedState) =>
  configureStore({
    reducer: persistReducer(persistence, forgettingReducer),
    preloadedState,
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
      }).concat(middleware),
  });
