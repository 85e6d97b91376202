import { expect, test } from 'vitest';
import { metresBetween } from '../../../common/routeLine.js';
import { TOWN, writeTinyTown } from '../support/tinyTown.js';
import { useScratch } from './scratch.js';

const { at, corners } = TOWN;
const { mapFrom } = await useScratch();

const map = await mapFrom((file) =>
  writeTinyTown(file, ({ addWay, addNode, addRelation }) => {
    addWay(corners(15_000, -3000, 17_000, -50), { aeroway: 'aerodrome', name: 'Far Field' });
    addWay(corners(15_900, -200, 16_100, -100), { aeroway: 'terminal', building: 'yes' });
    addNode(at(16_050, -100), { entrance: 'main' });
    addNode(at(16_000, -1500), { aeroway: 'terminal', name: 'Cargo Centre' });

    addWay(corners(8010, 1010, 8490, 1490), { amenity: 'hospital', name: 'Saint Luke' });
    addNode(at(8250, 1240), { entrance: 'service' });
    addNode(at(8300, 1300), { entrance: 'yes' });
    addNode(at(8030, 1100), { entrance: 'main' });
    addNode(at(8000, 1250), { entrance: 'main' });

    addNode(at(10_125, 2125), { railway: 'station', name: 'Eastgate' });
    addWay(corners(10_020, 2010, 10_080, 2040), { building: 'train_station' });
    addNode(at(10_050, 2010), { entrance: 'yes' });
    addNode(at(12_125, 2125), { railway: 'station', station: 'subway', name: 'Deepdale' });
    addNode(at(12_010, 2100), { railway: 'subway_entrance' });

    const tunnel = { highway: 'primary', tunnel: 'yes', name: 'Harbour Tunnel' };
    addWay([at(5000, 3040), at(5500, 3040)], tunnel);

    addNode(at(7100, 3020), { amenity: 'cafe', name: 'Nook', 'addr:street': 'Hill Street' });
    const house = addNode(at(9100, 3020), { 'addr:housenumber': '5' });
    addRelation([{ type: 'node', ref: house, role: 'house' }], {
      type: 'associatedStreet',
      name: 'Forest Street',
    });
  }),
);

test.each([
  ['an airport', 'far field', "its passenger terminal's door", at(16_050, -100)],
  ['a hospital', 'saint luke', 'its own main entrance', at(8030, 1100)],
  ['a station', 'eastgate', "its building's door", at(10_050, 2010)],
  ['an underground station', 'deepdale', 'its stairs', at(12_010, 2100)],
])('%s, "%s", is found at %s', async (_, text, __, door) => {
  const [place] = await map.search(text);
  expect(metresBetween(place, door)).toBeLessThan(1);
});

test('a pin is not named after the tunnel beneath it', async () => {
  expect((await map.nameAt(at(5120, 3040))).label).toBe('Forest Street');
});

test.each([
  ['a house', at(602, 517), 'Market Street'],
  ['a place with an address', at(7100, 3020), 'Hill Street'],
  ["a house in its street's relation", at(9100, 3020), 'Forest Street'],
  ['a place without an address', at(2100, 510), null],
  ['a spot between houses', at(625, 515), null],
])('the street of %s', async (_, point, street) => {
  expect(await map.streetOfHouseAt(point)).toBe(street);
});
