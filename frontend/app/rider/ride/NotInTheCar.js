import { Button, Notice, useConfirm } from '../../../components/kit';
import { useReportProblemMutation } from '../../../store/ride/endpoints';

const WITHOUT_ME = 'This trip started without me.';

const TELL_THE_COOP = {
  title: 'Did the trip start without you?',
  message: 'The co-op is told at once. It can end the trip and refund it.',
  confirmLabel: 'Tell the co-op',
};

export function NotInTheCar({ ride }) {
  const confirm = useConfirm();
  const [report, { isLoading }] = useReportProblemMutation();
  if (ride.problems?.length > 0) {
    return <Notice title="The co-op has been told">Its answer will show on the receipt.</Notice>;
  }
  const tell = async () =>
    (await confirm(TELL_THE_COOP)) && report({ rideId: ride.id, text: WITHOUT_ME });
  return (
    <Button title="Not in the car?" variant="text" compact loading={isLoading} onPress={tell} />
  );
}
