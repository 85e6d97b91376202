import { api, pagedQuery } from '../api';

export const { useEarningsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    earnings: pagedQuery(build, () => '/driver/earnings', {
      itemsOf: (page) => page.trips,
      providesTags: ['Earnings'],
    }),
  }),
});
