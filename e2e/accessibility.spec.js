import { AxeBuilder } from '@axe-core/playwright';
import { signInToDemo, tap } from './support/demo.js';
import { acceptOffer, goOnline, startTrip } from './support/driving.js';
import { liveCar } from './support/marker.js';
import { apiDriver, apiRider } from './support/apiPeople.js';
import { addCard, request } from './support/riding.js';
import { button, expectHeading, expectText, kronor, openTab } from './support/screen.js';
import { DROP, expect, test } from './support/town.js';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Scans once `text` is shown, and again if need be, as what is fading in has no contrast yet. */
async function scan(page, text) {
  await expectText(page, text);
  await expect.poll(() => seriousFaults(page), { message: `Beside “${text}”` }).toEqual([]);
}

async function scanTab(page, name, text) {
  await openTab(page, name);
  await scan(page, text);
}

test('a rider’s screens have no serious fault of access', async ({ town }) => {
  const rider = await town.openPhone();
  await scan(rider, 'Demo accounts');
  await signInToDemo(rider, 'rider');
  await scan(rider, 'Our fares');
  await addCard(rider);
  await tap(rider, 'Where to?');
  await rider.getByLabel('Search for a destination').fill(DROP.label);
  await scan(rider, /^Theatre/);

  const driver = await apiDriver(town);
  await town.time.held(async () => {
    await rider.getByRole('button', { name: DROP.label }).first().click();
    await scan(rider, 'Price held for');
    await driver.accept(async () => {
      await request(rider);
      await scan(rider, 'Finding your driver');
    });
  });
  await expect(liveCar(rider)).toBeVisible();
  await scan(rider, 'Your driver is arriving');
  await driver.tap('arrive');
  await driver.tap('start');
  await driver.finish();
  await scan(rider, 'Paid · Visa');

  await tap(rider, 'Skip rating');
  await scanTab(rider, 'Trips', 'Completed');
  await scanTab(rider, 'Cards', 'Default');
  await scanTab(rider, 'Profile', 'What is kept');
});

test('a driver’s screens have no serious fault of access', async ({ town }) => {
  const driver = await town.signIn('driver');
  await goOnline(town, driver);
  await scan(driver, 'Waiting for a ride');

  const rider = await apiRider(town);
  await acceptOffer(town, driver, async () => {
    await rider.request();
    await scan(driver, 'Ride offer');
  });
  await startTrip(driver);
  await expect(button(driver, 'Complete')).toBeEnabled();
  await scan(driver, 'Drop off at');

  await button(driver, 'Complete').click();
  await scan(driver, 'Complete the trip here?');
  await tap(driver, 'Complete here');
  await tap(driver, 'Skip rating');
  await scanTab(driver, 'Earnings', 'Completed');
});

test('an admin’s screens have no serious fault of access', async ({ town }) => {
  const rider = await apiRider(town);
  await (await apiDriver(town)).serve(rider.request);
  const { id, coopId, finalFare } = await town.expectRide({ paymentStatus: 'captured' });
  const vehicle = { vehicleMake: 'Kia', vehicleModel: 'Niro', plate: 'KIA123', seats: 4 };
  await rider.post(`/rides/${id}/rating`, { stars: 2, comment: 'A long way round' });
  await rider.post('/driver/application', { coopId, ...vehicle });

  const admin = await town.signIn('admin');
  await scanTab(admin, 'Admin', 'Weekly totals');
  for (const [way, text] of [
    ['Driver applications', 'KIA123'],
    ['Weekly totals', kronor(finalFare)],
    ['Fare table', 'New quotes use the new rates'],
    ['Rides', 'Completed'],
    ['Flagged ratings', 'A long way round'],
  ]) {
    await tap(admin, new RegExp(`^${way}`));
    await scan(admin, text);
    await tap(admin, 'Back');
    await expectHeading(admin, 'Admin');
  }
  await admin.goto(`/app/coop-ride?rideId=${id}`);
  await scan(admin, 'Card activity');
});
