import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { startDemo } from '../../backend/src/seeds/demo.js';
import { createHoldableClock } from './time.js';

export { expect } from '@playwright/test';

/**
 * Gives each test a `demo` of its own, in memory, and `openApp(options)` for each person in it.
 * `test.use({ scripted: false })` leaves out the scripted people.
 */
export const test = base.extend({
  scripted: [true, { option: true }],
  webAppDir: [undefined, { option: true }],

  // Shared by a worker's tests, so that the map is imported once.
  dataDir: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'coop-e2e-'));
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async demo({ dataDir, scripted, webAppDir }, use) {
    const env = { PORT: '0', DATA_DIR: dataDir };
    const clock = createHoldableClock();
    const demo = await startDemo({ env, memory: true, scripted, webAppDir, clock });
    await use(demo);
    await demo.stop();
  },

  /** `at` is where the browser is. Without it, the browser has no permission to know. */
  async openApp({ browser, demo }, use) {
    const contexts = [];
    await use(async ({ at, ...options } = {}) => {
      const located = at && {
        geolocation: { latitude: at.lat, longitude: at.lng },
        permissions: ['geolocation'],
      };
      const context = await browser.newContext({ ...located, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(demo.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const tap = (page, name) => page.getByRole('button', { name }).click();

/** `role` is 'rider', 'driver' or 'admin'. */
export async function signInToDemo(page, role) {
  await tap(page, new RegExp(`Try as an? ${role}`));
  await tap(page, 'Use this code');
}
