import { formatMoney } from '../../../../common/money.js';
import { Notice, toast } from '../../../components/kit';
import { useKeepDestinationMutation } from '../../../store/ride/endpoints';
import { firstName } from '../../../utils/format';

/** A new destination that has not reached the driver, and can be withdrawn until it does. */
export function PendingDestination({ ride }) {
  const [keepDestination, { isLoading }] = useKeepDestinationMutation();
  const { label, fare } = ride.pendingDestination;
  const driver = firstName(ride.driver.name);

  async function keep() {
    const { data: latest } = await keepDestination({ rideId: ride.id });
    const tooLate = latest && (latest.dropLat !== ride.dropLat || latest.dropLng !== ride.dropLng);
    if (tooLate) {
      toast.error(
        `${driver} already has the change, so you are going to ${latest.dropLabel}.`,
        'Too late to undo',
      );
    }
  }

  return (
    <Notice
      icon="time-outline"
      title={`Waiting for ${driver} to get the change`}
      action={{ title: 'Undo the change', loading: isLoading, onPress: keep }}
    >
      {`${label} for ${formatMoney(fare, ride.currency)}. Until then, your trip and price stand. It lapses after two minutes.`}
    </Notice>
  );
}
