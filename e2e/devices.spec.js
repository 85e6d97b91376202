import { acceptOffer, moveCar } from './support/driving.js';
import { apiRider } from './support/apiPeople.js';
import { button, expectText } from './support/screen.js';
import { onlineDriver } from './support/together.js';
import { DROP, expect, PICKUP, test } from './support/town.js';

const NOT_SHARING = 'This device is not sharing your location';

test('a second device keeps its place to itself until it takes the ride over', async ({ town }) => {
  const first = await onlineDriver(town);
  const second = await town.signIn('driver', DROP);
  await expectText(second, NOT_SHARING);

  await acceptOffer(town, first, (await apiRider(town)).request);
  await expect(button(second, 'Arrived')).toBeVisible();
  await expectText(second, NOT_SHARING);
  await town.ctx.tracker.flush();
  const car = await town.db.driverProfile.findFirst({ where: { online: true } });
  expect(car.lastLat).toBe(PICKUP.lat);

  await button(second, 'Drive with this device').click();
  await expect(second.getByText(NOT_SHARING)).toHaveCount(0);
  await expectText(first, NOT_SHARING);
  await town.time.held(() => moveCar(town, second, { ...DROP, lat: DROP.lat + 0.001 }, 60));
});
