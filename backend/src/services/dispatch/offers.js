import { EVENT } from '../../../../common/events.js';
import { dropOf, pickupOf } from '../../../../common/rides.js';
import { OFFER_MS } from '../../../../common/rules.js';
import { announceAccount } from '../accounts/users.js';

const MAX_MISSED_OFFERS = 3;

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
});

export const findOpenOffer = (db, driverId) =>
  db.offer.findFirst({ where: { driverId, response: 'pending' }, include: { ride: true } });

export async function showOpenOffer(ctx, driverId) {
  const offer = await findOpenOffer(ctx.db, driverId);
  return offer && ctx.clock.now() < expiryOf(offer) ? viewOffer(ctx, offer, offer.ride) : null;
}

export async function closeOpenOffer({ ctx, tx, ride, afterCommit }, response) {
  const [offer] = await tx.offer.updateManyAndReturn({
    where: { rideId: ride.id, response: 'pending' },
    data: { response },
  });
  if (offer)
    afterCommit(() =>
      ctx.realtime.toUser(offer.driverId, EVENT.offerClosed, { offerId: offer.id }),
    );
}

export async function noteMissedOffer({ ctx, tx, afterCommit }, userId) {
  const { missedOffers, online } = await tx.driverProfile.update({
    where: { userId },
    data: { missedOffers: { increment: 1 } },
  });
  if (!online || missedOffers < MAX_MISSED_OFFERS) return;
  await tx.driverProfile.update({
    where: { userId },
    data: { online: false, offlineReason: 'missed_offers' },
  });
  afterCommit(() => announceAccount(ctx, userId));
}
