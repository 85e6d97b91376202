import { metresBetween } from '../../common/routeLine.js';
import { AT_DROP_METRES, FAR_FROM_PLACE_METRES } from '../../common/rules.js';
import { progressOn } from './guidance';

/** Clear of the drop-off by more than a GPS error. */
const LEFT_METRES = AT_DROP_METRES + 50;

/**
 * Returns a function that takes each fix of a trip, and says whether the car has halted at the
 * drop-off and then driven away. `line` is the planned route.
 */
export function createDropOffWatch(drop, line) {
  let along = null;
  let halted = false;
  return (fix, moving) => {
    const metres = metresBetween(fix, drop);
    along = progressOn(line, fix, along);
    // The route may pass close to the drop-off on its way there, as in a one-way system.
    const stillOnTheWay = along !== null && line.length - along > FAR_FROM_PLACE_METRES;
    halted ||= !moving && metres <= AT_DROP_METRES && !stillOnTheWay;
    return halted && metres > LEFT_METRES;
  };
}
