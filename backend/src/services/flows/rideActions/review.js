import { Refusal, notFound } from '../../../refusal.js';
import { closeReview } from '../../rides/review.js';
import { changeRide } from '../changeRide.js';
import { chargeConfirmed, chargeWaived } from '../ride.js';

// An admin's answers to a ride that was marked for review.

const nothingToDecide = () =>
  new Refusal(409, 'nothing_to_decide', 'No charge on this ride awaits a decision.');

const asItsAdmin = (decide) => (ctx, admin, rideId, body) =>
  changeRide(ctx, rideId, (change) => {
    if (change.ride.coopId !== admin.coopId) throw notFound('ride');
    return decide(change, admin, body);
  });

function assertAsSeen({ amountUndecided }, { amount = amountUndecided }) {
  if (amount === amountUndecided) return;
  throw new Refusal(409, 'amount_changed', 'The amount has changed. Check it and decide again.');
}

function confirm(change, admin, { reply }) {
  if (change.ride.driverId !== admin.id) return chargeConfirmed(change, reply);
  throw new Refusal(
    403,
    'own_ride',
    'Another admin must confirm a charge on a ride that you drove.',
  );
}

/** `amount` is the one that the admin saw. Repeating the decision does nothing. */
export const confirmCharge = asItsAdmin((change, admin, body) => {
  const { amountUndecided, reviewOutcome } = change.ride;
  if (amountUndecided === 0 && reviewOutcome === 'charged') return undefined;
  if (amountUndecided === 0) throw nothingToDecide();
  assertAsSeen(change.ride, body);
  return confirm(change, admin, body);
});

export const waiveCharge = asItsAdmin((change, admin, { reply }) => {
  const { amountUndecided, reviewOutcome } = change.ride;
  if (amountUndecided > 0) return chargeWaived(change, reply);
  if (reviewOutcome === 'waived') return undefined;
  throw nothingToDecide();
});

/** The ride's `finalFare` stands as shown, which includes an excess but not an offline trip. */
export const letChargesStand = asItsAdmin((change, admin, body) => {
  const { amountUndecided, offlineTrip } = change.ride;
  if (amountUndecided === 0) return closeReview(change, 'stands', body.reply);
  assertAsSeen(change.ride, body);
  return offlineTrip ? chargeWaived(change, body.reply) : confirm(change, admin, body);
});
