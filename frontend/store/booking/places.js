import { api } from '../api';

export const { useSearchPlacesQuery, usePlaceAtQuery, useRecentPlacesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query({
      query: ({ text, near }) => ({
        url: '/places',
        params: { q: text, lat: near?.lat, lng: near?.lng },
      }),
    }),
    placeAt: build.query({
      query: ({ lat, lng }) => ({ url: '/places/at', params: { lat, lng } }),
    }),
    recentPlaces: build.query({ query: () => '/places/recent', providesTags: ['RecentPlaces'] }),
  }),
});
