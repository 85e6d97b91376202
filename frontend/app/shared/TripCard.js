import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../common/money.js';
import { RIDE } from '../../../common/rides.js';
import { Card, Pill, PlaceDot, Row, Stack, Text } from '../../components/kit';
import { colors } from '../../theme';
import { formatCoopTime } from '../../utils/coopTime';
import { isWrittenOff } from './receipt/wording';

/** A ride loses its places once its rider's data has been deleted. */
export const placeName = (label) => label ?? 'Deleted place';

const RIDE_PILLS = {
  [RIDE.requested]: { label: 'Finding a driver', tone: 'info' },
  [RIDE.accepted]: { label: 'Driver on the way', tone: 'info' },
  [RIDE.arrived]: { label: 'Driver waiting', tone: 'info' },
  [RIDE.inProgress]: { label: 'On trip', tone: 'info' },
  [RIDE.completed]: { label: 'Completed', tone: 'good' },
  [RIDE.cancelled]: { label: 'Cancelled' },
  [RIDE.noDriver]: { label: 'No driver' },
};

function paymentPill(trip) {
  if (trip.paymentStatus === 'failed') return { label: 'Unpaid', tone: 'danger' };
  if (isWrittenOff(trip)) return { label: 'Written off' };
  if (trip.paymentStatus === 'refunded') return { label: 'Refunded', tone: 'info' };
  if (trip.amountRefunded > 0) return { label: 'Part refunded', tone: 'info' };
  return trip.amountWrittenOff > 0 && { label: 'Part written off' };
}

export function TripStatus({ trip, amount }) {
  const { status, review, needsReview } = trip;
  // An admin's screens have a mark of their own.
  const showsReview = needsReview === undefined;
  const payment = amount > 0 && paymentPill(trip);
  return (
    <Row gap="xs" wrap style={styles.shrinks}>
      <Pill {...RIDE_PILLS[status]} />
      {payment && <Pill {...payment} />}
      {showsReview && review?.status === 'open' && <Pill label="Under review" tone="warning" />}
    </Row>
  );
}

function End({ end, label }) {
  return (
    <Row>
      <PlaceDot end={end} />
      <Text variant="strong" numberOfLines={1}>
        {placeName(label)}
      </Text>
    </Row>
  );
}

/** A ride in a list. `amount` is what it cost, and null while that is still open. */
export function TripCard({ trip, amount, currency, timezone, note, onPress, children }) {
  const when = formatCoopTime(trip.endedAt ?? trip.requestedAt, timezone ?? trip.coop.timezone);
  const isUndone = trip.paymentStatus === 'refunded' || isWrittenOff(trip);
  return (
    <Card onPress={onPress}>
      <Text variant="small">{note ? `${when} · ${note}` : when}</Text>
      <Stack gap="sm">
        <End end="pickup" label={trip.pickupLabel} />
        <End end="drop" label={trip.dropLabel} />
      </Stack>
      <Row between wrap gap="sm">
        <TripStatus trip={trip} amount={amount} />
        {amount === 0 && <Text variant="small">Not charged</Text>}
        {amount > 0 && (
          <Text variant="strong" style={[styles.amount, isUndone && styles.struck]}>
            {formatMoney(amount, currency)}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  amount: { flexShrink: 0, marginLeft: 'auto', fontSize: 17 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});
