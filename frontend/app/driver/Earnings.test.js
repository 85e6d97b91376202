import { screen } from '@testing-library/react-native';
import { aDriver } from '../../test/driving';
import { aCompletedRide } from '../../test/liveRide';
import { currentRoute, press, renderScreen } from '../../test/render';
import { server } from '../../test/server';
import { Earnings } from './Earnings';

test('it shows the week, today and each trip, with what is unpaid', async () => {
  server.on('GET /driver/earnings', {
    currency: 'JPY',
    today: { total: 1000, trips: 1 },
    week: { start: '2026-10-26', total: 4200, trips: 3, unpaid: 1000 },
    trips: [aCompletedRide({ amount: 1000, paymentStatus: 'failed' })],
  });
  await renderScreen(Earnings, { user: aDriver({ online: false }) });
  expect(screen.getByText('¥4,200')).toBeOnTheScreen();
  expect(screen.getByText('3 trips · 26 Oct – 1 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Of which unpaid: ¥1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, 1 trip: ¥1,000')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveTextContent(/City Park.*Unpaid.*¥1,000/);
  await press('City Park');
  expect(currentRoute()).toEqual({ name: 'Receipt', params: { rideId: 'ride-1' } });
});

test('before applying there are no earnings to ask for', async () => {
  await renderScreen(Earnings);
  expect(screen.getByText('No earnings yet')).toBeOnTheScreen();
  expect(server.calls('GET /driver/earnings')).toEqual([]);
});
