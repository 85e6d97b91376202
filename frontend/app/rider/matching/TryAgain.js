import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/kit';
import { CardPicker } from '../../../components/payment/CardPicker';
import { useCardsQuery } from '../../../store/account/cards';
import { rideDismissed } from '../../../store/ride/slice';
import { useRequestAgain } from './useRequestAgain';

/** The ways on from a request that found no driver. */
export function TryAgain({ ride, note }) {
  const dispatch = useDispatch();
  const { data: cards } = useCardsQuery(ride.coopId);
  const { requestAgain, busy, needsCard } = useRequestAgain(ride, note);
  const [choosingCard, setChoosingCard] = useState(false);
  const canRetry = !needsCard && ride.endReason !== 'card_declined';
  const sameCard = cards?.find(
    ({ brand, last4 }) => brand === ride.card?.brand && last4 === ride.card.last4,
  );

  function requestWith(card) {
    setChoosingCard(false);
    requestAgain(card);
  }

  return (
    <>
      {canRetry && <Button title="Retry" loading={busy} onPress={() => requestAgain(sameCard)} />}
      {(!canRetry || ride.endReason === 'bank_unconfirmed') && (
        <Button
          title="Try another card"
          variant={canRetry ? 'secondary' : 'primary'}
          loading={busy && !canRetry}
          disabled={busy}
          onPress={() => setChoosingCard(true)}
        />
      )}
      <Button title="Back to Home" variant="secondary" onPress={() => dispatch(rideDismissed())} />
      <CardPicker
        title="Request with"
        coopId={ride.coopId}
        visible={choosingCard}
        onClose={() => setChoosingCard(false)}
        onPick={requestWith}
      />
    </>
  );
}
