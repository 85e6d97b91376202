import { centreOf, elementsOf } from '../osm/shapes.js';
import { houseRunsOf, streetFinder } from './addressTags.js';
import { describePlaces } from './describe.js';
import { moveToEntrances } from './entrances.js';
import { metresApart } from './nearby.js';
import { collectStreets, groupBy } from './streets.js';
import { aliasesOf, categoryOf, isSoughtByKind, putsNumbersFirst } from './tags.js';
import { keyOf, wordsOf } from './words.js';

const SAME_PLACE_METRES = 60;
const SAME_LARGE_PLACE_METRES = 250;

function readElements(extract, streetOf) {
  const places = [];
  const addresses = [];
  for (const element of elementsOf(extract)) {
    const { tags } = element;
    const sort = (tags.name || isSoughtByKind(tags)) && categoryOf(tags);
    const number = tags['addr:housenumber'];
    const street = (sort || number) && streetOf(element);
    const centre = (sort || (number && street)) && centreOf(extract, element);
    if (!centre) continue;

    const site = { ...centre, street, city: tags['addr:city'], postcode: tags['addr:postcode'] };
    if (sort) {
      const label = tags.name ?? tags.brand ?? sort.category;
      const unnamed = !tags.name && !tags.brand;
      places.push({ label, unnamed, aliases: aliasesOf(tags), element, ...sort, ...site });
    }
    if (number && street) {
      for (const one of number.split(/[;,](?=\s*\d)|;/))
        addresses.push({ kind: 'address', number: one.trim(), ...site });
    }
  }
  const numberFirst = putsNumbersFirst(addresses.map(({ street }) => street));
  for (const it of addresses) {
    it.label = numberFirst ? `${it.number} ${it.street}` : `${it.street} ${it.number}`;
  }
  return { places, addresses };
}

/** A square keeps the roads of its name, and a station's building what the station is. */
function absorb(kept, repeat) {
  const lists = repeat.isStop ? [] : ['lines', 'runs', 'types'].filter((list) => repeat[list]);
  for (const list of lists) kept[list] = [...new Set([...(kept[list] ?? []), ...repeat[list]])];
}

/** A shop is often mapped as a point and as a building, and a stop once for each platform. */
function withoutRepeats(places) {
  const precedence = ({ kind, prominent, isStop }) =>
    [kind === 'locality', prominent, kind === 'street', !isStop, true].findIndex(Boolean);
  // A station is often named after its district, or after the shopping centre above it.
  const stationKind = ({ type, types }) =>
    type === 'station' && (types.includes('subway') ? 'subway' : type);
  const isRepeat = (place, kept) => {
    if (place.prominent && stationKind(place) !== stationKind(kept)) return false;
    const large =
      place.isStop ||
      (place.prominent && kept.prominent) ||
      (place.kind === 'street' && kept.kind === 'street');
    return metresApart(place, kept) < (large ? SAME_LARGE_PLACE_METRES : SAME_PLACE_METRES);
  };
  const ranked = places.toSorted((a, b) => precedence(a) - precedence(b));
  return [...groupBy(ranked, ({ label }) => wordsOf(label).join(' ')).values()].flatMap((group) => {
    const kept = [];
    for (const place of group) {
      const original = kept.find((it) => isRepeat(place, it));
      if (original) absorb(original, place);
      else kept.push(place);
    }
    return kept;
  });
}

const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;

function toStored(place) {
  const { kind, label, detail, keywords, city, street, number, types, lines, runs } = place;
  return {
    ...{ kind, label, detail, keywords, city, street, number, types, lines, runs },
    lat: rounded(place.lat),
    lng: rounded(place.lng),
    ...(place.prominent && { prominent: true, type: place.type }),
    ...(place.aliases?.length > 0 && { aliases: place.aliases }),
    ...(place.unnamed && { unnamed: true }),
  };
}

/** Everything that can be searched for. `kind` is locality, place, street or address. */
export function collectPlaces(extract, roads, roadIndex) {
  const streetOf = streetFinder(extract);
  const { places, addresses } = readElements(extract, streetOf);
  moveToEntrances(places, extract, roadIndex);
  const streets = collectStreets(roads, addresses, [...houseRunsOf(extract, streetOf)]);
  const all = [...withoutRepeats([...places, ...streets]), ...withoutRepeats(addresses)].filter(
    ({ label }) => keyOf(label),
  );
  describePlaces(all, roadIndex);
  return all.map(toStored);
}
