import { afterEach, expect, test, vi } from 'vitest';
import { decodeLine, locate } from '../../common/routeLine.js';
import { HOUR, SECOND } from '../../common/rules.js';
import { PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

/** Pings over the socket, four seconds on, and returns once the ping is acknowledged as stored. */
async function ping(driver, point, fields = {}) {
  world.tick(4 * SECOND);
  const answer = driver.emit('ping', { ...driver.fix(point), ...fields });
  await driver.caughtUp();
  await world.advance(0);
  return answer;
}

async function positionsSeenBy(person) {
  await world.ctx.background.idle();
  await person.caughtUp();
  return person.received('driver:location');
}

test('acceptance check 4: each ping of an accepted driver reaches the rider, with a falling ETA', async () => {
  const driver = await world.driver({ at: TOWN.at(3000, 1000) });
  await ping(driver, TOWN.at(3000, 1000), { heading: 270 });
  const rider = await world.rider();
  const { id } = await rider.request();
  await driver.answer(true);
  const route = await rider.heard('route');
  expect(route).toMatchObject({ rideId: id, leg: 'pickup', km: 2 });

  const etas = [];
  for (const east of [2900, 2800, 2700]) {
    expect(await ping(driver, TOWN.at(east, 1000))).toEqual({ ok: true });
    const seen = await rider.heard('driver:location', ({ ts }) => ts === world.clock.now());
    expect(seen).toMatchObject({ rideId: id, ...TOWN.at(east, 1000), routeId: route.id });
    etas.push(seen.etaMin);
  }
  expect(etas[0] > etas[1] && etas[1] > etas[2]).toBe(true);
  expect(rider.received('route')).toHaveLength(1);
  expect(await rider.get(`/rides/${id}/live`)).toMatchObject({
    route: { id: route.id },
    location: { ...TOWN.at(2700, 1000), etaMin: etas[2] },
  });
});

test('the route is replaced within two pings of the driver leaving it', async () => {
  const { rider, driver } = await world.rideAt('in_progress');
  const first = await rider.heard('route', ({ leg }) => leg === 'drop');
  expect(first.turns.at(-1).kind).toBe('arrive');
  for (const east of [1080, 1160, 1240]) await ping(driver, TOWN.at(east, 1000));
  for (const north of [1020, 1055]) await ping(driver, TOWN.at(1250, north), { heading: 0 });
  const second = await driver.heard('route', ({ leg, id }) => leg === 'drop' && id !== first.id);
  expect(locate(decodeLine(second.polyline), TOWN.at(1250, 1100)).offset).toBeLessThan(2);
});

test('only the ride’s rider gets positions, from acceptance to completion', async () => {
  const stranger = await world.rider();
  const { rider: earlier, driver } = await world.rideAt('completed');
  const { rider: letDown, path: cancelled } = await world.rideAt('accepted', { driver });
  await driver.post(`${cancelled}/cancel`);
  const { rider, path } = await world.rideAt('requested', { driver });
  const since = world.clock.now();
  await ping(driver, PICKUP);
  expect(await positionsSeenBy(rider)).toEqual([]);
  expect((await rider.refused('get', `${path}/live`)).status).toBe(409);

  await driver.answer(true);
  await ping(driver, TOWN.at(1010, 1000));
  await rider.heard('driver:location', ({ ts }) => ts === world.clock.now());
  for (const person of [stranger, earlier, letDown]) {
    expect((await positionsSeenBy(person)).filter(({ ts }) => ts > since)).toEqual([]);
    expect((await person.refused('get', `${path}/live`)).status).toBe(404);
  }
});

test('the marker never goes back or leaps, and every ping is kept once for the meter', async () => {
  const { rider, driver } = await world.rideAt('in_progress');
  const start = world.clock.now();
  world.tick(60 * SECOND);
  const send = (seconds, point = TOWN.at(1000 + seconds * 8, 1000)) =>
    driver.post('/driver/pings', { pings: [driver.fix(point, start + seconds * SECOND)] });
  await send(1, { lat: 0, lng: 0 });
  for (const seconds of [4, 12, 8, 12, 16]) await send(seconds);
  for (const seconds of [20, 24, 28]) await send(seconds, TOWN.at(24_000, 1000));
  await send(32);
  await rider.heard('driver:location', ({ ts }) => ts === start + 32 * SECOND);
  const shown = rider.received('driver:location').map(({ ts }) => (ts - start) / SECOND);
  expect(shown.filter(Boolean).sort((a, b) => a - b)).toEqual([4, 12, 16, 32]);
  expect(await world.db.tracePoint.count()).toBe(8);
});

test('a batch of old fixes shows only the newest, at its true age, and makes no driver fresh', async () => {
  const { rider, driver, path } = await world.rideAt('accepted');
  world.tick(200 * SECOND);
  const phoneNow = world.clock.now() + HOUR;
  const pings = Array.from({ length: 10 }, (_, n) =>
    driver.fix(TOWN.at(1000 + n, 1000), phoneNow - (126 - 4 * n) * SECOND),
  );
  await driver.post('/driver/pings', { pings, sentAt: phoneNow });
  const seen = await rider.heard('driver:location', ({ lng }) => lng === pings[9].lng);
  expect(seen.serverTime - seen.ts).toBe(90 * SECOND);
  expect(await world.db.tracePoint.count()).toBe(10);
  await rider.post(`${path}/cancel`);
  expect((await rider.quote()).nearestDriverMin).toBeNull();
});

test('a post that was held up does not pull the car back, and a clock that was set back does not stop it', async () => {
  const { rider, driver, path } = await world.rideAt('in_progress');
  const shown = async () => (await rider.get(`${path}/live`)).location;
  const sentAt = world.tick(4 * SECOND);
  const heldUp = { pings: [driver.fix(TOWN.at(1040, 1000))], sentAt };
  await ping(driver, TOWN.at(1100, 1000));
  world.tick(SECOND);
  await driver.post('/driver/pings', heldUp);
  expect(await shown()).toMatchObject(TOWN.at(1100, 1000));

  const setBack = world.clock.now() - HOUR;
  await ping(driver, TOWN.at(1160, 1000), { ts: setBack, sentAt: setBack });
  expect(await shown()).toMatchObject(TOWN.at(1160, 1000));
});

test('an app that catches up is shown a ping that is not stored yet', async () => {
  const { rider, driver, path } = await world.rideAt('in_progress');
  world.tick(4 * SECOND);
  driver.socket.emit('ping', driver.fix(TOWN.at(1040, 1000)));
  await driver.caughtUp();
  await rider.heard('driver:location', ({ ts }) => ts === world.clock.now());
  expect((await rider.get(`${path}/live`)).location).toMatchObject(TOWN.at(1040, 1000));
});

test('a ping costs no query', async () => {
  const { driver } = await world.rideAt('in_progress');
  await ping(driver, TOWN.at(1010, 1000));
  const queries = [vi.spyOn(world.db, '_request'), vi.spyOn(world.ctx.bareDb, 'query')];
  for (let n = 1; n <= 50; n++) {
    world.tick(SECOND);
    await Promise.race([
      world.ctx.tracker.receive(driver.id, [driver.fix(TOWN.at(1010 + n, 1000))]),
      null,
    ]);
  }
  await world.ctx.tracker.flush();
  expect(queries.map(({ mock }) => mock.calls.length)).toEqual([0, 2]);
});

test('an acknowledgement also answers for the pings before it that asked for none', async () => {
  const { driver } = await world.rideAt('in_progress');
  async function pingUnanswered(point) {
    world.tick(4 * SECOND);
    driver.socket.emit('ping', driver.fix(point));
    await driver.caughtUp();
    await world.ctx.tracker.flush().catch(() => {});
  }
  await pingUnanswered({ lat: 91, lng: 0 });
  await pingUnanswered(TOWN.at(1010, 1000));
  expect(await ping(driver, TOWN.at(1020, 1000))).toEqual({ ok: true });
  expect(await world.db.tracePoint.count()).toBe(2);

  await world.db.$executeRaw`ALTER TABLE "TracePoint" RENAME TO "Elsewhere"`;
  await pingUnanswered(TOWN.at(1030, 1000));
  await world.db.$executeRaw`ALTER TABLE "Elsewhere" RENAME TO "TracePoint"`;
  expect(await ping(driver, TOWN.at(1040, 1000))).toMatchObject({ ok: false, code: 'server' });
  expect(await ping(driver, TOWN.at(1050, 1000))).toEqual({ ok: true });
});

test('a bad ping is refused, and the socket lives on', async () => {
  const driver = await world.driver();
  for (const bad of [null, 'here', { lat: 91, lng: 0, ts: 1 }, { lat: '47', lng: 9, ts: 1 }]) {
    expect(await driver.emit('ping', bad)).toMatchObject({ ok: false, code: 'invalid' });
  }
  expect(await ping(driver, PICKUP, { heading: null })).toEqual({ ok: true });
});

test('a socket needs a sign-in, and is closed when that ends', async () => {
  await expect(world.client('nonsense').connect()).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
  const driver = await world.driver();
  await driver.post('/auth/sign-out');
  await vi.waitUntil(() => driver.socket.disconnected, { timeout: 30_000 });
  expect(await world.db.driverProfile.count({ where: { online: true } })).toBe(0);
  await expect(driver.connect()).rejects.toMatchObject({ data: { code: 'signed_out' } });
});
