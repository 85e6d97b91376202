import { createElement } from 'react';
import { useSelector } from 'react-redux';
import { isActive, isTracked, NO_HOLD_REASONS, RIDE } from '../../../common/rides.js';
import { useLeaveWarning } from '../../hooks/useLeaveWarning';
import { selectUser } from '../../store/account/slice';
import { partIn, selectRide } from '../../store/ride/slice';
import { DriverTrip } from '../driver/DriverTrip';
import { LiveTrip } from '../rider/LiveTrip';
import { Matching } from '../rider/Matching';
import { RideEnded } from './Receipt';

const neverMatched = ({ status, endReason }) =>
  status === RIDE.requested || status === RIDE.noDriver || NO_HOLD_REASONS.includes(endReason);

function screenFor(ride, part) {
  if (isTracked(ride)) return part === 'driver' ? DriverTrip : LiveTrip;
  return neverMatched(ride) ? Matching : RideEnded;
}

/** Nothing navigates between a ride's screens: which one shows follows from its status. */
export function CurrentRide() {
  const ride = useSelector(selectRide);
  const userId = useSelector((state) => selectUser(state)?.id);
  useLeaveWarning(Boolean(ride) && isActive(ride));
  if (!ride) return null;
  return createElement(screenFor(ride, partIn(ride, userId)), { key: ride.id, ride });
}
