import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { SECOND } from '../../../common/rules.js';
import { fixesOf } from './gpsClock';
import { PRECISE } from './gpsPrecision';

// Access is changed in the phone's settings, so it is worth a look on each return.
export { watchForeground as watchAccess } from '../foreground';

const RESTART_MS = 5 * SECOND;

async function describe({ status, ios, android }) {
  return {
    permission: status === 'undetermined' ? 'unknown' : status,
    approximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
    switchedOff: !(await Location.hasServicesEnabledAsync()),
  };
}

export const readAccess = async () => describe(await Location.getForegroundPermissionsAsync());

export const askForAccess = async () =>
  describe(await Location.requestForegroundPermissionsAsync());

export const openLocationSettings = () => Linking.openSettings();

export function watch(onFixes) {
  let started;
  let restart;
  let stopped = false;

  const release = () => started.then((subscription) => subscription?.remove());

  // On iOS an error ends the stream for good.
  function startAgain() {
    clearTimeout(restart);
    restart = setTimeout(() => release().then(start), RESTART_MS);
  }

  function start() {
    if (stopped) return;
    started = Location.watchPositionAsync(
      { ...PRECISE, timeInterval: SECOND, mayShowUserSettingsDialog: false },
      (location) => onFixes(fixesOf([location])),
      startAgain,
    ).catch(startAgain);
  }

  start();
  return () => {
    stopped = true;
    clearTimeout(restart);
    release();
  };
}
