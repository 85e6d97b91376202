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
