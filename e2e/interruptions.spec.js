import { MINUTE } from '../common/rules.js';
import { tap } from './support/demo.js';
import { acceptOffer, drive, startTrip } from './support/driving.js';
import { liveCar } from './support/marker.js';
import { apiRider } from './support/apiPeople.js';
import { request } from './support/riding.js';
import {
  button,
  cutSignal,
  expectAmount,
  expectHeading,
  expectText,
  restoreSignal,
} from './support/screen.js';
import { onlineDriver, riderAtQuote, riderWhoseDriverDid } from './support/together.js';
import { expect, test } from './support/town.js';

/** Closes the app and opens it again. Its own files are at hand, as they are on a phone. */
async function restartWithoutSignal(page) {
  const context = page.context();
  await context.route(/\/(app|_expo|assets|maplibre)\//, async (route) => {
    const file = await fetch(route.request().url());
    const contentType = file.headers.get('content-type');
    await route.fulfill({ contentType, body: Buffer.from(await file.arrayBuffer()) });
  });
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/app/home');
  return reopened;
}

test('a trip driven without signal, with the app closed halfway, is charged in full', async ({
  town,
}) => {
  let driver = await onlineDriver(town);
  await acceptOffer(town, driver, (await apiRider(town)).request);
  const { polyline } = await town.latestRide();
  const { clock } = town.ctx;
  let minutes;

  await town.time.held(async () => {
    await cutSignal(driver);
    await town.time.pass(MINUTE);
    await startTrip(driver);
    const startedAt = clock.now();
    await drive(town, driver, polyline, { to: 0.5 });

    driver = await restartWithoutSignal(driver);
    await expectText(driver, 'Waiting to send: Arrived, Start trip');
    await drive(town, driver, polyline, { from: 0.5 });
    await button(driver, 'Complete').click();
    await expectText(driver, 'Waiting to send: Arrived, Start trip, Complete');
    minutes = (clock.now() - startedAt) / MINUTE;

    await town.time.pass(10 * MINUTE);
    await town.expectRide({ status: 'accepted' });
    await restoreSignal(driver);
    await expectHeading(driver, 'Trip complete');
  });

  const ride = await town.expectRide({ paymentStatus: 'captured', distanceSource: 'metered' });
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
  expect(ride.actualMin).toBeCloseTo(minutes, 1);
  expect(ride.reviewReasons).toEqual([]);
  const { baseFare, perKm, perMin, minFare } = ride.rates;
  const metered = Math.round(baseFare + perKm * ride.actualKm + perMin * ride.actualMin);
  await expectAmount(driver, 'Paid', Math.max(minFare, metered));
});

test('a reload at each status lands both people on the right screen', async ({ town }) => {
  const [rider, driver] = await Promise.all([riderAtQuote(town), onlineDriver(town)]);

  async function reloadBoth(riderHeading, driverControl) {
    await expectHeading(rider, riderHeading);
    await Promise.all([rider.reload(), driver.reload()]);
    await expectHeading(rider, riderHeading);
    await expect(button(driver, driverControl)).toBeVisible();
  }

  await rider.reload();
  await acceptOffer(town, driver, async () => {
    await request(rider);
    await reloadBoth('Finding your driver', 'Accept');
  });
  for (const [heading, step] of [
    ['Your driver is arriving', 'Arrived'],
    ['Your driver has arrived', 'Start trip'],
    ['On trip', 'Complete'],
  ]) {
    await reloadBoth(heading, step);
    await expect(liveCar(rider)).toBeVisible();
    await expect(liveCar(driver)).toBeVisible();
    await button(driver, step).click();
  }
  await tap(driver, 'Complete here');
  await expectHeading(driver, 'Trip complete');
  await reloadBoth('You have arrived', 'Submit');

  await tap(rider, 'Skip rating');
  await expect(button(rider, 'Where to?')).toBeVisible();
  await rider.reload();
  await expect(button(rider, 'Where to?')).toBeVisible();
});

test('a rider who was offline learns that the driver cancelled', async ({ town }) => {
  const { rider, driver } = await riderWhoseDriverDid(town, 'accept');

  await town.time.held(async () => {
    await cutSignal(rider);
    await expectText(rider, 'Your ride goes on. This is the last we heard.');
    await driver.tap('cancel');
    await expectText(rider, 'Amir Lund');

    await restoreSignal(rider);
    await expectHeading(rider, 'Finding another driver');
    await expectText(rider, 'Your driver had to cancel');
    await expect(rider.getByTestId('car')).toBeHidden();
    await button(rider, 'Cancel').click();
  });

  await expect(button(rider, 'Where to?')).toBeVisible();
  await town.expectRide({ status: 'cancelled', paymentStatus: 'voided' });
});

test('without a connection, Request waits for one', async ({ town }) => {
  const rider = await riderAtQuote(town);
  await cutSignal(rider);
  await expectText(rider, 'No connection');
  await expect(button(rider, 'Request')).toBeDisabled();

  await restoreSignal(rider);
  await request(rider);
  expect(await town.db.ride.count()).toBe(1);
});
