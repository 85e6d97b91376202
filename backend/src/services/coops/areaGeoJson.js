import { DRAW_IT, badArea } from './badArea.js';

const MAX_POINTS = 100_000;

function geometriesIn(item) {
  if (Array.isArray(item)) return item.flatMap(geometriesIn);
  if (item?.type === 'FeatureCollection') return geometriesIn(item.features);
  if (item?.type === 'GeometryCollection') return geometriesIn(item.geometries);
  if (item?.type === 'Feature') return geometriesIn(item.geometry);
  return typeof item?.type === 'string' ? [item] : [];
}

function explainNoPolygon(geometries) {
  const types = geometries.map(({ type }) => type).join();
  if (types.includes('LineString')) return `is a line, not a polygon. ${DRAW_IT}`;
  if (types.includes('Point')) return `is a point, not a polygon. ${DRAW_IT}`;
  return `file holds no Polygon or MultiPolygon. ${DRAW_IT}`;
}

const isPosition = (item) => Array.isArray(item) && [item[0], item[1]].every(Number.isFinite);

/** Checks that `item` is positions nested in `depth` lists. */
function checkNesting(item, depth) {
  if (depth === 0 ? !isPosition(item) : !Array.isArray(item) || item.length === 0) {
    throw badArea(
      `has malformed coordinates at ${`${JSON.stringify(item)}`.slice(0, 60)}. A Polygon is a ` +
        'list of rings, and a ring is a list of [longitude, latitude] numbers.',
    );
  }
  if (depth > 0) for (const part of item) checkNesting(part, depth - 1);
}

function checkDegrees(positions) {
  const beyond = (x, y) => positions.find((p) => Math.abs(p[0]) > x || Math.abs(p[1]) > y);
  const projected = beyond(360, 360);
  if (projected) {
    throw badArea(
      `has projected coordinates, such as [${projected.join(', ')}], not degrees. ` +
        'Export it again in WGS 84 (EPSG:4326).',
    );
  }
  const offTheGlobe = beyond(Infinity, 90);
  if (offTheGlobe) {
    throw badArea(
      `has latitude and longitude swapped: ${offTheGlobe[1]} is no latitude. ` +
        'Put longitude first, as GeoJSON and KML do.',
    );
  }
}

/**
 * The polygons in some GeoJSON. Points and lines beside them are ignored, because boundary
 * exports often include a label or the town hall.
 */
export function polygonsIn(geoJson) {
  const geometries = geometriesIn(geoJson);
  const polygons = geometries.flatMap(({ type, coordinates }) => {
    if (type === 'Polygon') return [coordinates];
    if (type === 'MultiPolygon') return coordinates;
    if (/^(Multi)?(Point|LineString)$/.test(type)) return [];
    if (type === 'Topology') throw badArea(`file is TopoJSON, not GeoJSON. ${DRAW_IT}`);
    throw badArea(`has the unknown type "${type}". GeoJSON spells it "Polygon" or "MultiPolygon".`);
  });
  if (polygons.length === 0) throw badArea(explainNoPolygon(geometries));
  checkNesting(polygons, 3);
  const positions = polygons.flat(2);
  if (positions.length > MAX_POINTS) {
    throw badArea(
      `has ${positions.length} points, and the limit is ${MAX_POINTS}. ` +
        'Simplify it, for example at mapshaper.org.',
    );
  }
  checkDegrees(positions);
  return polygons;
}
