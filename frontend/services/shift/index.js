// All that a working driver's phone owes the server: its pings, the backlog of those not yet stored,
// the queued taps, and word of which device is in the car. Importing this file also defines the
// background task, which does the same work when the system starts the app without a store.
import { backlog } from './backlog';
import { createDeviceClaim } from './deviceClaim';
import { onPingReply, pingNow } from './pings';
import { shareLocation, updateTask } from './sharing';
import { createTapSender } from './taps';

export { isTakenOver } from './deviceClaim';
export { markTap, sendTripSoFar } from './pings';

/**
 * Connects the running app, which from then on hears every outcome.
 *
 * `app` answers `nextTap()` and `device()`, and is told `onPingReply(reply)`,
 * `onTapDelivered(tap, ride)`, `onTapRefused(tap)`, `onHandedOver(handover)` and `onTakenOver()`.
 */
export function connectShift(app) {
  onPingReply(app.onPingReply);
  return {
    /** Starts, changes or (given null) ends the sharing of the driver's position. */
    share: shareLocation,
    /** Starts the background task again. The system allows that only with the app on screen. */
    restartTask: updateTask,
    pingNow,
    forgetPings: backlog.clear,
    sendTaps: createTapSender(app),
    claimDevice: createDeviceClaim(app),
  };
}
