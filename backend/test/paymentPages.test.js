import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { auditRides, entriesOfStandIn } from './support/audit.js';
import { useStandIn } from './support/standIn.js';
import { CARD_NUMBERS, submitPage } from './support/standInPages.js';
import { useWorld } from './support/world.js';

// The example module and the stand-in processor, over HTTP.

const world = useWorld();
const bank = useStandIn(world);

const APP = 'coop.rideshare.app://payments/return';
const audit = () => auditRides(world.db, entriesOfStandIn(bank.standIn));
const cardsOf = (rider) => rider.get('/payment-methods');
const openSetup = (rider, returnTo = APP) => rider.post('/card-setups', { returnTo });
const finish = (rider, { id }) => rider.post(`/card-setups/${id}/finish`);
const visit = async (url) => (await fetch(url)).text();

describe('a card set-up', () => {
  test('saves the card once, for its owner, and leads back to the app', async () => {
    const [rider, other] = [await world.rider({ card: null }), await world.rider({ card: null })];
    const setup = await openSetup(rider);
    const back = await submitPage(setup.url, { number: CARD_NUMBERS.pays });
    expect((await other.refused('post', `/card-setups/${setup.id}/finish`)).status).toBe(404);
    const [page, first, second] = await Promise.all([
      visit(back),
      finish(rider, setup),
      finish(rider, setup),
      bank.deliverAll(),
    ]);
    expect(page).toContain(`url=${APP}"`);
    expect(first).toMatchObject({ status: 'saved', card: { last4: '4242', isDefault: true } });
    expect([second, await cardsOf(rider), await cardsOf(other)]).toEqual([first, [first.card], []]);
    await rider.delete(`/payment-methods/${first.card.id}`);
    expect([(await finish(rider, setup)).card, await cardsOf(rider)]).toEqual([null, []]);
  });

  test('believes nothing in the return address, and can go on after backing out', async () => {
    const rider = await world.rider({ card: null });
    const setup = await openSetup(rider, 'browser');
    await visit(`${await submitPage(setup.url, { cancel: 'yes' })}?status=saved&token=tok_pays`);
    expect(await finish(rider, setup)).toMatchObject({ status: 'open', card: null });
    await submitPage(setup.url, { number: CARD_NUMBERS.pays });
    expect((await finish(rider, setup)).status).toBe('saved');
  });

  test.each([
    ['the webhook', () => bank.deliverAll()],
    ['the server’s own look', () => world.advance(MINUTE)],
  ])('is finished by %s if the app was closed, and is cleared after a day', async (_, wait) => {
    const rider = await world.rider({ card: null });
    await submitPage((await openSetup(rider)).url, { number: CARD_NUMBERS.pays });
    await wait();
    expect(await cardsOf(rider)).toHaveLength(1);
    await world.advance(DAY);
    expect(await world.db.cardSetup.count()).toBe(0);
  });

  test.each(['https://example.org', 'javascript://x', 'a.b://"><b>'])(
    'never leads to %s',
    async (returnTo) => {
      const rider = await world.rider({ card: null });
      expect((await rider.refused('post', '/card-setups', { returnTo })).field).toBe('returnTo');
    },
  );

  test('makes one customer, whom deletion removes with every card', async () => {
    const [admin, rider] = [await world.admin(), await world.rider({ card: null })];
    await visit(await submitPage((await openSetup(rider)).url, { number: CARD_NUMBERS.pays }));
    await submitPage((await openSetup(rider)).url, { number: CARD_NUMBERS.bank });
    const { customers, cards } = bank.standIn.accounts;
    expect([customers.size, cards.size]).toEqual([1, 2]);
    await admin.post(`/admin/deletions/${(await rider.post('/me/deletion')).id}/done`);
    expect([customers.size, cards.size]).toEqual([0, 0]);
    const { cardSetup, processorCustomer } = world.db;
    expect([await cardSetup.count(), await processorCustomer.count()]).toEqual([0, 0]);
  });
});

describe('a bank check at Request', () => {
  async function requestWithBankCheck() {
    const [rider, driver] = [await world.rider({ card: 'tok_bank' }), await world.driver()];
    const ride = await rider.post('/rides', { quoteId: (await rider.quote()).id, returnTo: APP });
    return { rider, driver, ride, path: `/rides/${ride.id}` };
  }

  test('asks no driver until it is passed, and leaves the search its whole time', async () => {
    const { rider, driver, ride, path } = await requestWithBankCheck();
    await world.advance(4 * MINUTE);
    expect((await driver.pingFrom(ride.meetingPoint)).offer).toBeNull();
    expect(await visit(await submitPage(ride.bankCheck.url, { answer: 'yes' }))).toContain(APP);
    expect(await rider.get(path)).toMatchObject({
      paymentStatus: 'authorized',
      bankCheck: null,
      searchStartedAt: world.clock.date().toISOString(),
    });
    expect((await driver.get('/driver/offer')).rideId).toBe(ride.id);
  });

  test.each([
    ['is failed', ({ ride }) => submitPage(ride.bankCheck.url, { answer: 'no' }).then(visit)],
    ['is left for ten minutes', () => world.advance(10 * MINUTE)],
  ])('ends the request if it %s', async (_, act) => {
    const trip = await requestWithBankCheck();
    await act(trip);
    await world.advance(5 * SECOND);
    const ended = { endReason: 'bank_unconfirmed', paymentStatus: 'voided', bankCheck: null };
    expect(await trip.rider.get(trip.path)).toMatchObject(ended);
    expect(await audit()).toEqual([]);
  });

  test.each([true, false])('leaves no hold if passed after a cancel (abandon: %s)', async (can) => {
    if (!can) delete world.ctx.processor.abandon;
    const { rider, ride, path } = await requestWithBankCheck();
    await rider.post(`${path}/cancel`);
    await submitPage(ride.bankCheck.url, { answer: 'yes' });
    await bank.deliverAll();
    expect([(await rider.get(path)).paymentStatus, await audit()]).toEqual(['voided', []]);
  });

  test('is a decline for an app that cannot open it', async () => {
    const rider = await world.rider({ card: 'tok_bank' });
    const refusal = await rider.refused('post', '/rides', { quoteId: (await rider.quote()).id });
    expect(refusal).toMatchObject({
      code: 'card_declined',
      message: expect.stringMatching(/bank/),
    });
  });
});

describe('a bank check at Pay now', () => {
  async function payWithBankCheck() {
    const trip = await world.rideAt('completed', { card: 'tok_capture_fails' });
    const pay = async (providerToken) => {
      const card = await trip.rider.post('/payment-methods', { providerToken });
      return trip.rider.post(`${trip.path}/pay`, { paymentMethodId: card.id, returnTo: APP });
    };
    return { ...trip, pay, ride: await pay('tok_bank') };
  }

  test('is opened once, is the rider’s alone, and settles the debt', async () => {
    const { rider, driver, ride, path, pay } = await payWithBankCheck();
    expect((await pay('tok_bank')).bankCheck).toEqual(ride.bankCheck);
    expect((await driver.get(path)).bankCheck).toBeNull();
    await visit(await submitPage(ride.bankCheck.url, { answer: 'yes' }));
    expect([(await rider.get(path)).paymentStatus, await audit()]).toEqual(['captured', []]);
  });

  test('is called off when the rider pays with another card', async () => {
    const { ride, pay } = await payWithBankCheck();
    expect((await pay('tok_pays')).paymentStatus).toBe('captured');
    await submitPage(ride.bankCheck.url, { answer: 'yes' });
    expect(bank.record().slice(-2)).toEqual(['charge 1000 failed', 'charge 1000 succeeded']);
  });
});

describe('webhooks', () => {
  const paymentOf = (kind) =>
    [...bank.standIn.accounts.payments.values()].find(({ type }) => type === kind);
  const dispute = (type, payment, amount) =>
    bank.standIn.notify(type, { payment: payment.id, amount });

  async function completeWithLateCapture() {
    const trip = await world.rideAt('in_progress', { card: 'tok_pays' });
    bank.standIn.fault = (type) => type === 'capture' && 'later';
    bank.standIn.later = (settle) => (trip.settle = settle);
    // As with a processor that cannot be asked.
    world.ctx.processor.lookup = () => null;
    await trip.driver.drive();
    await trip.driver.post(`${trip.path}/complete`);
    return trip;
  }

  test('settle a pending capture once, however often and late they come', async () => {
    const { rider, path, settle } = await completeWithLateCapture();
    await world.advance(5 * MINUTE);
    expect((await rider.get(path)).paymentStatus).toBe('authorized');
    settle();
    const messages = [...bank.webhooks, ...bank.webhooks].reverse();
    await Promise.all(messages.map(bank.deliver));
    await world.advance(HOUR);
    expect(await rider.get(path)).toMatchObject({ paymentStatus: 'captured', review: null });
    expect(await audit()).toEqual([]);
  });

  test('may come before the call has answered', async () => {
    const { authorize } = world.ctx.processor;
    world.ctx.processor.authorize = async (call) => {
      const { ref } = await authorize(call);
      await bank.deliver(bank.webhooks.pop());
      return { pending: true, ref };
    };
    const { ride } = await world.rideAt('completed', { card: 'tok_pays' });
    expect([ride.paymentStatus, await audit()]).toEqual(['captured', []]);
  });

  test('change nothing if forged, or about something else', async () => {
    const { rider, path } = await completeWithLateCapture();
    const before = await rider.get(path);
    const { body, headers } = bank.webhooks.pop();
    const forged = body.replace(paymentOf('authorize').key, paymentOf('capture').key);
    for (const message of [{ body: forged, headers }, { body: forged }, {}]) {
      expect((await bank.deliver(message)).status).toBe(400);
    }
    bank.standIn.notify('payment', { id: 'other', key: 'order-7', status: 'succeeded' });
    bank.standIn.notify('payout', {});
    dispute('dispute_opened', { id: 'other' }, 500);
    for (const message of bank.webhooks) expect((await bank.deliver(message)).status).toBe(200);
    expect(await rider.get(path)).toEqual(before);
    await world.advance(8 * DAY);
    expect(await world.db.reversal.count()).toBe(0);
  });

  test('enter a chargeback once, also an early one, and undo it when it is won', async () => {
    const [admin, { path, settle }] = [await world.admin(), await completeWithLateCapture()];
    dispute('dispute_opened', paymentOf('capture'), 600);
    const chargeback = bank.webhooks.at(-1);
    await bank.deliverAll();
    settle();
    await bank.deliverAll();
    await world.advance(MINUTE);
    await bank.deliver(chargeback);
    expect(await admin.get(path)).toMatchObject({
      amountChargedBack: 600,
      amountRefundable: 400,
      amountOwed: 0,
      needsReview: true,
      reviewReasons: ['chargeback'],
    });
    dispute('dispute_won', paymentOf('authorize'), 600);
    await bank.deliverAll();
    const where = { kind: 'chargeback' };
    const entries = await world.db.bookEntry.findMany({ where, orderBy: { number: 'asc' } });
    expect([entries.map(({ amount }) => amount), await audit()]).toEqual([[600, -600], []]);
  });

  test('take back a refund that failed after all', async () => {
    const [admin, { path }] = [
      await world.admin(),
      await world.rideAt('completed', { card: 'tok_pays' }),
    ];
    await admin.post(`/admin${path}/refund`, { reason: 'Goodwill' });
    dispute('dispute_opened', paymentOf('refund'), 1000);
    bank.webhooks.reverse();
    await bank.deliverAll();
    expect(await admin.get(path)).toMatchObject({
      paymentStatus: 'captured',
      amountRefunded: 0,
      reviewReasons: ['refund_declined'],
    });
  });

  test('take back only the part refund that failed, and leave the others as ordered', async () => {
    const admin = await world.admin();
    const { path } = await world.rideAt('completed', { card: 'tok_pays' });
    const refund = (amount) => admin.post(`/admin${path}/refund`, { reason: 'Goodwill', amount });
    await refund(100);
    const failed = paymentOf('refund');
    await refund(200);
    const send = world.ctx.processor.refund;
    world.ctx.processor.refund = () => Promise.reject(new Error('down'));
    await refund(300);
    dispute('dispute_opened', failed, 100);
    await bank.deliverAll();
    world.ctx.processor.refund = send;
    await world.advance(MINUTE);
    expect(await admin.get(path)).toMatchObject({
      amountRefunded: 500,
      amountRefundable: 500,
      adjustments: [{ isDeclined: true }, { isDeclined: false }, { isDeclined: false }],
    });
    expect((await refund(100)).amountRefunded).toBe(600);
  });
});
