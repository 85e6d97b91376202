import { fireEvent, screen } from '@testing-library/react-native';
import { fill, renderAsAdmin } from '../../test/coop';
import { aCompletedRide, anAcceptedRide } from '../../test/liveRide';
import { advance, press } from '../../test/render';
import { server } from '../../test/server';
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
  serveRide(aCompletedRide({ ...MARKED, problems: [problem] }));
  await openRide();
  expect(screen.getByText(/maja@example.org/)).toBeOnTheScreen();
  await press('Mark reviewed');
  fireEvent.changeText(screen.getByLabelText(/^Reply/), 'It is at our office.');
  await press('Close review');
  const [{ body }] = server.calls('POST /admin/rides/:id/reviewed');
  expect(body).toEqual({ reply: 'It is at our office.' });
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

test('a refund says what goes back and what is written off, and takes a reason', async () => {
  const partlyPaid = {
    paymentStatus: 'failed',
    amountDue: 1200,
    amountCollected: 1000,
    amountOwed: 200,
  };
  serveRide(aCompletedRide(partlyPaid), {
    refund: { paymentStatus: 'refunded', amountOwed: 0, refundReason: 'Detour' },
  });
  await openRide();
  await press('Refund');
  expect(screen.getByText(/€10\.00 goes back.*€2\.00 still owed is written off/)).toBeOnTheScreen();
  await fill('Reason', 'Detour');
  await press('Refund in full');
  expect(server.calls('POST /admin/rides/:id/refund')[0].body).toEqual({ reason: 'Detour' });
  expect(screen.getByText('Detour')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /refund/i })).toBeNull();
});

test('a refund that the processor has not made says so, and can be tried again', async () => {
  const ordered = {
    refundReason: 'Detour',
    amountDue: 1200,
    amountCollected: 1000,
    amountRefunded: 300,
  };
  serveRide(aCompletedRide(ordered), { refund: { paymentStatus: 'refunded' } });
  await openRide();
  expect(screen.getByText(/has not made this refund/)).toBeOnTheScreen();
  await press('Retry refund');
  expect(screen.getByText(/^€7\.00 goes back/)).toBeOnTheScreen();
  await press('Refund in full');
  expect(server.calls('POST /admin/rides/:id/refund')[0].body).toEqual({ reason: 'Detour' });
  expect(screen.queryByText(/has not made this refund/)).toBeNull();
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
  expect(screen.getByText('The second driver had to cancel too.')).toBeOnTheScreen();
});

test('a flagged rating names both people and opens its ride', async () => {
  serveRide(aCompletedRide());
  server.on('GET /admin/flagged-ratings', [
    {
      id: 'rating-1',
      rideId: 'ride-1',
      stars: 2,
      comment: 'Too fast',
      fromName: 'Maja',
      fromRole: 'rider',
      toName: 'Amir',
    },
  ]);
  await renderAsAdmin(FlaggedRatings, { screens: { CoopRide } });
  expect(screen.getByText('About Amir, driver')).toBeOnTheScreen();
  expect(screen.getByText('From Maja, rider')).toBeOnTheScreen();
  await press(/Too fast/);
  expect(server.calls('GET /rides/:id')[0].params.id).toBe('ride-1');
  expect(screen.getByText('City Park')).toBeOnTheScreen();
});
