import { Refusal } from '../../../refusal.js';
import { cardDeclined } from '../../payments/settlement.js';
import { assertRole } from '../../rides/roles.js';
import { changeRide } from '../changeRide.js';
import { riderPaysDebt } from '../ride.js';

export async function payDebt(ctx, riderId, rideId, { paymentMethodId }) {
  const charge = await changeRide(ctx, rideId, (change) => {
    assertRole(change.ride, riderId, 'rider');
    return change.ride.paymentStatus === 'failed' && riderPaysDebt(change, paymentMethodId);
  });
  if (!charge) return;
  const { kind, status } = await ctx.db.paymentOperation.findUnique({ where: { id: charge.id } });
  if (kind === 'charge' && status === 'declined') throw cardDeclined();
  if (kind !== 'charge' || status === 'pending') {
    throw new Refusal(409, 'payment_pending', 'The card service is slow. Check again in a minute.');
  }
}
