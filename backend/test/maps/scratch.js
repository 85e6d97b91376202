import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { importMap, openMap } from '../../src/services/maps/index.js';

/** A folder that lasts for one test file, and a way to turn a written extract into an open map. */
export async function useScratch() {
  const folder = await mkdtemp(path.join(tmpdir(), 'maps-test-'));
  afterAll(() => rm(folder, { recursive: true, force: true }));
  let paths = 0;
  const newPath = (suffix = '') => path.join(folder, `${++paths}${suffix}`);

  async function mapFrom(write) {
    const [file, mapsDir] = [newPath('.osm.pbf'), newPath()];
    await write(file);
    return openMap(mapsDir, (await importMap({ file, mapsDir })).id);
  }
  return { newPath, mapFrom };
}
