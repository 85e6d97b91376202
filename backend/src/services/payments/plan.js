import { amountOwed } from '../rides/debt.js';

// Pure rules: given a ride and its ledger, what to ask of the processor next, and where it stands.

const succeeded = (operations, ...kinds) =>
  operations.filter(({ kind, status }) => status === 'succeeded' && kinds.includes(kind));
const total = (operations) => operations.reduce((sum, { amount }) => sum + amount, 0);

const payments = (operations) => succeeded(operations, 'capture', 'charge');

const sameCard = ({ cardId, brand, last4 }) => ({ cardId, brand, last4 });

function unrefundedPayment(operations) {
  const refunded = succeeded(operations, 'refund').map(({ targetRef }) => targetRef);
  return payments(operations).find(({ ref }) => !refunded.includes(ref));
}

export function nextRefund(operations) {
  const payment = unrefundedPayment(operations);
  return (
    payment && {
      kind: 'refund',
      amount: payment.amount,
      targetRef: payment.ref,
      ...sameCard(payment),
    }
  );
}

/** Call it only when no operation is pending. Returns nothing when the ride needs nothing. */
export function nextOperation(ride, operations) {
  const [hold] = succeeded(operations, 'authorize');
  if (!ride.endedAt || !hold) return undefined;
  const tried = (kind) => operations.some((operation) => operation.kind === kind);
  const captured = succeeded(operations, 'capture').length > 0;
  const owed = amountOwed({ ...ride, amountCollected: total(payments(operations)) });
  const onHold = { targetRef: hold.ref, ...sameCard(hold) };

  if (!tried('capture') && !tried('void') && owed > 0) {
    return { kind: 'capture', amount: Math.min(owed, hold.amount), ...onHold };
  }
  if (!captured && !tried('void')) return { kind: 'void', amount: hold.amount, ...onHold };
  // Processors capture no more than the hold, so any rest is a payment of its own.
  if (captured && !tried('charge') && owed > 0)
    return { kind: 'charge', amount: owed, ...sameCard(hold) };
  // A declined refund waits for the admin to order it again.
  const last = operations.at(-1);
  const refundDeclined = last.kind === 'refund' && last.status === 'declined';
  return ride.refundReason && !refundDeclined ? nextRefund(operations) : undefined;
}

function statusOf(ride, operations) {
  const [hold] = succeeded(operations, 'authorize');
  if (!hold) return operations[0].status === 'pending' ? 'pending' : 'voided';
  const working = operations.some(({ status }) => status === 'pending');
  if (!ride.endedAt) return 'authorized';
  if (amountOwed(ride) > 0) {
    const declined = operations.some(({ status }) => status === 'declined');
    return declined || !working ? 'failed' : 'authorized';
  }
  if (ride.amountCollected > ride.amountRefunded) return 'captured';
  if (working) return 'authorized';
  return ride.refundReason ? 'refunded' : 'voided';
}

/** The ride's payment columns, as its ledger has them. */
export function paymentState(ride, operations) {
  const amounts = {
    amountCollected: total(payments(operations)),
    amountRefunded: total(succeeded(operations, 'refund')),
  };
  return {
    ...amounts,
    paymentStatus: statusOf({ ...ride, ...amounts }, operations),
    paymentRef: succeeded(operations, 'authorize')[0]?.ref ?? null,
  };
}
