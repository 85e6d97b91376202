import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { isTracked, RIDE } from '../../../../common/rides.js';
import { LOCATION_STALE_MS, RIDER_MAY_END_AFTER_MS } from '../../../../common/rules.js';
import { serverNow } from '../../../services/server/clock';
import { selectOnline } from '../../../store/connection/slice';
import { selectRide } from '../../../store/ride/slice';
import { selectDriverLocation, selectSocketConnected } from '../../../store/ride/tracking';

const CHECK_MS = 500;

function signalOf(state) {
  const ride = selectRide(state);
  if (!selectOnline(state)) return 'offline';
  if (!isTracked(ride)) return 'live';
  const lastHeard = selectDriverLocation(state)?.ts ?? Date.parse(ride.acceptedAt);
  if (serverNow() - lastHeard <= LOCATION_STALE_MS) return 'live';
  // If our own socket is down, the missing pings say nothing about the driver's phone.
  if (!selectSocketConnected(state)) return 'offline';
  const silentFor = serverNow() - Math.max(lastHeard, Date.parse(ride.startedAt));
  const mayEnd = ride.status === RIDE.inProgress && silentFor >= RIDER_MAY_END_AFTER_MS;
  return mayEnd ? 'longSilent' : 'driverUnheard';
}

/**
 * 'live', 'offline' (the rider), 'driverUnheard', or 'longSilent' once the driver has been unheard
 * for so long that the rider may end the trip. Renders only when that changes.
 */
export function useSignal() {
  const store = useStore();
  const subscribe = useCallback(
    (check) => {
      const unsubscribe = store.subscribe(check);
      const timer = setInterval(check, CHECK_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => signalOf(store.getState()));
}
