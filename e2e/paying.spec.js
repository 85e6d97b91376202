import { MINUTE } from '../common/rules.js';
import { tap } from './support/demo.js';
import { drive, guidedLine, startTrip } from './support/driving.js';
import { chooseDestination, request, searchFor } from './support/riding.js';
import { button, expectAmount, expectText, kronor } from './support/screen.js';
import { matchedPair, riderWhoseDriverDid } from './support/together.js';
import { DROP, expect, place, test } from './support/town.js';

test('a new destination reaches the driver and lifts the cap', async ({ town }) => {
  const farther = place('Backaplan');
  const { rider, driver } = await matchedPair(town);
  await startTrip(driver);
  const first = await town.expectRide({ status: 'in_progress' });
  const firstLine = await guidedLine(town, 'drop');
  await drive(town, driver, firstLine, { to: 0.2 });

  await button(rider, 'Change destination').click();
  await searchFor(rider, farther);
  await expectText(rider, 'Changing lifts the cap on your fare');
  await tap(rider, 'Confirm new destination');

  await expectText(driver, 'New destination');
  await expectText(driver, farther.label);
  await expectText(rider, `Heading to ${farther.label}`);
  await expect.poll(() => guidedLine(town, 'drop')).not.toBe(firstLine);
  await drive(town, driver, await guidedLine(town, 'drop'), { everySeconds: 15 });
  await town.time.pass(5 * MINUTE);
  await button(driver, 'Complete').click();

  await expectText(rider, 'No cap applies, as the destination was changed');
  const ride = await town.expectRide({ dropLabel: farther.label, paymentStatus: 'captured' });
  expect(ride.actualKm).toBeGreaterThan(1.5 * first.quotedKm);
  expect(ride.finalFare).toBeGreaterThan(1.2 * first.quotedFare);
  await expectAmount(rider, 'Paid · Visa', ride.finalFare);
});

test('a failed payment blocks requests until Pay now settles it', async ({ town }) => {
  const { rider } = await riderWhoseDriverDid(town, 'serve', 'fake_capture_fails');
  const { finalFare } = await town.expectRide({ paymentStatus: 'failed' });
  const banner = `Payment failed: ${kronor(finalFare)} is due`;
  await expectAmount(rider, 'Payment failed', finalFare);
  await tap(rider, 'Skip rating');

  await expectText(rider, banner);
  await chooseDestination(rider, DROP);
  await expectText(rider, 'Price held for');
  await expect(button(rider, 'Request')).toBeDisabled();

  await tap(rider, 'Review and pay');
  await tap(rider, 'Pay now');
  await rider.getByRole('dialog').getByRole('button', { name: 'Add a card' }).click();
  await tap(rider, '4242');
  await expectAmount(rider, 'Paid · Visa ···· 4242', finalFare);
  await town.expectRide({ paymentStatus: 'captured' });

  await tap(rider, 'Back');
  await expect(rider.getByText(banner)).toHaveCount(0);
  await request(rider);
});
