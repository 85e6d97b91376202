import compression from 'compression';
import { z } from 'zod';
import { MAX_SEARCH_LENGTH, text } from '../../../common/fields.js';
import * as place from '../controllers/placeController.js';
import { coverage } from './answers/coops.js';
import { foundPlace, namedPoint, recentPlace } from './answers/places.js';
import { optionalPositionQuery, positionQuery } from './schemas.js';

const tileNumber = (max) => z.coerce.number().int().min(0).max(max);

export const placeRoutes = [
  {
    method: 'get',
    path: '/places',
    access: 'user',
    summary: 'Search names, addresses, corners, kinds of place and pasted positions',
    query: optionalPositionQuery.extend({
      q: text({ what: 'the search', min: 0, max: MAX_SEARCH_LENGTH }),
    }),
    answer: foundPlace.array(),
    handle: place.search,
  },
  {
    method: 'get',
    path: '/places/at',
    access: 'user',
    summary: 'Name what is at a position',
    query: positionQuery,
    answer: namedPoint,
    handle: place.nameAt,
  },
  {
    method: 'get',
    path: '/places/recent',
    access: 'user',
    summary: 'Your recent destinations',
    answer: recentPlace.array(),
    handle: place.recent,
  },
  {
    method: 'get',
    path: '/coverage',
    access: 'user',
    summary: 'The co-op that serves a pickup, if any',
    query: positionQuery,
    answer: coverage,
    handle: place.coverage,
  },
  {
    method: 'get',
    path: '/tiles/:z/:x/:y',
    access: 'public',
    summary: 'A vector tile for the browser map, © OpenStreetMap contributors',
    params: z.object({ z: tileNumber(22), x: tileNumber(2 ** 22), y: tileNumber(2 ** 22) }),
    download: 'application/vnd.mapbox-vector-tile',
    // The app's own compression does not know that this type is worth it.
    before: [compression({ filter: () => true, threshold: 256 })],
    handle: place.tile,
  },
];
