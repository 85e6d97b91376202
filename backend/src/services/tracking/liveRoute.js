import { randomUUID } from 'node:crypto';
import { EVENT } from '../../../../common/events.js';
import { dropPointOf, isTracked, legOf, meetingPointOf } from '../../../../common/rides.js';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { nullIfNoRoute, planRoute } from '../fares/plannedRoute.js';
import { lastFixOf } from './fixes.js';
import { followLeg, openLeg, viewLocation } from './leg.js';

/** Below this speed, in metres a second, a phone's heading is noise. */
const MOVING_SPEED = 2;

/** Routes from the fix to the next stop, stores that and tells both sides. Null if it cannot. */
export async function planLeg(ctx, ride, fix) {
  const leg = legOf(ride);
  const stop = leg === 'drop' ? dropPointOf(ride) : meetingPointOf(ride);
  const heading =
    fix.speed === null || fix.speed >= MOVING_SPEED ? (fix.heading ?? undefined) : undefined;
  const coop = await ctx.coops.get(ride.coopId);
  const planned = await planRoute(ctx, coop, fix, stop, {
    heading,
    turns: true,
    underWay: true,
  }).catch(nullIfNoRoute);
  if (!planned) return null;

  const { polyline, km, minutes, turns } = planned;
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
  return { ...openLeg(route), along: 0, ts: fix.ts, origin: fix };
}

/** Where the driver is and which way they are going, for an app that is catching up. */
export async function showLive(ctx, userId, rideId) {
  await ctx.tracker.flush();
  const ride = await ctx.db.ride.findFirst({
    where: { id: rideId, OR: [{ riderId: userId }, { driverId: userId }] },
    include: { driver: { select: { driver: true } } },
  });
  if (!ride) throw notFound('ride');
  if (!isTracked(ride)) throw new Refusal(409, 'wrong_state', 'No driver is on this ride now.');
  const fix = lastFixOf(ride.driver.driver);
  const leg = ride.liveRoute && openLeg(ride.liveRoute);
  if (leg && fix) followLeg(leg, fix);
  return { route: ride.liveRoute, location: fix && viewLocation(ride, leg, fix, ctx.clock.now()) };
}
