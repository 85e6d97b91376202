import { NO_SHOW_AFTER_MS } from '../common/rules.js';
import { acceptOffer } from './support/driving.js';
import { request } from './support/riding.js';
import { button, cutSignal, expectHeading, expectText, restoreSignal } from './support/screen.js';
import { onlineDriver, riderAtQuote } from './support/together.js';
import { expect, test } from './support/town.js';

/** Returns a function that names the sounds that the page has begun to play since this call. */
async function listenTo(page) {
  const played = await page.evaluateHandle(() => {
    const names = [];
    const { play } = globalThis.HTMLMediaElement.prototype;
    globalThis.HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => names.push(/(\w+)\.\w+\.wav/.exec(this.src)[1]));
    };
    return names;
  });
  return () => played.jsonValue();
}

test('the two exchange messages, and the driver leaves when nobody comes', async ({ town }) => {
  const [rider, driver] = await Promise.all([riderAtQuote(town), onlineDriver(town)]);
  const driverHeard = await listenTo(driver);

  await acceptOffer(town, driver, async () => {
    await request(rider);
    await expectText(driver, /To pickup, about \d+ min by road/);
    await expect.poll(driverHeard).toContain('offer');
  });
  await button(driver, 'Arrived').click();
  await expectHeading(rider, 'Your driver has arrived');

  await test.step('a one-tap message reaches the rider, who types an answer', async () => {
    await driver.getByRole('button', { name: /^Message / }).click();
    await button(driver, 'Where are you?').click();
    await button(driver, 'Close').click();
    await rider.getByRole('button', { name: /1 new.*Where are you\?/ }).click();

    await cutSignal(driver);
    await rider.getByLabel('Your message').fill('Two minutes, <b>sorry</b>');
    await button(rider, 'Send').click();
    await expect(rider.getByText('Sending…')).toBeHidden();
    await button(rider, 'Close').click();
  });

  await test.step('the answer finds the driver after a reconnect, and sounds', async () => {
    await restoreSignal(driver);
    await expectText(driver, 'Two minutes, <b>sorry</b>');
    await expect.poll(driverHeard).toContain('message');
  });

  await test.step('after five minutes the driver leaves, and nobody is charged', async () => {
    await expect(button(driver, 'Rider didn’t come')).toBeHidden();
    await town.time.pass(NO_SHOW_AFTER_MS);
    await button(driver, 'Rider didn’t come').click();
    await button(driver, 'Leave the ride').click();
    await expectText(driver, 'Waiting for a ride');
    await town.expectRide({ status: 'requested', driverId: null, awaitingRider: true });
  });

  for (const page of [rider, driver]) {
    await expect
      .poll(() => page.evaluate(() => localStorage['persist:app']))
      .not.toContain('sorry');
  }
});
