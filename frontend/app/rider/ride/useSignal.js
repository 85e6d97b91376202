import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { isTracked } from '../../../../common/rides.js';
import { LOCATION_STALE_MS } from '../../../../common/rules.js';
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
  return selectSocketConnected(state) ? 'driverUnheard' : 'offline';
}

/** 'live', 'driverUnheard' (the driver) or 'offline' (the rider). Renders only when that changes. */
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
