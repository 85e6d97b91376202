import { RIDE, pickupOf } from '../../../../common/rides.js';
import { OFFER_MS, SEARCH_MS } from '../../../../common/rules.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';
import { nearestFreeDriver } from './candidates.js';
import { expiryOf, sendOffer } from './offers.js';

const MAX_OFFERS = 5;

const lookAgainAt = ({ tx, ride }, time) => schedule(tx, DEADLINE.search, ride.id, time);

export const stopSearch = ({ tx, ride }) => unschedule(tx, [DEADLINE.search], ride.id);

/** No offer starts without its full time, so a search ends early unless it waits for the rider. */
const searchEndOf = ({ searchStartedAt, awaitingRider }) =>
  +searchStartedAt + SEARCH_MS - (awaitingRider ? 0 : OFFER_MS - 1);

async function stateOfSearch({ tx, ride, now }) {
  const offers = await tx.offer.findMany({
    where: { rideId: ride.id, isRetry: ride.redispatched },
  });
  const open = offers.find(({ response }) => response === 'pending');
  return { open, isOver: !open && (offers.length >= MAX_OFFERS || now >= searchEndOf(ride)) };
}

/** Sets the deadline of a search that goes on: the end of its open offer, or else its own. */
export async function continueSearch(change) {
  const { open, isOver } = await stateOfSearch(change);
  if (!isOver) await lookAgainAt(change, open ? expiryOf(open) : searchEndOf(change.ride));
  return { isOver };
}

export async function offerToNearest(change) {
  const { tx, ride, now } = change;
  if (ride.status !== RIDE.requested || ride.awaitingRider) return;
  const { open, isOver } = await stateOfSearch(change);
  if (open || isOver) return;
  const { id: rideId, coopId, riderId } = ride;
  const wanted = { coopId, pickup: pickupOf(ride), riderId, rideId };
  for (let driver; (driver = await nearestFreeDriver(tx, wanted, now));) {
    // Another ride's search may have offered to this driver a moment ago; the index then says no.
    const [offer] = await tx.offer.createManyAndReturn({
      data: {
        rideId,
        driverId: driver.userId,
        isRetry: ride.redispatched,
        pickupKm: Math.round(driver.metres / 10) / 100,
        sentAt: new Date(now),
      },
      skipDuplicates: true,
    });
    if (!offer) continue;
    await lookAgainAt(change, expiryOf(offer));
    change.afterCommit((ctx) => sendOffer(ctx, offer, ride));
    return;
  }
}
