import { isTracked } from '../../../common/rides.js';
import { selectUser } from '../account/slice';
import { partIn, selectRide } from '../ride/slice';
import { selectSwitchedOff } from './device';

/** The ride that the server last said this user is driving, or null. */
export function selectDrivenRide(state) {
  const ride = selectRide(state);
  return isTracked(ride) && partIn(ride, selectUser(state)?.id) === 'driver' ? ride : null;
}

export const selectDriverOnline = (state) =>
  Boolean(selectUser(state)?.driver?.online) && !selectSwitchedOff(state);

export const selectOnShift = (state) =>
  selectDriverOnline(state) || Boolean(selectDrivenRide(state));
