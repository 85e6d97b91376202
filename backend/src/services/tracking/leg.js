import { RIDE } from '../../../../common/rides.js';
import { decodeLine, locate, metresBetween } from '../../../../common/routeLine.js';
import { SECOND } from '../../../../common/rules.js';

// A leg is the driver's route to their next stop, and how far along it they are.

const OFF_ROUTE_METRES = 25;
const BACKWARDS_METRES = 40;
const LOOK_AHEAD_METRES = 100;
const FAST_METRES_PER_SECOND = 45;

export const legName = (ride) => (ride.status === RIDE.inProgress ? 'drop' : 'pickup');

export const openLeg = (route) => ({ route, line: decodeLine(route.polyline), along: null, ts: 0 });

/** Moves along the leg with the fix. Returns false if the driver has left the route. */
export function followLeg(leg, fix) {
  const ahead = LOOK_AHEAD_METRES + (FAST_METRES_PER_SECOND * (fix.ts - leg.ts)) / SECOND;
  const window =
    leg.along === null ? {} : { from: leg.along - BACKWARDS_METRES, to: leg.along + ahead };
  const { along, offset } = locate(leg.line, fix, window);
  const tolerance = Math.max(OFF_ROUTE_METRES, 2 * (fix.accuracy ?? 0));
  if (offset <= tolerance && along >= (leg.along ?? 0) - BACKWARDS_METRES) {
    leg.along = Math.max(along, leg.along ?? 0);
    leg.ts = fix.ts;
    return true;
  }
  // A car waiting in a yard is off the road, but a new route would be the same one.
  return Boolean(leg.origin) && metresBetween(leg.origin, fix) <= tolerance;
}

const minutesLeft = ({ route, line, along }) =>
  Math.round(10 * route.minutes * (1 - ((along ?? 0) / line.length || 0))) / 10;

/** The `driver:location` message. */
export const viewLocation = (ride, leg, { lat, lng, heading, speed, ts }, serverTime) => ({
  rideId: ride.id,
  lat,
  lng,
  heading,
  speed,
  ts,
  serverTime,
  etaMin: leg && ride.status !== RIDE.arrived ? minutesLeft(leg) : null,
  routeId: leg?.route.id ?? null,
});
