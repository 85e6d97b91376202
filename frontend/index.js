// First, because the system may start the app for the shift’s background task alone.
import './services/shift';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createStore } from './store';
import { startPersisting } from './store/persistence';

let running;

/** Not before the first view: a start in the background needs neither a store nor its socket. */
function startOnce() {
  if (!running) {
    const store = createStore();
    running = { store, persistor: startPersisting(store) };
  }
  return running;
}

registerRootComponent(() => <App {...startOnce()} />);
