import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { RIDE } from '../../../../common/rides.js';
import { SECOND } from '../../../../common/rules.js';
import { Pill, PlaceDot, Row, Stack, Text } from '../../../components/kit';
import { isInFront } from '../../../services/alerts/deviceAlerts';
import { sendTripSoFar } from '../../../services/shift';
import { selectDrivingHere } from '../../../store/driver/device';
import { useAcknowledgeDestinationMutation } from '../../../store/driver/endpoints';
import { arrivedEarly } from './steps';

const RETRY_MS = 3 * SECOND;

/** The new price binds the rider only once the driver can see where to go. */
function useAcknowledgement({ id: rideId, driverId }, quoteId) {
  const [acknowledge] = useAcknowledgeDestinationMutation();
  const drivingHere = useSelector(selectDrivingHere);
  useEffect(() => {
    if (!quoteId || !drivingHere) return undefined;
    // The server needs to know where the car is: a change lapses at the old drop-off.
    const attempt = () =>
      isInFront() &&
      sendTripSoFar(driverId).then(
        () => acknowledge({ rideId, quoteId }),
        // The next attempt sends the pings again.
        () => {},
      );
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [acknowledge, driverId, drivingHere, quoteId, rideId]);
}

/** Where the driver is going next, and the quoted fare. A rider's change shows here at once. */
export function NextStop({ ride }) {
  const pending = ride.status === RIDE.inProgress ? ride.pendingDestination : null;
  useAcknowledgement(ride, pending?.quoteId);
  const toPickup = ride.status === RIDE.accepted || arrivedEarly(ride);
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
