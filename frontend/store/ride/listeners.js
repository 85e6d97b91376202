import { isActive, isTracked } from '../../../common/rides.js';
import { Notifier } from '../../services/alerts/Notifier';
import { selectUser } from '../account/slice';
import { api } from '../api';
import { assignmentOf, fetchLive } from './resync';
import { riderNotice } from './riderNotice';
import { partIn, rideReceived, selectRide } from './slice';
import { driverLocated, selectRoute, trackingCleared } from './tracking';

/** What follows from a change to the ride: tracking, notices, and lists that have gone stale. */
export function rideMiddleware({ dispatch, getState }) {
  let askedForRoute;

  function receiveRide(next, action) {
    const userId = selectUser(getState())?.id;
    const before = selectRide(getState());
    const result = next({ ...action, meta: { userId } });
    const after = selectRide(getState());

    if (assignmentOf(after) !== assignmentOf(before)) {
      dispatch(trackingCleared());
      dispatch(fetchLive());
    }
    if (after && before?.id === after.id && partIn(after, userId) === 'rider') {
      const notice = riderNotice(before, after);
      if (notice) Notifier.notify(notice);
    }
    if (!isActive(action.payload)) {
      const ride = { type: 'Ride', id: action.payload.id };
      dispatch(api.util.invalidateTags([ride, 'Rides', 'RecentPlaces', 'Earnings']));
    }
    return result;
  }

  function receiveLocation(next, action) {
    const { rideId, routeId } = action.payload;
    const ride = selectRide(getState());
    if (!isTracked(ride) || ride.id !== rideId) return action;

    if (routeId && routeId !== selectRoute(getState())?.id && routeId !== askedForRoute) {
      askedForRoute = routeId;
      dispatch(fetchLive());
    }
    return next(action);
  }

  return (next) => (action) => {
    if (rideReceived.match(action)) return receiveRide(next, action);
    if (driverLocated.match(action)) return receiveLocation(next, action);
    return next(action);
  };
}
