import { formatAmount, formatMoney } from '../../../../common/money.js';
import { FREE_CANCEL_MS, MINUTE } from '../../../../common/rules.js';
import { Notice, Row, Stack, Text } from '../../../components/kit';
import { formatCountdown, formatEta, formatKm, formatMinutes } from '../../../utils/format';
import { useNow } from '../../../hooks/useNow';

const useTimeLeft = (quote) => Date.parse(quote?.expiresAt) - useNow();

export const useQuoteLapsed = (quote) => useTimeLeft(quote) <= 0;

const nearestDriver = ({ nearestDriverMin }) =>
  nearestDriverMin == null
    ? 'No driver is near right now'
    : `Nearest driver about ${formatEta(nearestDriverMin)} away`;

export function QuoteHeadline({ quote, note = nearestDriver(quote) }) {
  return (
    <Stack gap={2}>
      <Row between wrap gap={0} style={{ columnGap: 12 }}>
        <Text variant="heading">
          {formatKm(quote.km)} · {formatMinutes(quote.minutes)}
        </Text>
        <Text variant="title">{formatMoney(quote.fare, quote.currency)}</Text>
      </Row>
      <Text variant="small">{note}</Text>
      {quote.hasToll && (
        <Text variant="small" tone="warning">
          Toll road, not added to your fare
        </Text>
      )}
    </Stack>
  );
}

function rangeOf({ fareRange: { min, max }, currency }) {
  return `You pay between ${formatMoney(min, currency)} and ${formatAmount(max, currency)}`;
}

function cancelTermsOf({ cancelFee, currency }) {
  if (!cancelFee) return 'Free to cancel until the trip starts.';
  const minutes = FREE_CANCEL_MS / MINUTE;
  return `Free to cancel until ${minutes} min after a driver accepts, then ${formatMoney(cancelFee, currency)}.`;
}

/** What the rider can end up paying. */
export function FareTerms({ quote }) {
  return (
    <Notice tone="good" title={rangeOf(quote)}>
      {`Metered on the real trip. No surge. ${cancelTermsOf(quote)}`}
    </Notice>
  );
}

export function PriceHold({ quote }) {
  const left = useTimeLeft(quote);
  return (
    <Text variant="small" center style={{ fontVariant: ['tabular-nums'] }}>
      {left > 0 ? `Price held for ${formatCountdown(left)}` : 'This price has lapsed'}
    </Text>
  );
}
