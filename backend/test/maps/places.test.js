import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween } from '../../../common/routeLine.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { at } = TOWN;
const { mapFrom } = await useScratch();

const STREETS = [
  'Rue des Lilas', 'Calle Hernán Cortés', 'Hauptstraße', 'Münchner Gäßchen', 'Piazza del Duomo',
  'Triq il-Ħamrun', 'St Monica Road', 'Ленинский проспект', 'улица Королёва', 'Οδός Αθηνάς',
  'İstiklal Caddesi', 'ulica Łódzka', 'شَارِع النيل', '南京东路', 'ถนนสุขุมวิท', 'महात्मा गांधी मार्ग', '세종대로',
]; // prettier-ignore

const map = await mapFrom((file) =>
  writeTinyTown(file, ({ addWay, addNode }) => {
    const addStreet = (name, ...points) => addWay(points, { highway: 'residential', name });
    STREETS.forEach((name, i) => addStreet(name, at(i * 500, -500), at(i * 500, -900)));
    for (let east = 0; east < 8000; east += 1000) {
      addStreet('Long Lane', at(east, 5000), at(east + 900, 5000));
    }
    addStreet('Chapel Row', at(1000, 4500), at(1200, 4500));
    addStreet('Chapel Row', at(18_000, 4500), at(18_200, 4500));
    addNode(at(1000, 4000), { place: 'village', name: 'Westby' });
    addNode(at(18_000, 4000), { place: 'village', name: 'Eastby' });

    const pizza = { amenity: 'restaurant', name: 'Pizza Hut' };
    for (const east of [10_100, 12_100, 14_100]) addNode(at(east, 2010), pizza);
    addWay(TOWN.corners(10_090, 2005, 10_110, 2025), { ...pizza, building: 'yes' });
    addNode(at(7100, 256), { highway: 'bus_stop', name: 'D' });
    addNode(at(7500, 760), { place: 'square', name: 'Corn Exchange' });
    addNode(at(4100, 1510), { amenity: 'bar', name: "Ray's" });
    addNode(at(4100, 2510), { tourism: 'museum', name: '故宫博物院', 'name:en': 'Palace Museum' });
    addNode(at(1010, -600), { 'addr:street': 'Hauptstraße', 'addr:housenumber': '12b' });
    addNode(at(9100, 3100), { 'addr:street': 'Hidden Mews', 'addr:housenumber': '3' });
    addWay(TOWN.corners(15_000, -3000, 17_000, -100), { aeroway: 'aerodrome', name: 'Far Field' });
    addNode(at(16_000, -50), { aeroway: 'terminal', name: 'Terminal 1' });
  }),
);

const labels = async (text, options) => (await map.search(text, options)).map((it) => it.label);

describe('the first result', () => {
  test.each([
    ['TOWN HALL', 'Town Hall'],
    ['  town   hall ', 'Town Hall'],
    ['hall town', 'Town Hall'],
    ['gen', 'General Hospital'],
    ['gen hosp', 'General Hospital'],
    ['cafe zoe', 'Café Zoë'],
    ['hernan cortes', 'Calle Hernán Cortés'],
    ['triq il hamrun', 'Triq il-Ħamrun'],
    ['lodzka', 'ulica Łódzka'],
    ['istiklal cd', 'İstiklal Caddesi'],
    ['hauptstrasse', 'Hauptstraße'],
    ['haupt strasse', 'Hauptstraße'],
    ['muenchner gaesschen', 'Münchner Gäßchen'],
    ['rays', "Ray's"],
    ['ray’s', "Ray's"],
    ['pizzahut', 'Pizza Hut'],
    ['hopsital', 'General Hospital'],
    ['genral hos', 'General Hospital'],
    ['twn hall', 'Town Hall'],
    ['mill st', 'Mill Street'],
    ['long ln', 'Long Lane'],
    ['saint monica rd', 'St Monica Road'],
    ['c/ hernan cortes', 'Calle Hernán Cortés'],
    ['p.za duomo', 'Piazza del Duomo'],
    ['ленинский пр-т', 'Ленинский проспект'],
    ['ул. королева', 'улица Королёва'],
    ['ΑΘΗΝΑΣ', 'Οδός Αθηνάς'],
    ['شارع النيل', 'شَارِع النيل'],
    ['东路', '南京东路'],
    ['สุขุมวิท', 'ถนนสุขุมวิท'],
    ['गांधी', 'महात्मा गांधी मार्ग'],
    ['세조', '세종대로'],
    ['palace museum', '故宫博物院'],
    ['12 market street', '12 Market Street'],
    ['market st 12', '12 Market Street'],
    ['market street 1', '1 Market Street'],
    ['no. 12, markt street', '12 Market Street'],
    ['market street ١٢', '12 Market Street'],
    ['12 Market Street, Nowhereshire, UK', '12 Market Street'],
    ['hauptstr. 12 B', '12b Hauptstraße'],
    ['avenue 7', 'Avenue 7'],
    ['83 rue des lilas', '83 Rue des Lilas'],
    ['83 bis rue des lilas', '83 bis Rue des Lilas'],
    ['21 market street', '21 Market Street'],
    ['hauptstraße 1', '1 Hauptstraße'],
    ['7 hidden mews', '7 Hidden Mews'],
  ])('for "%s" is %s', async (text, label) => {
    expect((await labels(text, { near: at(0, 0) }))[0]).toBe(label);
  });
});

test('any one typo is forgiven', async () => {
  for (const name of ['Town Hall', 'Rue des Lilas', 'Ленинский проспект', 'Airport']) {
    for (let i = 0; i < name.length; i++) {
      const [before, letter, after] = [name.slice(0, i), name[i], name.slice(i + 1)];
      const swapped = after.slice(0, 1) + letter + after.slice(1);
      for (const rest of [after, `x${after}`, `x${letter}${after}`, swapped]) {
        expect(await labels(before + rest, { limit: 5 }), before + rest).toContain(name);
      }
    }
  }
});

test('a long street is one result, on the street, without its houses', async () => {
  const [lane, ...others] = await map.search('long lane');
  expect(others).toEqual([]);
  expect(metresBetween(lane, at(3950, 5000))).toBeLessThan(100);
  expect((await labels('market street')).filter((it) => /Market/.test(it))).toEqual([
    'Market Street',
  ]);
});

test('equals come nearest first, once each, with a distance', async () => {
  const results = await map.search('pizza hut', { near: at(12_600, 2010) });
  expect(results.map(({ distanceM }) => Math.round(distanceM / 100))).toEqual([5, 15, 25]);
  expect(await map.search('pizza hut', { limit: 2 })).toHaveLength(2);
});

test('the second line tells namesakes apart, and can be typed', async () => {
  const details = async (text) =>
    (await map.search(text, { near: at(0, 0) })).map((it) => it.detail);
  expect(await details('chapel row')).toEqual(['Westby', 'Eastby']);
  expect(await details('chapel row eastby')).toEqual(['Eastby']);
  expect(await details('pizza hut')).toEqual(
    [41, 49, 57].map((avenue) => `Restaurant · Castle Street · Near Avenue ${avenue}`),
  );
});

test('an airport is found at its terminal', async () => {
  const [airport] = await map.search('far field');
  expect(metresBetween(airport, at(16_000, -50))).toBeLessThan(1);
});

test('nothing is found for nonsense, and no text breaks the search', async () => {
  for (const text of ['', ' ', '?!', ',,', '🚕', 'qqqqqq', 'constructor', 'x'.repeat(120)]) {
    expect(await map.search(text)).toEqual([]);
  }
  const staysInLimit = async (text) => (await map.search(text)).length <= 8;
  await fc.assert(fc.asyncProperty(fc.string({ unit: 'binary' }), staysInLimit), { seed: 1 });
});

test.each([
  ['on a place', at(2105, 505), 'Café Zoë'],
  ['by a landmark', at(1040, 1000), 'Central Station'],
  ['at a house', at(600, 510), '12 Market Street'],
  ['on a square', at(7510, 750), 'Corn Exchange'],
  ['on a street, by a lettered bus bay', at(7100, 255), 'Mill Street'],
  ['off the road', at(19_125, -200), 'Near Harbour Street'],
  ['far from everything', at(0, -9000), undefined],
])('a pin %s is named after what is there', async (_, point, label) => {
  expect((await map.nameAt(point))?.label).toBe(label);
});
