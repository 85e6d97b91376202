import { act, fireEvent, screen } from '@testing-library/react-native';
import { LOCATION_STALE_MS, MINUTE, QUOTE_VALID_MS, SECOND } from '../../../common/rules.js';
import { DOUBLE_TAP_MS } from '../../components/kit/Button';
import { refreshAccess } from '../../services/location';
import { returnTo } from '../../services/outsidePage';
import { REQUEST_TIMEOUT_MS } from '../../services/server/api';
import { noteServerTime } from '../../services/server/clock';
import { bodiesOf, standInServedTown } from '../../test/booking';
import { aCard, aQuote, aRide, aUser, PLACES } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { advance, press } from '../../test/render';
import { renderApp, setOnline } from '../../test/renderApp';
import { NO_ANSWER, NO_CONNECTION, refusal, server } from '../../test/server';

const requestButton = () => screen.getByRole('button', { name: 'Request' });

async function openQuote(account) {
  const app = await renderApp(account);
  await press(/City Park/);
  await advance(100);
  await advance(DOUBLE_TAP_MS);
  return app;
}

beforeEach(standInServedTown);

test('a returning rider gets from Home to Matching in two taps', async () => {
  const { store } = await openQuote();
  await press('Request');

  expect(bodiesOf('POST /quote')).toEqual([{ pickup: PLACES.square, drop: PLACES.park }]);
  expect(bodiesOf('POST /rides')).toEqual([
    { quoteId: 'quote-1', paymentMethodId: 'card-1', returnTo: returnTo() },
  ]);
  expect(screen.getByRole('button', { name: /Cancel/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request' })).toBeNull();
  expect(store.getState().booking).toEqual({ pickup: null, drop: null, note: null, pinDraft: {} });
});

test('a note for the driver goes with the request', async () => {
  await openQuote();
  await press('Add a note for your driver');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Side door ');
  await press('Save note');
  expect(screen.getByText('Note: Side door')).toBeOnTheScreen();
  await press('Request');
  expect(bodiesOf('POST /rides')).toMatchObject([{ note: 'Side door' }]);
});

test('the quote shows its arithmetic, range, terms, card, nearest driver and time left', async () => {
  await openQuote();
  for (const text of [
    '5 km · 10 min',
    '5 km × 1.20',
    '10 min × 0.15',
    'You pay between €8.00 and 12.00',
    /Free to cancel until 2 min after a driver accepts, then €3.00/,
    'Visa ···· 4242',
    'Nearest driver about 3 min away',
    /Price held for [45]:/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('polyline')).toBeOnTheScreen();
});

test('with no driver near it says so, and still lets the rider ask', async () => {
  server.on('POST /quote', aQuote({ nearestDriverMin: null }));
  await openQuote();
  expect(screen.getByText('No driver is near right now')).toBeOnTheScreen();
  expect(requestButton()).toBeEnabled();
});

test('GPS jitter keeps the price, and a real move is quoted anew', async () => {
  await openQuote();
  await act(() => phone.moveTo({ lat: 57.7003, lng: 11.9503 }));
  await advance(1000);
  expect(bodiesOf('POST /quote')).toHaveLength(1);

  server.on('GET /places/at', PLACES.station);
  await act(() => phone.moveTo(PLACES.station));
  await advance(1000);
  expect(bodiesOf('POST /quote').map(({ pickup }) => pickup)).toEqual([
    PLACES.square,
    PLACES.station,
  ]);
});

describe('where the rider was is not the pickup', () => {
  const expectNoPickup = (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(requestButton()).toBeDisabled();
  };

  test('after a time with the GPS off', async () => {
    await renderApp();
    screen.unmount();
    await advance(10 * MINUTE);
    phone.position = null;
    await openQuote();
    expectNoPickup('Finding where you are…');

    server.on('GET /places/at', PLACES.station);
    await act(() => phone.moveTo(PLACES.station));
    await advance(SECOND);
    expect(bodiesOf('POST /quote')).toEqual([{ pickup: PLACES.station, drop: PLACES.park }]);
  });

  test('when the system begins with a fix that it had kept', async () => {
    phone.position = { ...PLACES.square, ts: Date.now() - 10 * MINUTE };
    await openQuote();
    expectNoPickup('Finding where you are…');
  });

  test('once the GPS has fallen silent', async () => {
    await openQuote();
    await advance(LOCATION_STALE_MS);
    expectNoPickup('No GPS signal.');
  });

  test('once location is only approximate', async () => {
    await openQuote();
    phone.approximate = true;
    await act(refreshAccess);
    expectNoPickup('Location is only approximate.');
  });
});

test('a lapsed price must be refreshed before Request', async () => {
  await openQuote({ state: { booking: { pickup: PLACES.square } } });
  await advance(QUOTE_VALID_MS + 1000);
  expect(screen.queryByRole('button', { name: 'Request' })).toBeNull();
  await press('Refresh price');
  await press('Request');
  expect(bodiesOf('POST /rides')[0].quoteId).toBe('quote-2');
});

test('the price is held by the server’s clock, not by a phone an hour ahead', async () => {
  const serverTime = Date.now() - 3_600_000;
  noteServerTime(serverTime);
  const expiresAt = new Date(serverTime + QUOTE_VALID_MS).toISOString();
  server.on('POST /quote', aQuote({ expiresAt }));
  await openQuote();
  expect(requestButton()).toBeEnabled();
});

test('with no card, Request opens Payment Methods, and adding one returns to the quote', async () => {
  server.on('GET /payment-methods', []);
  server.on('POST /payment-methods', () => {
    server.on('GET /payment-methods', [aCard()]);
    return aCard();
  });
  await openQuote();
  await press('Request');
  expect(server.calls('POST /rides')).toEqual([]);

  await press(/Add (a )?card/);
  await press(/4242/);
  expect(bodiesOf('POST /payment-methods')[0].providerToken).toBe('fake_ok');
  await press('Request');
  expect(bodiesOf('POST /rides')).toEqual([
    { quoteId: 'quote-1', paymentMethodId: 'card-1', returnTo: returnTo() },
  ]);
});

test('a declined card says why and offers another', async () => {
  server.on('GET /payment-methods', [
    aCard(),
    aCard({ id: 'card-2', last4: '0341', isDefault: false }),
  ]);
  server.on('POST /rides', refusal(402, 'card_declined', 'Your card was declined.'));
  await openQuote();
  await press('Request');
  expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Visa ···· 0341' }));
  await press('Request');
  expect(bodiesOf('POST /rides')[1].paymentMethodId).toBe('card-2');
});

test('after a lost reply, Request repeats the same quote', async () => {
  server.on('POST /rides', NO_ANSWER);
  await openQuote();
  await press('Request');
  expect(requestButton()).toBeDisabled();
  await advance(REQUEST_TIMEOUT_MS + 100);

  server.on('POST /rides', aRide());
  await press('Request');
  expect(bodiesOf('POST /rides').map(({ quoteId }) => quoteId)).toEqual(['quote-1', 'quote-1']);
});

test('outside every area, Request is disabled and the served area is drawn', async () => {
  server.on('POST /quote', refusal(422, 'not_served', 'Not yet served here'));
  await openQuote();
  expect(screen.getByText('Not yet served here')).toBeOnTheScreen();
  expect(requestButton()).toBeDisabled();
  expect(await screen.findByTestId('polygon')).toBeOnTheScreen();
});

test('a refused trip names the cause and leads to another destination', async () => {
  server.on('POST /quote', refusal(422, 'too_close', 'Those places are under 200 m apart.'));
  await openQuote();
  expect(screen.getByText('Those places are under 200 m apart.')).toBeOnTheScreen();
  await press('Change destination');
  expect(screen.getByLabelText('Search for a destination')).toBeOnTheScreen();
});

test('offline blocks Request until the connection is back', async () => {
  await openQuote();
  await setOnline(false);
  expect(requestButton()).toBeDisabled();
  await setOnline(true);
  expect(requestButton()).toBeEnabled();
});

test('a quote that failed offline comes by itself when the connection is back', async () => {
  server.on('POST /quote', NO_CONNECTION);
  await openQuote();
  await setOnline(false);
  server.on('POST /quote', aQuote());
  await setOnline(true);
  await advance(DOUBLE_TAP_MS);
  expect(requestButton()).toBeEnabled();
});

test('an unpaid ride blocks Request', async () => {
  await openQuote({ user: aUser({ unpaidRide: { id: 'r0', amountOwed: 200, currency: 'EUR' } }) });
  expect(screen.getByText('Payment failed: €2.00 is due')).toBeOnTheScreen();
  expect(requestButton()).toBeDisabled();
});
