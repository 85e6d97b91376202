import { least } from 'd3-array';
import { compassOfAll } from './compass.js';
import { COST } from './costs.js';
import { costByEnding, costByLetters, costByWords } from './matching.js';
import { SortedKeys } from './sortedKeys.js';
import { wordsOfName } from './tokens.js';
import { inLatin, spellOut, wordsOf } from './words.js';

// A name's words are ticked off in the bits of one integer.
const MAX_NAME_WORDS = 30;
const NO_HIT = 255;

/** Finds things by their names. A thing has a `label`, and may have `aliases` and `keywords`. */
export class NameIndex {
  #vocabulary;
  #names = [];
  #withWord = [];
  #besideWord = [];
  #wordCounts;
  #spots;
  #sorted;
  // A query tries many stretches of its words, and each word is looked up only once.
  #hits = new WeakMap();
  #hitsAlone = new WeakMap();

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
        cost: [label, latin, spellOut(label)].includes(spelling) ? 0 : COST.otherName,
      };
      const id = this.#names.push(name) - 1;
      for (const word of name.words) (this.#withWord[word] ??= []).push(id);
      for (const word of surroundingIds) (this.#besideWord[word] ??= []).push(id);
    }
  }

  /** Call it once all is added. */
  finish() {
    this.#sorted = new SortedKeys(this.#names);
    this.#spots = Float32Array.from(
      this.#names.flatMap(({ thing }) => [thing.lat, thing.lng, thing.prominent ? 1 : 0]),
    );
    this.#wordCounts = Uint8Array.from(this.#names, ({ words }) => words.length);
  }

  /** The `ids` of the names that have a typed word, and the least it `costs` in each, by id. */
  #hitsOf({ ids: words, costs: wordCosts }, isAlone) {
    const known = isAlone ? this.#hitsAlone : this.#hits;
    if (known.has(wordCosts)) return known.get(wordCosts);
    const costs = new Uint8Array(this.#names.length).fill(NO_HIT);
    const ids = [];
    const mark = (list = [], cost) => {
      const hundredths = Math.floor(100 * cost);
      for (const id of list) {
        if (costs[id] === NO_HIT) ids.push(id);
        if (hundredths < costs[id]) costs[id] = hundredths;
      }
    };
    for (const word of words) {
      mark(this.#withWord[word], wordCosts[word]);
      // One word at least must be in the name itself.
      if (!isAlone) mark(this.#besideWord[word], wordCosts[word] + COST.surroundings);
    }
    known.set(wordCosts, { ids, costs });
    return { ids, costs };
  }

  /** Most names are ruled out by these few numbers, without a look at their words. */
  #matchByWords(phrase, budget, offer, handicapAt) {
    const { terms } = phrase;
    const required = terms.filter(({ optional }) => !optional);
    const hits = (required.length > 0 ? required : terms).map((term) =>
      this.#hitsOf(term, terms.length === 1),
    );
    const [names, wordCounts, spots] = [this.#names, this.#wordCounts, this.#spots];
    let limit = budget();
    for (const id of least(hits, ({ ids }) => ids.length).ids) {
      let hundredths = 0;
      for (let i = 0; i < hits.length; i++) hundredths += hits[i].costs[id];
      const untyped = Math.min(wordCounts[id] - terms.length, 4);
      const atLeast =
        hundredths / 100 + (untyped > 0 ? COST.onlyTheStart + untyped * COST.untypedWord : 0);
      if (hundredths >= NO_HIT || atLeast >= limit) continue;
      const handicap = handicapAt?.(spots[3 * id], spots[3 * id + 1], spots[3 * id + 2]) ?? 0;
      if (atLeast + handicap >= limit) continue;
      offer(names[id], costByWords(phrase, names[id], limit - handicap));
      limit = budget();
    }
  }

  #matchByLetters(phrase, budget, offer) {
    const { key, terms, endsInNumber } = phrase;
    if (key.length < 3 || budget() <= COST.spacing) return;
    const mustBeWhole = (cost) =>
      endsInNumber || key.length < 5 || budget() <= cost + COST.unfinishedWord + COST.onlyTheStart;
    const visit = (name) => offer(name, costByLetters(phrase, name, budget()));
    this.#sorted.visit(key, mustBeWhole(COST.spacing), visit);
    if (budget() <= COST.typo) return;
    this.#sorted.visitTypos(key, mustBeWhole(COST.typo), visit);
    for (const ending of terms.length === 1 ? [1, 2, 3] : []) {
      this.#sorted.visit(key.slice(0, -ending), true, (name) =>
        offer(name, costByEnding(phrase, name)),
      );
    }
  }

  /**
   * Calls `visit(thing, cost, name)` for the names that match a phrase, some more than once.
   * `budget()` is the cost from which a match is of no use, and `handicapAt` is a `Ranking`'s.
   */
  match(phrase, budget, visit, handicapAt) {
    const offer = (name, cost) => cost < budget() && visit(name.thing, cost + name.cost, name);
    this.#matchByWords(phrase, budget, offer, handicapAt);
    this.#matchByLetters(phrase, budget, offer);
  }
}
