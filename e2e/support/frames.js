/* global window */
const FRAME_MS = 200;

/**
 * Gives the context's pages five animation frames a second, since each one draws the map in software.
 * Call it after the context's clock is set, which brings frames of its own.
 */
export const slowFrames = (context) =>
  context.addInitScript((frameMs) => {
    window.requestAnimationFrame = (draw) =>
      setTimeout(() => draw(performance.now()), frameMs - (performance.now() % frameMs));
    window.cancelAnimationFrame = (id) => clearTimeout(id);
  }, FRAME_MS);

const nextFrame = (page) =>
  page.evaluate(() => new Promise((resolve) => window.requestAnimationFrame(resolve)));

/** The map takes in what the mouse did only at its next frame, so each step waits for that. */
export async function dragMap(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 5 });
  await nextFrame(page);
  await page.mouse.up();
  await nextFrame(page);
}
