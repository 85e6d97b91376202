import CheapRuler from 'cheap-ruler';
import { intersection } from 'polyclip-ts';
import { areaBounds, partsOf } from '../maps/geometry.js';
import { decodeAreaFile } from './areaFormats.js';
import { polygonsIn } from './areaGeoJson.js';
import { cleanPolygon } from './areaRings.js';
import { badArea } from './badArea.js';

export { areaBounds, areaContains } from '../maps/geometry.js';

// Two exports of one border differ by rounding, which leaves slivers that are no real overlap.
const SLIVER_METRES = 1;

function toArea(polygons) {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** Turns GeoJSON as people export it into a plain Polygon or MultiPolygon, or refuses it. */
export const areaOf = (geoJson) => toArea(polygonsIn(geoJson).map(cleanPolygon));

/** As `areaOf`, for the contents of a GeoJSON, KML or KMZ file. */
export const parseArea = (contents) => areaOf(decodeAreaFile(Buffer.from(contents)));

function meanWidth(polygon) {
  const ruler = new CheapRuler(polygon[0][0][1], 'meters');
  return (2 * ruler.area(polygon)) / ruler.lineDistance(polygon[0]);
}

/** Areas that only touch, along a border or at a point, do not overlap. */
export const areasOverlap = (a, b) =>
  intersection(partsOf(a), partsOf(b)).some((shared) => meanWidth(shared) > SLIVER_METRES);

const withAxesSwapped = (area) =>
  toArea(partsOf(area).map((rings) => rings.map((ring) => ring.map(([x, y]) => [y, x]))));

function describe(bounds) {
  const [west, south, east, north] = bounds.map((degrees) => degrees.toFixed(2));
  return `longitude ${west} to ${east}, latitude ${south} to ${north}`;
}

const SWAPPED = 'has latitude and longitude swapped. Put longitude first, as GeoJSON and KML do.';

const noRoadsIn = (area, mapBounds) =>
  badArea(
    `has no roads on this map. It covers ${describe(areaBounds(area))}, and the map covers ` +
      `${describe(mapBounds)}. Use an extract that includes the area.`,
  );

/** The refusal of an area so far from an extract's roads that nothing was imported. */
export function areaOffMap(area, mapBounds) {
  const meetsMap = ([west, south, east, north]) =>
    west <= mapBounds[2] && east >= mapBounds[0] && south <= mapBounds[3] && north >= mapBounds[1];
  const isSwapped = !meetsMap(areaBounds(area)) && meetsMap(areaBounds(withAxesSwapped(area)));
  return isSwapped ? badArea(SWAPPED) : noRoadsIn(area, mapBounds);
}

/** Returns how many of the map's roads lie in the area, and refuses an area that has none. */
export async function assertAreaOnMap(area, map) {
  const roads = await map.roadsIn(area);
  if (roads > 0) return roads;
  const isSwapped = (await map.roadsIn(withAxesSwapped(area))) > 0;
  throw isSwapped ? badArea(SWAPPED) : noRoadsIn(area, map.bounds);
}
