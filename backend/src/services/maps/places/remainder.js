// Sorts the words around a name or an address into those that say where in the world it is, and a
// note for the driver. A word that is not understood goes into the note.
import { COST } from './costs.js';
import { metresApart } from './nearby.js';
import { regionKeys } from './regions.js';
import { keyOfTokens } from './tokens.js';
import { mentions, postcodeIn } from './towns.js';
import { isNumber, wordSet } from './words.js';

const MAX_TOWN_WORDS = 4;
const NEXT_DOOR_METRES = 2500;

/** Words that are followed by the number or letter of a flat, a floor or a staircase. */
export const FLAT_WORDS = wordSet(
  `apt apartment appt apto app flat unit suite ste room rm floor bldg lot lgh lägenhet leil leilighet
  vån uppg oppgang as asunto bst rappu whg wohnung top tür stiege stock etage étage bât esc escalera
  piso puerta planta andar int interno scala piano bus m lok кв квартира подъезд этаж оф офис`,
);
/** Words that follow such a number: "3 tr", "2. OG", "4. th". */
const FLOOR_WORDS = wordSet('floor fl tr vån sal tv th mf og eg dg stock etage étage etg krs piso andar izq dcha esq dto'); // prettier-ignore
const BEFORE_TOWN = wordSet('in i à en г город');

// The longest forms first: US, Portuguese, Polish, Swedish, Dutch, British, Canadian and Maltese.
const POSTCODE =
  /^(?:[a-z]{1,2}-)?(?:\d{5}-\d{3,4}|\d{4}-\d{3}|\d{2}-\d{3}|\d{3} \d{2}|\d{4} ?[a-z]{2}|\d{4,7}|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{3} ?\d{4})(?![\p{L}\d])/iu;

/** How many tokens from `at` look like a postcode. */
export function postcodeLengthAt({ text, tokens }, at) {
  const { start } = tokens[at];
  const [postcode] = POSTCODE.exec(text.slice(start)) ?? [];
  return postcode ? tokens.slice(at).filter(({ end }) => end <= start + postcode.length).length : 0;
}

const POSTAL = ['postcode', 'town', 'region'];

export class Remainder {
  towns = [];
  postcodes = [];

  /** The tokens from `from` up to `to` are the name or the address itself, but for a stretch. */
  constructor(query, from, to, { except = [0, 0] } = {}) {
    Object.assign(this, { query, tokens: query.tokens, from, to });
    this.roles = this.tokens.map((_, at) => (at >= from && at < to ? 'name' : undefined));
    this.roles.fill(undefined, ...except);
    this.#markFlats();
    this.#markPostcodes();
    this.#markTownsAndRegions();
    this.#markUnknownTowns();
    this.note = this.#writeNote();
    this.cost = this.#baseCost();
  }

  #isFree = (from, to) => to <= this.tokens.length && this.roles.slice(from, to).every((it) => !it);
  #isPostal = (at) => POSTAL.includes(this.roles[at]);
  #samePart = (a, b) => this.tokens[a]?.part === this.tokens[b]?.part;

  #markFlats() {
    for (const [at, { word, before }] of this.tokens.entries()) {
      const next = this.#samePart(at, at + 1) && this.tokens[at + 1].word;
      const isPair =
        next &&
        ((FLAT_WORDS.has(word) && (isNumber(next) || next.length === 1)) ||
          (isNumber(word) && word.length <= 2 && FLOOR_WORDS.has(next)));
      if (isPair && this.#isFree(at, at + 2)) this.roles.fill('flat', at, at + 2);
      else if (before.includes('#') || (FLOOR_WORDS.has(word) && word.length > 2))
        this.roles[at] ??= 'flat';
    }
  }

  #markPostcodes() {
    for (let at = 0; at < this.tokens.length; at++) {
      const to = at + postcodeLengthAt(this.query, at);
      if (to === at || !this.#isFree(at, to) || (at > 0 && !this.tokens[at].before)) continue;
      const tokens = this.tokens.slice(at, to);
      const digits = tokens.find(({ word }) => isNumber(word)).word;
      const { towns } = this.query.index;
      const known = towns.postcode(keyOfTokens(tokens)) ?? towns.postcode(digits);
      // Four digits straight after the house, with no town to follow, are as likely a flat.
      const mayBeFlat = tokens.length === 1 && digits.length === 4 && at === this.to;
      if (!known && mayBeFlat && (this.roles[to] || !this.#samePart(at, to))) continue;
      this.roles.fill('postcode', at, to);
      if (known) this.postcodes.push(known);
    }
  }

  /** From the end backwards, since "Park" is a district in "…, Park" but not in "…, Park gate". */
  #markTownsAndRegions() {
    const { tokens, roles } = this;
    for (let to = tokens.length; to > 0; to--) {
      const isCityCode = tokens[to]?.word.length === 1 && !isNumber(tokens[to].word);
      const isClosed = roles[to] || !this.#samePart(to - 1, to) || isCityCode;
      for (let at = Math.max(0, to - MAX_TOWN_WORDS); isClosed && at < to; at++) {
        if (!this.#isFree(at, to) || !this.#samePart(at, to - 1)) continue;
        const role = this.#readPlaceName(at, to);
        if (!role) continue;
        // The "N" of "København N".
        roles.fill(role, at, role === 'town' && isCityCode && !roles[to] ? to + 1 : to);
        if (BEFORE_TOWN.has(tokens[at - 1]?.word)) roles[at - 1] ??= role;
      }
    }
  }

  #readPlaceName(at, to) {
    const key = keyOfTokens(this.tokens.slice(at, to));
    // "IT" is a country, but not in "12 IT" or "Apt 4 IT".
    const isCode = key.length <= 3 && to - at === 1;
    const followsNumber = isNumber(this.tokens[at - 1]?.word ?? '') && !this.#isPostal(at - 1);
    const isLoneCode =
      isCode && (at === 0 || ((followsNumber || at === this.to) && this.roles[to] !== 'postcode'));
    const isRegion = regionKeys().has(key) && !isLoneCode;
    const unfinished = to === this.tokens.length && !isRegion;
    const towns = this.query.index.towns.named(key, { unfinished });
    this.towns.push(...towns);
    return towns.length > 0 ? 'town' : isRegion && 'region';
  }

  /** The map may not know the postal town: words beside a postcode or a state are taken for it. */
  #markUnknownTowns() {
    const { tokens, roles } = this;
    const isWord = (at) => at in tokens && !roles[at] && /^\D{2}/.test(tokens[at].word);
    const markRun = (start, step, holds) => {
      for (let at = start; isWord(at) && holds(at); at += step) roles[at] = 'region';
    };
    const postal = [...tokens.keys()].filter((at) => at >= this.to && this.#isPostal(at));
    const [first, last] = [postal[0], postal.at(-1)];
    for (const at of postal) markRun(at + 1, 1, (it) => it < last);
    if (this.towns.length > 0 || first === undefined) return;

    const postcodeEnd = roles.lastIndexOf('postcode');
    if (roles[first] === 'postcode' && this.#samePart(postcodeEnd, postcodeEnd + 1)) {
      markRun(postcodeEnd + 1, 1, (at) => this.#samePart(at, postcodeEnd));
    } else {
      markRun(first - 1, -1, (at) => this.#samePart(at, first - 1) && at >= first - MAX_TOWN_WORDS);
    }
  }

  #writeNote() {
    const runs = [];
    const isNote = (at) => at >= 0 && (this.roles[at] ?? 'flat') === 'flat';
    for (const [at, { start, end, before }] of this.tokens.entries()) {
      if (!isNote(at)) continue;
      if (isNote(at - 1)) runs.at(-1).end = end;
      else runs.push({ start: start - (/#\s*$/.exec(before)?.[0].length ?? 0), end });
    }
    const closed = (run) => (/\([^)]*$/.test(run) ? `${run})` : run);
    return runs.map(({ start, end }) => closed(this.query.text.slice(start, end))).join(', ');
  }

  #baseCost() {
    const { tokens, roles, from, to } = this;
    const isLooseWord = (at, beside) =>
      this.#samePart(at, beside) &&
      !roles[at] &&
      !isNumber(tokens[at].word) &&
      (tokens[at].word.length > 1 || at === tokens.length - 1);
    this.looseBefore = isLooseWord(from - 1, from);
    this.looseAfter = isLooseWord(to, to - 1);
    this.unexplainedNumbers = tokens.filter(({ word }, at) => !roles[at] && isNumber(word)).length;
    this.hasUnknownWords = tokens.some(({ word }, at) => !roles[at] && /^\D{3}/.test(word));
    const hasUnknownPostcode = roles.includes('postcode') && this.postcodes.length === 0;
    const unexplained = roles.filter((role) => !role).length;
    return (
      (roles.some((role) => role !== 'name') ? COST.postalWords : 0) +
      (Math.min(unexplained, 4) + hasUnknownPostcode) * COST.note
    );
  }

  /** Whether a place's second line has the town that was typed, if any was. */
  isInTown = ({ detail }) =>
    this.towns.length === 0 || this.towns.some((it) => mentions(detail, it));

  /** What it costs to take the place for the one in the town and postcode that were typed. */
  costFor(place) {
    const { towns, postcodes } = this;
    const inPostcode = postcodes.some((it) => mentions(place.detail, it));
    const otherPostcode = postcodes.length > 0 && !inPostcode && postcodeIn(place.detail);
    const cost = this.cost + (otherPostcode ? COST.otherPostcode : 0);
    if (this.isInTown(place)) return cost;
    // Where both have addresses of their own, two towns are not mistaken for each other.
    const isNextTo = (town) =>
      !(place.city && town.isPostal) &&
      (mentions(place.keywords, town) || metresApart(place, town) < NEXT_DOOR_METRES);
    return cost + (inPostcode || towns.some(isNextTo) ? COST.neighbouringTown : COST.otherTown);
  }
}
