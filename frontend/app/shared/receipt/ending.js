import { RIDE } from '../../../../common/rides.js';

export function endingTitle(ride, part) {
  if (ride.status === RIDE.completed && ride.endReason) return 'Trip ended';
  if (ride.status === RIDE.completed)
    return part === 'rider' ? 'You have arrived' : 'Trip complete';
  return ride.status === RIDE.noDriver ? 'No drivers nearby' : 'Ride cancelled';
}

const SYSTEM_REASONS = {
  card_declined: 'The card was declined, so no driver was asked.',
  bank_unconfirmed: 'The bank did not confirm the hold, so no driver was asked.',
  processor_down: 'The card service was not answering, so no driver was asked.',
  abandoned: 'Nothing was heard from the car for two hours, so the ride was ended.',
  admin: 'The co-op ended this ride.',
  rider: 'The rider ended this trip, as the driver’s phone had long been silent.',
  no_show: 'The driver waited five minutes, but the rider did not come. Nothing was charged.',
};

/** Why a ride did not end in the usual way, or null if it did. */
export function endingReason(ride, part) {
  if (ride.endReason) return SYSTEM_REASONS[ride.endReason];
  if (ride.status === RIDE.noDriver) return 'No driver could take this ride.';
  if (ride.status !== RIDE.cancelled) return null;

  if (ride.offlineTrip)
    return 'The ride was cancelled while its driver had no signal and drove on.';
  const who = ride.cancelledBy === part ? 'You' : `The ${ride.cancelledBy}`;
  const earner = part === 'driver' ? 'you' : 'the driver';
  if (ride.amountDue > 0) return `${who} cancelled after the free time. The fee goes to ${earner}.`;
  if (ride.cancelledBy === 'driver' && ride.redispatched && part !== 'driver') {
    const apology = part === 'rider' ? ' We are sorry: please request again.' : '';
    return `The second driver had to cancel.${apology}`;
  }
  return `${who} cancelled this ride.`;
}
