import { roadClass, stretchesOf } from '../osm/roads.js';

const isOpenToCars = (tags) => ['yes', 'designated'].includes(tags.motorcar ?? tags.motor_vehicle);

// Ferries and car trains are left out: the meter charges for kilometres driven and knows no tickets.
const isRoad = ({ tags }) =>
  !tags.route && (roadClass(tags) || (tags.highway && isOpenToCars(tags)));

const isRestriction = ({ tags }) => tags.type?.startsWith('restriction');

/**
 * What Valhalla needs of an extract: roads and turn restrictions. All is numbered afresh, since
 * Valhalla aborts on ids that are out of order or negative, as editors save them.
 */
export function roadNetwork(extract, drivingSide) {
  const [nodes, ways, relations] = [[], [], []];
  const newIds = { node: new Map(), way: new Map() };

  function addNode(id) {
    if (!newIds.node.has(id)) {
      const [lng, lat] = extract.nodes.positionOf(id);
      const tags = extract.points.get(id)?.tags;
      newIds.node.set(id, nodes.push({ id: nodes.length + 1, lat, lng, tags }));
    }
    return newIds.node.get(id);
  }

  for (const way of [...extract.ways.values()].filter(isRoad)) {
    const tags = { driving_side: drivingSide, ...way.tags };
    for (const refs of stretchesOf(way, extract.nodes)) {
      newIds.way.set(way.id, ways.push({ id: ways.length + 1, refs: refs.map(addNode), tags }));
    }
  }

  for (const { members, tags } of [...extract.relations.values()].filter(isRestriction)) {
    const renumbered = members.map((old) => ({ ...old, ref: newIds[old.type]?.get(old.ref) }));
    if (renumbered.every(({ ref }) => ref)) {
      relations.push({ id: relations.length + 1, members: renumbered, tags });
    }
  }
  return { nodes, ways, relations };
}
