import { groupBy } from './streets.js';
import { inLatin, keyOf, leftAfterTypo, spellOut, wordsOf } from './words.js';

// Many places share a second line, and each is compared with every town that is typed.
const spacedTexts = new Map();
function spaced(text = '') {
  if (!spacedTexts.has(text)) spacedTexts.set(text, ` ${wordsOf(text).join(' ')} `);
  return spacedTexts.get(text);
}

/** Whether a text, such as a place's second line, has a town's name or a postcode in it. */
export const mentions = (text, { words }) => spaced(text).includes(words);

/** The towns, districts and postcodes of a map, by what people may type for them. */
export class Towns {
  #byKey = new Map();
  #postcodes = new Map();

  constructor(places) {
    const addressed = groupBy(
      places.filter(({ city }) => city && !/^\d+$/.test(city)),
      ({ city }) => city,
    );
    for (const { label, aliases = [], lat, lng } of places.filter((it) => it.kind === 'locality')) {
      this.#add({ label, lat, lng, isPostal: addressed.has(label) }, aliases);
    }
    for (const [label, houses] of addressed) {
      const { lat, lng } = houses[houses.length >> 1];
      const isKnown = this.#byKey.get(keyOf(label))?.some((town) => town.label === label);
      if (!isKnown) this.#add({ label, lat, lng, isPostal: true }, []);
    }
    for (const detail of new Set(places.map((it) => it.kind === 'address' && it.detail))) {
      const postcode = postcodeIn(detail || '');
      if (postcode) this.#postcodes.set(keyOf(postcode), { words: spaced(postcode) });
    }
  }

  #add(town, aliases) {
    town.words = spaced(town.label);
    const names = [town.label, spellOut(town.label), inLatin(town.label), ...aliases];
    for (const key of new Set(names.map(keyOf))) {
      this.#byKey.set(key, [...(this.#byKey.get(key) ?? []), town]);
    }
  }

  /** The towns of that name, forgiving a typo and, if it is `unfinished`, a missing end. */
  named(key, { unfinished = false } = {}) {
    if (this.#byKey.has(key)) return this.#byKey.get(key);
    if (key.length < 3 || /\d/.test(key)) return [];
    const towns = [];
    for (const [name, named] of this.#byKey) {
      const isTypo = key.length >= 6 && key[0] === name[0] && leftAfterTypo(key, name) === 0;
      if (isTypo || (unfinished && name.startsWith(key))) towns.push(...named);
    }
    return towns;
  }

  postcode(key) {
    return this.#postcodes.get(key);
  }
}

/** A house's second line starts with its postcode, if the map has one. */
export const postcodeIn = (detail) =>
  /^[A-Z]{0,4} ?\d[\dA-Z-]*( [\dA-Z]{2,3})?(?= |$)/.exec(detail)?.[0];
