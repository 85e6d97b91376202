import { isActive, RIDE } from '../../../../common/rides.js';
import { Button, Row, useConfirm } from '../../../components/kit';
import { useEndRideMutation } from '../../../store/admin/endpoints';
import { canRefund, canWriteOff, Refund, WriteOff } from './Adjust';
import { CloseReview } from './CloseReview';

const SHARING_A_ROW = { flexGrow: 1 };

function End({ ride }) {
  const confirm = useConfirm();
  const [endRide, { isLoading }] = useEndRideMutation();

  async function end() {
    const outcome =
      ride.status === RIDE.inProgress
        ? 'It is completed and charged as of the car’s last known position.'
        : 'It is cancelled, and the rider pays nothing.';
    const question = {
      title: 'End this ride?',
      message: `Only for a ride that is stuck. ${outcome}`,
      confirmLabel: 'End it now',
      danger: true,
    };
    if (await confirm(question)) endRide({ rideId: ride.id });
  }

  return (
    <Button
      title="End ride"
      variant="danger"
      loading={isLoading}
      style={SHARING_A_ROW}
      onPress={end}
    />
  );
}

export const hasActions = (ride) =>
  isActive(ride) || canRefund(ride) || canWriteOff(ride) || ride.needsReview;

export function RideActions({ ride }) {
  return (
    <Row gap="sm" wrap>
      {ride.needsReview && <CloseReview ride={ride} style={SHARING_A_ROW} />}
      {canRefund(ride) && <Refund ride={ride} style={SHARING_A_ROW} />}
      {canWriteOff(ride) && <WriteOff ride={ride} style={SHARING_A_ROW} />}
      {isActive(ride) && <End ride={ride} />}
    </Row>
  );
}
