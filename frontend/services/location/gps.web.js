// expo-location's web watch hides errors and confuses the browser's watch ids with its own.
import { SECOND } from '../../../common/rules.js';
import { toFix } from '../../utils/fix';

const PARKED_AFTER_MS = 2 * SECOND;
const WALKING_SPEED = 2;
const PERMISSION_OF = { granted: 'granted', denied: 'denied', prompt: 'unknown' };

const queryPermission = () => navigator.permissions.query({ name: 'geolocation' });

/** Safari and Firefox keep saying "prompt" after an answer that is good for this visit only. */
let answer = 'prompt';

export async function readAccess() {
  const { state } = await queryPermission();
  return { permission: PERMISSION_OF[state === 'prompt' ? answer : state] };
}

export async function askForAccess() {
  answer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: SECOND },
    );
  });
  return readAccess();
}

export async function watchAccess(onMaybeChanged) {
  (await queryPermission()).addEventListener('change', () => {
    answer = 'prompt';
    onMaybeChanged();
  });
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

/**
 * A browser reports only changes, so the last fix of a slow car is repeated while it is parked.
 * A hidden page may get no reports at all, so it repeats nothing and asks again when it is shown.
 */
export function watch(onFixes) {
  let latest = null;

  const startWatch = () =>
    navigator.geolocation.watchPosition(
      ({ coords }) => {
        latest = toFix({ coords, timestamp: Date.now() });
        onFixes([latest]);
      },
      () => (latest = null),
      { enableHighAccuracy: true },
    );
  let watchId = startWatch();

  function restartIfShown() {
    if (document.hidden) return;
    latest = null;
    navigator.geolocation.clearWatch(watchId);
    watchId = startWatch();
  }
  document.addEventListener('visibilitychange', restartIfShown);

  const repeat = setInterval(() => {
    if (document.hidden || !latest || latest.speed > WALKING_SPEED) return;
    if (Date.now() - latest.ts >= PARKED_AFTER_MS) onFixes([{ ...latest, ts: Date.now() }]);
  }, SECOND);

  return () => {
    document.removeEventListener('visibilitychange', restartIfShown);
    navigator.geolocation.clearWatch(watchId);
    clearInterval(repeat);
  };
}
