import { Notice } from '../../components/kit';

export function NotServed({ nearest, onChangePickup }) {
  return (
    <Notice
      tone="warning"
      icon="map-outline"
      title="Not yet served here"
      action={{ title: 'Choose another pickup', onPress: onChangePickup }}
    >
      {nearest
        ? `The nearest co-op is ${nearest.name}. Rides start inside the areas marked on the map.`
        : 'No co-op picks up here yet.'}
    </Notice>
  );
}
