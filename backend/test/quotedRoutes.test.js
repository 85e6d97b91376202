import { join } from 'node:path';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { decodeLine, decodePoints, metresBetween, pointAt } from '../../common/routeLine.js';
import { TRIP_PING_MS } from '../../common/rules.js';
import { cheapestRoute } from '../src/services/fares/cheapestRoute.js';
import { cheapestTrip } from '../src/services/fares/cheapestTrip.js';
import { importMap } from '../src/services/maps/index.js';
import { writeAwkwardTown } from './support/awkwardTown.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const at = (east, north) => ({ ...TOWN.at(east, north), label: 'Pin' });
let mapId, rider;

const reviseCoop = (data) =>
  world.db.coop.update({
    where: { id: world.coop.id },
    data: { ...data, revision: { increment: 1 } },
  });

beforeAll(async () => {
  const { dataDir, mapsDir } = world.settings;
  const file = join(dataDir, 'awkward.osm.pbf');
  await writeAwkwardTown(file);
  ({ id: mapId } = await importMap({ file, mapsDir }));
});

beforeEach(async () => {
  await reviseCoop({ mapId, areaPolygon: TOWN.area(0, -2000, 15_000, 5000) });
  rider = await world.rider();
});

function expectKerb(kerb, spot, walkM) {
  expect(metresBetween(kerb, spot)).toBeLessThan(2);
  expect(Math.abs(kerb.walkM - walkM)).toBeLessThanOrEqual(1);
}

/** Requests the quote, and has a driver at `from` accept it. */
async function accept(quote, from) {
  const driver = await world.driver({ at: from });
  const path = `/rides/${(await rider.post('/rides', { quoteId: quote.id })).id}`;
  const offer = await driver.get('/driver/offer');
  await driver.answer(true);
  async function liveRoute() {
    await world.ctx.background.idle();
    return (await driver.get(`${path}/live`)).route;
  }
  return { driver, path, offer, liveRoute };
}

describe('the car stops', () => {
  const TOWN_HALL = at(3000, 1000);

  test.each([
    ['in a house’s own street, not the lane behind it', at(2120, 1040), at(2120, 1000), 40],
    ['in that lane for a pin that is at no house', at(2160, 1040), at(2160, 1050), 10],
    ['on the deck of an airport terminal', at(1125, -420), at(1125, -400), 20],
    ['under the roof of a hospital’s entrance', at(2125, -215), at(2125, -200), 15],
    ['not on the flyover above a station', at(3125, -215), at(3125, 0), 215],
  ])('%s, at either end of a trip', async (_, place, kerb, walkM) => {
    const [out, back] = [await rider.quote(place, TOWN_HALL), await rider.quote(TOWN_HALL, place)];
    expectKerb(out.meetingPoint, kerb, walkM);
    expectKerb(back.dropPoint, kerb, walkM);
    expect(decodePoints(out.polyline)[0]).toEqual({ ...out.meetingPoint, walkM: undefined });
    expect(out.pickup).toEqual(place);
  });

  test('in the street under a flyover, and sets off along that street', async () => {
    const quote = await rider.quote(at(4125, 1260), at(4000, 3000));
    expectKerb(quote.meetingPoint, at(4125, 1250), 10);
    expect(metresBetween(decodePoints(quote.polyline)[1], at(4000, 1250))).toBeLessThan(2);
  });

  test('across the road, where that saves a detour', async () => {
    const out = await rider.quote(at(6000, -610), at(7500, 0));
    expectKerb(out.meetingPoint, at(6000, -560), 50);
    expect(out.km).toBeCloseTo(2.06, 1);
    const back = await rider.quote(at(4500, 0), at(6000, -610));
    expectKerb(back.dropPoint, at(6000, -560), 50);
    expect(back.km).toBeCloseTo(2.06, 1);
  });

  test('at the nearest kerb, where crossing would save nothing', async () => {
    expectKerb((await rider.quote(at(6000, -610), at(3000, 0))).meetingPoint, at(6000, -600), 10);
  });

  test('never on the other bank of a canal', async () => {
    expectKerb((await rider.quote(at(9000, -610), at(10_500, 0))).meetingPoint, at(9000, -600), 10);
  });

  test('where the rider wants it to, at that route’s price', async () => {
    const [place, kerb] = [at(6000, -610), TOWN.at(6000, -603)];
    const out = await rider.post('/quote', {
      pickup: place,
      drop: at(7500, 0),
      meetingPoint: { ...kerb, walkM: 7 },
    });
    expectKerb(out.meetingPoint, at(6000, -600), 10);
    expect(out.km).toBeCloseTo(4.1, 1);
    const back = await rider.post('/quote', { pickup: at(4500, 0), drop: place, dropPoint: kerb });
    expectKerb(back.dropPoint, at(6000, -600), 10);
  });

  test('no farther from the pickup than anyone would walk', async () => {
    const trip = { pickup: at(1000, 1000), drop: TOWN_HALL, meetingPoint: TOWN.at(1600, 1000) };
    expect((await rider.refused('post', '/quote', trip)).code).toBe('walk_too_long');
  });
});

describe('the route that is priced', () => {
  test('is the cheaper one when it is only a little slower', async () => {
    const [pickup, drop] = [at(0, 4000), at(4000, 4000)];
    const quickest = await (await world.ctx.coops.mapOf({ mapId })).route(pickup, drop);
    expect(quickest.km).toBeCloseTo(5.2, 1);
    expect((await rider.quote(pickup, drop)).km).toBeCloseTo(4, 1);
  });

  test('is the dearer one when the other is much slower', async () => {
    expect((await rider.quote(at(5000, 4000), at(9000, 4000))).km).toBeCloseTo(5.2, 1);
  });

  test.each([
    ['12:00 in Vaduz', '2026-06-10T10:00:00Z', 'Europe/Vaduz', 1.91],
    ['22:30 in Vaduz', '2026-06-10T20:30:00Z', 'Europe/Vaduz', 2.5],
    ['21:30 in Vaduz, in winter', '2026-12-10T20:30:00Z', 'Europe/Vaduz', 1.91],
    ['23:00 in Auckland', '2026-06-10T11:00:00Z', 'Pacific/Auckland', 2.5],
  ])('takes a road that closes at night only while it is open: %s', async (_, time, zone, km) => {
    world.setTime(time);
    await reviseCoop({ timezone: zone });
    const quote = await (await world.rider()).quote(at(9750, 2000), at(11_250, 3000));
    expect(quote.km).toBeCloseTo(km, 1);
  });

  test('does not start on a road that is closed', async () => {
    const onClosedRoad = at(10_100, 2100);
    expect((await rider.quote(onClosedRoad, at(11_250, 3000))).meetingPoint.walkM).toBe(0);
    world.setTime('2026-06-10T21:30:00Z');
    const atNight = await rider.quote(onClosedRoad, at(11_250, 3000));
    expect(atNight.meetingPoint.walkM).toBeCloseTo(100, -1);
  });

  test('is refused, with the cause, to a place behind a closed road', async () => {
    const trip = { pickup: at(11_250, 3000), drop: at(13_000, 4700) };
    expect((await rider.post('/quote', trip)).dropPoint.walkM).toBe(0);
    world.setTime('2026-06-10T21:30:00Z');
    expect(await rider.refused('post', '/quote', trip)).toMatchObject({
      code: 'no_route',
      message: expect.stringContaining('closed at this hour'),
    });
  });

  test('avoids a toll when that adds under a quarter to the fare', async () => {
    const quote = await rider.quote(at(11_750, 2000), at(13_250, 3000));
    expect(quote).toMatchObject({ hasToll: false, km: expect.closeTo(2.5, 1) });
  });

  test('takes its minutes from the usual route, unless the way round a toll is much slower', async () => {
    const [from, to] = [at(11_750, 2000), at(13_250, 3000)];
    const map = await world.ctx.coops.mapOf(await world.ctx.coops.get(world.coop.id));
    const search = (slowdown) => ({
      costOf: ({ km }) => 1000 + km,
      secondsPerKm: 0,
      map: {
        routes: async (...request) =>
          (await map.routes(...request)).map((route) =>
            route.hasToll ? route : { ...route, seconds: route.seconds * slowdown },
          ),
      },
    });
    const usual = await map.route(from, to);
    expect(usual.hasToll).toBe(true);
    const { id } = await rider.quote(from, to);
    const { routeSeconds } = await world.db.quote.findUnique({ where: { id } });
    expect(routeSeconds).toBeCloseTo(usual.seconds, -1);

    const slow = await cheapestRoute(search(10), from, to);
    expect(slow.hasToll).toBe(false);
    expect(slow.typicalSeconds).toBeCloseTo(slow.seconds / 1.25);
  });

  test.each([
    ['avoiding it adds more', at(12_000, -1500), 2.5],
    ['there is no other way', at(11_000, -900), 2.9],
  ])('takes a toll road when %s, says so, and adds nothing for it', async (_, drop, km) => {
    const quote = await rider.quote(at(12_000, 1000), drop);
    expect(quote).toMatchObject({ hasToll: true, km: expect.closeTo(km, 1) });
    expect(quote.lines.map(({ kind }) => kind)).toEqual(['base', 'distance', 'time']);
    const { offer, path } = await accept(quote, at(12_000, 1000));
    expect([offer.hasToll, (await rider.get(path)).hasToll]).toEqual([true, true]);
  });

  test('is the short way from another kerb, even if only the scout’s weighting finds it', async () => {
    const real = await world.ctx.coops.mapOf(await world.ctx.coops.get(world.coop.id));
    const [door, other, drop] = [at(1000, 1000), at(1090, 1000), at(3000, 1000)].map((spot) => ({
      ...spot,
      walkM: 0,
    }));
    async function routes(from, to, wishes) {
      const route = await real.route(from, to);
      const isShort = from === other && wishes.secondsPerKm > 400;
      return [{ ...route, km: isShort ? 1.5 : route.km }];
    }
    const map = { ...real, routes, route: async (...request) => (await routes(...request))[0] };
    const search = { map, driving: {}, secondsPerKm: 400, costOf: ({ km }) => 100 * km };
    const start = { door, around: other, nearby: async () => [other] };
    expect((await cheapestTrip(search, start, { door: drop })).km).toBe(1.5);
  });

  test('uses a taxi lane only for a co-op whose cars may', async () => {
    const km = async () => (await rider.quote(at(13_750, 2000), at(15_250, 3000))).km;
    expect(await km()).toBeCloseTo(2.5, 1);
    await reviseCoop({ taxiLanes: true });
    expect(await km()).toBeCloseTo(1.91, 1);
  });
});

test('a trip along a taxi lane is metered along it, not by the road beside it', async () => {
  await reviseCoop({ taxiLanes: true });
  const quote = await rider.quote(at(13_750, 2000), at(15_250, 3000));
  const { driver, path } = await accept(quote, quote.meetingPoint);
  await driver.post(`${path}/arrive`);
  await driver.post(`${path}/start`);
  const [line, start] = [decodeLine(quote.polyline), world.clock.now()];
  const pings = Array.from({ length: 61 }, (_, i) =>
    driver.fix(pointAt(line, (line.length * i) / 60), start + i * TRIP_PING_MS),
  );
  world.tick(60 * TRIP_PING_MS);
  await driver.post('/driver/pings', { pings });
  expect((await driver.post(`${path}/complete`)).actualKm).toBeCloseTo(quote.km, 1);
});

describe('the driver is guided', () => {
  test('to the meeting point that the rider sees, even on a bridge', async () => {
    const quote = await rider.quote(at(1125, -420), at(3000, 1000));
    const { path, liveRoute } = await accept(quote, at(500, 0));
    const { meetingPoint, dropPoint } = quote;
    expect(await rider.get(path)).toMatchObject({ meetingPoint, dropPoint });
    const end = decodePoints((await liveRoute()).polyline).at(-1);
    expect(metresBetween(end, meetingPoint)).toBeLessThan(1);
  });

  test('along the quoted route, and after a wrong turn the cheapest way on', async () => {
    const quote = await rider.quote(at(0, 4000), at(4000, 4000));
    const { driver, path, liveRoute } = await accept(quote, quote.meetingPoint);
    await driver.post(`${path}/arrive`);
    await driver.post(`${path}/start`);
    const route = await liveRoute();
    expect(route).toMatchObject({ leg: 'drop', polyline: quote.polyline });
    expect(route.turns.at(-1)).toMatchObject({ kind: 'arrive', along: expect.closeTo(4000, -2) });

    await world.advance(40_000);
    await driver.post('/driver/pings', { pings: [{ ...driver.fix(at(0, 3900)), heading: 0 }] });
    expect((await liveRoute()).km).toBeCloseTo(4.1, 1);
  });
});
