import { describe, expect, test } from 'vitest';
import { parseAmount } from '../../common/money.js';
import { DAY, MINUTE } from '../../common/rules.js';
import { priceTrip } from '../src/services/fares/pricing.js';
import { addNeighbour, apply, decide, ids } from './support/coops.js';
import { TOWN } from './support/tinyTown.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();
const place = (east) => ({ ...TOWN.at(east, 1000), label: `${east} m` });

describe('open fares', () => {
  test('a rider reads the area, the table and a worked example', async () => {
    const rider = await world.person();
    const [brief] = await rider.get('/coops');
    expect(brief).not.toHaveProperty('areaPolygon');
    expect(await rider.get(`/coops/${brief.id}`)).toMatchObject({
      ...brief,
      areaPolygon: world.coop.areaPolygon,
      fareTable: { ...RATES, version: 1, authorName: null },
      example: { km: 5, minutes: 10, fare: 1000, fareRange: { min: 800, max: 1200 } },
    });
    expect((await rider.refused('get', `/coops/${rider.id}`)).status).toBe(404);
  });

  test('acceptance check 12: after perKm changes, new quotes use it and earlier rides are unchanged', async () => {
    const admin = await world.admin();
    const { rider, driver, path, ride } = await world.rideAt('completed');
    const held = await rider.quote();
    const rates = { ...RATES, perKm: 150 };
    await admin.put('/admin/fares', rates);

    const fresh = await rider.quote();
    expect(fresh).toMatchObject({ rates, fare: priceTrip(rates, fresh).fare });
    expect(fresh.fare).toBe(held.fare + 150);
    expect(await rider.get(path)).toEqual(ride);
    await driver.put('/driver/online', { online: false });
    const later = await rider.post('/rides', { quoteId: held.id });
    expect(later).toMatchObject({ rates: RATES, quotedFare: held.fare });
  });

  test('every version is kept with its date and author, and saving no change adds none', async () => {
    const admin = await world.admin({ name: 'Karin' });
    await world.advance(DAY);
    await admin.put('/admin/fares', { ...RATES, minFare: 600 });
    await admin.put('/admin/fares', { ...RATES, minFare: 600 });
    const { fareHistory } = await (await world.person()).get(`/coops/${world.coop.id}`);
    expect(fareHistory).toMatchObject([
      { version: 2, minFare: 600, authorName: 'Karin', updatedAt: '2026-06-11T10:00:00.000Z' },
      { version: 1, minFare: 500, authorName: null, updatedAt: '2026-06-10T10:00:00.000Z' },
    ]);
  });

  test('of two admins who save at once, one is shown the other’s table', async () => {
    const admins = [await world.admin(), await world.admin()];
    const answers = await Promise.all(
      admins.map((admin, n) =>
        admin.call('put', '/admin/fares', { ...RATES, perKm: 130 + n, version: 1 }),
      ),
    );
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.body).toMatchObject({ code: 'fares_changed', current: won.body });
  });

  test('a preview prices old against new, marks a change of more than half, and saves nothing', async () => {
    const admin = await world.admin();
    const preview = (change) => admin.post('/admin/fares/preview', { ...RATES, ...change });
    const half = await preview({ perKm: 180 });
    expect(half.samples).toContainEqual({ km: 5, minutes: 10, before: 1000, after: 1300 });
    expect(half.largeChange).toBe(false);
    expect((await preview({ perKm: 181 })).largeChange).toBe(true);
    expect((await preview({ cancelFee: 149 })).largeChange).toBe(true);
    expect(await world.db.fareTable.count()).toBe(1);
  });

  test('typed money: 20.40 and 20,40 are both 2040, and a fraction of a minor unit is refused', async () => {
    const admin = await world.admin();
    for (const typed of ['20.40', '20,40']) {
      const minFare = parseAmount(typed, 'CHF').minor;
      expect((await admin.put('/admin/fares', { ...RATES, minFare })).minFare).toBe(2040);
    }
    for (const minFare of [2039.99, -1, '20.40', null, 1e12]) {
      const refusal = await admin.refused('put', '/admin/fares', { ...RATES, minFare });
      expect(refusal).toMatchObject({ status: 400, field: 'minFare' });
    }
  });

  test('a table under which a trip would cost nothing is refused, and a flat fare is not', async () => {
    const admin = await world.admin();
    const free = { baseFare: 0, perKm: 2, perMin: 0, minFare: 0, cancelFee: 300 };
    expect((await admin.refused('put', '/admin/fares', free)).message).toMatch(/cost nothing/);
    await admin.put('/admin/fares', { ...free, perKm: 0, minFare: 900 });
    expect((await (await world.rider()).quote()).fare).toBe(900);
  });
});

describe('two neighbouring co-ops', () => {
  test('each serves its own ground in its own currency, and the older one the border', async () => {
    const east = await addNeighbour(world);
    const rider = await world.rider();
    const from = (metres) => rider.quote(place(metres), place(10_000));
    expect(await from(14_750)).toMatchObject({
      coopId: world.coop.id,
      currency: 'CHF',
      rates: RATES,
    });
    expect(await from(15_000)).toMatchObject({ coopId: world.coop.id });
    expect(await from(15_250)).toMatchObject({ coopId: east.id, currency: 'EUR', cancelFee: 500 });
  });

  test('a ride is never offered to the other co-op’s member, however near', async () => {
    const east = await addNeighbour(world);
    const neighbour = await world.driver({ coop: east, at: place(14_000) });
    const rider = await world.rider();
    expect((await rider.quote(place(14_000))).nearestDriverMin).toBeNull();
    const { id } = await rider.request(place(14_000));
    await world.advance(3 * MINUTE);
    expect((await rider.get(`/rides/${id}`)).status).toBe('no_driver');
    expect(await world.db.offer.count()).toBe(0);

    await neighbour.pingFrom(place(14_000));
    await rider.request(place(16_000));
    expect(await neighbour.get('/driver/offer')).toMatchObject({ currency: 'EUR' });
  });

  test('no member, fare, ride, rating, total or deletion crosses between their admins', async () => {
    const east = await addNeighbour(world);
    const [westAdmin, eastAdmin] = [await world.admin(), await world.admin({ coop: east })];
    const { rider, driver, ride, path } = await world.rideAt('completed');
    await rider.post(`${path}/rating`, { stars: 1 });
    await rider.post('/me/deletion');
    await eastAdmin.put('/admin/fares', { ...RATES, perKm: 999, coopId: world.coop.id });

    for (const list of ['drivers', 'rides', 'flagged-ratings', 'deletions']) {
      expect(await westAdmin.get(`/admin/${list}`), list).toHaveLength(1);
      expect(await eastAdmin.get(`/admin/${list}?coopId=${world.coop.id}`), list).toEqual([]);
    }
    expect(await eastAdmin.get('/admin/member-totals')).toMatchObject({
      currency: 'EUR',
      members: [],
    });
    expect((await eastAdmin.refused('get', `/admin/rides?before=${ride.id}`)).status).toBe(404);
    expect((await driver.get(`/coops/${world.coop.id}`)).fareTable).toMatchObject(RATES);
    expect((await driver.get(`/coops/${east.id}`)).fareTable.perKm).toBe(999);
  });

  test('a member who moves starts afresh, and their old co-op still knows what to pay them', async () => {
    const east = await addNeighbour(world);
    const [westAdmin, eastAdmin] = [await world.admin(), await world.admin({ coop: east })];
    const { driver, ride } = await world.rideAt('completed');
    await decide(westAdmin, driver, 'suspended', 'Licence lapsed');
    await decide(westAdmin, driver, 'approved');
    await apply(driver, east);

    expect(await westAdmin.get('/admin/drivers')).toEqual([]);
    expect(await eastAdmin.get('/admin/drivers')).toMatchObject([
      { status: 'pending', decisions: [] },
    ]);
    expect(await driver.get('/driver/earnings')).toMatchObject({
      currency: 'EUR',
      week: { total: 0 },
      trips: [],
    });
    const { members } = await westAdmin.get('/admin/member-totals');
    expect(ids(members, 'collected')).toEqual([ride.finalFare]);
  });
});
