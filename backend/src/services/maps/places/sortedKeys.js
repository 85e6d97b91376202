import { bisector } from 'd3-array';

const AFTER_ALL = '\uffff';

// The usual order would compare two texts three times at each step.
const bisectLeft = bisector((key, text) => (key < text ? -1 : 0)).left;

/** Names in the order of their letters, to find those that start with a text or nearly do. */
export class SortedKeys {
  constructor(names) {
    this.names = names.toSorted((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
    this.keys = this.names.map(({ key }) => key);
  }

  /** Visits the names that start with `start`, or only those that are no longer if `whole`. */
  visit(start, whole, visit, [from, to] = [0, this.keys.length]) {
    const { keys, names } = this;
    for (let at = bisectLeft(keys, start, from, to); at < to; at++) {
      if (whole ? keys[at] !== start : !keys[at].startsWith(start)) return;
      visit(names[at]);
    }
  }

  /** As `visit`, for each text that is one wrong, missing, extra or swapped letter from `key`. */
  visitTypos(key, whole, visit) {
    const { keys } = this;
    let [from, to] = [0, keys.length];
    for (let i = 0; i <= key.length && from < to; i++) {
      const [before, letter, after] = [key.slice(0, i), key.slice(i, i + 1), key.slice(i + 1)];
      from = bisectLeft(keys, before, from, to);
      to = bisectLeft(keys, before + AFTER_ALL, from, to);
      if (letter) this.visit(before + after, whole, visit, [from, to]);
      if (after) this.visit(before + after[0] + letter + after.slice(1), whole, visit, [from, to]);

      // Only the letters that some name has at this point are worth trying.
      for (let at = bisectLeft(keys, `${before}\0`, from, to); at < to;) {
        const start = keys[at].slice(0, i + 1);
        const next = bisectLeft(keys, start + AFTER_ALL, at + 1, to);
        if (letter) this.visit(start + after, whole, visit, [at, next]);
        this.visit(start + letter + after, whole, visit, [at, next]);
        at = next;
      }
    }
  }
}
