import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE, TRIP_PING_MS } from '../../common/rules.js';
import { auditRides } from './support/audit.js';
import { onPostgres } from './support/database.js';
import { PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';
import { record, restoreReleasedData } from './upgrade/fixture.js';

// Today's server opens what release 0.1.0 stored. upgrade/story.js tells who did what. An answer
// may gain fields, but none that it had may change or go.

const { people, rides } = record;
const pathOf = (ride) => `/rides/${rides[ride]}`;

/** `as(name)` uses the sign-in that the person had before the upgrade. */
function useUpgradedWorld() {
  const world = useWorld({ stored: { now: Date.parse(record.now), restore: restoreReleasedData } });
  return { world, as: (name) => world.client(people[name].token) };
}

describe('straight after the upgrade', () => {
  const { world, as } = useUpgradedWorld();

  test.each(Object.keys(people))('%s is still signed in, and sees what they saw', async (name) => {
    const person = as(name);
    const answers = {};
    for (const page of Object.keys(record.answers[name])) answers[page] = await person.get(page);
    expect(answers).toMatchObject(record.answers[name]);
  });

  test.each(record.pastEarnings)('$name earned the same in the week up to $at', async (earned) => {
    world.setTime(earned.at);
    onTestFinished(() => void world.setTime(record.now));
    expect((await as(earned.name).get('/driver/earnings')).week).toMatchObject(earned.week);
  });

  test('the photo is the same', async () => {
    const options = { responseType: 'arraybuffer' };
    const { body } = await world.client().call('get', record.photo.url, undefined, options);
    expect(Buffer.from(body).toString('base64')).toBe(record.photo.base64);
  });

  test('sign-ins that had ended stay ended', async () => {
    for (const token of [record.signedOutToken, record.leaving.token]) {
      expect(await world.client(token).refused('get', '/me')).toMatchObject({ status: 401 });
    }
    await expect(world.signIn(record.leaving.contact)).rejects.toThrow('deletion_open');
  });

  test('a phone number, an e-mail address and a code sent before all reach their accounts', async () => {
    const { user } = await world.client().post('/auth/verify', record.unusedCode);
    expect(user.id).toBe(people.bo.id);
    expect((await world.signIn('+33 6 39 98 12 32')).id).toBe(people.maja.id);
    expect((await world.signIn('Zoe@example.org')).id).toBe(people.zoe.id);
  });

  test('the map is searched, named and drawn without its extract', async () => {
    const maja = as('maja');
    const near = `lat=${PICKUP.lat}&lng=${PICKUP.lng}`;
    const search = async (text) => (await maja.get(`/places?q=${encodeURI(text)}&${near}`))[0];
    for (const { label, lat, lng } of TOWN.places) {
      expect(await search(label)).toMatchObject({
        label,
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      });
    }
    expect((await search('cafe zoe')).label).toBe('Café Zoë');
    expect((await search('Market Street 7')).lng).toBeCloseTo(TOWN.at(350, 515).lng, 4);
    expect((await maja.get(`/places/at?${near}`)).label).toMatch(/Station/);
    const tile = await maja.call('get', '/tiles/14/8624/5755');
    expect([tile.status, tile.body]).toEqual([200, expect.stringContaining('Station Street')]);
  });

  test('a trip is quoted on the same route and at the same rates', async () => {
    const { pickup, drop, coopId, currency, km, polyline, rates } = record.quote;
    const quote = await as('maja').post('/quote', { pickup, drop });
    expect(quote).toMatchObject({ coopId, currency, km, polyline, rates });
  });

  test.skipIf(onPostgres)('PGlite can still read the folders that the release made', async () => {
    const version = await readFile(join(world.settings.dataDir, 'database', 'PG_VERSION'), 'utf8');
    expect(version.trim(), 'A PGlite on another PostgreSQL needs a conversion').toBe('19');
  });
});

describe('when people carry on', () => {
  const { world, as } = useUpgradedWorld();

  /** The second half of the 5 km trip, in five minutes. */
  async function driveOn(driver) {
    const steps = (5 * MINUTE) / TRIP_PING_MS;
    const pings = Array.from({ length: steps }, (_, index) => ({
      ...TOWN.at(3500 + (2500 * (index + 1)) / steps, 1000),
      ts: world.clock.now() + (index + 1) * TRIP_PING_MS,
    }));
    world.tick(5 * MINUTE);
    await driver.post('/driver/pings', { pings });
  }

  async function settled(name, path) {
    await world.advance(0);
    return as(name).get(path);
  }

  test('a quote from before becomes a ride, on a card saved before', async () => {
    const [maja, bo] = [as('maja'), as('bo')];
    await bo.connect();
    await bo.put('/driver/online', { online: true });
    const { lat, lng } = PICKUP;
    await bo.post('/driver/pings', { pings: [{ lat, lng, ts: world.clock.now() }] });
    const { id } = await maja.post('/rides', { quoteId: record.quote.id });
    await bo.emit('offer:response', { offerId: (await bo.heard('offer')).id, accept: true });
    expect(await maja.get(`/rides/${id}`)).toMatchObject({
      status: 'accepted',
      paymentStatus: 'authorized',
      quotedFare: record.quote.fare,
    });
    await maja.post(`/rides/${id}/cancel`);
  });

  test('the ride under way is followed, metered from its start and paid from its hold', async () => {
    const [zoe, amir] = [as('zoe'), as('amir')];
    await zoe.connect();
    await driveOn(amir);
    await zoe.heard('driver:location', ({ rideId }) => rideId === rides.underWay);
    await amir.post(`${pathOf('underWay')}/complete`);
    expect(await settled('zoe', pathOf('underWay'))).toMatchObject({
      status: 'completed',
      distanceSource: 'metered',
      actualKm: 5,
      actualMin: 10,
      finalFare: 250 + 5 * 130 + 10 * 15,
      paymentStatus: 'captured',
    });
  });

  test('an old debt still blocks a request, until it is paid', async () => {
    const uma = as('uma');
    const { pickup, drop } = record.quote;
    const { id: quoteId } = await uma.post('/quote', { pickup, drop });
    expect((await uma.refused('post', '/rides', { quoteId })).code).toBe('payment_due');
    const card = await uma.post('/payment-methods', { providerToken: 'fake_ok' });
    await uma.post(`${pathOf('unpaid')}/pay`, { paymentMethodId: card.id });
    expect((await settled('uma', pathOf('unpaid'))).paymentStatus).toBe('captured');
    expect((await uma.get('/me')).unpaidRide).toBeNull();
  });

  test('old rides are rated and refunded, and an old application is approved', async () => {
    await as('maja').post(`${pathOf('unrated')}/rating`, { stars: 3 });
    expect(await as('amir').get('/me')).toMatchObject({ ratingAvg: 4, ratingCount: 2 });
    await as('karin').post(`/admin${pathOf('overTheHold')}/refund`, { reason: 'A long way round' });
    expect((await settled('maja', pathOf('overTheHold'))).paymentStatus).toBe('refunded');
    await as('karin').put(`/admin/drivers/${people.cleo.id}`, { status: 'approved' });
    expect((await as('cleo').get('/me')).driver.status).toBe('approved');
  });

  test('the books then agree with the processor’s', async () => {
    await world.advance(3 * HOUR);
    expect(await auditRides(world.db)).toEqual([]);
    expect(world.logs).toEqual([]);
  });
});

describe('when nobody does anything, the stored deadlines', () => {
  const { world, as } = useUpgradedWorld();

  test('settle the pending payment, and take the money only once', async () => {
    const path = pathOf('paymentPending');
    expect((await as('pia').get(path)).paymentStatus).toBe('authorized');
    const booked = await world.processorRecord();
    await world.advance(MINUTE);
    const ride = await as('pia').get(path);
    expect(ride).toMatchObject({ paymentStatus: 'captured', amountCollected: ride.finalFare });
    expect(await world.processorRecord()).toEqual(booked);
  });

  test('end the ride whose driver is never heard from again', async () => {
    await world.advance(3 * HOUR);
    expect(await as('zoe').get(pathOf('underWay'))).toMatchObject({
      status: 'completed',
      actualKm: 2.5,
    });
    expect(await auditRides(world.db)).toEqual([]);
  });

  test('finish the open deletion on day 30', async () => {
    const leaver = () => world.db.user.findUnique({ where: { id: record.leaving.id } });
    await world.advance(29 * DAY);
    expect((await leaver()).name).toBe('Noor');
    await world.advance(DAY);
    expect(await leaver()).toMatchObject({ email: null, deletedAt: expect.any(Date) });
    expect(world.logs).toEqual([]);
  });
});
