import { expect, test } from 'vitest';
import { PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const HOUSE = TOWN.at(600, 515);
const search = (q) => `/places?${new URLSearchParams({ q })}`;

test('a house that the map lacks is approximate, and keeps its flat', async () => {
  const [house] = await (await world.rider()).get(search('21 Market St, Apt 4'));
  expect(house).toMatchObject({ label: '21 Market Street', approximate: true, note: 'Apt 4' });
});

test.each([
  `${HOUSE.lat}, ${HOUSE.lng}`,
  `${HOUSE.lng}, ${HOUSE.lat}`,
  `https://www.google.com/maps/place/Home/data=${'!4m1'.repeat(80)}!3d${HOUSE.lat}!4d${HOUSE.lng}`,
])('a pasted position is that spot, named as a pin is (%#)', async (text) => {
  const results = await (await world.rider()).get(search(text));
  expect(results).toMatchObject([{ ...HOUSE, label: '12 Market Street' }]);
});

test('a link without a position is searched for by its words, or refused with the cause', async () => {
  const rider = await world.rider();
  for (const text of ['Town Hall https://maps.app.goo.gl/Ab12', 'geo:0,0?q=Town+Hall']) {
    expect((await rider.get(search(text)))[0].label).toBe('Town Hall');
  }
  expect(await rider.refused('get', search('https://maps.app.goo.gl/Ab12'))).toMatchObject({
    code: 'unreadable_link',
    message: expect.stringMatching(/^A short link/),
  });
});

test('a query may come in a header, which proxies do not log', async () => {
  const rider = await world.rider();
  const ask = (url, query) =>
    rider.call('get', url, undefined, {
      headers: { 'X-Private-Query': `${new URLSearchParams(query)}` },
    });
  expect((await ask('/places', { q: 'café zoë', ...HOUSE })).body).toMatchObject([
    { label: 'Café Zoë', distanceM: expect.closeTo(1500, -1) },
  ]);
  expect((await ask('/places/at', HOUSE)).body.label).toBe('12 Market Street');
  expect((await ask('/coverage', HOUSE)).body.coop.id).toBe(world.coop.id);
  expect((await ask('/coverage', { lat: 91, lng: 0 })).status).toBe(400);
});

test('two recent places with one label both stay, unless they are the same spot', async () => {
  const rider = await world.rider();
  const drops = [3000, 5000, 5010].map((east) => ({ ...TOWN.at(east, 1000), label: 'Bakery' }));
  for (const drop of drops)
    await rider.post(`/rides/${(await rider.request(PICKUP, drop)).id}/cancel`);
  expect(await rider.get('/places/recent')).toMatchObject([drops[2], drops[0]]);
});
