import { tap } from './support/demo.js';
import {
  button,
  cutSignal,
  expectHeading,
  expectText,
  openTab,
  restoreSignal,
} from './support/screen.js';
import { riderWhoseDriverDid } from './support/together.js';
import { expect, test } from './support/town.js';

/** A Back that the page takes over never loads, so `goBack` would wait for ever. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back closes an open sheet, and leaves the tab beneath it', async ({ town }) => {
  const rider = await town.signIn('rider');
  await openTab(rider, 'Profile');
  await tap(rider, 'Edit name');
  await expect(rider.getByRole('dialog')).toBeVisible();

  await pressBrowserBack(rider);
  await expect(rider.getByRole('dialog')).toBeHidden();
  await expect(rider).toHaveURL(/\/app\/profile$/);
  await rider.goBack();
  await expect(button(rider, 'Where to?')).toBeVisible();
});

test('a double click opens the applications, and Back after a reload leads to Admin', async ({
  town,
}) => {
  const admin = await town.signIn('admin');
  await openTab(admin, 'Admin');
  const applications = admin.getByRole('button', { name: /Driver applications/ });
  await applications.dblclick({ position: { x: 250, y: 10 }, delay: 60 });
  await expectHeading(admin, 'Driver applications');
  await expect(admin.getByRole('radio', { name: 'Rejected' })).not.toBeChecked();

  await admin.reload();
  await button(admin, 'Back').click();
  await expect(applications).toBeVisible();
});

test('Back leads from New destination’s pin to its search, and after a reload to the trip', async ({
  town,
}) => {
  const { rider, driver } = await riderWhoseDriverDid(town, 'accept');
  await driver.tap('arrive');
  await driver.tap('start');
  await button(rider, 'Change destination').click();
  await tap(rider, 'Set on the map');
  await expectHeading(rider, 'Move the map');
  await pressBrowserBack(rider);

  async function reloadAndLeave(goBack) {
    await expectHeading(rider, 'New destination');
    await rider.reload();
    await expectHeading(rider, 'New destination');
    await goBack();
    await expectHeading(rider, 'On trip');
  }
  await reloadAndLeave(() => button(rider, 'Back').click());
  await button(rider, 'Change destination').click();
  await reloadAndLeave(() => rider.goBack());
});

test('a banner takes the room of the status bar, and gives it back', async ({ town }) => {
  const rider = await town.signIn('rider');
  const browser = await rider.context().newCDPSession(rider);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 50 } });
  await openTab(rider, 'Trips');
  await rider.reload();
  const title = rider.getByRole('heading').first();
  const titleTop = async () => (await title.boundingBox()).y;
  await expect.poll(titleTop).toBeGreaterThan(50);
  const usualTop = await titleTop();

  await cutSignal(rider);
  await expectText(rider, 'No connection');
  const banner = await rider.getByRole('alert').first().boundingBox();
  await expect.poll(titleTop).toBeCloseTo(usualTop - 50 + banner.height, 0);
  await restoreSignal(rider);
  await expect.poll(titleTop).toBeCloseTo(usualTop, 0);
});
