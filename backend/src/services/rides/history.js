import { NO_HOLD_REASONS } from '../../../../common/rides.js';
import { Refusal, notFound } from '../../refusal.js';
import { isSamePlace } from '../maps/index.js';
import { newestFirst } from '../paging.js';
import { administers, loadRide, loadRides, viewRide } from './views.js';

const RECENT_PLACES = 5;

/** A request that got no hold never became a trip. It is listed only while its payment is in doubt. */
export const REAL_RIDES = {
  OR: [{ endReason: null }, { endReason: { notIn: NO_HOLD_REASONS } }, { needsReview: true }],
};

const activeRideOf = (userId) => ({
  endedAt: null,
  OR: [{ riderId: userId }, { driverId: userId }],
});

export async function assertNoActiveRide(
  db,
  userId,
  message = 'You already have a ride under way.',
) {
  if (await db.ride.count({ where: activeRideOf(userId) })) {
    throw new Refusal(409, 'ride_active', message);
  }
}

export async function showRide(ctx, user, id) {
  const ride = await loadRide(ctx, id);
  if (![ride.riderId, ride.driverId].includes(user.id) && !administers(user, ride))
    throw notFound('ride');
  return viewRide(ctx, ride, user);
}

export async function showActiveRide(ctx, user) {
  const [ride] = await loadRides(ctx, { where: activeRideOf(user.id) });
  return ride ? viewRide(ctx, ride, user) : null;
}

/** Two queries, because each can walk its own index where one with OR would sort them all. */
export async function listRides(ctx, user, page) {
  const roles = [
    { riderId: user.id, ...REAL_RIDES },
    ...(user.driver ? [{ driverId: user.id }] : []),
  ];
  const lists = await Promise.all(
    roles.map((where) => loadRides(ctx, { ...newestFirst(where, page), omit: { polyline: true } })),
  );
  return lists
    .flat()
    .sort((a, b) => (a.id < b.id ? 1 : -1))
    .slice(0, page.limit)
    .map((ride) => viewRide(ctx, ride, user));
}

export async function recentDestinations(ctx, riderId) {
  const rides = await ctx.db.ride.findMany({
    ...newestFirst({ riderId, dropLabel: { not: null } }, { limit: 10 * RECENT_PLACES }),
    select: { dropLabel: true, dropLat: true, dropLng: true },
  });
  const places = rides.map(({ dropLabel, dropLat, dropLng }) => ({
    label: dropLabel,
    lat: dropLat,
    lng: dropLng,
  }));
  const isFirst = (place, index) =>
    places.findIndex((other) => isSamePlace(place, other)) === index;
  return places.filter(isFirst).slice(0, RECENT_PLACES);
}
