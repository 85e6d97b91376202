import { describe, expect, test } from 'vitest';
import {
  areaBounds,
  areaContains,
  areasOverlap,
  assertAreaOnMap,
  parseArea,
} from '../../src/services/coops/area.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { mapFrom } = await useScratch();

/** `ring(0, 0, 1, 0, …)` pairs the numbers up and closes the ring. */
function ring(...numbers) {
  const corners = numbers.flatMap((x, i) => (i % 2 ? [] : [[x, numbers[i + 1]]]));
  return [...corners, corners[0]];
}
const box = (w, s, e, n) => ring(w, s, e, s, e, n, w, n);
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const parts = (...coordinates) => ({ type: 'MultiPolygon', coordinates });
const feature = (geometry) => ({ type: 'Feature', properties: null, geometry });
const collection = (...all) => ({ type: 'FeatureCollection', features: all.map(feature) });
const parse = (it) => parseArea(typeof it === 'string' ? it : JSON.stringify(it));

const outline = box(9, 47, 10, 48);
const square = polygon(outline);

describe('an area is read', () => {
  test.each([
    ['as a geometry', square],
    ['as a Feature', feature(square)],
    ['as a FeatureCollection', collection(square)],
    ['as a GeometryCollection', { type: 'GeometryCollection', geometries: [square] }],
    ['as a MultiPolygon of one', parts([outline])],
    [
      'beside a label and an empty feature',
      collection({ type: 'Point', coordinates: [9, 47] }, null, square),
    ],
    ['wound clockwise', polygon(outline.toReversed())],
    ['with altitudes', polygon(outline.map((position) => [...position, 455]))],
    ['unclosed', polygon(outline.slice(0, -1))],
    ['with repeated points', polygon(outline.flatMap((position) => [position, position]))],
    ['with a byte-order mark and CRLF', `\ufeff${JSON.stringify(square)}\r\n`],
  ])('%s', (_, input) => {
    expect(parse(input)).toEqual(square);
  });

  test('with holes and many parts: borders count and holes do not', () => {
    const area = parse(
      collection(polygon(outline, box(9.2, 47.2, 9.4, 47.4)), polygon(box(11, 47, 12, 48))),
    );
    const serves = (lng, lat) => areaContains(area, { lat, lng });
    expect([
      serves(9.7, 47.7),
      serves(11.5, 47.5),
      serves(9, 47.5),
      serves(9.2, 47.3),
    ]).not.toContain(false);
    expect([serves(9.3, 47.3), serves(10.5, 47.5)]).not.toContain(true);
    expect(areaBounds(area)).toEqual([9, 47, 12, 48]);
  });

  test('when its outline touches itself without crossing', () => {
    const hourglass = polygon(ring(0, 0, 2, 0, 1, 1, 2, 2, 0, 2, 1, 1));
    expect(parse(hourglass)).toEqual(hourglass);
  });

  test('split at the date line: both halves are served', () => {
    const area = parse(parts([box(179, -17, 180, -16)], [box(-180, -17, -179, -16)]));
    const serves = (lng) => areaContains(area, { lat: -16.5, lng });
    expect([179.5, -179.5, 0].map(serves)).toEqual([true, true, false]);
  });
});

const circle = Array.from({ length: 100_001 }, (_, i) => [Math.cos(i / 16e3), Math.sin(i / 16e3)]);

test.each([
  ['an empty file', ' ', /is empty/],
  ['KML with nothing drawn', '<?xml version="1.0"?><kml/>', /no Polygon/],
  ['a cut-off file', JSON.stringify(square).slice(0, -3), /not valid JSON/],
  ['UTF-16', Buffer.from(JSON.stringify(square), 'utf16le').toString(), /not UTF-8/],
  ['TopoJSON', { type: 'Topology' }, /TopoJSON/],
  ['null', null, /no Polygon/],
  ['an empty collection', collection(), /no Polygon/],
  ['a misspelt type', collection(square, { ...square, type: 'polygon' }), /unknown type "polygon"/],
  ['a line', feature({ type: 'LineString', coordinates: outline }), /a line, not a polygon/],
  ['a point', { type: 'Point', coordinates: [9, 47] }, /a point, not a polygon/],
  ['no coordinates', { type: 'MultiPolygon' }, /malformed/],
  ['too little nesting', polygon(...outline), /malformed coordinates at 9/],
  ['numbers as text', polygon(outline.map((it) => it.map(String))), /malformed.*\["9","47"\]/],
  ['projected coordinates', polygon(box(2757000, 1222000, 2759000, 1224000)), /projected.*WGS 84/],
  ['Tokyo, latitude first', polygon(box(35, 139, 36, 140)), /latitude and longitude swapped/],
  [
    'a bow tie',
    polygon(ring(0, 0, 2, 2, 2, 0, 0, 2)),
    /crosses itself near latitude 1.0+, longitude 1.0+/,
  ],
  [
    'a bow tie through a corner',
    polygon(ring(0, 0, 1, 1, 3, 3, 3, -1, 1, 1, 0, 2)),
    /crosses itself near latitude 1.0/,
  ],
  ['two corners', polygon(ring(0, 0, 1, 1)), /encloses nothing/],
  ['one corner', polygon(ring(0, 0)), /encloses nothing/],
  ['a hole outside', polygon(outline, box(11, 47, 12, 48)), /hole that lies outside/],
  ['a ring across the date line', polygon(box(179, -17, -179, -16)), /date line\. Split it/],
  ['a ring past 180°', polygon(box(179, -17, 181, -16)), /date line\. Split it/],
  ['too many points', polygon(circle), /limit is 100000/],
])('%s is refused with the cause', (_, input, message) => {
  expect(() => parse(input)).toThrow(message);
});

describe('two areas', () => {
  const withHole = polygon(outline, box(9.2, 47.2, 9.4, 47.4));

  test.each([
    ['apart', polygon(box(11, 47, 12, 48)), false],
    ['sharing a corner', polygon(box(10, 48, 11, 49)), false],
    ['sharing part of a border', polygon(box(10, 47.5, 11, 49)), false],
    ['sharing a border rounded otherwise', polygon(box(9.999999, 47, 11, 48)), false],
    [
      'with a part that fills the hole',
      parts([box(10, 47, 11, 48)], [box(9.2, 47.2, 9.4, 47.4)]),
      false,
    ],
    ['sharing a 75 m strip', polygon(box(9.999, 47, 11, 48)), true],
    ['crossing with no corner inside', polygon(box(8, 47.6, 11, 47.7)), true],
    ['one inside the other', polygon(box(9.6, 47.6, 9.7, 47.7)), true],
    ['the same', withHole, true],
  ])('%s', (_, other, overlap) => {
    expect([areasOverlap(withHole, other), areasOverlap(other, withHole)]).toEqual([
      overlap,
      overlap,
    ]);
  });
});

test('an area needs roads on its map, and swapped axes are named', async () => {
  const map = await mapFrom(writeTinyTown);
  const area = TOWN.area(100, 100, 600, 400);
  expect(await assertAreaOnMap(area, map)).toBe(3);

  const swapped = polygon(area.coordinates[0].map((position) => position.toReversed()));
  await expect(assertAreaOnMap(swapped, map)).rejects.toThrow(/latitude and longitude swapped/);
  for (const empty of [TOWN.area(50, 50, 200, 200), polygon(box(2, 48, 3, 49))]) {
    await expect(assertAreaOnMap(empty, map)).rejects.toThrow(
      /no roads.*map covers longitude 9.50/,
    );
  }
});
