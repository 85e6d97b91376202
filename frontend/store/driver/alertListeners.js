import { dropOf, RIDE } from '../../../common/rides.js';
import {
  announceDestination,
  announceOffer,
  announceRideEnded,
  announceSetOffline,
} from '../../services/alerts/driverAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import { selectUser } from '../account/slice';
import { selectRide } from '../ride/slice';
import { selectDrivenRide, selectDriverOnline } from './endpoints';
import { selectOffer, timeLeftOf } from './offer';

function alertToOffer(before, after) {
  if (before === after) return;
  if (before) Notifier.withdraw(before.id);
  if (after && timeLeftOf(after) > 0) announceOffer(after);
}

function alertToRide(before, after) {
  if (!before || before.id !== after?.id) return;
  const cancelled = after.status === RIDE.cancelled && after.cancelledBy !== 'driver';
  if (cancelled || after.endReason) announceRideEnded(after);
  if (after.status !== RIDE.inProgress) return;
  const [was, is] = [before, after].map((ride) => ride.pendingDestination ?? dropOf(ride));
  if (was.lat !== is.lat || was.lng !== is.lng) announceDestination(is);
}

/** Tells a driver, who may not be looking, of what they did not do themselves. */
export const driverAlertMiddleware =
  ({ getState }) =>
  (next) =>
  (action) => {
    const before = getState();
    const result = next(action);
    const after = getState();

    alertToOffer(selectOffer(before), selectOffer(after));
    alertToRide(selectDrivenRide(before), selectRide(after));
    const driver = selectUser(after)?.driver;
    if (selectDriverOnline(before) && !driver?.online && driver?.offlineReason) {
      announceSetOffline(driver.offlineReason);
    }
    return result;
  };
