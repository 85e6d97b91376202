// First, because the system may start the app for the shift’s background task alone.
import './services/shift';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { followReleases } from './services/releases';
import { createStore } from './store';
import { selectOffer } from './store/driver/offer';
import { selectRestored, startPersisting } from './store/persistence';
import { selectRide } from './store/ride/slice';

const isIdle = (state) => selectRestored(state) && !selectRide(state) && !selectOffer(state);

let running;

/** Not before the first view: a start in the background needs neither a store nor its socket. */
function startOnce() {
  if (!running) {
    const store = createStore();
    running = { store, persistor: startPersisting(store) };
    followReleases(() => isIdle(store.getState()));
  }
  return running;
}

registerRootComponent(() => <App {...startOnce()} />);
