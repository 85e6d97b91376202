import { bisectRight } from 'd3-array';
import { RIDE } from '../../../../common/rides.js';
import { decodeLine, locate, metresBetween } from '../../../../common/routeLine.js';
import { SECOND } from '../../../../common/rules.js';

// A leg is the driver's route to their next stop, and how far along it they are.

export const OFF_ROUTE_METRES = 25;
const BACKWARDS_METRES = 40;
const LOOK_AHEAD_METRES = 100;
/** How far ahead a car is looked for. If it is beyond that, it only gets a new route. */
const LOOK_AHEAD_METRES_PER_SECOND = 45;
/** Only this much of a route is kept decoded, as whole ones for thousands of cars fill the memory. */
const STRETCH_METRES = 800;

export const openLeg = ({ id, polyline, minutes }) => ({
  routeId: id,
  polyline,
  minutes,
  stretch: null,
  along: null,
  ts: 0,
  origin: null,
});

/** A part of a line, which keeps the whole line's length and its metres along. */
function cutStretch(line, from, to) {
  const part = (values) =>
    values.slice(Math.max(0, bisectRight(line.along, from) - 1), bisectRight(line.along, to) + 1);
  // Spelled out, since V8 gives each spread copy a shape of its own, which slows every ping.
  const { length, ruler } = line;
  return { points: part(line.points), along: part(line.along), length, ruler, to };
}

const stretchFrom = (line, along) =>
  cutStretch(line, along - BACKWARDS_METRES, along + STRETCH_METRES);

/**
 * The leg of a route that was just planned from the fix. It is decoded now, while routes take
 * turns, since the next pings of many cars may come together.
 */
export const beginLeg = (route, fix, along) => ({
  ...openLeg(route),
  stretch: stretchFrom(decodeLine(route.polyline), along),
  along,
  ts: fix.ts,
  origin: fix,
});

/** Looks along the whole route at first, and after that only as far as the car could have got. */
function locateOnLeg(leg, fix) {
  if (leg.along === null) {
    const line = decodeLine(leg.polyline);
    const spot = locate(line, fix);
    leg.stretch = stretchFrom(line, spot.along);
    return spot;
  }
  const from = leg.along - BACKWARDS_METRES;
  const to =
    leg.along + LOOK_AHEAD_METRES + (LOOK_AHEAD_METRES_PER_SECOND * (fix.ts - leg.ts)) / SECOND;
  if (to > leg.stretch.to) {
    leg.stretch = cutStretch(decodeLine(leg.polyline), from, to + STRETCH_METRES);
  }
  return locate(leg.stretch, fix, { from, to });
}

/** Moves along the leg with the fix. Returns false if the driver has left the route. */
export function followLeg(leg, fix) {
  const { along, offset } = locateOnLeg(leg, fix);
  const tolerance = Math.max(OFF_ROUTE_METRES, 2 * (fix.accuracy ?? 0));
  if (offset <= tolerance && along >= (leg.along ?? 0) - BACKWARDS_METRES) {
    leg.along = Math.max(along, leg.along ?? 0);
    leg.ts = fix.ts;
    return true;
  }
  // A car waiting in a yard is off the road, but a new route would be the same one.
  return Boolean(leg.origin) && metresBetween(leg.origin, fix) <= tolerance;
}

function minutesLeft({ minutes, stretch, along }) {
  const driven = along ? along / stretch.length : 0;
  return Math.round(10 * minutes * Math.max(0, 1 - driven)) / 10;
}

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
  routeId: leg?.routeId ?? null,
});
