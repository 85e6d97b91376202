import { useEffect } from 'react';
import { formatMoney } from '../../../../common/money.js';
import { SECOND } from '../../../../common/rules.js';
import { Notice } from '../../../components/kit';
import { isInFront } from '../../../services/deviceAlerts';
import { useAcknowledgeDestinationMutation } from '../../../store/driver';

const RETRY_MS = 3 * SECOND;

/** The new price binds the rider only once the driver can see where to go. */
function useAcknowledgement(rideId, quoteId) {
  const [acknowledge] = useAcknowledgeDestinationMutation();
  useEffect(() => {
    if (!quoteId) return undefined;
    const attempt = () => isInFront() && acknowledge({ rideId, quoteId });
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [acknowledge, quoteId, rideId]);
}

export function NewDestination({ ride }) {
  const { pendingDestination: pending, destinationChanged, currency } = ride;
  useAcknowledgement(ride.id, pending?.quoteId);
  if (!pending && !destinationChanged) return null;
  return (
    <Notice icon="flag-outline" title={`New destination: ${pending?.label ?? ride.dropLabel}`}>
      {`The whole trip is now quoted at ${formatMoney(pending?.fare ?? ride.quotedFare, currency)}.`}
    </Notice>
  );
}
