import { metresBetween } from '../common/routeLine.js';
import { tap } from './support/demo.js';
import { addCard, request } from './support/riding.js';
import { button, expectHeading } from './support/screen.js';
import { expect, PICKUP, test } from './support/town.js';

async function typeAndSubmit(page, field, text) {
  await page.getByLabel(field, { exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

test('a house that the map lacks is booked by its pin, and nothing typed is lost', async ({
  town,
}) => {
  const rider = await town.signIn('rider');
  const urls = [];
  rider.on('request', (sent) => urls.push(sent.url()));
  rider.on('framenavigated', (frame) => urls.push(frame.url()));
  await addCard(rider);

  await tap(rider, 'Where to?');
  const typed = 'Mölndalsvägen 3 lgh 1102, 412 63 Göteborg';
  await typeAndSubmit(rider, 'Search for a destination', typed);
  await expectHeading(rider, 'Is the pin at the right door?');
  const label = 'Mölndalsvägen 3, lgh 1102';
  await expect(rider.getByLabel('Address or name of the place')).toHaveValue(label);
  await tap(rider, 'Confirm destination');
  await button(rider, 'Request').click({ trial: true });
  await request(rider);

  const ride = await town.expectRide({ dropLabel: label });
  const [map] = await town.ctx.coops.allMaps();
  const [street] = await map.search('Mölndalsvägen');
  const drop = { lat: ride.dropLat, lng: ride.dropLng };
  expect((await map.nameAt(drop)).label).toBe('Mölndalsvägen');
  expect(metresBetween(PICKUP, drop)).toBeLessThan(metresBetween(PICKUP, street) - 100);
  expect(urls.filter((url) => /57\.\d|lndalsv/.test(url))).toEqual([]);
});
