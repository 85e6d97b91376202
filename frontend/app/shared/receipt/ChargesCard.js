import { formatMoney } from '../../../../common/money.js';
import { Card, Row, Stack, Text } from '../../../components/kit';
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
    <Row align="flex-start" accessible>
      <Stack gap={2} grow>
        <Text>{KINDS[charge.kind]}</Text>
        <Text variant="small">
          {formatCard(charge)} · {formatCoopTime(charge.createdAt, coop.timezone)}
        </Text>
      </Stack>
      <Stack gap={2} align="flex-end">
        <Text>{formatMoney(charge.amount, currency)}</Text>
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </Stack>
    </Row>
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
