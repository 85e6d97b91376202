import { costingOf, engineFor, explain, locationOf } from './engine.js';
import { NO_STOPPING, kerbFinder } from './kerbs.js';
import { turnsOf } from './turns.js';

/** Valhalla's kind of time that holds for a whole trip, which keeps its fastest search. */
const INVARIANT_TIME = 3;
/** Valhalla weighs distance against time as if a second were this many metres. */
const METRES_PER_SECOND = 16;
/** It also counts a second in town about three times over, in penalties for turns and junctions. */
const PENALTY_FACTOR = 3;
/** Some weight stays on time, since what keeps a route out of yards and car parks is counted in it. */
const MAX_DISTANCE_WEIGHT = 0.975;

function distanceWeight(secondsPerKm) {
  const ratio = (secondsPerKm * METRES_PER_SECOND * PENALTY_FACTOR) / 1000;
  return Math.min(MAX_DISTANCE_WEIGHT, 1 - 1 / (1 + ratio));
}

/**
 * `localTime` is a wall-clock time, as 2026-06-10T23:30, at which the roads must be open.
 * `secondsPerKm` is how much longer a route may take for each km that it saves.
 */
function preferences({ taxiLanes, localTime, secondsPerKm = 0, avoidTolls = false }) {
  const costing = costingOf({ taxiLanes });
  const options = { use_distance: distanceWeight(secondsPerKm), exclude_tolls: avoidTolls };
  return {
    costing,
    costing_options: { [costing]: options },
    ...(localTime && { date_time: { type: INVARIANT_TIME, value: localTime } }),
  };
}

/** A road that is one-way at some hours is two roads on one line, and a stop is on both. */
const SAME_LINE_METRES = 1;

/**
 * A point with a `walkM` is a kerb already, so no other road will do, not even the bridge above it.
 * If it is itself on a deck, nothing is found, and `routes` asks again without the filter. For a
 * point with a `radius`, any road within that is as good as the nearest.
 */
const atKerb = (point) => ({
  ...locationOf(point),
  radius: SAME_LINE_METRES,
  search_filter: NO_STOPPING,
  ...(point.walkM !== undefined && { search_cutoff: 2 * SAME_LINE_METRES }),
  ...(point.radius && { radius: point.radius, minimum_reachability: 0, rank_candidates: false }),
});

/** Spares the check that the road is connected to the rest. */
const onRoad = (point) => ({
  ...locationOf(point),
  radius: SAME_LINE_METRES,
  minimum_reachability: 0,
});

const routeOf = ({ summary, legs: [leg] }) => ({
  polyline: leg.shape,
  km: summary.length,
  seconds: summary.time,
  hasToll: summary.has_toll,
  ...(leg.maneuvers && { turns: turnsOf(leg) }),
});

export function createRouter(folder) {
  const valhalla = engineFor(folder);

  /** The best route, then up to `alternates` more. With a `heading`, `from` is a moving car. */
  async function routes(from, to, { heading, turns = false, alternates = 0, ...wishes } = {}) {
    const find = (locations) =>
      valhalla('route', {
        locations,
        alternates,
        directions_type: turns ? 'instructions' : 'none',
        ...preferences(wishes),
      });
    const car =
      heading == null
        ? atKerb(from)
        : { ...locationOf(from), heading: Math.round(heading + 360) % 360 };
    const answer = await find([car, atKerb(to)])
      .catch(() => find([from, to].map(locationOf)))
      .catch(explain);
    return [answer, ...(answer.alternates ?? [])].map(({ trip }) => routeOf(trip));
  }

  /** `{ km, seconds }`, or null, from each source to each target. One of the lists has one point. */
  async function distances(sources, targets, wishes) {
    const { sources_to_targets: rows } = await valhalla('matrix', {
      sources: sources.map(onRoad),
      targets: targets.map(onRoad),
      ...preferences(wishes),
    }).catch(explain);
    return rows
      .flat()
      .map(({ distance: km, time: seconds }) => (km === null ? null : { km, seconds }));
  }

  /** The turns of a route that was found earlier, or null if the map no longer has its roads. */
  async function turnsAlong(polyline, wishes) {
    const request = { encoded_polyline: polyline, shape_match: 'walk_or_snap' };
    const answer = await valhalla('trace_route', { ...request, costing: costingOf(wishes) }).catch(
      (error) => (error.httpCode === 400 ? null : Promise.reject(error)),
    );
    return answer && !answer.alternates ? turnsOf(answer.trip.legs[0]) : null;
  }

  return {
    routes,
    route: async (from, to, options) => (await routes(from, to, options))[0],
    distances,
    turnsAlong,
    kerbsOf: kerbFinder(folder, valhalla),
    valhalla,
  };
}
