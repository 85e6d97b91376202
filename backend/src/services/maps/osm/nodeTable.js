const SCALE = 1e7;

function doubled(array) {
  const larger = new array.constructor(array.length * 2);
  larger.set(array);
  return larger;
}

/** Positions by node id. Typed arrays, since a city has more nodes than fit in a Map. */
export class NodeTable {
  size = 0;
  #ids = new Float64Array(1024);
  #positions = new Int32Array(2048);
  #sorted = true;

  add(id, lng, lat) {
    if (this.size === this.#ids.length) {
      this.#ids = doubled(this.#ids);
      this.#positions = doubled(this.#positions);
    }
    if (id < this.#ids[this.size - 1]) this.#sorted = false;
    this.#ids[this.size] = id;
    this.#positions[2 * this.size] = Math.round(lng * SCALE);
    this.#positions[2 * this.size + 1] = Math.round(lat * SCALE);
    this.size++;
  }

  #sort() {
    const ids = this.#ids;
    const positions = this.#positions;
    const order = new Uint32Array(this.size).map((_, i) => i).sort((a, b) => ids[a] - ids[b]);
    this.#ids = ids.map((_, i) => ids[order[i]]);
    this.#positions = positions.map((_, i) => positions[2 * order[i >> 1] + (i & 1)]);
    this.#sorted = true;
  }

  #indexOf(id) {
    if (!this.#sorted) this.#sort();
    let low = 0;
    let high = this.size - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.#ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.size > 0 && this.#ids[low] === id ? low : -1;
  }

  has(id) {
    return this.#indexOf(id) >= 0;
  }

  /** `[lng, lat]`, or undefined for a node that was cut off the extract. */
  positionOf(id) {
    const at = this.#indexOf(id);
    if (at < 0) return undefined;
    return [this.#positions[2 * at] / SCALE, this.#positions[2 * at + 1] / SCALE];
  }

  lineOf(refs) {
    const line = refs.map((id) => this.positionOf(id));
    // A filtered list is given room to grow, which a million short roads cannot spare.
    return line.includes(undefined) ? line.filter(Boolean) : line;
  }
}
