import { screen } from '@testing-library/react-native';
import { aDriver } from '../../test/driving';
import { aCompletedRide } from '../../test/liveRide';
import { advance, currentRoute, press, renderScreen } from '../../test/render';
import { server } from '../../test/server';
import { Earnings } from './Earnings';

const NO_TAKINGS = { total: 0, trips: 0, collected: 0, unpaid: 0, refunded: 0, writtenOff: 0 };

const someEarnings = ({ week, ...over }) => ({
  currency: 'JPY',
  timezone: 'Asia/Tokyo',
  today: { total: 0, trips: 0 },
  week: { ...NO_TAKINGS, ...week },
  trips: [],
  corrections: [],
  ...over,
});

/** Opens it at a moment, as a member of a co-op in Tokyo. */
function openAt(time) {
  jest.setSystemTime(new Date(time));
  const user = aDriver({ online: false });
  return renderScreen(Earnings, {
    user: { ...user, coop: { ...user.coop, timezone: 'Asia/Tokyo' } },
  });
}

test('it shows the week, today and each trip, dated in the co-op’s time zone', async () => {
  const endedAt = '2026-10-27T15:05:00Z';
  server.on(
    'GET /driver/earnings',
    someEarnings({
      today: { total: 1000, trips: 1 },
      week: { total: 4200, trips: 3, collected: 3200, unpaid: 1000 },
      trips: [aCompletedRide({ amount: 1000, paymentStatus: 'failed', endedAt })],
    }),
  );
  await openAt('2026-10-28T03:00Z');
  for (const text of ['¥4,200', '26 Oct – 1 Nov 2026', '28 Oct 2026, 00:05']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const figure of ['Collected: ¥3,200', 'Unpaid: ¥1,000', 'Today, 1 trip: ¥1,000']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  await press('City Park');
  expect(currentRoute()).toEqual({ name: 'Receipt', params: { rideId: 'ride-1' } });
});

test('an earlier week shows its corrections, and each leads to its ride', async () => {
  const refund = { number: 9, kind: 'refund', amount: 150, rideId: 'old', receiptNumber: 4 };
  const corrections = [{ ...refund, rideEndedAt: '2026-10-12T01:00:00Z' }];
  server.on('GET /driver/earnings', ({ query }) =>
    someEarnings(query.week === '2026-10-19' ? { corrections } : {}),
  );
  await openAt('2026-10-28T03:00Z');
  await press('Previous week');
  expect(screen.getByText('−¥150')).toBeOnTheScreen();
  await press('Receipt 4 · 12 Oct 2026, 10:00');
  expect(currentRoute()).toEqual({ name: 'Receipt', params: { rideId: 'old' } });
});

test('left open on Sunday night, it turns to the new week at the co-op’s midnight', async () => {
  server.on('GET /driver/earnings', ({ query }) =>
    someEarnings(query.week === '2026-11-01' ? { week: { total: 4200 } } : {}),
  );
  await openAt('2026-11-01T14:59:30Z');
  expect(screen.getByText('¥4,200')).toBeOnTheScreen();
  await advance(35_000);
  await advance(50);
  expect(screen.getByText('2 Nov – 8 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, 0 trips: ¥0')).toBeOnTheScreen();
  expect(screen.queryByText('¥4,200')).toBeNull();
});

test('before applying there are no earnings to ask for', async () => {
  await renderScreen(Earnings);
  expect(screen.getByText('No earnings yet')).toBeOnTheScreen();
  expect(server.calls('GET /driver/earnings')).toEqual([]);
});
