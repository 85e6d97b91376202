import { decodeLine, pointAt } from '../../common/routeLine.js';
import { SECOND } from '../../common/rules.js';
import { button, expectText } from './screen.js';
import { coordinatesOf, expect } from './town.js';

const METRES_PER_SECOND = 12;

const positionOnServer = async ({ ctx }) => {
  await ctx.tracker.flush();
  return (await ctx.db.driverProfile.findFirst({ where: { online: true } }))?.lastLat;
};

const positionOnPhone = (page) =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('pings:'));
    return JSON.parse(localStorage.getItem(key))?.at(-1).lat;
  });

export async function goOnline(town, page) {
  await page.getByRole('switch', { name: 'Online' }).click();
  await expectText(page, 'Waiting for a ride');
  await expect.poll(() => positionOnServer(town)).toBeGreaterThan(0);
}

/** Takes the offer that `hail` brings about, with no risk of its running out first. */
export const acceptOffer = (town, page, hail) =>
  town.time.held(async () => {
    await hail();
    await button(page, 'Accept').click();
    await expect(button(page, 'Arrived')).toBeVisible();
  });

export async function startTrip(page) {
  await button(page, 'Arrived').click();
  await button(page, 'Start trip').click();
  await expect(button(page, 'Complete')).toBeVisible();
}

/** Resolves once the page knows, so that it cannot stamp its old position with a new time. */
async function loseGps(page) {
  const watcher = await page.evaluateHandle(() => {
    const { promise: lost, resolve } = Promise.withResolvers();
    const id = navigator.geolocation.watchPosition(() => {}, resolve, { enableHighAccuracy: true });
    return { lost: lost.then(() => navigator.geolocation.clearWatch(id)) };
  });
  await page.context().setGeolocation(null);
  await watcher.evaluate(({ lost }) => lost);
}

/** The car is at `point` some seconds later, and its ping has reached the server or is kept. */
export async function moveCar(town, page, point, seconds) {
  await loseGps(page);
  await town.time.pass(seconds * SECOND);
  await page.context().setGeolocation(coordinatesOf(point));
  const connected = await page.evaluate(() => navigator.onLine);
  const lastReported = () => (connected ? positionOnServer(town) : positionOnPhone(page));
  await expect.poll(lastReported, { intervals: [50] }).toBe(point.lat);
}

/**
 * Drives along a polyline at an even speed, all of it or between two shares of its length. Fixes
 * further apart than the app's own pace are quicker, but the meter may then miss a small loop.
 */
export function drive(town, page, polyline, { from = 0, to = 1, everySeconds = 4 } = {}) {
  const line = decodeLine(polyline);
  const metres = (to - from) * line.length;
  const steps = Math.ceil(metres / (METRES_PER_SECOND * everySeconds));
  return town.time.held(async () => {
    for (let step = 1; step <= steps; step++) {
      const point = pointAt(line, from * line.length + (metres * step) / steps);
      await moveCar(town, page, point, everySeconds);
    }
  });
}

/** The line that the driver is being guided along. */
export async function guidedLine(town, leg) {
  const { liveRoute } = await town.expectRide({ liveRoute: { leg } });
  return liveRoute.polyline;
}
