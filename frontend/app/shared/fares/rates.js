import { RATE_NAMES } from '../../../../common/fields.js';
import { formatAmount, formatMoney } from '../../../../common/money.js';

export const RATE_LABELS = {
  baseFare: 'Base',
  perKm: 'Per km',
  perMin: 'Per minute',
  minFare: 'Minimum fare',
  cancelFee: 'Cancellation fee',
};

/** The rates of `table` that differ from `before`, or all of them, each as a `Figure`'s props. */
export const changedRates = (before, table, currency) =>
  RATE_NAMES.filter((rate) => table[rate] !== before?.[rate]).map((rate) => ({
    name: RATE_LABELS[rate],
    was: before && formatAmount(before[rate], currency),
    value: formatMoney(table[rate], currency),
  }));

export const describeChanges = (before, table, currency) =>
  changedRates(before, table, currency)
    .map(({ name, was, value }) => `${name}: ${was} → ${value}`)
    .join('\n');
