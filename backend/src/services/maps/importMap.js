import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boundsOf } from '../coops/area.js';
import { createAtomically } from './atomicFolder.js';
import { MANIFEST, PLACES, readManifest } from './openMap.js';
import { badMap, checkFile } from './osm/checkFile.js';
import { readExtract } from './osm/readExtract.js';
import { isDrivable, roadsOf } from './osm/roads.js';
import { collectPlaces } from './places/collectPlaces.js';
import { RoadIndex } from './roadIndex.js';
import { prepareGraph } from './routing/buildGraph.js';
import { writeTiles } from './tiles.js';

// Raise it when an import's output changes, so that importing a file again builds it anew.
const FORMAT_VERSION = 5;

const NO_ROADS =
  'has no roads for cars. It may be a filtered or unfinished download: get a complete extract.';

async function idOf(file) {
  const hash = createHash('sha256').update(`${FORMAT_VERSION}`);
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex').slice(0, 16);
}

async function writePlacesAndTiles(folder, extract, roads, report) {
  report('Indexing places', 0.45);
  const roadIndex = RoadIndex.build(roads);
  const places = collectPlaces(extract, roads, roadIndex);
  await roadIndex.save(folder);
  await writeFile(path.join(folder, PLACES), JSON.stringify(places));

  report('Drawing the map', 0.65);
  await writeTiles(folder, extract, roads, places);

  const count = (...kinds) => places.filter(({ kind }) => kinds.includes(kind)).length;
  const summary = {
    roads: roadIndex.names.length,
    places: count('place', 'locality'),
    streets: count('street'),
    addresses: count('address'),
  };
  const bounds = boundsOf(roads.flatMap(({ line }) => line));
  await writeFile(path.join(folder, MANIFEST), JSON.stringify({ summary, bounds }));
  report('Building routes', 0.8);
}

async function build(file, size, folder, report) {
  const onBytes = (bytes) => report('Reading the map', (0.25 * bytes) / size);
  const extract = await readExtract(file, onBytes);
  const roads = roadsOf(extract);
  if (!roads.some(({ tags }) => isDrivable(tags))) throw badMap(file, NO_ROADS);

  await createAtomically(folder, async (draft, signal) => {
    report('Preparing roads', 0.25);
    const buildGraph = await prepareGraph(extract, draft, signal);
    // Both must have stopped writing before a failure may remove the folder.
    const outcomes = await Promise.allSettled([
      buildGraph(),
      writePlacesAndTiles(draft, extract, roads, report),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  });
}

/** Builds routes, places and tiles from an extract, in a folder named after its contents. */
export async function importMap({ file, mapsDir, onProgress }) {
  const report = (step, fraction) => onProgress?.({ step, fraction });
  const size = await checkFile(file);
  const id = await idOf(file);
  const folder = path.resolve(mapsDir, id);
  const reused = existsSync(folder);
  if (!reused) await build(file, size, folder, report);
  report('Done', 1);
  return { id, summary: (await readManifest(folder)).summary, reused };
}
