import { Refusal } from '../../../refusal.js';
import { DECLINE, cardDeclined } from '../../payments/declines.js';
import { leaveBankCheck } from '../../payments/settlement.js';
import { openBankCheck } from '../../rides/bankCheck.js';
import { assertRole } from '../../rides/roles.js';
import { changeRide } from '../changeRide.js';
import { riderPaysDebt, settleAndWait } from '../ride.js';

/** Returns once the debt is settled, or once the ride has a `bankCheck` for the rider to pass. */
export async function payDebt(ctx, riderId, rideId, order) {
  const ifOwed = (step, details) =>
    changeRide(ctx, rideId, (change) => {
      assertRole(change.ride, riderId, 'rider');
      return change.ride.paymentStatus === 'failed' && step(change, details);
    });
  if (await ifOwed(leaveBankCheck, order.paymentMethodId)) await settleAndWait(ctx, rideId);
  const first = await ifOwed(riderPaysDebt, order);
  // The failed hold may have been in the middle of its release, which has now had time to finish.
  const ordered = first?.kind === 'void' ? await ifOwed(riderPaysDebt, order) : first;
  if (!ordered) return;

  const where = { id: ordered.id };
  const { ride, ...charge } = await ctx.db.paymentOperation.findUnique({
    where,
    include: { ride: true },
  });
  if (openBankCheck({ ...ride, operations: [charge] }, ctx.clock.now())) return;
  if (charge.kind !== 'charge' || charge.status === 'pending') {
    throw new Refusal(409, 'payment_pending', 'The card service is slow. Check again in a minute.');
  }
  if (charge.status === 'declined' && charge.declineCode !== DECLINE.tooSmall) {
    throw cardDeclined(charge);
  }
}
