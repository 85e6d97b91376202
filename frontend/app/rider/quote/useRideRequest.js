import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isActive } from '../../../../common/rides.js';
import { Notifier } from '../../../services/Notifier';
import { refreshUser } from '../../../store/account';
import { defaultCard, useCardsQuery } from '../../../store/cards';
import { useRequestRideMutation } from '../../../store/quotes';
import { resync } from '../../../store/resync';

/** The card to pay with, and Request with a way forward from each of its refusals. */
export function useRideRequest(quote, refreshQuote) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data: cards } = useCardsQuery();
  const [pickedCard, setPickedCard] = useState(null);
  const [picker, setPicker] = useState(null);
  const [requestRide, { isLoading }] = useRequestRideMutation();
  const card = pickedCard ?? defaultCard(cards);

  const addFirstCard = () =>
    navigation.navigate('PaymentMethods', { returnToQuote: true, coopId: quote.coopId });

  const remedies = {
    no_card: addFirstCard,
    card_declined({ message }) {
      setPicker({ declined: message });
      refreshQuote();
    },
    quote_expired: refreshQuote,
    payment_due: () => dispatch(refreshUser()),
    ride_active: () => dispatch(resync()),
  };

  async function request() {
    if (cards && !card) return addFirstCard();
    const { data: ride, error } = await requestRide({
      quoteId: quote.id,
      paymentMethodId: card?.id,
    });
    if (error) return remedies[error.code]?.(error);
    // A repeat returns the quote's one ride, which may have ended while its first reply was lost.
    return isActive(ride) ? Notifier.register() : refreshQuote();
  }

  return {
    card,
    hasNoCard: cards?.length === 0 && !card,
    picker,
    changeCard: () => (card ? setPicker({}) : addFirstCard()),
    closePicker: () => setPicker(null),
    pickCard(picked) {
      setPickedCard(picked);
      setPicker(null);
    },
    request,
    requesting: isLoading,
  };
}
