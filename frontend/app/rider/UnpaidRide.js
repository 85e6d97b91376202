import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../common/money.js';
import { Notice } from '../../components/kit';

export function UnpaidRide({ ride: { id, amountOwed, currency } }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={`Payment failed: ${formatMoney(amountOwed, currency)} is due`}
      action={{
        title: 'Review and pay',
        onPress: () => navigation.navigate('Receipt', { rideId: id }),
      }}
    >
      Settle your last ride before you request another.
    </Notice>
  );
}
