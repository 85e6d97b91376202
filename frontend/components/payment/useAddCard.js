import { paymentSheetFor } from '../../services/PaymentSheet';
import { useLazyConfigQuery } from '../../store/account';
import { useAddCardMutation } from '../../store/cards';
import { toast, useAsk } from '../kit';
import { TestCardSheet } from './TestCardSheet';

/** `addCard()` opens the payment sheet and resolves to the saved card, or to null. */
export function useAddCard(coopId) {
  const ask = useAsk();
  const [loadConfig, config] = useLazyConfigQuery();
  const [saveCard, saving] = useAddCardMutation();

  async function takeCard() {
    const settings = await loadConfig(undefined, true).unwrap();
    const sheet = paymentSheetFor(settings, (cards) => ask(TestCardSheet, { cards }));
    return sheet.present({ coopId });
  }

  async function addCard() {
    const taken = await takeCard().catch((error) => toast.error(error.message));
    if (!taken) return null;
    const { data: card } = await saveCard({ providerToken: taken.providerToken, coopId });
    return card ?? null;
  }

  return { addCard, adding: config.isFetching || saving.isLoading };
}
