import { isSamePlace, metresApart } from './nearby.js';

const PROMINENCE = 0.05;
// A little under the true length, so that a quick distance is never too long.
const SHORT_DEGREE_METRES = 108_000;
// A match this much worse than the best is noise. A name with one typo is just within it.
const FAR_BEHIND = 0.45;

// About 0.03 at 1 km and 0.14 at 50 km: enough to order equals, never enough to excuse a typo.
const distanceCost = (metres) => 0.03 * Math.log1p(metres / 500);

/** Keeps the best few of the places that it is offered, each once. */
export class Ranking {
  #best = [];
  #toBeat = -Infinity;
  #eastScale;

  constructor({ near, limit }) {
    Object.assign(this, { near, limit });
    this.#eastScale = near && Math.cos((near.lat * Math.PI) / 180);
  }

  /** The cost from which no place can make the list. */
  budget = () => 1 + PROMINENCE - this.#toBeat;

  /** The least that a place loses of the budget by where it is and by being no landmark. */
  handicapAt = (lat, lng, prominent) => {
    const { near } = this;
    const lead = prominent ? 0 : PROMINENCE;
    // The earth is flat enough only within a degree.
    if (!near || Math.abs(lng - near.lng) > 1 || Math.abs(lat - near.lat) > 1) return lead;
    const [east, north] = [(lng - near.lng) * this.#eastScale, lat - near.lat];
    return lead + distanceCost(SHORT_DEGREE_METRES * Math.sqrt(east * east + north * north));
  };

  /** Whether a place has matched at about this cost or less. */
  hasWithin = (cost) => this.#best.some((match) => match.cost <= cost);

  /**
   * Among equals, the nearest to `from` comes first, and landmarks lead unless it is `evenly`.
   * `note` is what was typed beyond the place.
   */
  offer(place, cost, { note, from = this.near, evenly = false } = {}) {
    let score = 1 + (place.prominent && !evenly ? PROMINENCE : 0) - cost;
    if (score <= this.#toBeat) return;
    if (from) score -= distanceCost(metresApart(from, place));
    if (score > this.#toBeat) this.add({ place, cost, score, note });
  }

  add(match) {
    const best = this.#best;
    const known = best.findIndex(({ place }) => isSamePlace(place, match.place));
    if (known >= 0 && best[known].score >= match.score) return;
    best[known >= 0 ? known : best.length] = match;
    best.sort((a, b) => b.score - a.score).splice(this.limit);
    this.#toBeat = Math.max(best[this.limit - 1]?.score ?? -Infinity, best[0].score - FAR_BEHIND);
  }

  /** Best first, as `{place, cost, score, note}`. */
  matches() {
    return this.#best.filter(({ score }) => score > this.#best[0].score - FAR_BEHIND);
  }
}
