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
  const namesBesideWord = [];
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
      for (const id of surroundings) (namesBesideWord[id] ??= []).push(names.length);
      names.push(name);
    }
  }
  const vocabulary = [...wordIds.keys()];
  return {
    names,
    namesWithWord,
    namesBesideWord,
    vocabulary,
    wordIds,
    wordBits: Int32Array.from(vocabulary, letterBits),
    startBits: Int32Array.from(names, ({ key }) => letterBits(key.slice(0, START_LETTERS + 1))),
    needsNumber: Uint8Array.from(names, ({ numberAt }) => numberAt >= 0),
  };
}

function forEachMatch(namesByWord, { costs }, visit) {
  for (let word = 0; word < costs.length; word++) {
    if (costs[word] < Infinity) namesByWord[word]?.forEach(visit);
  }
}

/** The names worth scoring: those that have the typed words, or start much like the text. */
export function candidatesFor(index, { terms, key, digits }) {
  const { names, namesWithWord, namesBesideWord, startBits, needsNumber } = index;
  const inName = new Uint8Array(names.length);
  const termsFound = new Uint8Array(names.length);
  for (const term of terms) forEachMatch(namesWithWord, term, (id) => (inName[id] = 1));
  const required = terms.filter(({ ofNumber }) => !ofNumber);
  required.forEach((term, earlier) => {
    const tick = (id) => termsFound[id] === earlier && termsFound[id]++;
    forEachMatch(namesWithWord, term, tick);
    forEachMatch(namesBesideWord, term, tick);
  });

  const bits = letterBits(key.slice(0, START_LETTERS));
  const candidates = [];
  for (let id = 0; id < names.length; id++) {
    // Without a number, a street's houses would crowd out everything else.
    if (needsNumber[id] && !digits) continue;
    const hasWords = inName[id] && termsFound[id] === required.length;
    if (hasWords || (key.length >= 3 && couldBeTypo(bits, startBits[id])))
      candidates.push(names[id]);
  }
  return candidates;
}
