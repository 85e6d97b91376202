import { least } from 'd3-array';
import { encodePoints } from '../../../../../common/routeLine.js';
import { metresApart } from './nearby.js';
import { groupBy } from './streets.js';
import { typeOfCategory } from './tags.js';
import { keyOf } from './words.js';

/**
 * A map from release 0.1 stores neither what its places are nor where its streets run. The second
 * line tells the one, and the road index the other.
 */
export function completeOlderPlaces(places, roadIndex) {
  if (places.some(({ lines }) => lines)) return places;
  const completed = places.map((place) => {
    if (place.kind !== 'place') return { ...place };
    const type = typeOfCategory(place.detail.split(' · ')[0]);
    return { ...place, types: ['station', 'halt'].includes(type) ? ['station', 'train'] : [type] };
  });
  const streets = completed.filter(({ kind }) => kind === 'street');
  const byName = groupBy(streets, ({ label }) => keyOf(label));
  for (const { name, points } of roadIndex.namedRoads()) {
    const street = least(byName.get(keyOf(name)) ?? [], (it) => metresApart(it, points[0]));
    if (street) (street.lines ??= []).push(encodePoints(points));
  }
  for (const street of streets) street.lines ??= [encodePoints([street])];
  return completed;
}
