import { Notice } from '../../components/kit';
import { useLocationState } from '../../hooks/useMyPosition';
import { LOCATION_TROUBLES } from '../../services/alerts/driverAlerts';
import { openLocationSettings, requestPermission, troubleOf } from '../../services/location';

const ASK = { title: 'Set up location', onPress: requestPermission };
const SETTINGS = openLocationSettings && { title: 'Open settings', onPress: openLocationSettings };
const REMEDIES = { unknown: ASK, denied: SETTINGS, approximate: SETTINGS };

/** Says why the driver's position is not getting through, if it is not. */
export function LocationTrouble() {
  const trouble = useLocationState(troubleOf);
  if (!trouble) return null;
  const { title, body } = LOCATION_TROUBLES[trouble];
  return (
    <Notice tone="danger" icon="location-outline" title={title} action={REMEDIES[trouble]}>
      {body}
    </Notice>
  );
}
