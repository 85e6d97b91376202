import { api } from '../api';

export const { useSearchPlacesQuery, usePlaceAtQuery, useRecentPlacesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query({
      query: ({ text, near }) => ({
        url: '/places',
        privateParams: { q: text, lat: near?.lat, lng: near?.lng },
      }),
    }),
    placeAt: build.query({
      query: ({ lat, lng }) => ({ url: '/places/at', privateParams: { lat, lng } }),
    }),
    recentPlaces: build.query({ query: () => '/places/recent', providesTags: ['RecentPlaces'] }),
  }),
});
