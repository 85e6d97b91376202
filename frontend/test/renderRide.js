import { fireEvent, screen } from '@testing-library/react-native';
import { CurrentRide } from '../app/shared/CurrentRide';
import { fakeSocket } from './fakeSocket';
import { advance, renderScreen } from './render';
import { server } from './server';

const SETTLE_MS = 50;

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(SETTLE_MS);
}

export async function serverSends(event, payload) {
  await fakeSocket.serverEmits(event, payload);
  await advance(SETTLE_MS);
}

/** Shows the screen of a ride, with the socket connected. */
export async function renderRide(ride, { Screen = CurrentRide, ...options } = {}) {
  server.on('GET /rides/active', ride);
  const rendered = await renderScreen(Screen, { state: { ride: { current: ride } }, ...options });
  rendered.store.dispatch({ type: 'started' });
  await fakeSocket.accept();
  await advance(SETTLE_MS);
  return rendered;
}
