import { api } from './api';

export const { useCoopsQuery, useCoopQuery, useCoverageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    coops: build.query({ query: () => '/coops', providesTags: ['Coops'] }),
    coop: build.query({ query: (id) => `/coops/${id}`, providesTags: ['Coops'] }),
    coverage: build.query({
      query: ({ lat, lng }) => ({ url: '/coverage', params: { lat, lng } }),
    }),
  }),
});
