import { act, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../../../components/kit/Button';
import { api } from '../../../store/api';
import { bodiesOf, standInServedTown } from '../../../test/booking';
import { aCard, aQuote } from '../../../test/fixtures';
import { advance, press } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { pickCard } from '../../../test/renderRide';
import { refusal, server } from '../../../test/server';

const OTHER = aCard({ id: 'card-2', last4: '0341', isDefault: false });

async function openQuoteWith(cards) {
  standInServedTown();
  server.on('GET /payment-methods', cards);
  const { store } = await renderApp();
  await press(/City Park/);
  await advance(100);
  await advance(DOUBLE_TAP_MS);
  return store;
}

async function requestedCard() {
  await advance(DOUBLE_TAP_MS);
  await press('Request');
  return bodiesOf('POST /rides').at(-1).paymentMethodId;
}

test('a default that was just declined is passed over, among the co-op’s cards', async () => {
  await openQuoteWith([OTHER, aCard({ wasDeclined: true })]);
  expect(await requestedCard()).toBe('card-2');
  expect(server.calls('GET /payment-methods').at(-1).query).toEqual({ coopId: aQuote().coopId });
});

test('a picked card that is removed gives way to the default', async () => {
  const store = await openQuoteWith([OTHER, aCard()]);
  await press(/change card/);
  await pickCard(/0341/);
  server.on('GET /payment-methods', [aCard()]);
  await act(async () => store.dispatch(api.util.invalidateTags(['Cards'])));
  expect(await requestedCard()).toBe('card-1');
});

test('a card that was removed on another device is tried only once', async () => {
  await openQuoteWith([OTHER, aCard()]);
  server.on('GET /payment-methods', [OTHER]);
  server.on('POST /rides', refusal(402, 'no_card', 'Add a card to pay with.'));
  expect(await requestedCard()).toBe('card-1');
  await advance(DOUBLE_TAP_MS);
  expect(screen.queryByText(/4242/)).toBeNull();
  await press('Close');
  expect(await requestedCard()).toBe('card-2');
});
