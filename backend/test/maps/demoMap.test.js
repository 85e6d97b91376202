import { expect, test } from 'vitest';
import { DEMO_AREA, writeDemoMap } from '../../src/seeds/demoMap.js';
import { LANDMARKS } from '../../src/seeds/landmarks.js';
import { areaContains } from '../../src/services/coops/area.js';
import { useScratch } from './scratch.js';

const map = await (await useScratch()).mapFrom(writeDemoMap);

test.each(LANDMARKS)(
  '$label is served, found first, and can be driven to and from',
  async (place) => {
    expect(areaContains(DEMO_AREA, place)).toBe(true);
    expect((await map.search(place.label))[0]).toMatchObject(place);
    const other = LANDMARKS.at(LANDMARKS.indexOf(place) - 1);
    for (const route of [await map.route(place, other), await map.route(other, place)]) {
      expect(route.km).toBeGreaterThan(0.1);
    }
  },
);

test.each([
  ['centralstationen', 'Central Station'],
  ['Nya Ullevi', 'Ullevi'],
  ['2:a långgatan', 'Andra Långgatan'],
  ['Mölndalsvägen 3', 'Mölndalsvägen 3'],
])('"%s" finds %s', async (text, label) => {
  expect((await map.search(text, { near: LANDMARKS[0] }))[0].label).toBe(label);
});

test('a pin above the Göta tunnel is not named after it', async () => {
  expect((await map.nameAt({ lat: 57.7108, lng: 11.966 })).label).not.toMatch(/tunnel|Götaleden/i);
});
