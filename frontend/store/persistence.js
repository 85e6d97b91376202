import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

/** The slices that are saved on the device. */
const PERSISTED = [
  'session',
  'booking',
  'ride',
  'attention',
  'messages',
  'ratingDrafts',
  'lastSeen',
  'device',
  'taps',
  'locationPrompt',
  'demo',
];

const settings = {
  key: 'app',
  storage: AsyncStorage,
  whitelist: PERSISTED,
  // The default gives up after 5 s and then overwrites what was saved, queued taps included.
  timeout: 0,
  // The default merge would drop fields that a newer version of the app adds to a slice.
  stateReconciler: autoMergeLevel2,
};

export const persisted = (reducer) => persistReducer(settings, reducer);

export const selectRestored = (state) => Boolean(state._persist?.rehydrated);

/**
 * Brings back what was saved, and from then on saves each change at once. Left alone, redux-persist
 * saves on a timer, and Android stops those in the background.
 */
export function startPersisting(store) {
  const persistor = persistStore(store);
  let before = store.getState();
  store.subscribe(() => {
    const after = store.getState();
    if (PERSISTED.some((slice) => after[slice] !== before[slice])) queueMicrotask(persistor.flush);
    before = after;
  });
  return persistor;
}
