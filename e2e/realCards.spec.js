import { CARD_NUMBERS } from '../backend/test/support/standInPages.js';
import exampleProcessor from '../examples/processor.js';
import { startStandIn } from '../examples/standIn/server.js';
import { apiDriver } from './support/apiPeople.js';
import { tap } from './support/demo.js';
import { chooseDestination, request } from './support/riding.js';
import { button, expectAmount, expectHeading, expectText } from './support/screen.js';
import { DROP, expect, test as base } from './support/town.js';

/** The app as it is built, on a server with the example module and the stand-in processor. */
const test = base.extend({
  standIn: [
    async ({ town: { ctx, url } }, use) => {
      const { processor, settings } = ctx;
      const standIn = await startStandIn({
        deliver: (message) => fetch(`${url}/payments/webhook`, { method: 'POST', ...message }),
      });
      ctx.processor = exampleProcessor({ env: standIn.env });
      ctx.settings = { ...settings, paymentProcessor: 'examples/processor.js' };
      await use(standIn);
      await ctx.background.idle();
      await standIn.stop();
      Object.assign(ctx, { processor, settings });
    },
    { auto: true },
  ],
});

/** Taps a button that opens a page, does `work` there, and sees that page close itself. */
async function outside(rider, name, work) {
  const [page] = await Promise.all([
    rider.context().waitForEvent('page'),
    button(rider, name).last().click(),
  ]);
  await Promise.all([page.waitForEvent('close'), work(page)]);
}

/** The page may be gone before the click is reported as done. */
const submit = (name) => (page) => button(page, name).click({ noWaitAfter: true });

const enterCard = (number) => async (page) => {
  await page.getByLabel('Card number').fill(number);
  await submit('Save card')(page);
};

test('a rider adds a card on its page, fails and passes the bank check, and rides', async ({
  town,
}) => {
  const rider = await town.signIn('rider');
  await chooseDestination(rider, DROP);
  await button(rider, 'Request').click();
  await outside(rider, 'Add a card', submit('Cancel'));
  await outside(rider, 'Open the card page', enterCard(CARD_NUMBERS.bank));
  await expect(button(rider, 'Visa ···· 3220: change card')).toBeVisible();
  expect(await town.db.quote.count()).toBe(1);

  await outside(rider, 'Request', async (page) => {
    await expectHeading(rider, 'Confirm with your bank');
    await submit('Refuse')(page);
  });
  await expectText(rider, 'Your bank did not confirm');

  const driver = await apiDriver(town);
  // Quicker than quoted, so that the hold covers the fare.
  await driver.serve(() => outside(rider, 'Retry', submit('Confirm payment')), 3);
  const { finalFare } = await town.expectRide({ paymentStatus: 'captured' });
  await expectAmount(rider, 'Paid · Visa ···· 3220', finalFare);
});

test('Pay now passes a bank check with a card that is added on the way', async ({ town }) => {
  const rider = await town.signIn('rider');
  await chooseDestination(rider, DROP);
  await button(rider, 'Request').click();
  await outside(rider, 'Add a card', enterCard(CARD_NUMBERS.captureFails));
  await expect(button(rider, 'Visa ···· 0341: change card')).toBeVisible();
  await (await apiDriver(town)).serve(() => request(rider));
  const { finalFare } = await town.expectRide({ paymentStatus: 'failed' });

  await tap(rider, 'Pay now');
  await expectText(rider, 'Recently declined');
  await outside(rider, 'Add a card', enterCard(CARD_NUMBERS.bank));
  await expectText(rider, 'Confirm with your bank');
  await expect.poll(() => rider.context().pages().length).toBe(2);
  await submit('Confirm payment')(rider.context().pages()[1]);
  await expectAmount(rider, 'Paid · Visa ···· 3220', finalFare);
});
