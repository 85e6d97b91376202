import { OFTEN_UNMAPPED } from './abbreviations.js';
import { compassOfAll } from './compass.js';
import { COST } from './costs.js';
import { keyOfTokens, tokensOf } from './tokens.js';
import { isNumber } from './words.js';

// As many as fit in the longest search.
const MAX_TOKENS = 100;
export const MAX_STREET_WORDS = 7;
// A street that matches worse than this has more than a typo wrong with it.
const STREET_BUDGET = 0.8;

/** What was typed, and what each stretch of its words may name on one map. */
export class Query {
  #readings = [];
  #streets = new Map();

  constructor(text, index, near) {
    Object.assign(this, { text, index, near, tokens: tokensOf(text).slice(0, MAX_TOKENS) });
  }

  #termOf(token) {
    const at = this.tokens.indexOf(token);
    this.#readings[at] ??= this.index.vocabulary.readingsOf(token, at === this.tokens.length - 1);
    return this.#readings[at];
  }

  /** Some of the tokens, ready to be compared with names. */
  phraseOf(tokens) {
    const key = keyOfTokens(tokens);
    const terms = tokens.map((token, i) => {
      // The "e" of the Dutch "2e", or an ordinal's ending half typed.
      const endsNumber =
        token.word.length === 1 && !token.before && isNumber(tokens[i - 1]?.word ?? '');
      const optional = endsNumber || OFTEN_UNMAPPED.has(token.word);
      const { ids, costs } = this.#termOf(token);
      return { ids, costs, optional, at: i, length: token.word.length };
    });
    return {
      // Long words first: they rule most names out, and get first pick of a name's words.
      terms: terms.sort((a, b) => b.length - a.length),
      key,
      digits: key.replace(/\D/g, ''),
      endsInNumber: /\d$/.test(key),
      compass: compassOfAll(tokens.map(({ word }) => word)),
    };
  }

  /** The streets that the tokens from `from` up to `to` may name, as `{street, cost}`, best first. */
  streetsAt(from, to) {
    const id = from * MAX_TOKENS + to;
    if (!this.#streets.has(id)) this.#streets.set(id, this.#matchStreets(from, to));
    return this.#streets.get(id);
  }

  #matchStreets(from, to) {
    const tokens = this.tokens.slice(from, to);
    const found = new Map();
    let budget = STREET_BUDGET;
    const visit = (street, cost, { compass }) => {
      budget = Math.min(budget, cost + COST.typo + COST.onlyTheStart);
      if (!(found.get(street)?.cost <= cost)) found.set(street, { street, cost, compass });
    };
    this.index.streetNames.match(this.phraseOf(tokens), () => budget, visit);
    return [...found.values()].sort((a, b) => a.cost - b.cost);
  }
}
