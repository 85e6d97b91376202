import { screen } from '@testing-library/react-native';
import { returnTo } from '../../services/outsidePage';
import { selectRide } from '../../store/ride/slice';
import { aCard, aQuote, aRide, PLACES } from '../../test/fixtures';
import { anAcceptedRide } from '../../test/liveRide';
import { advance, press } from '../../test/render';
import { pickCard, renderRide, serverSends } from '../../test/renderRide';
import { NO_CONNECTION, refusal, server } from '../../test/server';

const unmatched = () => aRide({ version: 2, status: 'no_driver', amountDue: 0 });
const SECOND_CARD = aCard({ id: 'card-2', brand: 'Mastercard', last4: '0341', isDefault: false });

beforeEach(() => {
  server.on('GET /payment-methods', [aCard(), SECOND_CARD]);
  server.on('POST /quote', aQuote({ id: 'quote-2' }));
  server.on('POST /rides', aRide({ id: 'ride-2' }));
});

test('counts the time since the search began, then shows the driver who accepts', async () => {
  await renderRide(aRide({ searchStartedAt: new Date(Date.now() - 60_000).toISOString() }));
  await advance(12_000);
  expect(screen.getByText('1:12')).toBeOnTheScreen();

  await serverSends('ride', anAcceptedRide());
  expect(screen.getByText('Your driver is arriving')).toBeOnTheScreen();
});

test('cancels in one tap, agreeing to no fee', async () => {
  const cancelled = aRide({ version: 2, status: 'cancelled', cancelledBy: 'rider', amountDue: 0 });
  server.on('POST /rides/:id/cancel', cancelled);
  const { store } = await renderRide(aRide());
  await press('Cancel');

  expect(server.calls('POST /rides/:id/cancel')[0].body).toEqual({ acceptedFee: 0 });
  expect(selectRide(store.getState())).toBeNull();
});

test('the second half of a double tap on Request does not cancel', async () => {
  await renderRide(aRide());
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('explains that the first driver cancelled', async () => {
  await renderRide(anAcceptedRide());
  await serverSends('ride', aRide({ version: 3, redispatched: true, cancelFee: 0 }));

  expect(screen.getByText('Finding another driver')).toBeOnTheScreen();
  expect(screen.getByText('Your driver had to cancel')).toBeOnTheScreen();
  expect(screen.queryByTestId('car')).toBeNull();
});

test('retries the same trip on the same card when the price has not changed', async () => {
  await renderRide(aRide());
  await serverSends('ride', { ...unmatched(), card: { brand: 'Mastercard', last4: '0341' } });
  expect(screen.getByText('No drivers nearby')).toBeOnTheScreen();
  await press('Retry');

  expect(server.calls('POST /quote')[0].body).toEqual({ pickup: PLACES.square, drop: PLACES.park });
  expect(server.calls('POST /rides')[0].body).toEqual({
    quoteId: 'quote-2',
    paymentMethodId: 'card-2',
    returnTo: returnTo(),
  });
  expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
});

test('requests nothing at a changed price until the rider agrees to it', async () => {
  server.on('POST /quote', aQuote({ fare: 1100, fareRange: { min: 880, max: 1320 } }));
  await renderRide(unmatched());
  await press('Retry');
  expect(screen.getByText(/was €10.00 and is now €11.00.*€8.80 and €13.20/)).toBeOnTheScreen();
  await press('Not now');
  expect(server.calls('POST /rides')).toEqual([]);

  await press('Retry');
  await press('Request for €11.00');
  expect(server.calls('POST /rides')).toHaveLength(1);
});

test('says why a retry failed, and stays ready for another', async () => {
  server.on('POST /quote', NO_CONNECTION);
  await renderRide(unmatched());
  await press('Retry');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('offers another card when the hold is declined late', async () => {
  await renderRide(aRide({ paymentStatus: 'pending' }));
  await serverSends('ride', {
    ...unmatched(),
    status: 'cancelled',
    cancelledBy: 'system',
    endReason: 'card_declined',
  });
  expect(screen.getByText('Your card was declined')).toBeOnTheScreen();
  await press('Try another card');
  await pickCard(/Mastercard/);

  expect(server.calls('POST /rides')[0].body.paymentMethodId).toBe('card-2');
});

test('offers another card when the hold for a retry is declined', async () => {
  server.on('POST /rides', refusal(402, 'card_declined', 'Your card was declined.'));
  await renderRide(unmatched());
  await press('Retry');

  expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try another card' })).toBeOnTheScreen();
});
