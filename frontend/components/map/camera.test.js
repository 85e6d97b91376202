import { cameraFor, isCloseEnough, offsetFromCenter } from './camera';

const VIEWPORT = { width: 390, height: 400 };
const points = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));

test.each([
  ['a long east-west trip', points([57.7, 11.8], [57.71, 12.1])],
  ['a north-south trip near the pole', points([78.1, 15.6], [78.25, 15.61])],
  ['a detour in the south', points([-33.9, 18.4], [-33.95, 18.5], [-33.91, 18.41])],
  ['a trip across the date line', points([-16.8, 179.98], [-16.81, -179.97])],
])('fills the view with %s, clear of the edges', (_name, trip) => {
  const camera = cameraFor(trip, VIEWPORT);
  const reach = trip
    .map((point) => offsetFromCenter(camera, point))
    .flatMap(({ x, y }) => [Math.abs(x) / VIEWPORT.width, Math.abs(y) / VIEWPORT.height]);

  expect(Math.max(...reach)).toBeLessThan(0.42);
  expect(Math.max(...reach)).toBeGreaterThan(0.35);
  expect(camera.zoom).toBeGreaterThan(8);
});

test('stops at street level when the car stands on the pickup', () => {
  expect(cameraFor(points([57.7, 11.95], [57.7, 11.95]), VIEWPORT).zoom).toBe(17);
});

test('keeps both ends clear of the card and the sheet on a strip of map', () => {
  const trip = points([57.7, 11.95], [57.72, 11.96]);
  const camera = cameraFor(trip, { width: 320, height: 56 });
  const reach = trip.map((point) => Math.abs(offsetFromCenter(camera, point).y));
  expect(56 / 2 - Math.max(...reach)).toBeGreaterThan(12);
});

test('has a usable zoom even when sheets cover the whole map', () => {
  const { zoom } = cameraFor(points([57.7, 11.95], [57.71, 11.96]), { width: 320, height: -20 });
  expect(zoom).toBeGreaterThan(8);
});

test('tolerates a little progress, but not a point that leaves the view', () => {
  const from = (lat) => cameraFor(points([lat, 11.95], [57.7, 11.95]), VIEWPORT);
  expect(isCloseEnough(from(57.68), from(57.681))).toBe(true);
  expect(isCloseEnough(from(57.68), from(57.69))).toBe(false);
  expect(isCloseEnough(from(57.68), from(57.678))).toBe(false);
});
