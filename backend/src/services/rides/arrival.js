import { hasArrivedFarOff, meetingPointOf } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import {
  FAR_FROM_PLACE_METRES,
  LOCATION_STALE_MS,
  NO_SHOW_AFTER_MS,
} from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { assertCanMove } from './moves.js';

/** Kept up in a straight line for half a minute or more, so it is less than a car's top speed. */
const SUSTAINED_METRES_PER_SECOND = 50;

export const farthestDrivenIn = (milliseconds) =>
  (SUSTAINED_METRES_PER_SECOND * milliseconds) / 1000;

/** Whether the car's last fix proves that it was far from the meeting point at a moment. */
export function wasFarOff(ride, car, moment) {
  if (!car) return false;
  const gap = Math.abs(moment - car.ts);
  const unseen = gap > LOCATION_STALE_MS ? farthestDrivenIn(gap) : 0;
  return metresBetween(car, meetingPointOf(ride)) > FAR_FROM_PLACE_METRES + unseen;
}

export const isAtMeetingPoint = (ride, car) => Boolean(car) && !wasFarOff(ride, car, car.ts);

export function assertNoShow({ ride, now }, car) {
  assertCanMove(ride, 'takeBackArrival');
  if (hasArrivedFarOff(ride) || wasFarOff(ride, car, now)) {
    throw new Refusal(409, 'too_far', 'Wait at the meeting point before saying that nobody came.');
  }
  if (now - ride.waitingSince < NO_SHOW_AFTER_MS) {
    throw new Refusal(409, 'too_early', 'Wait five minutes before saying that nobody came.');
  }
}
