import { formatMoney } from '../../../../common/money.js';
import { cancelFeeAt, RIDE } from '../../../../common/rides.js';
import { GuardedButton, Row, Stack, Text } from '../../../components/kit';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../utils/format';
import { useCancelRide } from './useCancelRide';

function termsAt(ride, now) {
  if (ride.status === RIDE.requested) return 'Cancelling now is free';
  const fee = cancelFeeAt(ride, now);
  if (fee > 0) return `Cancelling now costs ${formatMoney(fee, ride.currency)}`;
  return ride.cancelFee > 0 && ride.freeCancelUntil
    ? `Free to cancel for ${formatCountdown(Date.parse(ride.freeCancelUntil) - now)}`
    : 'Free to cancel until the trip starts';
}

/** What cancelling costs, beside a button that is small so as not to look like the way forward. */
export function CancelRide({ ride, title }) {
  const { cancel, cancelling } = useCancelRide(ride);
  return (
    <Row between>
      <Stack grow>
        <Text variant="small">{termsAt(ride, useNow())}</Text>
      </Stack>
      <GuardedButton
        title={title}
        variant="secondary"
        compact
        loading={cancelling}
        onPress={cancel}
      />
    </Row>
  );
}
