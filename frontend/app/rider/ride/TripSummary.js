import { formatMoney } from '../../../../common/money.js';
import { Row, Text } from '../../../components/kit';

export function TripSummary({ ride }) {
  return (
    <Row between accessible>
      <Text numberOfLines={1}>To {ride.dropLabel}</Text>
      <Text variant="strong" style={{ flexShrink: 0 }}>
        {formatMoney(ride.quotedFare, ride.currency)}
      </Text>
    </Row>
  );
}
