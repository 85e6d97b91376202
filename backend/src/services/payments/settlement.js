import { Refusal, notFound } from '../../refusal.js';
import { changeRide, updateRide } from '../rides/change.js';
import { chooseCard } from './cards.js';
import { appendOperation, operationsOf, settleSoon } from './ledger.js';
import { amountOwed, nextRefund } from './plan.js';

export const cardDeclined = () =>
  new Refusal(402, 'card_declined', 'Your card was declined. Try another card.');

const isPending = ({ status }) => status === 'pending';

/** "Pay now". While any operation is unanswered it adds none, so two taps make one payment. */
export async function payDebt(ctx, riderId, rideId, { paymentMethodId }) {
  const charge = await changeRide(ctx, rideId, async (change) => {
    const { tx, ride } = change;
    if (ride.riderId !== riderId) throw notFound('ride');
    if (ride.paymentStatus !== 'failed') return undefined;
    const operations = await operationsOf(tx, rideId);
    await settleSoon(change);
    if (operations.some(isPending)) return operations.find(isPending);
    const card = await chooseCard(tx, riderId, paymentMethodId);
    return appendOperation(change, operations, {
      kind: 'charge',
      amount: amountOwed(ride),
      ...card,
    });
  });
  if (!charge) return;
  const { kind, status } = await ctx.db.paymentOperation.findUnique({ where: { id: charge.id } });
  if (kind === 'charge' && status === 'declined') throw cardDeclined();
  if (kind !== 'charge' || status === 'pending') {
    throw new Refusal(409, 'payment_pending', 'The card service is slow. Check again in a minute.');
  }
}

/** Gives back all that was paid for an ended ride, and forgives what was not. */
export async function refundRide(change, reason) {
  const { tx, ride } = change;
  if (!ride.endedAt) throw new Refusal(409, 'ride_active', 'End the ride before refunding it.');
  if (!ride.amountDue) throw new Refusal(409, 'nothing_charged', 'This ride cost nothing.');
  const operations = await operationsOf(tx, ride.id);
  const again = ride.refundReason && !operations.some(isPending) && nextRefund(operations);
  if (again) await appendOperation(change, operations, again);
  if (!ride.refundReason) await updateRide(change, { refundReason: reason });
  await settleSoon(change);
}
