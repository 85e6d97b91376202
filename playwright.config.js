import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium.js';

const UNWANTED_FEATURES = [
  // Each of these loads a hidden page for the address bar of every window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last such list, so this one repeats what we need of Playwright's.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  workers: '100%',
  fullyParallel: true,
  // Node runs the server's code as it is, without a pass through Babel in each worker.
  build: { external: ['**/backend/**', '**/common/**', '**/scripts/**'] },
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Maps are drawn in software. This leaves a quarter of the pixels, and the layout as it is.
    deviceScaleFactor: 0.5,
    // Each new browser would download the whole app for later. offline.spec.js allows them.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--enable-unsafe-swiftshader',
        // A page is closed before V8's slowest optimiser has paid for itself.
        '--js-flags=--no-turbofan',
        `--disable-features=${UNWANTED_FEATURES.join()}`,
      ],
    },
  },
});
