import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { least } from 'd3-array';
import { centreOf, elementsOf, polygonsOf } from '../osm/shapes.js';
import { indexByPosition, metresApart } from './nearby.js';

const ROAD_METRES = 400;
const GROUNDS_METRES = 3000;
const STATION_METRES = 250;
// These are large enough for their middle to be the wrong door.
const SITES_WITH_DOORS = ['hospital', 'terminal', 'ferry_terminal', 'mall', 'train_station'];

const isTerminal = (tags) => tags.aeroway === 'terminal' || tags.building === 'terminal';
const isStationHall = (tags) => tags.building === 'train_station';

/** Whether a building must be read even though it has no name. */
export const holdsEntrances = (tags) => isTerminal(tags) || isStationHall(tags);

/** How surely a node is where passengers go in: 0 is best, and -1 is no such door. */
const doorRank = ({ entrance, railway, access }) =>
  ['no', 'private'].includes(access)
    ? -1
    : [
        entrance === 'main',
        railway === 'train_station_entrance' || railway === 'subway_entrance',
        entrance === 'yes' || entrance === 'entrance',
      ].indexOf(true);

function siteFinder(extract) {
  const siteOf = (element) => {
    const centre = centreOf(extract, element);
    return centre ? [{ ...centre, element, tags: element.tags }] : [];
  };
  const [doors, halls] = [[], []];
  for (const element of elementsOf(extract)) {
    if (element.type === 'node' && doorRank(element.tags) >= 0) doors.push(...siteOf(element));
    else if (holdsEntrances(element.tags)) halls.push(...siteOf(element));
  }
  const [doorsNear, hallsNear] = [indexByPosition(doors), indexByPosition(halls)];

  /** Those of `itemsNear` that are inside a site or on its outline. A point has none. */
  function within(site, itemsNear) {
    const polygons = site.element.type === 'node' ? [] : polygonsOf(extract, site.element);
    // The extract's edge may have cut off the point at which a ring starts and ends.
    const coordinates = polygons.map((rings) => rings.map((ring) => [...ring, ring[0]]));
    const corners = coordinates.flatMap(([outline]) => outline);
    const reach = corners.reduce(
      (m, [lng, lat]) => Math.max(m, metresApart(site, { lat, lng })),
      0,
    );
    return itemsNear(site, reach + 1).filter(({ lat, lng }) =>
      booleanPointInPolygon([lng, lat], { type: 'MultiPolygon', coordinates }),
    );
  }

  const bestDoor = (candidates) => least(candidates, ({ tags }) => doorRank(tags));
  const doorOf = (site) => bestDoor(within(site, doorsNear));

  function terminalOf(airport) {
    const inside = within(airport, hallsNear);
    const terminals = (inside.length > 0 ? inside : hallsNear(airport, GROUNDS_METRES)).filter(
      ({ tags }) => isTerminal(tags),
    );
    const isSideline = ({ name = '' }) => /cargo|freight|fracht|vip|aviation/i.test(name);
    const terminal = least(terminals, ({ tags }) => 2 * isSideline(tags) + !tags.name);
    return terminal && (doorOf(terminal) ?? terminal);
  }

  function stationDoorOf(station) {
    const near = (itemsNear, accepts) => itemsNear(station, STATION_METRES, { accepts });
    const doorsMarked = (mark) => near(doorsNear, ({ tags }) => tags.railway === mark);
    if (station.types.includes('subway')) return bestDoor(doorsMarked('subway_entrance'));
    const [hall] = near(hallsNear, ({ tags }) => isStationHall(tags));
    const ownDoors = [station, hall].flatMap((site) => (site ? within(site, doorsNear) : []));
    const isTrainDoor = ({ tags }) => tags.railway !== 'subway_entrance';
    return (
      bestDoor([...ownDoors.filter(isTrainDoor), ...doorsMarked('train_station_entrance')]) ?? hall
    );
  }

  return (place) => {
    if (place.type === 'aerodrome') return terminalOf(place);
    if (place.type === 'station' && place.element.tags.railway) return stationDoorOf(place);
    return place.type === 'station' || SITES_WITH_DOORS.includes(place.type)
      ? doorOf(place)
      : undefined;
  };
}

/** The middle of an airport, a hospital or a forest is no place to drive to; its door or road is. */
export function moveToEntrances(places, extract, roadIndex) {
  const entranceOf = siteFinder(extract);
  const roadBeside = (place) => {
    if (place.element.type === 'node' && place.type !== 'aerodrome') return undefined;
    const road = roadIndex.nearest(place, GROUNDS_METRES, () => true);
    return road && metresApart(place, road) > ROAD_METRES ? road : undefined;
  };
  for (const place of places) {
    const entrance = entranceOf(place) ?? roadBeside(place);
    if (entrance) Object.assign(place, { lat: entrance.lat, lng: entrance.lng });
  }
}
