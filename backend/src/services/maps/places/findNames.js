// Reads a query as the name of a place or a street, perhaps with more around it.
import { COST } from './costs.js';
import { spotOn } from './findAddresses.js';
import { Remainder } from './remainder.js';
import { isNumber } from './words.js';

const MAX_NAME_WORDS = 12;
// A name that is typed in full, though perhaps abbreviated or in another order.
const WHOLE_NAME = 0.1;

/** A long street is shown where it passes through the town that was typed. */
function inTypedTown(place, remainder, query) {
  if (!place.lines || remainder.isInTown(place)) return place;
  const { lat, lng } = spotOn(place, remainder, { index: query.index });
  const there = { ...place, ...query.index.describe({ lat, lng }), lat, lng };
  return remainder.isInTown(there) ? there : place;
}

export function findWholeNames(query, ranking, extraCostOf) {
  if (query.tokens.length > MAX_NAME_WORDS) return;
  query.index.placeNames.match(
    query.phraseOf(query.tokens),
    ranking.budget,
    (place, cost) => ranking.offer(place, cost + extraCostOf(place)),
    ranking.handicapAt,
  );
}

/** A name, and then a town, a postcode or a country, or anything at all after a comma. */
export function findNamesInAddress(query, ranking) {
  const { tokens, index } = query;
  const { roles } = new Remainder(query, 0, 1);
  const ends = [...tokens.keys()].filter(
    (at) =>
      at > 0 &&
      at <= MAX_NAME_WORDS &&
      (tokens[at].part !== tokens[at - 1].part || (roles[at] && roles[at] !== roles[at - 1])),
  );
  for (const end of ends.slice(0, 3)) {
    if (end === 1 && isNumber(tokens[0].word)) continue;
    const remainder = new Remainder(query, 0, end);
    const extra =
      COST.nameBeforeMore + (remainder.unexplainedNumbers + remainder.looseAfter) * COST.extraWord;
    // Part of a name will do only before a comma, or if a town of this map follows some words.
    const isClearEnd = tokens[end].part > 0 || (end > 1 && remainder.towns.length > 0);
    // Names that match much worse than the best are not worth placing in their towns.
    let worst = isClearEnd ? COST.typo + COST.notTheStart : WHOLE_NAME;
    const budget = () => Math.min(ranking.budget() - extra - remainder.cost, worst);
    index.placeNames.match(query.phraseOf(tokens.slice(0, end)), budget, (found, cost) => {
      worst = Math.min(worst, cost + COST.addedEnding);
      const place = cost < WHOLE_NAME ? inTypedTown(found, remainder, query) : found;
      // A stop or a café is often named after its street.
      const total = cost + extra + remainder.costFor(place) + (place.lines ? 0 : COST.notStreet);
      ranking.offer(place, total, { note: remainder.note });
    });
  }
}

/** A whole name with a word too many, as in "Nya Ullevi", or with some words after it. */
export function findNamesAmongWords(query, ranking) {
  const { tokens, index } = query;
  if (tokens.length < 2 || tokens.length > MAX_NAME_WORDS) return;
  const offerAll = (kept, note) => {
    const extra = COST.extraWord + COST.note * (tokens.length - kept.length - 1);
    index.placeNames.match(
      query.phraseOf(kept),
      () => WHOLE_NAME,
      (place, cost) => ranking.offer(place, cost + extra, { note }),
    );
  };
  for (let at = 0; at < tokens.length - 1; at++) offerAll(tokens.toSpliced(at, 1));
  for (let end = Math.max(1, tokens.length - 3); end < tokens.length; end++) {
    offerAll(tokens.slice(0, end), query.text.slice(tokens[end].start));
  }
}
