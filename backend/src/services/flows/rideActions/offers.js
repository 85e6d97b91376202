import { Refusal, notFound } from '../../../refusal.js';
import { expiryOf, findOpenOffer } from '../../dispatch/offers.js';
import { changeRide } from '../changeRide.js';
import { offerAccepted, offerDeclined } from '../ride.js';

export async function answerOffer(ctx, driverId, { offerId, accept: accepted }) {
  const sent = await ctx.db.offer.findFirst({ where: { id: offerId, driverId } });
  if (!sent) throw notFound('offer');
  await changeRide(ctx, sent.rideId, async (change) => {
    const offer = await change.tx.offer.findUnique({ where: { id: offerId } });
    const isOpen = offer.response === 'pending' && change.now < expiryOf(offer);
    if (isOpen) return (accepted ? offerAccepted : offerDeclined)(change, driverId);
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
    if (open?.id === offer.id) await offerDeclined(change, driverId);
  });
}
