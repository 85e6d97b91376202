import { screen } from '@testing-library/react-native';
import { anAcceptedRide } from '../../test/liveRide';
import { press } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { server } from '../../test/server';

// Opens the app as a browser does whose address is that of the quote.
jest.mock('./linking', () => ({
  linkingFrom: (root) => ({
    ...jest.requireActual('./linking').linkingFrom(root),
    prefixes: ['https://rides.example.org'],
    getInitialURL: () => 'https://rides.example.org/app/quote',
  }),
}));

test('an address opens its screen', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Request' })).toBeOnTheScreen();
});

test('during a ride, only its own screens can cover it', async () => {
  const ride = anAcceptedRide({ status: 'in_progress' });
  server.on('GET /rides/active', ride);
  await renderApp({ state: { ride: { current: ride } } });
  expect(screen.queryByRole('button', { name: 'Request' })).toBeNull();

  await press('Change destination');
  expect(screen.getByText('New destination')).toBeOnTheScreen();
});
