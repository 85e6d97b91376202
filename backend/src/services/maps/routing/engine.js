import { Actor } from '@valhallajs/valhallajs';
import { Refusal } from '../../../refusal.js';
import { valhallaConfig } from './config.js';

// The binding runs calls on Node's thread pool, with an engine per thread that it finds by the
// Actor's memory address. A collected Actor's address can be reused, and the new map would then be
// routed on the old one's roads. So an Actor is kept for the life of the process.
const actors = new Map();

/**
 * Valhalla searches on after its first find, by default for 420 seconds' worth of road. In a town
 * that doubles the work, and a quote needs several searches.
 */
const SEARCH_ON_SECONDS = 30;

function createActor(folder) {
  const config = structuredClone(valhallaConfig(folder));
  config.thor.bidirectional_astar.threshold_delta = SEARCH_ON_SECONDS;
  return new Actor(config);
}

/** Returns `valhalla(action, request)`. An action is named as `trace_route` or `traceRoute`. */
export const engineFor = (folder) => (action, request) => {
  if (!actors.has(folder)) actors.set(folder, createActor(folder));
  const method = action.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  return actors.get(folder)[method](request);
};

export const locationOf = ({ lat, lng }) => ({ lat, lon: lng });

/** Valhalla's name for the rules of the road that a co-op's cars follow. */
export const costingOf = ({ taxiLanes } = {}) => (taxiLanes ? 'taxi' : 'auto');

export const noRoadNearby = () =>
  new Refusal(
    422,
    'no_route',
    'There is no road within 500 m of that place. Choose a spot nearer to a road.',
  );

const NOT_CONNECTED = 'No road connects these two places. Rides do not take ferries.';

/** Throws a refusal in place of those of Valhalla's errors that a rider can do something about. */
export function explain(error) {
  if (/No suitable edges/.test(error.message)) throw noRoadNearby();
  if (/No path|unconnected regions|exceeds the max distance/.test(error.message)) {
    throw new Refusal(422, 'no_route', NOT_CONNECTED);
  }
  throw error;
}
