import { act, screen } from '@testing-library/react-native';
import { standInServedTown } from '../../test/booking';
import { aCoop, aUser, PLACES } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { advance, currentRoute, press, renderScreen } from '../../test/render';
import { server } from '../../test/server';
import { Home } from './Home';

async function openHome(account) {
  await renderScreen(Home, account);
  await advance(100);
}

beforeEach(standInServedTown);

test('Home names the co-op that serves the pickup, and opens its fares', async () => {
  await openHome();
  await press(/Harbour Ride Co-op/);
  expect(currentRoute()).toEqual({ name: 'OurFares', params: { coopId: aCoop().id } });
});

test('outside every area, Home says so and draws the served areas', async () => {
  server.on('GET /coverage', { coop: null });
  await openHome();
  expect(screen.getByText('Not yet served here')).toBeOnTheScreen();
  expect(await screen.findByText(/The nearest co-op is Harbour Ride Co-op/)).toBeOnTheScreen();
  expect(screen.getByTestId('polygon')).toBeOnTheScreen();
});

test('GPS jitter does not ask the server about coverage again', async () => {
  await openHome();
  await act(() => phone.moveTo({ lat: 57.7001, lng: 11.9501 }));
  await advance(1000);
  expect(server.calls('GET /coverage')).toHaveLength(1);
});

test('an unpaid ride is a banner that leads to its receipt', async () => {
  await openHome({ user: aUser({ unpaidRide: { id: 'r0', amountOwed: 1200, currency: 'EUR' } }) });
  await press('Review and pay');
  expect(currentRoute()).toEqual({ name: 'Receipt', params: { rideId: 'r0' } });
});

test('a pickup chosen earlier is in sight, and can be cleared', async () => {
  await openHome({ state: { booking: { pickup: PLACES.station } } });
  expect(screen.getByText('Central Station')).toBeOnTheScreen();
  await press('Clear the pickup');
  expect(screen.queryByText('Central Station')).toBeNull();
  expect(server.calls('GET /coverage').at(-1).query).toEqual({ lat: 57.7, lng: 11.95 });
});

test.each([
  ['switched off', { locationOn: false, position: null }, 'Location is off'],
  ['approximate', { approximate: true }, 'Location is only approximate'],
  ['rough', { position: { ...PLACES.square, accuracy: 1500 } }, 'Location is only approximate'],
])('with location %s, Home says so and asks for a pickup', async (_what, settings, reason) => {
  Object.assign(phone, settings);
  await openHome();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  await press('Centre the map');
  expect(screen.getByText(/or type your pickup/)).toBeOnTheScreen();

  await press(/City Park/);
  expect(currentRoute()).toEqual({ name: 'Search', params: { field: 'pickup' } });
});
