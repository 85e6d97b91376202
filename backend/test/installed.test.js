import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { LANDMARKS } from '../src/seeds/landmarks.js';
import { apply } from './support/coops.js';
import { creation, useOperator } from './support/operator.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
/** "tarball", or "git" for the last commit. It installs from the registry, so it is run on request. */
const source = process.env.TEST_INSTALL;

async function rideOn(server, adminContact, pickup, drop) {
  const [admin, driver, rider] = [
    await server.signIn(adminContact),
    await server.signIn('+33639981231'),
    await server.signIn('+33639981232'),
  ];
  const quote = await rider.post('/quote', { pickup, drop });
  const { userId } = await apply(driver, quote.coop);
  await admin.put(`/admin/drivers/${userId}`, { status: 'approved' });
  await driver.put('/driver/online', { online: true });
  await driver.connect();
  await driver.emit('ping', { ...pickup, ts: Date.now() });
  await rider.post('/payment-methods', { providerToken: 'fake_ok' });
  const path = `/rides/${(await rider.post('/rides', { quoteId: quote.id })).id}`;
  await driver.emit('offer:response', { offerId: (await driver.heard('offer')).id, accept: true });
  for (const tap of ['arrive', 'start', 'complete']) await driver.post(`${path}/${tap}`);
  driver.socket.close();
  await expect
    .poll(() => rider.get(path), { timeout: 30_000 })
    .toMatchObject({ status: 'completed', paymentStatus: 'captured' });

  const [, script] = /<script src="([^"]+)"/.exec(await rider.get('/'));
  for (const file of [script, '/maplibre/maplibre-gl-worker.mjs'])
    expect((await rider.call('get', file)).status).toBe(200);
}

describe.runIf(source)(`installed from ${source}`, () => {
  const operator = useOperator();
  // The test runner's own NODE_ENV would make the install build the app for tests.
  const env = { ...process.env, NODE_ENV: undefined };
  const npm = (...args) => promisify(execFile)('npm', args, { cwd: operator.folder, env });
  const pack = async () => (await npm('pack', '--silent', ROOT)).stdout.trim();

  beforeAll(async () => {
    await npm('init', '--yes');
    await npm('install', source === 'git' ? `git+file://${ROOT}` : await pack());
    operator.command = [operator.path('node_modules/.bin/coop-rideshare')];
  }, 1_200_000);

  test('it brings no development dependencies', () => {
    const brought = ['express', 'expo', 'prisma', 'vitest', 'eslint'].filter((name) =>
      existsSync(operator.path('node_modules', name)),
    );
    expect(brought).toEqual(['express']);
  });

  test('demo runs a ride and serves the browser app', async () => {
    const demo = await operator.serve(['demo', '--memory', '--no-drivers']);
    await rideOn(demo, 'admin@example.org', LANDMARKS[0], LANDMARKS[1]);
  });

  test('serve runs a ride and serves the browser app', async () => {
    await writeTinyTown(operator.path('town.osm.pbf'));
    await writeFile(operator.path('west.geojson'), JSON.stringify(TOWN.area(0, 0, 15_000, 4000)));
    await operator.succeed(...creation({ admin: '+33639981230' }));
    await rideOn(await operator.serve(), '+33639981230', PICKUP, DROP);
  });
});
