// Both maps are told a centre and a zoom worked out here, so they frame a ride alike. Zoom follows
// Google's scale, on which the world is 256 points wide at 0.
const WORLD_POINTS = 256;
const STREET_ZOOM = 16;
const CLOSEST_ZOOM = 17;
/** Room around the framed points for their markers. */
const MARGIN = 44;
const TOLERATED_SHIFT = MARGIN / 2;
const TOLERATED_ZOOM_IN = 0.4;
const TOLERATED_ZOOM_OUT = 0.05;
const RADIANS = Math.PI / 180;

export const WORLD_VIEW = { center: { lat: 20, lng: 0 }, zoom: 2 };

export const wrapLng = (lng) => lng - 360 * Math.round(lng / 360);

/** Mercator, in world widths east of `origin`, so that the date line is no edge. */
const project = ({ lat, lng }, origin) => ({
  x: wrapLng(lng - origin.lng) / 360,
  y: Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

const unproject = ({ x, y }, origin) => ({
  lat: Math.atan(Math.sinh(y * 2 * Math.PI)) / RADIANS,
  lng: wrapLng(origin.lng + x * 360),
});

function extent(values) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return { middle: (low + high) / 2, span: high - low };
}

function zoomToFit(span, room) {
  const usable = Math.max(room - 2 * MARGIN, room / 2, MARGIN / 2);
  return Math.log2(usable / (span * WORLD_POINTS));
}

/** The camera that shows every point inside the uncovered part of the map. */
export function cameraFor(points, { width, height }) {
  const [origin] = points;
  if (points.length === 1) {
    return { center: { lat: origin.lat, lng: origin.lng }, zoom: STREET_ZOOM };
  }
  const projected = points.map((point) => project(point, origin));
  const across = extent(projected.map(({ x }) => x));
  const down = extent(projected.map(({ y }) => y));
  return {
    center: unproject({ x: across.middle, y: down.middle }, origin),
    zoom: Math.min(CLOSEST_ZOOM, zoomToFit(across.span, width), zoomToFit(down.span, height)),
  };
}

/** Where a point lands on screen, in points right of and above the camera's centre. */
export function offsetFromCenter({ center, zoom }, point) {
  const scale = WORLD_POINTS * 2 ** zoom;
  const { x, y } = project(point, center);
  return { x: x * scale, y: (y - project(center, center).y) * scale };
}

/** A camera that is nearly right stays put, so that the map does not twitch at every ping. */
export function isCloseEnough(current, wanted) {
  const { x, y } = offsetFromCenter(current, wanted.center);
  const zoomIn = wanted.zoom - current.zoom;
  return (
    Math.hypot(x, y) < TOLERATED_SHIFT && zoomIn < TOLERATED_ZOOM_IN && -zoomIn < TOLERATED_ZOOM_OUT
  );
}
