import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../common/rules.js';
import { apply } from './support/coops.js';
import { PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const THREE_KM_OFF = TOWN.at(4000, 1000);
const textsOf = async (person, path) =>
  (await person.get(`${path}/messages`)).map(({ text }) => text);

test('the note reaches the driver who accepts, but no offer or admin, and ends with the ride', async () => {
  const [rider, driver, admin] = [await world.rider(), await world.driver(), await world.admin()];
  const { id: quoteId } = await rider.quote();
  const { id, note } = await rider.post('/rides', { quoteId, note: ' Apt 4, ring twice ' });
  expect(note).toBe('Apt 4, ring twice');
  expect(JSON.stringify([await driver.heard('offer'), driver.received('ride')])).not.toMatch('Apt');
  await driver.answer(true);
  expect((await driver.get('/rides/active')).note).toBe(note);
  expect((await admin.get(`/rides/${id}`)).note).toBeNull();
  await rider.post(`/rides/${id}/cancel`);
  expect((await world.db.ride.findUnique({ where: { id } })).note).toBeNull();
});

test('the rider sees the car’s colour, which a stored vehicle may lack', async () => {
  expect((await world.rideAt('accepted')).ride.driver.vehicleColour).toBeNull();
  const [member, admin] = [await world.person(), await world.admin()];
  await apply(member, world.coop, { vehicleColour: ' Dark blue ' });
  await admin.put(`/admin/drivers/${member.id}`, { status: 'approved' });
  await member.put('/driver/online', { online: true });
  await member.post('/driver/pings', { pings: [{ ...PICKUP, ts: world.clock.now() }] });
  const rider = await world.rider();
  await rider.request();
  await member.emit('offer:response', { offerId: (await member.heard('offer')).id, accept: true });
  expect((await rider.get('/rides/active')).driver.vehicleColour).toBe('Dark blue');
});

test('an offer gives the way to the pickup by road', async () => {
  const driver = await world.driver({ at: TOWN.at(2500, 3000) });
  await (await world.rider()).request();
  const offer = await driver.heard('offer');
  // 2.5 km in a straight line, across a grid of streets.
  expect(offer.pickupKm).toBeCloseTo(3.5, 1);
  expect(offer.pickupMin).toBeGreaterThanOrEqual(7);
  expect(await driver.get('/driver/offer')).toEqual(offer);
});

describe('messages', () => {
  test('they pass both ways, survive a restart, and are erased when the ride ends', async () => {
    const { rider, driver, ride, path } = await world.rideAt('accepted');
    await rider.post(`${path}/messages`, { text: 'On my way down' });
    expect(await driver.heard('message')).toMatchObject({
      rideId: ride.id,
      from: 'rider',
      text: 'On my way down',
    });
    await driver.post(`${path}/messages`, { text: '<b>I’m outside</b> 🚕' });
    await world.restart();
    expect(await textsOf(rider, path)).toEqual(['<b>I’m outside</b> 🚕', 'On my way down']);
    await rider.post(`${path}/cancel`);
    expect(await world.db.message.count()).toBe(0);
    expect((await driver.refused('post', `${path}/messages`, { text: 'Hi' })).code).toBe(
      'ride_ended',
    );
  });

  test('none is sent before acceptance, and the next driver reads none of the last one’s', async () => {
    const { rider, driver, path } = await world.rideAt('accepted');
    const next = await world.driver();
    await rider.post(`${path}/messages`, { text: 'The door code is 1234' });
    await driver.post(`${path}/cancel`);
    expect((await rider.refused('post', `${path}/messages`, { text: 'Hi' })).code).toBe(
      'wrong_state',
    );
    await next.answer(true);
    expect(await textsOf(next, path)).toEqual([]);
    expect((await driver.refused('get', `${path}/messages`)).status).toBe(404);
  });

  test('a retry is stored once, and length and rate have limits', async () => {
    const { rider, driver, path } = await world.rideAt('accepted');
    const send = (person, text, id) => person.call('post', `${path}/messages`, { text, id });
    const id = randomUUID();
    await Promise.all([send(rider, 'Hello', id), send(rider, 'Hello', id)]);
    expect(await textsOf(driver, path)).toEqual(['Hello']);
    expect((await send(rider, 'Hello', id)).body.draftId).toBe(id);
    expect((await send(rider, '🙂'.repeat(200))).status).toBe(200);
    expect((await send(rider, 'a'.repeat(201))).body.message).toMatch('200 characters');
    expect((await send(rider, '  ')).status).toBe(400);
    for (let n = 2; n < 15; n++) await send(rider, `${n}`);
    expect((await send(rider, 'One more')).body.code).toBe('too_many');
    expect((await send(driver, 'OK')).status).toBe(200);
    world.tick(MINUTE);
    expect((await send(rider, 'One more')).status).toBe(200);
  });
});

describe('an Arrived that is tapped 3 km away', () => {
  async function arriveFarOff() {
    const [rider, driver] = [await world.rider(), await world.driver({ at: THREE_KM_OFF })];
    const path = `/rides/${(await rider.request()).id}`;
    await driver.answer(true);
    return { rider, driver, path, ride: await driver.post(`${path}/arrive`) };
  }

  test('is no arrival until the car is at the meeting point', async () => {
    const { rider, driver, ride, path } = await arriveFarOff();
    expect(ride).toMatchObject({ status: 'arrived', waitingSince: null });
    await driver.drive({ fromMetres: 4000, toMetres: 1400, minutes: 6 });
    await world.advance(2 * SECOND);
    expect((await rider.get(path)).waitingSince).toBeNull();
    expect((await driver.refused('post', `${path}/no-show`)).code).toBe('too_far');
    await driver.drive({ fromMetres: 1400, toMetres: 1000, minutes: 1 });
    await world.advance(2 * SECOND);
    const { waitingSince } = await rider.heard('ride', (news) => news.waitingSince);
    expect(Date.parse(waitingSince)).toBe(world.clock.now());
  });

  test('can be taken back', async () => {
    const { driver, path } = await arriveFarOff();
    await driver.delete(`${path}/arrive`);
    expect(await driver.delete(`${path}/arrive`)).toMatchObject({
      status: 'accepted',
      arrivedAt: null,
    });
  });

  test('has the rider’s fee marked for review, and the rider is told that and the outcome', async () => {
    const { rider, driver, path } = await arriveFarOff();
    await world.advance(3 * MINUTE);
    await driver.pingFrom(THREE_KM_OFF);
    expect(await rider.post(`${path}/cancel`)).toMatchObject({
      amountDue: 300,
      review: { status: 'open' },
    });
    const admin = await world.admin();
    expect((await admin.get(path)).reviewReasons).toEqual(['fee_driver_far']);
    await admin.post(`/admin${path}/refund`, { reason: 'The car was not there' });
    expect((await rider.get(path)).review).toEqual({
      status: 'closed',
      outcome: 'refunded',
      reply: null,
    });
  });
});

test('a fee is marked when the driver arrived and then drove off', async () => {
  const { rider, driver, path } = await world.rideAt('arrived');
  await driver.drive({ toMetres: 2500, minutes: 3 });
  expect((await rider.post(`${path}/cancel`)).review.status).toBe('open');
});

describe('a rider who does not come', () => {
  async function noShow() {
    const people = await world.rideAt('arrived');
    const { driver, path } = people;
    await world.advance(5 * MINUTE - 1);
    expect((await driver.refused('post', `${path}/no-show`)).code).toBe('too_early');
    world.tick(1);
    const next = await world.driver();
    await driver.post(`${path}/no-show`);
    expect((await driver.post(`${path}/no-show`)).driverId).toBeNull();
    return { ...people, next };
  }

  test('pays nothing, and no second member is sent to the empty kerb', async () => {
    const { rider, next, path } = await noShow();
    await world.advance(3 * MINUTE - 1);
    await next.pingFrom(PICKUP);
    await world.advance(0);
    expect(await rider.get(path)).toMatchObject({ status: 'requested', awaitingRider: true });
    await world.advance(1);
    expect(await rider.get(path)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'driver',
      endReason: 'no_show',
      amountDue: 0,
      paymentStatus: 'voided',
    });
    expect(next.received('offer')).toEqual([]);
  });

  test('gets a whole second search by saying that they still want the ride', async () => {
    const { rider, next, path } = await noShow();
    await world.advance(170 * SECOND);
    await rider.post(`${path}/search-again`);
    await world.advance(MINUTE);
    await next.pingFrom(PICKUP);
    await world.advance(0);
    await next.answer(true);
    await next.post(`${path}/arrive`);
    await world.advance(5 * MINUTE);
    expect(await next.post(`${path}/no-show`)).toMatchObject({
      status: 'cancelled',
      endReason: 'no_show',
    });
  });
});
