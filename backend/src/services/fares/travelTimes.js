import { DAY, HOUR } from '../../../../common/rules.js';

export const TRIPS_REMEMBERED = 1000;

/** Pulling out, finding the door and parking, which a router does not count. */
const ALLOWANCE_MIN = 1;
const STARTING_PACE = 1.3;

const modelMinutes = (seconds) => seconds / 60 + ALLOWANCE_MIN;

export function learnTravelTimes(trips, { now }) {
  const paces = trips
    .filter((trip) => trip.startedAt > now - 30 * DAY && trip.startedAt < now + HOUR)
    .slice(0, 30)
    .map((trip) => trip.actualMin / modelMinutes(trip.seconds))
    .filter((pace) => pace > 0.4 && pace < 5)
    .concat(STARTING_PACE, STARTING_PACE, STARTING_PACE)
    .sort((a, b) => a - b);
  const pace = paces[paces.length >> 1];
  return ({ seconds }, { underWay = false } = {}) =>
    pace * (underWay ? seconds / 60 : modelMinutes(seconds));
}
