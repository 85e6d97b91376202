import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { areaContains } from '../coops/area.js';
import { createRouter } from './routing/router.js';

export async function openMap(mapsDir, id) {
  const folder = path.resolve(mapsDir, id);
  const { bounds, lines } = JSON.parse(await readFile(path.join(folder, 'map.json')));
  return {
    id,
    bounds,
    ...createRouter(folder),
    search: async () => [],
    nameAt: async () => null,
    tile: async () => null,
    roadsIn: async (area) =>
      lines.filter((line) => line.some(([lng, lat]) => areaContains(area, { lat, lng }))).length,
    warm: async () => {},
    close() {},
  };
}
