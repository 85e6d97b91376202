import { DbNull } from '../../config/database.js';
import { DEADLINE, unschedule } from '../deadlines/schedule.js';
import { closeOpenOffer } from '../dispatch/offers.js';
import { settleSoon } from '../payments/ledger.js';
import { moveRide } from './change.js';

/** Frees the driver, and drops all that was kept about where they drove. */
export async function releaseDriver({ tx, ride, now }) {
  if (!ride.driverId) return;
  await tx.tracePoint.deleteMany({ where: { rideId: ride.id } });
  await tx.driverProfile.update({
    where: { userId: ride.driverId },
    data: { idleSince: new Date(now) },
  });
  await unschedule(tx, [DEADLINE.abandonment], ride.id);
}

/** Makes a ride's last move, whichever it is, and has `amountDue` collected or the hold voided. */
export async function endRide(change, move, data) {
  await moveRide(change, move, {
    amountDue: 0,
    endedAt: new Date(change.now),
    liveRoute: DbNull,
    pendingQuote: DbNull,
    replacedTerms: DbNull,
    ...data,
  });
  await closeOpenOffer(change, 'expired');
  await releaseDriver(change);
  await unschedule(change.tx, [DEADLINE.search], change.ride.id);
  await settleSoon(change);
}
