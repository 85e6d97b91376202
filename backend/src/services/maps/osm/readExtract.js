import { boundsOf, extendBounds } from '../geometry.js';
import { holdsEntrances } from '../places/entrances.js';
import { landCoverOf } from './landCover.js';
import { NodeTable } from './nodeTable.js';
import { hasWholeOutline, readOutlines } from './readOutlines.js';
import { readPbf } from './readPbf.js';
import { elementsOf, polygonsOf } from './shapes.js';

// Most of a city's ways, and of no use to us.
const isPlainBuilding = (tags) =>
  tags.building &&
  !tags.name &&
  !tags['addr:housenumber'] &&
  !tags.amenity &&
  !holdsEntrances(tags);

function keepNodes(extract, kmFromArea, budget) {
  const { nodes, points, bounds } = extract;
  return (id, lng, lat, readTags) => {
    extendBounds(bounds, lng, lat);
    const km = kmFromArea(lng, lat);
    if (km > budget.affordableKm) return void extract.leftOut++;
    nodes.add(id, lng, lat);
    const tags = readTags();
    const point = tags && { type: 'node', id, lat, lon: lng, tags };
    if (budget.admits(km, point) && point) points.set(id, point);
  };
}

function keepWays({ nodes, ways }, kmFromArea, budget) {
  return (id, refs, readTags) => {
    if (!refs.some((ref) => nodes.has(ref))) return;
    const tags = readTags() ?? {};
    if (isPlainBuilding(tags)) return;
    const km = nodes.lineOf(refs).reduce((min, at) => Math.min(min, kmFromArea(...at)), Infinity);
    // The copy has no room to grow, which halves the memory of a short list.
    const way = { type: 'way', id, refs: refs.slice(), tags };
    if (budget.admits(km, way)) ways.set(id, way);
  };
}

function keepRelations({ nodes, ways, relations }) {
  const isKept = ({ type, ref }) => (type === 'way' ? ways.has(ref) : nodes.has(ref));
  return (id, members, readTags) => {
    const tags = readTags();
    // A country's border tells the side of the road, however far away it runs.
    if (tags && (members.some(isKept) || tags.driving_side)) {
      relations.set(id, { type: 'relation', id, members, tags });
    }
  };
}

/** A lake at the edge of town is drawn even though its far shore is out of reach. */
async function completeLakes(extract, scan, onProgress) {
  const lakes = [];
  for (const element of elementsOf(extract)) {
    const isLake = landCoverOf(element.tags) === 'water';
    if (isLake && !hasWholeOutline(extract, element)) lakes.push(element);
  }
  if (lakes.length === 0) return;
  const outlines = await readOutlines(scan, lakes, onProgress);
  for (const lake of lakes) lake.polygons = polygonsOf(outlines, lake);
}

/**
 * Reads what is within reach of the area, and streams past the rest. `nodes` holds every position,
 * and the Maps `points` (nodes with tags), `ways` and `relations` hold the elements by id.
 * `bounds` are the whole file's, and `leftOut` counts its nodes that are out of reach.
 */
export const readExtract = (file, { kmFromArea, budget, onProgress }) =>
  readPbf(file, async (scan) => {
    const extract = {
      nodes: new NodeTable(),
      points: new Map(),
      ways: new Map(),
      relations: new Map(),
      bounds: boundsOf([]),
      leftOut: 0,
    };
    const between = (from, to) => (share) => onProgress(from + (to - from) * share);
    await scan('node', keepNodes(extract, kmFromArea, budget), { onProgress: between(0, 0.45) });
    await scan('way', keepWays(extract, kmFromArea, budget), { onProgress: between(0.45, 0.8) });
    budget.assertEnough(file);
    await scan('relation', keepRelations(extract), { onProgress: between(0.8, 0.85) });
    if (extract.leftOut > 0) await completeLakes(extract, scan, between(0.85, 1));
    return extract;
  });

/** Whether any of an extract is out of reach, which in a large one shows within the first blocks. */
export const goesOutOfReach = (file, kmFromArea) =>
  readPbf(file, async (scan) => {
    let found = false;
    const look = (_, lng, lat) => (found ||= kmFromArea(lng, lat) === Infinity);
    await scan('node', look, { until: () => found });
    return found;
  });
