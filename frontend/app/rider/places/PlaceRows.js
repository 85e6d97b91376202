import { metresBetween } from '../../../../common/routeLine.js';
import { ListRow } from '../../../components/kit';
import { formatDistance } from '../../../utils/format';

function secondLine(place, near) {
  const metres = place.distanceM ?? (near && metresBetween(near, place));
  return [place.detail, metres != null && formatDistance(metres)].filter(Boolean).join(' · ');
}

export function PlaceRows({ places, near, icon, onPick }) {
  return places.map((place) => (
    <ListRow
      key={[place.label, place.lat, place.lng].join()}
      icon={icon}
      title={place.label}
      detail={secondLine(place, near)}
      onPress={() => onPick(place)}
    />
  ));
}
