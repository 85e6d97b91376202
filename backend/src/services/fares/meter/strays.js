import { range } from 'd3-array';
import { metresBetween } from '../../../../../common/routeLine.js';
import { SPARSE_SECONDS } from './fixes.js';

// Between sparse fixes a small leap looks like driving. It shows only against the roads, by two
// signs close together. A sign is a doubtful leg or a point off the road, as `{ first, last }`:
// the indexes of the points on either side of it.

/** More points than this in a row are not strays. */
export const MOST_STRAYS = 3;

function signsIn(leg, points, spots, noise) {
  const isOffRoad = (i) => !spots[i] || metresBetween(spots[i], points[i]) > 3 * noise;
  const offRoad = range(leg.first + 1, leg.last + 1).filter(isOffRoad);
  return [...(leg.isDoubtful ? [leg] : []), ...offRoad.map((i) => ({ first: i - 1, last: i + 1 }))];
}

/** The indexes of the points at which the car never was. */
export function straysIn(legs, points, spots, noise) {
  const signs = legs
    .filter((leg) => leg.seconds > SPARSE_SECONDS)
    .flatMap((leg) => signsIn(leg, points, spots, noise));
  const strays = signs.flatMap(({ first }, i) =>
    signs
      .slice(i + 1, i + 1 + 2 * MOST_STRAYS)
      .filter(({ last }) => spots[first] && spots[last] && last - first - 1 <= MOST_STRAYS)
      .flatMap(({ last }) => range(first + 1, last)),
  );
  return new Set(strays);
}
