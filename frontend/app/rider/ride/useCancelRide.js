import { useDispatch } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { cancelFeeAt, isTracked } from '../../../../common/rides.js';
import { toast, useConfirm } from '../../../components/kit';
import { isRefusal } from '../../../services/server/api';
import { serverNow } from '../../../services/server/clock';
import { cancelFailed, rideKept } from '../../../store/ride/attention';
import { useCancelAsRiderMutation } from '../../../store/ride/endpoints';

function question(fee, currency) {
  const answers = { cancelLabel: 'Keep my ride', danger: true };
  if (fee === 0) {
    return {
      ...answers,
      title: 'Cancel this ride?',
      message: 'You will not be charged.',
      confirmLabel: 'Cancel for free',
    };
  }
  const amount = formatMoney(fee, currency);
  return {
    ...answers,
    title: `Cancel for ${amount}?`,
    message: `The free time is over, so cancelling costs ${amount}. The fee goes to your driver.`,
    confirmLabel: `Cancel and pay ${amount}`,
  };
}

/** The server is told the fee that the rider agreed to, and never charges a higher one. */
export function useCancelRide(ride) {
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const [cancelRide, { isLoading }] = useCancelAsRiderMutation();

  async function cancelFor(fee) {
    const { data, error } = await cancelRide({ rideId: ride.id, acceptedFee: fee });
    dispatch(error && !isRefusal(error) ? cancelFailed(ride.id) : rideKept());
    if (error?.code === 'fee_changed') await askAndCancel(error.fee);
    else if (data && !data.amountDue) toast.success('Ride cancelled. You were not charged.');
  }

  async function askAndCancel(fee) {
    const worthAsking = fee > 0 || isTracked(ride);
    if (!worthAsking || (await confirm(question(fee, ride.currency)))) await cancelFor(fee);
  }

  const cancel = () => askAndCancel(cancelFeeAt(ride, serverNow()));
  return { cancel, cancelFor, cancelling: isLoading };
}
