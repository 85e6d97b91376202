import { expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '../../common/rules.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const offeredRide = async (driver) => (await driver.get('/driver/offer'))?.rideId;

/** Requests a second apart, with nobody to ask. Each rider has their `ride`. */
async function waitInLine(count, pickup = PICKUP) {
  const riders = [];
  while (riders.length < count) {
    const rider = await world.rider();
    riders.push(Object.assign(rider, { ride: await rider.request(pickup, DROP) }));
    await world.advance(SECOND);
  }
  return riders;
}

async function comeOnline(details) {
  const driver = await world.driver(details);
  await world.advance(0);
  return driver;
}

test('a driver who comes free is offered the ride that has waited longest, at once', async () => {
  const { driver, rider, path } = await world.rideAt('accepted');
  const riders = await waitInLine(4);
  await rider.post(`${path}/cancel`);
  for (const { ride } of riders) {
    expect(await offeredRide(driver)).toBe(ride.id);
    await driver.answer(false);
  }
});

test('a new request does not get ahead of a ride that is waiting', async () => {
  const driver = await world.driver({ online: false });
  const [first] = await waitInLine(1);
  // As if the process that heard from the driver had died before making an offer.
  await world.db.driverProfile.update({
    where: { userId: driver.id },
    data: {
      online: true,
      lastLat: PICKUP.lat,
      lastLng: PICKUP.lng,
      lastSeenAt: world.clock.date(),
    },
  });
  await (await world.rider()).request();
  expect(await offeredRide(driver)).toBe(first.ride.id);
});

test('a ride that nobody can reach holds up no other, and is served once a car comes into reach', async () => {
  const [remote] = await waitInLine(1, { ...TOWN.at(14_000, 1000), label: 'East End' });
  const [near] = await waitInLine(1);
  const driver = await comeOnline();
  expect(await offeredRide(driver)).toBe(near.ride.id);
  await driver.answer(false);
  world.tick(15 * SECOND);
  await driver.pingFrom(TOWN.at(6100, 1000));
  expect((await driver.heard('offer', ({ rideId }) => rideId === remote.ride.id)).km).toBe(8);
});

test.each([
  ['from the same pickup within a minute keeps', MINUTE, PICKUP, true],
  ['later loses', MINUTE + 1, PICKUP, false],
  ['from elsewhere loses', 0, { ...TOWN.at(1500, 1000), label: 'Corner' }, false],
])('a rider who retries %s their place', async (_, after, pickup, keeps) => {
  const rider = await world.rider();
  await rider.request();
  await world.advance(160 * SECOND + 1);
  const other = await (await world.rider()).request();
  await world.advance(after);
  const retry = await rider.request(pickup, DROP);
  expect(await offeredRide(await comeOnline())).toBe(keeps ? retry.id : other.id);
});

test('a declined card does not cost a retrying rider their place', async () => {
  const rider = await world.rider();
  await rider.request();
  await world.advance(160 * SECOND + 1);
  await waitInLine(1);
  const card = await rider.post('/payment-methods', { providerToken: 'fake_declined' });
  const quoteId = (await rider.quote()).id;
  await rider.refused('post', '/rides', { quoteId, paymentMethodId: card.id });
  const retry = await rider.post('/rides', { quoteId });
  expect(await offeredRide(await comeOnline())).toBe(retry.id);
});

test('waiting rides cost no work while nothing changes', async () => {
  await waitInLine(3);
  const transactions = vi.spyOn(world.db, '$transaction');
  for (let second = 0; second < 30; second++) await world.advance(SECOND);
  expect(transactions).not.toHaveBeenCalled();
  transactions.mockRestore();
});

test('the only driver nearby is asked again after a lapse, within the five offers', async () => {
  const { rider, driver, path } = await world.rideAt('requested');
  for (let lapses = 0; lapses < 5; lapses++) {
    expect((await driver.pingFrom(PICKUP)).offer.sentAt).toBe(world.clock.date().toISOString());
    await world.advance(20 * SECOND);
  }
  expect((await rider.get(path)).status).toBe('no_driver');
  expect((await driver.get('/me')).driver.online).toBe(true);
});

test('a driver who let it lapse comes after one who is farther off, and one who declined never', async () => {
  const [near, far] = [await world.driver(), await world.driver({ at: TOWN.at(5000, 1000) })];
  const { id } = await (await world.rider()).request();
  await world.advance(20 * SECOND);
  await far.answer(false);
  expect(await offeredRide(near)).toBe(id);
  await near.answer(false);
  expect([await offeredRide(near), await offeredRide(far)]).toEqual([undefined, undefined]);
});
