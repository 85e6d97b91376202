// For the browser app only.
const TOUCHES = ['pointerdown', 'keydown', 'click', 'input'];

let touched = false;

/** Resolves when someone first taps or types in the page. */
export const firstTouch = new Promise((resolve) => {
  TOUCHES.forEach((type) => window.addEventListener(type, resolve, { capture: true, once: true }));
}).then(() => (touched = true));

export const wasTouched = () => touched;
