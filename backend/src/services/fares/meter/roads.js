import { cumsum } from 'd3-array';
import { decodeLine, locate, metresBetween, pointAt } from '../../../../../common/routeLine.js';
import { costingOf, locationOf } from '../../maps/routing/engine.js';

const ATTRIBUTES = [
  'shape',
  'edge.begin_shape_index',
  'edge.end_shape_index',
  'matched.point',
  'matched.type',
  'matched.edge_index',
  'matched.distance_from_trace_point',
];
const MAX_SEARCH_METRES = 100;
/** Keeps one stray fix from pulling the match into a side street and out again. */
const TURN_PENALTY = 300;

/** For a point that was not matched, the nearest road may be the opposite carriageway. */
const ANY_ROAD_NEARBY = { radius: 20, rank_candidates: false };

/** Valhalla answers 400 where it finds no road or no way through. Anything else is a fault. */
function nothingFound(error) {
  if (error.httpCode !== 400) throw error;
  return null;
}

/** Counts the breaks before each edge. Valhalla flags only some, and draws its line over them all. */
const piecesOf = (edges) =>
  cumsum(edges, (edge, i) => i > 0 && edge.begin_shape_index !== edges[i - 1].end_shape_index);

/**
 * For each point, its spot on the roads driven, `{ lat, lng, along, piece, line }`, or null where
 * no road is near. `along` can be compared between spots of the same unbroken `piece`.
 */
export async function matchToRoads(map, points, { noise, drift }) {
  const radius = 10 + 3 * noise;
  const answer = await map
    .valhalla('trace_attributes', {
      shape: points.map(locationOf),
      costing: costingOf(map),
      shape_match: 'map_snap',
      trace_options: {
        search_radius: Math.min(MAX_SEARCH_METRES, radius),
        // Closer points may be in the wrong order, which would be matched as a trip round the block.
        interpolation_distance: drift,
        turn_penalty_factor: TURN_PENALTY,
      },
      filters: { action: 'include', attributes: ATTRIBUTES },
    })
    .catch(nothingFound);
  if (!answer?.shape) return points.map(() => null);

  const line = decodeLine(answer.shape);
  const pieces = piecesOf(answer.edges);
  return answer.matched_points.map((match) => {
    const edge = answer.edges[match.edge_index];
    if (!edge || !(match.distance_from_trace_point < radius)) return null;
    const spot = { lat: match.lat, lng: match.lon };
    const from = line.along[edge.begin_shape_index];
    const to = Math.max(from, line.along[edge.end_shape_index] - 0.001);
    const { along, offset } = locate(line, spot, { from, to });
    return offset < 1 ? { ...spot, along, piece: pieces[match.edge_index], line } : null;
  });
}

/** Whether the match turns round on the spot between two of its spots. */
export const doublesBack = ({ line, along: from }, { along: to }) =>
  line.along
    .filter((along) => along >= from - 1 && along <= to + 1)
    .some((along) => metresBetween(pointAt(line, along - 3), pointAt(line, along + 3)) < 0.5);

/** The way that the car faced just before (`side` -1) or after (1) a matched spot. */
export const facing = (spot, side) => ({
  ...spot,
  heading: Math.round(pointAt(spot.line, spot.along + side / 2).heading) % 360,
});

/** The quickest way between two spots or points, as `{ metres, seconds }`, or null. */
export async function quickestWay(map, from, to) {
  const locations = [from, to].map((point) => ({
    ...locationOf(point),
    ...(point.line ? { heading: point.heading } : ANY_ROAD_NEARBY),
  }));
  const answer = await map
    .valhalla('route', { locations, costing: costingOf(map), directions_type: 'none' })
    .catch(nothingFound);
  return answer && { metres: answer.trip.summary.length * 1000, seconds: answer.trip.summary.time };
}
