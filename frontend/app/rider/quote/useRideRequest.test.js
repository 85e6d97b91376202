import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../../../components/kit/Button';
import { bodiesOf, standInServedTown } from '../../../test/booking';
import { aCard } from '../../../test/fixtures';
import { advance, press } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { refusal, server } from '../../../test/server';

beforeEach(async () => {
  standInServedTown();
  server.on('GET /payment-methods', refusal(500, 'internal', 'Something went wrong.'));
  await renderApp();
  await press(/City Park/);
  await advance(100);
  await advance(DOUBLE_TAP_MS);
  server.on('GET /payment-methods', [aCard()]);
});

test('cards that failed to load can be loaded again from the quote', async () => {
  await press('Cards not loaded: retry');
  expect(screen.getByText('Visa ···· 4242')).toBeOnTheScreen();
});

test('Request never pays with a card that the rider has not seen', async () => {
  await press('Request');
  expect(bodiesOf('POST /rides')).toEqual([]);
  expect(screen.getByRole('radio', { name: 'Visa ···· 4242' })).toBeOnTheScreen();
});
