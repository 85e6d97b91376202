import { setImmediate } from 'node:timers/promises';
import { localityFinder } from './describe.js';
import { sortHouses } from './houseNumbers.js';
import { Kinds } from './kinds.js';
import { NameIndex } from './nameIndex.js';
import { completeOlderPlaces } from './olderMaps.js';
import { regionKeys } from './regions.js';
import { groupBy } from './streets.js';
import { putsNumbersFirst } from './tags.js';
import { Towns } from './towns.js';
import { Vocabulary } from './vocabulary.js';
import { keyOf } from './words.js';

const ITEMS_PER_TURN = 300;

/** Takes a break now and then, so that a server keeps answering while a map loads. */
async function inTurns(items, work) {
  for (const [i, item] of items.entries()) {
    if (i % ITEMS_PER_TURN === 0) await setImmediate();
    work(item);
  }
}

/** One entry a name, with its `stretches`, which may be in different towns, and all its houses. */
async function streetsByName(places, houses) {
  const streets = new Map();
  const streetNamed = (label) => {
    const key = keyOf(label);
    if (!streets.has(key)) streets.set(key, { label, aliases: [], stretches: [], houses: [] });
    return streets.get(key);
  };
  for (const stretch of places.filter(({ lines }) => lines)) {
    const street = streetNamed(stretch.label);
    street.stretches.push(stretch);
    street.aliases.push(...(stretch.aliases ?? []));
  }
  for (const [name, itsHouses] of groupBy(houses, ({ street }) => street)) {
    const street = streetNamed(name);
    street.houses = street.houses.concat(itsHouses);
  }
  const all = [...streets.values()];
  await inTurns(all, (street) => {
    street.hasHouses = street.houses.length > 0;
    street.houses = sortHouses(street.houses);
  });
  return all;
}

/** All that a search needs to know of a map. Houses are found through their streets. */
export async function indexPlaces(stored, roadIndex) {
  const places = completeOlderPlaces(stored, roadIndex);
  const houses = places.filter(({ kind }) => kind === 'address');
  const vocabulary = new Vocabulary();
  const [placeNames, streetNames] = [new NameIndex(vocabulary), new NameIndex(vocabulary)];
  // Some houses have a name where their number should be.
  const named = places.filter(({ number = '', unnamed }) => !unnamed && !/^\d/.test(number));
  await inTurns(named, (place) => placeNames.add(place));
  const streets = await streetsByName(places, houses);
  await inTurns(streets, (street) => streetNames.add(street));
  placeNames.finish();
  streetNames.finish();
  regionKeys();

  const localityOf = localityFinder(places);
  return {
    vocabulary,
    placeNames,
    streetNames,
    kinds: await Kinds.of(places),
    towns: new Towns(places),
    numberFirst: putsNumbersFirst(
      houses.length > 0 ? houses.map(({ street }) => street) : streets.map(({ label }) => label),
    ),
    /** The second line and the keywords for a spot that is not on the map's list. */
    describe({ lat, lng }) {
      const { locality = '', others } = localityOf({ lat, lng });
      return { detail: locality, keywords: others.join(' ') };
    },
  };
}
