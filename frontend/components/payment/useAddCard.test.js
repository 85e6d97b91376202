import { screen } from '@testing-library/react-native';
import { installPaymentSheet } from '../../services/PaymentSheet';
import { aCard } from '../../test/fixtures';
import { press, renderScreen } from '../../test/render';
import { server } from '../../test/server';
import { Button } from '../kit';
import { useAddCard } from './useAddCard';

const AddCard = () => <Button title="Add" onPress={useAddCard('coop-1').addCard} />;

const saved = () => server.calls('POST /payment-methods').map(({ body }) => body);

async function startAdding(config) {
  server.on('GET /config', config);
  server.on('POST /payment-methods', aCard());
  await renderScreen(AddCard);
  await press('Add');
}

afterEach(() => installPaymentSheet(null));

test('with the fake processor, a test card is picked and only its token is sent', async () => {
  await startAdding({ testCards: true });
  await press(/0002/);
  expect(saved()).toEqual([{ providerToken: 'fake_declined', coopId: 'coop-1' }]);
});

test('closing the sheet saves nothing', async () => {
  await startAdding({ testCards: true });
  await press('Close');
  expect(saved()).toEqual([]);
});

test('with a real processor, the installed sheet takes the card', async () => {
  installPaymentSheet({
    present: async ({ coopId }) => ({ providerToken: `token-for-${coopId}` }),
  });
  await startAdding({ testCards: false });
  expect(saved()).toEqual([{ providerToken: 'token-for-coop-1', coopId: 'coop-1' }]);
});

test('with a real processor and no sheet built in, the app says so', async () => {
  await startAdding({ testCards: false });
  expect(screen.getByText(/built without a payment sheet/)).toBeOnTheScreen();
  expect(saved()).toEqual([]);
});
