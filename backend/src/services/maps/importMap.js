import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { checkFile } from './osm/checkFile.js';
import { readExtract } from './osm/readExtract.js';
import { isDrivable } from './osm/roads.js';
import { prepareGraph } from './routing/buildGraph.js';
import { areaBounds } from '../coops/area.js';

export async function importMap({ file, mapsDir, onProgress = () => {} }) {
  await checkFile(file);
  const id = createHash('sha256')
    .update('0')
    .update(await readFile(file))
    .digest('hex')
    .slice(0, 16);
  const folder = path.join(mapsDir, id);
  if (existsSync(folder)) {
    const { summary } = JSON.parse(await readFile(path.join(folder, 'map.json')));
    return { id, summary, reused: true };
  }
  await mkdir(mapsDir, { recursive: true });
  const draft = await mkdtemp(path.join(mapsDir, '.import-'));
  try {
    const extract = await readExtract(file);
    onProgress({ step: 'Building routes', fraction: 0.3 });
    await (
      await prepareGraph(extract, draft)
    )();
    const roads = [...extract.ways.values()].filter((way) => isDrivable(way.tags));
    const lines = roads.map((way) => extract.nodes.lineOf(way.refs));
    const summary = { roads: roads.length, places: 0, streets: 0, addresses: 0 };
    const bounds = areaBounds({ type: 'Polygon', coordinates: lines });
    await writeFile(path.join(draft, 'map.json'), JSON.stringify({ summary, bounds, lines }));
    await rename(draft, folder);
    onProgress({ step: 'Done', fraction: 1 });
    return { id, summary, reused: false };
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
