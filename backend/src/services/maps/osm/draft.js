/** Collects points and lines as OpenStreetMap data for writePbf. Lines join where they share a point. */
export function createDraft() {
  const nodes = [];
  const ways = [];
  const relations = [];
  const nodeAt = new Map();

  const addNode = ({ lat, lng }, tags) => nodes.push({ id: nodes.length + 1, lat, lng, tags });

  function junction(point) {
    const key = `${point.lat.toFixed(7)},${point.lng.toFixed(7)}`;
    if (!nodeAt.has(key)) nodeAt.set(key, addNode(point));
    return nodeAt.get(key);
  }

  const addWay = (points, tags) =>
    ways.push({ id: ways.length + 1, refs: points.map(junction), tags });

  const addRelation = (members, tags) =>
    relations.push({ id: relations.length + 1, members, tags });

  return { nodes, ways, relations, addNode, addWay, addRelation, junction };
}
