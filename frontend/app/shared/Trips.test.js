import { act, screen } from '@testing-library/react-native';
import { rideReceived } from '../../store/ride/slice';
import { aRide } from '../../test/fixtures';
import { aCompletedRide } from '../../test/liveRide';
import { advance, currentRoute, press, renderScreen, SETTLE_MS } from '../../test/render';
import { NO_ANSWER, NO_CONNECTION, server } from '../../test/server';
import { Trips } from './Trips';

test('a trip shows its date, route, fare and status, and opens its receipt', async () => {
  server.on('GET /rides', [aCompletedRide({ endedAt: '2026-03-02T11:30:00Z' })]);
  await renderScreen(Trips);
  expect(screen.getByRole('button')).toHaveTextContent(
    /2 Mar 2026, 12:30.*Market Square.*City Park.*Completed.*€10\.00/,
  );
  await press('City Park');
  expect(currentRoute()).toEqual({ name: 'Receipt', params: { rideId: 'ride-1' } });
});

test('free, unpaid and driven trips say so', async () => {
  server.on('GET /rides', [
    aRide({ id: 'a', status: 'no_driver', amountDue: 0 }),
    aCompletedRide({ id: 'b', status: 'cancelled', amountDue: 300, paymentStatus: 'failed' }),
    aCompletedRide({ id: 'c', driverId: 'rider-1', pickupLabel: null }),
  ]);
  await renderScreen(Trips);
  const [free, unpaid, driven] = screen.getAllByRole('button');
  expect(free).toHaveTextContent(/No driver.*Not charged/);
  expect(unpaid).toHaveTextContent(/Cancelled.*Unpaid.*€3\.00/);
  expect(driven).toHaveTextContent(/You drove.*Deleted place/);
});

test('it spins while loading', async () => {
  server.on('GET /rides', NO_ANSWER);
  await renderScreen(Trips);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('it recovers from an error, starts empty and lists a ride once it has ended', async () => {
  server.on('GET /rides', NO_CONNECTION);
  const { store } = await renderScreen(Trips);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  server.on('GET /rides', []);
  await press('Retry');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();

  server.on('GET /rides', [aCompletedRide()]);
  act(() => void store.dispatch(rideReceived(aCompletedRide())));
  await advance(SETTLE_MS);
  expect(screen.getByText('City Park')).toBeOnTheScreen();
});
