import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { readReach } from '../src/commands/mapOptions.js';
import { changeArea, changeMap } from '../src/services/coops/upkeep.js';
import { PICKUP } from './support/people.js';
import { TOWN, writeTinyTown } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const { at, area } = TOWN;
const WEST = area(0, 0, 5000, 4000);
const place = (east) => ({ ...at(east, 1000), label: `${east} m east` });
const keepOnlyWest = () =>
  changeMap(world.ctx, world.coop, { mapFile: world.mapFile, area: WEST, reachKm: 4 });

let region;
beforeAll(async () => {
  region = join(world.settings.dataDir, 'region.osm.pbf');
  await writeTinyTown(region, ({ addWay, addNode }) => {
    addWay(
      [20, 60, 94, 97, 200].map((km) => at(km * 1000, 1000)),
      { highway: 'primary' },
    );
    addNode(at(94_000, 1010), { name: 'Next Town', place: 'town' });
    addNode(at(97_000, 1010), { name: 'Farther Town', place: 'town' });
  });
});

test('by default a co-op keeps 80 km past its area, and a drop-off beyond that is refused', async () => {
  const map = await changeMap(world.ctx, world.coop, { mapFile: region });
  expect(map).toMatchObject({ isWhole: false, reachKm: 80, summary: { places: 6 } });
  const rider = await world.rider();
  expect((await rider.quote(PICKUP, place(94_000))).km).toBeCloseTo(93, 0);
  expect(await rider.refused('post', '/quote', { pickup: PICKUP, drop: place(96_000) })).toEqual({
    status: 422,
    code: 'no_route',
    message: expect.stringMatching(/too far for Tiny Town Co-op, which drives up to 80 km past/),
  });

  await changeMap(world.ctx, world.coop, { mapFile: region, reachKm: 300 });
  expect((await rider.quote(PICKUP, place(200_000))).km).toBeCloseTo(199, 0);
});

test('a new destination beyond the reach is refused too', async () => {
  await keepOnlyWest();
  const { rider, path } = await world.rideAt('in_progress');
  const refusal = await rider.refused('post', `${path}/destination/quote`, { drop: place(12_000) });
  expect(refusal.message).toMatch(/up to 4 km past its area/);
});

test('set-map keeps the reach that the map has, and reuses the same cut', async () => {
  const { id } = await keepOnlyWest();
  expect(await changeMap(world.ctx, world.coop, { mapFile: world.mapFile })).toMatchObject({
    id,
    reachKm: 4,
    reused: true,
  });
});

test('set-area says when the map must be imported again', async () => {
  const moveEastEdgeTo = (east) => changeArea(world.ctx, world.coop, area(0, 0, east, 4000));
  expect((await moveEastEdgeTo(19_000)).shortReachKm).toBeUndefined();
  await keepOnlyWest();
  expect((await moveEastEdgeTo(4000)).shortReachKm).toBeUndefined();
  expect((await moveEastEdgeTo(8000)).shortReachKm).toBe(1);
  await expect(moveEastEdgeTo(12_000)).rejects.toThrow(/must be imported again.*--area and --map/);

  const wider = { mapFile: world.mapFile, area: area(0, 0, 12_000, 4000) };
  await changeMap(world.ctx, world.coop, wider);
  expect((await (await world.rider()).quote(place(11_000), place(15_000))).km).toBeCloseTo(4, 0);
});

test('an area far off the map is refused with the cause, and nothing is imported', async () => {
  const before = await readdir(world.settings.mapsDir);
  const tryArea = (...ring) =>
    changeMap(world.ctx, world.coop, {
      mapFile: world.mapFile,
      area: { type: 'Polygon', coordinates: [ring] },
    });
  const swapped = WEST.coordinates[0].map(([lng, lat]) => [lat, lng]);
  await expect(tryArea(...swapped)).rejects.toThrow(/latitude and longitude swapped/);
  await expect(tryArea([2, 48], [3, 48], [3, 49], [2, 48])).rejects.toThrow(
    /no roads on this map.*map covers longitude 9.50/,
  );
  expect(await readdir(world.settings.mapsDir)).toEqual(before);
});

test('--reach is read as people type it', () => {
  expect(['80', ' 80 KM', '12,5', '0.4km', '0'].map(readReach)).toEqual([80, 80, 13, 1, 0]);
  for (const typed of ['', '-5', '1,000', '50 miles', 'far']) {
    expect(() => readReach(typed)).toThrow(/Give kilometres/);
  }
});
