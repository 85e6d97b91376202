import { formatMoney } from '../../../../common/money.js';
import { isActive } from '../../../../common/rides.js';
import { formatCard } from '../../../utils/format';

// What a receipt says, on screen and on paper alike.

/** Names the card only if it alone paid: the rest of a fare can be settled with another. */
function paidLabel({ charges }) {
  const payments = charges.filter(
    ({ kind, status }) => status === 'succeeded' && ['capture', 'charge'].includes(kind),
  );
  const cards = [...new Set(payments.map(formatCard))];
  return cards.length === 1 ? `Paid · ${cards[0]}` : 'Paid';
}

export const isWrittenOff = (ride) => ride.amountWrittenOff > 0 && !ride.amountCollected;

export function paymentOutcome(ride) {
  const { amountDue, amountWrittenOff, paymentStatus } = ride;
  if (isActive(ride)) return { tone: 'neutral', label: 'Quoted', amount: ride.quotedFare };
  if (!amountDue) return { tone: 'neutral', label: 'Not charged', amount: 0 };
  if (ride.isTrial) return { tone: 'neutral', label: 'Trial: no money moved', amount: amountDue };
  if (isWrittenOff(ride)) return { tone: 'neutral', label: 'Written off', amount: amountDue };
  const charged = amountDue - amountWrittenOff;
  const outcomes = {
    captured: { tone: 'good', label: paidLabel(ride) },
    failed: { tone: 'danger', label: 'Payment failed' },
    refunded: { tone: 'info', label: 'Refunded' },
  };
  const underWay = { tone: 'neutral', label: 'Payment under way' };
  return { ...(outcomes[paymentStatus] ?? underWay), amount: charged };
}

export const taxNote = ({ tax, amountDue, currency }) =>
  tax &&
  `${formatMoney(amountDue, currency)} includes ${formatMoney(tax.amount, currency)} tax at ${tax.percent}%`;
