import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { roadClass } from './osm/roads.js';
import { elementsOf, polygonsOf } from './osm/shapes.js';

const MIN_ZOOM = 8;
const MAX_ZOOM = 14;
const ROADS_FROM = { highway: 8, major: 9, minor: 12, service: 13 };
const NAMES_FROM = 12;
const GREEN_FROM = 10;
// A town's name would be in the way once its streets have theirs.
const LOCALITY_ZOOMS = { city: [8, 12], town: [9, 13], village: [11, 14], suburb: [12, 14] };

const GREEN = new Set(
  'park garden golf_course pitch forest wood grass meadow cemetery recreation_ground village_green'.split(
    ' ',
  ),
);

function groundOf({ natural, waterway, landuse, leisure }) {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return 'water';
  return [leisure, landuse, natural].some((value) => GREEN.has(value)) ? 'green' : undefined;
}

const feature = (layer, [from, to = MAX_ZOOM], type, coordinates, shown = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties: { layer, from, to, shown },
});

function* featuresOf(extract, roads, places) {
  for (const element of elementsOf(extract)) {
    const layer = element.type !== 'node' && groundOf(element.tags);
    const polygons = layer ? polygonsOf(extract, element) : [];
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

function encodeTile(features, zoom) {
  const layers = {};
  for (const { tags, ...shape } of features) {
    if (zoom < tags.from || zoom > tags.to) continue;
    (layers[tags.layer] ??= { features: [] }).features.push({ ...shape, tags: tags.shown });
  }
  return Object.keys(layers).length > 0 ? fromGeojsonVt(layers, { version: 2 }) : undefined;
}

const tileFile = (folder, z, x, y) => path.join(folder, 'tiles', `${z}-${x}-${y}.mvt`);

/** Cuts every vector tile once, so that serving one is reading a file. */
export async function writeTiles(folder, extract, roads, places) {
  const features = [...featuresOf(extract, roads, places)];
  // With no limit on points, the index is cut down to the last zoom wherever there is anything.
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: MAX_ZOOM, indexMaxPoints: 0, tolerance: 2, buffer: 128 },
  );
  await mkdir(path.join(folder, 'tiles'));
  for (const { z, x, y } of index.tileCoords) {
    const bytes = z >= MIN_ZOOM && encodeTile(index.getTile(z, x, y).features, z);
    if (bytes) await writeFile(tileFile(folder, z, x, y), bytes);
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
