import { metresBetween } from '../../common/routeLine.js';
import { expect } from './demo.js';
import { dragMap } from './frames.js';

export const liveCar = (page) => page.getByRole('img', { name: 'Car', exact: true });

export const greyCar = (page) => page.getByRole('img', { name: 'Car, last known position' });

/** Both are read in one frame, since the map may be moving. */
async function pixelsBetween(page, pinName) {
  const symbols = liveCar(page).or(page.getByRole('img', { name: pinName }));
  return symbols.evaluateAll((elements) => {
    const [a, b] = elements
      .map((element) => element.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }));
    return b ? Math.hypot(a.x - b.x, a.y - b.y) : NaN;
  });
}

/**
 * Takes the map over from the camera, as a rider's finger does, so that its scale stays fixed. The
 * car must be standing at `carAt`. Returns a function that reads off the screen how many metres
 * the marker is from the pin.
 */
export async function measureMarker(page, { carAt, pinAt, pinName }) {
  await expect(liveCar(page)).toBeVisible();
  await dragMap(page, { x: 30, y: 300 }, { x: 15, y: 0 });
  const metresPerPixel = metresBetween(carAt, pinAt) / (await pixelsBetween(page, pinName));
  return async () => metresPerPixel * (await pixelsBetween(page, pinName));
}
