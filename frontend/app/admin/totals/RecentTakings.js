import { formatMoney } from '../../../../common/money.js';
import { Notice } from '../../../components/kit';

/** What a member who asked for deletion may still have to be paid. */
export function RecentTakings({ takings: { memberNumber, currency, thisWeek, lastWeek } }) {
  const money = (amount) => formatMoney(amount, currency);
  const describe = (name, { collected, unpaid }) =>
    `${name}: ${money(collected)} collected${unpaid ? `, ${money(unpaid)} unpaid` : ''}.`;
  return (
    <Notice icon="wallet-outline" title={`Member ${memberNumber}`}>
      {[
        describe('This week', thisWeek),
        describe('Last week', lastWeek),
        'After the deletion, the books show only their number.',
      ].join('\n')}
    </Notice>
  );
}
