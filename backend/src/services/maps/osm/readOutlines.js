import { NodeTable } from './nodeTable.js';

const wayIdsOf = ({ members = [] }) =>
  members.filter(({ type }) => type === 'way').map(({ ref }) => ref);

const nodeIdsOf = ({ refs = [] }) => refs;

/** Whether an extract has every way and node of a way's or a relation's outline. */
export function hasWholeOutline({ ways, nodes }, element) {
  const pieces = [element, ...wayIdsOf(element).map((id) => ways.get(id))];
  return pieces.every((piece) => piece && nodeIdsOf(piece).every((id) => nodes.has(id)));
}

/** An extract of only the ways and nodes that outline some ways and relations. */
export async function readOutlines(scan, elements, onProgress = () => {}) {
  const [ways, nodes] = [new Map(), new NodeTable()];
  const wayIds = new Set(elements.flatMap(wayIdsOf));
  await scan('way', (id, refs) => wayIds.has(id) && ways.set(id, { refs }), {
    until: () => ways.size === wayIds.size,
    onProgress: (share) => onProgress(share / 2),
  });
  const nodeIds = new Set([...elements, ...ways.values()].flatMap(nodeIdsOf));
  await scan('node', (id, lng, lat) => nodeIds.has(id) && nodes.add(id, lng, lat), {
    until: () => nodes.size === nodeIds.size,
    onProgress: (share) => onProgress((1 + share) / 2),
  });
  return { ways, nodes };
}
