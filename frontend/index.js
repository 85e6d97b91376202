// First, because the system may start the app for this task alone.
import './services/locationTask';
import { registerRootComponent } from 'expo';
import { persistStore } from 'redux-persist';
import { App } from './App';
import { createStore } from './store';

let running;

/** Not before the first view: a start in the background needs neither a store nor its socket. */
function startOnce() {
  if (!running) {
    const store = createStore();
    running = { store, persistor: persistStore(store) };
  }
  return running;
}

registerRootComponent(() => <App {...startOnce()} />);
