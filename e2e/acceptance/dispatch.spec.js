import { metresBetween } from '../../common/routeLine.js';
import { MINUTE, SECOND } from '../../common/rules.js';
import { tap } from '../support/demo.js';
import { request } from '../support/riding.js';
import { button, expectAmount, expectHeading, expectText, kronor } from '../support/screen.js';
import { onlineDriver, riderAtQuote, riderWhoseDriverDid } from '../support/together.js';
import { expect, PICKUP, place, test } from '../support/town.js';

const CANCEL_FEE = 4000;

const moneyMoved = ({ db }) =>
  db.paymentOperation.findMany({ select: { kind: true, amount: true, status: true } });

test('acceptance check 3: the offer comes at once and expires after 20 seconds', ({ town }) =>
  town.time.held(async () => {
    const stand = place('Backaplan');
    expect(metresBetween(stand, PICKUP) / 1000).toBeCloseTo(2, 0);
    const [rider, driver] = await Promise.all([riderAtQuote(town), onlineDriver(town, stand)]);
    const offer = driver.getByRole('dialog', { name: 'Ride offer' });

    await request(rider);
    await expect(offer.getByRole('timer', { name: '20 seconds to answer' })).toBeVisible();
    await expect(offer).toContainText(kronor((await town.latestRide()).quotedFare));

    await town.time.pass(19 * SECOND);
    await expect(offer.getByRole('timer', { name: '1 second to answer' })).toBeVisible();
    expect(await town.db.offer.findMany()).toMatchObject([{ response: 'pending' }]);

    await town.time.pass(SECOND);
    // Nobody else is in reach, so the same driver is asked again, with a new offer.
    await expect
      .poll(() => town.db.offer.findMany({ orderBy: { sentAt: 'asc' } }))
      .toMatchObject([{ response: 'expired' }, { response: 'pending' }]);
    await expect(offer.getByRole('timer', { name: '20 seconds to answer' })).toBeVisible();
  }));

test('acceptance check 5: with nobody online, the search ends and frees the hold', async ({
  town,
}) => {
  const rider = await riderAtQuote(town);
  await town.time.held(async () => {
    await request(rider);
    await town.expectRide({ status: 'requested', paymentStatus: 'authorized' });
    await town.time.pass(3 * MINUTE);
    await expectHeading(rider, 'No drivers nearby');
  });

  const { quotedFare } = await town.expectRide({ status: 'no_driver', paymentStatus: 'voided' });
  expect(await moneyMoved(town)).toContainEqual({
    kind: 'void',
    amount: quotedFare,
    status: 'succeeded',
  });
  await tap(rider, 'Retry');
  await expectHeading(rider, 'Finding your driver');
});

test('acceptance check 6: cancelling 3 minutes after acceptance costs the fee', async ({
  town,
}) => {
  const { rider } = await riderWhoseDriverDid(town, 'accept');
  await town.time.pass(3 * MINUTE);
  await expectText(rider, `Cancelling now costs ${kronor(CANCEL_FEE)}`);

  await button(rider, 'Cancel ride').click();
  await tap(rider, `Cancel and pay ${kronor(CANCEL_FEE)}`);

  await expectHeading(rider, 'Ride cancelled');
  await expectAmount(rider, 'Paid · Visa', CANCEL_FEE);
  await town.expectRide({ status: 'cancelled', cancelledBy: 'rider', paymentStatus: 'captured' });
  expect((await moneyMoved(town)).filter(({ kind }) => kind !== 'authorize')).toEqual([
    { kind: 'capture', amount: CANCEL_FEE, status: 'succeeded' },
  ]);
});
