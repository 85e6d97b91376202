import { metresBetween } from '../../../../../common/routeLine.js';
import { readBarriers } from './barriers.js';
import { costingOf, locationOf, noRoadNearby } from './engine.js';
import { readForecourts } from './forecourts.js';

// A kerb is a spot where a car can stop for a place: `{ lat, lng, walkM }`.

/** The nearest road may be the tunnel below a place or the motorway behind it, where no car stops. */
export const NO_STOPPING = { exclude_tunnel: true, exclude_bridge: true, max_road_class: 'trunk' };

const SHORT_WALK_METRES = 100;
const ACROSS_STREET_METRES = 50;
/** How far to look when the nearest road will not do. It is the most that Valhalla allows. */
const LONG_WALK_METRES = 200;
/** Valhalla's `minimum_reachability`. A road that leads to fewer junctions is cut off from the rest. */
const CONNECTED = 50;
const TOO_FAST_TO_STOP_KMH = 80;
const SAME_KERB_METRES = 3;
/** Valhalla's kind of time whose search also checks the last road of a route. */
const DEPARTURE_TIME = 1;

const isConnected = (road) => Math.min(road.inbound_reach, road.outbound_reach) >= CONNECTED;

const hasHours = (road) => road.access_restrictions.some(({ type }) => type.startsWith('timed'));

const isNamed = (road, street) =>
  road.edge_info.names?.some((name) => !name.localeCompare(street, 'en', { sensitivity: 'base' }));

/** Nobody is sent on foot to a slip road, a fast road or someone else's drive. */
const suitsWalkers = ({ edge: { classification, speeds, destination_only: isPrivate } }) =>
  classification.use !== 'ramp' &&
  speeds.default < TOO_FAST_TO_STOP_KMH &&
  !(isPrivate && classification.use !== 'road');

const kerbOn = ({ lat, lng, walkM }) => ({ lat, lng, walkM });

const isFirstAtItsSpot = (road, index, roads) =>
  roads.findIndex((other) => metresBetween(road, other) < SAME_KERB_METRES) === index;

/** Returns `kerbsOf(place, { street, taxiLanes, localTime })`. `street` is a house's own. */
export function kerbFinder(folder, valhalla) {
  let loading;
  function surroundings() {
    loading ??= Promise.all([readBarriers(folder), readForecourts(folder)]);
    // A failed read is tried again by the next caller.
    loading.catch(() => (loading = undefined));
    return loading;
  }

  return async (place, { street, localTime, ...driving } = {}) => {
    const costing = costingOf(driving);
    const [isBarred, forecourtsAt] = await surroundings();
    const forecourts = forecourtsAt(place);
    const stoppable = [NO_STOPPING, ...forecourts.map((it) => ({ max_road_class: it }))];

    /** Nearest first. The nearest of all is there even if it lies beyond the radius. */
    async function roadsWithin(radius, filters = stoppable) {
      const locations = filters.map((it) => ({ ...locationOf(place), radius, search_filter: it }));
      const answers = await valhalla('locate', { locations, costing, verbose: true });
      const roads = answers
        .flatMap(({ edges }) => edges ?? [])
        .map((road) => {
          const spot = { lat: road.correlated_lat, lng: road.correlated_lon };
          return Object.assign(road, spot, { walkM: Math.round(road.distance) });
        })
        .sort((a, b) => a.distance - b.distance);
      return roads.some(isConnected) ? roads.filter(isConnected) : roads;
    }

    // A station has its own ways over and under its tracks.
    const isWalkable = (road) => forecourts.length > 0 || !isBarred(place, road);
    const isRightRoad = (road) => (street ? isNamed(road, street) : isWalkable(road));

    async function isOpen(road, openRoad) {
      if (!localTime || !hasHours(road) || !openRoad) return true;
      const request = {
        locations: [openRoad, road].map(locationOf),
        costing,
        date_time: { type: DEPARTURE_TIME, value: localTime },
        directions_type: 'none',
      };
      return valhalla('route', request).then(Boolean, () => false);
    }

    async function findDoor() {
      const nearest = (await roadsWithin(0))[0] ?? (await roadsWithin(0, [{}]))[0];
      if (!nearest) throw noRoadNearby();
      if (isRightRoad(nearest) && !hasHours(nearest)) return nearest;

      const roads = await roadsWithin(LONG_WALK_METRES);
      const inReach = roads.filter(({ walkM }) => walkM <= nearest.walkM + SHORT_WALK_METRES);
      const best = inReach.find(isRightRoad) ?? inReach.find(isWalkable) ?? nearest;
      const alwaysOpen = roads.find((road) => !hasHours(road) && isWalkable(road));
      return (await isOpen(best, alwaysOpen)) ? best : alwaysOpen;
    }

    const door = await findDoor();
    const keepsToStreet = street && isNamed(door, street);
    return {
      /** Where the car stops unless that means a detour. */
      door: kerbOn(door),
      /** Stands for all the roads around, in a search for a route. */
      around: keepsToStreet
        ? { lat: door.lat, lng: door.lng, radius: ACROSS_STREET_METRES }
        : { lat: place.lat, lng: place.lng, radius: SHORT_WALK_METRES },
      /** The kerbs within a short walk, nearest first. A house's are all in its own street. */
      nearby: async () =>
        (await roadsWithin(SHORT_WALK_METRES))
          .filter((road) => road.walkM <= SHORT_WALK_METRES && !hasHours(road))
          .filter((road) => suitsWalkers(road) && (!keepsToStreet || isNamed(road, street)))
          .filter(isFirstAtItsSpot)
          .filter(isWalkable)
          .map(kerbOn),
    };
  };
}
