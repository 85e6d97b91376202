import { formatMoney } from '../../../../common/money.js';
import { dropOf, pickupOf } from '../../../../common/rides.js';
import { toast, useConfirm } from '../../../components/kit';
import {
  CARD_TROUBLE,
  useCreateQuoteMutation,
  useRequestRideMutation,
} from '../../../store/booking/quotes';

const samePrice = (ride, quote) =>
  quote.currency === ride.currency &&
  quote.fare === ride.quotedFare &&
  quote.cancelFee === ride.rates.cancelFee;

function newPriceQuestion(ride, { fare, fareRange, cancelFee, currency }) {
  const money = (amount) => formatMoney(amount, currency);
  return {
    title: 'The price has changed',
    message:
      `The fare was ${formatMoney(ride.quotedFare, ride.currency)} and is now ${money(fare)}. ` +
      `You pay between ${money(fareRange.min)} and ${money(fareRange.max)}. ` +
      `A late cancellation costs ${money(cancelFee)}.`,
    confirmLabel: `Request for ${money(fare)}`,
    cancelLabel: 'Not now',
  };
}

/** Requests the same trip on a fresh quote, asking first if the price is not the one agreed to. */
export function useRequestAgain(ride, note) {
  const confirm = useConfirm();
  const [createQuote, quoting] = useCreateQuoteMutation();
  const [requestRide, requesting] = useRequestRideMutation();

  async function requestAgain(card) {
    const { data: quote, error } = await createQuote({
      pickup: pickupOf(ride),
      drop: dropOf(ride),
      // The rider may have walked there already.
      meetingPoint: ride.meetingPoint,
      dropPoint: ride.dropPoint,
    });
    if (error) return toast.error(error.message);
    if (!samePrice(ride, quote) && !(await confirm(newPriceQuestion(ride, quote)))) return;

    const { error: refusal } = await requestRide({
      quoteId: quote.id,
      paymentMethodId: card?.id,
      note,
    });
    if (CARD_TROUBLE.includes(refusal?.code)) toast.error(refusal.message);
  }

  return {
    requestAgain,
    busy: quoting.isLoading || requesting.isLoading,
    needsCard: CARD_TROUBLE.includes(requesting.error?.code),
  };
}
