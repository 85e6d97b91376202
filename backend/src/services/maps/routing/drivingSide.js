import { side } from '../geometry.js';

/**
 * Valhalla tells the side from a country's border and assumes the left without one, but few
 * extracts hold a whole border. Roundabouts tell it too: they run clockwise in left-hand traffic.
 */
export function drivingSideOf({ ways, nodes, relations }) {
  let leftBends = 0;
  for (const { tags, refs } of ways.values()) {
    if (tags.junction !== 'roundabout') continue;
    const line = nodes.lineOf(refs);
    for (let i = 2; i < line.length; i++) {
      leftBends += Math.sign(side(line[i - 2], line[i - 1], line[i]));
    }
  }
  if (leftBends !== 0) return leftBends > 0 ? 'right' : 'left';
  const saysLeft = ({ tags }) => tags.boundary && tags.driving_side === 'left';
  return [...relations.values()].some(saysLeft) ? 'left' : 'right';
}
