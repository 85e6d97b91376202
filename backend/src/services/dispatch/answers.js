import { Refusal, notFound } from '../../refusal.js';
import { changeRide, moveRide } from '../rides/change.js';
import { activeRideOf } from '../rides/history.js';
import { watchForAbandonment } from '../rides/silence.js';
import { DEADLINE, unschedule } from '../deadlines/schedule.js';
import { closeOpenOffer, expiryOf, findOpenOffer } from './offers.js';
import { continueSearch } from './search.js';

async function accept(change, driverId) {
  const { ctx, tx, ride, now } = change;
  // The update also locks the profile, so that going offline and accepting cannot both succeed.
  const { count } = await tx.driverProfile.updateMany({
    where: { userId: driverId, online: true, status: 'approved' },
    data: { missedOffers: 0 },
  });
  if (count === 0) throw new Refusal(409, 'driver_offline', 'Go online to accept rides.');
  if (await tx.ride.count({ where: activeRideOf(driverId) })) {
    throw new Refusal(409, 'ride_active', 'You already have a ride under way.');
  }
  await closeOpenOffer(change, 'accepted');
  await moveRide(change, 'accept', { driverId, acceptedAt: new Date(now) });
  await unschedule(tx, [DEADLINE.search], ride.id);
  await watchForAbandonment(change);
  change.afterCommit(() => ctx.tracker.startLeg(driverId));
}

async function decline(change, driverId) {
  await closeOpenOffer(change, 'declined');
  await change.tx.driverProfile.update({ where: { userId: driverId }, data: { missedOffers: 0 } });
  await continueSearch(change);
}

export async function answerOffer(ctx, driverId, { offerId, accept: accepted }) {
  const sent = await ctx.db.offer.findFirst({ where: { id: offerId, driverId } });
  if (!sent) throw notFound('offer');
  await changeRide(ctx, sent.rideId, async (change) => {
    const offer = await change.tx.offer.findUnique({ where: { id: offerId } });
    const isOpen = offer.response === 'pending' && change.now < expiryOf(offer);
    if (isOpen) return (accepted ? accept : decline)(change, driverId);
    const isTheirs = change.ride.driverId === driverId;
    if (accepted === isTheirs) return undefined;
    if (isTheirs) throw new Refusal(409, 'wrong_state', 'You have already accepted this ride.');
    const why =
      change.ride.cancelledBy === 'rider' ? 'The rider cancelled.' : 'That offer has expired.';
    throw new Refusal(409, 'offer_expired', why);
  });
}

/** Passes on the offer of a driver who is no longer available. */
export async function withdrawOffer(ctx, driverId) {
  const offer = await findOpenOffer(ctx.db, driverId);
  if (!offer) return;
  await changeRide(ctx, offer.rideId, async (change) => {
    const open = await findOpenOffer(change.tx, driverId);
    if (open?.id === offer.id) await decline(change, driverId);
  });
}
