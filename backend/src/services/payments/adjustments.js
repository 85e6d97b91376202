import { formatMoney } from '../../../../common/money.js';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { amountOwed, amountRefundable } from '../rides/debt.js';
import { updateRide } from '../rides/moves.js';
import { DECLINE } from './declines.js';

// Refunds and write-offs. An order is `{ reason, byUserId, amount?, key? }`.

/** Without a key, the same refund ordered again this soon is taken for a double tap. */
const DOUBLE_TAP_MS = MINUTE;

function assertCharged(ride, doing) {
  if (!ride.endedAt) throw new Refusal(409, 'ride_active', `End the ride before ${doing}.`);
  if (!ride.amountDue) throw new Refusal(409, 'nothing_charged', 'This ride cost nothing.');
}

const noteAdjustment = ({ tx, ride, now }, adjustment) =>
  tx.adjustment.create({ data: { ...adjustment, rideId: ride.id, createdAt: new Date(now) } });

/** Forgives all that the rider still owes, if anything. */
export async function writeOffDebt(change, { reason, byUserId }) {
  const { ride } = change;
  assertCharged(ride, 'writing it off');
  const amount = amountOwed(ride);
  if (amount === 0) return;
  await noteAdjustment(change, { kind: 'write_off', amount, reason, byUserId });
  await updateRide(change, { amountWrittenOff: ride.amountWrittenOff + amount });
}

/** No processor takes it, so owing it would keep the rider from riding for good. */
export async function writeOffIfTooSmall(change, { kind, amount }, { code }) {
  const isPayment = ['capture', 'charge'].includes(kind);
  if (code !== DECLINE.tooSmall || !isPayment || amountOwed(change.ride) > amount) return;
  await writeOffDebt(change, { reason: 'Under the card service’s minimum charge.' });
}

async function isRepeat({ tx, ride, now }, { amount, reason, key }) {
  const earlier = await tx.adjustment.findFirst({
    where: {
      rideId: ride.id,
      kind: 'refund',
      isDeclined: false,
      ...(key ? { key } : { amount, reason }),
    },
    orderBy: { refundGoal: 'desc' },
  });
  if (!earlier) return false;
  if (earlier.amount !== amount) {
    const made = formatMoney(earlier.amount, ride.currency);
    throw new Refusal(409, 'already_refunded', `This refund was already made, for ${made}.`);
  }
  const isOnItsWay = earlier.refundGoal > ride.amountRefunded;
  return Boolean(key) || isOnItsWay || now - earlier.createdAt < DOUBLE_TAP_MS;
}

async function addRefund(change, order) {
  const refundOrdered = change.ride.refundOrdered + order.amount;
  await noteAdjustment(change, { ...order, kind: 'refund', refundGoal: refundOrdered });
  await updateRide(change, { refundOrdered, refundReason: order.reason });
}

async function refundPart(change, order) {
  if (await isRepeat(change, order)) return;
  const refundable = amountRefundable(change.ride);
  if (order.amount > refundable) {
    const message = refundable
      ? `At most ${formatMoney(refundable, change.ride.currency)} can be refunded.`
      : 'Nothing that was paid is left to refund.';
    throw new Refusal(409, 'over_payment', message, { field: 'amount' });
  }
  await addRefund(change, order);
}

async function refundAll(change, order) {
  await writeOffDebt(change, order);
  const amount = amountRefundable(change.ride);
  if (amount > 0) await addRefund(change, { ...order, amount });
  if (!change.ride.refundReason) await updateRide(change, { refundReason: order.reason });
}

/** Without an amount, it gives back all that was paid and forgives what was not. */
export function orderRefund(change, order) {
  assertCharged(change.ride, 'refunding it');
  return order.amount === undefined ? refundAll(change, order) : refundPart(change, order);
}

/** After a decline, all that has not gone back waits for the admin to order it again. */
export async function withdrawRefunds(change) {
  const { id: rideId, amountRefunded } = change.ride;
  await change.tx.adjustment.updateMany({
    where: { rideId, refundGoal: { gt: amountRefunded } },
    data: { isDeclined: true },
  });
  await updateRide(change, { refundOrdered: amountRefunded });
}

/** A refund failed after it was confirmed. Its order is withdrawn, and all others stand. */
export async function withdrawFailedRefund(change, { step, amount }) {
  const { tx, ride } = change;
  const { _sum: before } = await tx.paymentOperation.aggregate({
    where: { rideId: ride.id, kind: 'refund', status: 'succeeded', step: { lt: step } },
    _sum: { amount: true },
  });
  const from = before.amount ?? 0;
  const orders = await tx.adjustment.findMany({
    where: { rideId: ride.id, isDeclined: false, refundGoal: { gt: from } },
  });
  for (const order of orders) {
    const isLater = order.refundGoal - order.amount >= from + amount;
    const data = isLater ? { refundGoal: order.refundGoal - amount } : { isDeclined: true };
    await tx.adjustment.update({ where: { id: order.id }, data });
  }
  await updateRide(change, { refundOrdered: ride.refundOrdered - amount });
}
