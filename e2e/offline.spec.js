import { expect, signInToDemo, tap } from './support/demo.js';
import {
  downloadRelease,
  emptyBrowserCache,
  isReleaseWaiting,
  releaseOf,
  reopen,
  test,
  untilKept,
} from './support/releases.js';
import { prepareRequest, request } from './support/riding.js';
import {
  button,
  cutSignal,
  expectHeading,
  expectText,
  openTab,
  restoreSignal,
} from './support/screen.js';
import { DROP, PICKUP } from './support/town.js';

const AT_PICKUP = { at: PICKUP, reducedMotion: 'reduce' };
const SERVER_PAGES = ['/health', '/privacy', '/deletion', '/payments/return/1?next=/app/home'];

const expectMap = (page) => expect(page.locator('canvas').first()).toBeVisible();
const expectNewRelease = (page, old) =>
  expect.poll(async () => (await releaseOf(page)) ?? old).not.toBe(old);

test.use({ scripted: false, serviceWorkers: 'allow' });

test('the app can be installed, opens without a connection, and is renewed at a start', async ({
  openApp,
  demo,
  publishRelease,
}) => {
  let page = await openApp();
  await untilKept(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // A test's browser is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  for (const path of SERVER_PAGES) {
    expect((await page.goto(demo.url + path)).fromServiceWorker(), path).toBe(false);
  }

  await emptyBrowserCache(page);
  await cutSignal(page);
  page = await reopen(page, demo.url);
  await expectHeading(page, 'Co Op Rideshare');
  await expectText(page, 'No connection');
  await restoreSignal(page);
  await expect(button(page, 'Send code')).toBeVisible();

  const old = await releaseOf(page);
  await publishRelease();
  page = await reopen(page, demo.url);
  await expectNewRelease(page, old);
  await expect(button(page, 'Send code')).toBeVisible();
});

test.describe('with a driver', () => {
  test.use({ scripted: true });

  test('a ride shows without a connection, and keeps its release until it is over', async ({
    openApp,
    demo,
    publishRelease,
  }) => {
    let rider = await openApp(AT_PICKUP);
    await signInToDemo(rider, 'rider');
    await prepareRequest(rider, DROP);
    await request(rider);
    await expectHeading(rider, /^Your driver/);
    await untilKept(rider);

    await emptyBrowserCache(rider);
    await cutSignal(rider);
    rider = await reopen(rider, `${demo.url}/app/ride`);
    await expectText(rider, 'No connection');
    await expectHeading(rider, /^Your driver/);
    await expectMap(rider);
    await restoreSignal(rider);

    const old = await releaseOf(rider);
    await publishRelease();
    await downloadRelease(rider);
    await emptyBrowserCache(rider);
    rider.on('dialog', (leaveWarning) => leaveWarning.accept());
    await rider.reload();
    await expectHeading(rider, /^Your driver/);
    await expectMap(rider);
    expect(await isReleaseWaiting(rider)).toBe(true);
    expect(await releaseOf(rider)).toBe(old);

    rider = await reopen(rider, demo.url);
    await expectNewRelease(rider, old);
  });
});

test('a tab in use keeps all parts of its release, also when another tab starts', async ({
  openApp,
  demo,
  publishRelease,
}) => {
  const admin = await openApp(AT_PICKUP);
  await signInToDemo(admin, 'admin');
  await untilKept(admin);
  const old = await releaseOf(admin);
  const oldPart = await admin.evaluate(
    () =>
      performance.getEntriesByType('resource').find(({ name }) => /laterScreens/.test(name)).name,
  );
  await publishRelease();
  await downloadRelease(admin);

  const second = await admin.context().newPage();
  await second.goto(demo.url);
  await expect(second.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expectMap(second);
  expect(await isReleaseWaiting(second)).toBe(true);
  await second.close();

  await emptyBrowserCache(admin);
  expect(await admin.evaluate(async (file) => (await fetch(file)).ok, oldPart)).toBe(true);
  await openTab(admin, 'Admin');
  await expectText(admin, 'Driver applications');
  expect(await releaseOf(admin)).toBe(old);

  await admin.reload();
  await expectNewRelease(admin, old);
});

test('a part is fetched when it is needed, and again if that fails', async ({ openApp }) => {
  const rider = await openApp({ ...AT_PICKUP, serviceWorkers: 'block' });
  const fetched = (pattern) =>
    rider.evaluate(
      (wanted) => performance.getEntriesByType('resource').some(({ name }) => wanted.test(name)),
      pattern,
    );
  await expect(button(rider, 'Send code')).toBeVisible();
  expect(await fetched(/laterScreens|MapLibreSurface|DemoControls|\.wav/)).toBe(false);

  await rider.route(/laterScreens/, (route) => route.abort());
  await tap(rider, 'Try as a rider');
  await expectText(rider, 'This screen could not be loaded');
  await rider.unrouteAll();
  await tap(rider, 'Use this code');
  await expectMap(rider);
  expect(await fetched(/MapLibreSurface/)).toBe(true);
});
