import { writeFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { areaBounds, areaContains } from '../../src/services/coops/area.js';
import { resolveArea } from '../../src/services/coops/areaOption.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { newPath } = await useScratch();
const { at, corners } = TOWN;

describe('a file', () => {
  async function read(contents, suffix = '.kml') {
    const file = newPath(suffix);
    await writeFile(file, contents);
    return (await resolveArea(file)).area;
  }
  const OUTLINE = '9,47,0 10,47,0 10,48,0 9,48,0 9,47,0';
  const ring = (side, positions) =>
    `<${side}BoundaryIs><LinearRing><coordinates>${positions}</coordinates></LinearRing></${side}BoundaryIs>`;
  const polygon = (positions = OUTLINE, more = '') =>
    `<Polygon>${ring('outer', positions)}${more}</Polygon>`;
  const mark = (shape) => `<Placemark><name><![CDATA[A & B]]></name>${shape}</Placemark>`;
  const kml = (...items) =>
    `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2">` +
    `<Document><Folder>${items.join('\n')}</Folder></Document></kml>`;
  const zip = (name, text) => zipSync({ [name]: strToU8(text), 'images/icon.png': strToU8('-') });
  const plain = kml(mark(polygon()));
  const picture =
    '<GroundOverlay><LatLonBox><north>2</north><south>1</south><east>2</east><west>1</west></LatLonBox></GroundOverlay>';

  test.each([
    ['KML', plain],
    [
      'KML with a position a line',
      kml(mark(polygon(`\r\n\t${OUTLINE.replaceAll(' ', '\r\n\t')}`))),
    ],
    ['KML with spaces after commas', kml(mark(polygon(OUTLINE.replaceAll(',', ', '))))],
    ['KML with a byte-order mark', `\ufeff${plain}`],
    [
      'KML with a pin and a picture',
      kml(mark('<Point><coordinates>1,2,0</coordinates></Point>'), picture, mark(polygon())),
    ],
    ['KMZ', zip('doc.kml', plain)],
  ])('is read as %s', async (_, contents) => {
    const outline = OUTLINE.split(' ').map((it) => it.split(',', 2).map(Number));
    expect(await read(contents)).toEqual({ type: 'Polygon', coordinates: [outline] });
  });

  test('keeps the holes and parts of its KML', async () => {
    const holed = polygon(OUTLINE, ring('inner', '9.2,47.2 9.4,47.2 9.4,47.4 9.2,47.4'));
    const island = polygon('11,47 12,47 12,48');
    const area = await read(kml(mark(`<MultiGeometry>${holed}${island}</MultiGeometry>`)));
    const served = [9.1, 9.3, 11.9].map((lng) => areaContains(area, { lat: 47.3, lng }));
    expect(served).toEqual([true, false, true]);
  });

  const SHAPEFILE = /is a shapefile.*mapshaper.org.*export as GeoJSON/;
  test.each([
    ['KML cut short', kml(mark(polygon()), mark(polygon())).slice(0, -150), /cut short/],
    ['KML with decimal commas', kml(mark(polygon('9,5,47,1 10,47 10,48'))), /at “9,5,47,1”/],
    [
      'a path',
      kml(mark(`<LineString><coordinates>${OUTLINE}</coordinates></LineString>`)),
      /a line/,
    ],
    ['a link', kml('<NetworkLink><Link><href>map</href></Link></NetworkLink>'), /only a link/],
    ['GPX', '<gpx version="1.1"/>', /“gpx”, not KML/],
    ['a KMZ cut short', zip('doc.kml', plain).subarray(0, 99), /zip archive that is cut short/],
    ['a shapefile', Buffer.from([0, 0, 0x27, 0x0a, 0, 0]), SHAPEFILE],
    ['a shapefile’s projection', 'GEOGCS["GCS_WGS_1984"]', SHAPEFILE],
    ['a zipped shapefile', zip('towns/TOWNS.SHP', '-'), SHAPEFILE],
    ['a GeoPackage', 'SQLite format 3\0', /is a GeoPackage.*QGIS.*EPSG:4326/],
  ])('is refused with advice as %s', async (_, contents, message) => {
    await expect(read(contents)).rejects.toThrow(message);
  });
});

describe('a name', async () => {
  const map = newPath('.osm.pbf');
  await writeTinyTown(map, ({ addWay, addRelation, ways }) => {
    const member = (role, points) => ({ type: 'way', role, ref: addWay(points) });
    const halves = (ring) => [member('outer', ring.slice(0, 3)), member('outer', ring.slice(2))];
    const add = (name, level, members, more) =>
      addRelation(members, { boundary: 'administrative', name, admin_level: level, ...more });
    const hole = member('inner', corners(1000, 1000, 2000, 2000));
    add('Mühlbach', '8', [...halves(corners(0, 0, 4000, 4000)), hole], { 'name:en': 'Millbrook' });
    add('Biel/Bienne', '8', halves(corners(4000, 0, 6000, 4000)));
    add('Sankt Peter', '8', halves(corners(6000, 0, 8000, 4000)));
    add('Sankt Peter', '6', halves(corners(6000, 0, 16_000, 4000)));
    addWay(corners(17_000, 0, 18_000, 1000), { place: 'island', name: 'Holm' });
    add('Borderland', '4', halves(corners(-9000, 0, 0, 4000)));
    ways.pop();
  });
  const named = (name) => resolveArea(name, map);

  test.each(['Mühlbach', ' MUHLBACH ', 'millbrook', 'relation/1'])(
    '“%s” is found',
    async (name) => {
      const { area, description } = await named(name);
      expect(description).toBe('Mühlbach, 15 km² around 47.118, 9.526');
      expect([500, 1500].map((metres) => areaContains(area, at(metres, metres)))).toEqual([
        true,
        false,
      ]);
    },
  );

  test.each([
    ['Biel/Bienne', 4000],
    ['Bienne', 4000],
    ['Holm', 17_000],
    ['relation/4', 6000],
  ])('“%s” starts %d m east', async (name, west) => {
    expect(areaBounds((await named(name)).area)[0]).toBe(at(west, 0).lng);
  });

  test.each([
    [
      'Sankt Peter',
      /2 boundaries.*\n.*--area relation\/3 .*level 8, 8.0 km².*\n.*relation\/4 .*40 km²/,
    ],
    ['Mulbach', /neither a file nor a boundary.*similar:\n {2}Mühlbach$/],
    ['Atlantis', /It has these:\n {2}Biel\/Bienne\n {2}Borderland\n {2}Holm\n/],
    ['Borderland', /runs past the edge of the extract/],
    ['holm.kml', /holm.kml does not exist/],
  ])('“%s” is refused with what to do', async (name, message) => {
    await expect(named(name)).rejects.toThrow(message);
  });

  test('needs a map', async () => {
    await expect(resolveArea('Holm')).rejects.toThrow(/add --map/);
  });
});
