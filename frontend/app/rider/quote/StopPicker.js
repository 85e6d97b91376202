import { useState } from 'react';
import { metresBetween } from '../../../../common/routeLine.js';
import { MAX_WALK_METRES } from '../../../../common/rules.js';
import {
  BackButton,
  Button,
  ListRow,
  MapScreen,
  PlaceDot,
  Text,
  useBrowserBack,
} from '../../../components/kit';
import { TripMap } from '../../../components/map/TripMap';
import { formatDistance } from '../../../utils/format';
import { describeWalk, STOPS } from './Walks';

/** Shows the walk at one end of a quote from close up, and lets the rider move the car's stop. */
export function StopPicker({ quote, end, onPick, onClose }) {
  const { field, name } = STOPS[end];
  const [stop, setStop] = useState(quote[field]);
  const [moving, setMoving] = useState(false);
  const metres = metresBetween(quote[end], stop);
  const tooFar = metres > MAX_WALK_METRES;
  useBrowserBack(true, onClose);

  function settleOn(point) {
    setStop(point);
    setMoving(false);
  }

  return (
    <MapScreen
      map={(insets) => (
        <TripMap
          picking={end}
          center={quote[field]}
          {...{ [end]: quote[end], [field]: stop }}
          insets={insets}
          onMoveStart={() => setMoving(true)}
          onCenterChange={settleOn}
        />
      )}
      top={<BackButton floating onPress={onClose} />}
      footer={
        <Button
          title={`Confirm ${name}`}
          disabled={moving || tooFar}
          onPress={() => onPick({ lat: stop.lat, lng: stop.lng })}
        />
      }
    >
      <Text variant="heading">Where should the car stop?</Text>
      <ListRow
        left={<PlaceDot end={end} />}
        title={describeWalk(end, metres)}
        detail={quote[end].label}
      />
      <Text variant="small" tone={tooFar ? 'danger' : undefined}>
        {tooFar
          ? `Choose a spot within ${formatDistance(MAX_WALK_METRES)}.`
          : 'Move the map to another street. The fare may change.'}
      </Text>
    </MapScreen>
  );
}
