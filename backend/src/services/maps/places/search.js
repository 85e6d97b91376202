import { COST } from './costs.js';
import { findAddresses } from './findAddresses.js';
import { findCorners } from './findCorners.js';
import { findKindAlone, findKindsBeside } from './findKinds.js';
import { findNamesAmongWords, findNamesInAddress, findWholeNames } from './findNames.js';
import { metresApart } from './nearby.js';
import { Query } from './query.js';
import { Ranking } from './ranking.js';

// A word such as "park" also starts names, so a kind leaves them some of the list.
const ROOM_FOR_NAMES = 2;

/** Tries every way to read the query. Each offers its places, at a cost for the liberties taken. */
function bestMatches(query, options) {
  const ofKind = findKindAlone(query, options);
  const ranking = new Ranking(options);
  findWholeNames(query, ranking, ofKind.costOfName);
  findAddresses(query, ranking);
  findCorners(query, ranking);
  findNamesInAddress(query, ranking);
  if (ofKind.matches.length === 0) findKindsBeside(query, ranking);
  if (!ranking.hasWithin(COST.typo) && ofKind.matches.length === 0) {
    findCorners(query, ranking, { unjoined: true });
    findNamesAmongWords(query, ranking);
  }

  const names = ranking.matches().filter(({ cost }) => cost < COST.typo + COST.nameOfKind);
  const room = Math.max(1, options.limit - Math.min(names.length, ROOM_FOR_NAMES));
  for (const match of ofKind.matches.slice(0, room)) ranking.add(match);
  return ranking.matches();
}

const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** Best first. Scores from different maps can be compared. */
export function searchPlaces(index, text, { near, limit = 8 } = {}) {
  const query = new Query(text, index, near);
  if (query.tokens.length === 0) return [];
  return bestMatches(query, { near, limit }).map(({ place, score, note }) => ({
    label: place.label,
    detail: place.detail,
    lat: rounded(place.lat),
    lng: rounded(place.lng),
    ...(place.approximate && { approximate: true }),
    ...(note && { note: note.trim() }),
    ...(near && { distanceM: Math.round(metresApart(near, place)) }),
    score,
  }));
}
