import { Button, toast, useConfirm } from '../../../components/kit';
import { useCancelAsDriverMutation } from '../../../store/driver/endpoints';
import { firstName } from '../../../utils/format';

export function CancelRide({ ride }) {
  const confirm = useConfirm();
  const [cancelRide, { isLoading }] = useCancelAsDriverMutation();

  async function cancel() {
    const outcome = ride.redispatched ? 'their ride ends' : 'we look for another driver';
    const confirmed = await confirm({
      title: 'Give up this ride?',
      message: `${firstName(ride.rider.name)} is not charged, and ${outcome}.`,
      confirmLabel: 'Give up the ride',
      cancelLabel: 'Keep the ride',
      danger: true,
    });
    if (confirmed && (await cancelRide(ride.id)).data) toast.info('You cancelled the ride.');
  }

  return (
    <Button
      title="Cancel"
      accessibilityLabel="Cancel ride"
      variant="secondary"
      compact
      loading={isLoading}
      onPress={cancel}
    />
  );
}
