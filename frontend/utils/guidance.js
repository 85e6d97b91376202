import { locate, pointAt } from '../../common/routeLine.js';

const ON_ROUTE_METRES = 60;
const NOISE_METRES = 30;
const LOOK_AHEAD_METRES = 300;
const DOUBT_PER_METRE = 0.1;
/** A turn stays on show until the car is clearly through it. */
const PASSED_METRES = 10;
const IN_VIEW_METRES = 800;

/**
 * How far along a line a car is, or null when it has left it. Looking near `before` first keeps a
 * route that passes a place twice in order.
 */
export function progressOn(line, position, before) {
  const reached = before ?? 0;
  const corners = line.along.filter((at) => at > reached && at < reached + LOOK_AHEAD_METRES);
  const doubt = ({ along, offset }) => offset + Math.abs(along - reached) * DOUBT_PER_METRE;
  const [near] = [reached, ...corners]
    .map((from) => locate(line, position, { from, to: from }))
    .filter(({ along, offset }) => offset <= NOISE_METRES && along >= reached - NOISE_METRES)
    .sort((a, b) => doubt(a) - doubt(b));
  if (near) return Math.max(reached, near.along);

  const { along, offset } = locate(line, position);
  return offset <= ON_ROUTE_METRES ? along : null;
}

/** The `[west, south, east, north]` of the road just ahead, or null once the end is in view. */
function frameAhead(line, along) {
  const until = along + IN_VIEW_METRES;
  if (until >= line.length) return null;
  const between = line.points.filter((_, i) => line.along[i] > along && line.along[i] < until);
  const points = [pointAt(line, along), ...between, pointAt(line, until)];
  const [lngs, lats] = ['lng', 'lat'].map((axis) => points.map((point) => point[axis]));
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/** The next turn and what is left of the route. The first of its turns only says how to set off. */
export function guidanceAt({ turns, minutes }, line, along) {
  const turn = turns.slice(1).find((next) => next.along + PASSED_METRES > along) ?? turns.at(-1);
  const metresLeft = line.length - along;
  return {
    turn: turn && { ...turn, metres: Math.max(0, turn.along - along) },
    frame: frameAhead(line, along),
    metresLeft,
    minutesLeft: (minutes * metresLeft) / line.length || 0,
  };
}
