import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '../../../refusal.js';
import { MANIFEST, PLACES, writeChecksums } from '../folder.js';
import { boundsOf } from '../geometry.js';
import { badMap } from '../osm/checkFile.js';
import { readExtract } from '../osm/readExtract.js';
import { isDrivable, roadsOf } from '../osm/roads.js';
import { collectPlaces } from '../places/collectPlaces.js';
import { measureRoughlyFrom } from '../reach.js';
import { RoadIndex } from '../roadIndex.js';
import { prepareGraph } from '../routing/buildGraph.js';
import { writeTiles } from '../tiles.js';
import { MemoryBudget } from './memoryBudget.js';

/** Building the graph beside the rest is quicker, but on a large map their memory would add up. */
const MOST_ROADS_SIDE_BY_SIDE = 150_000;

const NO_ROADS =
  'has no roads for cars. It may be a filtered or unfinished download: get a complete extract.';

async function writePlacesAndTiles(folder, extract, roads, report) {
  report('Indexing places', 0.45);
  const roadIndex = RoadIndex.build(roads);
  const places = collectPlaces(extract, roads, roadIndex);
  await roadIndex.save(folder);
  await writeFile(path.join(folder, PLACES), JSON.stringify(places));

  await writeTiles(folder, extract, roads, places, (share) =>
    report('Drawing the map', 0.65 + 0.2 * share),
  );
  report('Finishing', 0.85);

  const count = (...kinds) => places.filter(({ kind }) => kinds.includes(kind)).length;
  return {
    roads: roadIndex.names.length,
    places: count('place', 'locality'),
    streets: count('street'),
    addresses: count('address'),
  };
}

function noRoadsIn({ bounds, leftOut }, file) {
  if (leftOut === 0) return badMap(file, NO_ROADS);
  const message = `The map ${file} has no roads within reach of the area.`;
  return new Refusal(400, 'area_off_map', message, { bounds });
}

/** Makes `folder` and fills it with a map, for the job that `importMap` describes. */
export async function buildMap({ file, folder, area, reachKm, isWhole, heapMb }, report) {
  const extract = await readExtract(file, {
    kmFromArea: area ? measureRoughlyFrom(area, reachKm) : () => 0,
    budget: new MemoryBudget(heapMb, reachKm),
    onProgress: (share) => report('Reading the map', 0.05 + 0.3 * share),
  });
  const roads = roadsOf(extract);
  if (!roads.some(({ tags }) => isDrivable(tags))) throw noRoadsIn(extract, file);

  report('Preparing roads', 0.35);
  await mkdir(folder, { recursive: true });
  const buildGraph = await prepareGraph(extract, folder);
  const buildingGraph = buildGraph();
  if (roads.length > MOST_ROADS_SIDE_BY_SIDE) {
    report('Building routes', 0.4);
    await buildingGraph;
  }
  const [, summary] = await Promise.all([
    buildingGraph,
    writePlacesAndTiles(folder, extract, roads, report),
  ]);
  const bounds = boundsOf(roads.flatMap(({ line }) => line));
  const keptPart = isWhole ? undefined : { area, reachKm };
  await writeFile(path.join(folder, MANIFEST), JSON.stringify({ summary, bounds, keptPart }));
  await writeChecksums(folder);
}
