// Reads a query as a street and a house number, in either order, with anything around them.
import { least } from 'd3-array';
import { compassOf, pointElsewhere } from './compass.js';
import { COST } from './costs.js';
import { estimateHouse } from './estimates.js';
import { numberKeyOf } from './houseNumbers.js';
import { metresApart } from './nearby.js';
import { MAX_STREET_WORDS } from './query.js';
import { FLAT_WORDS, postcodeLengthAt, Remainder } from './remainder.js';
import { nearestOn } from './streetShapes.js';
import { isNumber, wordSet } from './words.js';

const NUMBER_WORDS = wordSet('no nr nro n num number numero д дом');
const SUFFIX_WORDS = wordSet('bis ter quater hs корп корпус стр строение');
const MAX_NUMBER_WORDS = 7;
const MAX_NUMBERS_TRIED = 5;
const MAX_STREETS_ESTIMATED = 3;
const ON_STREET_METRES = 300;
const SAME_TOWN_METRES = 3000;

const digitsOf = (number) => number.replace(/\D/g, '');
const isLetter = (token) => token && !isNumber(token.word) && token.word.length === 1;
const isSuffix = (token) =>
  token && (token.word.length <= 2 || isNumber(token.word) || SUFFIX_WORDS.has(token.word));

/**
 * Each way to find a street's name beside the number at `at`. The name is the tokens from `from` up
 * to `to`, and the house's number may go on up to `numberEnd`.
 */
function* layoutsAround(tokens, at) {
  const start = NUMBER_WORDS.has(tokens[at - 1]?.word) ? at - 1 : at;
  let numberEnd = at + 1;
  while (numberEnd < at + MAX_NUMBER_WORDS && isSuffix(tokens[numberEnd])) numberEnd++;

  for (const to of new Set([start, at])) {
    for (let from = to - 1; from >= Math.max(0, to - MAX_STREET_WORDS); from--) {
      yield { at, from, to, start: from, numberEnd, numberFirst: false };
    }
  }
  for (let from = at + 1; from <= numberEnd; from++) {
    for (let to = from + 1; to <= Math.min(tokens.length, from + MAX_STREET_WORDS); to++) {
      yield { at, from, to, start, numberEnd: from, numberFirst: true };
    }
  }
}

/** One way to read the query as an address, and the houses that it leads to. */
class AddressReading {
  #remainders = [];
  // Whether the street at hand was typed less than fully.
  #isDoubtful = false;

  constructor(query, ranking, layout) {
    Object.assign(this, { query, ranking, tokens: query.tokens }, layout);
    const { at, numberEnd, tokens } = this;
    const words = tokens.slice(at, numberEnd).map(({ word }) => word);
    this.value = Number(words[0]);
    // The longest first: where "3/14" is itself a house, it beats flat 14 of house 3.
    this.numbers = words
      .map((_, i) => ({ key: numberKeyOf(words.slice(0, i + 1)), end: at + i + 1 }))
      .filter(
        ({ end }) =>
          tokens[end - 1].part === tokens[at].part || SUFFIX_WORDS.has(words[1]) || end - at > 2,
      )
      .reverse();
    this.cost =
      (this.numberFirst === query.index.numberFirst ? 0 : COST.unusualOrder) +
      (tokens[at].before.includes('#') ? COST.markedAsFlat : 0);
  }

  /** What is left once the house's number has ended at the token `end`. */
  #remainder(end) {
    const { query, start, to, numberFirst, from } = this;
    this.#remainders[end] ??= numberFirst
      ? new Remainder(query, start, to, { except: [end, from] })
      : new Remainder(query, start, end);
    return this.#remainders[end];
  }

  #offer(place, cost, end) {
    if (cost >= this.ranking.budget()) return;
    const remainder = this.#remainder(end);
    const isLoose = this.numberFirst ? remainder.looseAfter : remainder.looseBefore;
    const isStray = isLoose || (this.#isDoubtful && remainder.hasUnknownWords);
    const total = cost + remainder.costFor(place) + (isStray ? COST.wordBesideName : 0);
    this.ranking.offer(place, total, { note: remainder.note });
  }

  /** "12b" is a house of its own, but the letter of "12 B" or "12B 7" is a staircase. */
  #ownNumberEnd() {
    const { tokens, at, numberEnd } = this;
    const suffix = at + 1 < numberEnd && tokens[at + 1];
    const hasFlat =
      at + 2 < numberEnd &&
      tokens[at + 2].part === suffix.part &&
      /^\d{1,3}$/.test(tokens[at + 2].word);
    const isOwn =
      suffix &&
      ((isLetter(suffix) && !suffix.before && !hasFlat) || /^(bis|ter)$/.test(suffix.word));
    return isOwn ? at + 2 : at + 1;
  }

  #offerMapped({ byKey, shared }, cost) {
    const mapped = [];
    const shortest = this.#ownNumberEnd();
    for (const { key, end } of this.numbers.filter((number) => number.end >= shortest)) {
      if (!byKey.has(key) && !shared.has(key)) continue;
      const isNew = (house) => mapped.every((it) => metresApart(it, house) > ON_STREET_METRES);
      const own = (byKey.get(key) ?? []).filter(isNew);
      const sharing = (shared.get(key) ?? []).filter(isNew);
      for (const house of own) this.#offer(house, cost, end);
      for (const house of sharing) this.#offer(house, cost + COST.sharedNumber, end);
      mapped.push(...own, ...sharing);
    }
    return mapped;
  }

  /** 12a beside 12, and 120 while the number may still be being typed. */
  #offerSimilar({ numbered }, cost) {
    const [{ key, end }] = this.numbers;
    const isUnfinished = end === this.tokens.length;
    for (const { value, house } of numbered) {
      const isLonger = isUnfinished && house.number.startsWith(key);
      if (value === this.value) {
        const isAlike = digitsOf(house.number) === digitsOf(key);
        this.#offer(house, cost + (isAlike ? COST.sameDigits : COST.otherLetter), this.at + 1);
      } else if (isLonger) this.#offer(house, cost + COST.longerNumber, end);
    }
  }

  #offerEstimates(street, cost, mapped) {
    const { query, tokens, at } = this;
    const end = this.#ownNumberEnd();
    const number = query.text.slice(tokens[at].start, tokens[end - 1].end);
    const label = query.index.numberFirst
      ? `${number} ${street.label}`
      : `${street.label} ${number}`;
    const houseAt = ({ lat, lng }, { detail, keywords, city } = query.index.describe({ lat, lng })) =>
      ({ label, detail: detail.split(' · ')[0], keywords, city, lat, lng, approximate: true }); // prettier-ignore

    // "Landstrasse, 9490 Vaduz" has no house number.
    const mayBePostcode = at > 0 && postcodeLengthAt(query, at) > 0;
    const found = [...mapped];
    for (const { isClose, neighbour, ...spot } of estimateHouse(street, this.value, mapped)) {
      if (mayBePostcode && !isClose) continue;
      found.push(houseAt(spot, neighbour));
      this.#offer(found.at(-1), cost + (isClose ? COST.estimate : COST.roughEstimate), end);
    }
    // Numbers in the thousands run on from town to town, where small ones start again.
    if (mayBePostcode || (found.length > 0 && this.value >= 1000)) return;

    const remainder = this.#remainder(end);
    const placed = found.filter(remainder.isInTown);
    for (const stretch of street.stretches) {
      const isWithin = (metres) => (house) => nearestOn(stretch, house).metres < metres;
      if (placed.some(isWithin(ON_STREET_METRES))) continue;
      const extra =
        COST.anywhereOnStreet + (found.some(isWithin(SAME_TOWN_METRES)) ? COST.unlikelyStretch : 0);
      this.#offer(houseAt(spotOn(stretch, remainder, query)), cost + extra, end);
    }
  }

  offerHouses(streets) {
    const { tokens, from, to, ranking } = this;
    const beside =
      compassOf(tokens[this.numberFirst ? from - 1 : to]?.word) |
      compassOf(tokens[this.numberFirst ? to : from - 1]?.word);
    let estimated = 0;
    for (const { street, compass, cost: nameCost } of streets) {
      const cost = this.cost + nameCost;
      if (cost >= ranking.budget()) return;
      const mayEstimate = estimated < MAX_STREETS_ESTIMATED;
      if (pointElsewhere(beside, compass) || !(mayEstimate || street.hasHouses)) continue;
      this.#isDoubtful = nameCost > COST.onlyTheStart;
      const mapped = this.#offerMapped(street.houses, cost);
      if (!mayEstimate) continue;
      estimated++;
      const doubt = this.#isDoubtful ? COST.estimateOnDoubtfulStreet : 0;
      this.#offerSimilar(street.houses, cost + doubt);
      this.#offerEstimates(street, cost + doubt, mapped);
    }
  }
}

/** The spot of a street that is nearest the rider, or the typed town if that spot is outside it. */
export function spotOn(stretch, remainder, { near, index }) {
  const spot = near ? nearestOn(stretch, near) : stretch;
  if (remainder.isInTown(index.describe(spot))) return spot;
  return least(
    remainder.towns.map((town) => nearestOn(stretch, town)),
    ({ metres }) => metres,
  );
}

export function findAddresses(query, ranking) {
  const { tokens } = query;
  const readings = [];
  const mayBeHouse = (at) => {
    const { word, ordinal, part } = tokens[at];
    const isFlat = FLAT_WORDS.has(tokens[at - 1]?.word) && tokens[at - 1].part === part;
    return isNumber(word) && !ordinal && word.length <= 5 && !isFlat;
  };
  for (const at of [...tokens.keys()].filter(mayBeHouse).slice(0, MAX_NUMBERS_TRIED)) {
    for (const layout of layoutsAround(tokens, at)) {
      const streets = query.streetsAt(layout.from, layout.to);
      if (streets.length > 0) readings.push({ layout, streets });
    }
  }
  // The best first, so that the rest are mostly cut short.
  readings.sort((a, b) => a.streets[0].cost - b.streets[0].cost);
  for (const { layout, streets } of readings) {
    new AddressReading(query, ranking, layout).offerHouses(streets);
  }
}
