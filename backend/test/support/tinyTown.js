import CheapRuler from 'cheap-ruler';
import { createDraft } from '../../src/services/maps/osm/draft.js';
import { writePbf } from '../../src/services/maps/osm/writePbf.js';

const SOUTH_WEST = [9.5, 47.1];
const ruler = new CheapRuler(SOUTH_WEST[1], 'meters');
const round = (degrees) => Number(degrees.toFixed(7));

function at(east, north) {
  const [lng, lat] = ruler.offset(SOUTH_WEST, east, north);
  return { lat: round(lat), lng: round(lng) };
}

const corners = (west, south, east, north) => [
  at(west, south),
  at(east, south),
  at(east, north),
  at(west, north),
  at(west, south),
];

const area = (...sides) => ({
  type: 'Polygon',
  coordinates: [corners(...sides).map(({ lat, lng }) => [lng, lat])],
});

// From south to north. The avenues that cross them are numbered from the west, starting at 1.
const STREETS = (
  'Harbour Mill Market Church Station School Garden Bridge Castle ' +
  'Meadow Orchard River Forest Hill Quarry Summit Border'
)
  .split(' ')
  .map((name) => `${name} Street`);

/** A grid of two-way streets. Positions are metres east and north of its south-west corner. */
export const TOWN = {
  block: 250,
  width: 20_000,
  height: 4000,
  at,
  corners,
  area,
  places: [
    { label: 'Central Station', ...at(1000, 1010), tags: { railway: 'station' } },
    { label: 'Town Hall', ...at(3000, 1010), tags: { amenity: 'townhall' } },
    { label: 'General Hospital', ...at(6000, 1010), tags: { amenity: 'hospital' } },
    { label: 'Café Zoë', ...at(2100, 510), tags: { amenity: 'cafe' } },
    { label: 'Airport', ...at(19_000, 3010), tags: { aeroway: 'aerodrome' } },
  ],
};

const everyBlock = (metres) =>
  Array.from({ length: metres / TOWN.block + 1 }, (_, i) => i * TOWN.block);

/** `extend(draft)` may add to the town before it is written. */
export function writeTinyTown(file, extend = () => {}) {
  const draft = createDraft();
  const [easts, norths] = [everyBlock(TOWN.width), everyBlock(TOWN.height)];
  const addRoad = (name, points) =>
    draft.addWay(points, { highway: 'residential', maxspeed: '30', name });

  norths.forEach((north, i) =>
    addRoad(
      STREETS[i],
      easts.map((east) => at(east, north)),
    ),
  );
  easts.forEach((east, i) =>
    addRoad(
      `Avenue ${i + 1}`,
      norths.map((north) => at(east, north)),
    ),
  );
  for (const { label, tags, ...point } of TOWN.places)
    draft.addNode(point, { name: label, ...tags });
  for (let number = 1; number <= 20; number++) {
    const tags = { 'addr:housenumber': `${number}`, 'addr:street': 'Market Street' };
    draft.addNode(at(number * 50, 515), tags);
  }
  extend(draft);
  return writePbf(file, draft);
}
