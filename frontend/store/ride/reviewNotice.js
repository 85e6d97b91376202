import { formatMoney } from '../../../common/money.js';
import { formatDate } from '../../utils/format';

const OUTCOMES = {
  stands: 'The co-op has looked into this ride, and its price stands.',
  refunded: 'The co-op has looked into this ride and made a refund.',
  written_off: 'The co-op has looked into this ride and written off what was owed.',
  charged: 'The co-op has confirmed the rest of the fare, and it is charged to the rider’s card.',
  waived: 'The rest of the fare is waived, and will not be charged.',
};

function openReview({ amountUndecided, decideBy, offlineTrip, problems, currency }) {
  const money = (amount) => formatMoney(amount, currency);
  const sentences = [
    offlineTrip &&
      `The driver’s phone had no signal, and has now sent a trip that comes to ${money(offlineTrip.fare)}.`,
    amountUndecided > 0 &&
      `${money(amountUndecided)} more is charged only if the co-op confirms it by ${formatDate(decideBy)}.`,
  ].filter(Boolean);
  if (sentences.length > 0) return sentences.join(' ');
  return problems.length > 0
    ? 'The co-op has your report. Its answer will show on the receipt.'
    : 'The co-op will check what was charged. The outcome will show on the receipt.';
}

/** Where a ride's review stands, in words for its rider or driver. Null if it has none. */
export function reviewNotice(ride) {
  const { status, outcome, reply } = ride.review ?? {};
  if (!status) return null;
  if (status === 'open') return { title: 'Under review', body: openReview(ride) };
  const answer = reply ? ` The co-op says: “${reply}”` : '';
  return { title: 'Reviewed', body: `${OUTCOMES[outcome ?? 'stands']}${answer}` };
}
