import { tap } from '../support/demo.js';
import { apiUser, apiDriver } from '../support/apiPeople.js';
import { chooseDestination, rate, request } from '../support/riding.js';
import {
  button,
  expectAmount,
  expectHeading,
  expectText,
  openTab,
  shown,
} from '../support/screen.js';
import { riderAtQuote, riderWhoseDriverDid } from '../support/together.js';
import { DROP, expect, LONDON, PICKUP, place, test } from '../support/town.js';

const RATES = { baseFare: 3500, perKm: 1400, perMin: 500, minFare: 6000, cancelFee: 4000 };

/** Works the fare out by hand from the figures on screen, and returns the distance. */
async function expectQuoteAt(page, { baseFare, perKm, perMin, minFare }) {
  const figures = await shown(page, /^[\d.]+ km · [\d.]+ min$/).textContent();
  const [km, minutes] = figures.match(/[\d.]+/g).map(Number);
  const total = Math.max(minFare, Math.round(baseFare + perKm * km + perMin * minutes));
  await expectAmount(page, 'Total', total);
  return km;
}

test('acceptance check 1: the quote is the formula applied to the fare table', async ({ town }) => {
  const rider = await town.signIn('rider', place('Chalmers University'));
  await chooseDestination(rider, place('Mariaplan'));

  expect(await expectQuoteAt(rider, RATES)).toBeCloseTo(5, 0);
  await expectAmount(rider, 'Base', RATES.baseFare);
});

test('acceptance check 2: Request without a card opens Payment methods', async ({ town }) => {
  const rider = await town.signIn('rider');
  await chooseDestination(rider, DROP);
  await button(rider, 'Request').click();

  await expectHeading(rider, 'Payment methods');
  await expectText(rider, 'No cards yet');
  expect(await town.db.ride.count()).toBe(0);
});

test('acceptance check 7: a trip quoted at 1000 that runs to 1500 costs 1200', async ({ town }) => {
  const admin = await apiUser(town, 'admin');
  const byTheMinute = { ...RATES, baseFare: 0, perKm: 0, perMin: 100, minFare: 1000 };
  await admin.put('/admin/fares', byTheMinute);
  const rider = await riderAtQuote(town);
  await expectAmount(rider, 'Total', 1000);

  await (await apiDriver(town)).serve(() => request(rider), 15);

  await expectAmount(rider, '15 min × 1.00', 1500);
  await expectAmount(rider, 'Capped at 120% of the quote', -300);
  await expectAmount(rider, 'Paid · Visa', 1200);
  await town.expectRide({ quotedFare: 1000, finalFare: 1200, paymentStatus: 'captured' });
});

test('acceptance check 10: a pickup outside every area cannot be requested', async ({ town }) => {
  const rider = await town.signIn('rider', LONDON);
  await chooseDestination(rider, DROP);

  await expect(button(rider, `Destination: ${DROP.label}`)).toBeVisible();
  await expectText(rider, 'Not yet served here');
  await expect(button(rider, 'Request')).toBeDisabled();
});

test('acceptance check 12: a new per-km rate prices new quotes only', async ({ town }) => {
  const { rider } = await riderWhoseDriverDid(town, 'serve');
  const earlier = await town.expectRide({ paymentStatus: 'captured' });
  await rate(rider, 5);
  const { finalFare, quotedFare, rates } = earlier;

  const admin = await town.signIn('admin');
  await openTab(admin, 'Admin');
  await tap(admin, 'Fare table');
  await admin.getByLabel('Per km').fill('18,50');
  await tap(admin, 'Publish fares');
  await expect.poll(() => town.db.fareTable.count()).toBe(2);
  await expect(button(admin, 'Publish fares')).toBeDisabled();

  await openTab(rider, 'Trips');
  await tap(rider, PICKUP.label);
  await expectText(rider, 'km × 14.00');
  await expectAmount(rider, 'Paid · Visa', finalFare);
  await town.expectRide({ finalFare, quotedFare, rates });

  await tap(rider, 'Back');
  await openTab(rider, 'Home');
  await chooseDestination(rider, place('Liseberg'));
  await expectText(rider, 'km × 18.50');
  await expectQuoteAt(rider, { ...RATES, perKm: 1850 });
});
