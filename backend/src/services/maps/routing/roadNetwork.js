import { roadClass, stretchesOf } from '../osm/roads.js';
import { byDirection } from './timedDirections.js';

const isOpenToCars = (tags) => ['yes', 'designated'].includes(tags.motorcar ?? tags.motor_vehicle);

// Ferries and car trains are left out: the meter charges for kilometres driven and knows no tickets.
const isRoad = ({ tags }) =>
  !tags.route && (roadClass(tags) || (tags.highway && isOpenToCars(tags)));

const isRestriction = ({ tags }) => tags.type?.startsWith('restriction');

/** Of a road's two directions, a turn comes `from` the one that ends at its junction. */
function directionIn(role, directions, junction) {
  const meetsJunction = ({ refs, tags }) => {
    const isAtLastNode = (role === 'from') === (tags.oneway === 'yes');
    return junction.includes(refs.at(isAtLastNode ? -1 : 0));
  };
  return directions.find(meetsJunction) ?? directions[0];
}

/**
 * What Valhalla needs of an extract: roads and turn restrictions. All is numbered afresh, since
 * Valhalla aborts on ids that are out of order or negative, as editors save them.
 */
export function roadNetwork(extract, drivingSide) {
  const [nodes, ways, relations] = [[], [], []];
  const [nodeIds, newWays] = [new Map(), new Map()];

  function addNode(id) {
    if (!nodeIds.has(id)) {
      const [lng, lat] = extract.nodes.positionOf(id);
      const tags = extract.points.get(id)?.tags;
      nodeIds.set(id, nodes.push({ id: nodes.length + 1, lat, lng, tags }));
    }
    return nodeIds.get(id);
  }

  function addWay(refs, tags) {
    ways.push({ id: ways.length + 1, refs, tags });
    return ways.at(-1);
  }

  for (const way of [...extract.ways.values()].filter(isRoad)) {
    const directions = byDirection({ driving_side: drivingSide, ...way.tags });
    for (const stretch of stretchesOf(way, extract.nodes)) {
      const refs = stretch.map(addNode);
      newWays.set(
        way.id,
        directions.map((tags) => addWay(refs, tags)),
      );
    }
  }

  const nodesOf = ({ type, ref }) =>
    type === 'node' ? nodeIds.get(ref) : newWays.get(ref)?.[0].refs;

  for (const { members, tags } of [...extract.relations.values()].filter(isRestriction)) {
    if (!members.every((member) => member.type !== 'relation' && nodesOf(member))) continue;
    const junction = members.filter(({ role }) => role === 'via').flatMap(nodesOf);
    const newId = ({ type, ref, role }) =>
      type === 'node' ? nodeIds.get(ref) : directionIn(role, newWays.get(ref), junction).id;
    const renumbered = members.map((old) => ({ ...old, ref: newId(old) }));
    relations.push({ id: relations.length + 1, members: renumbered, tags });
  }
  return { nodes, ways, relations };
}
