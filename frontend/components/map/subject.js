import { locate, pointsAfter } from '../../../common/routeLine.js';

function corners([west, south, east, north]) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The points that the camera should keep in view. `line` is a measured line. */
export function subjectOf({ frame, picking, car, line, leg, pickup, drop, center, me, bounds }) {
  if (frame) return corners(frame);
  if (picking && center) return [center];
  if (car) {
    const ahead = line ? pointsAfter(line, locate(line, car).along) : [];
    return [car, ...ahead, leg === 'pickup' ? pickup : drop].filter(Boolean);
  }
  const trip = [pickup, leg === 'pickup' ? null : drop, ...(line?.points ?? [])].filter(Boolean);
  if (trip.length > 0) return trip;
  if (center ?? me) return [center ?? me];
  return bounds ? corners(bounds) : [];
}
