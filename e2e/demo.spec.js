import { GOTHENBURG_LAYOUT } from '../backend/src/seeds/gothenburg.js';
import { expect, signInToDemo, tap, test } from './support/demo.js';
import { liveCar } from './support/marker.js';
import { chooseDestination } from './support/riding.js';
import { LONDON } from './support/town.js';

async function requestRide(page, label) {
  await chooseDestination(page, { label });
  await tap(page, 'Request');
  await tap(page, 'Add a card');
  await tap(page, /4242/);
  await tap(page, 'Request');
}

async function goOnline(page) {
  await signInToDemo(page, 'driver');
  await page.getByRole('switch', { name: 'Online' }).click();
}

/** The demo runs on real time, but a slow machine must not miss a window of 20 s. Skips still work. */
async function withServerHeld({ ctx: { clock } }, work) {
  clock.hold();
  await work().finally(clock.release);
}

async function acceptNextOffer(demo, driver) {
  await expect.poll(() => demo.ctx.db.offer.count({ where: { response: 'pending' } })).toBe(1);
  await withServerHeld(demo, async () => {
    await tap(driver, 'Accept');
    await expect(driver.getByRole('button', { name: 'Arrived' })).toBeVisible();
  });
}

/** `skipper` skips, and the driver's own directions show that the car has got to the stop. */
async function skipTo(stop, driver, skipper = driver) {
  await expect(driver.getByText(new RegExp(`m to ${stop}$`))).toBeVisible();
  await tap(skipper, 'Skip ahead');
  await expect(driver.getByText(`· 0 m to ${stop}`)).toBeVisible();
}

async function expectMeteredAndPaid({ ctx }) {
  const finished = () => ctx.db.ride.findFirst({ where: { status: 'completed' } });
  await expect.poll(finished).toMatchObject({ paymentStatus: 'captured' });
  const ride = await finished();
  expect(ride).toMatchObject({ distanceSource: 'metered', reviewReasons: [] });
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
  return ride;
}

test('a newcomer far from Gothenburg skips through a whole ride', async ({ demo, openApp }) => {
  const page = await openApp({ at: LONDON });
  await signInToDemo(page, 'rider');
  await expect(page.getByText('Not yet served here')).toBeVisible();
  await tap(page, 'Put me there');
  await requestRide(page, 'Liseberg');

  await expect(page.getByRole('heading', { name: 'Your driver is arriving' })).toBeVisible();
  await withServerHeld(demo, async () => {
    for (const status of ['Your driver is arriving', 'Your driver has arrived', 'On trip']) {
      await expect(page.getByRole('heading', { name: status })).toBeVisible();
      await expect(liveCar(page)).toBeVisible();
      await tap(page, 'Skip ahead');
    }
  });
  await expect(page.getByText(/Rate your ride with /)).toBeVisible();
  await expectMeteredAndPaid(demo);
});

test('a browser that does not tell where it is can be put in town, and stays there', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInToDemo(page, 'rider');
  await tap(page, 'Continue');
  await tap(page, 'Put me there');
  await page.reload();
  await expect(page.getByRole('button', { name: /Göteborg Ride Co-op/ })).toBeVisible();
  await expect(page.getByText('This demo runs in Gothenburg.')).toBeHidden();
});

test('the driver’s seat gets a scripted rider and a GPS that follows the route', async ({
  demo,
  openApp,
}) => {
  const page = await openApp({ at: LONDON });
  await goOnline(page);
  await acceptNextOffer(demo, page);
  await skipTo('pickup', page);
  await tap(page, 'Arrived');
  await tap(page, 'Start trip');
  await expect(page.getByRole('button', { name: 'Complete' })).toBeVisible();
  await page.reload();
  await skipTo('drop-off', page);
  await tap(page, 'Complete');

  await expect(page.getByText(/Rate your ride with Noah/)).toBeVisible();
  await expectMeteredAndPaid(demo);
});

test('two people ride together, and the rider’s skip moves the driver’s car', async ({
  demo,
  openApp,
}) => {
  const rider = await openApp({ at: GOTHENBURG_LAYOUT.riderStart });
  await signInToDemo(rider, 'rider');
  const driver = await openApp();
  await goOnline(driver);
  await expect
    .poll(() => demo.ctx.db.driverProfile.findMany({ where: { online: true } }))
    .toMatchObject([{ plate: 'MLB482' }]);
  await requestRide(rider, 'Ullevi');
  await acceptNextOffer(demo, driver);

  await expect(rider.getByText('Amir Lund')).toBeVisible();
  await skipTo('pickup', driver, rider);
  await tap(driver, 'Arrived');
  await tap(driver, 'Start trip');
  await expect(rider.getByRole('heading', { name: 'On trip' })).toBeVisible();
  await skipTo('drop-off', driver, rider);
  await tap(driver, 'Complete');

  await expect(rider.getByText(/Rate your ride with Amir/)).toBeVisible();
  await expectMeteredAndPaid(demo);
});

test.describe('without scripted drivers', () => {
  test.use({ scripted: false });

  test('there is nothing to skip', async ({ openApp }) => {
    const page = await openApp({ at: GOTHENBURG_LAYOUT.riderStart });
    await signInToDemo(page, 'rider');
    await requestRide(page, 'Liseberg');
    await expect(page.getByRole('button', { name: /Cancel/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Skip ahead' })).toBeHidden();
  });
});
