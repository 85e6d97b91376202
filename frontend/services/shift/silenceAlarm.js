import { LOCATION_STALE_MS, SECOND } from '../../../common/rules.js';
import { warnOfSilenceIn, withdrawLocationWarning } from '../alerts/driverAlerts';

const SILENCE_MS = 2 * LOCATION_STALE_MS;
const PUT_OFF_EVERY_MS = 15 * SECOND;

let putOffAt = -Infinity;

/**
 * An app that has crashed, or whose jobs Android holds back, cannot say that its fixes have
 * stopped. So the system keeps a warning ready, and the task puts it off for as long as it runs.
 */
export async function putOffSilenceAlarm() {
  const sinceMs = Math.abs(Date.now() - putOffAt);
  if (sinceMs < PUT_OFF_EVERY_MS) return;
  putOffAt = Date.now();
  if (sinceMs >= SILENCE_MS) await withdrawLocationWarning();
  await warnOfSilenceIn(SILENCE_MS);
}

export function cancelSilenceAlarm() {
  putOffAt = -Infinity;
  return withdrawLocationWarning();
}
