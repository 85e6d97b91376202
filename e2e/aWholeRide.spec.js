import { decodeLine, metresBetween, pointAt } from '../common/routeLine.js';
import { SECOND } from '../common/rules.js';
import { tap } from './support/demo.js';
import { acceptOffer, drive, goOnline, guidedLine } from './support/driving.js';
import { measureMarker } from './support/marker.js';
import { prepareRequest, rate, request } from './support/riding.js';
import {
  button,
  expectAmount,
  expectHeading,
  expectText,
  kronor,
  openTab,
} from './support/screen.js';
import { DROP, expect, PICKUP, place, test } from './support/town.js';

const STAND = place('Nordstan');

async function signUp(page, { contact, name, wish }) {
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await tap(page, 'Send code');
  const [code] = /\d{6}/.exec(await page.getByText('Your demo code is').textContent());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('radio', { name: wish }).click();
  await tap(page, 'Continue');
}

async function apply(page) {
  await page.getByLabel('Make').fill('Toyota');
  await page.getByLabel('Model').fill('Prius');
  await page.getByLabel('Plate').fill('abc 123');
  await tap(page, 'Send application');
}

async function approve(admin, name) {
  await openTab(admin, 'Admin');
  await tap(admin, 'Driver applications, 1 waiting');
  await tap(admin, `Approve ${name}`);
  await tap(admin, 'Confirm and approve');
  await expectText(admin, 'No applications waiting');
}

test('a new driver and a new rider get from sign-up to a paid fare', async ({ town }) => {
  const driver = await town.openPhone(STAND);
  const rider = await town.openPhone(PICKUP);

  await test.step('the driver applies, and the screen moves on once an admin approves', async () => {
    await signUp(driver, { contact: '+46 70 123 45 67', name: 'Tove Ek', wish: /^Apply as/ });
    await apply(driver);
    await expectHeading(driver, 'Your application is in');
    const admin = await town.signIn('admin');
    await approve(admin, 'Tove Ek');
    await admin.close();
    await expectHeading(driver, 'You are offline');
  });

  await test.step('the rider requests, and the driver accepts', async () => {
    await signUp(rider, { contact: 'Nils@Example.org', name: 'Nils Sjö', wish: /^Ride/ });
    await prepareRequest(rider, DROP);
    await goOnline(town, driver);
    await acceptOffer(town, driver, () => request(rider));
    await expectHeading(rider, 'Your driver is arriving');
    for (const fact of ['Tove Ek', 'Toyota Prius', 'ABC123']) await expectText(rider, fact);
    await expectText(driver, 'Nils Sjö');
  });

  await test.step('the rider watches the car come', async () => {
    const line = await guidedLine(town, 'pickup');
    const kerb = pointAt(decodeLine(line), Infinity);
    const pin = { pinAt: kerb, pinName: 'Meeting point' };
    const markerToKerb = await measureMarker(rider, { carAt: STAND, ...pin });
    await drive(town, driver, line, { everySeconds: 15 });
    await town.time.pass(5 * SECOND);
    await expect.poll(markerToKerb).toBeLessThan(metresBetween(STAND, kerb) / 3);
    await button(driver, 'Arrived').click();
    await expectHeading(rider, 'Your driver has arrived');
  });

  await test.step('the trip is driven, metered and paid', async () => {
    await button(driver, 'Start trip').click();
    await expectHeading(rider, 'On trip');
    await drive(town, driver, await guidedLine(town, 'drop'));
    await button(driver, 'Complete').click();
    await expectHeading(rider, 'You have arrived');
    await expectHeading(driver, 'Trip complete');
  });

  const ride = await town.expectRide({ paymentStatus: 'captured', distanceSource: 'metered' });
  expect(ride.actualKm / ride.quotedKm).toBeCloseTo(1, 1);
  expect(ride.reviewReasons).toEqual([]);
  await expectAmount(rider, 'Paid · Visa ···· 4242', ride.finalFare);

  await test.step('both rate, and find the ride in their lists', async () => {
    await rate(rider, 5);
    await openTab(rider, 'Trips');
    await expectText(rider, kronor(ride.finalFare));
    await rate(driver, 5);
    await openTab(driver, 'Earnings');
    await expectAmount(driver, 'This week', ride.finalFare);
  });

  expect([...town.seen.hosts]).toEqual([new URL(town.url).host]);
  expect(town.seen.errors).toEqual([]);
});
