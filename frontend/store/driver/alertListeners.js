import { dropOf, legOf, RIDE } from '../../../common/rides.js';
import {
  announceDestination,
  announceOffer,
  announceRideEnded,
  announceSetOffline,
} from '../../services/alerts/driverAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import { selectUser } from '../account/slice';
import { rideReceived, selectRide } from '../ride/slice';
import { selectDriverOnline } from './selectors';
import { selectOffer, timeLeftOf } from './offer';
import { selectTappedRide } from './taps';

function alertToOffer(after, before) {
  if (before) Notifier.withdraw(before.id);
  if (after && timeLeftOf(after) > 0) announceOffer(after);
}

function alertToRide(before, after) {
  if (!before || before.id !== after?.id) return;
  const cancelled = after.status === RIDE.cancelled && after.cancelledBy !== 'driver';
  if (cancelled || after.endReason)
    announceRideEnded(after, { wasDriven: legOf(before) === 'drop' });
  if (after.status !== RIDE.inProgress) return;
  const [was, is] = [before, after].map((ride) => ride.pendingDestination ?? dropOf(ride));
  if (was.lat !== is.lat || was.lng !== is.lng) announceDestination(is);
}

/** Tells a driver, who may not be looking, of what they did not do themselves. */
export function listenForDriverAlerts({ listen, watch }) {
  watch(selectOffer, alertToOffer);
  listen({
    actionCreator: rideReceived,
    effect: (_action, { getState, getOriginalState }) =>
      alertToRide(selectTappedRide(getOriginalState()), selectRide(getState())),
  });
  listen({
    predicate: (_action, state, before) => selectDriverOnline(before) && !selectDriverOnline(state),
    effect(_action, { getState }) {
      const reason = selectUser(getState())?.driver?.offlineReason;
      if (reason) announceSetOffline(reason);
    },
  });
}
