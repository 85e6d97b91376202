import { memo, useMemo, useState } from 'react';
import { metresBetween, pointsAfter } from '../../../common/routeLine.js';
import { SHOWN_WALK_METRES } from '../../../common/rules.js';
import { colors } from '../../theme';
import { LAYER } from './appearance';
import { MapLine, MapMarker } from './MapSurface';
import { CarSymbol, PlaceSymbol, StopSymbol } from './symbols';
import { useCarPose } from './useCar';

/** The line is cut in steps small enough to hide under the car, and not redrawn in every frame. */
const CUT_STEP_METRES = 8;
const SHORTEST_LINK_METRES = 5;

export const RouteLine = memo(function RouteLine({ line, color, from = 0 }) {
  const points = useMemo(() => pointsAfter(line, from), [line, from]);
  return points.length > 1 && <MapLine points={points} color={color} />;
});

/** A pickup or drop-off, with a dotted link to where the car stops. */
export const Place = memo(function Place({ kind, lat, lng, road }) {
  const link = useMemo(() => road && [road, { lat, lng }], [road, lat, lng]);
  return (
    <>
      {link && metresBetween(...link) > SHORTEST_LINK_METRES && (
        <MapLine points={link} color={colors.muted} dotted />
      )}
      {road?.walkM > SHOWN_WALK_METRES && (
        <MapMarker point={road} layer={LAYER.stop}>
          <StopSymbol kind={kind} />
        </MapMarker>
      )}
      <MapMarker point={{ lat, lng }} layer={LAYER.place}>
        <PlaceSymbol kind={kind} />
      </MapMarker>
    </>
  );
});

const Car = memo(CarSymbol);

/** The only part of the map that renders while the car glides. */
export function CarOnRoute({ motion, stale, line, color }) {
  const pose = useCarPose(motion);

  // A car that has left the line leaves it cut where it was last on it.
  const [cut, setCut] = useState({ line, from: 0 });
  let from = cut.line === line ? cut.from : 0;
  if (pose.along !== null) {
    from = Math.round(pose.along / CUT_STEP_METRES) * CUT_STEP_METRES;
  }
  if (cut.line !== line || cut.from !== from) setCut({ line, from });

  return (
    <>
      {line && <RouteLine line={line} from={from} color={stale ? colors.stale : color} />}
      <MapMarker key={String(stale)} point={pose} rotation={pose.heading} layer={LAYER.car}>
        <Car stale={stale} />
      </MapMarker>
    </>
  );
}
