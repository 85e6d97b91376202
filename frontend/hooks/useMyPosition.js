import { useEffect, useSyncExternalStore } from 'react';
import {
  getLocationState,
  requestPermission,
  subscribeToLocation,
  watchPosition,
} from '../services/location';

/** One value of the location state. Reading it does not switch the GPS on. */
export const useLocationState = (select) =>
  useSyncExternalStore(subscribeToLocation, () => select(getLocationState()));

/** Follows the phone while mounted and allowed. Only `request` ever prompts. */
export function useMyPosition() {
  useEffect(() => watchPosition(), []);
  return {
    permission: useLocationState((state) => state.permission),
    position: useLocationState((state) => state.position),
    request: requestPermission,
  };
}
