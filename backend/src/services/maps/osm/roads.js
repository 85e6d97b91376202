const CLASSES = {
  highway: ['motorway', 'motorway_link', 'trunk', 'trunk_link'],
  major: ['primary', 'primary_link', 'secondary', 'secondary_link', 'tertiary', 'tertiary_link'],
  minor: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service', 'track', 'pedestrian', 'busway'],
};
const LANES = ['footway', 'steps', 'path', 'cycleway'];
const CLASS_OF = new Map(
  Object.entries(CLASSES).flatMap(([name, highways]) => highways.map((highway) => [highway, name])),
);

/** How a way is drawn, or undefined if it is not wide enough for a car. */
export const roadClass = (tags) => (tags.area === 'yes' ? undefined : CLASS_OF.get(tags.highway));

export const isDrivable = (tags) =>
  Boolean(roadClass(tags)) && !['pedestrian', 'busway'].includes(tags.highway);

/** The stretches of a way that lie inside the extract. Joining them would invent a road. */
export function stretchesOf(way, nodes) {
  const stretches = [[]];
  for (const ref of way.refs) {
    if (nodes.has(ref)) stretches.at(-1).push(ref);
    else stretches.push([]);
  }
  return stretches.filter((refs) => refs.length > 1);
}

/** The letter or number of a bus bay or a loading lane, which means nothing away from its site. */
export const isBayName = (name) => /^[A-Z\d]{1,2}([ ,;/-]+[A-Z\d]{1,2})*$/.test(name);

function withoutBayName(tags) {
  const isStreet = ['highway', 'major', 'minor'].includes(roadClass(tags));
  return !isStreet && isBayName(tags.name) ? { ...tags, name: undefined } : tags;
}

/** Roads, and lanes and steps that have a name, as `{tags, line}`. */
export const roadsOf = ({ ways, nodes }) =>
  [...ways.values()]
    .filter(({ tags }) => roadClass(tags) || (tags.name && LANES.includes(tags.highway)))
    .flatMap((way) => {
      const tags = withoutBayName(way.tags);
      return stretchesOf(way, nodes).map((refs) => ({ tags, line: nodes.lineOf(refs) }));
    });
