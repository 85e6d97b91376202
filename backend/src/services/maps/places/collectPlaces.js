import { centreOf, elementsOf } from '../osm/shapes.js';
import { describePlaces } from './describe.js';
import { metresApart } from './nearby.js';
import { collectStreets, groupBy } from './streets.js';
import { aliasesOf, categoryOf, putsNumberFirst } from './tags.js';
import { keyOf, wordsOf } from './words.js';

const SAME_PLACE_METRES = 60;
const SAME_LARGE_PLACE_METRES = 250;
const ROAD_METRES = 400;
const GROUNDS_METRES = 3000;

function readElements(extract) {
  const places = [];
  const addresses = [];
  for (const element of elementsOf(extract)) {
    const { tags } = element;
    const sort = tags.name && categoryOf(tags);
    const number = tags['addr:housenumber'];
    const street = tags['addr:street'] ?? tags['addr:place'];
    const centre = (sort || (number && street)) && centreOf(extract, element);
    if (!centre) continue;

    const site = { ...centre, street, city: tags['addr:city'], postcode: tags['addr:postcode'] };
    if (sort) {
      const isArea = element.type !== 'node';
      places.push({ label: tags.name, aliases: aliasesOf(tags), isArea, ...sort, ...site });
    }
    if (number && street) {
      for (const one of number.split(';'))
        addresses.push({ kind: 'address', number: one.trim(), ...site });
    }
  }
  // By the whole map's custom, since a name such as "Broadway" does not give its language away.
  const numberFirst =
    addresses.filter((it) => putsNumberFirst(it.street)).length > addresses.length / 2;
  for (const it of addresses) {
    it.label = numberFirst ? `${it.number} ${it.street}` : `${it.street} ${it.number}`;
  }
  return { places, addresses };
}

/** The middle of an airport or a forest is no place to drive to; its terminal or its road is. */
function moveToEntrances(places, roadIndex) {
  const terminals = places.filter(({ type }) => type === 'terminal');
  for (const place of places.filter(({ isArea, type }) => isArea || type === 'aerodrome')) {
    const inGrounds = (it) => metresApart(place, it) < GROUNDS_METRES;
    const terminal = place.type === 'aerodrome' && terminals.find(inGrounds);
    const road = roadIndex.nearest(place, GROUNDS_METRES, () => true);
    const entrance = terminal || (road && metresApart(place, road) > ROAD_METRES && road);
    if (entrance) Object.assign(place, { lat: entrance.lat, lng: entrance.lng });
  }
}

/** A shop is often mapped as a point and as a building, and a stop once for each platform. */
function withoutRepeats(places) {
  const precedence = ({ kind, prominent, isStop }) =>
    [kind === 'locality', prominent, kind === 'street', !isStop, true].findIndex(Boolean);
  const isRepeat = (place, kept) => {
    const large =
      place.isStop ||
      (place.prominent && kept.prominent) ||
      (place.kind === 'street' && kept.kind === 'street');
    return metresApart(place, kept) < (large ? SAME_LARGE_PLACE_METRES : SAME_PLACE_METRES);
  };
  const ranked = places.toSorted((a, b) => precedence(a) - precedence(b));
  return [...groupBy(ranked, ({ label }) => wordsOf(label).join(' ')).values()].flatMap((group) => {
    const kept = [];
    for (const place of group) if (!kept.some((it) => isRepeat(place, it))) kept.push(place);
    return kept;
  });
}

const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;

const toStored = ({
  kind,
  type,
  label,
  detail,
  keywords,
  aliases,
  prominent,
  lat,
  lng,
  ...place
}) => ({
  kind,
  label,
  detail,
  keywords,
  city: place.city,
  lat: rounded(lat),
  lng: rounded(lng),
  ...(prominent && { prominent, type }),
  ...(aliases?.length > 0 && { aliases }),
  ...(kind === 'address' && { number: place.number, street: place.street }),
});

/** Everything that can be searched for. `kind` is locality, place, street or address. */
export function collectPlaces(extract, roads, roadIndex) {
  const { places, addresses } = readElements(extract);
  moveToEntrances(places, roadIndex);
  const all = [
    ...withoutRepeats([...places, ...collectStreets(roads, addresses)]),
    ...withoutRepeats(addresses),
  ].filter(({ label }) => keyOf(label));
  describePlaces(all, roadIndex);
  return all.map(toStored);
}
