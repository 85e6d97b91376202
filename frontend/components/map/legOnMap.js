import { dropOf, legOf, pickupOf } from '../../../common/rides.js';

/** `TripMap`'s props for the part of a ride that is being driven, along `route` if there is one. */
export function legOnMap(ride, route) {
  const leg = legOf(ride);
  const stops = { leg, meetingPoint: ride.meetingPoint, dropPoint: ride.dropPoint };
  if (leg === 'pickup') return { ...stops, pickup: pickupOf(ride), line: route?.polyline };
  // A trip that has no route yet, as when it started without signal, has the line that was quoted.
  return { ...stops, drop: dropOf(ride), line: route?.polyline ?? ride.polyline };
}
