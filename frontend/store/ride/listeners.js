import { isAnyOf } from '@reduxjs/toolkit';
import { isActive } from '../../../common/rides.js';
import { Notifier } from '../../services/alerts/Notifier';
import { selectUser } from '../account/slice';
import { api } from '../api';
import { socketDisconnected } from '../connection/events';
import { appLeft } from '../connection/slice';
import { isRehydration } from '../watch';
import { carLastSeen, selectLastSeen } from './lastSeen';
import { assignmentOf, fetchLive } from './resync';
import { reviewNotice } from './reviewNotice';
import { riderNotice } from './riderNotice';
import { partIn, rideReceived, selectRide } from './slice';
import { driverLocated, selectDriverLocation, selectRoute, trackingCleared } from './tracking';

/** What follows from a change to the ride: tracking, notices, and lists that have gone stale. */
function followRide({ payload: ride }, { dispatch, getState, getOriginalState }) {
  const before = selectRide(getOriginalState());
  const after = selectRide(getState());

  if (assignmentOf(after) !== assignmentOf(before)) {
    dispatch(trackingCleared());
    dispatch(fetchLive());
  }
  if (after && before?.id === after.id && partIn(after, selectUser(getState())?.id) === 'rider') {
    const notice = riderNotice(before, after);
    if (notice) Notifier.notify(notice);
  }
  if (!isActive(ride)) {
    const thisRide = { type: 'Ride', id: ride.id };
    dispatch(api.util.invalidateTags([thisRide, 'Rides', 'RecentPlaces', 'Earnings']));
  }
}

export function listenToRide({ listen, dispatch, getState }) {
  listen({ actionCreator: rideReceived, effect: followRide });

  // The receipt on screen speaks for itself, but news of an earlier ride needs telling, once.
  let toldOfReview;
  listen({
    actionCreator: rideReceived,
    effect({ payload: ride }) {
      const notice = ride.endedAt && reviewNotice(ride);
      const news = notice && `${ride.id} ${notice.body}`;
      if (!news || news === toldOfReview) return;
      toldOfReview = news;
      if (selectRide(getState())?.id === ride.id) return;
      Notifier.notify({ ...notice, title: `An earlier ride: ${notice.title.toLowerCase()}` });
    },
  });

  // A ping names its route. If that route never reached us, it is fetched, once.
  let askedForRoute;
  listen({
    actionCreator: driverLocated,
    effect({ payload: { routeId } }) {
      if (!routeId || routeId === selectRoute(getState())?.id || routeId === askedForRoute) return;
      askedForRoute = routeId;
      dispatch(fetchLive());
    },
  });

  listen({
    matcher: isAnyOf(appLeft, socketDisconnected),
    effect: () => dispatch(carLastSeen(selectDriverLocation(getState()))),
  });
  listen({
    matcher: isRehydration,
    effect: () => selectLastSeen(getState()) && dispatch(driverLocated(selectLastSeen(getState()))),
  });
}
