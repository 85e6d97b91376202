import { metresBetween } from '../../../../../common/routeLine.js';
import { FAR_FROM_PLACE_METRES } from '../../../../../common/rules.js';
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

const wayBetween = (map, ...places) =>
  quickestWay(map, ...places.map(({ lat, lng }) => ({ lat, lng })));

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
  const way = await wayBetween(map, from, to);
  if (way && isQuickEnough(way, seconds)) return { metres: way.metres, unseenSeconds: seconds };
  return { metres: 0, unknownMetres: seconds > GUESS_AFTER_SECONDS ? straight : 0 };
}

/** Whether the GPS stuck, and came back only at the drop-off. */
export const hasLeaptTo = (drop, lastFix, lastPing) =>
  metresBetween(lastPing, drop) <= AT_PLACE_METRES &&
  metresBetween(lastFix, drop) > FAR_FROM_PLACE_METRES;

/** The leg that a stuck GPS hid. The car did drive it, but nothing tells when it set off. */
export async function stuckEnd(map, from, to) {
  const way = await wayBetween(map, from, to);
  return { metres: way?.metres ?? metresBetween(from, to), unseenSeconds: Infinity };
}
