import { setImmediate } from 'node:timers/promises';
import { wordsOfName } from './abbreviations.js';
import { couldBeTypo, isNumber, letterBits, spellOut, wordsOf } from './words.js';

// A name's words are ticked off in the bits of one integer.
const MAX_NAME_WORDS = 30;
const PLACES_PER_TURN = 500;
const START_LETTERS = 6;

function spellingsOf({ label, aliases = [], number, street }) {
  const names = number ? [`${number} ${street}`, `${street} ${number}`] : [label, ...aliases];
  return new Set([...names, ...names.map(spellOut)]);
}

/** Takes a break now and then, so that a server keeps answering while a map loads. */
export async function indexPlaces(places) {
  const wordIds = new Map();
  const idOf = (word) => wordIds.get(word) ?? wordIds.set(word, wordIds.size).size - 1;
  const names = [];
  const namesWithWord = [];
  for (const [i, place] of places.entries()) {
    if (i % PLACES_PER_TURN === 0) await setImmediate();
    const surroundings = [...new Set(wordsOf(place.keywords))].map(idOf);
    const houseNumber = place.number && wordsOf(place.number).find(isNumber);
    for (const spelling of spellingsOf(place)) {
      const words = wordsOfName(spelling).slice(0, MAX_NAME_WORDS);
      const name = {
        place,
        key: words.join(''),
        words: words.map(idOf),
        surroundings,
        numberAt: words.indexOf(houseNumber),
        isStreet: place.kind === 'street',
        prominent: Boolean(place.prominent),
      };
      for (const id of name.words) (namesWithWord[id] ??= []).push(names.length);
      names.push(name);
    }
  }
  const vocabulary = [...wordIds.keys()];
  return {
    names,
    namesWithWord,
    vocabulary,
    wordIds,
    wordBits: Int32Array.from(vocabulary, letterBits),
    startBits: Int32Array.from(names, ({ key }) => letterBits(key.slice(0, START_LETTERS + 1))),
    needsNumber: Uint8Array.from(names, ({ numberAt }) => numberAt >= 0),
  };
}

/** The names worth scoring: those that have one of the typed words, or start much like the text. */
export function candidatesFor(
  { names, namesWithWord, startBits, needsNumber },
  { terms, key, digits },
) {
  const hasWord = new Uint8Array(names.length);
  for (const { costs } of terms) {
    for (let word = 0; word < costs.length; word++) {
      if (costs[word] < Infinity) for (const id of namesWithWord[word] ?? []) hasWord[id] = 1;
    }
  }
  const bits = letterBits(key.slice(0, START_LETTERS));
  return names.filter(
    (_, id) =>
      // Without a number, a street's houses would crowd out everything else.
      (digits || !needsNumber[id]) &&
      (hasWord[id] || (key.length >= 3 && couldBeTypo(bits, startBits[id]))),
  );
}
