import { connect } from 'node:net';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { SECOND } from '../../common/rules.js';
import { pings } from '../src/controllers/driverController.js';
import { inCatchUpQueue, inPingQueue } from '../src/routes/queues.js';
import { replacePhoto } from '../src/services/accounts/photos.js';
import { authenticate } from '../src/services/accounts/sessions.js';
import { picture } from './support/coops.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const READS_AT_ONCE = 2;

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

/** Makes calls of the method wait until `release`. `begun` lists those that have been made. */
function holdCalls(object, method, isHeld = () => true) {
  const real = object[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  onTestFinished(release);
  const begun = [];
  vi.spyOn(object, method).mockImplementation(async function (...args) {
    if (isHeld(...args)) {
      begun.push(args);
      await released;
    }
    return real.apply(this, args);
  });
  return { begun, release };
}

const until = (check) => vi.waitUntil(check, { timeout: 30_000, interval: 5 });

test('cars that leave their routes together get new ones in turn, and a quote does not wait', async () => {
  const trips = [];
  while (trips.length < 3) trips.push(await world.rideAt('in_progress'));
  const rider = await world.rider();
  await world.ctx.background.idle();
  const map = await world.ctx.coops.mapOf(world.coop);
  const reroutes = holdCalls(map, 'routes', (from, to, options) => options?.turns);
  const routesSeen = async ({ driver }) => {
    await driver.caughtUp();
    return driver.received('route').length;
  };
  const before = await Promise.all(trips.map(routesSeen));

  for (const north of [1200, 1240]) {
    world.tick(20 * SECOND);
    for (const { driver } of trips) await driver.pingFrom(TOWN.at(1250, north));
  }
  world.tick(4 * SECOND);
  await trips[2].driver.pingFrom(TOWN.at(1260, 1000));
  expect(await rider.quote()).toHaveProperty('fare');
  // One car's new route is chosen among several.
  expect(new Set(reroutes.begun.map(([from]) => from)).size).toBe(1);

  reroutes.release();
  await world.ctx.background.idle();
  const after = await Promise.all(trips.map(routesSeen));
  // The third car was back on its route before its turn came.
  expect(after.map((count, n) => count - before[n])).toEqual([1, 1, 0]);
});

test('photos are read one at a time, and one too many is refused', async () => {
  const people = [await world.person(), await world.person()];
  const bytes = await picture().jpeg().toBuffer();
  const reads = holdCalls(Object.getPrototypeOf(picture()), 'toBuffer');
  const refusals = [];
  const saving = Array.from({ length: 22 }, (_, n) =>
    replacePhoto(world.ctx, people[n % 2].id, bytes).catch((error) => refusals.push(error)),
  );
  await until(() => refusals.length > 0);
  expect(reads.begun).toHaveLength(1);

  reads.release();
  await Promise.all(saving);
  expect(refusals).toMatchObject([{ status: 429, code: 'too_many' }]);
  expect(reads.begun).toHaveLength(21);
});

test('uploads that take turns arrive whole, with or without a length, and past one that hangs', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const photo = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('photo', new Blob([photo]), 'me.png');
  const encoded = new Response(form);
  const [bytes, headers] = [await buffer(encoded.body), Object.fromEntries(encoded.headers)];
  const person = await world.person();
  const upload = (body, signal) => person.call('put', '/me/photo', body, { headers, signal });

  const hanging = new PassThrough();
  hanging.write(bytes.subarray(0, bytes.length / 2));
  const hangUp = new AbortController();
  const abandoned = upload(hanging, hangUp.signal).catch((error) => error);
  onTestFinished(() => hangUp.abort());
  const answers = await Promise.all([upload(bytes), upload(Readable.from([bytes]))]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);

  hangUp.abort();
  await abandoned;
  expect((await upload(bytes)).status).toBe(200);
});

test('while apps queue to read their rides, sockets connect, pings flow and other routes answer', async () => {
  const { rider, driver, path } = await world.rideAt('accepted');
  await world.ctx.background.idle();
  const reads = holdCalls(world.ctx.coops, 'get', () => reads.begun.length < READS_AT_ONCE);
  let answered = 0;
  const reading = Array.from({ length: 20 }, () =>
    rider.get('/rides/active').then(() => answered++),
  );
  await until(() => reads.begun.length === READS_AT_ONCE);

  await driver.connect();
  world.tick(4 * SECOND);
  await driver.pingFrom(TOWN.at(1010, 1000));
  await rider.heard('driver:location', ({ ts }) => ts === world.clock.now());
  expect(await rider.get(path)).toMatchObject({ status: 'accepted' });
  expect(answered).toBe(0);

  reads.release();
  await Promise.all(reading);
  expect(answered).toBe(20);
});

test('connections that are waiting are accepted before a queued read has its turn', async () => {
  const server = world.ctx.realtime.io.httpServer;
  let accepted = 0;
  const count = () => accepted++;
  server.on('connection', count);
  const crowd = Array.from({ length: 30 }, () => connect(server.address().port, '127.0.0.1'));
  onTestFinished(() => {
    server.off('connection', count);
    crowd.forEach((connection) => connection.destroy());
  });
  expect(await inCatchUpQueue(() => accepted)(world.ctx, {}, { closed: false })).toBe(30);
});

test('posted pings keep their time however long they wait for their turn', async () => {
  const { driver, path } = await world.rideAt('in_progress');
  await world.ctx.background.idle();
  const sentAt = world.tick(4 * SECOND);
  const body = { pings: [driver.fix(TOWN.at(1040, 1000))], sentAt };
  const input = { user: (await authenticate(world.ctx, driver.token)).user, body };
  const posting = inPingQueue(pings)(world.ctx, input, { closed: false });
  world.tick(10 * SECOND);
  await posting;
  expect((await driver.get(`${path}/live`)).location.ts).toBe(sentAt);
});

test('people who come at the same moment are each known, just as they are stored', async () => {
  const people = [await world.rider(), await world.driver(), await world.driver()];
  await world.advance(0);
  const known = await Promise.all(people.map(({ token }) => authenticate(world.ctx, token)));
  for (const [n, { id }] of people.entries()) {
    const { sessions, ...user } = await world.db.user.findUnique({
      where: { id },
      include: { driver: true, sessions: true },
    });
    expect(known[n]).toEqual({ user, sessionId: sessions[0].id });
  }
});
