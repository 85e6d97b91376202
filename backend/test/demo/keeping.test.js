import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { MINUTE } from '../../../common/rules.js';
import { useWorld } from '../support/world.js';
import { START, place, skipTo, useDemo } from './support.js';

const town = useDemo({
  env: {
    HOST: '0.0.0.0',
    DATABASE_URL: 'not a database',
    TLS_CERT: 'missing.pem',
    TRUST_PROXY: '1',
    SMTP_URL: 'not a mail server',
    PAYMENT_PROCESSOR: 'missing.js',
  },
});
const real = useWorld();

async function restart(changes) {
  await town.close();
  await town.start(changes);
}

test('the demo ignores a real co-op’s settings and keeps to a folder of its own', async () => {
  expect(town.ctx.settings.host).toBe('127.0.0.1');
  expect(await town.client().get('/config')).toMatchObject({ testCards: true });
  expect(await readdir(town.folder)).toEqual(['demo']);
});

test('after a restart the clock has not gone back, and the car drives on from where it was', async () => {
  const rider = await town.request(place('Järntorget'), place('Liseberg'));
  await skipTo(rider, 'in_progress');
  await town.advance(3 * MINUTE);
  const stoppedAt = town.now();
  const people = await town.db.user.count();
  await restart();

  expect(stoppedAt).toBeGreaterThan(START);
  expect(town.now()).toBe(stoppedAt);
  expect(await town.db.user.count()).toBe(people);
  const ride = await skipTo(rider, 'completed');
  expect(ride.distanceSource).toBe('metered');
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
});

test('without drivers nobody is online, and there is nothing to skip or simulate', async () => {
  await restart({ scripted: false });
  const driver = await town.signIn('driver@example.org');
  expect((await driver.get('/config')).demo.scripted).toBe(false);
  expect(await town.db.driverProfile.count({ where: { online: true } })).toBe(0);
  expect(await driver.refused('post', '/demo/skip')).toMatchObject({ status: 404 });
  expect(await driver.refused('get', '/demo/journey')).toMatchObject({ status: 404 });
});

test('the real service has nothing of the demo', async () => {
  const driver = await real.driver();
  expect((await driver.get('/config')).demo).toBeNull();
  expect(await driver.post('/auth/code', { contact: 'rider@example.org' })).not.toHaveProperty(
    'demoCode',
  );
  expect(await driver.refused('post', '/demo/skip')).toMatchObject({ status: 404 });
  expect(await driver.refused('get', '/demo/journey')).toMatchObject({ status: 404 });
});
