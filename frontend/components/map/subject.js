import { locate, pointsAfter } from '../../../common/routeLine.js';

function corners([west, south, east, north]) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The points to keep in view. `line` is a measured line, and `stop` is where the car stops next. */
export function subjectOf(shown) {
  const { frame, picking, car, line, leg, pickup, drop, stop, center, me, bounds } = shown;
  if (frame) return corners(frame);
  if (picking && center) return [center];
  if (car) {
    const ahead = line ? pointsAfter(line, locate(line, car).along) : [];
    return [car, ...ahead, stop, leg === 'pickup' ? pickup : drop].filter(Boolean);
  }
  const trip = [pickup, leg === 'pickup' ? null : drop, ...(line?.points ?? [])].filter(Boolean);
  if (trip.length > 0) return trip;
  if (center ?? me) return [center ?? me];
  return bounds ? corners(bounds) : [];
}
