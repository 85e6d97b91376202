import { useEffect, useState } from 'react';
import { openAlertSettings } from '../../services/alerts/deviceAlerts';
import { Notifier } from '../../services/alerts/Notifier';
import { watchForeground } from '../../services/foreground';

/** `allow` asks, or opens the settings where the system no longer does. */
export function useAlertsAllowed() {
  const [allowed, setAllowed] = useState(true);

  useEffect(() => {
    const look = () => Notifier.isAllowed().then(setAllowed);
    look();
    return watchForeground(look);
  }, []);

  async function allow() {
    if (await Notifier.register()) setAllowed(true);
    else await openAlertSettings();
  }

  return { allowed, allow };
}
