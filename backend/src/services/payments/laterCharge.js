import { Refusal } from '../../refusal.js';
import { pick } from '../pick.js';
import { amountOwed } from '../rides/debt.js';
import { appendOperation, isPending, operationsOf } from './ledger.js';

/** Charges what an admin has just confirmed to the ride's own card, as its hold is long closed. */
export async function orderConfirmedCharge(change) {
  const operations = await operationsOf(change.tx, change.ride.id);
  if (operations.some(isPending)) {
    const message = 'The card service has yet to answer about this ride. Try again in a minute.';
    throw new Refusal(409, 'payment_pending', message);
  }
  const card = pick(operations[0], ['cardId', 'brand', 'last4']);
  const charge = { kind: 'charge', amount: amountOwed(change.ride), ...card };
  await appendOperation(change, operations, charge);
}
