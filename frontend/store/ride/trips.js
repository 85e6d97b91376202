import { api, pagedQuery } from '../api';

export const { useTripsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    trips: pagedQuery(build, () => '/rides', { providesTags: ['Rides'] }),
  }),
});
