import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { App } from '../App';
import { startPersisting } from '../store/persistence';
import { advance, makeStore, SETTLE_MS } from './render';
import { NO_CONNECTION, server } from './server';

/** Starts the whole app. A `store` of its own, from `createStore()`, is how a test restarts it. */
export async function renderApp({ store, ...account } = {}) {
  store ??= makeStore(account);
  render(<App store={store} persistor={startPersisting(store)} />);
  await advance(SETTLE_MS);
  await advance(SETTLE_MS);
  return { store };
}

/** Tells the running app that the phone lost or regained its network. */
export async function setOnline(online) {
  server.on('GET /health', online ? {} : NO_CONNECTION);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => void report({ isConnected: online }));
  await advance(SETTLE_MS);
}
