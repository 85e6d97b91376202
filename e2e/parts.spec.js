import { expect, signInToDemo, tap, test } from './support/demo.js';
import { button, expectText, openTab } from './support/screen.js';
import { PICKUP } from './support/town.js';

const BROWSER = { at: PICKUP, reducedMotion: 'reduce', serviceWorkers: 'block' };

const fetched = (page, pattern) =>
  page.evaluate(
    (wanted) => performance.getEntriesByType('resource').some(({ name }) => wanted.test(name)),
    pattern,
  );

test.use({ scripted: false });

test('shared code comes after the sign-in, and the admin’s screens with their tab', async ({
  openApp,
}) => {
  const admin = await openApp(BROWSER);
  await expect(button(admin, 'Send code')).toBeVisible();
  expect(await fetched(admin, /__common|adminScreens|\.css/)).toBe(false);

  await signInToDemo(admin, 'admin');
  await expect(admin.locator('canvas').first()).toBeVisible();
  expect(await fetched(admin, /maplibre.*\.css/)).toBe(true);
  expect(await fetched(admin, /adminScreens/)).toBe(false);

  await openTab(admin, 'Admin');
  await expectText(admin, 'Driver applications');
  expect(await fetched(admin, /adminScreens/)).toBe(true);
});

test('shared code is fetched again if that fails', async ({ openApp }) => {
  const rider = await openApp(BROWSER);
  await rider.route(/__common/, (route) => route.abort());
  await tap(rider, 'Try as a rider');
  await expectText(rider, 'This screen could not be loaded');
  await rider.unrouteAll();
  await expect(button(rider, 'Use this code')).toBeVisible();
});
