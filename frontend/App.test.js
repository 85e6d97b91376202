import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { EVENT } from '../common/events.js';
import { MINUTE, SECOND } from '../common/rules.js';
import { readToken } from './services/server/tokenStorage';
import { createStore } from './store';
import { signOut } from './store/account/endpoints';
import { tripPlanned } from './store/booking/slice';
import { fakeSocket } from './test/fakeSocket';
import { aRide, aUser, PLACES } from './test/fixtures';
import { aLocation, anAcceptedRide, carMarker, metresToGo } from './test/liveRide';
import { advance } from './test/render';
import { renderApp, setOnline } from './test/renderApp';
import { NO_CONNECTION, refusal, server } from './test/server';

const [netInfoSettings] = NetInfo.configure.mock.lastCall;

const leaveApp = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state)));

test('NetInfo probes no address of its own', () => {
  expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('our server decides what online means, whatever Android says of the internet', async () => {
  await renderApp();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: false });
  await advance(SECOND);
  expect(screen.queryByText('No connection')).toBeNull();

  server.on('GET /health', NO_CONNECTION);
  report({ isConnected: true, isInternetReachable: true });
  await advance(SECOND);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  server.on('GET /health', {});
  await advance(2 * SECOND);
  expect(screen.queryByText('No connection')).toBeNull();
});

test('an expired token returns to Welcome', async () => {
  server.on('GET /me', refusal(401, 'signed_out', 'Sign in again.'));
  await renderApp();
  expect(screen.getByText('Co Op Rideshare')).toBeOnTheScreen();
  expect(screen.getByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(await readToken()).toBeNull();
});

test('a restart without a network stays signed in and returns to the ride', async () => {
  server.on('GET /.*', NO_CONNECTION);
  await renderApp({ state: { ride: { current: aRide() } } });
  screen.unmount();

  const { store } = await renderApp({ store: createStore() });
  expect(store.getState().ride.current.id).toBe('ride-1');
  expect(screen.getByRole('button', { name: /Cancel/ })).toBeOnTheScreen();
});

test('a rider who reopens the app without a network sees where the car last was', async () => {
  server.on('GET /.*', NO_CONNECTION);
  await renderApp({ state: { ride: { current: anAcceptedRide() } } });
  await fakeSocket.serverEmits('driver:location', aLocation(1500, { speed: 0 }));
  // No timer runs between leaving the app and its end.
  await leaveApp('inactive');
  screen.unmount();
  const reopenedAt = Date.now() + MINUTE;
  jest.clearAllTimers();
  jest.setSystemTime(reopenedAt);

  await renderApp({ store: createStore() });
  expect(screen.getByLabelText('Car, last known position')).toBeOnTheScreen();
  expect(metresToGo(carMarker().coordinate)).toBeCloseTo(1500, 0);
});

test('signing out clears the device, even when the server cannot be told', async () => {
  server.on('POST /auth/sign-out', NO_CONNECTION);
  const { store } = await renderApp();
  act(() => store.dispatch(tripPlanned({ pickup: PLACES.square })));
  await act(() => store.dispatch(signOut()));

  expect(await readToken()).toBeNull();
  expect(await AsyncStorage.getItem('persist:app')).not.toMatch(/Maja|Market Square/);
});

test('a sign-in that ends in a pocket, where Android runs no timers, clears the device', async () => {
  await renderApp({ state: { ride: { current: aRide() } } });
  await leaveApp('background');
  expect(await AsyncStorage.getItem('persist:app')).toMatch(/Maja/);

  await fakeSocket.serverEmits(EVENT.signedOut);
  expect(await AsyncStorage.getItem('persist:app')).not.toMatch(/Maja|Market Square/);
});

test('offline shows a banner, and coming back refreshes what is on screen', async () => {
  await renderApp();
  await setOnline(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  server.on('GET /me', aUser({ name: 'Mia Berg' }));
  server.on('GET /places/recent', [PLACES.park]);
  await setOnline(true);
  expect(screen.queryByText('No connection')).toBeNull();
  expect(await screen.findByText(/, Mia$/)).toBeOnTheScreen();
  expect(screen.getByText('City Park')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['rider', 0],
])('the role %s has %i Admin tabs', async (role, count) => {
  await renderApp({ user: aUser({ role }) });
  expect(screen.queryAllByLabelText('Admin')).toHaveLength(count);
});
