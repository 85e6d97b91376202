import { expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../common/rules.js';
import { ensureSweep } from '../src/services/flows/sweep.js';
import { routes } from '../src/routes/index.js';
import { checkAnswer } from './support/answers.js';
import { PICKUP } from './support/people.js';
import { useWorld } from './support/world.js';

const world = useWorld();

test('/health follows the database', async () => {
  const stranger = world.client();
  expect(await stranger.get('/health')).toEqual({ status: 'ok' });
  vi.spyOn(world.db, '_request').mockRejectedValueOnce(new Error('Connection terminated'));
  expect(await stranger.call('get', '/health')).toMatchObject({
    status: 503,
    body: { code: 'no_database' },
  });
});

test('/openapi.json describes every route from its schemas', async () => {
  const { paths } = await world.client().get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  const { schema } = paths['/quote'].post.requestBody.content['application/json'];
  expect(schema.properties.pickup.properties.lat).toMatchObject({ minimum: -90, maximum: 90 });
});

test('/openapi.json describes the answers', async () => {
  const { paths, components } = await world.client().get('/openapi.json');
  expect(paths['/rides/{id}'].get.responses[200].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Ride',
  });
  expect(components.schemas.Ride.required).toContain('quotedFare');
  expect(paths['/photos/{id}'].get.responses[200].content).toHaveProperty('image/jpeg');
  expect(Object.keys(paths['/auth/sign-out'].post.responses)).toEqual(['204', '4XX', '5XX']);
});

test('an answer that strays from its description fails the test that got it', async () => {
  const rider = await world.rider();
  const answer = await rider.call('get', '/me');
  const checking = (changes) => () =>
    checkAnswer({ ...answer, method: 'get', url: '/me', body: { ...answer.body, ...changes } });
  expect(checking({})).not.toThrow();
  expect(checking({ secret: 1 })).toThrow(/does not declare/);
  expect(checking({ name: undefined })).toThrow(/name/);
  expect(() => checkAnswer({ ...answer, method: 'post', url: '/auth/sign-out' })).toThrow(
    /declares no answer/,
  );
});

test('unreadable, oversized and misaddressed requests get the one refusal shape', async () => {
  const rider = await world.rider();
  const raw = { headers: { 'Content-Type': 'application/json' }, transformRequest: (text) => text };
  const answers = await Promise.all([
    rider.call('post', '/quote', '{"pickup":', raw),
    rider.call('post', '/quote', '['.repeat(50_000) + ']'.repeat(50_000), raw),
    rider.call('post', '/quote', { pickup: PICKUP, drop: { ...PICKUP, lat: 91 } }),
    rider.call('patch', '/me', { name: 'x'.repeat(300_000) }),
    rider.call('get', `/places?q=${'x'.repeat(201)}`),
    rider.call('get', '/rides?limit=101'),
    rider.call('get', '/rides/not-an-id'),
    rider.call('get', '/rides/%E0'),
    rider.call('get', '/nowhere'),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([
    400, 400, 400, 413, 400, 400, 404, 400, 404,
  ]);
  for (const { body } of answers)
    expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('a label stays text', async () => {
  const rider = await world.rider();
  const label = `<b>'); DROP TABLE "Ride"; --`;
  expect((await rider.request({ ...PICKUP, label })).pickupLabel).toBe(label);
});

test('a socket that floods is refused for a minute, and one that sends too much is closed', async () => {
  const driver = await world.driver();
  for (let n = 0; n < 1200; n++) driver.socket.emit('ping', driver.fix(PICKUP));
  expect((await driver.caughtUp()).code).toBe('too_many');
  world.tick(MINUTE);
  expect((await driver.caughtUp()).code).toBe('invalid');
  driver.socket.emit('ping', { padding: 'x'.repeat(5000) });
  await vi.waitUntil(() => driver.socket.disconnected, { timeout: 30_000 });
});

test('logs hold no codes, tokens, contacts, search text or positions, even of failures', async () => {
  const { rider } = await world.rideAt('completed', { contact: 'maja@example.org' });
  const quoting = new Error(
    `Rejected maja@example.org ${world.lastCode()} ${rider.token}\n    at ${PICKUP.lat}`,
  );
  vi.spyOn(world.ctx.coops, 'serving').mockRejectedValueOnce(quoting);
  const { status, body } = await rider.call(
    'get',
    `/places?q=Hospital&lat=${PICKUP.lat}&lng=${PICKUP.lng}`,
  );
  expect([status, body.code]).toEqual([500, 'server']);
  const logged = world.logs.join('\n');
  expect(logged).toContain('"route":"/places"');
  for (const secret of [
    'maja',
    `"${world.lastCode()}`,
    ` ${world.lastCode()}`,
    rider.token,
    'Hospital',
    String(PICKUP.lat),
  ]) {
    expect(logged + JSON.stringify(body)).not.toContain(secret);
  }
});

test('lapsed quotes, codes, throttles, sign-ins and positions are cleared', async () => {
  const { driver } = await world.rideAt('completed');
  await world.client().post('/auth/code', { contact: 'unused@example.org' });
  await ensureSweep(world.ctx);
  await world.advance(31 * DAY);
  const tables = ['quote', 'signInCode', 'throttle', 'session'];
  expect(await Promise.all(tables.map((table) => world.db[table].count()))).toEqual([0, 0, 0, 0]);
  expect(await world.db.driverProfile.findFirst()).toMatchObject({ lastLat: null, lastLng: null });
  expect(await world.db.ride.count()).toBe(1);
  await vi.waitUntil(() => driver.socket.disconnected, { timeout: 30_000 });
});
