import { pick } from '../pick.js';
import { amountRefundable } from './debt.js';

const VEHICLE_FIELDS = ['vehicleMake', 'vehicleModel', 'vehicleColour', 'plate'];

/** A ride keeps its own copy, since a member may change vehicles later. */
export const vehicleOfDriver = async (tx, userId) =>
  pick(await tx.driverProfile.findUniqueOrThrow({ where: { userId } }), VEHICLE_FIELDS);

/** The tax within an amount, rounded half up. Rates have at most three decimals. */
function includedTax(amount, percent) {
  const thousandths = Math.round(percent * 1000);
  return Math.round((amount * thousandths) / (100_000 + thousandths));
}

/** Who issued the ride's receipt and the tax in it, as of the day on which it got its number. */
export function viewReceipt({ receiptNumber, receiptIssuer: issuer, amountDue }) {
  const percent = issuer?.taxPercent ?? null;
  return {
    receiptNumber,
    issuer: issuer && pick(issuer, ['name', 'legalLine']),
    tax: percent === null ? null : { percent, amount: includedTax(amountDue, percent) },
  };
}

const viewAdjustment = (adjustment) => ({
  ...pick(adjustment, ['id', 'kind', 'amount', 'reason', 'isDeclined', 'createdAt']),
  byName: adjustment.by?.name ?? null,
});

/** For admins: the refunds and write-offs so far, and what is left to refund. */
export const viewAdjustments = (ride) => ({
  adjustments: ride.adjustments.map(viewAdjustment),
  amountRefundable: amountRefundable(ride),
});
