import { expect, test } from 'vitest';
import { metresBetween } from '../../../common/routeLine.js';
import { MINUTE, SECOND, TRIP_PING_MS } from '../../../common/rules.js';
import { DEMO_AREA } from '../../src/seeds/demoMap.js';
import { GOTHENBURG_LAYOUT } from '../../src/seeds/gothenburg.js';
import { SCRIPTED_DRIVERS } from '../../src/seeds/people.js';
import { eventually, place, skipTo, useDemo } from './support.js';

const town = useDemo();

const freshDrivers = () =>
  town.db.driverProfile.count({
    where: { online: true, lastSeenAt: { gt: new Date(town.now() - 20 * SECOND) } },
  });

test('the demo accounts are ready, with no trips and no cards', async () => {
  const { demo } = await town.client().get('/config');
  expect(demo.accounts.map(({ role }) => role)).toEqual(['rider', 'driver', 'admin']);
  for (const { role, name, contact } of demo.accounts) {
    const person = await town.signIn(contact);
    expect(await person.get('/me')).toMatchObject({ role, name });
    expect(await person.get('/rides')).toEqual([]);
    expect(await person.get('/payment-methods')).toEqual([]);
  }
});

test('a scripted driver is within reach of every corner of town', async () => {
  expect(await freshDrivers()).toBe(SCRIPTED_DRIVERS.length);
  for (const [lng, lat] of DEMO_AREA.coordinates[0]) {
    const distances = GOTHENBURG_LAYOUT.stands.map((stand) => metresBetween(stand, { lat, lng }));
    expect(Math.min(...distances)).toBeLessThan(6000);
  }
});

test('each skip takes a ride one step on, and it is metered, paid and rated', async () => {
  const rider = await town.request(place('Gothenburg Opera'), place('Liseberg'));
  for (const status of ['accepted', 'arrived', 'in_progress', 'completed']) {
    await rider.skip();
    expect((await rider.ride()).status).toBe(status);
    expect(await freshDrivers()).toBe(SCRIPTED_DRIVERS.length);
  }

  const ride = await rider.ride();
  expect(ride).toMatchObject({ distanceSource: 'metered', paymentStatus: 'captured' });
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
  const kmPerHour = ride.actualKm / (ride.actualMin / 60);
  expect(kmPerHour).toBeGreaterThan(18);
  expect(kmPerHour).toBeLessThan(50);
  expect(await town.db.ride.count({ where: { needsReview: true } })).toBe(0);
  expect(await rider.get('/me')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect(await rider.refused('post', '/demo/skip')).toMatchObject({ code: 'nothing_to_skip' });
});

test('without a skip the car moves a few metres with each ping', async () => {
  const rider = await town.request(place('Slottsskogen'), place('Ullevi'));
  await skipTo(rider, 'accepted');
  let before = (await rider.get(`/rides/${rider.rideId}/live`)).location;
  for (let ping = 0; ping < 3; ping++) {
    town.ctx.clock.advance(TRIP_PING_MS);
    const location = await rider.heard('driver:location', ({ ts }) => ts === town.now());
    expect(metresBetween(before, location)).toBeGreaterThan(2);
    expect(metresBetween(before, location)).toBeLessThan(90);
    before = location;
  }
  expect(rider.received('route')).toHaveLength(1);
  await rider.post(`/rides/${rider.rideId}/cancel`, {});
});

test('a driver acknowledges a new destination and drives there', async () => {
  const rider = await town.request(place('Järntorget'), place('Ullevi'));
  await skipTo(rider, 'in_progress');
  await town.advance(MINUTE);
  const path = `/rides/${rider.rideId}/destination`;
  const quote = await rider.post(`${path}/quote`, { drop: place('Sahlgrenska Hospital') });
  await rider.post(path, { quoteId: quote.id });
  await rider.heard('ride', ({ destinationChanged }) => destinationChanged);

  const ride = await skipTo(rider, 'completed');
  expect(ride.actualKm / quote.km).toBeCloseTo(1, 1);
  expect(await town.db.ride.count({ where: { needsReview: true } })).toBe(0);
});

test('one rider’s skip carries other rides along instead of stranding them', async () => {
  const far = await town.request(place('Mariaplan'), place('Backaplan'));
  await skipTo(far, 'in_progress');
  const near = await town.request(place('Götaplatsen'), place('Scandinavium'));
  await far.skip();

  expect(await near.ride()).toMatchObject({ status: 'completed', distanceSource: 'metered' });
  expect((await near.ride()).actualMin).toBeLessThan(6);
  expect(await town.db.offer.count({ where: { response: 'expired' } })).toBe(0);
});

test('a suspended driver stays away, and is back once approved again', async () => {
  const admin = await town.signIn('admin@example.org');
  const members = await admin.get('/admin/drivers');
  const { userId } = members.find(({ name }) => name === SCRIPTED_DRIVERS[0].name);
  await admin.put(`/admin/drivers/${userId}`, { status: 'suspended', reason: 'To see' });
  await town.advance(MINUTE);
  expect(await freshDrivers()).toBe(SCRIPTED_DRIVERS.length - 1);

  await admin.put(`/admin/drivers/${userId}`, { status: 'approved' });
  await eventually(async () => expect(await freshDrivers()).toBe(SCRIPTED_DRIVERS.length));
});

test('a scripted driver answers a message', async () => {
  const rider = await town.request(place('Gothenburg Opera'), place('Liseberg'));
  await rider.skip();
  const path = `/rides/${(await rider.ride()).id}`;
  await rider.post(`${path}/messages`, { text: 'Where are you?' });
  await eventually(async () =>
    expect(await rider.get(`${path}/messages`)).toMatchObject([
      { from: 'driver', text: 'On my way' },
      { from: 'rider' },
    ]),
  );
  await rider.post(`${path}/cancel`);
});
