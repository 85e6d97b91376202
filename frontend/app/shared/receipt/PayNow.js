import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { Notice, toast } from '../../../components/kit';
import { CardPicker } from '../../../components/payment/CardPicker';
import { refreshUser } from '../../../store/account/endpoints';
import { usePayRideMutation } from '../../../store/ride/endpoints';

export function PayNow({ ride }) {
  const dispatch = useDispatch();
  const [payRide, { isLoading }] = usePayRideMutation();
  const [choosingCard, setChoosingCard] = useState(false);
  const owed = formatMoney(ride.amountOwed, ride.currency);

  async function payWith(card) {
    setChoosingCard(false);
    const { data } = await payRide({ rideId: ride.id, paymentMethodId: card.id });
    if (!data) return;
    dispatch(refreshUser());
    toast.success(`${owed} paid. Thank you.`);
  }

  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle"
        title={`${owed} is still to pay`}
        action={{ title: 'Pay now', loading: isLoading, onPress: () => setChoosingCard(true) }}
      >
        The payment did not go through. Settle it with any card to request rides again.
      </Notice>
      <CardPicker
        title={`Pay ${owed} with`}
        coopId={ride.coopId}
        visible={choosingCard}
        onClose={() => setChoosingCard(false)}
        onPick={payWith}
      />
    </>
  );
}
