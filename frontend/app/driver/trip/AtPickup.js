import { useDispatch } from 'react-redux';
import { NO_SHOW_AFTER_MS } from '../../../../common/rules.js';
import { Button, Row, Text, toast, useConfirm } from '../../../components/kit';
import { useWaitedMs } from '../../../hooks/useWaitedMs';
import {
  useReportNoShowMutation,
  useTakeBackArrivedMutation,
} from '../../../store/driver/endpoints';
import { tapsDropped } from '../../../store/driver/taps';
import { firstName, formatCountdown } from '../../../utils/format';

function TakeBackArrived({ ride }) {
  const dispatch = useDispatch();
  const [takeBack, { isLoading }] = useTakeBackArrivedMutation();
  const [unsent] = ride.waiting;
  return (
    <Button
      title="Undo Arrived"
      variant="text"
      loading={isLoading}
      onPress={() => (unsent ? dispatch(tapsDropped(unsent)) : takeBack(ride.id))}
      style={{ flexShrink: 0 }}
    />
  );
}

function NoShow({ ride }) {
  const confirm = useConfirm();
  const [reportNoShow, { isLoading }] = useReportNoShowMutation();
  const name = firstName(ride.rider.name);

  async function report() {
    const outcome = ride.redispatched
      ? 'The ride ends, as you are its second driver.'
      : `No other member is sent unless ${name} still wants the ride.`;
    const confirmed = await confirm({
      title: `Leave without ${name}?`,
      message: `Nobody is charged. ${outcome}`,
      confirmLabel: 'Leave the ride',
      cancelLabel: 'Keep waiting',
      danger: true,
    });
    if (confirmed && (await reportNoShow(ride.id)).data) {
      toast.info(`${name} has been told. You are free for the next offer.`);
    }
  }

  return (
    <Button
      title="Rider didn’t come"
      variant="secondary"
      compact
      loading={isLoading}
      onPress={report}
    />
  );
}

/** What a driver who has tapped Arrived can do, other than start the trip. */
export function AtPickup({ ride }) {
  const waited = useWaitedMs(ride);
  if (waited >= NO_SHOW_AFTER_MS) return <NoShow ride={ride} />;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text variant="small" style={{ flex: 1, minWidth: 140 }}>
        {waited === null
          ? 'Tapped too early?'
          : `If nobody comes, you can leave in ${formatCountdown(NO_SHOW_AFTER_MS - waited)}.`}
      </Text>
      <TakeBackArrived ride={ride} />
    </Row>
  );
}
