import { headingBetween } from '../../../../../common/routeLine.js';
import { indexByPosition, metresApart } from './nearby.js';
import { groupBy } from './streets.js';
import { LOCALITY_REACH } from './tags.js';
import { keyOf } from './words.js';

const STREET_METRES = 200;
const NEIGHBOUR_METRES = 250;
const CORNER_METRES = 1000;
const SETTLEMENTS = ['city', 'town', 'village'];
const SMALLEST = ['hamlet', 'neighbourhood'];
const COMPASS = ['North', 'East', 'South', 'West'];

const joined = (parts, separator) => [...new Set(parts.filter(Boolean))].join(separator);

/**
 * Returns a function that gives the `locality` that a point most likely is in, and `others` that
 * people may take it to be in. Addresses nearby know best; failing that, the nearest centre.
 */
export function localityFinder(places) {
  const centresNear = indexByPosition(places.filter(({ kind }) => kind === 'locality'));
  const addressesNear = indexByPosition(places.filter(({ city }) => city));
  return (point) => {
    const inReach = centresNear(point, LOCALITY_REACH.get('city'), { limit: 20 }).filter(
      (it) => it !== point && metresApart(point, it) < LOCALITY_REACH.get(it.type),
    );
    const district = inReach.find(({ type }) => !SMALLEST.includes(type)) ?? inReach[0];
    const towns = inReach.filter(({ type }) => SETTLEMENTS.includes(type)).slice(0, 2);
    const city = point.city ?? addressesNear(point, NEIGHBOUR_METRES, { limit: 1 })[0]?.city;
    const others = [district, ...towns].flatMap((it) => (it ? [it.label, it.aliases?.[0]] : []));
    return { locality: city ?? district?.label, others };
  };
}

function* lookalikes(places) {
  const groups = groupBy(places, ({ label, detail }) => `${keyOf(label)} ${detail}`);
  for (const group of groups.values()) if (group.length > 1 || !group[0].detail) yield group;
}

function describe(place, localityOf, roadIndex) {
  const { kind, type, label, category, postcode, course = [] } = place;
  const here = SETTLEMENTS.includes(type) ? {} : localityOf(place);
  const street =
    kind === 'place' && (place.street ?? roadIndex.nearest(place, STREET_METRES)?.name);
  const town = joined([kind === 'address' && postcode, here.locality], ' ');
  const where = [street, town].filter((part) => part !== label);
  const passes = [here, ...course.map(localityOf)].flatMap((it) => [it.locality, it.others]);
  return {
    detail: joined([category, joined(where, ', ')], ' · '),
    keywords: joined([category, street, postcode, ...passes.flat()], ' '),
  };
}

/**
 * Gives every place its second line, `detail`, adding to it until namesakes differ, and the
 * `keywords` that may be typed after its name.
 */
export function describePlaces(places, roadIndex) {
  const localityOf = localityFinder(places);
  for (const place of places) Object.assign(place, describe(place, localityOf, roadIndex));

  for (const place of [...lookalikes(places)].flat()) {
    const isNews = (name) => name && !`${place.label} ${place.detail}`.includes(name);
    const corner = roadIndex.nearest(place, CORNER_METRES, isNews);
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
