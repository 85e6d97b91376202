import { once } from 'node:events';
import { existsSync, watch } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEMO_AREA, writeDemoMap } from '../src/seeds/demoMap.js';
import { apply } from './support/coops.js';
import { onPostgres } from './support/database.js';
import { creation, useOperator } from './support/operator.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';

// These tests follow one operator, in order, each command a process of its own.

const EAST = {
  name: 'East End',
  area: 'east.geojson',
  admin: 'eva@example.org',
  currency: 'JPY',
  'base-fare': '500',
  'per-km': '300',
  'per-min': '40',
  'min-fare': '1,000',
};

const { launch, path, run, serve, succeed } = useOperator();

beforeAll(async () => {
  await writeTinyTown(path('town.osm.pbf'), ({ addWay }) =>
    addWay(TOWN.corners(0, 0, 7000, 4000), { boundary: 'administrative', name: 'West End' }),
  );
  await writeDemoMap(path('city.osm.pbf'));
  const areas = {
    west: TOWN.area(0, 0, 15_000, 4000),
    east: TOWN.area(15_000, 0, 20_000, 4000),
    small: TOWN.area(5000, 0, 15_000, 4000),
    city: DEMO_AREA,
  };
  for (const [name, area] of Object.entries(areas)) {
    await writeFile(path(`${name}.geojson`), JSON.stringify(area));
  }
});

describe('before anything is opened', () => {
  test.each([
    [creation({ 'per-km': '1.205' }), /^--per-km 1.205: .*Type 1205 or 1.2\d\.\n$/],
    [creation({ 'min-fare': '999999999' }), /^--min-fare 999999999: That amount is too large.\n$/],
    [creation({ area: 'nowhere.geojson' }), /^The area nowhere.geojson does not exist\. .*\n$/],
    [creation({ area: 'West Ned' }), /“West Ned” is neither a file nor .*\n {2}West End\n$/],
    [creation({ reach: 'far' }), /^--reach far: Give kilometres.*\n$/],
    [['demo', '--area', 'West End'], /give both --map and --area/],
    [['coop', 'create', '--name', 'Half'], /required option '--area <file-or-name>'/],
    [['serve'], /^Set TLS_CERT.*\nSet SMTP_URL.*\nSet PAYMENT_PROCESSOR.*\n$/],
  ])('mistake %# ends with its cause alone', async (args, message) => {
    expect(await run(...args)).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(message),
    });
    expect(existsSync(path('data'))).toBe(false);
  });

  test('settings are read from a .env file, without a word about it', async () => {
    await writeFile(path('.env'), 'PORT=soon\n');
    const answer = await run('coop', 'list');
    await rm(path('.env'));
    expect(answer).toEqual({
      code: 1,
      stdout: '',
      stderr: 'Set PORT to a number from 0 to 65535.\n',
    });
  });
});

test('an interrupted import leaves no co-op and no map', async () => {
  const maps = path('data', 'maps');
  await mkdir(maps, { recursive: true });
  const watcher = watch(maps);
  const { child, ended } = launch(creation({ area: 'city.geojson', map: 'city.osm.pbf' }));
  await once(watcher, 'change');
  watcher.close();
  child.kill('SIGINT');
  expect((await ended).code).toBe('SIGINT');
  expect(await readdir(maps)).toEqual([]);
  expect(await succeed('coop', 'list')).toMatch(/no co-op yet/);
});

test('coop create shows its progress, and ends with what was imported and what to do next', async () => {
  const { code, stdout, stderr } = await run(...creation());
  expect([code, stderr]).toEqual([0, expect.stringContaining('100%')]);
  expect(stdout).toMatch(/Founded Tiny Town \(LI, CHF, Europe\/Vaduz\)/);
  expect(stdout).toMatch(/Imported: \d+ roads, 5 places, \d+ streets, 20 addresses/);
  expect(stdout).toMatch(/2\.50 \+ CHF.1\.20 a km \+ CHF.0\.15 a minute, at least CHF.5\.00/);
  expect(stdout).toMatch(/deferred[^]*coop-rideshare serve[^]*karin@example.org/);
});

test('serve quotes the typed fares, and drains at SIGTERM', async () => {
  const { child, ended, signIn } = await serve();
  const amir = await signIn('+33639981234');
  const quote = await amir.post('/quote', { pickup: PICKUP, drop: DROP });
  expect(quote.rates).toEqual({
    baseFare: 250,
    perKm: 120,
    perMin: 15,
    minFare: 500,
    cancelFee: 300,
  });
  await apply(amir, quote.coop);
  await amir.connect();
  child.kill('SIGTERM');
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});

test.skipIf(onPostgres)(
  'beside a live server on the embedded database, a command is refused with the reason',
  async () => {
    const { child, ended } = await serve();
    expect(await run(...creation(EAST))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/Stop that process first, or use PostgreSQL/),
    });
    child.kill('SIGKILL');
    await ended;
    expect(await succeed('coop', 'list')).toMatch(/0 approved, 1 waiting/);
  },
);

test('the upkeep commands change what coop list shows', async () => {
  expect(await succeed('driver', 'approve', '0033 6 39 98 12 34')).toMatch(/Skoda Octavia, FL777/);
  await succeed('admin', 'add', 'bo@example.org');
  await succeed('admin', 'remove', 'karin@example.org');
  expect(await succeed('coop', 'set-area', '--area', 'west.geojson')).toMatch(
    /now serves the new area/,
  );
  expect(await succeed('coop', 'set-map', '--coop', 'tiny town', '--map', 'town.osm.pbf')).toMatch(
    /Reused/,
  );
  expect(await succeed('coop', 'list')).toMatch(
    /admins +bo@example.org\n +members +1 approved, 0 waiting/,
  );
});

test.runIf(onPostgres)(
  'on PostgreSQL a new co-op, area and approval take effect without a restart',
  async () => {
    const bo = await (await serve()).signIn('+33639981235');
    const quoteFrom = (pickup) => bo.post('/quote', { pickup, drop: DROP });
    const east = { ...TOWN.at(17_000, 1000), label: 'East' };
    await expect(quoteFrom(east)).rejects.toThrow('not_served');
    await succeed(...creation(EAST));
    const quote = await quoteFrom(east);
    expect(quote).toMatchObject({ currency: 'JPY', rates: { minFare: 1000 } });

    await succeed('coop', 'set-area', '--coop', 'Tiny Town', '--area', 'small.geojson');
    await expect(quoteFrom(PICKUP)).rejects.toThrow('not_served');

    await apply(bo, quote.coop);
    await bo.connect();
    await succeed('driver', 'approve', '+33639981235');
    await bo.heard('account', ({ driver }) => driver.status === 'approved');
  },
);

test('set-area takes a boundary by name, and says how much of the map it kept', async () => {
  const options = ['--coop', 'Tiny Town', '--area', 'west end', '--map', 'town.osm.pbf'];
  expect(await succeed('coop', 'set-area', ...options, '--reach', '3 km')).toMatch(
    /Area: West End, 28 km²[^]*Kept the area and 3 km around it/,
  );
});

test('a damaged map is named by coop list and by serve, which starts, and set-map mends it', async () => {
  const [, folder] = /map +(.*)/.exec(await succeed('coop', 'list'));
  await rm(resolve(path(), folder, 'graph'), { recursive: true });
  expect(await succeed('coop', 'list')).toMatch(/STOPPED .*graph is missing.*set-map/);
  const { child, ended } = await serve();
  child.kill('SIGTERM');
  expect((await ended).stdout).toMatch(/Not serving Tiny Town\. .*graph is missing/);

  expect(await succeed('coop', 'set-map', '--coop', 'Tiny Town', '--map', 'town.osm.pbf')).toMatch(
    /replaced, because graph is missing\.\nImported/,
  );
  expect(existsSync(resolve(path(), folder, 'graph'))).toBe(true);
});
