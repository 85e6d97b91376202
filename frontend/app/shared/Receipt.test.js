import { fireEvent, screen } from '@testing-library/react-native';
import { selectRide } from '../../store/ride/slice';
import { aCard, aUser } from '../../test/fixtures';
import { aCharge, aCompletedRide, DRIVER } from '../../test/liveRide';
import { press, renderScreen } from '../../test/render';
import { pickCard, renderRide, serverSends } from '../../test/renderRide';
import { NO_CONNECTION, refusal, server } from '../../test/server';
import { Receipt } from './Receipt';

const CAPPED = {
  finalFare: 1200,
  amountDue: 1200,
  lines: [
    { kind: 'base', amount: 250 },
    { kind: 'distance', amount: 900, quantity: 7.5, rate: 120 },
    { kind: 'time', amount: 350, quantity: 23.3, rate: 15 },
    { kind: 'cap', amount: -300 },
  ],
};
const ratings = () => server.calls('POST /rides/:id/rating').map(({ body }) => body);
const comment = (text) => fireEvent.changeText(screen.getByLabelText('Comment'), text);
const expectTexts = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

function openFromTrips(answer) {
  server.on('GET /rides/ride-1', answer);
  return renderScreen(Receipt, { params: { rideId: 'ride-1' } });
}

describe('the fare', () => {
  test('can be checked by hand, down to each charge', async () => {
    const charges = [aCharge('authorize', 1000), aCharge('capture', 1000), aCharge('charge', 200)];
    await renderRide(aCompletedRide({ ...CAPPED, charges }));

    expectTexts('You have arrived', '7.5 km × 1.20', '23.3 min × 0.15', '−€3.00', '€12.00');
    expectTexts('Paid · Visa ···· 4242', 'Quoted €10.00 for 5 km and 10 min');
    expectTexts('Taken from the hold', 'Separate charge', '€2.00');
  });

  test('has the same lines for the driver, who rates the rider', async () => {
    const ride = aCompletedRide({ ...CAPPED, card: null, charges: [] });
    await renderRide(ride, { user: aUser({ id: DRIVER.id }) });

    expectTexts('Trip complete', '7.5 km × 1.20', '−€3.00', 'Paid', 'Rate your ride with Maja');
  });

  test.each([
    ['JPY', '¥1,200', '7.5 km × 120'],
    ['KWD', /1\.200/, '7.5 km × 0.120'],
  ])('has the decimals of %s', async (currency, total, arithmetic) => {
    await openFromTrips(aCompletedRide({ ...CAPPED, currency }));
    expectTexts(total, arithmetic);
  });

  test('says when the trip could not be metered', async () => {
    await openFromTrips(aCompletedRide({ distanceSource: 'quoted' }));
    expectTexts(/the quoted distance counts/);
  });

  test('turns to paid when the capture comes through', async () => {
    await renderRide(aCompletedRide({ paymentStatus: 'authorized', charges: [] }));
    expectTexts('Payment under way');

    await serverSends('ride', aCompletedRide({ version: 6 }));
    expectTexts('Paid · Visa ···· 4242');
  });

  test('shows a refund that is made while the receipt is open', async () => {
    await openFromTrips(aCompletedRide());
    const refunded = aCompletedRide({
      version: 7,
      paymentStatus: 'refunded',
      amountRefunded: 1000,
    });
    server.on('GET /rides/ride-1', refunded);
    await serverSends('ride', refunded);

    expectTexts('Refunded', '€10.00 was refunded');
  });

  test('of a late cancellation is the driver’s, and the driver is told so', async () => {
    const ride = aCompletedRide({ status: 'cancelled', cancelledBy: 'rider', amountDue: 300 });
    await renderRide(ride, { user: aUser({ id: DRIVER.id }) });

    expectTexts('The rider cancelled after the free time. The fee goes to you.');
  });

  test('is nothing when the second driver cancelled too', async () => {
    const free = { amountDue: 0, lines: [], paymentStatus: 'voided', rateUntil: null };
    const ending = { status: 'cancelled', cancelledBy: 'driver', redispatched: true };
    await renderRide(aCompletedRide({ ...free, ...ending }));

    expectTexts('Ride cancelled', /second driver had to cancel.*request again/, 'Not charged');
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  test('stays with the driver after the rider’s data was deleted', async () => {
    const erased = { pickupLabel: null, dropLabel: null, polyline: null, rider: null, charges: [] };
    await renderRide(aCompletedRide(erased), { user: aUser({ id: DRIVER.id }) });

    expectTexts('Paid', '€10.00');
    expect(screen.getAllByText('Deleted place')).toHaveLength(2);
  });

  test('offers a retry when it cannot be loaded', async () => {
    await openFromTrips(NO_CONNECTION);
    server.on('GET /rides/ride-1', aCompletedRide());
    await press('Retry');

    expectTexts('Paid · Visa ···· 4242');
  });
});

test('Pay now settles what is left with any card, after one that is declined', async () => {
  const other = { brand: 'Mastercard', last4: '0341' };
  const firstPart = [aCharge('capture', 1000), aCharge('charge', 200, { status: 'declined' })];
  const charges = [...firstPart, aCharge('charge', 200, other)];
  server.on('GET /payment-methods', [aCard(), aCard({ id: 'card-2', ...other, isDefault: false })]);
  server.on('POST /rides/:id/pay', ({ body }) =>
    body.paymentMethodId === 'card-2'
      ? aCompletedRide({ ...CAPPED, version: 7, charges })
      : refusal(402, 'card_declined', 'That card was declined.'),
  );
  const unpaid = { paymentStatus: 'failed', amountOwed: 200, charges: firstPart };
  await renderRide(aCompletedRide({ ...CAPPED, ...unpaid }));

  await press('Pay now');
  await pickCard(/Visa/);
  expectTexts('That card was declined.', '€2.00 is still to pay');

  await press('Pay now');
  await pickCard(/Mastercard/);
  expectTexts('Paid');
  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
});

describe('rating', () => {
  beforeEach(() => server.on('POST /rides/:id/rating', ({ body }) => body));

  test('sends stars and comment, then leads home', async () => {
    const { store } = await renderRide(aCompletedRide());
    await press('4 stars');
    comment(' Smooth ride ');
    await press('Submit');

    expect(ratings()).toEqual([{ stars: 4, comment: 'Smooth ride' }]);
    expect(selectRide(store.getState())).toBeNull();
  });

  test('needs stars, and counts the comment in characters', async () => {
    await renderRide(aCompletedRide());
    comment('🚕'.repeat(301));
    await press('Submit');
    expectTexts('Choose 1 to 5 stars.', 'Keep the comment to 300 characters.', '301/300');

    await press('5 stars');
    comment('🚕'.repeat(300));
    await press('Submit');
    expect(ratings()).toHaveLength(1);
  });

  test('keeps the comment when sending fails, and asks before dropping it', async () => {
    server.on('POST /rides/:id/rating', NO_CONNECTION);
    const { store } = await renderRide(aCompletedRide());
    await press('2 stars');
    comment('Late');
    await press('Submit');
    await press('Skip rating');
    await press('Go back');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Late');

    await press('Skip rating');
    await press('Discard');
    expect(selectRide(store.getState())).toBeNull();
  });

  test('says so when the ride is already rated, as after a lost reply', async () => {
    server.on('POST /rides/:id/rating', NO_CONNECTION);
    const { store } = await renderRide(aCompletedRide());
    await press('4 stars');
    await press('Submit');
    server.on('POST /rides/:id/rating', refusal(409, 'already_rated', 'You have already rated.'));
    await press('Submit');

    expectTexts('This ride is already rated, and that rating stands.');
    expect(screen.queryByText('Thank you for your rating.')).toBeNull();
    expect(selectRide(store.getState())).toBeNull();
  });

  test('can be given later from Trips, and is then shown', async () => {
    await openFromTrips(aCompletedRide());
    server.on('GET /rides/ride-1', aCompletedRide({ myRating: { stars: 3, comment: null } }));
    await press('3 stars');
    await press('Submit');

    expect(screen.getByLabelText('3 of 5 stars')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  test('asks before Back drops a comment', async () => {
    await openFromTrips(aCompletedRide());
    comment('Kind driver');
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Kind driver');
  });

  test('is not offered once the seven days are over', async () => {
    await openFromTrips(aCompletedRide({ rateUntil: new Date(Date.now() - 1).toISOString() }));

    expectTexts('Receipt', 'Amir Lund');
    expect(screen.queryByRole('button', { name: '5 stars' })).toBeNull();
  });
});
