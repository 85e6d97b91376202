// Places a house that the map lacks, from the houses around its number.
import { least } from 'd3-array';
import { decodeLine, pointAt } from '../../../../../common/routeLine.js';
import { metresApart } from './nearby.js';
import { nearestOn } from './streetShapes.js';

// One name may be many streets, and one road may start its numbers again in each village.
const SAME_NUMBERING_METRES = 1500;
const MAX_NUMBERINGS = 40;
const SAME_HOUSE_METRES = 300;
const CLOSE_METRES = 150;
const OFF_STREET_METRES = 50;

const towards = (a, b, share) => ({
  lat: a.lat + share * (b.lat - a.lat),
  lng: a.lng + share * (b.lng - a.lng),
});

const spotOnStreet = ({ stretches }, position) =>
  least(
    stretches.map((it) => nearestOn(it, position)),
    ({ metres }) => metres,
  );

/** `neighbours` come nearest number first, here and below. */
function pairAround(value, neighbours) {
  const below = neighbours.find((it) => it.value < value);
  const above = neighbours.find((it) => it.value > value);
  return below && above && { below, above, metres: metresApart(below.house, above.house) };
}

function between(value, neighbours, sameSide, street) {
  const [onSide, onEither] = [pairAround(value, sameSide), pairAround(value, neighbours)];
  const isWide = onSide?.metres > Math.max(CLOSE_METRES, 3 * onEither?.metres);
  const pair = onSide && !isWide ? onSide : onEither;
  if (!pair) return undefined;
  const { below, above, metres } = pair;
  const spot = towards(
    below.house,
    above.house,
    (value - below.value) / (above.value - below.value),
  );
  if (metres <= CLOSE_METRES) return { ...spot, isClose: true };
  // Between distant neighbours, a straight line cuts the street's bends.
  const onStreet = spotOnStreet(street, spot);
  return onStreet?.metres > OFF_STREET_METRES && onStreet.metres < metres ? onStreet : spot;
}

/** Past the last mapped house, the row goes on at its pace for a short way. */
function beyond(value, [last, ...others]) {
  // Where numbers run to thousands, they go up by a hundred a block.
  const reach = value >= 1000 ? 100 : Math.max(12, value / 4);
  if (Math.abs(value - last.value) > reach) return undefined;
  const earlier = others.find((it) => it.value !== last.value);
  if (!earlier) return last.house;
  const share = (value - last.value) / (earlier.value - last.value);
  const most = CLOSE_METRES / 2 / metresApart(last.house, earlier.house);
  return towards(last.house, earlier.house, Math.max(share, -most));
}

function fromNeighbours(value, neighbours, street) {
  // Of 12a, 12b and 12c, the one at the street stands for 12.
  const lettered = neighbours.filter((it) => it.value === value).map(({ house }) => house);
  const front = least(lettered, (house) => spotOnStreet(street, house)?.metres ?? 0);
  if (front) return { ...front, isClose: true };
  const sameSide = neighbours.filter((it) => it.value % 2 === value % 2);
  return (
    between(value, neighbours, sameSide, street) ??
    (sameSide.length > 0 ? beyond(value, sameSide) : undefined) ??
    beyond(value, neighbours)
  );
}

function* fromRuns(value, street) {
  for (const { from, to, step, line } of street.stretches.flatMap(({ runs = [] }) => runs)) {
    const share = (value - from) / (to - from);
    if (share < 0 || share > 1 || (value - from) % step !== 0) continue;
    const run = decodeLine(line);
    yield { ...pointAt(run, share * run.length), isClose: true };
  }
}

/**
 * Where a street's number `value` may be, other than at the `mapped` houses that have it: a
 * `{lat, lng, isClose, neighbour}` for each town or namesake whose houses give a clue.
 */
export function estimateHouse(street, value, mapped) {
  const estimates = [];
  const keep = ({ lat, lng, isClose }, neighbour) => {
    const isNew = (it) => metresApart(it, { lat, lng }) > SAME_HOUSE_METRES;
    if ([...mapped, ...estimates].every(isNew)) estimates.push({ lat, lng, isClose, neighbour });
  };
  for (const spot of fromRuns(value, street)) keep(spot);

  const gap = (it) => Math.abs(it.value - value);
  let left = street.houses.numbered.toSorted((a, b) => gap(a) - gap(b));
  for (let round = 0; left.length > 0 && round < MAX_NUMBERINGS; round++) {
    const { house: anchor } = left[0];
    const [neighbours, rest] = [[], []];
    for (const it of left) {
      const inOtherTown = it.house.city && anchor.city && it.house.city !== anchor.city;
      const belongs = !inOtherTown && metresApart(it.house, anchor) < SAME_NUMBERING_METRES;
      (belongs ? neighbours : rest).push(it);
    }
    left = rest;
    if (neighbours.some(({ house }) => mapped.includes(house))) continue;
    const spot = fromNeighbours(value, neighbours, street);
    if (spot) keep(spot, anchor);
  }
  return estimates;
}
