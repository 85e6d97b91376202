import { roadClass, stretchesOf } from '../osm/roads.js';

const isOpenToCars = (tags) => ['yes', 'designated'].includes(tags.motorcar ?? tags.motor_vehicle);

// Ferries and car trains are left out: the meter charges for kilometres driven and knows no tickets.
const isRoad = ({ tags }) =>
  !tags.route && (roadClass(tags) || (tags.highway && isOpenToCars(tags)));

const isRestriction = ({ tags }) => tags.type?.startsWith('restriction');
const isBorder = ({ tags }) =>
  tags.boundary === 'administrative' && ['2', '4'].includes(tags.admin_level);

/**
 * What Valhalla needs of an extract: roads, turn restrictions and borders. All is numbered afresh,
 * since Valhalla aborts on ids that are out of order or negative, as editors save them.
 */
export function roadNetwork(extract) {
  const network = { nodes: [], ways: [], relations: [] };
  const newIds = { node: new Map(), way: new Map() };

  function addNode(id) {
    if (!newIds.node.has(id)) {
      const [lng, lat] = extract.nodes.positionOf(id);
      const tags = extract.points.get(id)?.tags;
      newIds.node.set(id, network.nodes.push({ id: network.nodes.length + 1, lat, lng, tags }));
    }
    return newIds.node.get(id);
  }

  function addWay(way, tags) {
    for (const refs of stretchesOf(way, extract.nodes)) {
      const id = network.ways.length + 1;
      network.ways.push({ id, refs: refs.map(addNode), tags });
      newIds.way.set(way.id, id);
    }
  }

  function addRelation(members, tags) {
    const renumbered = members.map((old) => ({ ...old, ref: newIds[old.type]?.get(old.ref) }));
    if (renumbered.some(({ ref }) => !ref)) return;
    network.relations.push({ id: network.relations.length + 1, members: renumbered, tags });
  }

  for (const way of extract.ways.values()) if (isRoad(way)) addWay(way, way.tags);

  for (const relation of extract.relations.values()) {
    if (isRestriction(relation)) addRelation(relation.members, relation.tags);
    if (!isBorder(relation)) continue;
    const outline = relation.members.filter(({ type }) => type === 'way');
    if (!outline.every(({ ref }) => extract.ways.has(ref))) continue;
    for (const { ref } of outline) if (!newIds.way.has(ref)) addWay(extract.ways.get(ref), {});
    addRelation(outline, relation.tags);
  }
  return network;
}
