import { describe, expect, test } from 'vitest';
import { DAY } from '../../common/rules.js';
import { routes } from '../src/routes/index.js';
import { addNeighbour, apply, ids } from './support/coops.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();

describe('fares for a later date', () => {
  const DEARER = { ...RATES, perKm: 150 };
  const MIDNIGHT = '2026-06-30T22:00:00.000Z';
  const perKmQuoted = async (rider) => (await rider.quote()).rates.perKm;

  test('everyone sees them coming, and they apply from the co-op’s midnight', async () => {
    const [admin, rider] = [await world.admin(), await world.rider()];
    const order = { ...DEARER, version: 1, effectiveAt: '2026-07-01' };
    await Promise.all([admin.put('/admin/fares', order), admin.put('/admin/fares', order)]);
    expect(await rider.get(`/coops/${world.coop.id}`)).toMatchObject({
      fareTable: RATES,
      fareHistory: [RATES],
      comingFares: [{ ...DEARER, effectiveAt: MIDNIGHT }],
    });
    world.setTime('2026-06-30T21:59:59Z');
    expect(await perKmQuoted(rider)).toBe(120);
    world.setTime(MIDNIGHT);
    expect(await perKmQuoted(rider)).toBe(150);
    expect((await admin.refused('delete', '/admin/fares/2')).code).toBe('in_effect');
  });

  test('they can be withdrawn until then, and outlast a change made meanwhile', async () => {
    const [admin, rider] = [await world.admin(), await world.rider()];
    await admin.put('/admin/fares', { ...DEARER, effectiveAt: '2026-06-12T12:00:00+02:00' });
    const later = await admin.put('/admin/fares', {
      ...RATES,
      perKm: 900,
      effectiveAt: '2026-06-13',
    });
    await admin.put('/admin/fares', { ...RATES, perKm: 130, version: 1 });
    await admin.delete(`/admin/fares/${later.version}`);
    await admin.delete(`/admin/fares/${later.version}`);
    expect(await perKmQuoted(rider)).toBe(130);
    world.tick(5 * DAY);
    expect(await perKmQuoted(rider)).toBe(150);
  });

  test('a start in the past, without a zone or already taken is refused, but the table sent back is not', async () => {
    const admin = await world.admin();
    await admin.put('/admin/fares', { ...RATES, perKm: 140, effectiveAt: '2026-07-01' });
    world.tick(DAY);
    for (const effectiveAt of [
      '2026-06-01',
      '2026-08-01T08:00',
      '01/08/2026',
      '2036-01-01',
      '2026-07-01',
    ]) {
      await admin.refused('put', '/admin/fares', { ...DEARER, effectiveAt });
    }
    const { fareTable } = await admin.get(`/coops/${world.coop.id}`);
    const { effectiveAt } = await admin.put('/admin/fares', { ...fareTable, perKm: 125 });
    expect(effectiveAt).toBe(world.clock.date().toISOString());
  });
});

test('a flagged rating that is handled leaves the list, with the first admin’s note', async () => {
  const [karin, nils] = [await world.admin({ name: 'Karin' }), await world.admin()];
  const { rider, driver, path } = await world.rideAt('completed');
  const { id } = await rider.post(`${path}/rating`, { stars: 1 });
  const [{ toUserId }] = await karin.get('/admin/flagged-ratings');
  expect((await karin.get(`/admin/drivers/${toUserId}`)).userId).toBe(driver.id);
  await karin.post(`/admin/flagged-ratings/${id}/handled`, { note: 'Spoke to him' });
  const handled = { id, handledByName: 'Karin', handledNote: 'Spoke to him' };
  expect(await nils.post(`/admin/flagged-ratings/${id}/handled`, { note: 'Later' })).toMatchObject(
    handled,
  );
  expect(await nils.get('/admin/flagged-ratings')).toEqual([]);
  expect(await nils.get('/admin/flagged-ratings?handled=true')).toMatchObject([handled]);
});

describe('asking for deletion', () => {
  test('a co-op keeps one admin, however many ask at once', async () => {
    const admins = [await world.admin(), await world.admin()];
    const answers = await Promise.all(admins.map((admin) => admin.call('post', '/me/deletion')));
    const refusals = answers.filter(({ status }) => status >= 400).map(({ body }) => body);
    expect(refusals).toEqual([{ code: 'last_admin', message: expect.stringMatching('admin add') }]);
  });

  test('a debt is shown only to the co-op that is owed', async () => {
    const east = await addNeighbour(world);
    const [owed, other] = [await world.admin(), await world.admin({ coop: east })];
    const { rider } = await world.rideAt('completed', { card: 'fake_capture_fails' });
    await world.advance(0);
    await apply(rider, east);
    const debt = { amount: 1000, currency: 'CHF' };
    const { id, ...request } = await rider.post('/me/deletion');
    expect(request.debt).toEqual(debt);
    expect(await owed.get('/admin/deletions')).toMatchObject([{ debt, isYours: false }]);
    expect(await other.get('/admin/deletions')).toMatchObject([{ debt: null, isYours: true }]);
    expect((await other.post(`/admin/deletions/${id}/done`)).debt).toBeNull();
  });

  test('someone with no co-op is named only while the server has one co-op', async () => {
    const admin = await world.admin();
    await (await world.person({ name: 'Noor' })).post('/me/deletion');
    expect(ids(await admin.get('/admin/deletions'), 'name')).toEqual(['Noor']);
    await addNeighbour(world);
    expect(ids(await admin.get('/admin/deletions'), 'name')).toEqual([null]);
  });
});

test('no answer to another co-op’s people holds anything of this one’s people or rides', async () => {
  const admin = await world.admin();
  const driver = await world.driver({
    name: 'Secret Driver',
    contact: 'secret.driver@example.org',
  });
  const rider = await world.rider({
    name: 'Secret Rider',
    contact: 'secret.rider@example.org',
    card: 'fake_capture_fails',
  });
  const { ride, path } = await world.rideAt('completed', { rider, driver });
  await rider.post(`${path}/rating`, { stars: 1, comment: 'Secret comment' });
  await rider.post(`${path}/problem`, { text: 'Secret problem' });
  await apply(driver, world.coop, { plate: 'SECRET1' });
  await rider.post('/me/deletion');

  const pages = routes
    .filter(
      ({ method, path: address }) => method === 'get' && !/^\/(openapi|tiles|photos)/.test(address),
    )
    .map(({ path: address }) =>
      address
        .replace('/coops/:id', `/coops/${world.coop.id}`)
        .replace(':userId', driver.id)
        .replace(/:\w+/, ride.id),
    );
  async function allSeenBy(person) {
    const answers = [];
    for (const page of pages) {
      for (const query of ['', '?q=secret'])
        answers.push((await person.call('get', page + query)).body);
    }
    return JSON.stringify(answers);
  }

  const secrets = ['secret', ride.id, rider.id, driver.id];
  const found = (text) => secrets.filter((secret) => text.toLowerCase().includes(secret));
  expect(found(await allSeenBy(admin))).toEqual(secrets);
  const coop = await addNeighbour(world);
  for (const outsider of [
    await world.admin({ coop }),
    await world.driver({ coop }),
    await world.rider(),
  ]) {
    expect(found(await allSeenBy(outsider))).toEqual([]);
  }
});
