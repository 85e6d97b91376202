import { useSelector } from 'react-redux';
import { RIDER_MAY_END_AFTER_MS } from '../../../../common/rules.js';
import { Button, Notice, useConfirm } from '../../../components/kit';
import { useNow } from '../../../hooks/useNow';
import { useEndTripMutation, useReportProblemMutation } from '../../../store/ride/endpoints';
import { selectDriverLocation } from '../../../store/ride/tracking';

// A rider's two ways out of a started trip that has gone wrong.

const END_TRIP = {
  title: 'End the trip now?',
  message:
    'You pay for the trip until now, within your quoted range, and the co-op reviews it. ' +
    'If you are driven farther, the co-op may charge the rest.',
  confirmLabel: 'End trip',
  danger: true,
};

export function EndSilentTrip({ ride }) {
  const confirm = useConfirm();
  const [endTrip, { isLoading }] = useEndTripMutation();
  const heardAt = Math.max(useSelector(selectDriverLocation)?.ts ?? 0, Date.parse(ride.startedAt));
  if (!(useNow() - heardAt >= RIDER_MAY_END_AFTER_MS)) return null;
  const end = async () => (await confirm(END_TRIP)) && endTrip({ rideId: ride.id });
  return (
    <Notice
      tone="warning"
      title="Your driver’s phone has been silent for five minutes"
      action={{ title: 'End the trip', loading: isLoading, onPress: end }}
    >
      If you have been dropped off, you can end the trip yourself.
    </Notice>
  );
}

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
