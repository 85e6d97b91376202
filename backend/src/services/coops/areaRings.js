import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { union } from 'polyclip-ts';
import { side } from '../maps/geometry.js';
import { badArea } from './badArea.js';

const same = (a, b) => a[0] === b[0] && a[1] === b[1];
const near = ([lng, lat]) => `near latitude ${lat.toFixed(5)}, longitude ${lng.toFixed(5)}`;
const edgesOf = (ring) => ring.slice(1).map((end, i) => [ring[i], end]);

const signedArea = (ring) => edgesOf(ring).reduce((sum, [a, b]) => sum + side(ring[0], a, b), 0);

/** Where two edges cross, found by a sweep from west to east. Touching is not crossing. */
function findCrossing(ring) {
  const edges = edgesOf(ring)
    .map(([a, b]) => (a[0] <= b[0] ? [a, b] : [b, a]))
    .sort(([a], [b]) => a[0] - b[0]);
  for (const [i, [a, b]] of edges.entries()) {
    for (let j = i + 1; j < edges.length && edges[j][0][0] <= b[0]; j++) {
      const [c, d] = edges[j];
      const [fromA, fromB] = [side(c, d, a), side(c, d, b)];
      if (fromA * fromB < 0 && side(a, b, c) * side(a, b, d) < 0) {
        return a.map((start, axis) => start + (fromA / (fromA - fromB)) * (b[axis] - start));
      }
    }
  }
  return undefined;
}

/** A figure of eight may cross at a corner. Its loops then wind opposite ways and cancel out. */
function findTwist(ring) {
  const loops = union([ring]);
  if (loops.length < 2) return undefined;
  const enclosed = loops.flat().reduce((sum, loop) => sum + signedArea(loop), 0);
  if (Math.abs(signedArea(ring)) > enclosed * 0.999) return undefined;
  const corners = new Set(loops[0][0].map(String));
  return (
    loops
      .slice(1)
      .flat(2)
      .find((corner) => corners.has(String(corner))) ?? ring[0]
  );
}

function cleanRing(positions, isHole) {
  const ring = [...positions, positions[0]]
    .map(([lng, lat]) => [lng, lat])
    .filter((position, i, all) => i === 0 || !same(position, all[i - 1]));
  if (edgesOf(ring).some(([a, b]) => Math.abs(a[0]) > 180 || Math.abs(a[0] - b[0]) > 180)) {
    throw badArea('crosses the date line. Split it at 180° into two polygons, one on each side.');
  }
  const crossing = findCrossing(ring) ?? findTwist(ring);
  if (crossing) {
    throw badArea(`has an outline that crosses itself ${near(crossing)}. Redraw it there.`);
  }
  const area = signedArea(ring);
  if (area === 0) {
    throw badArea(
      `has a ring ${near(ring[0])} that encloses nothing. A ring needs three corners or more.`,
    );
  }
  // GeoJSON's winding: outlines anticlockwise, holes clockwise.
  return area < 0 === isHole ? ring : ring.reverse();
}

/** Closes and winds a polygon's rings and drops altitudes, or refuses a shape that is unclear. */
export function cleanPolygon(rings) {
  const [outline, ...holes] = rings.map((ring, i) => cleanRing(ring, i > 0));
  const ground = { type: 'Polygon', coordinates: [outline] };
  const stray = holes.flat().find((position) => !booleanPointInPolygon(position, ground));
  if (stray) {
    throw badArea(
      `has a hole that lies outside its outline ${near(stray)}. ` +
        'Separate parts belong in a MultiPolygon.',
    );
  }
  return [outline, ...holes];
}
