// Reads a query as two streets that meet.
import { COST } from './costs.js';
import { MAX_STREET_WORDS } from './query.js';
import { Remainder } from './remainder.js';
import { cornersOf } from './streetShapes.js';
import { wordSet } from './words.js';

const JOINING_SIGN = /[&/\\+@×]|\s[-–]\s/;
const JOINING_WORDS = wordSet(
  'and at x und ecke och vid og ved ja et en y e i и con com esq esquina angolo hoek róg угол',
);
const OPENING_WORDS = wordSet(
  `the corner cnr intersection junction of between ecke kreuzung hörnet korsningen av hjørnet
  krysset af kulma hoek angle esquina angolo róg угол`,
);
const MAX_STREETS = 16;
// Corners are looked for among the streets that match about as well as the best one does.
const NEARLY_AS_WELL = 0.25;

function likeliest(streets) {
  return streets
    .slice(0, MAX_STREETS)
    .filter(({ cost }) => cost <= streets[0].cost + NEARLY_AS_WELL);
}

/** Each place where the first name may end and the second start, and the cost of that reading. */
function* jointsOf(tokens, start, { unjoined }) {
  const last = Math.min(tokens.length - 1, start + MAX_STREET_WORDS);
  for (let at = start + 1; at <= last; at++) {
    let next = at;
    while (JOINING_WORDS.has(tokens[next]?.word))
      yield { end: at, next: ++next, cost: COST.corner };
    if (JOINING_SIGN.test(tokens[at].before)) yield { end: at, next: at, cost: COST.corner };
    else if (unjoined) yield { end: at, next: at, cost: COST.unjoinedCorner };
  }
}

function offerCorners(query, ranking, [firsts, seconds], remainder, baseCost) {
  for (const first of firsts) {
    for (const second of seconds) {
      const cost = baseCost + first.cost + second.cost;
      if (first.street === second.street || cost + remainder.cost >= ranking.budget()) continue;
      const almost = first.cost === firsts[0].cost && second.cost === seconds[0].cost;
      const label = `${first.street.label} & ${second.street.label}`;
      const spots = first.street.stretches.flatMap((a) =>
        second.street.stretches.flatMap((b) => cornersOf(a, b, { almost })),
      );
      for (const spot of spots) {
        const corner = { label, ...query.index.describe(spot), ...spot };
        ranking.offer(corner, cost + remainder.costFor(corner), { note: remainder.note });
      }
    }
  }
}

/** With `unjoined`, two names with nothing between them count too. */
export function findCorners(query, ranking, { unjoined = false } = {}) {
  const { tokens } = query;
  const opening = tokens.findIndex(({ word }) => !OPENING_WORDS.has(word));
  for (const start of new Set([0, Math.max(0, opening)])) {
    for (const { end, next, cost } of jointsOf(tokens, start, { unjoined })) {
      const firsts = likeliest(query.streetsAt(start, end));
      if (firsts.length === 0) continue;
      for (let to = Math.min(tokens.length, next + MAX_STREET_WORDS); to > next; to--) {
        const seconds = likeliest(query.streetsAt(next, to));
        if (seconds.length === 0) continue;
        const remainder = new Remainder(query, 0, to);
        const total = cost + (remainder.looseAfter ? COST.wordBesideName : 0);
        offerCorners(query, ranking, [firsts, seconds], remainder, total);
        // Two whole names that do not meet are no reason to try the start of one.
        if (seconds[0].cost < COST.notAsWritten) break;
      }
    }
  }
}
