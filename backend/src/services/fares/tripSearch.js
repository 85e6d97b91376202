import { priceTrip } from './pricing.js';

const SOME_SECONDS = 600;

/** Swedish writes dates the ISO way. */
const wallClock = (time, timeZone) =>
  new Date(time).toLocaleString('sv', { timeZone }).slice(0, 16).replace(' ', 'T');

/** The rules of the road for a co-op's cars at a moment, as the map's functions take them. */
export const drivingOf = ({ taxiLanes, timezone }, now) => ({
  taxiLanes,
  localTime: wallClock(now, timezone),
});

/** What `cheapestRoute` and `cheapestTrip` need to find the lowest fare. */
export function searchByFare(map, driving, rates, minutesOf) {
  const pace =
    (minutesOf({ seconds: 2 * SOME_SECONDS }) - minutesOf({ seconds: SOME_SECONDS })) /
    SOME_SECONDS;
  return {
    map,
    driving,
    costOf: (route) => priceTrip(rates, { km: route.km, minutes: minutesOf(route) }).fare,
    secondsPerKm: rates.perKm && rates.perKm / (rates.perMin * pace),
  };
}

/** The same for a drive that nobody pays for. */
export const searchByTime = (map, driving) => ({
  map,
  driving,
  costOf: ({ seconds }) => seconds,
  secondsPerKm: 0,
});
