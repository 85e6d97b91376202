import { useState } from 'react';
import { formatMoney } from '../../../common/money.js';
import { Figure } from '../../components/Figure';
import {
  Card,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/kit';
import { useMemberTotalsQuery } from '../../store/admin/endpoints';
import { space } from '../../theme';
import { plural } from '../../utils/format';
import { addWeeks, formatWeek } from '../../utils/weeks';

function WeekPicker({ week, isLatest, onStep }) {
  return (
    <Card style={{ padding: space.xs }}>
      <Row between>
        <IconButton icon="chevron-back" label="Previous week" onPress={() => onStep(-1)} />
        <Text variant="strong" center aria-live="polite">
          {formatWeek(week)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={isLatest}
          onPress={() => onStep(1)}
        />
      </Row>
    </Card>
  );
}

function MemberTotal({ member: { name, trips, collected, unpaid, refunded }, currency }) {
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Card>
      <Row between align="baseline">
        <Text variant="heading">{name}</Text>
        <Text variant="small" style={{ flexShrink: 0 }}>
          {plural(trips, 'trip')}
        </Text>
      </Row>
      <Stack gap="sm">
        <Figure name="Collected" value={money(collected)} tone="good" />
        <Figure name="Unpaid" value={money(unpaid)} tone={unpaid > 0 ? 'danger' : undefined} />
        <Figure name="Refunded" value={money(refunded)} />
      </Stack>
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
        Collected is what the co-op has received for a member’s rides and not refunded. The app
        makes no payouts.
      </Text>
    </>
  );
}

export function MemberTotals() {
  const [offset, setOffset] = useState(0);
  const thisWeek = useMemberTotalsQuery().data?.weekStart;
  const week = thisWeek && addWeeks(thisWeek, offset);
  const totals = useMemberTotalsQuery(offset === 0 ? undefined : week);
  return (
    <Screen title="Weekly totals" back>
      {week && (
        <WeekPicker
          week={week}
          isLatest={offset === 0}
          onStep={(step) => setOffset(offset + step)}
        />
      )}
      <QueryView query={totals}>{(shown) => <Totals totals={shown} />}</QueryView>
    </Screen>
  );
}
