import { least } from 'd3-array';
import { decodeLine, locate, pointAt } from '../../../../../common/routeLine.js';
import { meanOf } from '../osm/shapes.js';
import { metresApart } from './nearby.js';

// Across a roundabout or a slip road, two streets meet without sharing a point.
const ALMOST_METRES = 45;
const ONE_CORNER_METRES = 80;
const MARGIN_DEGREES = 0.001;

const shapes = new WeakMap();
const spotKey = ({ lat, lng }) => Math.round(lat * 1e6) * 4e8 + Math.round(lng * 1e6);

/** Most streets are never asked for, so a street's lines are unpacked at their first use. */
function shapeOf(stretch) {
  if (!shapes.has(stretch)) {
    const lines = stretch.lines.map(decodeLine);
    const points = lines.flatMap((line) => line.points);
    const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
    for (const { lat, lng } of points) {
      box.south = Math.min(box.south, lat - MARGIN_DEGREES);
      box.north = Math.max(box.north, lat + MARGIN_DEGREES);
      box.west = Math.min(box.west, lng - MARGIN_DEGREES);
      box.east = Math.max(box.east, lng + MARGIN_DEGREES);
    }
    shapes.set(stretch, { lines, points, box, keys: new Set(points.map(spotKey)) });
  }
  return shapes.get(stretch);
}

const holds = (box, { lat, lng }) =>
  lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;

/** The spot of a street that is nearest to a position, and how many `metres` from it that is. */
export function nearestOn(stretch, position) {
  const spots = shapeOf(stretch).lines.map((line) => ({ line, ...locate(line, position) }));
  const { line, along, offset } = least(spots, (spot) => spot.offset);
  const { lat, lng } = pointAt(line, along);
  return { lat, lng, metres: offset };
}

function nearMisses(a, b) {
  const ends = shapeOf(a).lines.flatMap(({ points }) => [points[0], points.at(-1)]);
  return ends
    .filter((end) => holds(shapeOf(b).box, end))
    .map((end) => nearestOn(b, end))
    .filter(({ metres }) => metres <= ALMOST_METRES);
}

/** Where two streets meet. The several crossings of divided roads are one corner. */
export function cornersOf(a, b, { almost }) {
  const [one, other] = [shapeOf(a), shapeOf(b)];
  const apart = (p, q) => p.south > q.north || p.west > q.east;
  if (apart(one.box, other.box) || apart(other.box, one.box)) return [];
  let spots = one.points.filter((point) => other.keys.has(spotKey(point)));
  if (spots.length === 0 && almost) spots = [...nearMisses(a, b), ...nearMisses(b, a)];

  const corners = [];
  for (const spot of spots) {
    const corner = corners.find(([first]) => metresApart(first, spot) < ONE_CORNER_METRES);
    if (corner) corner.push(spot);
    else corners.push([spot]);
  }
  return corners.map(meanOf);
}
