import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { Figure } from '../../components/Figure';
import { Card, Divider, EmptyState, PagedList, Screen, Stack, Text } from '../../components/kit';
import { selectUser } from '../../store/account/slice';
import { useEarningsInfiniteQuery } from '../../store/driver/earnings';
import { plural } from '../../utils/format';
import { formatWeek } from '../../utils/weeks';
import { TripCard } from '../shared/TripCard';

function Totals({ earnings: { week, today, currency } }) {
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Card hero>
      <Stack gap="xs" accessible>
        <Text variant="section">This week</Text>
        <Text variant="amount">{money(week.total)}</Text>
        <Text variant="small">
          {plural(week.trips, 'trip')} · {formatWeek(week.start)}
        </Text>
      </Stack>
      {week.unpaid > 0 && (
        <Figure name="Of which unpaid" value={money(week.unpaid)} tone="danger" />
      )}
      <Divider />
      <Figure name={`Today, ${plural(today.trips, 'trip')}`} value={money(today.total)} />
      <Text variant="small">
        Fares and cancellation fees in full, less refunds. No commission is taken. Your co-op pays
        them out.
      </Text>
    </Card>
  );
}

const NoEarnings = () => (
  <EmptyState icon="wallet-outline" title="No earnings yet">
    Each trip you complete is listed here with its fare.
  </EmptyState>
);

function EarningsList() {
  const navigation = useNavigation();
  const query = useEarningsInfiniteQuery();
  const earnings = query.currentData?.pages[0];
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.trips}
      header={earnings && <Totals earnings={earnings} />}
      empty={<NoEarnings />}
      renderItem={(trip) => (
        <TripCard
          trip={trip}
          amount={trip.amount}
          currency={earnings.currency}
          onPress={() => navigation.navigate('Receipt', { rideId: trip.id })}
        />
      )}
    />
  );
}

export function Earnings() {
  const hasApplied = Boolean(useSelector(selectUser)?.driver);
  return (
    <Screen title="Earnings" scroll={false}>
      {hasApplied ? <EarningsList /> : <NoEarnings />}
    </Screen>
  );
}
