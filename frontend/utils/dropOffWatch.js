import { metresBetween } from '../../common/routeLine.js';
import { AT_DROP_METRES, FAR_FROM_PLACE_METRES } from '../../common/rules.js';
import { progressOn } from './guidance';

/**
 * Returns a function that takes each fix of a trip, and says whether the car has halted at the
 * drop-off and then driven so far that the server prices the trip at that halt. `line` is the
 * planned route.
 */
export function createDropOffWatch(drop, line) {
  let along = null;
  let halt = null;
  return (fix, moving) => {
    along = progressOn(line, fix, along);
    // The route may pass close to the drop-off on its way there, as in a one-way system.
    const stillOnTheWay = along !== null && line.length - along > AT_DROP_METRES;
    if (!moving && !stillOnTheWay && metresBetween(fix, drop) <= AT_DROP_METRES) halt = fix;
    return halt !== null && metresBetween(fix, halt) > FAR_FROM_PLACE_METRES;
  };
}
