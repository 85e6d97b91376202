import { decodeLine, metresBetween, pointAt } from '../../common/routeLine.js';
import { SECOND } from '../../common/rules.js';
import { guidedLine, moveCar } from '../support/driving.js';
import { greyCar, liveCar, measureMarker } from '../support/marker.js';
import { cutSignal, expectText, restoreSignal } from '../support/screen.js';
import { matchedPair } from '../support/together.js';
import { expect, PICKUP, place, test } from '../support/town.js';

const STAND = place('Götaplatsen');
const METRES_PER_SECOND = 10;
/** The marker glides to each fix, so it may trail the car by one. */
const TRAILS_BY_METRES = 60;
const UPDATING = 'Driver location updating…';

/** `driveOn(seconds)` takes the car towards the pickup, and `markerError` compares its marker. */
async function approach(town) {
  const { rider, driver } = await matchedPair(town, STAND);
  const line = decodeLine(await guidedLine(town, 'pickup'));
  const pin = { pinAt: PICKUP, pinName: 'Pickup point' };
  const markerToPickup = await measureMarker(rider, { carAt: STAND, ...pin });
  let along = 0;

  async function driveOn(seconds) {
    along += seconds * METRES_PER_SECOND;
    await moveCar(town, driver, pointAt(line, along), seconds);
  }
  const markerError = async () =>
    Math.abs((await markerToPickup()) - metresBetween(pointAt(line, along), PICKUP));

  return { rider, driver, driveOn, markerToPickup, markerError };
}

test('acceptance check 4: the marker follows the car at least every 5 seconds', async ({
  town,
}) => {
  const { driveOn, markerToPickup, markerError } = await approach(town);

  await town.time.held(async () => {
    await driveOn(4);
    for (let step = 0; step < 8; step++) {
      const before = await markerToPickup();
      await driveOn(4);
      await town.time.pass(SECOND);
      await expect.poll(async () => Math.abs((await markerToPickup()) - before)).toBeGreaterThan(1);
      await expect.poll(markerError).toBeLessThan(TRAILS_BY_METRES);
    }
  });
});

test('acceptance check 9: 40 seconds without signal grey the car until it is back', async ({
  town,
}) => {
  const { rider, driver, driveOn, markerError } = await approach(town);

  await town.time.held(async () => {
    await driveOn(4);
    await cutSignal(driver);
    await expectText(driver, 'Drive on: the trip is being saved');
    await driveOn(20);
    await expect(liveCar(rider)).toBeVisible();
    await expect(rider.getByText(UPDATING)).toBeHidden();

    await driveOn(20);
    await expectText(rider, UPDATING);
    await expect(greyCar(rider)).toBeVisible();
  });

  await restoreSignal(driver);
  await expect(liveCar(rider)).toBeVisible();
  await expect(rider.getByText(UPDATING)).toBeHidden();
  await expect.poll(markerError).toBeLessThan(TRAILS_BY_METRES);

  await town.time.held(() => driveOn(15));
  await expect.poll(markerError).toBeLessThan(TRAILS_BY_METRES);
});
