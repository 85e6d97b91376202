import { useState } from 'react';
import { getLocationState } from '../../services/location';
import { paymentSheetFor } from '../../services/PaymentSheet';
import { useAddCardMutation, useLazyLikelyCoopIdQuery } from '../../store/account/cards';
import { useLazyConfigQuery } from '../../store/account/endpoints';
import { toast, useAsk } from '../kit';
import { TestCardSheet } from './TestCardSheet';

function whereabouts() {
  const { position } = getLocationState();
  return position && { lat: position.lat, lng: position.lng };
}

/** `addCard()` opens the payment sheet and resolves to the saved card, or to null. */
export function useAddCard(givenCoopId) {
  const ask = useAsk();
  const [loadConfig] = useLazyConfigQuery();
  const [loadLikelyCoopId] = useLazyLikelyCoopIdQuery();
  const [saveCard] = useAddCardMutation();
  const [adding, setAdding] = useState(false);

  // A token is good only at the co-op whose processor account issued it.
  async function takeCard() {
    const settings = await loadConfig(undefined, true).unwrap();
    const coopId = givenCoopId ?? (await loadLikelyCoopId(whereabouts()).unwrap());
    const sheet = paymentSheetFor(settings, (cards) => ask(TestCardSheet, { cards }));
    const taken = await sheet.present({ coopId });
    return taken && { providerToken: taken.providerToken, coopId };
  }

  async function addCard() {
    setAdding(true);
    const taken = await takeCard().catch((error) => toast.error(error.message));
    const saved = taken && (await saveCard(taken));
    setAdding(false);
    return saved?.data ?? null;
  }

  return { addCard, adding };
}
