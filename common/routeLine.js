import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const PRECISION = 6;
const rulerAt = (lat) => new CheapRuler(lat, 'meters');
const pair = ({ lat, lng }) => [lng, lat];

export const metresBetween = (a, b) => rulerAt((a.lat + b.lat) / 2).distance(pair(a), pair(b));

export const headingBetween = (a, b) => (rulerAt(a.lat).bearing(pair(a), pair(b)) + 360) % 360;

export const decodePoints = (encoded) =>
  polyline.decode(encoded, PRECISION).map(([lat, lng]) => ({ lat, lng }));

export const encodePoints = (points) =>
  polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );

/** Prepares points for the functions below, which speak in metres along the line. */
export function measureLine(points) {
  const along = [0];
  for (let i = 1; i < points.length; i++) {
    along.push(along[i - 1] + metresBetween(points[i - 1], points[i]));
  }
  return { points, along, length: along.at(-1), ruler: rulerAt(points[0].lat) };
}

export const decodeLine = (encoded) => measureLine(decodePoints(encoded));

function segmentAt({ along }, metres) {
  let low = 0;
  let high = along.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (along[middle] <= metres) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Finds the spot of the line nearest to a position: how far `along` it lies, and the position's
 * `offset` from it. `from` and `to` narrow the search, for lines that pass a place twice.
 */
export function locate(line, position, { from = 0, to = line.length } = {}) {
  const { points, along, ruler } = line;
  let best = {
    along: 0,
    offset: points.length < 2 ? metresBetween(points[0], position) : Infinity,
  };
  for (let i = segmentAt(line, from), last = segmentAt(line, to); i <= last && points[i + 1]; i++) {
    const x = (position.lng - points[i].lng) * ruler.kx;
    const y = (position.lat - points[i].lat) * ruler.ky;
    const dx = (points[i + 1].lng - points[i].lng) * ruler.kx;
    const dy = (points[i + 1].lat - points[i].lat) * ruler.ky;
    const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const offset = Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
    if (offset < best.offset)
      best = { along: along[i] + share * (along[i + 1] - along[i]), offset };
  }
  return best;
}

export function pointAt(line, metres) {
  const i = segmentAt(line, metres);
  const start = line.points[i];
  const end = line.points[i + 1] ?? start;
  const length = line.along[i + 1] - line.along[i];
  const share = Math.min(1, Math.max(0, (metres - line.along[i]) / length || 0));
  return {
    lat: start.lat + share * (end.lat - start.lat),
    lng: start.lng + share * (end.lng - start.lng),
    heading: headingBetween(start, end),
  };
}

export function pointsAfter(line, metres) {
  const { lat, lng } = pointAt(line, metres);
  return [{ lat, lng }, ...line.points.slice(segmentAt(line, metres) + 1)];
}
