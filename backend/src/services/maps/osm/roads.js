const CLASSES = {
  highway: ['motorway', 'motorway_link', 'trunk', 'trunk_link'],
  major: ['primary', 'primary_link', 'secondary', 'secondary_link', 'tertiary', 'tertiary_link'],
  minor: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service', 'track', 'pedestrian', 'busway'],
};
const CLASS_OF = new Map(
  Object.entries(CLASSES).flatMap(([name, highways]) => highways.map((highway) => [highway, name])),
);

/** How a way is drawn, or undefined if it is not wide enough for a car. */
export const roadClass = (tags) => (tags.area === 'yes' ? undefined : CLASS_OF.get(tags.highway));

export const isDrivable = (tags) =>
  Boolean(roadClass(tags)) && !['pedestrian', 'busway'].includes(tags.highway);
