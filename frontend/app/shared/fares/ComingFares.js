import { Figure } from '../../../components/Figure';
import { Card, Stack } from '../../../components/kit';
import { formatCoopTime } from '../../../utils/coopTime';
import { changedRates } from './rates';

/** Each table that starts later, with what it changes. `footer(table)` may add a button. */
export function ComingFares({ coop: { comingFares = [], fareTable, currency, timezone }, footer }) {
  return comingFares.map((table, index) => (
    <Card key={table.version} title={`From ${formatCoopTime(table.effectiveAt, timezone)}`}>
      <Stack gap="sm">
        {changedRates(comingFares[index - 1] ?? fareTable, table, currency).map((figure) => (
          <Figure key={figure.name} {...figure} />
        ))}
      </Stack>
      {footer?.(table)}
    </Card>
  ));
}
