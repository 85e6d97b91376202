import { Actor } from '@valhallajs/valhallajs';
import { decodeLine } from '../../../../../common/routeLine.js';
import { Refusal } from '../../../refusal.js';
import { valhallaConfig } from './config.js';

// The binding runs calls on Node's thread pool, with an engine per thread that it finds by the
// Actor's memory address. A collected Actor's address can be reused, and the new map would then be
// routed on the old one's roads. So an Actor is kept for the life of the process.
const actors = new Map();

function actorFor(folder) {
  if (!actors.has(folder)) actors.set(folder, new Actor(valhallaConfig(folder)));
  return actors.get(folder);
}

// Valhalla's maneuver types. The others are straight on.
const TURN_KINDS = Object.entries({
  arrive: [4, 5, 6],
  right: [9, 10, 11, 18, 20, 23],
  uturn: [12, 13],
  left: [14, 15, 16, 19, 21, 24],
  roundabout: [26, 27],
});
const kindOf = (type) => TURN_KINDS.find(([, types]) => types.includes(type))?.[0] ?? 'straight';

function turnsOf({ shape, maneuvers }) {
  const { along } = decodeLine(shape);
  return maneuvers.map(({ begin_shape_index: index, instruction, type }) => ({
    along: Math.round(along[index]),
    instruction,
    kind: kindOf(type),
  }));
}

const NO_ROAD = 'There is no road within 500 m of that place. Choose a spot nearer to a road.';
const NOT_CONNECTED = 'No road connects these two places. Rides do not take ferries.';

function explain(error) {
  if (/No suitable edges/.test(error.message)) return new Refusal(422, 'no_route', NO_ROAD);
  if (/No path|unconnected regions|exceeds the max distance/.test(error.message)) {
    return new Refusal(422, 'no_route', NOT_CONNECTED);
  }
  return error;
}

// The nearest road may be the tunnel below a place or the motorway behind it, where no car stops.
const NO_STOPPING = { exclude_tunnel: true, exclude_bridge: true, max_road_class: 'trunk' };
const atKerb = (location) => ({ ...location, search_filter: NO_STOPPING });

export function createRouter(folder) {
  /** `action` is one of Valhalla's, as `trace_route` or `traceRoute`. */
  function valhalla(action, request) {
    const method = action.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
    return actorFor(folder)[method](request);
  }

  const findTrip = (locations, turns) =>
    valhalla('route', {
      locations,
      costing: 'auto',
      directions_type: turns ? 'instructions' : 'none',
    });

  /** With a `heading`, `from` is a moving car, which may be on any road. */
  async function route(from, to, { heading, turns = false } = {}) {
    const [start, end] = [from, to].map(({ lat, lng }) => ({ lat, lon: lng }));
    const car =
      heading == null ? atKerb(start) : { ...start, heading: Math.round(heading + 360) % 360 };
    const { trip } = await findTrip([car, atKerb(end)], turns)
      .catch(() => findTrip([start, end], turns))
      .catch((error) => {
        throw explain(error);
      });
    const [leg] = trip.legs;
    return {
      polyline: leg.shape,
      km: trip.summary.length,
      seconds: trip.summary.time,
      hasToll: trip.summary.has_toll,
      ...(turns && { turns: turnsOf(leg) }),
    };
  }

  return { route, valhalla };
}
