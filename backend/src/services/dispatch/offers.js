import { EVENT } from '../../../../common/events.js';
import { dropOf, meetingPointOf, pickupOf } from '../../../../common/rides.js';
import { OFFER_MS } from '../../../../common/rules.js';
import { planRoute } from '../fares/plannedRoute.js';

export const expiryOf = (offer) => +offer.sentAt + OFFER_MS;

/** An offer does not identify the rider. */
const viewOffer = (ctx, offer, ride) => ({
  id: offer.id,
  rideId: ride.id,
  driverId: offer.driverId,
  response: offer.response,
  sentAt: offer.sentAt,
  expiresAt: new Date(expiryOf(offer)),
  serverTime: ctx.clock.now(),
  pickupKm: offer.pickupKm,
  pickupMin: offer.pickupMin,
  km: ride.quotedKm,
  minutes: ride.quotedMin,
  fare: ride.quotedFare,
  currency: ride.currency,
  pickup: pickupOf(ride),
  drop: dropOf(ride),
  hasToll: ride.hasToll,
});

/** Routing is too slow for the ride's transaction, so an offer is stored with the straight line. */
async function withWayToPickup(ctx, offer, ride) {
  if (offer.pickupMin !== null) return offer;
  try {
    const { lastLat: lat, lastLng: lng } = await ctx.db.driverProfile.findUnique({
      where: { userId: offer.driverId },
    });
    const coop = await ctx.coops.get(ride.coopId);
    const way = await planRoute(ctx, coop, { lat, lng }, meetingPointOf(ride), { underWay: true });
    const data = {
      pickupKm: Math.round(way.km * 100) / 100,
      pickupMin: Math.max(1, Math.round(way.minutes)),
    };
    return await ctx.db.offer.update({ where: { id: offer.id }, data });
  } catch (err) {
    if (err.code !== 'no_route') ctx.log.error({ err, rideId: ride.id }, 'offer not routed');
    return offer;
  }
}

export async function sendOffer(ctx, stored, ride) {
  const offer = await withWayToPickup(ctx, stored, ride);
  // The rider may have cancelled while the way was being worked out.
  if (offer.response !== 'pending') return;
  ctx.realtime.toUser(offer.driverId, EVENT.offer, viewOffer(ctx, offer, ride));
}

export const findOpenOffer = (db, driverId) =>
  db.offer.findFirst({ where: { driverId, response: 'pending' }, include: { ride: true } });

export async function showOpenOffer(ctx, driverId) {
  const offer = await findOpenOffer(ctx.db, driverId);
  if (!offer || ctx.clock.now() >= expiryOf(offer)) return null;
  return viewOffer(ctx, await withWayToPickup(ctx, offer, offer.ride), offer.ride);
}

export async function closeOpenOffer({ tx, ride, afterCommit }, response) {
  const [offer] = await tx.offer.updateManyAndReturn({
    where: { rideId: ride.id, response: 'pending' },
    data: { response },
  });
  if (offer)
    afterCommit((ctx) =>
      ctx.realtime.toUser(offer.driverId, EVENT.offerClosed, { offerId: offer.id }),
    );
}

/** Returns the ride's open offer if its time had run out. */
export async function closeLapsedOffer(change) {
  const open = await change.tx.offer.findFirst({
    where: { rideId: change.ride.id, response: 'pending' },
  });
  if (!open || change.now < expiryOf(open)) return null;
  await closeOpenOffer(change, 'expired');
  return open;
}

export const hasAccepted = async (db, driverId, rideId) =>
  (await db.offer.count({ where: { rideId, driverId, response: 'accepted' } })) > 0;

export const timesAsked = ({ tx, ride }, driverId) =>
  tx.offer.count({ where: { rideId: ride.id, driverId } });
