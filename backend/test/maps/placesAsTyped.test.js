import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { metresBetween } from '../../../common/routeLine.js';
import { importMap, openMap, readPasted } from '../../src/services/maps/index.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { at } = TOWN;
const { newPath } = await useScratch();

function extendTown({ addWay, addNode, nodes }) {
  const street = (name, ...points) => addWay(points, { highway: 'residential', name });
  const house = (name, number, point, city = 'Westby', postcode = '21209') =>
    addNode(point, { 'addr:street': name, 'addr:housenumber': number, 'addr:city': city, 'addr:postcode': postcode }); // prettier-ignore
  const place = (name, point, tags) => addNode(point, { name, ...tags });

  place('Westby', at(1000, 4800), { place: 'village' });
  place('Eastby', at(9000, 4800), { place: 'village' });
  street('Linden Avenue', at(0, 5000), at(14_000, 5000));
  for (const number of [6204, 6206, 6208, 6212])
    house('Linden Avenue', `${number}`, at((number - 6100) * 10, 5020));
  house('Linden Avenue', '6211', at(1300, 4980));

  // One road, whose numbers start again in the next village.
  street('Landstraße', at(0, 4500), at(10_000, 4500));
  for (const number of [1, 3, 7]) house('Landstraße', `${number}`, at(1000 + number * 10, 4520));
  for (const number of [3, 5, 7])
    house('Landstraße', `${number}`, at(9000 + number * 10, 4520), 'Eastby', '9494');
  house('Landstraße', '3/14', at(1030, 4650));
  house('Landstraße', '20-24', at(1400, 4480));

  street('Bare Lane', at(2000, -500), at(5000, -500));
  street('Bare Lane', at(18_000, -500), at(18_500, -500));

  street('Bow Road', at(6000, -900), at(6000, -500), at(6400, -500));
  const bow = [at(5980, -900), at(5980, -480), at(6400, -480)];
  addWay(bow, { 'addr:interpolation': 'even' });
  for (const [point, number] of [
    [bow[0], '2'],
    [bow[2], '42'],
  ]) {
    nodes.findLast(({ lat, lng }) => lat === point.lat && lng === point.lng).tags = { 'addr:street': 'Bow Road', 'addr:housenumber': number }; // prettier-ignore
  }

  street('Southwest 5th Avenue', at(8000, -1000), at(8000, -700), at(8000, -500));
  street('Southeast 5th Avenue', at(9000, -1000), at(9000, -500));
  street('West Twenty-First Street', at(7800, -700), at(8000, -700));
  street('East Elm Street', at(10_000, -500), at(10_300, -500));
  house('East Elm Street', '100', at(10_100, -480));
  street('Andra Långgatan', at(11_000, -500), at(11_300, -500));
  street('Тверская улица', at(12_000, -500), at(12_300, -500));
  house('Тверская улица', '7 к2', at(12_100, -480));
  street('Ленинский проспект', at(13_000, -500), at(13_300, -500));

  place('Rose Chemist', at(500, 1010), { amenity: 'pharmacy' });
  addNode(at(2500, 1010), { amenity: 'pharmacy' });
  place('Pharmacy', at(7000, 1010), { amenity: 'pharmacy' });
  place('Airport', at(100, 110), { tourism: 'viewpoint' });
  place('The Anchor', at(1100, 4700), { amenity: 'bar' });
  place('The Crown', at(9100, 4700), { amenity: 'bar' });
  place('Kamppi', at(4000, 2010), { shop: 'mall' });
  place('Kamppi', at(4200, 2010), { railway: 'station', station: 'subway' });
  place('Hotel Kämp', at(4500, 2510), { tourism: 'hotel' });
  place('Kämp', at(300, 510), { amenity: 'cafe' });
  place('Ullevi', at(5500, 2510), { leisure: 'stadium' });
}

const [file, mapsDir] = [newPath('.osm.pbf'), newPath()];
await writeTinyTown(file, extendTown);
const { id } = await importMap({ file, mapsDir });
const map = await openMap(mapsDir, id);
await map.warm();

const first = async (text, near = at(0, 0), on = map) => (await on.search(text, { near }))[0];

async function expectFirst(text, spot, wanted, { near, on } = {}) {
  const { label, note, approximate, ...result } = await first(text, near, on);
  expect({ label, note, approximate }).toEqual(wanted);
  expect(metresBetween(result, spot)).toBeLessThan(5);
}

describe('a house', () => {
  test.each([
    ['6206 Linden Avenue, Westby, MD 21209, USA'],
    ['6206 linden ave westby md 21209-1234'],
    ['6206 Linden Avenue Westby Maryland United States'],
    ['6206 Linden Ave Unheard Of MD 21209'],
    ['6206 Linden Ave, Eastby'],
    ['Linden Avenue 6206, 212 09 Westby, Sverige'],
    ['6206 Linden Avenue Apt 4', 'Apt 4'],
    ['6206 Linden Avenue #4, Westby', '#4'],
    ['6206 Linden Ave Apt. 4B Westby MD 21209', 'Apt. 4B'],
    ['Flat 3, 6206 Linden Avenue', 'Flat 3'],
    ['3/6206 Linden Avenue', '3'],
    ['Linden Avenue 6206 lgh 1102, 21209 Westby', 'lgh 1102'],
    ['Linden Avenue 6206 B 7', 'B 7'],
    ['Linden Avenue 6206, 3. th, 21209 Westby', '3. th'],
    ['6206 Linden Avenue back door, Westby, MD, ring twice', 'back door, ring twice'],
  ])('is found as "%s"', (text, note) =>
    expectFirst(text, at(1060, 5020), { label: '6206 Linden Avenue', note }),
  );

  test.each([
    ['Landstr. 3, 9494 Eastby', at(9030, 4520), '3 Landstraße'],
    ['Landstraße 3 9494', at(9030, 4520), '3 Landstraße'],
    ['Landstrasse 3/14', at(1030, 4650), '3/14 Landstraße'],
    ['Landstraße 3/15', at(1030, 4520), '3 Landstraße', '15'],
    ['Landstraße 22', at(1400, 4480), '20-24 Landstraße'],
    ['ул. Тверская, д. 7, корп. 2, кв. 5', at(12_100, -480), '7 к2 Тверская улица', 'кв. 5'],
    ['Tverskaya 7k2', at(12_100, -480), '7 к2 Тверская улица'],
  ])('is told from its namesakes in "%s"', (text, spot, label, note) =>
    expectFirst(text, spot, { label, note }),
  );
});

describe('a house that the map lacks is approximate, and lies', () => {
  test.each([
    ['between its neighbours', '6210 Linden Avenue', at(1100, 5020), '6210 Linden Avenue'],
    ['past the last of them', '6214 Linden Avenue', at(1140, 5020), '6214 Linden Avenue'],
    ['in the town typed', 'Landstraße 5, Westby', at(1050, 4520), '5 Landstraße'],
    ['by the house without its letter', '6206b Linden Ave', at(1060, 5020), '6206b Linden Avenue'],
    ['along its run of houses', '22 Bow Road', at(5980, -480), '22 Bow Road'],
    ['with no neighbours, nearest the rider', '9 Bare Lane', at(4700, -500), '9 Bare Lane'],
  ])('%s', (_, text, spot, label) =>
    expectFirst(text, spot, { label, approximate: true }, { near: at(4700, 0) }),
  );

  test('with its flat kept', () =>
    expectFirst('6210 Linden Ave Apt 4', at(1100, 5020), { label: '6210 Linden Avenue', approximate: true, note: 'Apt 4' })); // prettier-ignore
});

test('a street and a town give the street in that town, and a postcode is no house', async () => {
  for (const text of ['Landstraße Eastby', 'Landstraße, 9494 Eastby, Deutschland']) {
    await expectFirst(text, at(9000, 4500), { label: 'Landstraße' });
  }
});

test.each([
  'Mill Street & Avenue 3',
  'mill st and avenue 3',
  'Mill Street/Avenue 3',
  'Mill at Ave 3',
  'corner of Mill Street and Avenue 3, Westby, MD',
])('a corner is found as "%s"', (text) =>
  expectFirst(text, at(500, 250), { label: 'Mill Street & Avenue 3' }),
);

test.each([
  ['SW Fifth Avenue', 'Southwest 5th Avenue'],
  ['south east 5th ave', 'Southeast 5th Avenue'],
  ['S.W. 5th Ave & W 21st St', 'Southwest 5th Avenue & West Twenty-First Street'],
  ['2:a långgatan', 'Andra Långgatan'],
  ['100 E Elm St', '100 East Elm Street'],
  ['leninsky prospekt', 'Ленинский проспект'],
  ['Tverskaja ulica', 'Тверская улица'],
  ['Tverskaya Street', 'Тверская улица'],
  ['centralstationen', 'Central Station'],
  ['Nya Ullevi', 'Ullevi'],
  ['Hotelli Kämp', 'Hotel Kämp'],
  ['bars in Eastby', 'The Crown'],
  ['bar near The Crown', 'The Crown'],
])('"%s" is %s', async (text, label) => {
  expect((await first(text)).label).toBe(label);
});

test.each(['West Elm Street', '100 West Elm Street', '100 W Elm St', 'w elm street'])(
  'west is no typo of east in "%s"',
  async (text) => {
    const labels = (await map.search(text)).map(({ label }) => label);
    expect(labels.filter((label) => label.includes('East Elm'))).toEqual([]);
  },
);

describe('a kind of place', () => {
  test.each(['pharmacy', 'pharmacies', 'nearest Apotheke', 'apteekki', 'аптека'])(
    'lists them nearest first for "%s", named or not',
    async (text) => {
      const results = await map.search(text, { near: at(0, 1010) });
      expect(results.map(({ distanceM }) => Math.round(distanceM / 100))).toEqual([5, 25, 70]);
    },
  );

  test('beats a nearer place that is named after it', async () => {
    const [airport, viewpoint] = await map.search('airport', { near: at(0, 0) });
    expect([airport.detail, viewpoint.detail]).toEqual([
      expect.stringMatching(/^Airport/),
      expect.stringMatching(/^Viewpoint/),
    ]);
  });

  test('beside a name picks among namesakes', () =>
    expectFirst('Kamppi metro station', at(4200, 2010), { label: 'Kamppi' }));
});

describe('a pasted position', () => {
  test.each([
    '47.14246, 9.51677',
    '(47.14246 9.51677)',
    '47,14246, 9,51677',
    '47.14246° N, 9.51677° E',
    '47°08\'32.86"N 9°31\'00.37"E',
    'geo:47.14246,9.51677;u=35',
    'geo:0,0?q=47.14246,9.51677(Home)',
    'https://www.google.com/maps/place/Home/@47.1,9.5,17z/data=!3m1!4b1!8m2!3d47.14246!4d9.51677',
    'Meet me at https://www.google.com/maps/search/?api=1&query=47.14246%2C9.51677',
    'google.com/maps/@47.14246,9.51677,15z',
    'https://maps.apple.com/?ll=47.14246,9.51677&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=47.14246&mlon=9.51677#map=12/47.1/9.5',
    'https://www.openstreetmap.org/#map=19/47.14246/9.51677',
    'https://www.bing.com/maps?cp=47.14246~9.51677&lvl=16',
    'https://yandex.ru/maps/?ll=9.51677%2C47.14246&z=17',
  ])('is read from %s', (text) => {
    expect(metresBetween(readPasted(text).position, { lat: 47.14246, lng: 9.51677 })).toBeLessThan(
      1,
    );
  });

  test.each(['12, 14', '3/14', '12.5 13.5', '5 N 6 E', '95.12345, 9.51677', '47.14246,', '°'])(
    'is not seen in "%s"',
    (text) => expect(readPasted(text).position).toBeUndefined(),
  );
});

test('a map from release 0.1 has houses, corners and kinds too', async () => {
  const stored = path.join(mapsDir, id, 'places.json');
  const older = JSON.parse(await readFile(stored, 'utf8'))
    .filter(({ unnamed }) => !unnamed)
    .map(({ types, lines, runs, ...place }) => place);
  await writeFile(stored, JSON.stringify(older));
  const on = await openMap(mapsDir, id);

  await expectFirst('6206 Linden Ave Apt 4, Westby', at(1060, 5020), { label: '6206 Linden Avenue', note: 'Apt 4' }, { on }); // prettier-ignore
  await expectFirst(
    '9 Bare Lane',
    at(2000, -500),
    { label: '9 Bare Lane', approximate: true },
    { on },
  );
  await expectFirst(
    'Mill Street & Avenue 3',
    at(500, 250),
    { label: 'Mill Street & Avenue 3' },
    { on },
  );
  await expectFirst('apotheke', at(500, 1010), { label: 'Rose Chemist' }, { on });
});
