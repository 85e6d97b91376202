import { cp, readFile, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE } from '../../common/rules.js';
import { changeArea, changeMap } from '../src/services/coops/upkeep.js';
import { describeCoops } from '../src/services/flows/coopList.js';
import { assertCoopsReady } from '../src/services/flows/readiness.js';
import { findDamage } from '../src/services/maps/folder.js';
import { addNeighbour } from './support/coops.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const EAST = { ...TOWN.at(17_000, 1000), label: 'East' };
const inMap = (id, ...parts) => join(world.settings.mapsDir, id, ...parts);
const remove = (path) => rm(path, { recursive: true, force: true });

// The neighbour has a copy of the town's map to itself.
let neighbour, copy;
let copies = 0;
beforeEach(async () => {
  copy = `copy-${++copies}`;
  await cp(inMap(world.mapId), inMap(copy), { recursive: true });
  const { id } = await addNeighbour(world);
  neighbour = await world.db.coop.update({ where: { id }, data: { mapId: copy } });
});

async function spoilGraphFile(id) {
  const names = await readdir(inMap(id, 'graph'), { recursive: true });
  const file = inMap(
    id,
    'graph',
    names.find((name) => name.endsWith('.gph')),
  );
  await writeFile(file, (await readFile(file)).fill(0, 300, 400));
}

test.each([
  ['the folder is missing', () => remove(inMap(copy))],
  ['graph is missing', () => remove(inMap(copy, 'graph'))],
  ['places.json is missing', () => remove(inMap(copy, 'places.json'))],
  ['places.json is damaged', () => truncate(inMap(copy, 'places.json'), 100)],
  ['.gph is damaged', () => spoilGraphFile(copy)],
])('“%s” stops that co-op alone, and is named', async (cause, damage) => {
  await damage();
  await assertCoopsReady(world.ctx);
  await world.ctx.coops.warm();

  const rider = await world.rider();
  expect((await rider.quote(PICKUP)).coopId).toBe(world.coop.id);
  const refusal = {
    status: 424,
    code: 'map_unavailable',
    message: expect.stringMatching(/^East End Co-op cannot take rides right now/),
  };
  expect(await rider.refused('post', '/quote', { pickup: EAST, drop: DROP })).toMatchObject(
    refusal,
  );
  const search = `/places?q=airport&lat=${EAST.lat}&lng=${EAST.lng}`;
  expect(await rider.refused('get', search)).toMatchObject(refusal);
  expect(await rider.get('/places?q=airport')).toHaveLength(1);

  const logged = world.logs.filter((line) => line.includes('map missing or damaged'));
  expect(logged).toEqual([expect.stringMatching(`${cause}.*set-map --coop ${neighbour.id}`)]);
  const listed = (await describeCoops(world.ctx)).map(({ mapDamage }) => mapDamage);
  expect(listed).toEqual([undefined, expect.stringContaining(cause)]);
  await expect(changeArea(world.ctx, neighbour, neighbour.areaPolygon)).rejects.toThrow(cause);
});

test('damage to a running server is noticed, and so is a folder restored from a backup', async () => {
  const rider = await world.rider();
  await rider.quote(EAST);
  await remove(inMap(copy, 'graph'));
  await expect(rider.quote(EAST)).rejects.toThrow('map_unavailable');

  await cp(inMap(world.mapId), inMap(copy), { recursive: true });
  await spoilGraphFile(copy);
  await expect(rider.quote(EAST)).rejects.toThrow('map_unavailable');
  await cp(inMap(world.mapId), inMap(copy), { recursive: true });
  world.tick(MINUTE);
  expect((await rider.quote(EAST)).coopId).toBe(neighbour.id);
});

test('set-map with the same file mends the map, and the server serves it at once', async () => {
  const rider = await world.rider();
  await spoilGraphFile(world.mapId);
  await world.restart();
  await expect(rider.quote(PICKUP)).rejects.toThrow('map_unavailable');

  expect(await changeMap(world.ctx, world.coop, { mapFile: world.mapFile })).toMatchObject({
    id: world.mapId,
    reused: false,
    mended: expect.stringMatching(/graph.* is damaged/),
  });
  expect((await rider.quote(PICKUP)).km).toBeCloseTo(5, 0);
});

test.each([
  [undefined, () => {}],
  [
    'graph is empty',
    async () => Promise.all(['0', '1', '2'].map((n) => remove(inMap(copy, 'graph', n)))),
  ],
  ['places.json is damaged', () => truncate(inMap(copy, 'places.json'), 100)],
  ['the road index is damaged', () => truncate(inMap(copy, 'road-tree.bin'), 100)],
])('in a folder without checksums, the damage found is: %s', async (cause, damage) => {
  await remove(inMap(copy, 'checksums.json'));
  await damage();
  expect(await findDamage(inMap(copy))).toBe(cause);
});
