import { SHOWN_WALK_METRES } from '../../../../common/rules.js';
import { Icon, Row, Text, Touchable } from '../../../components/kit';
import { space } from '../../../theme';
import { formatDistance } from '../../../utils/format';

/** For each end of a trip: the field that says where the car stops, and the words for it. */
export const STOPS = {
  pickup: { field: 'meetingPoint', name: 'meeting point', walk: 'to meet the car' },
  drop: { field: 'dropPoint', name: 'drop-off', walk: 'from the drop-off' },
};

export const describeWalk = (end, metres) =>
  metres < 10 ? `No walk ${STOPS[end].walk}` : `Walk ${formatDistance(metres)} ${STOPS[end].walk}`;

export const hasWalk = (trip, end) => trip[STOPS[end].field]?.walkM > SHOWN_WALK_METRES;

/** The walk at one end of a quote or a ride. With `onMove`, it is a button. */
export function Walk({ trip, end, onMove }) {
  const text = describeWalk(end, trip[STOPS[end].field].walkM);
  const row = (
    <Row gap="sm">
      <Icon name="walk" />
      <Text style={{ flex: 1 }}>{text}</Text>
      {onMove && <Text variant="strong">Move</Text>}
    </Row>
  );
  if (!onMove) return row;
  return (
    <Touchable
      label={`${text}. Move the ${STOPS[end].name}`}
      onPress={onMove}
      style={{ paddingVertical: space.xs }}
    >
      {row}
    </Touchable>
  );
}
