import { totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';
import { badMap } from '../osm/checkFile.js';
import { roadClass } from '../osm/roads.js';

const MB = 2 ** 20;
/** For the command itself and its embedded database. */
const RESERVED_MB = 600;
/** The rest goes to Valhalla's builder, and to tables that lie outside the heap. */
const HEAP_SHARE = 0.6;
const SMALLEST_HEAP_MB = 128;

// What an element adds to an import's heap at its fullest, in bytes. Fitted to real extracts, so
// that an import which is admitted has a third of its heap to spare.
const COST = { start: 40 * MB, node: 18, tag: 42, place: 1100, way: 180, road: 640, roadNode: 290 };

/** The heap that an import may use: Node's own limit, or less on a small machine or container. */
export function importHeapMb() {
  const machineMb = Math.min(totalmem(), process.constrainedMemory() || Infinity) / MB;
  const affordable = Math.max(SMALLEST_HEAP_MB, (machineMb - RESERVED_MB) * HEAP_SHARE);
  return Math.floor(Math.min(getHeapStatistics().heap_size_limit / MB, affordable));
}

function costOf(element) {
  if (!element) return COST.node;
  const { tags, refs = [] } = element;
  const stored = COST.way + 8 * refs.length + COST.tag * Object.keys(tags).length;
  if (roadClass(tags)) return stored + COST.road + COST.roadNode * refs.length;
  return stored + (tags.name || tags['addr:housenumber'] ? COST.place : 0);
}

/**
 * Adds up, km by km from the area, what an import will need. Once that is too much, the reading
 * goes on only to learn the largest reach that fits, which is `affordableKm`.
 */
export class MemoryBudget {
  #bytesAtKm;
  #bytesLeft;

  constructor(heapMb, reachKm) {
    Object.assign(this, { heapMb, reachKm, affordableKm: reachKm });
    this.#bytesAtKm = new Float64Array(reachKm + 1);
    this.#bytesLeft = heapMb * MB - COST.start;
  }

  /** Counts a node or a way, and says whether to keep it. A bare position has no `element`. */
  admits(km, element) {
    if (km <= this.affordableKm) {
      const cost = costOf(element);
      this.#bytesAtKm[km] += cost;
      this.#bytesLeft -= cost;
      while (this.#bytesLeft < 0 && this.affordableKm >= 0) {
        this.#bytesLeft += this.#bytesAtKm[this.affordableKm--];
      }
    }
    return this.affordableKm === this.reachKm;
  }

  assertEnough(file) {
    if (this.affordableKm === this.reachKm) return;
    const limit = `for the ${this.heapMb} MB of memory that an import may use here`;
    throw badMap(
      file,
      this.affordableKm < 0
        ? `holds too much in the area itself ${limit}. Choose a smaller area, or give it more memory (see docs/maps.md).`
        : `holds too much within ${this.reachKm} km of the area ${limit}. It fits with --reach ${this.affordableKm}.`,
    );
  }
}
