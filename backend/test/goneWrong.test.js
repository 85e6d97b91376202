import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { auditRides } from './support/audit.js';
import { DROP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const eastTo = (metres) => ({ ...TOWN.at(metres, 1000), label: `${metres} m east` });
const stand = (driver, metres, minutes, options) =>
  driver.drive({ fromMetres: metres, toMetres: metres, minutes, ...options });

/** Halfway to the hospital, the rider confirms a new destination. */
async function propose(metres, people) {
  const trip = await world.rideAt('in_progress', people);
  const { rider, driver, path } = trip;
  await driver.drive({ toMetres: 3500, minutes: 5 });
  const quote = await rider.post(`${path}/destination/quote`, { drop: eastTo(metres) });
  await rider.post(`${path}/destination`, { quoteId: quote.id });
  const acknowledge = () => driver.post(`${path}/destination/acknowledge`, { quoteId: quote.id });
  return { ...trip, quote, acknowledge };
}

describe('a forgotten Complete', () => {
  test('after a change of destination, the trip is priced at the halt', async () => {
    const { rider, driver, path, acknowledge } = await propose(4500);
    await acknowledge();
    await driver.drive({ fromMetres: 3500, toMetres: 4500, minutes: 2 });
    await stand(driver, 4500, 1);
    await driver.drive({ fromMetres: 4500, toMetres: 19_000, minutes: 40 });
    await driver.post(`${path}/complete`);
    expect(await rider.get(path)).toMatchObject({
      pricedAtStop: true,
      actualKm: 3.5,
      actualMin: 8,
      finalFare: 790,
      amountUndecided: 0,
    });
  });

  test.each([
    ['drives on', (driver) => driver.drive({ fromMetres: 6000, toMetres: 6400, minutes: 1 }), 11],
    ['stays parked', (driver) => stand(driver, 6000, 20), 13],
    ['has put the phone away', () => world.tick(20 * MINUTE), 13],
  ])('when the driver %s, at most three minutes of the halt count', async (_, then, minutes) => {
    const { driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    await stand(driver, 6000, 1);
    await then(driver);
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      pricedAtStop: true,
      actualKm: 5,
      actualMin: minutes,
      finalFare: 850 + 15 * minutes,
    });
  });

  test('a Complete within three minutes of the halt is priced as tapped', async () => {
    const { driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    await stand(driver, 6000, 3);
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      pricedAtStop: false,
      actualMin: 13,
    });
  });

  test('a queue just short of the drop-off does not end the trip', async () => {
    const { driver, path } = await world.rideAt('in_progress');
    await driver.drive({ toMetres: 5880 });
    await stand(driver, 5880, 4);
    await driver.drive({ fromMetres: 5880, minutes: 0.4 });
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      pricedAtStop: false,
      actualMin: 14.4,
    });
  });

  test('an earlier halt at what only later became the destination does not count', async () => {
    const { rider, driver, path } = await world.rideAt('in_progress');
    await stand(driver, 1000, 1);
    await driver.drive({ toMetres: 3000, minutes: 4 });
    const { id: quoteId } = await rider.post(`${path}/destination/quote`, { drop: eastTo(1000) });
    await rider.post(`${path}/destination`, { quoteId });
    await driver.post(`${path}/destination/acknowledge`, { quoteId });
    await driver.drive({ fromMetres: 3000, toMetres: 1250, minutes: 4 });
    expect(await driver.post(`${path}/complete`)).toMatchObject({
      pricedAtStop: false,
      actualMin: 9,
    });
  });
});

describe('an uncapped fare far above its new quote', () => {
  async function overrun(people) {
    const trip = await propose(11_000, people);
    await trip.acknowledge();
    await trip.driver.drive({ fromMetres: 3500, toMetres: 11_000, minutes: 65 });
    await trip.driver.post(`${trip.path}/complete`);
    const cap = Math.floor(trip.quote.fare * 1.2);
    return { ...trip, cap, ride: await trip.rider.get(trip.path), admin: await world.admin() };
  }

  test('the excess waits for an admin, blocks nothing, and is charged once', async () => {
    const { rider, admin, ride, cap, path } = await overrun();
    const excess = ride.finalFare - cap;
    expect(excess).toBeGreaterThan(100);
    expect(ride).toMatchObject({
      amountCollected: cap,
      amountUndecided: excess,
      paymentStatus: 'captured',
      review: { status: 'open' },
    });
    await rider.post(`/rides/${(await rider.request()).id}/cancel`);

    const charge = (amount) => admin.call('post', `/admin${path}/charge`, { amount });
    expect((await charge(excess - 1)).body.code).toBe('amount_changed');
    await Promise.all([charge(excess), charge(excess)]);
    expect(await rider.get(path)).toMatchObject({
      amountCollected: ride.finalFare,
      amountUndecided: 0,
      review: { status: 'closed', outcome: 'charged' },
    });
    expect(await auditRides(world.db)).toEqual([]);
  });

  test.each([
    ['by an admin', ({ admin, path }) => admin.post(`/admin${path}/waive`)],
    ['after 14 days', () => world.advance(14 * DAY)],
  ])('it is waived %s, and the lines then add up to the cap', async (_, waive) => {
    const trip = await overrun();
    await world.advance(0);
    await waive(trip);
    const ride = await trip.rider.get(trip.path);
    expect(ride).toMatchObject({
      finalFare: trip.cap,
      amountCollected: trip.cap,
      amountUndecided: 0,
      review: { status: 'closed', outcome: 'waived' },
    });
    expect(ride.lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(trip.cap);
    const late = await trip.admin.refused('post', `/admin${trip.path}/charge`, { amount: 1 });
    expect(late.code).toBe('nothing_to_decide');
  });

  test('closing a review that showed no excess does not charge one unseen', async () => {
    const { admin, cap, path } = await overrun();
    const refusal = await admin.refused('post', `/admin${path}/reviewed`, { amount: 0 });
    expect([refusal.code, (await admin.get(path)).amountCollected]).toEqual([
      'amount_changed',
      cap,
    ]);
  });

  test.each([
    ['a reported problem', ({ driver, path }) => driver.post(`${path}/problem`, { text: 'Mud' })],
    [
      'a declined refund',
      async ({ admin, path }) => {
        const { refund } = world.ctx.processor;
        world.ctx.processor.refund = async () => ({ ok: false });
        await admin.refused('post', `/admin${path}/refund`, { reason: 'Detour', amount: 100 });
        world.ctx.processor.refund = refund;
      },
    ],
  ])('when it lapses, the rider is told, and %s still waits for the admin', async (_, happen) => {
    const trip = await overrun();
    await world.advance(0);
    await happen(trip);
    await world.advance(14 * DAY);
    expect(await trip.admin.get(trip.path)).toMatchObject({
      needsReview: true,
      amountUndecided: 0,
    });
    expect((await trip.rider.get(trip.path)).review).toMatchObject({ outcome: 'waived' });
  });

  test('a later report neither reopens the charge for the other person nor hides its outcome', async () => {
    const { rider, driver, admin, path } = await overrun();
    const { review } = await admin.post(`/admin${path}/waive`);
    await driver.post(`${path}/problem`, { text: 'Mud on the seat' });
    expect((await rider.get(path)).review).toEqual(review);
    await admin.post(`/admin${path}/reviewed`);
    expect((await rider.get(path)).review).toEqual(review);
  });

  test('charged in a later week, it leaves the member’s ended week as it was', async () => {
    const { driver, admin, ride, path } = await overrun();
    await world.advance(7 * DAY);
    const endedWeek = async () => {
      const { week, trips } = await driver.get('/driver/earnings?week=2026-06-10');
      return [week.total, trips.map(({ amount }) => amount)];
    };
    const before = await endedWeek();
    await admin.post(`/admin${path}/charge`, { amount: ride.amountUndecided });
    expect(await endedWeek()).toEqual(before);
  });

  test('no admin confirms it on a ride that they drove', async () => {
    const { driver, ride, cap, path } = await overrun();
    await world.db.user.update({ where: { id: driver.id }, data: { role: 'admin' } });
    const amount = ride.amountUndecided;
    expect((await driver.refused('post', `/admin${path}/charge`, { amount })).code).toBe(
      'own_ride',
    );
    expect((await driver.refused('post', `/admin${path}/reviewed`)).code).toBe('own_ride');
    expect((await driver.get(path)).amountCollected).toBe(cap);
  });
});

describe('a change of destination', () => {
  test('its price is refused once it is over a minute old', async () => {
    const { rider, driver, path } = await world.rideAt('in_progress');
    const { id: quoteId } = await rider.post(`${path}/destination/quote`, { drop: eastTo(9000) });
    await driver.drive({ toMetres: 1500, minutes: 1 });
    world.tick(1);
    const refusal = await rider.refused('post', `${path}/destination`, { quoteId });
    expect(refusal.code).toBe('quote_expired');
  });

  test('it lapses after two minutes, and the rider is told', async () => {
    const { rider, path, acknowledge } = await propose(9000);
    await world.advance(2 * MINUTE - 2 * SECOND);
    expect((await rider.get(path)).pendingDestination).not.toBeNull();
    await world.advance(2 * SECOND);
    expect(await rider.heard('ride', (ride) => ride.destinationLapsedAt)).toMatchObject({
      pendingDestination: null,
    });
    expect(await acknowledge()).toMatchObject({ dropLabel: DROP.label, destinationChanged: false });
  });

  test('it has lapsed when the driver reconnects at the old drop-off', async () => {
    const { driver, path, acknowledge } = await propose(9000);
    await driver.drive({ fromMetres: 3500, minutes: 1.8 });
    const ride = await acknowledge();
    expect(ride).toMatchObject({ dropLabel: DROP.label, pendingDestination: null });
    expect(ride.destinationLapsedAt).not.toBeNull();
    expect((await driver.post(`${path}/complete`)).finalFare).toBe(952);
  });

  test('a rider who has already reached the drop-off can still be driven on', async () => {
    const { rider, driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    const { id: quoteId } = await rider.post(`${path}/destination/quote`, { drop: eastTo(9000) });
    await rider.post(`${path}/destination`, { quoteId });
    await stand(driver, 6000, 0.2);
    const ride = await driver.post(`${path}/destination/acknowledge`, { quoteId });
    expect(ride.destinationChanged).toBe(true);
  });
});

describe('a trip that is driven without signal while the rider cancels', () => {
  /** Returns the driver's queue, to be sent when the signal is back. */
  async function driveUnseen(cancelAfterMs) {
    const trip = await world.rideAt('arrived');
    const { rider, driver, path } = trip;
    world.tick(3 * MINUTE);
    const startedAt = world.clock.now();
    const pings = await driver.drive({ send: false });
    const completedAt = world.clock.now();
    world.tick(cancelAfterMs - 10 * MINUTE);
    await rider.post(`${path}/cancel`);
    await world.advance(HOUR);
    const queue = {
      start: () => driver.post(`${path}/start`, { tappedAt: startedAt }),
      pings: () => driver.post('/driver/pings', { pings }),
      complete: () => driver.post(`${path}/complete`, { tappedAt: completedAt }),
    };
    return { ...trip, queue, admin: await world.admin() };
  }

  test.each([
    ['after Start', 2 * MINUTE, ['start', 'pings', 'complete']],
    ['just before Start', -10 * SECOND, ['pings', 'start', 'complete', 'start', 'complete']],
  ])('cancelled %s, it is priced for the admin, who can charge it', async (_, when, order) => {
    const { rider, driver, admin, queue, path } = await driveUnseen(when);
    for (const name of order) await queue[name]();
    const priced = {
      offlineTrip: { km: 5, minutes: 10, fare: 1000 },
      amountCollected: 300,
      amountUndecided: 700,
      review: { status: 'open' },
    };
    for (const person of [rider, driver, admin])
      expect(await person.get(path)).toMatchObject(priced);
    expect(await world.db.tracePoint.count()).toBe(0);

    await admin.post(`/admin${path}/charge`, { amount: 700 });
    const ride = await rider.get(path);
    expect(ride).toMatchObject({
      finalFare: 1000,
      amountCollected: 1000,
      paymentStatus: 'captured',
    });
    expect(ride.lines.map(({ amount }) => amount)).toEqual([250, 600, 150]);
    expect((await driver.get('/driver/earnings')).today.total).toBe(1000);
    expect(await auditRides(world.db)).toEqual([]);
  });

  test('if its Complete never comes, it is priced as of its last ping', async () => {
    const { admin, queue, path } = await driveUnseen(2 * MINUTE);
    await queue.start();
    await queue.pings();
    await world.advance(2 * HOUR);
    expect(await admin.get(path)).toMatchObject({ needsReview: true, amountUndecided: 700 });
  });

  test('its pings are kept although the driver’s ride before it was requested later', async () => {
    const { rider, driver: first, path } = await world.rideAt('accepted');
    const { driver } = await world.rideAt('completed');
    await first.post(`${path}/cancel`);
    await driver.answer(true);
    await driver.post(`${path}/arrive`);
    const tappedAt = world.clock.now();
    const pings = await driver.drive({ toMetres: 6200, send: false });
    await rider.post(`${path}/cancel`);
    world.tick(MINUTE);
    await driver.post(`${path}/start`, { tappedAt });
    await driver.post('/driver/pings', { pings });
    const ride = await driver.post(`${path}/complete`, { tappedAt: pings.at(-1).ts });
    expect(ride.offlineTrip.km).toBe(5.2);
  });

  test('a driver who has signal is told of the cancel, and no position of theirs is kept', async () => {
    const { rider, driver, path } = await world.rideAt('arrived');
    await rider.post(`${path}/cancel`);
    world.tick(5 * SECOND);
    await driver.pingFrom(eastTo(1050));
    const refusal = await driver.refused('post', `${path}/start`, { tappedAt: world.clock.now() });
    expect(refusal.code).toBe('ride_ended');
    expect(await world.db.tracePoint.count()).toBe(0);
  });
});

describe('a driver’s phone that dies during the trip', () => {
  async function endInSilence() {
    const trip = await world.rideAt('in_progress');
    const { rider, driver, path } = trip;
    await driver.drive({ toMetres: 5000, minutes: 8 });
    const pings = await driver.drive({ fromMetres: 5000, minutes: 4, send: false });
    world.tick(MINUTE - 1);
    expect((await rider.refused('post', `${path}/end`)).code).toBe('too_early');
    world.tick(1);
    return { ...trip, pings, ride: await rider.post(`${path}/end`) };
  }

  test('after five minutes the rider can end it, and is free to request again', async () => {
    const { rider, ride, path } = await endInSilence();
    expect(ride).toMatchObject({
      status: 'completed',
      endReason: 'rider',
      actualKm: 4,
      actualMin: 13,
      finalFare: 925,
      review: { status: 'open' },
    });
    expect((await rider.post(`${path}/end`)).finalFare).toBe(925);
    expect((await rider.request()).status).toBe('requested');
  });

  test('when the phone comes back, the admin sees the whole fare less what was paid', async () => {
    const { driver, pings, path } = await endInSilence();
    await world.advance(DAY);
    await driver.post('/driver/pings', { pings });
    expect(await driver.post(`${path}/complete`, { tappedAt: pings.at(-1).ts })).toMatchObject({
      offlineTrip: { km: 5, minutes: 12, fare: 1030 },
      amountCollected: 925,
      amountUndecided: 105,
    });
  });

  test('if it never does, the trace is deleted after three days', async () => {
    await endInSilence();
    await world.restart();
    await world.advance(3 * DAY);
    expect(await world.db.tracePoint.count()).toBe(0);
  });
});

describe('reporting a problem', () => {
  test('it reaches the admin with the rider’s contact, and the outcome reaches the receipt', async () => {
    const { rider, driver, path } = await world.rideAt('completed');
    const admin = await world.admin();
    const text = 'I left my bag in the car';
    await rider.post(`${path}/problem`, { text });
    expect((await rider.post(`${path}/problem`, { text })).review.status).toBe('open');
    expect(await driver.get(path)).toMatchObject({ review: null, problems: [] });
    expect(await admin.get('/admin/rides')).toMatchObject([
      { needsReview: true, problems: [{ from: 'rider', text, contact: rider.contact }] },
    ]);
    await admin.post(`/admin${path}/reviewed`, { reply: 'It is at our office.' });
    expect((await rider.get(path)).review).toEqual({
      status: 'closed',
      outcome: 'stands',
      reply: 'It is at our office.',
    });

    await driver.post(`${path}/problem`, { text: 'The seat was soiled' });
    const { needsReview, problems } = await admin.get(path);
    expect([needsReview, problems[1].contact]).toEqual([true, undefined]);
    expect((await rider.get(path)).review).toMatchObject({ reply: 'It is at our office.' });
  });

  test('a rider whose trip started without them can say so at once', async () => {
    const { rider, path } = await world.rideAt('in_progress');
    await rider.post(`${path}/problem`, { text: 'This trip started without me.' });
    expect(await (await world.admin()).get(path)).toMatchObject({
      status: 'in_progress',
      needsReview: true,
      reviewReasons: ['rider_problem'],
    });
  });

  test('its words go with either person’s data', async () => {
    const { rider, driver, path } = await world.rideAt('completed');
    const admin = await world.admin();
    await driver.post(`${path}/problem`, { text: 'Maja was rude' });
    await admin.post(`/admin${path}/reviewed`, { reply: 'We have spoken to Maja' });
    await admin.post(`/admin/deletions/${(await rider.post('/me/deletion')).id}/done`);
    expect(JSON.stringify([await admin.get(path), await driver.get(path)])).not.toMatch('Maja');
  });

  test('they go too with the data of a driver who gave the ride up', async () => {
    const { rider, driver, path } = await world.rideAt('accepted');
    const admin = await world.admin();
    await driver.post(`${path}/problem`, { text: 'This is Noah, and I feel ill' });
    await rider.post(`${path}/problem`, { text: 'Noah was rude' });
    await driver.post(`${path}/cancel`);
    await admin.post(`/admin/deletions/${(await driver.post('/me/deletion')).id}/done`);
    expect(JSON.stringify(await admin.get(path))).not.toMatch('Noah');
  });
});
