import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const reviewOf = async ({ id }) =>
  (await world.db.ride.findUnique({ where: { id } })).reviewReasons;

test('a ride goes from request to a captured fare, and both sides see the same lines', async () => {
  const { rider, driver, ride, path } = await world.rideAt('completed');
  expect(ride).toMatchObject({
    actualKm: 5,
    actualMin: 10,
    finalFare: 1000,
    distanceSource: 'metered',
    paymentStatus: 'captured',
  });
  expect(await driver.get(path)).toMatchObject({ lines: ride.lines, card: null, charges: [] });
  await rider.heard('ride', ({ paymentStatus }) => paymentStatus === 'captured');
  const statuses = rider
    .received('ride')
    .sort((a, b) => a.version - b.version)
    .map(({ status }) => status);
  expect([...new Set(statuses)]).toEqual([
    'requested',
    'accepted',
    'arrived',
    'in_progress',
    'completed',
  ]);
  expect(JSON.stringify(ride)).not.toContain('example.org');
  expect(await world.db.tracePoint.count()).toBe(0);
  expect(await reviewOf(ride)).toEqual([]);
});

test('a rider has one ride at a time, and trips are listed newest first in pages', async () => {
  const rider = await world.rider();
  expect(await rider.get('/rides')).toEqual([]);
  const ids = [];
  for (let n = 0; n < 3; n++) {
    ids.unshift((await rider.request()).id);
    expect(
      (await rider.refused('post', '/rides', { quoteId: (await rider.quote()).id })).code,
    ).toBe('ride_active');
    await rider.post(`/rides/${ids[0]}/cancel`);
  }
  const idsAt = async (query) => (await rider.get(`/rides?${query}`)).map(({ id }) => id);
  expect([await idsAt('limit=2'), await idsAt(`before=${ids[1]}`)]).toEqual([
    ids.slice(0, 2),
    [ids[2]],
  ]);
});

describe('taps', () => {
  test('moves are made in order, by the ride’s driver only', async () => {
    const { driver, rider, path } = await world.rideAt('accepted');
    expect((await driver.refused('post', `${path}/complete`)).code).toBe('wrong_state');
    expect((await (await world.driver()).refused('post', `${path}/arrive`)).status).toBe(404);
    await driver.post(`${path}/arrive`);
    await driver.post(`${path}/start`);
    expect((await rider.refused('post', `${path}/cancel`)).code).toBe('wrong_state');
    expect((await driver.refused('post', `${path}/cancel`)).code).toBe('wrong_state');
  });

  test('double taps give one start time and one capture', async () => {
    const { driver, ride, path } = await world.rideAt('arrived');
    const twice = (tap) => Promise.all([1, 2].map(() => driver.post(`${path}/${tap}`)));
    const [{ startedAt }] = await twice('start');
    await driver.drive();
    await twice('complete');
    expect(await driver.post(`${path}/start`)).toMatchObject({ startedAt, status: 'completed' });
    expect(await world.processorRecord()).toEqual([`authorize ${ride.quotedFare}`, 'capture 1000']);
  });

  test('a trip synced half an hour late, from a phone whose clock is wrong, is priced as driven', async () => {
    const { driver, path } = await world.rideAt('accepted');
    const phoneNow = () => world.clock.now() - 3 * HOUR;
    const startedAt = phoneNow();
    const pings = (await driver.drive({ send: false })).map((ping) => ({
      ...ping,
      ts: ping.ts - 3 * HOUR,
    }));
    const completedAt = phoneNow();
    await world.advance(30 * MINUTE);
    await driver.post(`${path}/arrive`, { tappedAt: startedAt, sentAt: phoneNow() });
    await driver.post(`${path}/start`, { tappedAt: startedAt, sentAt: phoneNow() });
    await driver.post('/driver/pings', { pings, sentAt: phoneNow() });
    const ride = await driver.post(`${path}/complete`, {
      tappedAt: completedAt,
      sentAt: phoneNow(),
    });
    expect(ride).toMatchObject({ actualMin: 10, actualKm: 5, finalFare: 1000 });
  });

  test('a tap time is bounded by the previous move and by now', async () => {
    const { driver, ride, path } = await world.rideAt('arrived');
    world.tick(MINUTE);
    expect((await driver.post(`${path}/start`, { tappedAt: 0 })).startedAt).toBe(ride.arrivedAt);
    expect(
      (await driver.post(`${path}/complete`, { tappedAt: world.clock.now() + HOUR })).actualMin,
    ).toBe(1);
  });

  test('with too few pings the quoted distance counts, and later pings are dropped', async () => {
    const { driver, path } = await world.rideAt('in_progress');
    const pings = await driver.drive({ send: false });
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      actualKm: 5,
      distanceSource: 'quoted',
    });
    await driver.post('/driver/pings', { pings });
    expect(await world.db.tracePoint.count()).toBe(0);
  });

  test('a restart mid-trip loses no distance, and the driver gets no other offer', async () => {
    const { driver, rider, ride, path } = await world.rideAt('in_progress');
    await driver.drive({ toMetres: 3500, minutes: 5 });
    await world.restart();
    expect([(await rider.get('/rides/active')).id, (await driver.get('/rides/active')).id]).toEqual(
      [ride.id, ride.id],
    );
    await (await world.rider()).request();
    expect(await driver.get('/driver/offer')).toBeNull();
    await driver.drive({ fromMetres: 3500, minutes: 5 });
    expect((await driver.post(`${path}/complete`)).actualKm).toBe(5);
  });

  test('a short trip is floored, and completing far from the drop-off is marked for review', async () => {
    const { driver, ride, path } = await world.rideAt('in_progress');
    await driver.drive({ toMetres: 3500, minutes: 5 });
    const { finalFare, lines } = await driver.post(`${path}/complete`);
    expect(finalFare).toBe(ride.fareRange.min);
    expect(lines.at(-1)).toEqual({ kind: 'floor', amount: finalFare - 625 });
    expect(await reviewOf(ride)).toEqual(['complete_far']);
  });

  test.each([
    ['just before', 5 * SECOND, ['start_far', 'complete_far']],
    ['long before', MINUTE, ['complete_far']],
  ])('a trip tapped through with the last ping %s is marked for review', async (_, ago, why) => {
    const { driver, ride, path } = await world.rideAt('accepted');
    await driver.drive({ toMetres: 3000, minutes: 2 });
    world.tick(ago);
    for (const tap of ['arrive', 'start', 'complete']) await driver.post(`${path}/${tap}`);
    expect(await reviewOf(ride)).toEqual(why);
  });

  test('starting far from the pickup is marked for review', async () => {
    const { driver, ride, path } = await world.rideAt('arrived');
    await driver.drive({ toMetres: 1500, minutes: 1 });
    await driver.post(`${path}/start`);
    await driver.drive({ fromMetres: 1500 });
    await driver.post(`${path}/complete`);
    expect(await reviewOf(ride)).toEqual(['start_far']);
  });
});

describe('cancelling', () => {
  test('acceptance check 6: three minutes after acceptance, the fee is captured', async () => {
    const { rider, driver, ride, path } = await world.rideAt('accepted');
    await world.advance(3 * MINUTE);
    await driver.pingFrom(PICKUP);
    expect(await rider.post(`${path}/cancel`)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'rider',
      paymentStatus: 'captured',
      lines: [{ kind: 'cancel_fee', amount: 300 }],
    });
    await rider.post(`${path}/cancel`);
    expect(await world.processorRecord()).toEqual([`authorize ${ride.quotedFare}`, 'capture 300']);
    expect(await reviewOf(ride)).toEqual([]);
  });

  test('it is free through 120 s', async () => {
    const { rider, path } = await world.rideAt('arrived');
    await world.advance(120 * SECOND);
    expect(await rider.post(`${path}/cancel`, { acceptedFee: 0 })).toMatchObject({
      amountDue: 0,
      paymentStatus: 'voided',
    });
  });

  test('a rider who saw no fee is asked again once there is one', async () => {
    const { rider, path } = await world.rideAt('accepted');
    await world.advance(120 * SECOND + 1);
    expect(await rider.refused('post', `${path}/cancel`, { acceptedFee: 0 })).toMatchObject({
      code: 'fee_changed',
      fee: 300,
    });
    expect((await rider.get(path)).status).toBe('accepted');
  });

  test('a fee while the driver was silent and late is marked for review', async () => {
    const { rider, ride, path } = await world.rideAt('accepted');
    await world.advance(6 * MINUTE);
    await rider.post(`${path}/cancel`);
    expect(await reviewOf(ride)).toEqual(['fee_driver_silent', 'fee_driver_late']);
  });

  test('a queued Start from before the rider’s cancel is kept and marked for review', async () => {
    const { rider, driver, ride, path } = await world.rideAt('accepted');
    const tappedAt = world.clock.now() + 10 * SECOND;
    await world.advance(MINUTE);
    await rider.post(`${path}/cancel`);
    expect((await driver.post(`${path}/arrive`, { tappedAt })).status).toBe('cancelled');
    expect((await driver.post(`${path}/start`, { tappedAt })).status).toBe('cancelled');
    expect(await reviewOf(ride)).toEqual(['start_before_cancel']);
  });

  test('a driver’s cancel re-dispatches once, on the same hold and without that driver', async () => {
    const { rider, driver: a, ride, path } = await world.rideAt('arrived');
    await world.advance(10 * MINUTE);
    await a.pingFrom(PICKUP);
    const b = await world.driver({ at: TOWN.at(3000, 1000) });
    expect(await a.post(`${path}/cancel`)).toMatchObject({
      status: 'requested',
      driverId: null,
      rider: null,
    });
    expect(await rider.get(path)).toMatchObject({
      status: 'requested',
      redispatched: true,
      driver: null,
    });
    expect(await a.get('/driver/offer')).toBeNull();
    await b.answer(true);
    await a.post(`${path}/cancel`);
    expect((await rider.get(path)).driverId).toBe(b.id);

    await b.post(`${path}/cancel`);
    expect(await rider.get(path)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'driver',
      paymentStatus: 'voided',
    });
    expect(await world.processorRecord()).toEqual([
      `authorize ${ride.quotedFare}`,
      `void ${ride.quotedFare}`,
    ]);
  });

  test('after a re-dispatch the rider cancels for free', async () => {
    const { rider, driver, path } = await world.rideAt('accepted');
    const second = await world.driver();
    await driver.post(`${path}/cancel`);
    await second.answer(true);
    await world.advance(10 * MINUTE);
    expect((await rider.post(`${path}/cancel`)).amountDue).toBe(0);
  });
});

describe('a silent driver', () => {
  test('an unstarted ride is cancelled two hours after the last sign of life, and no sooner', async () => {
    const { rider, driver, ride, path } = await world.rideAt('accepted');
    await world.advance(HOUR);
    await driver.pingFrom(PICKUP);
    await world.advance(2 * HOUR - 1);
    expect((await rider.get(path)).status).toBe('accepted');
    await world.advance(1);
    expect(await rider.get(path)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'system',
      paymentStatus: 'voided',
    });
    expect(await reviewOf(ride)).toEqual(['system_ended']);
  });

  test('a started ride is completed as of its last ping', async () => {
    const { rider, driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    await world.advance(2 * HOUR);
    expect(await rider.get(path)).toMatchObject({
      status: 'completed',
      actualMin: 10,
      finalFare: 1000,
      endReason: 'abandoned',
    });
  });
});

describe('changing the destination', () => {
  const FARTHER = { ...TOWN.at(11_000, 1000), label: 'East End' };

  async function propose() {
    const cast = await world.rideAt('in_progress');
    await cast.driver.drive({ toMetres: 3500, minutes: 5 });
    const quote = await cast.rider.post(`${cast.path}/destination/quote`, { drop: FARTHER });
    const ride = await cast.rider.post(`${cast.path}/destination`, { quoteId: quote.id });
    return { ...cast, quote, ride };
  }

  test('the new quote is for the whole trip, and lifts the cap once acknowledged', async () => {
    const { driver, rider, quote, path } = await propose();
    expect(quote).toMatchObject({ km: 10, fareRange: { max: null } });
    await driver.heard('ride', (ride) => ride.pendingDestination?.label === 'East End');
    const ride = await driver.post(`${path}/destination/acknowledge`, { quoteId: quote.id });
    expect(ride).toMatchObject({
      dropLabel: 'East End',
      quotedFare: quote.fare,
      pendingDestination: null,
    });
    await rider.heard('route', ({ km }) => km > 7);

    await driver.drive({ fromMetres: 3500, toMetres: 11_000, minutes: 65 });
    const { actualKm, finalFare, paymentStatus } = await driver.post(`${path}/complete`);
    expect(actualKm).toBeCloseTo(10, 1);
    expect([finalFare, paymentStatus]).toEqual([
      Math.round(250 + 120 * actualKm + 15 * 70),
      'captured',
    ]);
    expect(await reviewOf(ride)).toEqual(['uncapped_over']);
  });

  test('until the driver’s app acknowledges it, the old quote stands', async () => {
    const { driver, ride, path } = await propose();
    await driver.drive({ fromMetres: 3500, toMetres: 11_000, minutes: 15 });
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      dropLabel: DROP.label,
      finalFare: ride.fareRange.max,
    });
  });

  test('the rider can withdraw it until the driver’s app acknowledges it, but not after', async () => {
    const { rider, driver, quote, path } = await propose();
    const acknowledge = () => driver.post(`${path}/destination/acknowledge`, { quoteId: quote.id });
    expect((await rider.delete(`${path}/destination`)).pendingDestination).toBeNull();
    expect(await acknowledge()).toMatchObject({ dropLabel: DROP.label, destinationChanged: false });
    await rider.post(`${path}/destination`, { quoteId: quote.id });
    await acknowledge();
    expect((await rider.delete(`${path}/destination`)).dropLabel).toBe('East End');
  });

  test('it does not bind a trip whose Complete was tapped before the acknowledgement', async () => {
    const { driver, quote, path } = await propose();
    await driver.drive({ fromMetres: 3500, minutes: 5 });
    const tappedAt = world.clock.now();
    world.tick(MINUTE);
    await driver.post(`${path}/destination/acknowledge`, { quoteId: quote.id });
    expect(await driver.post(`${path}/complete`, { tappedAt })).toMatchObject({
      dropLabel: DROP.label,
      destinationChanged: false,
      finalFare: 1000,
    });
  });

  test('a move under 200 m is refused, and such a quote makes no ride of its own', async () => {
    const { rider, driver, quote, path } = await propose();
    const drop = { ...TOWN.at(6150, 1000), label: 'Next door' };
    expect((await rider.refused('post', `${path}/destination/quote`, { drop })).code).toBe(
      'too_close',
    );
    await driver.post(`${path}/complete`);
    expect((await rider.refused('post', '/rides', { quoteId: quote.id })).status).toBe(404);
  });
});
