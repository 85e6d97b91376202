import { tap } from './support/demo.js';
import { chooseDestination, prepareRequest, request } from './support/riding.js';
import { button, expectHeading, expectText, openTab, shown } from './support/screen.js';
import { riderWhoseDriverDid } from './support/together.js';
import { DROP, expect, test } from './support/town.js';

test('the smallest phone shows the fare and its terms without scrolling', async ({ town }) => {
  const rider = await town.signIn('rider');
  await rider.setViewportSize({ width: 320, height: 568 });
  await chooseDestination(rider, DROP);
  for (const text of ['Base', 'You pay between', 'Free to cancel until', 'Price held for']) {
    await expect(shown(rider, text)).toBeInViewport({ ratio: 1 });
  }
});

test('a repeat ride is two taps from Home, without scrolling on the smallest phone', async ({
  town,
}) => {
  const { rider } = await riderWhoseDriverDid(town, 'serve');
  const first = await town.latestRide();
  await tap(rider, 'Skip rating');
  await rider.setViewportSize({ width: 320, height: 568 });

  for (const target of [
    rider.getByRole('button', { name: DROP.label }),
    button(rider, 'Request'),
  ]) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
  }
  await expectHeading(rider, 'Finding your driver');
  const second = await town.expectRide({ status: 'requested', dropLabel: DROP.label });
  expect(second.id).not.toBe(first.id);
});

test('a sheet keeps the focus, and Escape gives it back', async ({ town }) => {
  const rider = await town.signIn('rider');
  await openTab(rider, 'Profile');
  await tap(rider, 'Delete my data');
  const sheet = rider.getByRole('dialog');
  await expect(sheet).toBeFocused();
  for (const name of ['Close', 'Delete and sign out', 'Go back', 'Close']) {
    await rider.keyboard.press('Tab');
    await expect(button(sheet, name)).toBeFocused();
  }
  await rider.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(rider, 'Delete my data')).toBeFocused();
});

test('leaving during a ride asks first', async ({ town }) => {
  const rider = await town.signIn('rider');
  await prepareRequest(rider, DROP);
  await request(rider);
  const asked = rider.waitForEvent('dialog');
  await rider.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expectHeading(rider, 'Finding your driver');
});

test('without WebGL a pin says why it cannot be set, and a ride can still be had', async ({
  town,
}) => {
  const rider = await town.signIn('rider');
  await rider.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await rider.reload();
  await expectText(rider, 'The map cannot be drawn on this device.');
  await tap(rider, 'Where to?');
  await tap(rider, 'Set on the map');
  await expectHeading(rider, 'This device cannot draw the map');
  await tap(rider, 'Back');
  await tap(rider, 'Back');
  await prepareRequest(rider, DROP);
  await request(rider);
});
