import { useEffect, useState } from 'react';
import { dropPointOf, RIDE } from '../../../../common/rides.js';
import { decodeLine } from '../../../../common/routeLine.js';
import { remindToComplete } from '../../../services/alerts/driverAlerts';
import { subscribeToLocation } from '../../../services/location';
import { createDropOffWatch } from '../../../utils/dropOffWatch';

/** Whether the car has left its halt at the drop-off without Complete. It rings when that begins. */
export function usePulledAway(ride) {
  const [pulledAway, setPulledAway] = useState(false);
  const watching = ride?.status === RIDE.inProgress && !ride.pendingDestination;
  const { lat, lng } = watching ? dropPointOf(ride) : {};
  const polyline = ride?.polyline;

  useEffect(() => {
    if (!watching) return undefined;
    const hasLeft = createDropOffWatch({ lat, lng }, decodeLine(polyline));
    let left = false;
    const unsubscribe = subscribeToLocation(({ fix, position, moving }) => {
      if (!position || hasLeft(fix, moving) === left) return;
      left = !left;
      setPulledAway(left);
      if (left) remindToComplete();
    });
    return () => {
      unsubscribe();
      setPulledAway(false);
    };
  }, [lat, lng, polyline, watching]);

  return pulledAway;
}
