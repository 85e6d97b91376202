import { metresBetween } from '../../../common/routeLine.js';
import { api } from '../api';

const AREAS_DRAWN = 5;

const centreOf = ([west, south, east, north]) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

function nearestFirst(coops, point) {
  const distance = ({ bounds }) => metresBetween(centreOf(bounds), point);
  return [...coops].sort((a, b) => distance(a) - distance(b));
}

/** The co-ops nearest to a point, each with its area. */
async function fetchNearbyCoops(point, _api, _options, get) {
  const all = await get('/coops');
  if (all.error) return all;
  const nearest = nearestFirst(all.data, point).slice(0, AREAS_DRAWN);
  const replies = await Promise.all(nearest.map(({ id }) => get(`/coops/${id}`)));
  return replies.find((reply) => reply.error) ?? { data: replies.map((reply) => reply.data) };
}

export const { useCoopsQuery, useCoopQuery, useCoverageQuery, useNearbyCoopsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      coops: build.query({ query: () => '/coops', providesTags: ['Coops'] }),
      coop: build.query({ query: (id) => `/coops/${id}`, providesTags: ['Coops'] }),
      nearbyCoops: build.query({ queryFn: fetchNearbyCoops }),
      coverage: build.query({
        query: ({ lat, lng }) => ({ url: '/coverage', privateParams: { lat, lng } }),
      }),
    }),
  });
