import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../common/money.js';
import { AmountRow, Card, FareLines, Stack, Text } from '../../../components/kit';
import { space, tones } from '../../../theme';
import { formatKm, formatMinutes } from '../../../utils/format';
import { isWrittenOff, paymentOutcome, taxNote } from './wording';

function fareNotes(ride) {
  const money = (amount) => formatMoney(amount, ride.currency);
  const quoted = `${formatKm(ride.quotedKm)} and ${formatMinutes(ride.quotedMin)}`;
  return [
    taxNote(ride),
    `Quoted ${money(ride.quotedFare)} for ${quoted}`,
    ride.lines.some(({ kind }) => kind === 'minimum') &&
      `The minimum fare is ${money(ride.rates.minFare)}`,
    ride.distanceSource === 'quoted' &&
      'Too few positions came in to meter the trip, so the quoted distance counts',
    ride.pricedAtStop &&
      'Complete was tapped late, so the trip is priced to where the car stopped at the destination',
    ride.destinationChanged && 'No cap applies, as the destination was changed',
    ride.destinationLapsedAt && 'A change of destination did not reach the driver in time',
    ride.amountUndecided > 0 && `${money(ride.amountUndecided)} awaits the co-op’s decision`,
    ride.amountOwed > 0 &&
      ride.amountOwed < ride.amountDue &&
      `${money(ride.amountDue - ride.amountOwed)} is paid and ${money(ride.amountOwed)} is owed`,
    ride.amountRefunded > 0 && `${money(ride.amountRefunded)} was refunded`,
    ride.amountChargedBack > 0 && `${money(ride.amountChargedBack)} was taken back by the bank`,
    ride.amountWrittenOff > 0 &&
      !isWrittenOff(ride) &&
      `${money(ride.amountWrittenOff)} was written off`,
  ].filter(Boolean);
}

/** The fare as rider, driver and admin all see it, with enough beside it to check it by hand. */
export function FareCard({ ride }) {
  const { tone, label, amount } = paymentOutcome(ride);
  const { background, edge } = tones[tone];
  return (
    <Card title="Fare">
      {ride.lines.length > 0 && <FareLines lines={ride.lines} currency={ride.currency} />}
      <AmountRow
        amount={formatMoney(amount, ride.currency)}
        text={{ variant: 'heading', tone }}
        style={[styles.total, { backgroundColor: background, borderColor: edge }]}
      >
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
      </AmountRow>
      <Stack gap="xs">
        {fareNotes(ride).map((note) => (
          <Text key={note} variant="small">
            {note}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { padding: space.md, borderRadius: 12, borderWidth: 1 },
});
