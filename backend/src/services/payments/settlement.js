import { amountOwed } from '../rides/debt.js';
import { chooseCard } from './cards.js';
import { appendOperation, isPending, ledgerChanged, operationsOf } from './ledger.js';

/**
 * A bank check that ran out, or that the rider leaves for another card, is to be called off before
 * they pay again. Returns true if there is one.
 */
export async function leaveBankCheck(change, paymentMethodId) {
  const { tx, ride, now } = change;
  const check = (await operationsOf(tx, ride.id)).find(({ bankUrl }) => bankUrl);
  if (!check) return false;
  const { cardId } = await chooseCard(tx, ride.riderId, paymentMethodId);
  if (cardId === check.cardId && now < check.giveUpAt) return false;
  await tx.paymentOperation.update({ where: { id: check.id }, data: { giveUpAt: new Date(now) } });
  await ledgerChanged(change);
  return true;
}

/** While any operation is unanswered it adds none and returns that one, so two taps pay once. */
export async function orderDebtPayment(change, { paymentMethodId, wayBack }) {
  const { tx, ride } = change;
  const operations = await operationsOf(tx, ride.id);
  if (operations.some(isPending)) return operations.find(isPending);
  const card = await chooseCard(tx, ride.riderId, paymentMethodId);
  await ledgerChanged(change);
  const charge = { kind: 'charge', amount: amountOwed(ride), ...card, wayBack };
  return appendOperation(change, operations, charge);
}
