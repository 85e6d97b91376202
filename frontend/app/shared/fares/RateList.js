import { Figure } from '../../../components/Figure';
import { Stack } from '../../../components/kit';
import { changedRates } from './rates';

/** The rates of a table or, with `before`, only those that it changes. */
export function RateList({ before, table, currency }) {
  return (
    <Stack gap="sm">
      {changedRates(before, table, currency).map((figure) => (
        <Figure key={figure.name} {...figure} />
      ))}
    </Stack>
  );
}
