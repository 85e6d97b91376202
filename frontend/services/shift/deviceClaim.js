import { announceTakenOver } from '../alerts/driverAlerts';
import { request } from '../server/api';
import { flushPings } from './pings';

/**
 * `handover` is the driver's count of `handovers` when this device took over. The count only rises,
 * so an answer that was slow on its way cannot stop the right device.
 */
export const isTakenOver = (handover, handovers) => handover !== null && handovers > handover;

/**
 * Returns a function that tells the server that this device is in the car, and gives way when
 * another has said so later. `device()` gives `{ userId, handover, handovers }` as they are now.
 */
export function createDeviceClaim({ device, onHandedOver, onTakenOver }) {
  let busy = false;

  const mustGiveWay = () => isTakenOver(device().handover, device().handovers);

  async function agreeWithServer() {
    if (device().handover === null) {
      const { handovers } = await request({ url: '/driver/device', method: 'PUT' });
      onHandedOver(handovers);
    }
    // The pings that this device gathered without signal still belong to the trip.
    if (mustGiveWay()) await flushPings(device().userId);
    if (!mustGiveWay()) return;
    onTakenOver();
    announceTakenOver();
  }

  return async function claimDevice() {
    if (busy) return;
    busy = true;
    // After a failure the device goes on sharing, and the next call tries again.
    await agreeWithServer().catch(() => {});
    busy = false;
  };
}
