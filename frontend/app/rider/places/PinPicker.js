import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { MAX_LABEL_LENGTH } from '../../../../common/fields.js';
import { metresBetween } from '../../../../common/routeLine.js';
import {
  BackButton,
  Button,
  EmptyState,
  Field,
  ListRow,
  MapScreen,
  PlaceDot,
  Screen,
  Text,
} from '../../../components/kit';
import { TripMap } from '../../../components/map/TripMap';
import { useMyPosition } from '../../../hooks/useMyPosition';
import { useSteadyPoint } from '../../../hooks/useSteadyPoint';
import { usePlaceAtQuery } from '../../../store/booking/places';
import { size } from '../../../theme';
import { useCoverage } from './useCoverage';
import { useHomeBounds } from './useHomeBounds';

export const UNNAMED_PLACE = 'Pin on the map';
const NUDGE_METRES = 150;
const END_NAMES = { pickup: 'pickup', drop: 'destination' };

function NoMap({ onClose, onAccept }) {
  const action = onAccept && { title: 'Use the approximate spot', onPress: onAccept };
  return (
    <Screen plain back={onClose ?? true}>
      <EmptyState icon="map-outline" title="This device cannot draw the map" action={action}>
        Go back and search for the place, or for one near it.
      </EmptyState>
    </Screen>
  );
}

/**
 * A place set by moving the map. It is labelled in the rider's words, or else after what is there.
 * `draft` may give a `label`, a `note`, and a spot to start `at`, which may be `approximate`.
 * `current` is the place that the pin replaces, whose words stay while it is only nudged.
 */
export function PinPicker({ end, near, draft, current, onPick, onClose }) {
  const { position } = useMyPosition();
  const start = useSteadyPoint(draft.at ?? near ?? position, Infinity);
  const bounds = useHomeBounds();
  const served = useCoverage(end === 'pickup' ? start : null);
  const [point, setPoint] = useState(null);
  const [moving, setMoving] = useState(false);
  const [edited, setEdited] = useState(null);
  const [mapFailed, setMapFailed] = useState(false);

  const isNudge = current && !draft.at && metresBetween(current, point ?? current) < NUDGE_METRES;
  const words = draft.label ? draft : isNudge ? current : {};
  const ownLabel = edited ?? words.label;

  const lookup = usePlaceAtQuery(point ?? skipToken);
  const hasOwnLabel = ownLabel !== undefined;
  const placed = point && !moving && (hasOwnLabel || !lookup.isFetching);
  const found = placed && !lookup.isFetching ? lookup.currentData : undefined;
  const needsLabel = hasOwnLabel || (placed && !found?.label);

  function settleOn({ lat, lng }) {
    setPoint({ lat, lng });
    setMoving(false);
  }

  function confirm(spot) {
    const label = ownLabel?.trim() || found?.label || UNNAMED_PLACE;
    onPick({ ...spot, label, ...(words.note && { note: words.note }) });
  }

  if (mapFailed) {
    return <NoMap onClose={onClose} onAccept={draft.approximate && (() => confirm(draft.at))} />;
  }
  return (
    <MapScreen
      map={(insets) => (
        <TripMap
          picking={end}
          center={start}
          me={position}
          bounds={bounds}
          insets={insets}
          onMoveStart={() => setMoving(true)}
          onCenterChange={settleOn}
          onFail={() => setMapFailed(true)}
          areas={served.map?.areas}
          frame={served.nearest?.bounds}
        />
      )}
      top={<BackButton floating onPress={onClose} />}
      footer={
        <Button
          title={`Confirm ${END_NAMES[end]}`}
          disabled={!placed}
          onPress={() => confirm(point)}
        />
      }
    >
      <Text variant="heading">
        {draft.approximate
          ? 'Is the pin at the right door?'
          : `Move the map to your ${END_NAMES[end]}`}
      </Text>
      {draft.approximate && (
        <Text variant="small">
          This house is not on our map, so the spot is approximate. Move the map if it is off.
        </Text>
      )}
      {needsLabel ? (
        <Field
          hideLabel
          label="Address or name of the place"
          placeholder="Address or name of the place"
          left={<PlaceDot end={end} />}
          value={ownLabel ?? ''}
          maxLength={MAX_LABEL_LENGTH}
          onChangeText={setEdited}
        />
      ) : (
        <ListRow
          left={<PlaceDot end={end} />}
          title={found?.label ?? 'Finding the place…'}
          detail={found?.detail}
          style={{ minHeight: size.control }}
        />
      )}
    </MapScreen>
  );
}
