import { fixAt } from '../../../../common/simulatedDrive.js';
import { areaContains } from '../../services/coops/area.js';
import { lastFixOf } from '../../services/tracking/fixes.js';
import { createCar } from './car.js';

/** Returns `carOf(userId)`: the simulated car of a person who drives, on their current route. */
export function createUserCars({ db, clock }, { area, driverStart }) {
  const cars = new Map();

  return async function carOf(userId) {
    const ride = await db.ride.findFirst({
      where: { driverId: userId, endedAt: null },
      select: { liveRoute: true },
    });
    if (!cars.has(userId)) {
      const profile = await db.driverProfile.findUnique({ where: { userId } });
      if (!cars.has(userId)) cars.set(userId, createCar(lastFixOf(profile) ?? driverStart));
    }
    const car = cars.get(userId);
    car.follow(ride?.liveRoute ?? null, clock.now());
    // A car left out of town would be beyond the reach of the next offer.
    if (!ride && !areaContains(area, fixAt(car.drive, clock.now()))) car.parkAt(driverStart);
    return car;
  };
}
