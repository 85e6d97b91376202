import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { cross, group, range } from 'd3-array';
import GeoJSONVT from 'geojson-vt';
import { boundsOf } from './geometry.js';
import { landCoverOf } from './osm/landCover.js';
import { roadClass } from './osm/roads.js';
import { elementsOf, polygonsOf } from './osm/shapes.js';

const MIN_ZOOM = 8;
const MAX_ZOOM = 14;
// Each range of zooms is cut patch by patch, so that only one patch's tiles are in memory. A patch
// is a tile at `patchZoom`. A tile has `extent` steps a side, and its lines may stray by `tolerance`
// steps, which is about a pixel. The last zoom is finer, since all closer views magnify it.
const OVERVIEW = { extent: 1024, tolerance: 1 };
const ZOOM_RANGES = [
  { patchZoom: 8, from: MIN_ZOOM, to: 9, ...OVERVIEW },
  { patchZoom: 10, from: 10, to: 11, ...OVERVIEW },
  { patchZoom: 12, from: 12, to: 13, ...OVERVIEW },
  { patchZoom: 12, from: MAX_ZOOM, to: MAX_ZOOM, extent: 4096, tolerance: 1.5 },
];
/** A tile holds this share of its width beyond each edge, so that wide lines join up. */
const MARGIN = 1 / 32;
const ROADS_FROM = { highway: 8, major: 9, minor: 12, service: 13 };
const NAMES_FROM = 12;
const GREEN_FROM = 10;
// A town's name would be in the way once its streets have theirs.
const LOCALITY_ZOOMS = { city: [8, 12], town: [9, 13], village: [11, 14], suburb: [12, 14] };

const feature = (layer, [from, to = MAX_ZOOM], type, coordinates, shown = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties: { layer, from, to, shown },
});

function* featuresOf(extract, roads, places) {
  for (const element of elementsOf(extract)) {
    const layer = element.type !== 'node' && landCoverOf(element.tags);
    const polygons = layer ? (element.polygons ?? polygonsOf(extract, element)) : [];
    const from = layer === 'green' ? GREEN_FROM : MIN_ZOOM;
    if (polygons.length > 0) yield feature(layer, [from], 'MultiPolygon', polygons);
  }
  for (const { tags, line } of roads) {
    const drawn = { class: roadClass(tags) };
    if (!drawn.class) continue;
    const from = ROADS_FROM[drawn.class];
    const named = { ...drawn, ...(tags.name && { name: tags.name }) };
    if (from < NAMES_FROM)
      yield feature('roads', [from, NAMES_FROM - 1], 'LineString', line, drawn);
    yield feature('roads', [Math.max(from, NAMES_FROM)], 'LineString', line, named);
  }
  // Where labels collide the earlier one is drawn, so localities go first.
  const labelled = places.filter(({ prominent }) => prominent);
  labelled.sort((a, b) => (b.kind === 'locality') - (a.kind === 'locality'));
  for (const { kind, type, label, lat, lng } of labelled) {
    const zooms = kind === 'locality' ? (LOCALITY_ZOOMS[type] ?? [MAX_ZOOM]) : [13];
    yield feature('places', zooms, 'Point', [lng, lat], { name: label });
  }
}

/** Roads that look alike become one feature, which takes a fraction of the bytes. */
function joinAlike(roads) {
  const alike = group(roads, ({ tags }) => `${tags.class} ${tags.name}`);
  return [...alike.values()].map((pieces) => ({
    ...pieces[0],
    geometry: pieces.flatMap(({ geometry }) => geometry),
  }));
}

function encodeTile(features, zoom, extent) {
  const layers = {};
  for (const { tags, ...shape } of features) {
    if (zoom < tags.from || zoom > tags.to) continue;
    (layers[tags.layer] ??= { features: [] }).features.push({ ...shape, tags: tags.shown });
  }
  if (layers.roads) layers.roads.features = joinAlike(layers.roads.features);
  return Object.keys(layers).length > 0 ? fromGeojsonVt(layers, { version: 2, extent }) : undefined;
}

const NESTING = { Point: 0, LineString: 1, MultiPolygon: 3 };
const columnOf = (lng) => (lng + 180) / 360;
const rowOf = (lat) => (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;

/** The patches `{ x, y, zooms, features }` in which anything is drawn at a range of zooms. */
function patchesOf(features, zooms) {
  const { patchZoom: z, from, to } = zooms;
  const patches = new Map();
  const span = (start, end) =>
    range(
      Math.max(0, Math.floor(start * 2 ** z - MARGIN)),
      Math.min(2 ** z, end * 2 ** z + MARGIN),
    );
  for (const feature of features) {
    const { geometry, properties } = feature;
    if (properties.from > to || properties.to < from) continue;
    const [west, south, east, north] = boundsOf(
      [geometry.coordinates].flat(NESTING[geometry.type]),
    );
    for (const x of span(columnOf(west), columnOf(east))) {
      for (const y of span(rowOf(north), rowOf(south))) {
        const key = x * 2 ** z + y;
        if (!patches.has(key)) patches.set(key, { x, y, zooms, features: [] });
        patches.get(key).features.push(feature);
      }
    }
  }
  return [...patches.values()];
}

const tileFile = (folder, z, x, y) => path.join(folder, 'tiles', `${z}-${x}-${y}.mvt`);

async function writePatch(folder, { features, zooms, ...patch }) {
  const { patchZoom, from, to, extent, tolerance } = zooms;
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // Lines are not simplified at the index's own last zoom.
    { maxZoom: to + 1, indexMaxZoom: 0, extent, tolerance, buffer: extent * MARGIN },
  );
  async function writeFrom(z, x, y) {
    const bytes = z >= from && encodeTile(index.getTile(z, x, y)?.features ?? [], z, extent);
    if (bytes) await writeFile(tileFile(folder, z, x, y), bytes);
    if (z === to) return;
    for (const [right, down] of cross([0, 1], [0, 1])) {
      await writeFrom(z + 1, 2 * x + right, 2 * y + down);
    }
  }
  await writeFrom(patchZoom, patch.x, patch.y);
}

/** Cuts every vector tile once, so that serving one is reading a file. */
export async function writeTiles(folder, extract, roads, places, onProgress) {
  onProgress(0);
  const features = [...featuresOf(extract, roads, places)];
  const patches = ZOOM_RANGES.flatMap((zooms) => patchesOf(features, zooms));
  await mkdir(path.join(folder, 'tiles'));
  for (const [done, patch] of patches.entries()) {
    await writePatch(folder, patch);
    onProgress((done + 1) / patches.length);
  }
}

export async function readTile(folder, z, x, y) {
  try {
    return await readFile(tileFile(folder, Number(z), Number(x), Number(y)));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}
