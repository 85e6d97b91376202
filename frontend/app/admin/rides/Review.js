import { formatMoney } from '../../../../common/money.js';
import { Figure } from '../../../components/Figure';
import { Card, Stack, Text } from '../../../components/kit';
import { formatCoopTime } from '../../../utils/coopTime';
import { formatDate, formatKm, formatMinutes } from '../../../utils/format';

export function Problems({ ride: { problems = [], coop } }) {
  return problems.map(({ from, text: words, createdAt, contact }) => (
    <Card key={`${createdAt} ${words}`} title={`Reported by the ${from}`}>
      <Text selectable>{words}</Text>
      <Text variant="small" selectable dataDetectorType="all">
        {[formatCoopTime(createdAt, coop.timezone), contact].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  ));
}

export function Undecided({ ride }) {
  const { offlineTrip: trip, amountUndecided, amountDue, decideBy, currency } = ride;
  if (!trip && !amountUndecided) return null;
  const money = (amount) => formatMoney(amount, currency);
  return (
    <Card title={trip ? 'The trip as it was driven' : 'Above the usual cap'}>
      <Stack gap="sm">
        <Figure
          name={trip ? `${formatKm(trip.km)} in ${formatMinutes(trip.minutes)}` : 'Metered fare'}
          value={money(trip?.fare ?? ride.finalFare)}
        />
        <Figure name="Charged so far" value={money(amountDue)} />
        {amountUndecided > 0 && <Figure name="Yours to decide" value={money(amountUndecided)} />}
      </Stack>
      {amountUndecided > 0 && (
        <Text variant="small">It is waived on {formatDate(decideBy)} unless you charge it.</Text>
      )}
    </Card>
  );
}
