import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import { listenToAccount } from './account/listeners';
import { locationPromptReducer } from './account/locationPrompt';
import { sessionReducer, signedOut } from './account/slice';
import { api } from './api';
import { bookingReducer } from './booking/slice';
import { listenToConnection } from './connection/listeners';
import { connectionReducer } from './connection/slice';
import { listenToDemo } from './demo/listeners';
import { demoReducer } from './demo/slice';
import { listenForDriverAlerts } from './driver/alertListeners';
import { deviceReducer } from './driver/device';
import { listenForGoingOffline } from './driver/goingOffline';
import { offerReducer } from './driver/offer';
import { listenToShift } from './driver/shiftListeners';
import { tapsReducer } from './driver/taps';
import { listenToMessages } from './messages/listeners';
import { messagesReducer } from './messages/slice';
import { persisted } from './persistence';
import { listenForArrivalReminder } from './ride/arrivalReminder';
import { attentionReducer } from './ride/attention';
import { checkRideNews } from './ride/checkNews';
import { lastSeenReducer } from './ride/lastSeen';
import { listenToRide } from './ride/listeners';
import { ratingDraftsReducer } from './ride/ratingDrafts';
import { rideReducer } from './ride/slice';
import { trackingReducer } from './ride/tracking';
import { watcherOf } from './watch';

const reducers = {
  [api.reducerPath]: api.reducer,
  session: sessionReducer,
  connection: connectionReducer,
  booking: bookingReducer,
  ride: rideReducer,
  attention: attentionReducer,
  messages: messagesReducer,
  ratingDrafts: ratingDraftsReducer,
  tracking: trackingReducer,
  lastSeen: lastSeenReducer,
  locationPrompt: locationPromptReducer,
  device: deviceReducer,
  offer: offerReducer,
  taps: tapsReducer,
  demo: demoReducer,
};

/** For one action, they run in this order. */
const LISTENERS = [
  listenToDemo,
  listenForDriverAlerts,
  listenToShift,
  listenForGoingOffline,
  listenToConnection,
  listenToRide,
  listenForArrivalReminder,
  listenToMessages,
  listenToAccount,
];

/** Unsent taps are kept, and are sent when the same person signs in again. */
const KEPT_AT_SIGN_OUT = ['taps', 'connection', api.reducerPath];

const appReducer = combineReducers(reducers);

function forgettingReducer(state, action) {
  if (!signedOut.match(action)) return appReducer(state, action);
  return appReducer(Object.fromEntries(KEPT_AT_SIGN_OUT.map((key) => [key, state[key]])), action);
}

export function createStore(preloadedState) {
  const { middleware, startListening: listen } = createListenerMiddleware();
  const store = configureStore({
    reducer: persisted(forgettingReducer),
    preloadedState,
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
      }).concat(api.middleware, checkRideNews, middleware),
  });
  const { dispatch, getState } = store;
  LISTENERS.forEach((start) => start({ listen, watch: watcherOf(listen), dispatch, getState }));
  return store;
}
