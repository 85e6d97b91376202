import { costOf, prepareQuery } from './matching.js';
import { candidatesFor } from './nameIndex.js';
import { metresApart } from './nearby.js';

const PROMINENCE = 0.05;
// A match this much worse than the best is noise. A name with one typo is just within it.
const FAR_BEHIND = 0.45;

// About 0.03 at 1 km and 0.14 at 50 km: enough to order equals, never enough to excuse a typo.
const distanceCost = (metres) => 0.03 * Math.log1p(metres / 500);

function bestMatches(index, text, near, limit) {
  const query = prepareQuery(text, index);
  const best = [];
  for (const name of candidatesFor(index, query)) {
    const toBeat = best[limit - 1]?.score ?? -Infinity;
    const atBest = 1 + (name.prominent ? PROMINENCE : 0);
    let score = atBest - costOf(query, name, atBest - toBeat);
    if (score <= toBeat) continue;
    const { place } = name;
    if (near) score -= distanceCost(metresApart(near, place));
    if (score <= toBeat) continue;

    // A place may match under several of its names.
    const known = best.find((match) => match.place === place);
    if (known) known.score = Math.max(known.score, score);
    else best[Math.min(best.length, limit - 1)] = { place, score };
    best.sort((a, b) => b.score - a.score);
  }
  return best.filter(({ score }) => score > best[0].score - FAR_BEHIND);
}

/** Best first. Scores from different maps can be compared. */
export function searchPlaces(index, typed, { near, limit = 8 } = {}) {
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
