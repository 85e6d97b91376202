import { screen } from '@testing-library/react-native';
import { useMyPosition } from '../../hooks/useMyPosition';
import { installPaymentSheet } from '../../services/PaymentSheet';
import { aCard, aUser, PLACES } from '../../test/fixtures';
import { phone } from '../../test/phone';
import { press, renderScreen } from '../../test/render';
import { NO_ANSWER, refusal, server } from '../../test/server';
import { Button } from '../kit';
import { useAddCard } from './useAddCard';

function AddCard({ route }) {
  useMyPosition();
  const { addCard, adding } = useAddCard(route.params.coopId);
  return <Button title="Add" loading={adding} onPress={addCard} />;
}

const sheetNamingItsCoop = {
  present: async ({ coopId }) => ({ providerToken: `token-for-${coopId}` }),
};

const saved = () => server.calls('POST /payment-methods').map(({ body }) => body);

async function startAdding(config, { params = { coopId: 'coop-1' }, user } = {}) {
  server.on('GET /config', config);
  server.on('POST /payment-methods', aCard());
  await renderScreen(AddCard, { params, user });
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
  installPaymentSheet(sheetNamingItsCoop);
  await startAdding({ testCards: false });
  expect(saved()).toEqual([{ providerToken: 'token-for-coop-1', coopId: 'coop-1' }]);
});

test('with a real processor and no sheet or card page, the app says so', async () => {
  server.on(
    'POST /card-setups',
    refusal(409, 'no_card_page', 'It was built without a payment sheet.'),
  );
  await startAdding({ testCards: false });
  expect(screen.getByText(/built without a payment sheet/)).toBeOnTheScreen();
  expect(saved()).toEqual([]);
});

test.each([
  ['here', { id: 'here' }, 'own'],
  ['own', null, 'own'],
  ['first', null, null],
])('without a ride, the sheet and the server get the same co-op: %s', async (id, coop, coopId) => {
  installPaymentSheet(sheetNamingItsCoop);
  phone.position = PLACES.square;
  server.on('GET /coverage', { coop });
  server.on('GET /coops', [{ id: 'first' }, { id: 'here' }]);
  await startAdding({ testCards: false }, { params: {}, user: aUser({ coopId }) });
  expect(saved()).toEqual([{ providerToken: `token-for-${id}`, coopId: id }]);
});

test('a slow sheet shows progress, and is not opened twice', async () => {
  const present = jest.fn(NO_ANSWER);
  installPaymentSheet({ present });
  await startAdding({ testCards: false });
  await press('Add');
  expect(screen.getByRole('button', { name: 'Add' })).toBeBusy();
  expect(present).toHaveBeenCalledTimes(1);
});
