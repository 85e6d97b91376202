import { SECOND } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { lastFixOf } from './fixes.js';

const WATCH_EVERY_MS = 2 * SECOND;

/** The last stored fix of the ride's driver, or null. */
export async function lastFixOfCar(db, { driverId: userId }) {
  const profile = await db.driverProfile.findUnique({ where: { userId } });
  return profile && lastFixOf(profile);
}

export const fixesSince = (db, ride, moment) =>
  db.tracePoint.findMany({ where: { rideId: ride.id, ts: { gt: moment } } });

/** For the few rides whose next step depends on where the car gets to. */
export const watchCar = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.carWatch, ride.id, now + WATCH_EVERY_MS);
