import {
  Button,
  Card,
  EmptyState,
  QueryView,
  Screen,
  Stack,
  Text,
  useAsk,
} from '../../components/kit';
import { Takings } from '../../components/Takings';
import { WeekPicker } from '../../components/WeekPicker';
import { useWeekChoice } from '../../hooks/useCoopCalendar';
import { useMemberTotalsQuery } from '../../store/admin/endpoints';
import { plural } from '../../utils/format';
import { ExportSheet } from './totals/ExportSheet';

function MemberTotal({ member, currency }) {
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="heading">{member.name}</Text>
        <Text variant="small">
          Member {member.memberNumber} · {plural(member.trips, 'trip')}
        </Text>
      </Stack>
      <Takings totals={member} currency={currency} />
    </Card>
  );
}

function Totals({ totals: { members, currency } }) {
  if (members.length === 0) {
    return (
      <EmptyState icon="wallet-outline" title="No members yet">
        Approve an application, and the driver’s fares are added up here.
      </EmptyState>
    );
  }
  return (
    <>
      {members.map((member) => (
        <MemberTotal key={member.userId} member={member} currency={currency} />
      ))}
      <Text variant="small">
        Pay members what is collected: the money that came in during the week, less refunds. A week
        that has ended never changes. The app makes no payouts.
      </Text>
    </>
  );
}

export function MemberTotals() {
  const ask = useAsk();
  const choice = useWeekChoice();
  const { monday } = choice;
  const totals = useMemberTotalsQuery(monday);
  return (
    <Screen
      title="Weekly totals"
      back
      action={<Button title="Export" variant="text" onPress={() => ask(ExportSheet, { monday })} />}
    >
      <WeekPicker choice={choice} />
      <QueryView query={totals}>{(shown) => <Totals totals={shown} />}</QueryView>
    </Screen>
  );
}
