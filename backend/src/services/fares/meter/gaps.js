import { metresBetween } from '../../../../../common/routeLine.js';
import { AT_PLACE_METRES, secondsBetween } from './fixes.js';
import { facing, quickestWay } from './roads.js';

/** A longer wait between fixes is a gap, in which the car took roads that nobody saw. */
export const GAP_SECONDS = 20;
/** Distance covered in a longer gap is only a guess. */
export const GUESS_AFTER_SECONDS = 120;
/** A way up to this many times the straight line is direct. */
const DIRECT = 1.2;
/**
 * How much faster than its pace nearby, or than the router expects, a car may have gone. A winding
 * way gets less benefit of the doubt, because the rider would pay for its being the wrong one.
 */
const HASTE = { direct: 1.5, winding: 1.1 };

/** Whether the car can have taken a way: there was time for it, and it is no long detour. */
function fits(way, { straight, seconds, pace }) {
  if (!way || way.metres < 0.9 * straight - AT_PLACE_METRES) return false;
  if (way.metres > 4 * straight + 200) return false;
  const allowed = seconds * (way.metres < DIRECT * straight ? HASTE.direct : HASTE.winding);
  return way.seconds <= allowed || way.metres <= pace * allowed;
}

/** The likeliest way that fits the time. When none does, the straight line, which cannot be over. */
export async function bridge(map, gap) {
  const { from, to, start, end, straight, matched } = gap;
  // The matcher takes the shortest way, but drivers take the quickest.
  const onward = start && end && (await quickestWay(map, facing(start, -1), facing(end, 1)));
  if (fits(onward, gap) && onward.metres <= DIRECT * (matched ?? straight)) return onward.metres;
  const anyWay = await quickestWay(map, start ?? from, end ?? to);
  const way = [anyWay, onward, matched && { metres: matched }].find((way) => fits(way, gap));
  return way?.metres ?? straight;
}

/**
 * The leg before the first fix or after the last. A trip may end short of its drop-off, so the way
 * there, or else the straight line, counts only if the phone was silent for long enough to drive it.
 */
export async function silentEnd(map, from, to, pace) {
  const seconds = secondsBetween(from, to);
  const straight = metresBetween(from, to);
  if (!(seconds > GAP_SECONDS / 2 && straight > AT_PLACE_METRES)) return { metres: 0 };
  const way = await quickestWay(map, from, to);
  const taken = [way, { metres: straight }].find((way) => fits(way, { straight, seconds, pace }));
  if (taken) return { metres: taken.metres, unseenSeconds: seconds };
  return { metres: 0, unknownMetres: seconds > GUESS_AFTER_SECONDS ? straight : 0 };
}
