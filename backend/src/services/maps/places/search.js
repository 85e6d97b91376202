import { setImmediate } from 'node:timers/promises';
import { costOf, prepareQuery, queryWords } from './matching.js';
import { metresApart } from './nearby.js';
import { isNumber, spellOut, wordsOf } from './words.js';

const MAX_QUERY_LENGTH = 200;
// A name's words are ticked off in the bits of one integer.
const MAX_NAME_WORDS = 30;
const PLACES_PER_TURN = 1000;
const PROMINENCE = 0.05;

// About 0.03 at 1 km and 0.14 at 50 km: enough to order equals, never enough to excuse a typo.
const distanceCost = (metres) => 0.03 * Math.log1p(metres / 500);

function spellingsOf({ label, aliases = [], number, street }) {
  const names = number ? [`${number} ${street}`, `${street} ${number}`] : [label, ...aliases];
  return new Set([...names, ...names.map(spellOut)]);
}

/** Takes a break now and then, so that a server keeps answering while a map loads. */
export async function indexPlaces(places) {
  const wordIds = new Map();
  const idOf = (word) => wordIds.get(word) ?? wordIds.set(word, wordIds.size).size - 1;
  const names = [];
  for (const [i, place] of places.entries()) {
    if (i % PLACES_PER_TURN === 0) await setImmediate();
    const surroundings = wordsOf(`${place.detail} ${place.town ?? ''}`).map(idOf);
    const houseNumber = place.number && wordsOf(place.number).find(isNumber);
    for (const spelling of spellingsOf(place)) {
      const words = queryWords(spelling).slice(0, MAX_NAME_WORDS);
      const numberAt = words.indexOf(houseNumber);
      names.push({ place, key: words.join(''), words: words.map(idOf), surroundings, numberAt });
    }
  }
  return { names, wordIds, vocabulary: [...wordIds.keys()] };
}

function bestMatches(index, text, near, limit) {
  const query = prepareQuery(text, index);
  const best = [];
  for (const name of index.names) {
    const { place } = name;
    const toBeat = best[limit - 1]?.score ?? -Infinity;
    let score = 1 - costOf(query, name) + (place.prominent ? PROMINENCE : 0);
    if (score > toBeat && near) score -= distanceCost(metresApart(near, place));
    if (score <= toBeat) continue;

    // A place may match under several of its names.
    const known = best.find((match) => match.place === place);
    if (known) known.score = Math.max(known.score, score);
    else best[Math.min(best.length, limit - 1)] = { place, score };
    best.sort((a, b) => b.score - a.score);
  }
  return best;
}

/** Best first. Scores from different maps can be compared. */
export function searchPlaces(index, text, { near, limit = 8 } = {}) {
  const typed = text.slice(0, MAX_QUERY_LENGTH);
  // A pasted address ends in a region or a country that the map does not list.
  const parts = typed.split(',');
  const attempts = new Set([typed, parts.slice(0, 2).join(), parts[0]]);
  for (const attempt of attempts) {
    const matches = bestMatches(index, attempt, near, limit);
    if (matches.length === 0) continue;
    return matches.map(({ place: { label, detail, lat, lng }, score }) => ({
      label,
      detail,
      lat,
      lng,
      ...(near && { distanceM: Math.round(metresApart(near, { lat, lng })) }),
      score: attempt === typed ? score : score - 1,
    }));
  }
  return [];
}
