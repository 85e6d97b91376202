import { useSelector } from 'react-redux';
import { Notice } from '../../../components/kit';
import { useElapsed } from '../../../hooks/useElapsed';
import { useLocationState } from '../../../hooks/useMyPosition';
import { troubleOf } from '../../../services/location';
import { selectOnline } from '../../../store/connection/slice';
import { selectDrivingHere } from '../../../store/driver/device';
import { titleOfTap } from './steps';

/** On a good connection a tap is confirmed before this, and nothing flashes up. */
const PATIENCE_MS = 1500;

function Waiting({ taps, connected }) {
  const overdue = useElapsed(PATIENCE_MS);
  if (connected && !overdue) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`Waiting to send: ${taps.map(titleOfTap).join(', ')}`}
    />
  );
}

export function WaitingTaps({ taps }) {
  const connected = useSelector(selectOnline);
  const drivingHere = useSelector(selectDrivingHere);
  const trouble = useLocationState(troubleOf);
  if (taps.length > 0) return <Waiting taps={taps} connected={connected} />;
  if (connected || !drivingHere || trouble) return null;
  return <Notice tone="warning" icon="save-outline" title="Drive on: the trip is being saved" />;
}
