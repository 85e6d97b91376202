import { EVENT } from '../../../../common/events.js';
import { pickupOf } from '../../../../common/rides.js';
import { OFFER_MS, SEARCH_MS, SECOND } from '../../../../common/rules.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { nearestFreeDriver } from './candidates.js';
import { expiryOf, viewOffer } from './offers.js';

const MAX_OFFERS = 5;
const LOOK_AGAIN_MS = SECOND;

async function offerToNearest(change) {
  const { tx, ride, now } = change;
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
      change.afterCommit((ctx) =>
        ctx.realtime.toUser(offer.driverId, EVENT.offer, viewOffer(ctx, offer, ride)),
      );
      return offer;
    }
  }
  return null;
}

const searchEndOf = (ride) => +ride.searchStartedAt + SEARCH_MS;

export const scheduleSearchEnd = ({ tx, ride }) =>
  schedule(tx, DEADLINE.search, ride.id, searchEndOf(ride));

export const stopSearch = ({ tx, ride }) => unschedule(tx, [DEADLINE.search], ride.id);

/** Makes an offer if it can. Returns when to look again, or null if the search is over. */
async function takeStep(change) {
  const { tx, ride, now } = change;
  const offers = await tx.offer.findMany({
    where: { rideId: ride.id, isRetry: ride.redispatched },
  });
  const open = offers.find(({ response }) => response === 'pending');
  if (open) return expiryOf(open);
  const endsAt = searchEndOf(ride);
  if (offers.length >= MAX_OFFERS || now >= endsAt) return null;
  if (ride.paymentStatus !== 'authorized' || now + OFFER_MS > endsAt) return endsAt;
  const offer = await offerToNearest(change);
  return offer ? expiryOf(offer) : now + LOOK_AGAIN_MS;
}

/** Takes a ride's search one step on, and sets the deadline for the next. */
export async function continueSearch(change) {
  const lookAgainAt = await takeStep(change);
  if (lookAgainAt) await schedule(change.tx, DEADLINE.search, change.ride.id, lookAgainAt);
  return { isOver: !lookAgainAt };
}
