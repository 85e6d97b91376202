import { existsSync } from 'node:fs';
import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import { distance } from 'geokdbush';
import { PbfReader } from 'pbf';
import { describe, expect, test } from 'vitest';
import { importMap, openMap } from '../../src/services/maps/index.js';
import { measureRoughlyFrom } from '../../src/services/maps/reach.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { newPath } = await useScratch();
const { at, corners } = TOWN;
const area = TOWN.area(0, 0, 2000, 2000);

async function importTown(extend, options) {
  const [file, mapsDir] = [newPath('.osm.pbf'), newPath()];
  await writeTinyTown(file, extend);
  const { id } = await importMap({ file, mapsDir, area, ...options });
  return openMap(mapsDir, id);
}

test('all within reach is kept and nothing 2 km further, at any latitude and across the date line', () => {
  const offset = fc.double({ min: -1.5, max: 1.5, noNaN: true });
  const centre = fc.constantFrom([9.5, 47], [-70, -53], [19, 70], [0, 0], [179.99, -17]);
  const holds = ([x, y], dx, dy, reachKm) => {
    const ring = [
      [x, y],
      [x + 1e-5, y],
      [x, y + 1e-5],
      [x, y],
    ];
    const [lng, lat] = [((x + dx + 540) % 360) - 180, y + dy];
    const measured = measureRoughlyFrom({ type: 'Polygon', coordinates: [ring] }, reachKm)(
      lng,
      lat,
    );
    const km = distance(x, y, lng, lat);
    return measured === Infinity ? km > reachKm : measured <= Math.ceil(km) && km < measured + 2;
  };
  fc.assert(fc.property(centre, offset, offset, fc.nat(150), holds), { seed: 1, numRuns: 500 });
});

test('an unsorted extract is cut too, and a lake that reaches into town is still drawn', async () => {
  const map = await importTown(
    ({ nodes, ways, addWay, addRelation }) => {
      const [sw, se, ne, nw] = corners(1000, -50_000, 1500, -100);
      const shores = [
        [nw, sw],
        [sw, se],
        [se, ne, nw],
      ];
      const members = shores.map((shore) => ({ type: 'way', role: 'outer', ref: addWay(shore) }));
      addRelation(members, { type: 'multipolygon', natural: 'water' });
      [nodes, ways].forEach((list) => list.reverse());
    },
    { reachKm: 2 },
  );
  expect(await map.search('town hall')).toHaveLength(1);
  expect(await map.search('general hospital')).toEqual([]);
  expect(map.bounds[2]).toBeLessThan(at(6000, 0).lng);
  const { layers } = new VectorTile(new PbfReader(await map.tile(8, 134, 89)));
  expect(layers.water.length).toBe(1);
});

describe('too much for the memory at hand', () => {
  const houses = (count, east) => (draft) => {
    for (let n = 0; n < count; n++) {
      draft.addNode(at(east, n / 100), { 'addr:housenumber': `${n}`, 'addr:street': 'Long Row' });
    }
  };

  test('is refused before anything is built, with a reach that then fits', async () => {
    const job = { file: newPath('.osm.pbf'), mapsDir: newPath(), area, heapMb: 64 };
    await writeTinyTown(job.file, houses(40_000, 14_500));
    const { message } = await importMap(job).catch((error) => error);
    expect(message).toMatch(/too much within 80 km of the area for the 64 MB.*--reach 1[01]\.$/);
    expect(existsSync(job.mapsDir)).toBe(false);

    const reachKm = Number(/--reach (\d+)/.exec(message)[1]);
    expect((await importMap({ ...job, reachKm })).summary.addresses).toBe(20);
  });

  test('in the area itself says that no reach would do', async () => {
    await expect(importTown(houses(40_000, 1000), { heapMb: 64 })).rejects.toThrow(
      /too much in the area itself.*smaller area/,
    );
  });

  test('is a refusal, not a crash, when the build runs out all the same', async () => {
    await expect(importTown(undefined, { heapMb: 2 })).rejects.toMatchObject({
      code: 'import_failed',
      message: expect.stringMatching(/ran out of memory.*--reach 40/),
    });
  });
});
