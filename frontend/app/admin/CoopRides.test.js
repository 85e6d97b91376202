import { fireEvent, screen } from '@testing-library/react-native';
import { fill, renderAsAdmin } from '../../test/coop';
import { aCompletedRide, anAcceptedRide } from '../../test/liveRide';
import { advance, press } from '../../test/render';
import { NO_CONNECTION, server } from '../../test/server';
import { CoopRide } from './CoopRide';
import { CoopRides } from './CoopRides';
import { FlaggedRatings } from './FlaggedRatings';

const MARKED = { needsReview: true, reviewReasons: ['complete_far'] };

/** Serves one ride. `outcomes` says how each of the admin's actions changes it. */
function serveRide(ride, outcomes = {}) {
  server.on('GET /admin/rides', () => [ride]);
  server.on('GET /rides/:id', () => ride);
  server.on('POST /admin/rides/:id/:action', ({ params }) =>
    Object.assign(ride, outcomes[params.action]),
  );
}

const openRide = () => renderAsAdmin(CoopRide, { params: { rideId: 'ride-1' } });

test('a marked ride says why, and the list follows once it is reviewed', async () => {
  serveRide(aCompletedRide(MARKED), { reviewed: { needsReview: false } });
  await renderAsAdmin(CoopRides, { screens: { CoopRide } });
  expect(screen.getByText(/completed over 300 m from the destination/)).toBeOnTheScreen();
  await press('Needs review');
  await press('Mark reviewed');
  expect(screen.getByText('Reviewed')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('City Park')).toBeOnTheScreen();
  expect(screen.queryByText('Needs review')).toBeNull();
});

test('an offline trip is shown priced, and is charged only after a question', async () => {
  const offlineTrip = { km: 5, minutes: 10, fare: 1000 };
  const undecided = { offlineTrip, amountDue: 300, amountUndecided: 700, decideBy: '2030-01-15' };
  serveRide(aCompletedRide({ ...MARKED, ...undecided }), { charge: { amountUndecided: 0 } });
  await openRide();
  expect(screen.getByText('5 km in 10 min')).toBeOnTheScreen();
  await press('Charge €7.00');
  await press('Charge the card');
  expect(server.calls('POST /admin/rides/:id/charge')[0].body).toEqual({ amount: 700 });
});

test('a reported problem shows how to reach the rider, and takes a reply', async () => {
  const problem = { from: 'rider', text: 'I left my bag', contact: 'maja@example.org' };
  serveRide(
    aCompletedRide({ ...MARKED, problems: [{ ...problem, createdAt: '2026-07-01T22:30Z' }] }),
  );
  await openRide();
  expect(screen.getByText('2 Jul 2026, 00:30 · maja@example.org')).toBeOnTheScreen();
  await press('Mark reviewed');
  fireEvent.changeText(screen.getByLabelText(/^Reply/), 'It is at our office.');
  await press('Close review');
  const [{ body }] = server.calls('POST /admin/rides/:id/reviewed');
  expect(body).toEqual({ reply: 'It is at our office.', amount: 0 });
});

test('the next page says whether the last ride was marked when it was seen', async () => {
  server.on('GET /admin/rides', ({ query: { before, limit } }) =>
    Array.from({ length: before ? 0 : limit }, (_, n) =>
      aCompletedRide({ ...MARKED, id: `r${n}` }),
    ),
  );
  await renderAsAdmin(CoopRides);
  fireEvent(screen.getAllByText('Needs review')[0], 'endReached');
  await advance(50);
  expect(server.calls('GET /admin/rides')[1].query).toMatchObject({
    before: 'r29',
    beforeMarked: true,
  });
});

const refundsSent = () => server.calls('POST /admin/rides/:id/refund').map(({ body }) => body);

test('a refund in full says that it writes off the debt too, and takes a reason', async () => {
  const partlyPaid = { paymentStatus: 'failed', amountRefundable: 1000, amountOwed: 200 };
  const adjustments = [{ id: 'a1', kind: 'refund', amount: 1000, reason: 'Detour', createdAt: 0 }];
  serveRide(aCompletedRide(partlyPaid), {
    refund: { amountRefundable: 0, amountOwed: 0, adjustments },
  });
  await openRide();
  await press('Refund');
  expect(screen.getByText(/€10\.00 can go back.*writes off the €2\.00/)).toBeOnTheScreen();
  await fill('Reason', 'Detour');
  await press('Refund in full');
  expect(refundsSent()).toEqual([{ reason: 'Detour', key: expect.any(String) }]);
  expect(screen.getByText('Detour')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /refund|write off/i })).toBeNull();
});

test('a part refund takes an amount as typed, within what was paid, and keeps its key', async () => {
  serveRide(aCompletedRide({ amountRefundable: 1000 }));
  server.on('POST /admin/rides/:id/refund', NO_CONNECTION);
  await openRide();
  await press('Refund');
  await fill('Reason', 'Detour');
  await fill('Amount', '10,01');
  await press('Refund €10.01');
  expect(screen.getByText('At most €10.00 can be refunded.')).toBeOnTheScreen();
  await fill('Amount', '1,50');
  await press('Refund €1.50');
  await advance(5000);
  await press('Refund €1.50');
  const [first, retry] = refundsSent();
  expect(first).toEqual({ amount: 150, reason: 'Detour', key: expect.any(String) });
  expect(retry).toEqual(first);
});

test('a debt is written off with a reason, and does not read as refunded', async () => {
  const unpaid = { paymentStatus: 'failed', amountCollected: 0, amountOwed: 1000 };
  serveRide(aCompletedRide(unpaid), {
    'write-off': { paymentStatus: 'voided', amountOwed: 0, amountWrittenOff: 1000 },
  });
  await openRide();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  await press('Write off');
  await fill('Reason', 'Hardship');
  await press('Write off €10.00');
  expect(server.calls('POST /admin/rides/:id/write-off')[0].body).toEqual({ reason: 'Hardship' });
  expect(screen.getAllByText('Written off')).toHaveLength(2);
  expect(screen.queryByText(/refunded/i)).toBeNull();
});

test('a ride is found by its receipt, its member or its day', async () => {
  jest.setSystemTime(new Date('2026-10-28T12:00Z'));
  serveRide(aCompletedRide());
  const asked = async () => (await advance(500), server.calls('GET /admin/rides').at(-1).query);
  const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
  await renderAsAdmin(CoopRides);
  await press('Find a ride');
  await fill('Receipt number', '#042');
  expect(await asked()).toEqual({ limit: 30, receipt: 42 });
  choose('Member');
  await fill('Member’s name or number', 'Amir ');
  expect(await asked()).toEqual({ limit: 30, member: 'Amir' });
  choose('Day');
  expect(await asked()).toEqual({ limit: 30, day: '2026-10-28' });
  await press('Previous week');
  choose('Tue 20');
  expect(await asked()).toEqual({ limit: 30, day: '2026-10-20' });
});

test('a stuck ride is ended after a question, and leaves nothing to refund', async () => {
  serveRide(anAcceptedRide(), { end: { status: 'cancelled', endReason: 'admin', amountDue: 0 } });
  await openRide();
  await press('End ride');
  expect(screen.getByText(/the rider pays nothing/)).toBeOnTheScreen();
  await press('End it now');
  expect(screen.getByText('The co-op ended this ride.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Refund|End ride/ })).toBeNull();
});

test('the apology for a second cancellation is for the rider alone', async () => {
  const ending = { status: 'cancelled', cancelledBy: 'driver', redispatched: true, amountDue: 0 };
  serveRide(anAcceptedRide(ending));
  await openRide();
  expect(screen.getByText('The second driver had to cancel.')).toBeOnTheScreen();
});

test('a flagged rating names both people and opens its ride', async () => {
  serveRide(aCompletedRide());
  server.on('GET /admin/flagged-ratings', [
    {
      id: 'rating-1',
      rideId: 'ride-1',
      stars: 2,
      comment: 'Too fast',
      createdAt: '2026-07-01T22:30Z',
      fromName: 'Maja',
      fromRole: 'rider',
      toName: 'Amir',
    },
  ]);
  await renderAsAdmin(FlaggedRatings, { screens: { CoopRide } });
  expect(screen.getByText('About Amir, driver')).toBeOnTheScreen();
  expect(screen.getByText('From Maja, rider')).toBeOnTheScreen();
  expect(screen.getByText('“Too fast”')).toBeOnTheScreen();
  await press('See ride');
  expect(server.calls('GET /rides/:id')[0].params.id).toBe('ride-1');
  expect(screen.getByText('City Park')).toBeOnTheScreen();
});
