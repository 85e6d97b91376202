import { formatMoney } from '../../../../common/money.js';
import { AmountRow, Card, Stack, Text } from '../../../components/kit';
import { formatCoopTime } from '../../../utils/coopTime';
import { formatCard } from '../../../utils/format';

const KINDS = {
  authorize: 'Hold',
  capture: 'Taken from the hold',
  charge: 'Separate charge',
  void: 'Release of the hold',
  refund: 'Refund',
};

const STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  succeeded: { label: 'Done' },
  declined: { label: 'Declined', tone: 'danger' },
};

function Charge({ charge, ride: { currency, coop } }) {
  const { label, tone } = STATUSES[charge.status];
  return (
    <Stack gap={2} accessible>
      <AmountRow
        amount={formatMoney(charge.amount, currency)}
        accessible={false}
        align="flex-start"
      >
        <Text>{KINDS[charge.kind]}</Text>
      </AmountRow>
      <AmountRow
        amount={label}
        text={{ variant: 'small', tone }}
        accessible={false}
        align="flex-start"
      >
        <Text variant="small">
          {formatCard(charge)} · {formatCoopTime(charge.createdAt, coop.timezone)}
        </Text>
      </AmountRow>
    </Stack>
  );
}

/** Everything that was asked of the rider's cards, to hold beside a bank statement. */
export function ChargesCard({ ride }) {
  if (ride.charges.length === 0) return null;
  return (
    <Card title="Card activity">
      {ride.charges.map((charge, index) => (
        <Charge key={index} charge={charge} ride={ride} />
      ))}
    </Card>
  );
}
