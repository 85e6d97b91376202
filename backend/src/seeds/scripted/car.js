import { fixAt, joinRoute, parkedAt, planDrive } from '../../../../common/simulatedDrive.js';

export function createCar(position) {
  const car = {
    /** Drives the route from wherever the car is now, or given null stops there. */
    follow(route, now) {
      if (route?.id === car.route?.id) return;
      const here = fixAt(car.drive, now);
      setOff(route, route ? joinRoute(route, here, now) : parkedAt(here));
    },
    parkAt: (point) => setOff(null, parkedAt(point)),
  };

  function setOff(route, journey) {
    Object.assign(car, { route, journey, drive: planDrive(journey) });
  }

  car.parkAt(position);
  return car;
}
