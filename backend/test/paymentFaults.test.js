import { afterEach, describe, expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { changeRide } from '../src/services/flows/changeRide.js';
import { createDeadlinePoll } from '../src/services/flows/deadlines.js';
import { keepTrialApart } from '../src/services/flows/readiness.js';
import { newsHeard, settleRide } from '../src/services/flows/ride.js';
import { auditRides } from './support/audit.js';
import { addNeighbour } from './support/coops.js';
import { useWorld } from './support/world.js';

const world = useWorld();

afterEach(() => vi.restoreAllMocks());

const addCard = (rider, providerToken, coopId) =>
  rider.post('/payment-methods', { providerToken, coopId });

/** Keeps each call of a method waiting until `release()`. */
function hang(method) {
  const real = world.ctx.processor[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(world.ctx.processor, method);
  spy.mockImplementation((call) => released.then(() => real(call)));
  return { spy, release };
}

async function withMethods(methods, work) {
  const { processor } = world.ctx;
  world.ctx.processor = { ...processor, ...methods };
  await work().finally(() => (world.ctx.processor = processor));
}

test('Pay now goes through while the failed hold is still being released', async () => {
  const { rider, driver, path } = await world.rideAt('in_progress', { card: 'fake_capture_fails' });
  const { id: paymentMethodId } = await addCard(rider, 'fake_ok');
  const { spy, release } = hang('void');
  const completing = driver.call('post', `${path}/complete`);
  await vi.waitFor(() => expect(spy).toHaveBeenCalled());

  const waits = vi.spyOn(world.ctx.background, 'runAndWait');
  const paying = rider.post(`${path}/pay`, { paymentMethodId });
  await vi.waitFor(() => expect(waits).toHaveBeenCalled());
  release();
  await completing;
  expect(await paying).toMatchObject({ paymentStatus: 'captured', amountOwed: 0 });
  expect(await auditRides(world.db)).toEqual([]);
});

describe('a processor that does not answer', () => {
  test('ends a request after 30 s, says why, and gets no hold once it is back', async () => {
    const [rider, driver] = [await world.rider(), await world.driver()];
    world.fault = () => 'timeout';
    const path = `/rides/${(await rider.request()).id}`;
    await world.advance(29 * SECOND);
    expect((await rider.get(path)).status).toBe('requested');
    await world.advance(SECOND);
    expect(await rider.get(path)).toMatchObject({
      status: 'cancelled',
      endReason: 'processor_down',
      paymentStatus: 'pending',
    });
    world.fault = undefined;
    await world.advance(HOUR);
    expect((await rider.get(path)).paymentStatus).toBe('voided');
    expect([await world.processorRecord(), driver.received('offer')]).toEqual([[], []]);
    expect(await rider.get('/payment-methods')).toEqual([rider.card]);
  });

  test('takes none of the search’s time', async () => {
    const rider = await world.rider();
    world.fault = () => 'timeout';
    const { id } = await rider.request();
    world.fault = undefined;
    await world.advance(25 * SECOND);
    expect((await rider.get(`/rides/${id}`)).searchStartedAt).toBe(
      world.clock.date().toISOString(),
    );
  });

  test('has a hold voided that turns up after it was given up', async () => {
    const rider = await world.rider();
    const authorize = vi.spyOn(world.ctx.processor, 'authorize');
    authorize.mockRejectedValueOnce(new Error('Stuck on its way'));
    const { id, quotedFare } = await rider.request();
    await rider.post(`/rides/${id}/cancel`);
    const hold = await world.db.paymentOperation.findFirst();
    expect(hold.declineCode).toBe('not_sent');
    const outcome = await authorize(authorize.mock.calls[0][0]);
    await changeRide(world.ctx, id, (change) => newsHeard(change, hold, outcome));
    await world.advance(0);
    expect(await world.processorRecord()).toEqual([
      `authorize ${quotedFare}`,
      `void ${quotedFare}`,
    ]);
    expect(await auditRides(world.db)).toEqual([]);
  });

  test('holds up no Complete, and is not asked again while a call may still run', async () => {
    const { driver, rider, path, ride } = await world.rideAt('in_progress');
    await driver.drive();
    const { spy, release } = hang('capture');
    const lookup = vi.spyOn(world.ctx.processor, 'lookup');
    const waiting = vi.spyOn(world.ctx.background, 'runAndWait');
    const { body } = await driver.call('post', `${path}/complete`);
    expect([body.status, waiting.mock.calls]).toEqual(['completed', []]);
    await vi.waitUntil(() => spy.mock.calls.length > 0, { timeout: 30_000 });
    for (const step of [5 * SECOND, 7 * SECOND]) {
      world.tick(step);
      await createDeadlinePoll(world.ctx)();
      await settleRide(world.ctx, ride.id);
    }
    release();
    await world.advance(MINUTE);
    expect([spy.mock.calls.length, lookup.mock.calls.length]).toEqual([1, 0]);
    expect((await rider.get(path)).paymentStatus).toBe('captured');
  });

  test('gets the ride marked after 15 minutes, once, also if it never found a driver', async () => {
    const [admin, rider] = [await world.admin(), await world.rider()];
    world.fault = () => 'timeout';
    const { id } = await rider.request();
    await world.advance(15 * MINUTE - SECOND);
    expect(await admin.get('/admin/rides')).toEqual([]);
    await world.advance(SECOND);
    expect(await admin.get('/admin/rides')).toMatchObject([
      { id, needsReview: true, reviewReasons: ['payment_stuck'] },
    ]);
    await admin.post(`/admin/rides/${id}/reviewed`, {});
    await world.advance(HOUR);
    expect((await admin.get(`/rides/${id}`)).needsReview).toBe(false);
  });

  test('is given the whole operation to look up', async () => {
    const rider = await world.rider();
    world.fault = (method) => method === 'authorize' && 'lost_reply';
    const { id: rideId, quotedFare: amount } = await rider.request();
    const lookup = vi.spyOn(world.ctx.processor, 'lookup');
    await world.advance(5 * SECOND);
    const token = expect.stringMatching(/^card_/);
    expect(lookup.mock.calls[0][0]).toMatchObject({ kind: 'authorize', rideId, amount, token });
  });
});

describe('a fare 0.30 over the hold', () => {
  test.each([
    ['declares', { minimumCharge: () => 50, charge: () => expect.unreachable() }],
    ['answers with', { charge: () => ({ ok: false, code: 'amount_too_small' }) }],
  ])('is written off if the processor %s a minimum, and blocks nothing', async (_, methods) => {
    const [rider, driver] = [await world.rider(), await world.driver()];
    const { id: quoteId } = await rider.quote();
    await world.db.quote.update({ where: { id: quoteId }, data: { fare: 970 } });
    const path = `/rides/${(await rider.post('/rides', { quoteId })).id}`;
    await driver.answer(true);
    for (const tap of ['arrive', 'start']) await driver.post(`${path}/${tap}`);
    await driver.drive();
    await withMethods(methods, () => driver.post(`${path}/complete`));
    expect(await rider.get(path)).toMatchObject({
      paymentStatus: 'captured',
      amountCollected: 970,
      amountWrittenOff: 30,
    });
    expect(await auditRides(world.db)).toEqual([]);
    expect(await rider.get('/payment-methods')).toEqual([rider.card]);
    expect((await rider.request()).status).toBe('requested');
  });
});

describe('a card', () => {
  test.each(['fake_declined', 'fake_capture_fails'])('%s is marked for a day', async (card) => {
    const rider = await world.rider({ card });
    await world
      .rideAt('completed', { rider })
      .catch(({ body }) => expect(body.code).toBe('card_declined'));
    expect(await rider.get('/payment-methods')).toMatchObject([{ wasDeclined: true }]);
    world.tick(DAY);
    expect(await rider.get('/payment-methods')).toEqual([rider.card]);
  });

  test('is saved once, here and at the processor, also while it backs a ride', async () => {
    const rider = await world.rider();
    expect(await addCard(rider, 'fake_ok')).toEqual(rider.card);
    const { driver, path } = await world.rideAt('in_progress', { rider });
    expect(await addCard(rider, 'fake_ok')).toEqual(rider.card);
    expect(await world.db.fakeProcessorEntry.count({ where: { kind: 'card' } })).toBe(1);
    expect((await driver.post(`${path}/complete`)).paymentStatus).toBe('captured');
  });

  test('of another co-op is offered only if the module says that it can pay', async () => {
    const rider = await world.rider({ card: null });
    const card = await addCard(rider, 'fake_ok', (await addNeighbour(world)).id);
    const offered = () => rider.get(`/payment-methods?coopId=${world.coop.id}`);
    const order = { quoteId: (await rider.quote()).id, paymentMethodId: card.id };
    expect(await offered()).toEqual([card]);
    await withMethods({ sharesCards: () => false }, async () => {
      expect(await offered()).toEqual([]);
      expect((await rider.refused('post', '/rides', order)).message).toMatch(/another co-op/);
    });
    await withMethods({ sharesCards: undefined }, async () => {
      expect(await offered()).toEqual([]);
      expect((await rider.post('/rides', order)).paymentStatus).toBe('authorized');
      expect((await addCard(rider, 'fake_ok', world.coop.id)).id).not.toBe(card.id);
    });
  });
});

test('a real processor inherits no money, debt, card or call from a trial', async () => {
  const [admin, driver] = [await world.admin(), await world.driver()];
  const paid = await world.rideAt('completed', { driver });
  const unpaid = await world.rideAt('completed', { driver, card: 'fake_capture_fails' });
  const underWay = await world.rideAt('in_progress', { driver });
  const startWith = (paymentProcessor) =>
    keepTrialApart({ ...world.ctx, settings: { paymentProcessor } });
  await startWith('./processor.js');

  const calls = [];
  world.fault = (method) => void calls.push(method);
  await driver.post(`${underWay.path}/complete`);
  await admin.post(`/admin${paid.path}/refund`, { reason: 'Goodwill' });
  await world.advance(MINUTE);
  expect(calls).toEqual([]);
  expect(await paid.rider.get('/payment-methods')).toEqual([]);
  expect((await unpaid.rider.get('/me')).unpaidRide).toBeNull();
  expect((await paid.rider.get(paid.path)).isTrial).toBe(true);
  expect((await driver.get('/driver/earnings')).trips).toEqual([]);

  const { ride } = await world.rideAt('completed', { driver });
  expect((await driver.get('/driver/earnings')).trips).toMatchObject([{ id: ride.id }]);
  await expect(startWith('fake')).rejects.toThrow(/holds real payments/);
});
