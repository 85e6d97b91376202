import { locate } from '../../common/routeLine.js';

const ON_ROUTE_METRES = 60;
const LOOK_BACK_METRES = 30;
const LOOK_AHEAD_METRES = 300;
/** A turn stays on show until the car is clearly through it. */
const PASSED_METRES = 10;

/**
 * How far along a line a car is, or null when it has left it. Looking near `before` first keeps a
 * route that passes a place twice in order.
 */
export function progressOn(line, position, before) {
  const from = Math.max(0, (before ?? 0) - LOOK_BACK_METRES);
  const near = locate(line, position, { from, to: from + LOOK_AHEAD_METRES });
  const { along, offset } = near.offset <= ON_ROUTE_METRES / 2 ? near : locate(line, position);
  return offset <= ON_ROUTE_METRES ? along : null;
}

/** The next turn and what is left of the route. The first of its turns only says how to set off. */
export function guidanceAt({ turns, minutes }, line, along) {
  const turn = turns.slice(1).find((next) => next.along + PASSED_METRES > along) ?? turns.at(-1);
  const metresLeft = line.length - along;
  return {
    turn: turn && { ...turn, metres: Math.max(0, turn.along - along) },
    metresLeft,
    minutesLeft: (minutes * metresLeft) / line.length || 0,
  };
}
