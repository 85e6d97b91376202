import { Refusal } from '../../../refusal.js';
import { withUserLocked } from '../../accounts/locks.js';
import { signedOut } from '../../accounts/sessions.js';
import { firstRequestOf } from '../../dispatch/placeInLine.js';
import { liveQuote } from '../../fares/quotes.js';
import { lockDriver } from '../../members/profile.js';
import { chooseCard } from '../../payments/cards.js';
import { cardDeclined } from '../../payments/declines.js';
import { findUnpaidRide } from '../../rides/debt.js';
import { assertNoActiveRide } from '../../rides/history.js';
import { createRide } from '../../rides/moves.js';
import { rideRequested, settleAndWait } from '../ride.js';

const HOLD_PATIENCE_MS = 8000;

async function assertMayRequest(tx, riderId) {
  const leaving = await tx.deletionRequest.count({ where: { userId: riderId, status: 'open' } });
  if (leaving) throw signedOut();
  // A member may be accepting an offer at this very moment.
  await lockDriver(tx, riderId);
  await assertNoActiveRide(tx, riderId);
  const unpaid = await findUnpaidRide(tx, riderId);
  if (unpaid) {
    const message = 'Your last payment did not go through. Pay it to ride again.';
    throw new Refusal(402, 'payment_due', message, { rideId: unpaid.id });
  }
}

/** The ride, its hold and its deadlines are stored together or not at all. */
async function storeRequest(tx, now, riderId, { quoteId, paymentMethodId, note, wayBack }) {
  const repeated = await tx.ride.findFirst({ where: { quoteId, riderId } });
  if (repeated) return repeated;
  await assertMayRequest(tx, riderId);
  const quote = await liveQuote(tx, { id: quoteId, riderId, rideId: null }, now);
  const card = await chooseCard(tx, riderId, paymentMethodId);
  const ride = await createRide(tx, quote, now, {
    note: note || null,
    firstRequestedAt: await firstRequestOf(tx, quote, now),
  });
  await rideRequested({ tx, ride, now }, { ...card, wayBack });
  return ride;
}

/** Returns the ride's id. The search for a driver starts once the hold is in place. */
export async function requestRide(ctx, riderId, order) {
  const ride = await withUserLocked(ctx, riderId, (tx) =>
    storeRequest(tx, ctx.clock.now(), riderId, order),
  );
  if (ride.paymentStatus !== 'pending') return ride.id;
  // So that the search sees drivers where they are now, not where they were a second ago.
  await ctx.tracker.flush();
  await settleAndWait(ctx, ride.id, HOLD_PATIENCE_MS);
  const declinedHold = await ctx.db.paymentOperation.findFirst({
    where: { rideId: ride.id, step: 0, ride: { endReason: 'card_declined' } },
  });
  if (declinedHold) throw cardDeclined(declinedHold);
  return ride.id;
}
