import { fireEvent, screen } from '@testing-library/react-native';
import { CurrentRide } from '../app/shared/CurrentRide';
import { fakeSocket } from './fakeSocket';
import { advance, renderScreen, SETTLE_MS } from './render';
import { server } from './server';

export async function pickCard(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advance(SETTLE_MS);
}

export async function serverSends(event, payload) {
  await fakeSocket.serverEmits(event, payload);
  await advance(SETTLE_MS);
}

/** Shows the screen of a ride, with the socket connected. */
export async function renderRide(ride, options) {
  server.on('GET /rides/active', ride);
  const rendered = await renderScreen(CurrentRide, {
    state: { ride: { current: ride } },
    ...options,
  });
  rendered.store.dispatch({ type: 'started' });
  await fakeSocket.accept();
  await advance(SETTLE_MS);
  return rendered;
}
