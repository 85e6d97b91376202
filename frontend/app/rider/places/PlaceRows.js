import { metresBetween } from '../../../../common/routeLine.js';
import { ListRow } from '../../../components/kit';
import { formatDistance } from '../../../utils/format';
import { withNote } from './chosenPlace';

const NO_BREAK_SPACE = '\u00A0';

function secondLine(place, near) {
  const metres = place.distanceM ?? (near && metresBetween(near, place));
  const distance = metres != null && formatDistance(metres).replace(' ', NO_BREAK_SPACE);
  return [place.approximate && 'Approximate', place.detail, distance].filter(Boolean).join(' · ');
}

export function PlaceRows({ places, near, icon, onPick }) {
  return places.map((place) => (
    <ListRow
      key={[place.label, place.lat, place.lng].join()}
      icon={icon}
      title={withNote(place)}
      detail={secondLine(place, near)}
      onPress={() => onPick(place)}
    />
  ));
}
