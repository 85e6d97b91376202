import { Refusal } from '../../refusal.js';
import { amountOwed } from '../rides/debt.js';
import { updateRide } from '../rides/moves.js';
import { chooseCard } from './cards.js';
import { appendOperation, isPending, operationsOf } from './ledger.js';
import { nextRefund } from './plan.js';

export const cardDeclined = () =>
  new Refusal(402, 'card_declined', 'Your card was declined. Try another card.');

/** While any operation is unanswered it adds none and returns that one, so two taps pay once. */
export async function orderDebtPayment(change, paymentMethodId) {
  const { tx, ride } = change;
  const operations = await operationsOf(tx, ride.id);
  if (operations.some(isPending)) return operations.find(isPending);
  const card = await chooseCard(tx, ride.riderId, paymentMethodId);
  return appendOperation(change, operations, { kind: 'charge', amount: amountOwed(ride), ...card });
}

/** Gives back all that was paid for an ended ride, and forgives what was not. */
export async function orderRefund(change, reason) {
  const { tx, ride } = change;
  if (!ride.endedAt) throw new Refusal(409, 'ride_active', 'End the ride before refunding it.');
  if (!ride.amountDue) throw new Refusal(409, 'nothing_charged', 'This ride cost nothing.');
  const operations = await operationsOf(tx, ride.id);
  const again = ride.refundReason && !operations.some(isPending) && nextRefund(operations);
  if (again) await appendOperation(change, operations, again);
  if (!ride.refundReason) await updateRide(change, { refundReason: reason });
}
