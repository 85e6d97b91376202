export const amountOwed = (ride) =>
  (ride.amountDue ?? 0) - ride.amountCollected - ride.amountWrittenOff;

/** What was paid, less what has gone back or is on its way back. */
export const amountRefundable = (ride) =>
  Math.max(0, ride.amountCollected - ride.refundOrdered - ride.amountChargedBack);

export const findUnpaidRide = (db, riderId) =>
  db.ride.findFirst({ where: { riderId, paymentStatus: 'failed' } });
