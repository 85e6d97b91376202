import { localityFinder } from './describe.js';
import { indexByPosition, metresApart } from './nearby.js';

const AT_PLACE_METRES = 30;
const AT_LANDMARK_METRES = 60;
const ON_STREET_METRES = 60;
const NEAR_METRES = 500;
const AT_HOUSE_METRES = 8;

/** Returns the function that gives the street in the address of what is at a point, or null. */
export function houseStreetFinder(places) {
  const housesNear = indexByPosition(places.filter(({ street }) => street));
  return (point) => housesNear(point, AT_HOUSE_METRES, { limit: 1 })[0]?.street ?? null;
}

/** Returns the function that names a pin: what it is on, else its street, else what is near. */
export function pinNamer(places, roadIndex) {
  const spots = places.filter(
    ({ kind, prominent, unnamed }) =>
      !unnamed && kind !== 'locality' && (kind !== 'street' || prominent),
  );
  const spotsNear = indexByPosition(spots);
  const localityOf = localityFinder(places);

  return (point) => {
    // A name tells a driver more than a number does, so it wins at a slightly greater distance.
    const remoteness = (it) =>
      metresApart(point, it) / (it.prominent ? AT_LANDMARK_METRES : AT_PLACE_METRES) +
      (it.kind === 'address' ? 0.1 : 0);
    const nearby = spotsNear(point, NEAR_METRES, { limit: 20 });
    const [spot] = nearby.toSorted((a, b) => remoteness(a) - remoteness(b));
    if (spot && remoteness(spot) <= 1) return { label: spot.label, detail: spot.detail };

    const road = roadIndex.nearest(point, NEAR_METRES);
    const detail = localityOf(point).locality ?? '';
    if (road && metresApart(point, road) <= ON_STREET_METRES) return { label: road.name, detail };
    const roadIsNearer = road && (!spot || metresApart(point, road) < metresApart(point, spot));
    const name = roadIsNearer ? road.name : spot?.label;
    return name ? { label: `Near ${name}`, detail } : null;
  };
}
