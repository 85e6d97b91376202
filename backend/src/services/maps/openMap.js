import path from 'node:path';
import { PLACES, readJson, readManifest } from './folder.js';
import { houseStreetFinder, pinNamer } from './places/nameAt.js';
import { indexPlaces } from './places/placeIndex.js';
import { searchPlaces } from './places/search.js';
import { edgeOf } from './reach.js';
import { RoadIndex } from './roadIndex.js';
import { createRouter } from './routing/router.js';
import { readTile } from './tiles.js';

/** Opening is cheap: each index loads at its first use, or at `warm()`. */
export async function openMap(mapsDir, id) {
  const folder = path.resolve(mapsDir, id);
  const { bounds, keptPart } = await readManifest(folder);

  const loaded = new Map();
  const lazy = (load) => () => {
    if (!loaded.has(load)) {
      const loading = load();
      loaded.set(load, loading);
      // A failed read is tried again by the next caller.
      loading.catch(() => loaded.delete(load));
    }
    return loaded.get(load);
  };
  const places = lazy(() => readJson(folder, PLACES));
  const roadIndex = lazy(() => RoadIndex.load(folder));
  const searchIndex = lazy(async () => indexPlaces(await places(), await roadIndex()));
  const namer = lazy(async () => pinNamer(await places(), await roadIndex()));
  const houseStreets = lazy(async () => houseStreetFinder(await places()));

  return {
    id,
    bounds,
    ...edgeOf(keptPart),
    ...createRouter(folder),
    places,
    search: async (text, options) => searchPlaces(await searchIndex(), text, options),
    nameAt: async (point) => (await namer())(point),
    streetOfHouseAt: async (point) => (await houseStreets())(point),
    tile: (z, x, y) => readTile(folder, z, x, y),
    roadsIn: async (area) => (await roadIndex()).countIn(area),
    warm: async () => void (await Promise.all([searchIndex(), namer(), houseStreets()])),
    close: () => loaded.clear(),
  };
}
