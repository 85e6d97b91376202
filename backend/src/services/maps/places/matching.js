import { alternativesTo, wordsOfName } from './abbreviations.js';
import {
  couldBeTypo,
  isNumber,
  isWrittenWithoutSpaces,
  leftAfterTypo,
  letterBits,
} from './words.js';

const MAX_WORDS = 12;

/** What each liberty costs a match. A name that is typed in full and in order costs nothing. */
const COST = {
  abbreviation: 0.02,
  unfinishedLastWord: 0.08,
  unfinishedWord: 0.15,
  unfinishedNumber: 0.6,
  typo: 0.4,
  insideWord: 0.4,
  // The word is in the second line, as the town is in "Main Street Vaduz".
  surroundings: 0.12,
  untypedWord: 0.03,
  onlyTheStart: 0.1,
  notTheStart: 0.18,
  spacing: 0.1,
  noSuchNumber: 0.25,
  otherNumber: 0.4,
};

/** What it costs to read one typed word as each word of the vocabulary. */
function costsOf(typed, isLast, { vocabulary, wordBits, wordIds }) {
  const costs = new Float32Array(vocabulary.length).fill(Infinity);
  const numeric = isNumber(typed);
  const unfinished = isLast ? COST.unfinishedLastWord : COST.unfinishedWord;
  const startCost = numeric ? (isLast ? COST.unfinishedNumber : Infinity) : unfinished;
  const mayHaveTypo = !numeric && typed.length >= 4;
  const unspaced = isWrittenWithoutSpaces(typed);
  const insideCost = unspaced ? COST.unfinishedWord : COST.insideWord;
  const bits = letterBits(typed);

  for (let id = 0; id < vocabulary.length; id++) {
    if (!couldBeTypo(bits, wordBits[id])) continue;
    const word = vocabulary[id];
    if (word.startsWith(typed)) costs[id] = word === typed ? 0 : startCost;
    else if ((mayHaveTypo || unspaced) && word.includes(typed)) costs[id] = insideCost;
    else if (mayHaveTypo) {
      const left = leftAfterTypo(typed, word);
      if (left >= 0) costs[id] = COST.typo + (left > 0 ? unfinished : 0);
    }
  }
  for (const other of alternativesTo(typed)) {
    if (wordIds.has(other)) costs[wordIds.get(other)] = COST.abbreviation;
  }
  return costs;
}

// What people write around a house number: "No. 5", "12 B", "7 bis", "д. 3 корп. 2".
const NUMBER_WORDS = /^(.|no|nr|bis|ter|apt|flat|unit|дом|стр|корп|кв)$/;

export function prepareQuery(text, index) {
  const words = wordsOfName(text).slice(0, MAX_WORDS);
  const nextToNumber = (i) => [words[i - 1], words[i + 1]].some((it) => it && isNumber(it));
  const terms = words.map((word, i) => ({
    word,
    costs: costsOf(word, i === words.length - 1, index),
    ofNumber: isNumber(word) || (NUMBER_WORDS.test(word) && nextToNumber(i)),
  }));
  const key = words.join('');
  return {
    // Long words first: they rule most names out, and get first pick of a name's words.
    terms: terms.sort((a, b) => b.word.length - a.word.length),
    key,
    digits: key.replace(/\D/g, ''),
    endsInNumber: /\d$/.test(key),
  };
}

/** Pairs each typed word with a word of the name, in any order. */
function costByWords({ terms, key }, name, budget) {
  const { words, surroundings } = name;
  let total = 0;
  let taken = 0;
  let untyped = words.length;
  let numberDropped = false;
  for (const { word, costs, ofNumber } of terms) {
    let best = Infinity;
    let bestAt = -1;
    for (let i = 0; i < words.length; i++) {
      if (costs[words[i]] < best && !(taken & (1 << i))) {
        best = costs[words[i]];
        bestAt = i;
      }
    }
    for (let i = 0; best > COST.surroundings && i < surroundings.length; i++) {
      if (costs[surroundings[i]] + COST.surroundings < best) {
        best = costs[surroundings[i]] + COST.surroundings;
        bestAt = -1;
      }
    }
    if (ofNumber && best > COST.noSuchNumber && name.isStreet) numberDropped = true;
    else if (ofNumber && best === Infinity && !isNumber(word)) total += COST.surroundings;
    else if (best === Infinity) return Infinity;
    else {
      total += best;
      if (total >= budget) return Infinity;
      if (bestAt >= 0) taken |= 1 << bestAt;
      if (bestAt >= 0) untyped--;
    }
  }
  if (taken === 0) return Infinity;
  if (numberDropped) total += COST.noSuchNumber;
  if (name.numberAt >= 0 && !(taken & (1 << name.numberAt))) total += COST.otherNumber;
  if (untyped === 0 && name.key === key) return total;
  const order = untyped === 0 || name.key.startsWith(key) ? COST.onlyTheStart : COST.notTheStart;
  return total + order + Math.min(untyped, 4) * COST.untypedWord;
}

/** Compares letters without spaces, for "pizzahut", "haupt strasse" and typos in short words. */
function costByLetters({ key, digits, endsInNumber }, name, budget) {
  if (key.length < 3 || budget <= COST.spacing) return Infinity;
  const exact = name.key.startsWith(key);
  if (!exact && budget <= COST.typo) return Infinity;
  const left = exact ? name.key.length - key.length : leftAfterTypo(key, name.key);
  if (left < 0 || (left > 0 && (endsInNumber || key.length < 5))) return Infinity;
  const unfinished = left > 0 ? COST.unfinishedWord + COST.onlyTheStart : 0;
  if (exact) return COST.spacing + unfinished;
  const sameNumber = name.key.replace(/\D/g, '') === digits;
  return COST.typo + unfinished + (sameNumber ? 0 : COST.otherNumber);
}

/**
 * How far a name is from what was typed: 0 for the same, Infinity for no match. A cost that
 * reaches `budget` is of no use to the caller, and may not be worked out.
 */
export function costOf(query, name, budget) {
  const byWords = costByWords(query, name, budget);
  return Math.min(byWords, costByLetters(query, name, Math.min(budget, byWords)));
}
