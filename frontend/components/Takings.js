import { formatMoney } from '../../common/money.js';
import { Figure } from './Figure';
import { Stack } from './kit';

/** A member's totals for a week, which the member and the admin see alike. */
export function Takings({ totals: { collected, unpaid, refunded, writtenOff }, currency }) {
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Stack gap="sm">
      <Figure name="Collected" value={money(collected)} tone={collected < 0 ? 'danger' : 'good'} />
      <Figure name="Unpaid" value={money(unpaid)} tone={unpaid > 0 ? 'danger' : undefined} />
      <Figure name="Refunded" value={money(refunded)} />
      {Boolean(writtenOff) && <Figure name="Written off" value={money(writtenOff)} />}
    </Stack>
  );
}
