import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { test as base } from '@playwright/test';
import { startDemo } from '../../backend/src/seeds/demo.js';
import {
  copyDatabase,
  copyDemoTown,
  READY_GOTHENBURG,
} from '../../backend/test/support/templates.js';
import { WORKER_FLAGS } from '../../backend/test/support/nodeFlags.js';
import { slowFrames } from './frames.js';
import { createHoldableClock } from './time.js';

export { expect } from '@playwright/test';

// Playwright has no setting for its workers' flags, so each worker sets its own.
WORKER_FLAGS.forEach((flag) => setFlagsFromString(flag));

/** Lets `use` have a demo on a copy of the ready-made database and map, and then clears it away. */
async function withDemo(options, use) {
  const folder = await mkdtemp(join(tmpdir(), 'coop-e2e-'));
  await copyDatabase(join(folder, 'demo'));
  await copyDemoTown(join(folder, 'demo'));
  const env = { PORT: '0', DATA_DIR: folder };
  const demo = await startDemo({
    env,
    clock: createHoldableClock(),
    town: READY_GOTHENBURG,
    ...options,
  });
  await use(demo);
  await demo.stop();
  await rm(folder, { recursive: true });
}

/**
 * Gives each test a `demo` of its own, and `openApp(options)` for each person in it.
 * `test.use({ scripted: false })` leaves out the scripted people.
 */
export const test = base.extend({
  scripted: [true, { option: true }],
  webAppDir: [undefined, { option: true }],

  demo: ({ scripted, webAppDir }, use) => withDemo({ scripted, webAppDir }, use),

  // A worker keeps the server of its `town` between tests. It is declared here, for all tests,
  // because Playwright starts new workers for tests whose worker fixtures differ.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    ({}, use) => withDemo({ scripted: false }, use),
    { scope: 'worker', timeout: 240_000 },
  ],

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
      await slowFrames(context);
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
