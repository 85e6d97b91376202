import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { MAX_LABEL_LENGTH } from '../../../../common/fields.js';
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
import { useCoverage } from '../NotServed';
import { useHomeBounds } from './useHomeBounds';

export const UNNAMED_PLACE = 'Pin on the map';
const END_NAMES = { pickup: 'pickup', drop: 'destination' };

function NoMap({ onClose }) {
  return (
    <Screen plain back={onClose ?? true}>
      <EmptyState icon="map-outline" title="This device cannot draw the map">
        Go back and search for the place, or for one near it.
      </EmptyState>
    </Screen>
  );
}

/** A place set by moving the map. It is named after what is there, or else in the rider's words. */
export function PinPicker({ end, near, typed = '', onPick, onClose }) {
  const { position } = useMyPosition();
  const start = useSteadyPoint(near ?? position, Infinity);
  const bounds = useHomeBounds();
  const served = useCoverage(end === 'pickup' ? start : null);
  const [point, setPoint] = useState(null);
  const [moving, setMoving] = useState(false);
  const [ownLabel, setOwnLabel] = useState(typed);
  const [mapFailed, setMapFailed] = useState(false);

  const lookup = usePlaceAtQuery(point && !typed ? point : skipToken);
  const placed = point && !moving && !lookup.isFetching;
  const found = placed ? lookup.currentData : undefined;
  const needsLabel = Boolean(typed) || (placed && !found?.label);

  function settleOn({ lat, lng }) {
    setPoint({ lat, lng });
    setMoving(false);
  }

  const confirm = () =>
    onPick({ ...point, label: found?.label ?? (ownLabel.trim() || UNNAMED_PLACE) });

  if (mapFailed) return <NoMap onClose={onClose} />;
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
      footer={<Button title={`Confirm ${END_NAMES[end]}`} disabled={!placed} onPress={confirm} />}
    >
      <Text variant="heading">Move the map to your {END_NAMES[end]}</Text>
      {needsLabel ? (
        <Field
          hideLabel
          label="Address or name of the place"
          placeholder="Address or name of the place"
          left={<PlaceDot end={end} />}
          value={ownLabel}
          maxLength={MAX_LABEL_LENGTH}
          onChangeText={setOwnLabel}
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
