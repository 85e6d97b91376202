import { useState } from 'react';
import { metresBetween } from '../../common/routeLine.js';

/** A point that follows another only in steps of `metres`, so that GPS jitter asks nothing anew. */
export function useSteadyPoint(point, metres = 50) {
  const [steady, setSteady] = useState(null);
  if (point && (!steady || metresBetween(steady, point) > metres)) {
    setSteady({ lat: point.lat, lng: point.lng });
  }
  return point ? steady : null;
}
