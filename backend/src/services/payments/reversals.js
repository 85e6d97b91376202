import { DAY, MINUTE } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { withdrawFailedRefund } from './adjustments.js';
import { DECLINE } from './declines.js';

// Chargebacks, and payments or refunds that the processor undoes after it has confirmed them.

/** After this, it is taken for a sale of the same account that was no ride. */
const KEEP_UNMATCHED_MS = 7 * DAY;

/** It is stored first, because it may arrive before the ledger has the payment that it undoes. */
export const storeReversal = ({ db, clock }, { id, ref, amount }) =>
  db.$transaction(async (tx) => {
    const data = { id, ref, amount, createdAt: clock.date() };
    const { count } = await tx.reversal.createMany({ data, skipDuplicates: true });
    if (count > 0) await schedule(tx, DEADLINE.reversal, id, clock.now());
  });

/** Some processors name a captured payment by its hold, and some a refund by its payment. */
async function operationNamed(db, ref) {
  const named = await db.paymentOperation.findMany({ where: { ref, status: 'succeeded' } });
  const ofKind = (...kinds) => named.find(({ kind }) => kinds.includes(kind));
  const [hold, direct] = [ofKind('authorize'), ofKind('capture', 'charge') ?? ofKind('refund')];
  if (direct || !hold) return direct;
  const where = { rideId: hold.rideId, kind: 'capture', status: 'succeeded' };
  return db.paymentOperation.findFirst({ where });
}

/** Returns the operation that a reversal undoes. If there is none yet, it looks again later. */
export async function matchReversal({ db, clock }, id) {
  const reversal = await db.reversal.findFirst({ where: { id, operationId: null } });
  const operation = reversal && (await operationNamed(db, reversal.ref));
  if (!reversal || operation) return operation;
  const age = clock.now() - reversal.createdAt;
  if (age > KEEP_UNMATCHED_MS) await db.reversal.deleteMany({ where: { id } });
  else await schedule(db, DEADLINE.reversal, id, clock.now() + Math.max(age, MINUTE));
}

async function undoRefund(change, operation) {
  const { count } = await change.tx.paymentOperation.updateMany({
    where: { id: operation.id, status: 'succeeded' },
    data: { status: 'declined', declineCode: DECLINE.reversed },
  });
  if (count > 0) await withdrawFailedRefund(change, operation);
}

/** Summing all of a payment's reversals makes their order of arrival unimportant. */
async function undoPayment({ tx }, { id, amount }) {
  const { _sum } = await tx.reversal.aggregate({
    where: { operationId: id },
    _sum: { amount: true },
  });
  const amountReversed = Math.min(Math.max(0, _sum.amount), amount);
  await tx.paymentOperation.update({ where: { id }, data: { amountReversed } });
}

/** Returns false if it is in the ledger already. */
export async function applyReversal(change, id, operation) {
  const { count } = await change.tx.reversal.updateMany({
    where: { id, operationId: null },
    data: { operationId: operation.id },
  });
  if (count > 0) await (operation.kind === 'refund' ? undoRefund : undoPayment)(change, operation);
  return count > 0;
}
