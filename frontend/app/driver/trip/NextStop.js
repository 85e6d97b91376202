import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { RIDE } from '../../../../common/rides.js';
import { SECOND } from '../../../../common/rules.js';
import { Pill, PlaceDot, Row, Stack, Text } from '../../../components/kit';
import { isInFront } from '../../../services/alerts/deviceAlerts';
import { selectDrivingHere } from '../../../store/driver/device';
import { useAcknowledgeDestinationMutation } from '../../../store/driver/endpoints';

const RETRY_MS = 3 * SECOND;

/** The new price binds the rider only once the driver can see where to go. */
function useAcknowledgement(rideId, quoteId) {
  const [acknowledge] = useAcknowledgeDestinationMutation();
  const drivingHere = useSelector(selectDrivingHere);
  useEffect(() => {
    if (!quoteId || !drivingHere) return undefined;
    const attempt = () => isInFront() && acknowledge({ rideId, quoteId });
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [acknowledge, drivingHere, quoteId, rideId]);
}

/** Where the driver is going next, and the quoted fare. A rider's change shows here at once. */
export function NextStop({ ride }) {
  const pending = ride.status === RIDE.inProgress ? ride.pendingDestination : null;
  useAcknowledgement(ride.id, pending?.quoteId);
  const toPickup = ride.status === RIDE.accepted;
  return (
    <Stack gap="xs" accessible>
      <Row between wrap gap="xs">
        {pending || ride.destinationChanged ? (
          <Pill tone="info" label="New destination" />
        ) : (
          <Text variant="small">{toPickup ? 'Pick up at' : 'Drop off at'}</Text>
        )}
        <Text variant="small">
          Quoted{' '}
          <Text variant="strong">
            {formatMoney(pending?.fare ?? ride.quotedFare, ride.currency)}
          </Text>
        </Text>
      </Row>
      <Row gap="sm">
        <PlaceDot end={toPickup ? 'pickup' : 'drop'} />
        <Text variant="heading" role={undefined}>
          {toPickup ? ride.pickupLabel : (pending?.label ?? ride.dropLabel)}
        </Text>
      </Row>
    </Stack>
  );
}
