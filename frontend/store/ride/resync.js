import { isTracked } from '../../../common/rides.js';
import { isRefusal, request } from '../../services/server/api';
import { resynced } from '../connection/events';
import { rideDismissed, rideReceived, routeReceived, selectRide } from './slice';
import { driverLocated } from './tracking';

/** Names one driver's turn at one ride. When it changes, the position and the route are dropped. */
export const assignmentOf = (ride) => (isTracked(ride) ? `${ride.id} ${ride.driverId}` : null);

/** Reads the route and the driver's last position. Resolves to false if it should be repeated. */
export const fetchLive = () => async (dispatch, getState) => {
  const ride = selectRide(getState());
  if (!isTracked(ride)) return true;
  try {
    const { route, location } = await request({ url: `/rides/${ride.id}/live` });
    if (assignmentOf(selectRide(getState())) !== assignmentOf(ride)) return true;
    if (route) dispatch(routeReceived(route));
    if (location) dispatch(driverLocated(location));
    return true;
  } catch (error) {
    return isRefusal(error);
  }
};

/** The ride on screen is no longer the active one: it ended, or left us, while we were away. */
const fetchOutcome = (id) => async (dispatch, getState) => {
  try {
    dispatch(rideReceived(await request({ url: `/rides/${id}` })));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (selectRide(getState())?.id === id) dispatch(rideDismissed());
  }
};

/** Reads the ride alone. Resolves to false if it should be repeated. */
export const fetchRide = () => async (dispatch, getState) => {
  try {
    const active = await request({ url: '/rides/active' });
    const shown = selectRide(getState());
    if (active) dispatch(rideReceived(active));
    else if (shown) await dispatch(fetchOutcome(shown.id));
    return true;
  } catch (error) {
    return isRefusal(error);
  }
};

/** Catches up on whatever the socket missed. Resolves to false if it should be repeated. */
export const resync = () => async (dispatch) => {
  if (!(await dispatch(fetchRide()))) return false;
  dispatch(resynced());
  return dispatch(fetchLive());
};
