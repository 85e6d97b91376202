import { Card } from '../../../components/kit';
import { formatCoopTime } from '../../../utils/coopTime';
import { RateList } from './RateList';

/** Each table that starts later, with what it changes. `footer(table)` may add a button. */
export function ComingFares({ coop: { comingFares = [], fareTable, currency, timezone }, footer }) {
  return comingFares.map((table, index) => (
    <Card key={table.version} title={`From ${formatCoopTime(table.effectiveAt, timezone)}`}>
      <RateList before={comingFares[index - 1] ?? fareTable} table={table} currency={currency} />
      {footer?.(table)}
    </Card>
  ));
}
