import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { toast, useConfirm } from '../../components/kit';
import { LOCATION_TROUBLES } from '../../services/alerts/driverAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import {
  getLocationState,
  refreshAccess,
  requestPermission,
  troubleOf,
} from '../../services/location';
import { useGoOnlineMutation } from '../../store/driver/endpoints';
import { goOffline } from '../../store/driver/goingOffline';

const WHY_LOCATION = {
  title: 'Share your location to drive',
  message:
    'It brings you the nearest rides, lets your rider follow the car and meters the fare. It is shared with the screen locked too, and stops when you go offline.',
  confirmLabel: 'Continue',
  cancelLabel: 'Stay offline',
};

/** Going online waits for the server, and is `goingOnline` meanwhile. Going offline does not. */
export function useOnlineSwitch() {
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const [askServer] = useGoOnlineMutation();
  const [goingOnline, setGoingOnline] = useState(false);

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
    await askServer();
  }

  function flip(online) {
    if (!online) return dispatch(goOffline());
    setGoingOnline(true);
    return goOnline().finally(() => setGoingOnline(false));
  }

  return { goingOnline, flip };
}
