/** A refund also forgives what was never paid. */
export const amountOwed = (ride) =>
  ride.refundReason ? 0 : (ride.amountDue ?? 0) - ride.amountCollected;

export const findUnpaidRide = (db, riderId) =>
  db.ride.findFirst({ where: { riderId, paymentStatus: 'failed' } });
