import { least } from 'd3-array';
import { compassOfAll } from './compass.js';
import { costByEnding, costByLetters, costByWords } from './matching.js';
import { wordsOfName } from './tokens.js';
import { couldBeTypo, inLatin, letterBits, spellOut, wordsOf } from './words.js';

// A name's words are ticked off in the bits of one integer.
const MAX_NAME_WORDS = 30;
const START_LETTERS = 6;

/** Finds things by their names. A thing has a `label`, and may have `aliases` and `keywords`. */
export class NameIndex {
  #vocabulary;
  #names = [];
  #withWord = [];
  #besideWord = [];
  #startBits = [];
  #allBits = [];

  constructor(vocabulary) {
    this.#vocabulary = vocabulary;
  }

  add(thing) {
    const { label, aliases = [], keywords = '' } = thing;
    const idOf = (word) => this.#vocabulary.idOf(word);
    const surroundings = [...new Set([keywords, inLatin(keywords)])].flatMap(wordsOf);
    const surroundingIds = [...new Set(surroundings)].map(idOf);
    const spellings = new Set([label, ...aliases].flatMap((name) => [name, spellOut(name)]));
    const latin = inLatin(label);

    for (const spelling of spellings.add(latin)) {
      const words = wordsOfName(spelling).slice(0, MAX_NAME_WORDS);
      if (spelling === latin && latin !== label) {
        for (const word of words) this.#vocabulary.addSound(word);
      }
      const key = words.join('');
      const name = {
        thing,
        key,
        words: words.map(idOf),
        surroundings: surroundingIds,
        compass: compassOfAll(words),
      };
      const id = this.#names.push(name) - 1;
      for (const word of name.words) (this.#withWord[word] ??= []).push(id);
      for (const word of surroundingIds) (this.#besideWord[word] ??= []).push(id);
      this.#startBits.push(letterBits(key.slice(0, START_LETTERS + 1)));
      this.#allBits.push(letterBits(key));
    }
  }

  /** Lists of names, among which is every name that has all the typed words. The shortest will do. */
  #listsToRead(terms) {
    const listsOf = ({ ids }, byWord) => ids.map((word) => byWord[word]).filter(Boolean);
    const withAnyWord = terms.flatMap((term) => listsOf(term, this.#withWord));
    const withOneWord = terms
      .filter(({ optional }) => !optional)
      .map((term) => [...listsOf(term, this.#withWord), ...listsOf(term, this.#besideWord)]);
    const sizeOf = (lists) => lists.reduce((size, list) => size + list.length, 0);
    return least([withAnyWord, ...withOneWord], sizeOf);
  }

  /**
   * Calls `visit(thing, cost, name)` for the names that match a phrase, some more than once.
   * `budget()` is the cost from which a match is of no use.
   */
  match(phrase, budget, visit) {
    const names = this.#names;
    const offer = (name, cost) => cost < budget() && visit(name.thing, cost, name);

    const seen = new Uint8Array(names.length);
    for (const list of this.#listsToRead(phrase.terms)) {
      for (const id of list) {
        if (seen[id]) continue;
        seen[id] = 1;
        offer(names[id], costByWords(phrase, names[id], budget()));
      }
    }

    const { key, terms } = phrase;
    if (key.length < 3) return;
    const [startBits, allBits] = [this.#startBits, this.#allBits];
    const [start, all] = [letterBits(key.slice(0, START_LETTERS)), letterBits(key)];
    for (let id = 0; id < names.length; id++) {
      if (!couldBeTypo(start, startBits[id])) continue;
      const name = names[id];
      if (couldBeTypo(all, allBits[id])) offer(name, costByLetters(phrase, name, budget()));
      if (terms.length === 1) offer(name, costByEnding(phrase, name));
    }
  }
}
