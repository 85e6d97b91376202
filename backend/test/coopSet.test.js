import { writeFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { creation, useOperator } from './support/operator.js';
import { copyDatabase, copyTinyTown } from './support/templates.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';

const { path, run, succeed } = useOperator();
const set = (...options) => ['coop', 'set', '--coop', 'West', ...options];

beforeAll(async () => {
  await copyDatabase(path('data'));
  await copyTinyTown(path('data'));
  await writeTinyTown(path('town.osm.pbf'));
  await writeFile(path('west.geojson'), JSON.stringify(TOWN.area(0, 0, 15_000, 4000)));
  await writeFile(path('east.geojson'), JSON.stringify(TOWN.area(15_000, 0, 20_000, 4000)));
  await succeed(...creation({ name: 'West', contact: 'Mill Street 1' }));
  const east = { name: 'East', area: 'east.geojson', admin: 'eva@example.org' };
  await succeed(...creation(east), '--taxi-lanes', '--tax-percent', '20');
}, 240_000);

test('taxi lanes are off unless asked for, and a change leaves the other details alone', async () => {
  expect(await succeed('coop', 'list')).toMatch(
    /West.*keep off taxi.*East.*may use taxi.*20% tax/s,
  );
  expect(await succeed(...set('--taxi-lanes', 'Yes'))).toMatch(/Mill Street 1.*may use taxi/s);
  expect(await succeed(...set('--name', 'WEST', '--contact', ''))).toMatch(
    /Saved WEST.*contact +none.*may use taxi/s,
  );
  expect(await succeed(...set('--no-taxi-lanes'))).toMatch(/keep off taxi/);
});

test('receipts get a legal line and a tax, as people type it, and can lose them', async () => {
  expect(await succeed(...set('--legal-line', 'West eG', '--tax-percent', '8,1 %'))).toMatch(
    /receipts West eG; 8.1% tax/,
  );
  expect(await succeed(...set('--tax-percent', ''))).toMatch(/receipts West eG; no tax/);
});

test.each([
  [['--tax-percent', '810'], /percentage from 0 to 99/],
  [[], /^Give what to change: --name/],
  [['--taxi-lanes', 'perhaps'], /For taxi lanes, say yes or no/],
  [['--name', ' '], /Enter the co-op’s name/],
  [['--name', 'east'], /already a co-op named east/],
])('coop set %j is refused with its cause', async (options, message) => {
  expect(await run(...set(...options))).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
});
