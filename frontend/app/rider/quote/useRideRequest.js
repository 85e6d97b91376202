import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isActive } from '../../../../common/rides.js';
import { Notifier } from '../../../services/alerts/Notifier';
import { defaultCard, useCardsQuery } from '../../../store/account/cards';
import { refreshUser } from '../../../store/account/endpoints';
import { useRequestRideMutation } from '../../../store/booking/quotes';
import { selectNote } from '../../../store/booking/slice';
import { resync } from '../../../store/ride/resync';

/** The card to pay with, and Request with a way forward from each of its refusals. */
export function useRideRequest(quote, refreshQuote) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const note = useSelector(selectNote) || undefined;
  const cards = useCardsQuery(quote?.coopId ?? skipToken);
  const [pickedCard, setPickedCard] = useState(null);
  const [picker, setPicker] = useState(null);
  const [requestRide, { isLoading }] = useRequestRideMutation();
  const saved = cards.currentData;
  // A card that was added a moment ago is not in the list yet, and one that was removed no longer.
  const isPickSaved = cards.isFetching || saved?.some(({ id }) => id === pickedCard?.id);
  const card = (isPickSaved && pickedCard) || defaultCard(saved);
  const hasNoCard = Boolean(saved) && !card;

  const addFirstCard = () =>
    navigation.navigate('PaymentMethods', { returnToQuote: true, coopId: quote.coopId });
  const changeCard = () => (hasNoCard ? addFirstCard() : setPicker({}));

  const remedies = {
    no_card() {
      setPickedCard(null);
      if (saved?.some(({ id }) => id !== card.id)) setPicker({});
      else addFirstCard();
    },
    card_declined({ message }) {
      setPickedCard(null);
      setPicker({ declined: message });
      refreshQuote();
    },
    quote_expired: refreshQuote,
    payment_due: () => dispatch(refreshUser()),
    ride_active: () => dispatch(resync()),
  };

  async function request() {
    // Left to itself, the server would charge a default card that the rider has not seen.
    if (!card) return changeCard();
    const { data: ride, error } = await requestRide({
      quoteId: quote.id,
      paymentMethodId: card.id,
      note,
    });
    if (error) return remedies[error.code]?.(error);
    // A repeat returns the quote's one ride, which may have ended while its first reply was lost.
    return isActive(ride) ? Notifier.register() : refreshQuote();
  }

  return {
    card,
    hasNoCard,
    cardsFailed: cards.isError && !cards.isFetching,
    reloadCards: () => cards.refetch(),
    picker,
    changeCard,
    closePicker: () => setPicker(null),
    pickCard(picked) {
      setPickedCard(picked);
      setPicker(null);
    },
    request,
    requesting: isLoading,
  };
}
