import { EVENT } from '../../../../common/events.js';
import { dropOf, pickupOf } from '../../../../common/rides.js';
import { OFFER_MS } from '../../../../common/rules.js';

export const expiryOf = (offer) => +offer.sentAt + OFFER_MS;

/** An offer does not identify the rider. */
export const viewOffer = (ctx, offer, ride) => ({
  id: offer.id,
  rideId: ride.id,
  driverId: offer.driverId,
  response: offer.response,
  sentAt: offer.sentAt,
  expiresAt: new Date(expiryOf(offer)),
  serverTime: ctx.clock.now(),
  pickupKm: offer.pickupKm,
  km: ride.quotedKm,
  minutes: ride.quotedMin,
  fare: ride.quotedFare,
  currency: ride.currency,
  pickup: pickupOf(ride),
  drop: dropOf(ride),
  hasToll: ride.hasToll,
});

export const findOpenOffer = (db, driverId) =>
  db.offer.findFirst({ where: { driverId, response: 'pending' }, include: { ride: true } });

export async function showOpenOffer(ctx, driverId) {
  const offer = await findOpenOffer(ctx.db, driverId);
  return offer && ctx.clock.now() < expiryOf(offer) ? viewOffer(ctx, offer, offer.ride) : null;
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
