import { decodePoints, metresBetween } from '../common/routeLine.js';
import { apiDriver } from './support/apiPeople.js';
import { tap } from './support/demo.js';
import { guidedLine } from './support/driving.js';
import { dragMap } from './support/frames.js';
import { prepareRequest, request } from './support/riding.js';
import { button, expectHeading, expectText } from './support/screen.js';
import { expect, PICKUP, place, test } from './support/town.js';

const WALK = /^Walk \d+ m to meet the car$/;

/** The sheet may still be settling, which ends a drag, so it drags until the walk has changed. */
async function moveStop(page, points) {
  const walk = page.getByText(WALK).filter({ visible: true });
  const before = await walk.textContent();
  await expect(async () => {
    const pin = await page.getByRole('img', { name: 'Pin at the centre of the map' }).boundingBox();
    await dragMap(page, { x: pin.x + 60, y: pin.y + 60 }, { x: 0, y: points });
    await expect(walk).not.toHaveText(before, { timeout: 10_000 });
  }).toPass({ timeout: 60_000 });
}

test('a rider sees the walk to the car and moves it, and the driver is led there', async ({
  town,
}) => {
  const latestQuote = () => town.db.quote.findFirst({ orderBy: { id: 'desc' } });
  const [rider, driver] = await Promise.all([town.signIn('rider'), apiDriver(town)]);
  await prepareRequest(rider, place('Universeum'));
  await expectText(rider, WALK);
  await expect(rider.getByRole('img', { name: 'Meeting point' })).toBeVisible();
  const offered = await latestQuote();
  // From the nearest kerbs, the quickest way is 7.7 km.
  expect(offered.km).toBeLessThan(2.5);

  await tap(rider, 'Move the meeting point');
  await expectHeading(rider, 'Where should the car stop?');
  await moveStop(rider, -90);
  await button(rider, 'Confirm meeting point').click();
  await expect.poll(latestQuote).not.toMatchObject({ id: offered.id });
  await expectText(rider, WALK);
  const { meetingPoint } = await latestQuote();
  expect(metresBetween(meetingPoint, offered.meetingPoint)).toBeGreaterThan(30);

  await driver.accept(() => request(rider));
  await town.expectRide({ meetingPoint, pickupLabel: PICKUP.label });
  await expectHeading(rider, 'Your driver is arriving');
  await expectText(rider, WALK);
  const end = decodePoints(await guidedLine(town, 'pickup')).at(-1);
  expect(metresBetween(end, meetingPoint)).toBeLessThan(6);
});
