import { formatAmount, formatMoney } from '../../../../common/money.js';
import { Figure } from '../../../components/Figure';
import { Card, Notice, Spinner, Stack, Text } from '../../../components/kit';
import { useDebounced } from '../../../hooks/useDebounced';
import { useFarePreviewQuery } from '../../../store/admin';
import { formatKm, formatMinutes } from '../../../utils/format';

const TYPING_PAUSE_MS = 300;

function Samples({ rates, version, currency }) {
  const settled = useDebounced(rates, TYPING_PAUSE_MS);
  const { data, error, isFetching, refetch } = useFarePreviewQuery({ rates: settled, version });

  if (error && !isFetching) {
    const retry = { title: 'Retry', onPress: () => refetch() };
    return <Notice tone="warning" title={error.message} action={retry} />;
  }
  if (!data) return <Spinner />;
  return (
    <Stack gap="sm" aria-busy={isFetching}>
      {data.samples.map(({ km, minutes, before, after }) => (
        <Figure
          key={km}
          name={`${formatKm(km)}, ${formatMinutes(minutes)}`}
          was={before !== after && formatAmount(before, currency)}
          value={formatMoney(after, currency)}
        />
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
