import { formatMoney } from '../../../../common/money.js';
import { AmountRow, Text } from '../../../components/kit';

export function TripSummary({ ride }) {
  return (
    <AmountRow amount={formatMoney(ride.quotedFare, ride.currency)} text={{ variant: 'strong' }}>
      <Text numberOfLines={1}>To {ride.dropLabel}</Text>
    </AmountRow>
  );
}
