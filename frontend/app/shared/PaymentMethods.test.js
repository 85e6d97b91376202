import { screen } from '@testing-library/react-native';
import { aCard, aCoop } from '../../test/fixtures';
import { currentRoute, press, renderScreen } from '../../test/render';
import { refusal, server } from '../../test/server';
import { CardsTab, PaymentMethods } from './PaymentMethods';

const SECOND_CARD = aCard({ id: 'card-2', brand: 'Mastercard', last4: '0341', isDefault: false });

function serveCards(saved) {
  let cards = saved;
  server.on('GET /coops', [aCoop()]);
  server.on('GET /config', { testCards: true });
  server.on('GET /payment-methods', () => cards);
  server.on('POST /payment-methods', () => (cards = [...cards, aCard()]).at(-1));
  server.on('POST /payment-methods/:id/default', ({ params }) => {
    cards = cards.map((card) => ({ ...card, isDefault: card.id === params.id }));
  });
  server.on('DELETE /payment-methods/:id', ({ params }) => {
    cards = cards.filter(({ id }) => id !== params.id);
  });
}

test('the first card replaces the empty state', async () => {
  serveCards([]);
  await renderScreen(CardsTab);
  expect(screen.getByText('No cards yet')).toBeOnTheScreen();
  await press('Add a card');
  await press(/4242/);
  expect(screen.getByText('Visa ···· 4242')).toBeOnTheScreen();
  expect(screen.getByText('Default')).toBeOnTheScreen();
});

test('from a quote, only a saved card leads back to it', async () => {
  serveCards([]);
  await renderScreen(PaymentMethods, { params: { returnToQuote: true, coopId: 'coop-1' } });
  await press('Add a card');
  await press('Close');
  expect(currentRoute().name).toBe('Subject');
  await press('Add a card');
  await press(/4242/);
  expect(server.calls('POST /payment-methods')[0].body.coopId).toBe('coop-1');
  expect(currentRoute().name).toBe('Tabs');
});

test('another card becomes the default', async () => {
  serveCards([aCard(), SECOND_CARD]);
  await renderScreen(CardsTab);
  await press('Make default: Mastercard ···· 0341');
  expect(screen.getByRole('button', { name: 'Make default: Visa ···· 4242' })).toBeOnTheScreen();
});

test('a card is removed only after a question', async () => {
  serveCards([aCard(), SECOND_CARD]);
  await renderScreen(CardsTab);
  await press('Remove Visa ···· 4242');
  expect(screen.getByText(/newest other card becomes the default/)).toBeOnTheScreen();
  expect(server.calls('DELETE /payment-methods/:id')).toEqual([]);
  await press('Remove card');
  expect(screen.queryByText('Visa ···· 4242')).toBeNull();
});

test('a card that backs a ride stays, with the reason', async () => {
  serveCards([aCard()]);
  server.on('DELETE /payment-methods/:id', refusal(409, 'card_in_use', 'A ride uses this card.'));
  await renderScreen(CardsTab);
  await press('Remove Visa ···· 4242');
  await press('Remove card');
  expect(screen.getByText('A ride uses this card.')).toBeOnTheScreen();
  expect(screen.getByText('Visa ···· 4242')).toBeOnTheScreen();
});
