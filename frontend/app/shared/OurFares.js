import { formatMoney } from '../../../common/money.js';
import {
  FARE_CAP_PERCENT,
  FARE_FLOOR_PERCENT,
  FREE_CANCEL_MS,
  MINUTE,
} from '../../../common/rules.js';
import {
  Card,
  Divider,
  FareLines,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Stack,
  Text,
} from '../../components/kit';
import { useCoopQuery } from '../../store/coops/endpoints';
import { formatCoopDay, formatCoopTime } from '../../utils/coopTime';
import { formatKm, formatMinutes } from '../../utils/format';
import { ComingFares } from './fares/ComingFares';
import { RateList } from './fares/RateList';
import { CoopContact } from './CoopContact';

const TERMS = [
  {
    icon: 'arrow-up',
    title: `At most ${FARE_CAP_PERCENT}% of your quote`,
    detail: 'However long the trip takes. Only changing your destination on the way lifts the cap.',
  },
  {
    icon: 'arrow-down',
    title: `At least ${FARE_FLOOR_PERCENT}% of your quote`,
    detail: 'And never under the minimum fare. In between, you pay for the real km and minutes.',
  },
  {
    icon: 'close',
    title: `${FREE_CANCEL_MS / MINUTE} minutes to cancel for free`,
    detail: 'From when a driver accepts. If the driver cancels, you pay no fee.',
  },
];

function Example({ example: { km, minutes, lines, fare, fareRange }, currency }) {
  const [least, most] = [fareRange.min, fareRange.max].map((end) => formatMoney(end, currency));
  return (
    <Card title={`Example: ${formatKm(km)} in ${formatMinutes(minutes)}`}>
      <FareLines lines={lines} currency={currency} total={fare} totalLabel="Quote" />
      <Notice tone="good" title={`You would pay between ${least} and ${most}`} />
    </Card>
  );
}

function History({ tables, currency, timezone }) {
  return (
    <Card title="Every change">
      {tables.map((table, index) => {
        const before = tables[index + 1];
        const author = table.authorName || 'the co-op';
        return (
          <Stack key={table.version} gap="sm">
            {index > 0 && <Divider />}
            <Stack gap={2}>
              <Text variant="strong">{formatCoopTime(table.effectiveAt, timezone)}</Text>
              <Text variant="small">{`${before ? 'Changed' : 'First set'} by ${author}`}</Text>
            </Stack>
            <RateList before={before} table={table} currency={currency} />
          </Stack>
        );
      })}
    </Card>
  );
}

function Fares({ coop }) {
  const { fareTable, fareHistory, example, currency, timezone } = coop;
  return (
    <>
      <Card title={`Since ${formatCoopDay(fareTable.effectiveAt, timezone)}`}>
        <RateList table={fareTable} currency={currency} />
        <Text variant="small">The same at every hour. No surge, and no other charges.</Text>
      </Card>
      <ComingFares coop={coop} />
      <Example example={example} currency={currency} />
      <Card title="Cap and floor">
        {TERMS.map((term) => (
          <ListRow key={term.title} {...term} />
        ))}
      </Card>
      <History tables={fareHistory} currency={currency} timezone={timezone} />
      <CoopContact coop={coop} />
    </>
  );
}

export function OurFares({ route }) {
  const query = useCoopQuery(route.params?.coopId);
  return (
    <Screen title="Our fares" subtitle={query.currentData?.name} back>
      <QueryView query={query}>{(coop) => <Fares coop={coop} />}</QueryView>
    </Screen>
  );
}
