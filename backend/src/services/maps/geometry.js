import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from 'geokdbush';

/** The polygons of a GeoJSON Polygon or MultiPolygon, each a list of rings. */
export const partsOf = ({ type, coordinates }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

/** The border counts; holes do not. */
export const areaContains = (area, { lat, lng }) => booleanPointInPolygon([lng, lat], area);

export function extendBounds(bounds, lng, lat) {
  bounds[0] = Math.min(bounds[0], lng);
  bounds[1] = Math.min(bounds[1], lat);
  bounds[2] = Math.max(bounds[2], lng);
  bounds[3] = Math.max(bounds[3], lat);
}

/** `[west, south, east, north]` of some `[lng, lat]`. */
export function boundsOf(positions) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) extendBounds(bounds, lng, lat);
  return bounds;
}

export const areaBounds = (area) => boundsOf(partsOf(area).flat(2));

/** Positive when c lies left of the line from a to b. */
export const side = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

/** Calls back with the line's corners and enough spots between them. */
export function walkLine(line, stepKm, visit) {
  visit(...line[0]);
  for (let i = 1; i < line.length; i++) {
    const [[x0, y0], [x1, y1]] = [line[i - 1], line[i]];
    const steps = Math.ceil(distance(x0, y0, x1, y1) / stepKm);
    for (let step = 1; step <= steps; step++) {
      visit(x0 + ((x1 - x0) * step) / steps, y0 + ((y1 - y0) * step) / steps);
    }
  }
}
