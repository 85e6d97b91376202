import { metresBetween } from '../../../../../common/routeLine.js';
import { secondsBetween } from './fixes.js';
import { facing, quickestWay } from './roads.js';

/** A longer wait between fixes is a gap, in which the car took roads that nobody saw. */
export const GAP_SECONDS = 20;
/** Distance covered in a longer silence is only a guess. */
export const GUESS_AFTER_SECONDS = 120;
/** How much faster than its pace nearby, or than the router expects, a car may have gone. */
const HASTE = 1.3;
const AT_PLACE_METRES = 50;

const isQuickEnough = (way, seconds) => way.seconds <= HASTE * seconds + GAP_SECONDS;

/** The likeliest way that fits the time. When none does, the straight line, which cannot be over. */
export async function bridge(map, leg) {
  const { from, to, start, end, straight, matched, seconds, pace } = leg;
  const fits = (way) =>
    way &&
    way.metres >= 0.9 * straight &&
    way.metres <= 4 * straight + 200 &&
    (isQuickEnough(way, seconds) || way.metres <= HASTE * pace * seconds);

  // The matcher takes the shortest way, but drivers take the quickest.
  const onward = start && end && (await quickestWay(map, facing(start, -1), facing(end, 1)));
  if (fits(onward) && onward.metres <= HASTE * (matched ?? Infinity)) return onward.metres;
  const anyWay = await quickestWay(map, start ?? from, end ?? to);
  return [anyWay, matched && { metres: matched }].find(fits)?.metres ?? straight;
}

/**
 * The leg before the first fix or after the last. A trip may end short of its drop-off, so the way
 * there counts only if the silence was long enough to drive it.
 */
export async function silentEnd(map, from, to) {
  const seconds = secondsBetween(from, to);
  const straight = metresBetween(from, to);
  if (!(seconds > GAP_SECONDS && straight > AT_PLACE_METRES)) return { metres: 0 };
  const way = await quickestWay(map, ...[from, to].map(({ lat, lng }) => ({ lat, lng })));
  if (way && isQuickEnough(way, seconds)) return { metres: way.metres, unseenSeconds: seconds };
  return { metres: 0, unknownMetres: seconds > GUESS_AFTER_SECONDS ? straight : 0 };
}
