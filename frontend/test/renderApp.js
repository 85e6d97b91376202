import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { App } from '../App';
import { advance, makeStore, SETTLE_MS } from './render';
import { NO_CONNECTION, server } from './server';

/** Starts the whole app. A `store` of its own, from `createStore()`, is how a test restarts it. */
export async function renderApp({ store, ...account } = {}) {
  store ??= makeStore(account);
  const persistor = persistStore(store);
  render(<App store={store} persistor={persistor} />);
  await advance(SETTLE_MS);
  await advance(SETTLE_MS);
  return { store, persistor };
}

/** Tells the running app that the phone lost or regained its network. */
export async function setOnline(online) {
  server.on('GET /health', online ? {} : NO_CONNECTION);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => void report({ isConnected: online }));
  await advance(SETTLE_MS);
}
