import { act, screen } from '@testing-library/react-native';
import { bodiesOf, standInServedTown } from '../../test/booking';
import { aCard, aQuote, aRide } from '../../test/fixtures';
import { aCompletedRide } from '../../test/liveRide';
import { phone } from '../../test/phone';
import { advance, press } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { pickCard, renderRide, serverSends } from '../../test/renderRide';
import { server } from '../../test/server';
import { DOUBLE_TAP_MS } from '../kit/Button';

const APP = 'coop.rideshare.app://payments/return';
const CARD_PAGE = 'https://processor.example/card';
const bankCheck = () => ({
  url: 'https://bank.example/confirm',
  until: new Date(Date.now() + 600_000).toISOString(),
});

async function leavePage(result) {
  await act(async () => phone.pages.at(-1).close(result));
  await advance(DOUBLE_TAP_MS);
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('the card page', () => {
  function processorSaves(card) {
    server.on('POST /card-setups/:id/finish', { status: 'saved', card });
    server.on('GET /payment-methods', [card]);
  }

  beforeEach(async () => {
    standInServedTown();
    server.on('GET /config', { testCards: false });
    server.on('GET /payment-methods', []);
    server.on('POST /card-setups', { id: 'setup-1', url: CARD_PAGE });
    server.on('POST /card-setups/:id/finish', { status: 'open', card: null });
    await renderApp();
    await press(/City Park/);
    await advance(100);
    await advance(DOUBLE_TAP_MS);
    await press('Request');
    await press('Add a card');
    await advance(DOUBLE_TAP_MS);
  });

  // Android often reports a dismissal although the link came too.
  test.each([{ type: 'success', url: APP }, { type: 'dismiss' }])(
    'leads back to the same quote with the card, after $type',
    async (result) => {
      expect(bodiesOf('POST /card-setups')).toEqual([{ coopId: aQuote().coopId, returnTo: APP }]);
      expect(phone.pages).toMatchObject([{ url: CARD_PAGE, returnUrl: APP }]);
      processorSaves(aCard());
      await leavePage(result);
      await advance(DOUBLE_TAP_MS);
      await press('Request');
      expect(bodiesOf('POST /quote')).toHaveLength(1);
      expect(bodiesOf('POST /rides')).toMatchObject([{ paymentMethodId: 'card-1', returnTo: APP }]);
    },
  );

  test('saves nothing on the link’s word, and can be opened again', async () => {
    await leavePage({ type: 'success', url: `${APP}?status=saved` });
    await press('Open the card page');
    expect([phone.pages.length, bodiesOf('POST /card-setups').length]).toEqual([2, 1]);
    await leavePage({ type: 'cancel' });
    await press('Close');
    expectText('No cards yet');
  });

  test('says so when the processor refuses the card', async () => {
    server.on('POST /card-setups/:id/finish', { status: 'failed', card: null });
    await leavePage({ type: 'success', url: APP });
    expectText(/could not be saved/);
  });

  test('says so when the phone has no browser', async () => {
    await act(async () => phone.pages[0].fail(new Error('No matching browser activity found')));
    expectText('That page could not be opened.');
  });
});

describe('the bank’s page', () => {
  test('opens once at Request, and the search shows when the server says so', async () => {
    const waiting = aRide({ paymentStatus: 'pending', bankCheck: bankCheck() });
    await renderRide(waiting);
    expectText('Confirm with your bank');
    await leavePage({ type: 'cancel' });
    await serverSends('ride', { ...waiting, version: 2 });
    expect(phone.pages).toMatchObject([{ url: waiting.bankCheck.url, returnUrl: APP }]);
    await press('Open your bank’s page');
    await leavePage({ type: 'success', url: APP });
    await serverSends('ride', aRide({ version: 3 }));
    expectText('Finding your driver');
  });

  test('opens at Pay now, which thanks nobody yet', async () => {
    const unpaid = aCompletedRide({ paymentStatus: 'failed', amountOwed: 1000 });
    server.on('GET /payment-methods', [aCard()]);
    server.on('POST /rides/:id/pay', { ...unpaid, version: 8, bankCheck: bankCheck() });
    await renderRide(unpaid);
    await press('Pay now');
    await pickCard(/Visa/);
    expect(phone.pages).toHaveLength(1);
    expect(screen.queryByText(/Thank you/)).toBeNull();
    await leavePage({ type: 'success', url: APP });
    await serverSends('ride', aCompletedRide({ version: 9 }));
    expect(screen.queryByText('Confirm with your bank')).toBeNull();
  });
});

test('a request that failed calls its hold released only once it is', async () => {
  await renderRide(aRide({ paymentStatus: 'pending' }));
  expectText('Checking your card');
  const ended = aRide({ status: 'cancelled', cancelledBy: 'system', endReason: 'processor_down' });
  const becomes = (version, paymentStatus, charges = []) =>
    serverSends('ride', { ...ended, version, paymentStatus, charges });
  await becomes(2, 'pending');
  expectText('The card service is not answering');
  await becomes(3, 'authorized');
  expectText(/is being released/);
  await becomes(4, 'voided', [{ kind: 'void', status: 'succeeded' }]);
  expectText(/is released/);
});
