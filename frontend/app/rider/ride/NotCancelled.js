import { useDispatch, useSelector } from 'react-redux';
import { formatMoney } from '../../../../common/money.js';
import { cancelFeeAt } from '../../../../common/rides.js';
import { Notice } from '../../../components/kit';
import { useNow } from '../../../hooks/useNow';
import { selectOnline } from '../../../store/connection/slice';
import { rideKept, selectAttention } from '../../../store/ride/attention';
import { useCancelRide } from './useCancelRide';

function Reminder({ ride }) {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { cancelFor, cancelling } = useCancelRide(ride);
  const fee = cancelFeeAt(ride, useNow());
  const title = fee
    ? `Cancel now and pay ${formatMoney(fee, ride.currency)}`
    : 'Cancel now for free';
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title="Your ride is not cancelled"
      action={online && { title, loading: cancelling, onPress: () => cancelFor(fee) }}
      onClose={() => dispatch(rideKept())}
    >
      {online
        ? 'Your cancel did not get through, so the ride still stands.'
        : 'There is no connection. You can cancel here as soon as it is back.'}
    </Notice>
  );
}

/** A cancel is not queued, since it may cost money by the time that it arrives. */
export function NotCancelled({ ride }) {
  const { uncancelledRideId } = useSelector(selectAttention);
  return uncancelledRideId === ride.id && <Reminder ride={ride} />;
}
