import { EVENT } from '../../../../common/events.js';
import { RIDE, pickupOf } from '../../../../common/rides.js';
import { OFFER_MS, SEARCH_MS, SECOND } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { changeRide } from '../rides/change.js';
import { endRide } from '../rides/ending.js';
import { nearestFreeDriver } from './candidates.js';
import { closeOpenOffer, expiryOf, noteMissedOffer, viewOffer } from './offers.js';

const MAX_OFFERS = 5;
const LOOK_AGAIN_MS = SECOND;

async function offerToNearest(change) {
  const { ctx, tx, ride, now } = change;
  const wanted = {
    coopId: ride.coopId,
    pickup: pickupOf(ride),
    riderId: ride.riderId,
    rideId: ride.id,
  };
  for (let driver; (driver = await nearestFreeDriver(tx, wanted, now));) {
    // Another ride's search may have offered to this driver a moment ago; the index then says no.
    const [offer] = await tx.offer.createManyAndReturn({
      data: {
        rideId: ride.id,
        driverId: driver.userId,
        isRetry: ride.redispatched,
        pickupKm: Math.round(driver.metres / 10) / 100,
        sentAt: new Date(now),
      },
      skipDuplicates: true,
    });
    if (offer) {
      change.afterCommit(() =>
        ctx.realtime.toUser(offer.driverId, EVENT.offer, viewOffer(ctx, offer, ride)),
      );
      return offer;
    }
  }
  return null;
}

/** Takes a ride's search one step on, from wherever it stands, and sets the deadline for the next. */
export async function continueSearch(change) {
  const { tx, ride, now } = change;
  if (ride.status !== RIDE.requested) return undefined;
  const comeBackAt = (time) => schedule(tx, DEADLINE.search, ride.id, time);
  const offers = await tx.offer.findMany({
    where: { rideId: ride.id, isRetry: ride.redispatched },
  });
  const open = offers.find(({ response }) => response === 'pending');
  if (open && now < expiryOf(open)) return comeBackAt(expiryOf(open));
  if (open) {
    await closeOpenOffer(change, 'expired');
    await noteMissedOffer(change, open.driverId);
  }

  const endsAt = +ride.searchStartedAt + SEARCH_MS;
  if (offers.length >= MAX_OFFERS || now >= endsAt) return endRide(change, 'giveUp');
  if (ride.paymentStatus !== 'authorized' || now + OFFER_MS > endsAt) return comeBackAt(endsAt);
  const offer = await offerToNearest(change);
  return comeBackAt(offer ? expiryOf(offer) : now + LOOK_AGAIN_MS);
}

export const advanceSearch = (ctx, rideId) => changeRide(ctx, rideId, continueSearch);
