import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../common/rules.js';
import { changeRide } from '../src/services/flows/changeRide.js';
import { searchGoesOn } from '../src/services/flows/ride.js';
import { checkProcessor } from '../src/services/payments/contract/index.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();
const addCard = (rider, providerToken = 'fake_ok') =>
  rider.post('/payment-methods', { providerToken });

/** A trip under way whose quote is exactly 1000, whatever minutes the co-op expects. */
async function tripQuotedAt1000(card) {
  const rider = await world.rider({ card });
  const driver = await world.driver();
  const { id: quoteId } = await rider.quote();
  await world.db.quote.update({ where: { id: quoteId }, data: { minutes: 10, fare: 1000 } });
  const path = `/rides/${(await rider.post('/rides', { quoteId })).id}`;
  await driver.answer(true);
  await driver.post(`${path}/arrive`);
  await driver.post(`${path}/start`);
  return { rider, driver, path };
}

async function runLong({ driver, path }) {
  await driver.drive({ toMetres: 8500, minutes: 15 });
  world.tick(8.3 * MINUTE);
  await driver.drive({ fromMetres: 8500, toMetres: 8500, minutes: 0.2 });
  return driver.post(`${path}/complete`, { tappedAt: world.clock.now() - 0.2 * MINUTE });
}

test('acceptance check 7: quoted at 1000 with a formula of 1500, the fare is 1200', async () => {
  const { finalFare, lines } = await runLong(await tripQuotedAt1000());
  expect(finalFare).toBe(1200);
  expect(lines.at(-1)).toEqual({ kind: 'cap', amount: -300 });
  expect(await world.processorRecord()).toEqual(['authorize 1000', 'capture 1000', 'charge 200']);
});

test('three taps on Request make one ride and one hold', async () => {
  const rider = await world.rider();
  const { id: quoteId, fare } = await rider.quote();
  const rides = await Promise.all([1, 2, 3].map(() => rider.post('/rides', { quoteId })));
  expect(new Set(rides.map(({ id }) => id)).size).toBe(1);
  expect(await world.processorRecord()).toEqual([`authorize ${fare}`]);
});

test('a declined hold dispatches nothing, and the same quote works with another card', async () => {
  const [rider, driver] = [await world.rider({ card: 'fake_declined' }), await world.driver()];
  const { id: quoteId } = await rider.quote();
  expect((await rider.refused('post', '/rides', { quoteId })).code).toBe('card_declined');
  expect([
    await rider.get('/rides'),
    await rider.get('/rides/active'),
    await driver.get('/driver/offer'),
  ]).toEqual([[], null, null]);
  const { id: paymentMethodId } = await addCard(rider);
  expect((await rider.post('/rides', { quoteId, paymentMethodId })).paymentStatus).toBe(
    'authorized',
  );
});

test.each(['timeout', 'lost_reply'])(
  'a %s is retried with the same key, never taken for a decline',
  async (fault) => {
    const [rider, driver] = [await world.rider(), await world.driver()];
    world.fault = (method) => method !== 'lookup' && fault;
    const { id, paymentStatus, quotedFare } = await rider.request();
    expect([paymentStatus, await driver.get('/driver/offer')]).toEqual(['pending', null]);
    world.fault = undefined;
    await world.advance(5000);
    await driver.answer(true);
    await driver.post(`/rides/${id}/arrive`);
    await driver.post(`/rides/${id}/start`);
    await driver.drive();

    world.fault = () => fault;
    expect((await driver.post(`/rides/${id}/complete`)).paymentStatus).toBe('authorized');
    await world.advance(MINUTE);
    world.fault = undefined;
    await world.restart();
    await world.advance(MINUTE);
    expect((await rider.get(`/rides/${id}`)).paymentStatus).toBe('captured');
    expect(await world.processorRecord()).toEqual([`authorize ${quotedFare}`, 'capture 1000']);
  },
);

test('a search that runs while the hold is unanswered asks no driver', async () => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  world.fault = () => 'timeout';
  await changeRide(world.ctx, (await rider.request()).id, searchGoesOn);
  expect(await driver.get('/driver/offer')).toBeNull();
});

test('a hold whose answer comes after the rider cancelled is voided', async () => {
  const rider = await world.rider();
  world.fault = () => 'lost_reply';
  const { id, quotedFare } = await rider.request();
  await rider.post(`/rides/${id}/cancel`);
  world.fault = undefined;
  await world.advance(MINUTE);
  expect(await world.processorRecord()).toEqual([`authorize ${quotedFare}`, `void ${quotedFare}`]);
});

describe('a failed payment', () => {
  test('blocks requests until Pay now settles it, once, with any card', async () => {
    const { rider, ride, path } = await world.rideAt('completed', { card: 'fake_capture_fails' });
    expect(ride).toMatchObject({ status: 'completed', paymentStatus: 'failed', amountOwed: 1000 });
    expect((await rider.heard('account')).unpaidRide).toEqual({
      id: ride.id,
      amountOwed: 1000,
      currency: 'CHF',
    });
    const { id: quoteId } = await rider.quote();
    expect((await rider.refused('post', '/rides', { quoteId })).code).toBe('payment_due');
    expect((await rider.refused('post', `${path}/pay`)).code).toBe('card_declined');

    const { id: paymentMethodId } = await addCard(rider);
    const paid = await Promise.all(
      [1, 2].map(() => rider.post(`${path}/pay`, { paymentMethodId })),
    );
    expect(paid).toMatchObject([{ paymentStatus: 'captured' }, { paymentStatus: 'captured' }]);
    expect((await world.processorRecord()).slice(1)).toEqual([
      'capture 1000 declined',
      `void ${ride.quotedFare}`,
      'charge 1000 declined',
      'charge 1000',
    ]);
    expect((await rider.post('/rides', { quoteId, paymentMethodId })).status).toBe('requested');
  });

  test('a hold that has lapsed completes the ride unpaid', async () => {
    const { rider, driver, path } = await tripQuotedAt1000();
    await driver.drive();
    const tappedAt = world.clock.now();
    world.tick(8 * DAY);
    expect(await driver.post(`${path}/complete`, { tappedAt })).toMatchObject({
      status: 'completed',
      paymentStatus: 'failed',
    });
    expect((await rider.post(`${path}/pay`)).paymentStatus).toBe('captured');
    expect((await rider.get('/me')).unpaidRide).toBeNull();
  });

  test('when only the part above the hold fails, only that is owed', async () => {
    const trip = await tripQuotedAt1000();
    world.fault = (method) => method === 'charge' && 'decline';
    expect(await runLong(trip)).toMatchObject({ paymentStatus: 'failed', amountOwed: 200 });
    world.fault = undefined;
    await trip.rider.post(`${trip.path}/pay`);
    expect((await world.processorRecord()).at(-1)).toBe('charge 200');
  });
});

test.each(['JPY', 'KWD'])(
  'the processor gets %s in minor units, for the ride’s co-op',
  async (currency) => {
    await world.db.fareTable.deleteMany();
    await world.db.coop.deleteMany();
    world.coop = await world.addCoop({ currency, rates: { ...RATES, baseFare: 1110 } });
    await world.rideAt('completed');
    const capture = await world.db.fakeProcessorEntry.findFirst({ where: { kind: 'capture' } });
    expect(capture).toMatchObject({ amount: 1860, currency, coopId: world.coop.id });
  },
);

describe('cards', () => {
  const defaults = async (rider) =>
    (await rider.get('/payment-methods')).filter((card) => card.isDefault).map(({ id }) => id);

  test('the first is the default, and removing the default promotes the newest', async () => {
    const rider = await world.rider();
    const second = await addCard(rider, 'fake_declined');
    const third = await addCard(rider, 'fake_capture_fails');
    expect(rider.card).toEqual({
      id: expect.any(String),
      brand: 'Visa',
      last4: '4242',
      isDefault: true,
    });
    await rider.post(`/payment-methods/${second.id}/default`);
    expect(await defaults(rider)).toEqual([second.id]);
    await rider.delete(`/payment-methods/${second.id}`);
    expect(await defaults(rider)).toEqual([third.id]);
    expect(await world.db.fakeProcessorEntry.count({ where: { kind: 'card' } })).toBe(2);
  });

  test('cards added at once leave one default', async () => {
    const rider = await world.rider({ card: null });
    const tokens = ['fake_ok', 'fake_declined', 'fake_capture_fails'];
    await Promise.all(tokens.map((token) => addCard(rider, token)));
    expect(await defaults(rider)).toHaveLength(1);
  });

  test('one that backs an active ride stays, and nobody uses another person’s', async () => {
    const { rider, path } = await world.rideAt('accepted');
    const card = `/payment-methods/${rider.card.id}`;
    expect((await rider.refused('delete', card)).code).toBe('card_in_use');
    const other = await world.rider();
    expect((await other.refused('delete', card)).status).toBe(404);
    const order = { quoteId: (await other.quote()).id, paymentMethodId: rider.card.id };
    expect((await other.refused('post', '/rides', order)).code).toBe('no_card');
    await rider.post(`${path}/cancel`);
    await rider.delete(card);
    expect((await rider.get(path)).card).toEqual({ brand: 'Visa', last4: '4242' });
  });

  test('a card number, an unknown token and a silent processor each save nothing', async () => {
    const rider = await world.rider({ card: null });
    const refusalFor = (providerToken) =>
      rider.refused('post', '/payment-methods', { providerToken });
    expect((await refusalFor('4242 4242 4242 4242')).message).toMatch(/never a card number/);
    expect((await refusalFor('nonsense')).code).toBe('card_refused');
    world.fault = () => 'timeout';
    expect((await refusalFor('fake_ok')).code).toBe('processor_down');
    expect(await rider.get('/payment-methods')).toEqual([]);
  });
});

describe('the processor contract', () => {
  const trial = {
    coopId: 'trial',
    country: 'LI',
    currency: 'CHF',
    token: 'fake_ok',
    declinedToken: 'fake_declined',
  };
  const failuresOf = async (processor) =>
    (await checkProcessor(processor, trial)).filter(({ failure }) => failure);

  test('the fake keeps it', async () => {
    expect(await failuresOf(world.ctx.processor)).toEqual([]);
  });

  test('a processor that counts in other units breaks it', async () => {
    const { processor } = world.ctx;
    const charge = async (call) => ({
      ...(await processor.charge(call)),
      amount: call.amount / 100,
    });
    expect(await failuresOf({ ...processor, charge })).toMatchObject([
      { failure: 'It was asked for 1000 and reports 10' },
    ]);
  });

  test('a processor that believes any webhook breaks it', async () => {
    expect(await failuresOf({ ...world.ctx.processor, readWebhook: () => [] })).toMatchObject([
      { clause: 'believes no forged webhook' },
    ]);
  });

  test('a processor that ignores keys breaks it', async () => {
    const { processor } = world.ctx;
    const careless = {
      ...processor,
      charge: (call) => processor.charge({ ...call, key: crypto.randomUUID() }),
    };
    expect(await failuresOf(careless)).toMatchObject([
      { failure: 'A repeated charge must give the same ref' },
      { failure: 'Both must give the same ref' },
    ]);
  });
});
