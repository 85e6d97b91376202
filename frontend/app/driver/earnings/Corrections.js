import { formatMoney } from '../../../../common/money.js';
import { Card, ListRow } from '../../../components/kit';
import { formatCoopTime } from '../../../utils/coopTime';

/** `sign` is −1 for money that went back to the rider. */
const KINDS = {
  fare: { name: 'Fare added', undone: 'Fare lowered', sign: 1 },
  payment: { name: 'Paid late', sign: 1 },
  refund: { name: 'Refunded', sign: -1 },
  write_off: { name: 'Debt written off', undone: 'Write-off undone', sign: 1 },
  chargeback: { name: 'Taken back by the bank', undone: 'Returned by the bank', sign: -1 },
};

function Correction({ correction, currency, timezone, onOpen }) {
  const { kind, amount, rideId, receiptNumber, rideEndedAt } = correction;
  const { name, undone, sign } = KINDS[kind];
  return (
    <ListRow
      title={amount < 0 ? undone : name}
      detail={`Receipt ${receiptNumber} · ${formatCoopTime(rideEndedAt, timezone)}`}
      right={formatMoney(sign * amount, currency)}
      onPress={() => onOpen(rideId)}
    />
  );
}

/** What was entered in this week for a ride that had already been priced. */
export function Corrections({ earnings: { corrections, currency, timezone }, onOpen }) {
  if (corrections.length === 0) return null;
  return (
    <Card title="Corrections">
      {corrections.map((correction) => (
        <Correction key={correction.number} {...{ correction, currency, timezone, onOpen }} />
      ))}
    </Card>
  );
}
