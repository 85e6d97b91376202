import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../../common/rules.js';
import { fixesSince, planDrive } from '../../../common/simulatedDrive.js';
import { tripNear } from '../../src/seeds/scripted/trips.js';
import { LANDMARKS } from '../../src/seeds/landmarks.js';
import { eventually, place, skipTo, useDemo } from './support.js';

const town = useDemo({ memory: true });
let driver, pingedAt;

/** What the app does with its simulated GPS. */
async function ping() {
  const drive = planDrive(await driver.get('/demo/journey'));
  const pings = fixesSince(drive, pingedAt ?? town.now(), town.now());
  pingedAt = town.now();
  await driver.post('/driver/pings', { pings });
}

/** Returns the offer that the driver then holds, if any. */
async function waitOnline(milliseconds) {
  await town.advance(0);
  for (let left = milliseconds; left > 0; left -= 15 * SECOND) {
    await town.advance(Math.min(left, 15 * SECOND));
    await ping();
  }
  await town.ctx.background.idle();
  return driver.get('/driver/offer');
}

const answer = (offer, accept) => driver.emit('offer:response', { offerId: offer.id, accept });
const activeRides = () => town.db.ride.count({ where: { endedAt: null } });

beforeAll(async () => {
  driver = await town.signIn('driver@example.org');
  await driver.connect();
});
beforeEach(async () => {
  await town.advance(SECOND);
  await driver.put('/driver/online', { online: true });
  await ping();
});
afterEach(async () => {
  await driver.put('/driver/online', { online: false });
  await town.advance(10 * SECOND);
});

test('a scripted rider calls, and the simulated car drives a trip that is metered', async () => {
  const offer = await waitOnline(5 * SECOND);
  expect(await driver.refused('post', '/demo/skip')).toMatchObject({ code: 'nothing_to_skip' });
  await answer(offer, true);
  const tap = (name) => driver.post(`/rides/${offer.rideId}/${name}`, {});

  await driver.skip();
  await ping();
  expect((await driver.refused('post', '/demo/skip')).message).toMatch(/tap is yours/);
  await tap('arrive');
  await tap('start');
  await driver.skip();
  await ping();
  const ride = await tap('complete');

  expect(ride.distanceSource).toBe('metered');
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
  expect(await town.db.ride.count({ where: { needsReview: true } })).toBe(0);
  await eventually(async () => expect((await driver.get('/me')).ratingCount).toBe(1));
});

test('a declined scripted rider leaves without taking a scripted car, and another calls', async () => {
  await driver.skip();
  const offer = await waitOnline(0);
  await answer(offer, false);
  expect((await waitOnline(30 * SECOND)).rideId).not.toBe(offer.rideId);
  expect(await town.db.ride.findUnique({ where: { id: offer.rideId } })).toMatchObject({
    status: 'cancelled',
    driverId: null,
  });
});

test('a person’s request comes first, and goes to a scripted driver once declined', async () => {
  await driver.skip();
  // A scripted car stands at this very pickup.
  const rider = await town.request(place('Ullevi'), place('Järntorget'));
  const offer = await waitOnline(2 * SECOND);
  expect(offer.rideId).toBe(rider.rideId);
  expect((await rider.refused('post', '/demo/skip')).message).toMatch(/tap is theirs/);

  await answer(offer, false);
  expect((await skipTo(rider, 'accepted')).driver.name).toBe('Sara Nilsson');
  await rider.post(`/rides/${rider.rideId}/cancel`, {});
  rider.socket.close();
});

test('scripted riders hold back while a person has the rider’s app open', async () => {
  const rider = await town.signIn('rider@example.org');
  await rider.connect();
  expect(await waitOnline(MINUTE)).toBeNull();
  expect(await activeRides()).toBe(0);
  expect(await waitOnline(MINUTE + 5 * SECOND)).not.toBeNull();
});

test('every trip that a scripted rider may ask for can be quoted', async () => {
  for (const [turn, car] of LANDMARKS.entries()) {
    const quote = await driver.post('/quote', tripNear(LANDMARKS, car, turn));
    expect(quote.km).toBeLessThan(12);
  }
});
