import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { Button, Notice, toast } from '../../../components/kit';
import { CardPicker } from '../../../components/payment/CardPicker';
import { useOutsidePage } from '../../../components/payment/useOutsidePage';
import { refreshUser } from '../../../store/account/endpoints';
import { usePayRideMutation } from '../../../store/ride/endpoints';

export function PayNow({ ride }) {
  const dispatch = useDispatch();
  const [payRide, { isLoading, isUninitialized }] = usePayRideMutation();
  const [choosingCard, setChoosingCard] = useState(false);
  const openBankPage = useOutsidePage(ride.bankCheck?.url, { atOnce: !isUninitialized });
  const owed = formatMoney(ride.amountOwed, ride.currency);
  const chooseCard = { loading: isLoading, onPress: () => setChoosingCard(true) };

  async function payWith(card) {
    setChoosingCard(false);
    const { data } = await payRide({ rideId: ride.id, paymentMethodId: card.id });
    if (!data || data.bankCheck) return;
    dispatch(refreshUser());
    const wasForgiven = data.amountWrittenOff > ride.amountWrittenOff;
    toast.success(wasForgiven ? 'Nothing is left to pay.' : `${owed} paid. Thank you.`);
  }

  return (
    <>
      {ride.bankCheck ? (
        <>
          <Notice
            tone="warning"
            icon="shield-checkmark-outline"
            title="Confirm with your bank"
            action={{ title: 'Open your bank’s page', onPress: openBankPage }}
          >
            {`Your bank wants you to confirm the payment of ${owed}.`}
          </Notice>
          <Button title="Pay with another card" variant="text" compact {...chooseCard} />
        </>
      ) : (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={`${owed} is still to pay`}
          action={{ title: 'Pay now', ...chooseCard }}
        >
          The payment did not go through. Settle it with any card to request rides again.
        </Notice>
      )}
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
