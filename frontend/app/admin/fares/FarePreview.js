import { formatAmount, formatMoney } from '../../../../common/money.js';
import { Figure } from '../../../components/Figure';
import { Card, Notice, Spinner, Stack, Text } from '../../../components/kit';
import { useDebounced } from '../../../hooks/useDebounced';
import { useFarePreviewQuery } from '../../../store/admin/endpoints';
import { formatKm, formatMinutes } from '../../../utils/format';

function usePreview({ rates, version }) {
  return useFarePreviewQuery({ rates: useDebounced(rates), version });
}

function Sample({ sample: { km, minutes, before, after }, currency }) {
  return (
    <Figure
      name={`${formatKm(km)}, ${formatMinutes(minutes)}`}
      was={before !== after && formatAmount(before, currency)}
      value={formatMoney(after, currency)}
    />
  );
}

function Samples({ currency, ...draft }) {
  const { data, error, isFetching, refetch } = usePreview(draft);

  if (error && !isFetching) {
    const retry = { title: 'Retry', onPress: () => refetch() };
    return <Notice tone="warning" title={error.message} action={retry} />;
  }
  if (!data) return <Spinner />;
  return (
    <Stack gap="sm" aria-busy={isFetching}>
      {data.samples.map((sample) => (
        <Sample key={sample.km} sample={sample} currency={currency} />
      ))}
    </Stack>
  );
}

/** The server prices sample trips at the published rates and at `rates`, unless one is unreadable. */
export function FarePreview(props) {
  return (
    <Card title="What riders would pay">
      {props.rates ? (
        <Samples {...props} />
      ) : (
        <Text variant="small">Enter all five amounts to compare sample trips.</Text>
      )}
    </Card>
  );
}

/** The middle sample alone, for a screen on which the whole preview is out of sight. */
export function BriefFarePreview({ currency, ...draft }) {
  const { data, error } = usePreview(draft);
  if (!data || error) return null;
  const sample = data.samples[Math.floor(data.samples.length / 2)];
  return (
    <Stack gap={0}>
      <Text variant="small">Riders would pay · scroll for more trips</Text>
      <Sample sample={sample} currency={currency} />
    </Stack>
  );
}
