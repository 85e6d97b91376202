// Reads a query as a kind of place: alone, beside a name, or in or near somewhere.
import { COST } from './costs.js';
import { metresApart } from './nearby.js';
import { Ranking } from './ranking.js';
import { keyOfTokens } from './tokens.js';
import { mentions } from './towns.js';
import { wordSet } from './words.js';

const MAX_KIND_WORDS = 3;
// A word for a kind in only one or two languages may well be a name here.
const WELL_KNOWN_VOTES = 3;
const NEAR_PLACE_METRES = 1000;
const NEARNESS = wordSet(
  `the a in at near nearest closest nearby close to by around me here i im am bei der nähe nächste
  nära närmaste mig vid nær ved meg en à de près cerca perto em vicino bij w в у рядом`,
);

/** The places of the likeliest kinds that some tokens name, with the cost of taking them so. */
function placesCalled({ kinds }, tokens) {
  const meanings = tokens.length > MAX_KIND_WORDS ? [] : kinds.called(keyOfTokens(tokens));
  // A "bar" is a café in one language, and a bar in thirty.
  const [best] = meanings;
  const likeliest = meanings.filter(
    ({ cost, votes }) => cost === best.cost && 2 * votes > best.votes,
  );
  const places = new Set(likeliest.flatMap((meaning) => [...meaning.places]));
  return { places, cost: COST.kind + best?.cost, meanings };
}

// A letter or two start thousands of names, and are some kind of place in some language.
const isTelling = (tokens) => !/^[a-z]{0,2}$/.test(keyOfTokens(tokens));

const withoutNearness = (tokens) => {
  const isMeant = ({ word }) => !NEARNESS.has(word);
  return tokens.slice(Math.max(0, tokens.findIndex(isMeant)), tokens.findLastIndex(isMeant) + 1);
};

// An airport with flights has a three-letter code among its names.
const isAirstrip = ({ type, aliases = [] }) =>
  type === 'aerodrome' && !aliases.some((alias) => /^[A-Z]{3}$/.test(alias));

/**
 * The places of the kind that the whole query names, nearest first. `costOfName(place)` puts those
 * behind them that merely have the word in their names.
 */
export function findKindAlone(query, options) {
  const { places, cost, meanings } = placesCalled(query.index, withoutNearness(query.tokens));
  const ranking = new Ranking(options);
  const hasAirport = [...places].some((it) => it.type === 'aerodrome' && !isAirstrip(it));
  const isPlain = cost <= 2 * COST.kind;
  // Landmarks lead places of other kinds that are named after them, however far away they are.
  const lead = isPlain && [...places].every((it) => it.prominent) ? COST.landmarkLead : 0;
  for (const place of places) {
    const extra = hasAirport && isAirstrip(place) ? COST.airstrip : 0;
    ranking.offer(place, cost + extra - lead, { evenly: true });
  }
  const costOfName = (place) =>
    isPlain && (places.has(place) || meanings[0].votes >= WELL_KNOWN_VOTES) ? COST.nameOfKind : 0;
  return { matches: ranking.matches(), costOfName };
}

function offerAround(query, ranking, { places, cost }, whereTokens) {
  const towns = query.index.towns.named(keyOfTokens(whereTokens));
  for (const town of towns) {
    for (const place of places) {
      const isInTown =
        mentions(place.detail.split(/, | · /).at(-1), town) || mentions(place.city, town);
      if (isInTown)
        ranking.offer(place, cost + COST.kindInTown, { from: query.near ?? town, evenly: true });
      else ranking.offer(place, cost + COST.kindNearPlace, { from: town, evenly: true });
    }
  }
  if (towns.length > 0) return;

  const anchors = new Ranking({ near: query.near, limit: 1 });
  query.index.placeNames.match(
    query.phraseOf(whereTokens),
    () => Math.min(COST.addedEnding, anchors.budget()),
    (place, it) => anchors.offer(place, it),
    anchors.handicapAt,
  );
  for (const { place: anchor } of anchors.matches()) {
    for (const place of places) {
      if (metresApart(place, anchor) > NEAR_PLACE_METRES) continue;
      ranking.offer(place, cost + COST.kindNearPlace, { from: anchor, evenly: true });
    }
  }
}

/** "Kamppi metro station", "Hotelli Kämp", "bars in Vaduz" and "pharmacy near Town Hall". */
export function findKindsBeside(query, ranking) {
  const { tokens, index } = query;
  for (let length = 1; length <= MAX_KIND_WORDS && length < tokens.length; length++) {
    const splits = [
      [tokens.slice(0, length), tokens.slice(length)],
      [tokens.slice(-length), tokens.slice(0, -length)],
    ];
    for (const [kindTokens, others] of splits) {
      const kind = placesCalled(index, kindTokens);
      const name = withoutNearness(others);
      if (kind.places.size === 0 || !isTelling(name) || !isTelling(kindTokens)) continue;
      offerAround(query, ranking, kind, name);
      index.placeNames.match(query.phraseOf(others), ranking.budget, (place, cost) => {
        const meaning = kind.meanings.find(({ places }) => places.has(place));
        if (meaning) ranking.offer(place, cost + COST.kindBesideName + meaning.cost / 2);
      });
    }
  }
}
