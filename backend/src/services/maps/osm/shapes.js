import { areaContains } from '../geometry.js';

const isClosed = (refs) => refs.length > 3 && refs[0] === refs.at(-1);

/** Joins ways end to end. Rings that the extract's edge cut open are dropped. */
function ringsOf(ways) {
  const loose = ways.map(({ refs }) => refs);
  const rings = [];
  while (loose.length > 0) {
    let ring = loose.pop();
    while (!isClosed(ring)) {
      const end = ring.at(-1);
      const at = loose.findIndex((refs) => refs[0] === end || refs.at(-1) === end);
      if (at < 0) break;
      const [next] = loose.splice(at, 1);
      ring = ring.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}

const memberWays = (extract, relation, isWanted = () => true) =>
  relation.members
    .filter((member) => member.type === 'way' && isWanted(member))
    .map(({ ref }) => extract.ways.get(ref))
    .filter(Boolean);

/** The coordinates of a MultiPolygon for a closed way or a multipolygon relation. */
export function polygonsOf(extract, element) {
  const outlines = (ways) =>
    ringsOf(ways)
      .map((refs) => extract.nodes.lineOf(refs))
      .filter((ring) => ring.length > 3);
  if (element.type === 'way') return outlines([element]).map((ring) => [ring]);

  const holes = outlines(memberWays(extract, element, ({ role }) => role === 'inner'));
  return outlines(memberWays(extract, element, ({ role }) => role !== 'inner')).map((ring) => {
    const ground = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
    return [ring, ...holes.filter(([[lng, lat]]) => areaContains(ground, { lat, lng }))];
  });
}

export function meanOf(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

/** The middle of any element, or undefined if none of it is in the extract. */
export function centreOf(extract, element) {
  if (element.type === 'node') return { lat: element.lat, lng: element.lon };
  const ways = element.type === 'way' ? [element] : memberWays(extract, element);
  const positions = ways.flatMap(({ refs }) => extract.nodes.lineOf([...new Set(refs)]));
  if (positions.length === 0) return undefined;
  return meanOf(positions.map(([lng, lat]) => ({ lat, lng })));
}

/** Tagged nodes, ways and multipolygons. */
export function* elementsOf(extract) {
  yield* extract.points.values();
  yield* extract.ways.values();
  for (const relation of extract.relations.values()) {
    if (relation.tags.type === 'multipolygon') yield relation;
  }
}
