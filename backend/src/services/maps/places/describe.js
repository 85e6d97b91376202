import { headingBetween } from '../../../../../common/routeLine.js';
import { indexByPosition, metresApart } from './nearby.js';
import { groupBy } from './streets.js';
import { LOCALITY_REACH } from './tags.js';
import { keyOf } from './words.js';

const STREET_METRES = 200;
const LANDMARK_METRES = 1000;
const COMPASS = ['North', 'East', 'South', 'West'];

const joined = (parts, separator) => [...new Set(parts.filter(Boolean))].join(separator);

/** Returns a function that names the `district` and the `town` that a point most likely is in. */
export function localityFinder(places) {
  const localities = places.filter(({ kind }) => kind === 'locality');
  const localitiesNear = indexByPosition(localities);
  const farthest = LOCALITY_REACH.get('city');
  return (point) => {
    const inReach = localitiesNear(point, farthest, { limit: 30 }).filter(
      (it) => it !== point && metresApart(point, it) < LOCALITY_REACH.get(it.type),
    );
    const towns = inReach.filter(({ type }) => ['city', 'town', 'village'].includes(type));
    const district = inReach.find((it) => it.type !== 'neighbourhood') ?? inReach[0];
    return {
      district: district?.label,
      town: joined(
        towns.slice(0, 2).map((it) => it.label),
        ' ',
      ),
    };
  };
}

function* lookalikes(places) {
  const groups = groupBy(places, ({ label, detail }) => `${keyOf(label)} ${detail}`);
  for (const group of groups.values()) if (group.length > 1 || !group[0].detail) yield group;
}

/** Gives every place its second line, `detail`, and adds to it until namesakes differ. */
export function describePlaces(places, roadIndex) {
  const localityOf = localityFinder(places);
  for (const place of places) {
    const { district, town } = localityOf(place);
    const street =
      place.kind === 'place' && (place.street ?? roadIndex.nearest(place, STREET_METRES)?.name);
    const locality = joined(
      [place.kind === 'address' && place.postcode, place.city ?? district],
      ' ',
    );
    const where = [street, locality].filter((part) => part !== place.label);
    place.detail = joined([place.category, joined(where, ', ')], ' · ');
    place.town = joined([district, town, place.postcode], ' ');
  }

  for (const place of [...lookalikes(places)].flat()) {
    const isNews = (name) => name && !`${place.label} ${place.detail}`.includes(name);
    const corner = roadIndex.nearest(place, LANDMARK_METRES, isNews);
    if (corner) place.detail = joined([place.detail, `Near ${corner.name}`], ' · ');
  }

  for (const group of lookalikes(places)) {
    if (group.length === 1) continue;
    for (const place of group) {
      const heading = headingBetween(group[place === group[0] ? 1 : 0], place);
      place.detail = joined([place.detail, COMPASS[Math.round(heading / 90) % 4]], ' · ');
    }
  }
}
