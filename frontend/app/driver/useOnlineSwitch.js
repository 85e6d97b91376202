import { useState } from 'react';
import { toast, useConfirm } from '../../components/kit';
import { LOCATION_TROUBLES } from '../../services/alerts/driverAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import {
  getLocationState,
  refreshAccess,
  requestPermission,
  troubleOf,
} from '../../services/location';
import { useSetOnlineMutation } from '../../store/driver/endpoints';

const WHY_LOCATION = {
  title: 'Share your location to drive',
  message:
    'It brings you the nearest rides, lets your rider follow the car and meters the fare. It is shared with the screen locked too, and stops when you go offline.',
  confirmLabel: 'Allow location',
  cancelLabel: 'Stay offline',
};

/** `wanted` is the value that the server has been asked for, or null between requests. */
export function useOnlineSwitch() {
  const confirm = useConfirm();
  const [setOnline] = useSetOnlineMutation();
  const [wanted, setWanted] = useState(null);

  async function hasLocation() {
    const permission = await refreshAccess();
    if (permission === 'unknown' && !(await confirm(WHY_LOCATION))) return false;
    // Android may ask again after a refusal. Elsewhere this returns the refusal at once.
    if (permission !== 'granted') await requestPermission();

    const trouble = troubleOf({ ...getLocationState(), noSignal: false });
    if (trouble) toast.error(LOCATION_TROUBLES[trouble].body, 'You cannot go online');
    return !trouble;
  }

  async function goOnline() {
    if (!(await hasLocation())) return;
    await Notifier.register();
    await setOnline(true);
  }

  async function flip(online) {
    setWanted(online);
    await (online ? goOnline() : setOnline(false)).finally(() => setWanted(null));
  }

  return { wanted, flip };
}
