import { formatMoney } from '../../../../../common/money.js';
import { Refusal } from '../../../refusal.js';
import { rideOfCoop } from '../../rides/coopRides.js';
import { amountOwed } from '../../rides/debt.js';
import { changeRide } from '../changeRide.js';
import { adminRefunded, adminWroteOff } from '../ride.js';

// An admin's refunds and write-offs.

export async function refundAsAdmin(ctx, admin, id, order) {
  await rideOfCoop(ctx, admin.coopId, id);
  const ordered = await changeRide(ctx, id, async (change) => {
    await adminRefunded(change, { ...order, byUserId: admin.id });
    return change.ride;
  });
  const { refundOrdered, amountRefunded, currency } = await rideOfCoop(ctx, admin.coopId, id);
  if (refundOrdered >= ordered.refundOrdered) return;
  const made = amountRefunded - ordered.amountRefunded;
  const message = made
    ? `The card service refunded ${formatMoney(made, currency)} and declined the rest.`
    : 'The card service declined the refund.';
  throw new Refusal(402, 'refund_declined', message);
}

/** Repeating it changes nothing and succeeds. */
export async function writeOffAsAdmin(ctx, admin, id, { reason }) {
  await rideOfCoop(ctx, admin.coopId, id);
  await changeRide(ctx, id, (change) => {
    const { ride } = change;
    if (ride.amountDue > 0 && amountOwed(ride) === 0 && ride.amountWrittenOff === 0) {
      throw new Refusal(
        409,
        'nothing_owed',
        'This ride is paid, so there is nothing to write off.',
      );
    }
    return adminWroteOff(change, { reason, byUserId: admin.id });
  });
}
