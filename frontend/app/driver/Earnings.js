import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../common/money.js';
import { Figure } from '../../components/Figure';
import { Card, Divider, EmptyState, PagedList, Screen, Stack, Text } from '../../components/kit';
import { Takings } from '../../components/Takings';
import { WeekPicker } from '../../components/WeekPicker';
import { useWeekChoice } from '../../hooks/useCoopCalendar';
import { selectUser } from '../../store/account/slice';
import { useEarningsInfiniteQuery } from '../../store/driver/earnings';
import { plural } from '../../utils/format';
import { TripCard } from '../shared/TripCard';
import { Corrections } from './earnings/Corrections';

function Totals({ earnings: { week, today, currency, memberNumber }, isLatest }) {
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Card hero>
      <Stack gap="xs" accessible>
        <Text variant="section">{isLatest ? 'This week' : 'That week'}</Text>
        <Text variant="amount">{money(week.total)}</Text>
        <Text variant="small">{plural(week.trips, 'trip')} · collected plus unpaid</Text>
      </Stack>
      <Takings totals={week} currency={currency} />
      <Divider />
      {isLatest && (
        <Figure name={`Today, ${plural(today.trips, 'trip')}`} value={money(today.total)} />
      )}
      <Text variant="small">
        {memberNumber ? `You are member ${memberNumber}. ` : ''}Your co-op pays you what is
        collected: fares and fees, less refunds, with no commission. An unpaid fare is collected in
        the week in which the rider pays.
      </Text>
    </Card>
  );
}

const NoEarnings = ({ title }) => (
  <EmptyState icon="wallet-outline" title={title}>
    Each trip you complete is listed here with its fare.
  </EmptyState>
);

function EarningsList() {
  const navigation = useNavigation();
  const choice = useWeekChoice();
  const query = useEarningsInfiniteQuery(choice.isLatest ? choice.today : choice.monday);
  const earnings = query.currentData?.pages[0];
  const openReceipt = (rideId) => navigation.navigate('Receipt', { rideId });
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.trips}
      header={
        <>
          <WeekPicker choice={choice} />
          {earnings && <Totals earnings={earnings} isLatest={choice.isLatest} />}
          {earnings && <Corrections earnings={earnings} onOpen={openReceipt} />}
        </>
      }
      empty={<NoEarnings title="No trips in this week" />}
      renderItem={(trip) => (
        <TripCard
          trip={trip}
          amount={trip.amount}
          currency={earnings.currency}
          timezone={earnings.timezone}
          onPress={() => openReceipt(trip.id)}
        />
      )}
    />
  );
}

export function Earnings() {
  const hasApplied = Boolean(useSelector(selectUser)?.driver);
  return (
    <Screen title="Earnings" scroll={false}>
      {hasApplied ? <EarningsList /> : <NoEarnings title="No earnings yet" />}
    </Screen>
  );
}
