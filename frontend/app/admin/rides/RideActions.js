import { reason } from '../../../../common/fields.js';
import { formatMoney } from '../../../../common/money.js';
import { isActive, RIDE } from '../../../../common/rides.js';
import { Button, Row, useAsk, useConfirm } from '../../../components/kit';
import { TextQuestion } from '../../../components/TextQuestion';
import { useEndRideMutation, useRefundRideMutation } from '../../../store/admin/endpoints';
import { CloseReview } from './Review';

const SHARING_A_ROW = { flexGrow: 1 };

const isRefundable = (ride) =>
  ride.amountDue > 0 && ['captured', 'failed'].includes(ride.paymentStatus);

function refundTerms({ amountCollected, amountRefunded, amountOwed, currency }) {
  const paid = amountCollected - amountRefunded;
  const terms = [
    paid > 0 && `${formatMoney(paid, currency)} goes back to the rider’s card.`,
    amountOwed > 0 && `The ${formatMoney(amountOwed, currency)} still owed is written off.`,
    'This cannot be undone.',
  ];
  return terms.filter(Boolean).join(' ');
}

function Refund({ ride }) {
  const ask = useAsk();
  const [refundRide] = useRefundRideMutation();
  const refund = () =>
    ask(TextQuestion, {
      title: 'Refund this ride?',
      message: refundTerms(ride),
      rule: reason,
      initial: ride.refundReason ?? '',
      field: { label: 'Reason', multiline: true },
      confirmLabel: 'Refund in full',
      danger: true,
      save: (text) => refundRide({ rideId: ride.id, reason: text }),
    });
  // A reason without a refunded payment means that the processor has not made the refund.
  return (
    <Button
      title={ride.refundReason ? 'Retry refund' : 'Refund'}
      variant="secondary"
      style={SHARING_A_ROW}
      onPress={refund}
    />
  );
}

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

export const hasActions = (ride) => isActive(ride) || isRefundable(ride) || ride.needsReview;

export function RideActions({ ride }) {
  return (
    <Row gap="sm" wrap>
      {ride.needsReview && <CloseReview ride={ride} style={SHARING_A_ROW} />}
      {isRefundable(ride) && <Refund ride={ride} />}
      {isActive(ride) && <End ride={ride} />}
    </Row>
  );
}
