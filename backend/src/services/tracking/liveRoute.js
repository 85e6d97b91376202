import { randomUUID } from 'node:crypto';
import { EVENT } from '../../../../common/events.js';
import { dropPointOf, isTracked, legOf, meetingPointOf } from '../../../../common/rides.js';
import { decodeLine, locate, metresBetween, pointAt } from '../../../../common/routeLine.js';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { nullIfNoRoute, planRoute, quotedRoute } from '../fares/plannedRoute.js';
import { LAST_FIX_COLUMNS, lastFixOf, newerFix } from './fixes.js';
import { OFF_ROUTE_METRES, beginLeg, followLeg, openLeg, viewLocation } from './leg.js';

/** Below this speed, in metres a second, a phone's heading is noise. */
const MOVING_SPEED = 2;
/** A car this near the quoted route's start can still take it, whichever way it faces. */
const AT_START_METRES = 50;

/** The metres along the quoted route of a car that is on it, or null. */
function alongQuotedRoute(polyline, fix, heading) {
  const line = decodeLine(polyline);
  if (metresBetween(fix, line.points[0]) <= AT_START_METRES) return 0;
  const { along, offset } = locate(line, fix);
  const turned = heading === undefined ? 0 : heading - pointAt(line, along).heading;
  return offset <= OFF_ROUTE_METRES && Math.cos((turned * Math.PI) / 180) > 0 ? along : null;
}

/** The route that was quoted, or for a car that has left it, the cheapest way on. */
async function routeToDrop(ctx, coop, ride, fix, options) {
  const terms = await ctx.db.ride.findUnique({
    where: { id: ride.id },
    select: { polyline: true, routeSeconds: true, rates: true },
  });
  const along = alongQuotedRoute(terms.polyline, fix, options.heading);
  const quoted = along !== null && (await quotedRoute(ctx, coop, terms));
  if (quoted) return { ...quoted, along };
  return planRoute(ctx, coop, fix, dropPointOf(ride), { ...options, rates: terms.rates });
}

/** Routes from the fix to the next stop, stores that and tells both sides. Null if it cannot. */
export async function planLeg(ctx, ride, fix) {
  const leg = legOf(ride);
  const heading =
    fix.speed === null || fix.speed >= MOVING_SPEED ? (fix.heading ?? undefined) : undefined;
  const coop = await ctx.coops.get(ride.coopId);
  const options = { heading, turns: true, underWay: true };
  const planning =
    leg === 'drop'
      ? routeToDrop(ctx, coop, ride, fix, options)
      : planRoute(ctx, coop, fix, meetingPointOf(ride), options);
  const planned = await planning.catch(nullIfNoRoute);
  if (!planned) return null;

  const { polyline, km, minutes, turns, along = 0 } = planned;
  const route = { id: randomUUID(), rideId: ride.id, leg, polyline, km, minutes, turns };
  const promise =
    leg === 'pickup' && !ride.pickupDueAt
      ? { pickupDueAt: new Date(ctx.clock.now() + minutes * MINUTE) }
      : {};
  const { count } = await ctx.db.ride.updateMany({
    where: { id: ride.id, version: ride.version },
    data: { liveRoute: route, ...promise },
  });
  if (count === 0) return null;
  Object.assign(ride, promise);
  for (const id of [ride.riderId, ride.driverId]) ctx.realtime.toUser(id, EVENT.route, route);
  return beginLeg(route, fix, along);
}

/** Where the driver is and which way they are going, for an app that is catching up. */
export async function showLive(ctx, userId, rideId) {
  const ride = await ctx.db.ride.findFirst({
    where: { id: rideId, OR: [{ riderId: userId }, { driverId: userId }] },
    select: {
      id: true,
      status: true,
      driverId: true,
      liveRoute: true,
      driver: { select: { driver: { select: LAST_FIX_COLUMNS } } },
    },
  });
  if (!ride) throw notFound('ride');
  if (!isTracked(ride)) throw new Refusal(409, 'wrong_state', 'No driver is on this ride now.');
  const fix = newerFix(ctx.tracker.lastHeardOf(ride.driverId), lastFixOf(ride.driver.driver));
  const leg = ride.liveRoute && openLeg(ride.liveRoute);
  if (leg && fix) followLeg(leg, fix);
  return { route: ride.liveRoute, location: fix && viewLocation(ride, leg, fix, ctx.clock.now()) };
}
