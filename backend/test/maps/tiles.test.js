import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { at, corners } = TOWN;
const { mapFrom } = await useScratch();

const map = await mapFrom((file) =>
  writeTinyTown(file, ({ addWay, addRelation }) => {
    addWay([at(0, 1100), at(5000, 1100)], { highway: 'motorway', name: 'Ring Road' });
    addWay(corners(1010, 1020, 1060, 1080), { leisure: 'park' });
    const shore = corners(900, 800, 1100, 950);
    const member = (role, points) => ({ type: 'way', role, ref: addWay(points) });
    addRelation(
      [
        member('outer', shore.slice(0, 3)),
        member('outer', shore.slice(2).reverse()),
        member('inner', corners(980, 850, 1020, 900)),
      ],
      { type: 'multipolygon', natural: 'water' },
    );
  }),
);

async function layersAt({ lat, lng }, zoom) {
  const x = ((lng + 180) / 360) * 2 ** zoom;
  const y = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom;
  const bytes = await map.tile(zoom, Math.floor(x), Math.floor(y));
  const layers = Object.entries(new VectorTile(new PbfReader(bytes)).layers);
  const featuresOf = (layer) => Array.from({ length: layer.length }, (_, i) => layer.feature(i));
  return Object.fromEntries(layers.map(([name, layer]) => [name, featuresOf(layer)]));
}

const shown = (features) => features.map(({ properties }) => ({ ...properties }));

test('a close tile has named streets, landmarks, parks, and a lake with its island', async () => {
  const { roads, places, green, water } = await layersAt(at(1000, 1000), 14);
  expect(shown(roads)).toContainEqual({ class: 'minor', name: 'Station Street' });
  expect(shown(roads)).toContainEqual({ class: 'highway', name: 'Ring Road' });
  expect(shown(places)).toEqual([{ name: 'Central Station' }]);
  expect(green).toHaveLength(1);
  expect(water[0].loadGeometry()).toHaveLength(2);
});

test('a far tile has only the big roads', async () => {
  expect(shown((await layersAt(at(1000, 1000), 8)).roads)).toEqual([{ class: 'highway' }]);
});

test('there is no tile off the map or beyond the served zooms', async () => {
  expect(await map.tile(14, 0, 0)).toBeNull();
  expect(await map.tile(0, 0, 0)).toBeNull();
  expect(await map.tile('..', '/', 'map.json')).toBeNull();
});
