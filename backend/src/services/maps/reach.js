// An import keeps a co-op's area and what lies within its reach: so many km past it, in a straight line.
import { max } from 'd3-array';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import { areaBounds, areaContains, partsOf, walkLine } from './geometry.js';

export const DEFAULT_REACH_KM = 80;

const BORDER_STEP_KM = 0.1;
const CELLS_PER_DEGREE = 100;
// From a cell's centre to its corner, and a step along the border.
const CELL_SLACK_KM = 0.9;
const MOST_SPOTS_MEASURED = 2000;
const KM_PER_DEGREE = 110;

/** Spots all along an area's outlines and holes, as `[lng, lat]`. */
function borderOf(area) {
  const spots = [];
  for (const ring of partsOf(area).flat()) {
    walkLine(ring, BORDER_STEP_KM, (lng, lat) => spots.push([lng, lat]));
  }
  return spots;
}

/** Returns `kmFromArea(lng, lat)`, which is 0 inside the area and Infinity past `maxKm`. */
function measureFrom(area, maxKm) {
  const [west, south, east, north] = areaBounds(area);
  const border = borderOf(area);
  const tree = new KDBush(border.length);
  for (const spot of border) tree.add(...spot);
  tree.finish();

  return (lng, lat) => {
    const inBounds = lng >= west && lng <= east && lat >= south && lat <= north;
    if (inBounds && areaContains(area, { lat, lng })) return 0;
    const [nearest] = around(tree, lng, lat, 1, maxKm);
    return nearest === undefined ? Infinity : distance(lng, lat, ...border[nearest]);
  };
}

/**
 * `measureFrom` for the hundred million points of a large extract. It answers in whole km for
 * cells of about 1 km, and errs on the near side, so that nothing within reach is left out.
 */
export function measureRoughlyFrom(area, maxKm) {
  const kmFromArea = measureFrom(area, maxKm + CELL_SLACK_KM);
  const [, south, , north] = areaBounds(area);
  const margin = (maxKm + 2 * CELL_SLACK_KM) / KM_PER_DEGREE;
  const centreOf = (cell) => (cell + 0.5) / CELLS_PER_DEGREE;
  const kmByCell = new Map();

  return (lng, lat) => {
    if (lat < south - margin || lat > north + margin) return Infinity;
    const column = Math.floor(lng * CELLS_PER_DEGREE);
    const row = Math.floor(lat * CELLS_PER_DEGREE);
    const cell = row * 361 * CELLS_PER_DEGREE + column;
    let km = kmByCell.get(cell);
    if (km === undefined) {
      km = Math.max(0, Math.ceil(kmFromArea(centreOf(column), centreOf(row)) - CELL_SLACK_KM));
      kmByCell.set(cell, km);
    }
    return km;
  };
}

/** Where a map ends that was cut to `keptPart`, `{ area, reachKm }`. A whole extract has none. */
export function edgeOf(keptPart) {
  if (!keptPart) return { wasLeftOut: () => false, reachPast: () => Infinity };
  const { area, reachKm } = keptPart;
  const kmFromArea = measureFrom(area, reachKm + BORDER_STEP_KM);
  return {
    reachKm,
    wasLeftOut: ({ lat, lng }) => kmFromArea(lng, lat) === Infinity,
    /** How many whole km the map still has all around another area; below 0 if it lacks some of it. */
    reachPast(other) {
      const border = borderOf(other);
      const every = Math.ceil(border.length / MOST_SPOTS_MEASURED);
      const farthest = max(border, (spot, i) => (i % every === 0 ? kmFromArea(...spot) : 0));
      return reachKm - Math.round(farthest);
    },
  };
}
