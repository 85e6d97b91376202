import { FAR_FROM_PLACE_METRES, FARE_CAP_PERCENT } from '../../../../common/rules.js';
import { Notice } from '../../../components/kit';

const REASONS = {
  fee_driver_silent: 'A cancellation fee was charged while the driver’s phone was silent.',
  fee_driver_late: 'A cancellation fee was charged while the driver was five minutes late or more.',
  fee_driver_far: 'A cancellation fee was charged after an Arrived that was far from the pickup.',
  start_far: `The trip was started over ${FAR_FROM_PLACE_METRES} m from the pickup.`,
  complete_far: `The trip was completed over ${FAR_FROM_PLACE_METRES} m from the destination.`,
  start_before_cancel:
    'The driver, out of signal, had started the trip before the rider cancelled.',
  uncapped_over: `After a change of destination, the fare passed ${FARE_CAP_PERCENT}% of the new quote.`,
  driven_offline: 'The driver had no signal when the ride ended, and drove the trip.',
  rider_ended: 'The rider ended the trip after five minutes without word from the car.',
  rider_problem: 'The rider reported a problem.',
  driver_problem: 'The driver reported a problem.',
  refund_declined: 'The card service declined a refund.',
  payment_stuck: 'The card service gave no outcome for 15 minutes. It is asked until it does.',
  payment_astray:
    'The card service reports a payment or refund that it had declined. It is not in the books: put it right in the card service’s dashboard.',
  chargeback: 'The rider’s bank or the card service took a payment back, or returned it.',
  system_ended: 'The driver did not end this ride, so it was ended for them.',
};

/** Why a ride was marked for review, if it ever was. */
export function Doubts({ ride: { reviewReasons, needsReview } }) {
  if (!reviewReasons?.length) return null;
  return (
    <Notice
      tone={needsReview ? 'warning' : 'neutral'}
      icon={needsReview ? 'flag' : 'checkmark'}
      title={needsReview ? 'Needs review' : 'Reviewed'}
    >
      {reviewReasons.map((reason) => REASONS[reason]).join('\n')}
    </Notice>
  );
}
