import { isTracked } from '../../../common/rides.js';
import { selectUser } from '../account/slice';
import { rideReceived, selectRide } from './slice';
import { driverLocated } from './tracking';

/**
 * Tells the ride's reducer who is signed in, and drops the positions of any other ride's car. It is
 * a middleware because both must happen before the reducers run, and listeners run after them.
 */
export const checkRideNews =
  ({ getState }) =>
  (next) =>
  (action) => {
    if (rideReceived.match(action)) {
      return next({ ...action, meta: { userId: selectUser(getState())?.id } });
    }
    if (driverLocated.match(action)) {
      const ride = selectRide(getState());
      if (!isTracked(ride) || ride.id !== action.payload.rideId) return action;
    }
    return next(action);
  };
