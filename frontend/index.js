// First, because the system may start the app for the shift’s background task alone.
import './services/shift';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';
import { followReleases } from './services/releases';
import { createStore } from './store';
import { accountApi } from './store/account/endpoints';
import { selectOffer } from './store/driver/offer';
import { selectRestored, startPersisting } from './store/persistence';
import { selectRide } from './store/ride/slice';

const isIdle = (state) => selectRestored(state) && !selectRide(state) && !selectOffer(state);

let running;

/** On a phone, not before the first view: a start in the background needs no store or socket. */
function startOnce() {
  if (!running) {
    const store = createStore();
    running = { store, persistor: startPersisting(store) };
    followReleases(() => isIdle(store.getState()));
  }
  return running;
}

// A browser never starts in the background. What the sign-in needs travels while the page is drawn.
if (Platform.OS === 'web') startOnce().store.dispatch(accountApi.util.prefetch('config'));

registerRootComponent(() => <App {...startOnce()} />);
