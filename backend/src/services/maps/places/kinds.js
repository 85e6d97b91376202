import { setImmediate } from 'node:timers/promises';
import { COST } from './costs.js';
import { kindWords } from './kindWords.js';
import { keyOf } from './words.js';

const keysIn = (list = '') => list.split(/[,\n]/).map(keyOf);

// OpenStreetMap's own English word counts as much as this many languages do.
const VOTES_OF_TAG = 20;
// A related word that this many languages give, such as "metro", is as good as a name.
const COMMON_VOTES = 5;

/** What a kind is called, as `[key, cost, votes]`. Its own names are free; related words cost. */
function* namesOf({ types, wordings }) {
  yield [keyOf(types.at(-1)), 0, VOTES_OF_TAG];
  for (const { name = '', aliases, terms } of wordings) {
    const nameKey = keyOf(name);
    for (const key of [nameKey, ...keysIn(aliases)]) yield [key, 0];
    // The schema names some kinds for mappers: "Sjukhusområde" is the grounds of a "sjukhus".
    const isCore = (key) => key.length >= 6 && nameKey.startsWith(key);
    for (const key of keysIn(terms)) yield [key, isCore(key) ? COST.kind : COST.relatedWord];
  }
}

/** The ways that a word may be a plural, or have an article at its end, as `[key, cost]`. */
const stemsOf = (key) => [
  [key, 0],
  [key.replace(/ies$/, 'y'), 0],
  [key.replace(/s$/, ''), 0],
  [key.replace(/es$/, ''), 0],
  [key.replace(/[nte]$/, ''), key.length > 6 ? 0 : COST.kindEnding],
  [key.replace(/(e[nrt]|[ao]r)$/, ''), key.length > 7 ? 0 : COST.kindEnding],
];

/** The kinds of place that a map has, by the words for them. */
export class Kinds {
  #byKey = new Map();

  static async of(places) {
    const byType = new Map();
    for (const place of places) {
      for (const type of place.types ?? [])
        byType.get(type)?.push(place) ?? byType.set(type, [place]);
    }
    const kinds = new Kinds();
    for (const kind of await kindWords()) {
      const members = byType
        .get(kind.types[0])
        ?.filter(({ types }) => kind.types.every((it) => types.includes(it)));
      if (!members?.length) continue;
      kinds.#add(kind, new Set(members));
      await setImmediate();
    }
    return kinds;
  }

  #add(kind, places) {
    for (const [key, cost, votes = 1] of namesOf(kind)) {
      if (key.length < 2) continue;
      const meanings = this.#byKey.get(key) ?? this.#byKey.set(key, []).get(key);
      const known = meanings.find((it) => it.places === places);
      if (!known) meanings.push({ places, cost, votes });
      else if (cost < known.cost) Object.assign(known, { cost, votes });
      else if (cost === known.cost) known.votes += votes;
    }
  }

  /** What the words with this key may mean, as `{places, cost, votes}`, likeliest first. */
  called(key) {
    return stemsOf(key)
      .filter(([stem]) => stem === key || stem.length >= 3)
      .flatMap(([stem, extra]) =>
        (this.#byKey.get(stem) ?? []).map(({ places, cost, votes }) => ({
          places,
          votes,
          cost: (votes >= COMMON_VOTES ? Math.min(cost, COST.kind) : cost) + extra,
        })),
      )
      .sort((a, b) => a.cost - b.cost || b.votes - a.votes);
  }
}
