import { encodePoints } from '../../../../../common/routeLine.js';

const STEPS = { odd: 2, even: 2, all: 1 };

/** Returns the function that gives an element's street, from its tags or its street's relation. */
export function streetFinder({ relations }) {
  const related = new Map();
  for (const { tags, members } of relations.values()) {
    if (tags.type !== 'associatedStreet' || !tags.name) continue;
    for (const { type, ref, role } of members) {
      if (role !== 'street') related.set(`${type} ${ref}`, tags.name);
    }
  }
  return ({ type, id, tags }) =>
    tags['addr:street'] ?? tags['addr:place'] ?? related.get(`${type} ${id}`);
}

/**
 * The runs of houses that `addr:interpolation` ways stand for, as `{street, from, to, step, line}`
 * with the position of the run's start.
 */
export function* houseRunsOf({ ways, points, nodes }, streetOf) {
  for (const way of ways.values()) {
    const rule = way.tags['addr:interpolation'];
    const step = STEPS[rule] ?? Number(rule);
    if (!(step >= 1)) continue;
    const numbered = way.refs.flatMap((ref, at) => {
      const point = points.get(ref);
      const number = Number.parseInt(point?.tags['addr:housenumber'], 10);
      return number >= 0 ? [{ at, number, point }] : [];
    });
    for (const [i, end] of numbered.slice(1).entries()) {
      const start = numbered[i];
      const street = streetOf(start.point) ?? streetOf(end.point) ?? streetOf(way);
      if (!street || start.number === end.number) continue;
      const line = nodes.lineOf(way.refs.slice(start.at, end.at + 1));
      const spots = line.map(([lng, lat]) => ({ lat, lng }));
      yield {
        ...spots[0],
        street,
        from: start.number,
        to: end.number,
        step,
        line: encodePoints(spots),
      };
    }
  }
}
