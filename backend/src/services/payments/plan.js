import { amountOwed } from '../rides/debt.js';
import { DECLINE } from './declines.js';

// Pure rules: given a ride and its ledger, what to ask of the processor next, and where it stands.

const succeeded = (operations, ...kinds) =>
  operations.filter(({ kind, status }) => status === 'succeeded' && kinds.includes(kind));
const total = (operations) => operations.reduce((sum, { amount }) => sum + amount, 0);

const payments = (operations) => succeeded(operations, 'capture', 'charge');

const sameCard = ({ cardId, brand, last4 }) => ({ cardId, brand, last4 });

/** A refund acts on one payment, so a larger one takes several operations. */
function nextRefund(ride, operations) {
  const refunds = succeeded(operations, 'refund');
  const ordered = ride.refundOrdered - total(refunds);
  const leftOf = ({ amount, amountReversed, ref }) =>
    amount - amountReversed - total(refunds.filter(({ targetRef }) => targetRef === ref));
  const payment = ordered > 0 && payments(operations).find((paid) => leftOf(paid) > 0);
  if (!payment) return undefined;
  const amount = Math.min(ordered, leftOf(payment));
  return { kind: 'refund', amount, targetRef: payment.ref, ...sameCard(payment) };
}

/** A payment that was under way when its debt was forgiven undoes the write-off, and goes back. */
function amountsOf(ride, operations) {
  const amountCollected = total(payments(operations));
  const overpaid = Math.max(0, -amountOwed({ ...ride, amountCollected }));
  return {
    amountCollected,
    amountRefunded: total(succeeded(operations, 'refund')),
    amountChargedBack: operations.reduce((sum, { amountReversed }) => sum + amountReversed, 0),
    amountWrittenOff: ride.amountWrittenOff - overpaid,
    refundOrdered: ride.refundOrdered + overpaid,
  };
}

/** Call it only when no operation is pending. Returns nothing when the ride needs nothing. */
export function nextOperation(ride, operations) {
  const [hold] = succeeded(operations, 'authorize');
  if (!ride.endedAt || !hold) return undefined;
  const tried = (kind) => operations.some((operation) => operation.kind === kind);
  const captured = succeeded(operations, 'capture').length > 0;
  const current = { ...ride, ...amountsOf(ride, operations) };
  const owed = amountOwed(current);
  const onHold = { targetRef: hold.ref, ...sameCard(hold) };

  if (!tried('capture') && !tried('void') && owed > 0) {
    return { kind: 'capture', amount: Math.min(owed, hold.amount), ...onHold };
  }
  if (!captured && !tried('void')) return { kind: 'void', amount: hold.amount, ...onHold };
  // Processors capture no more than the hold, so any rest is a payment of its own.
  if (captured && !tried('charge') && owed > 0)
    return { kind: 'charge', amount: owed, ...sameCard(hold) };
  return nextRefund(current, operations);
}

function statusOf(ride, operations) {
  const [hold] = succeeded(operations, 'authorize');
  if (!hold) return operations[0].status === 'pending' ? 'pending' : 'voided';
  const working = operations.some(({ status }) => status === 'pending');
  if (!ride.endedAt) return 'authorized';
  if (amountOwed(ride) > 0) {
    const declined = operations.some(
      ({ status, declineCode }) => status === 'declined' && declineCode !== DECLINE.tooSmall,
    );
    return declined || !working ? 'failed' : 'authorized';
  }
  if (ride.amountCollected > ride.amountRefunded) return 'captured';
  if (working) return 'authorized';
  return ride.amountRefunded > 0 ? 'refunded' : 'voided';
}

/** The ride's payment columns, as its ledger has them. */
export function paymentState(ride, operations) {
  const amounts = amountsOf(ride, operations);
  return {
    ...amounts,
    paymentStatus: statusOf({ ...ride, ...amounts }, operations),
    paymentRef: succeeded(operations, 'authorize')[0]?.ref ?? null,
  };
}
