import sharp from 'sharp';
import { DAY } from '../common/rules.js';
import { signInToDemo, tap } from './support/demo.js';
import { button, expectHeading, expectText, openTab } from './support/screen.js';
import { expect, test } from './support/town.js';

async function choosePhoto(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Add a photo');
  await (await choosing).setFiles(file);
}

test('an expired sign-in returns to Welcome, and a new one works', async ({ town }) => {
  const rider = await town.signIn('rider');
  await expect(button(rider, 'Where to?')).toBeVisible();
  await rider.goto('about:blank');
  await town.time.pass(32 * DAY);
  await rider.goto('/');

  await expectHeading(rider, 'Co Op Rideshare');
  await expectText(rider, 'Your sign-in has ended');
  await signInToDemo(rider, 'rider');
  await expect(button(rider, 'Where to?')).toBeVisible();
});

test('a photo is uploaded, shown, and still there after a reload', async ({ town }) => {
  const create = { width: 900, height: 600, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  const rider = await town.signIn('rider');
  await openTab(rider, 'Profile');
  await choosePhoto(rider, { name: 'me.png', mimeType: 'image/png', buffer });

  const picture = button(rider, 'Change photo').locator('img');
  const expectDrawn = () =>
    expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expectDrawn();
  await rider.reload();
  await expectDrawn();
  expect(await town.db.photo.count()).toBe(1);
});
