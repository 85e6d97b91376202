import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getLocationState } from '../../services/location';
import { paymentSheetFor } from '../../services/PaymentSheet';
import { useAddCardMutation, useLazyLikelyCoopIdQuery } from '../../store/account/cards';
import { useOpenCardSetupMutation } from '../../store/account/cardSetups';
import { useLazyConfigQuery } from '../../store/account/endpoints';
import { api } from '../../store/api';
import { toast, useAsk } from '../kit';
import { CardPageSheet } from './CardPageSheet';
import { TestCardSheet } from './TestCardSheet';

function whereabouts() {
  const { position } = getLocationState();
  return position && { lat: position.lat, lng: position.lng };
}

/** `addCard()` opens the payment sheet and resolves to the saved card, or to null. */
export function useAddCard(givenCoopId) {
  const dispatch = useDispatch();
  const ask = useAsk();
  const [openCardSetup] = useOpenCardSetupMutation();
  const [loadConfig] = useLazyConfigQuery();
  const [loadLikelyCoopId] = useLazyLikelyCoopIdQuery();
  const [saveCard] = useAddCardMutation();
  const [adding, setAdding] = useState(false);

  async function addOnCardPage(coopId) {
    const { data: setup } = await openCardSetup(coopId);
    const card = setup && (await ask(CardPageSheet, { setup }));
    dispatch(api.util.invalidateTags(['Cards']));
    return card;
  }

  // A card is good only at the co-op whose processor account took it.
  async function takeCard() {
    const settings = await loadConfig(undefined, true).unwrap();
    const coopId = givenCoopId ?? (await loadLikelyCoopId(whereabouts()).unwrap());
    const sheet = paymentSheetFor(settings, (cards) => ask(TestCardSheet, { cards }));
    if (!sheet) return addOnCardPage(coopId);
    const taken = await sheet.present({ coopId });
    return taken && (await saveCard({ providerToken: taken.providerToken, coopId })).data;
  }

  async function addCard() {
    setAdding(true);
    const card = await takeCard().catch((error) => void toast.error(error.message));
    setAdding(false);
    return card ?? null;
  }

  return { addCard, adding };
}
