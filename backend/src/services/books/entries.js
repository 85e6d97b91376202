import { RIDE } from '../../../../common/rides.js';

// Pure rules: which entries follow from a change in a ride's amounts.

/** In the order in which they are entered. `debt` is what one unit of it adds to the rider's debt. */
const AMOUNTS = [
  { column: 'amountDue', kind: 'fare', debt: 1 },
  { column: 'amountWrittenOff', kind: 'write_off', debt: -1 },
  { column: 'amountCollected', kind: 'payment', debt: -1 },
  { column: 'amountRefunded', kind: 'refund', debt: 0 },
  { column: 'amountChargedBack', kind: 'chargeback', debt: 0 },
];

/** Each amount that differs between two states of a ride, as `{ kind, amount, debt }`. */
export const movementsBetween = (before, after) =>
  AMOUNTS.map(({ column, kind, debt }) => ({
    kind,
    debt,
    amount: (after[column] ?? 0) - (before[column] ?? 0),
  })).filter(({ amount }) => amount !== 0);

function describeCharge(before, after, amount) {
  const wasCancelled = after.status === RIDE.cancelled;
  const isCorrection = Boolean(before.endedAt);
  // What is charged to a cancelled ride afterwards is for a trip that was driven all the same.
  if (wasCancelled && !isCorrection) return { kind: 'fee', isTrip: false, isCorrection };
  return { isTrip: amount > 0 && (wasCancelled || !before.amountDue), isCorrection };
}

/**
 * `owed` is the ride's debt before the change, and `owedThisWeek` the part of it that was charged
 * in the week of the entries. The oldest debt is settled first.
 */
export function entriesBetween(before, after, { owed, owedThisWeek }) {
  return movementsBetween(before, after).map(({ kind, amount, debt }) => {
    const debtChange = debt * amount;
    owed += debtChange;
    const unpaidChange = debtChange > 0 ? debtChange : Math.min(0, owed - owedThisWeek);
    owedThisWeek += unpaidChange;
    const isPaidOnTime = kind === 'payment' && unpaidChange === -amount;
    return {
      kind,
      amount,
      unpaidChange,
      isTrip: false,
      isCorrection: !isPaidOnTime,
      ...(kind === 'fare' && describeCharge(before, after, amount)),
    };
  });
}
