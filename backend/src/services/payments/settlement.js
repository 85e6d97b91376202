import { Refusal } from '../../refusal.js';
import { amountOwed } from '../rides/debt.js';
import { chooseCard } from './cards.js';
import { appendOperation, isPending, ledgerChanged, operationsOf } from './ledger.js';

export const cardDeclined = () =>
  new Refusal(402, 'card_declined', 'Your card was declined. Try another card.');

/** While any operation is unanswered it adds none and returns that one, so two taps pay once. */
export async function orderDebtPayment(change, paymentMethodId) {
  const { tx, ride } = change;
  const operations = await operationsOf(tx, ride.id);
  if (operations.some(isPending)) return operations.find(isPending);
  const card = await chooseCard(tx, ride.riderId, paymentMethodId);
  await ledgerChanged(change);
  return appendOperation(change, operations, { kind: 'charge', amount: amountOwed(ride), ...card });
}
