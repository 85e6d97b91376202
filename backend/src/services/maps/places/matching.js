import { pointElsewhere } from './compass.js';
import { COST } from './costs.js';
import { differsInEnding, leftAfterTypo } from './words.js';

/** Pairs each typed word with a word of the name, in any order. */
export function costByWords({ terms, compass }, name, budget) {
  const { words, surroundings } = name;
  let total = 0;
  let taken = 0;
  let untyped = words.length;
  let inOrder = true;
  for (const { costs, optional, at } of terms) {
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
    total += optional && best === Infinity ? COST.needlessWord : best;
    if (total >= budget) return Infinity;
    if (bestAt >= 0) taken |= 1 << bestAt;
    if (bestAt >= 0) untyped--;
    if (bestAt >= 0 && bestAt !== at) inOrder = false;
  }
  const isAllInName = words.length - untyped === terms.length;
  if (taken === 0 || (!isAllInName && pointElsewhere(compass, name.compass))) return Infinity;
  const isWhole =
    untyped === 0 && inOrder && total < COST.unfinishedLastWord - COST.abbreviation / 2;
  if (untyped === 0) return total + (isWhole ? 0 : COST.notAsWritten);
  const order = inOrder ? COST.onlyTheStart : COST.notTheStart;
  return total + order + Math.min(untyped, 4) * COST.untypedWord;
}

/** Compares letters without spaces, for "pizzahut", "haupt strasse" and typos in short words. */
export function costByLetters({ key, digits, endsInNumber, compass }, name, budget) {
  if (budget <= COST.spacing) return Infinity;
  const exact = name.key.startsWith(key);
  if (!exact && (budget <= COST.addedEnding || pointElsewhere(compass, name.compass))) {
    return Infinity;
  }
  const left = exact ? name.key.length - key.length : leftAfterTypo(key, name.key);
  if (left < 0 || (left > 0 && (endsInNumber || key.length < 5))) return Infinity;
  const unfinished = left > 0 ? COST.unfinishedWord + COST.onlyTheStart : 0;
  if (exact) return COST.spacing + unfinished;
  const sameNumber = name.key.replace(/\D/g, '') === digits;
  return COST.typo + unfinished + (sameNumber ? 0 : COST.otherNumber);
}

/** For one word that is a name of several with an ending, as "centralstationen" is. */
export const costByEnding = ({ key }, name) =>
  key.startsWith(name.key) && differsInEnding(key, name.key)
    ? COST.spacing + COST.addedEnding
    : Infinity;
