import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { parseOrRefuse } from '../src/refusal.js';
import { addAdmin, removeAdmin } from '../src/services/coops/admins.js';
import { foundCoop, foundingDetails } from '../src/services/flows/founding.js';
import { assertCoopsReady } from '../src/services/flows/readiness.js';
import { changeArea, changeMap, chooseCoop } from '../src/services/coops/upkeep.js';
import { addNeighbour } from './support/coops.js';
import { DROP } from './support/people.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();
const DETAILS = {
  name: 'East End',
  country: 'AT',
  currency: 'EUR',
  timezone: 'Europe/Vienna',
  admin: 'eva@example.org',
  rates: RATES,
};
const EAST = { ...TOWN.at(17_000, 1000), label: 'East' };

const found = (change) =>
  foundCoop(world.ctx, {
    ...DETAILS,
    area: TOWN.area(15_000, 0, 20_000, 4000),
    mapFile: world.mapFile,
    ...change,
  });

async function townWith(name) {
  const file = join(world.settings.dataDir, `${name}.osm.pbf`);
  await writeTinyTown(file, (draft) =>
    draft.addNode(TOWN.at(500, 510), { name, amenity: 'cinema' }),
  );
  return file;
}

const state = async () => ({
  coops: await world.db.coop.findMany(),
  users: await world.db.user.findMany(),
  tables: await world.db.fareTable.count(),
  maps: await readdir(world.settings.mapsDir),
});

describe('a co-op’s details', () => {
  const read = (change) => parseOrRefuse(foundingDetails, { ...DETAILS, ...change });

  test.each([
    ['country', ' li ', 'LI'],
    ['currency', 'c h f', 'CHF'],
    ['timezone', ' europe / vaduz ', 'Europe/Vaduz'],
    ['timezone', 'america/new york', 'America/New_York'],
    ['timezone', 'ASIA/KOLKATA', 'Asia/Kolkata'],
    ['timezone', 'utc', 'UTC'],
  ])('the %s “%s” is %s', (field, typed, meant) => {
    expect(read({ [field]: typed })[field]).toBe(meant);
  });

  test.each([
    ['country', 'UK', /not a country code.*GB/],
    ['currency', 'Euro', /not a currency code/],
    ['timezone', 'Europe/Atlantis', /not a time zone/],
    ['timezone', 'EST', /a region and a city/],
    ['name', '  ', /Enter the co-op’s name/],
    ['rates', { ...RATES, baseFare: 0, perKm: 0, perMin: 0, minFare: 0 }, /cost nothing/],
  ])('a bad %s (%j) is named', (field, typed, message) => {
    expect(() => read({ [field]: typed })).toThrow(message);
  });
});

describe('founding', () => {
  test('shares the extract, serves at once, and gives the first admin their co-op', async () => {
    const { coop, map } = await found({ admin: '0664 1234567', contact: 'office@example.org' });
    expect(map).toMatchObject({ id: world.mapId, reused: true });
    const eva = await world.rider({ contact: '+436641234567' });
    expect(await eva.get('/me')).toMatchObject({ role: 'admin', coopId: coop.id });
    await eva.request(EAST, DROP);
    expect(await eva.get('/admin/rides')).toMatchObject([
      { currency: 'EUR', coop: { contact: 'office@example.org' } },
    ]);
  });

  test('an overlap, a taken name, a bad contact or another co-op’s member is refused before any import', async () => {
    const member = await world.driver();
    const before = await state();
    const onProgress = vi.fn();
    const cases = [
      [{ area: TOWN.area(14_000, 0, 20_000, 4000) }, /overlaps that of Tiny Town Co-op/],
      [{ name: 'tiny town co-op' }, /already a co-op named/],
      [{ admin: 'eva@' }, /e-mail address is not complete/],
      [{ admin: member.contact }, /belongs to Tiny Town Co-op/],
    ];
    for (const [change, message] of cases) {
      await expect(found({ ...change, onProgress })).rejects.toThrow(message);
    }
    expect(onProgress).not.toHaveBeenCalled();
    expect(await state()).toEqual(before);
  });

  test('an area off the map leaves no co-op, admin or map behind, and a shared map stays', async () => {
    const before = await state();
    const area = TOWN.area(30_000, 0, 35_000, 4000);
    await expect(found({ area, mapFile: await townWith('Odeon') })).rejects.toThrow(
      /no roads on this map/,
    );
    await expect(found({ area })).rejects.toThrow(/no roads on this map/);
    expect(await state()).toEqual(before);
  });

  test('of several that claim the same ground at once, one is founded', async () => {
    const tries = [1, 2, 3].map((n) =>
      found({ name: `Rival ${n}`, admin: `rival${n}@example.org` }),
    );
    const failures = (await Promise.allSettled(tries)).flatMap(({ reason }) => reason?.code ?? []);
    expect(failures).toEqual(['bad_area', 'bad_area']);
    expect([await world.db.coop.count(), await world.db.user.count()]).toEqual([2, 1]);
  });

  test('the processor must serve the country and currency, then and at each start', async () => {
    const serves = vi.spyOn(world.ctx.processor, 'serves').mockResolvedValue(false);
    await expect(found()).rejects.toThrow(/does not serve EUR in AT/);
    expect(serves).toHaveBeenCalledWith({
      coopId: expect.any(String),
      country: 'AT',
      currency: 'EUR',
    });
    await expect(assertCoopsReady(world.ctx)).rejects.toThrow(/CHF in LI, which Tiny Town Co-op/);
    serves.mockRestore();
  });

  test('a silent processor stops a founding but not a start', async () => {
    world.fault = () => 'timeout';
    await expect(found()).rejects.toThrow(/did not say whether it serves East End/);
    expect(await assertCoopsReady(world.ctx)).toHaveLength(1);
  });
});

describe('upkeep', () => {
  test('a new area and a new map take effect at once, and bad ones change nothing', async () => {
    const rider = await world.rider();
    await expect(rider.quote(EAST)).rejects.toThrow('not_served');
    await changeArea(world.ctx, world.coop, TOWN.area(0, 0, 18_000, 4000));
    expect((await rider.quote(EAST)).coopId).toBe(world.coop.id);
    await changeMap(world.ctx, world.coop, { mapFile: await townWith('Rialto') });
    expect((await rider.get('/places?q=rialto'))[0].label).toBe('Rialto');

    const east = await world.addCoop({
      name: 'Far',
      areaPolygon: TOWN.area(30_000, 0, 35_000, 4000),
    });
    const before = await state();
    await expect(changeArea(world.ctx, east, TOWN.area(17_000, 0, 20_000, 4000))).rejects.toThrow(
      /overlaps/,
    );
    await expect(changeMap(world.ctx, east, { mapFile: await townWith('Ritz') })).rejects.toThrow(
      /no roads/,
    );
    expect(await state()).toEqual(before);
  });

  test('a co-op is chosen by name or id, and need not be when it is the only one', async () => {
    const choose = async (typed) => (await chooseCoop(world.ctx, typed)).id;
    expect(await choose()).toBe(world.coop.id);
    const east = await addNeighbour(world);
    expect([await choose(' east end co-op'), await choose(east.id)]).toEqual([east.id, east.id]);
    await expect(choose()).rejects.toThrow(/one of: Tiny Town Co-op, East End Co-op/);
    await expect(choose('East')).rejects.toThrow(/no co-op “East”/);
  });

  test('an admin’s rights come and go while they are signed in, and the last admin stays', async () => {
    const [first, member] = [await world.admin(), await world.driver()];
    await expect(removeAdmin(world.ctx, member.contact)).rejects.toThrow(/is not an admin/);
    await addAdmin(world.ctx, world.coop, member.contact);
    await world.advance(0);
    await member.heard('account', ({ role }) => role === 'admin');
    expect(await member.get('/admin/rides')).toEqual([]);

    await removeAdmin(world.ctx, member.contact);
    expect((await member.refused('get', '/admin/rides')).status).toBe(403);
    expect(await member.get('/me')).toMatchObject({ role: 'driver', driver: { online: true } });
    await expect(removeAdmin(world.ctx, first.contact)).rejects.toThrow(/only admin/);
    await (await world.admin()).post('/me/deletion');
    await expect(removeAdmin(world.ctx, first.contact)).rejects.toThrow(/only admin/);
    await expect(removeAdmin(world.ctx, 'nobody@example.org')).rejects.toThrow(
      /Nobody signs in as/,
    );
  });
});
