import { Button, Notice, useConfirm } from '../../../components/kit';
import { useEndTripMutation } from '../../../store/ride/endpoints';

const END_TRIP = {
  title: 'End the trip now?',
  message:
    'You pay for the trip until now, within your quoted range, and the co-op reviews it. ' +
    'If you are driven farther, the co-op may charge the rest.',
  confirmLabel: 'End trip',
  danger: true,
};

export const SilentTripNotice = () => (
  <Notice tone="warning" title="Your driver’s phone has been silent for five minutes">
    If you have been dropped off, you can end the trip yourself.
  </Notice>
);

export function EndSilentTrip({ ride }) {
  const confirm = useConfirm();
  const [endTrip, { isLoading }] = useEndTripMutation();
  const end = async () => (await confirm(END_TRIP)) && endTrip({ rideId: ride.id });
  return <Button title="End the trip" variant="secondary" loading={isLoading} onPress={end} />;
}
