import { Notice } from '../../../components/kit';
import { useApplyToDriveMutation } from '../../../store/account/profile';
import { formatVehicle } from '../../../utils/format';

/** How a member's change of vehicle stands, if it waits or was rejected. */
export function VehicleChange({ driver }) {
  const [apply, { isLoading }] = useApplyToDriveMutation();
  const { pendingVehicle, vehicleRejection, coopId } = driver;
  const keeping = `You drive on with ${driver.plate}.`;

  if (pendingVehicle) {
    // Applying with the present vehicle is what withdraws a change.
    const { vehicleMake, vehicleModel, vehicleColour, plate, seats } = driver;
    const withdraw = () =>
      apply({ coopId, vehicleMake, vehicleModel, vehicleColour, plate, seats });
    return (
      <Notice
        icon="time-outline"
        title="Your new vehicle awaits approval"
        action={{ title: 'Withdraw the change', loading: isLoading, onPress: withdraw }}
      >
        {`${formatVehicle(pendingVehicle)}. ${keeping}`}
      </Notice>
    );
  }
  if (vehicleRejection == null) return null;
  return (
    <Notice tone="warning" icon="close-circle-outline" title="Your new vehicle was not approved">
      {vehicleRejection ? `“${vehicleRejection}” ${keeping}` : keeping}
    </Notice>
  );
}
