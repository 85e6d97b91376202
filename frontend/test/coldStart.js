import { AppState } from 'react-native';
import { phone } from './phone';

/** The device and the network outlive the app's process. */
const SURVIVORS = Object.entries({
  '@react-native-async-storage/async-storage': require('@react-native-async-storage/async-storage'),
  'expo-secure-store': require('expo-secure-store'),
  '../services/server/api': require('../services/server/api'),
  '../services/server/clock': require('../services/server/clock'),
  './fakeSocket': require('./fakeSocket'),
  './phone': require('./phone'),
});

/** Kills the app. Whatever is required afterwards starts afresh, with only what was stored. */
function killApp() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  SURVIVORS.forEach(([name, exports]) => jest.doMock(name, () => exports));
  phone.watches.clear();
  phone.executors.clear();
}

/** Starts the app for its background task alone, as the system does: no store, views or socket. */
export function startHeadless() {
  killApp();
  phone.lock();
  require('../services/shift');
}

/** Starts the app as a tap on its icon does, and resolves to its store. */
export async function startApp() {
  killApp();
  AppState.currentState = 'active';
  const store = require('../store').createStore();
  require('../store/persistence').startPersisting(store);
  await jest.advanceTimersByTimeAsync(50);
  return store;
}
