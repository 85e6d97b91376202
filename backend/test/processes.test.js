import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SECOND } from '../../common/rules.js';
import { startServer } from '../index.js';
import { openDatabase } from '../src/config/database.js';
import { openContext } from '../src/context.js';
import { finishDueWork } from '../src/services/flows/deadlines.js';
import { createScratchDatabase, onPostgres } from './support/database.js';
import { PICKUP, peopleOf } from './support/people.js';
import { useWorld } from './support/world.js';

describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
  const world = useWorld();
  let other;

  beforeEach(async () => {
    const { clock, log, senders } = world.ctx;
    const ctx = await openContext(world.settings, { clock, log, senders });
    other = { ...world, ctx, server: await startServer(ctx, { pollDeadlines: false }) };
    Object.assign(other, peopleOf(other));
    const knowsItsPeer = ({ realtime }) => realtime.io.sockets.adapter.nodesMap.size > 0;
    await vi.waitUntil(() => [world.ctx, ctx].every(knowsItsPeer), { timeout: 30_000 });
  });

  afterEach(async () => {
    await other.server.stop();
    await other.ctx.close();
  });

  test('a rider on one and a driver on the other complete a ride', async () => {
    const driver = await other.driver({ contact: 'driver@example.org' });
    const rider = await world.rider();
    const path = `/rides/${(await rider.request()).id}`;
    await driver.emit('offer:response', {
      offerId: (await driver.heard('offer')).id,
      accept: true,
    });
    await rider.heard('ride', ({ status }) => status === 'accepted');
    world.tick(4 * SECOND);
    await driver.emit('ping', driver.fix(PICKUP));
    await rider.heard('driver:location', ({ ts }) => ts === world.clock.now());

    await driver.post(`${path}/arrive`);
    await driver.post(`${path}/start`);
    await driver.drive();
    await driver.post(`${path}/complete`);
    expect((await rider.heard('ride', (ride) => ride.paymentStatus === 'captured')).finalFare).toBe(
      1000,
    );
  });

  test('a deadline that both find due is worked off once', async () => {
    const drivers = [await world.driver(), await world.driver(), await world.driver()];
    await (await world.rider()).request(PICKUP);
    world.tick(20 * SECOND);
    await Promise.all([finishDueWork(world.ctx), finishDueWork(other.ctx)]);
    const offers = await world.db.offer.findMany({ orderBy: { sentAt: 'asc' } });
    expect(offers.map(({ response }) => response)).toEqual(['expired', 'pending']);
    expect(
      (await Promise.all(drivers.map((driver) => driver.get('/driver/offer')))).filter(Boolean),
    ).toHaveLength(1);
  });

  test('waiting rides are served first come, first served, whichever server hears of a driver', async () => {
    const sideOf = (n) => (n % 2 ? world : other);
    const [line, drivers] = [[], []];
    for (let n = 0; n < 8; n++) {
      line.push((await (await sideOf(n).rider({ contact: `r${n}@example.org` })).request()).id);
      drivers.push(await sideOf(n).driver({ contact: `d${n}@example.org`, online: false }));
      world.tick(SECOND);
    }

    for (const count of [4, 6]) {
      const working = drivers.slice(0, count);
      await Promise.all(working.map((driver) => driver.put('/driver/online', { online: true })));
      await Promise.all(working.map((driver) => driver.pingFrom(PICKUP)));
      const offers = await Promise.all(working.map((driver) => driver.heard('offer')));
      expect(offers.map(({ rideId }) => rideId).sort()).toEqual(line.slice(0, count).sort());
      expect(await world.db.offer.count()).toBe(count);
    }
  });

  test('signing out on one closes the socket on the other, and throttles hold across both', async () => {
    const person = await world.person();
    await other.client(person.token).post('/auth/sign-out');
    await vi.waitUntil(() => person.socket.disconnected, { timeout: 30_000 });
    expect(person.received('signed-out')).toHaveLength(1);

    const ask = (side) => side.client().call('post', '/auth/code', { contact: 'maja@example.org' });
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_, n) => ask(n % 2 ? world : other)),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('a code that one has sent signs in on the other', async () => {
    const contact = 'maja@example.org';
    const heardOfKey = new Promise((resolve) => other.ctx.realtime.fromPeers('code-key', resolve));
    await world.client().post('/auth/code', { contact });
    await heardOfKey;
    const { user } = await other.client().post('/auth/verify', { contact, code: world.lastCode() });
    expect(user.email).toBe(contact);
  });

  test('a server’s own sockets get its events at once and in order', async () => {
    const person = await world.person();
    const offerIds = Array.from({ length: 50 }, () => randomUUID());
    for (const offerId of offerIds)
      world.ctx.realtime.toUser(person.id, 'offer:closed', { offerId });
    await person.caughtUp();
    expect(person.received('offer:closed').map(({ offerId }) => offerId)).toEqual(offerIds);
  });

  test('simultaneous starts migrate once', async () => {
    const { url: databaseUrl, drop } = await createScratchDatabase();
    const opened = await Promise.all(
      [1, 2, 3].map(() => openDatabase({ databaseUrl }, world.ctx.log)),
    );
    expect(
      await opened[0].db.$queryRaw`SELECT name FROM schemaversion WHERE version = 1`,
    ).toHaveLength(1);
    await Promise.all(opened.map(({ close }) => close()));
    await drop();
  });
});
