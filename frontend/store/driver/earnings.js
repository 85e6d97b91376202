import { api, pagedQuery } from '../api';

export const { useEarningsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // It takes a day of the week to show. Given today's date, it is read again at midnight.
    earnings: pagedQuery(build, (week) => ({ url: '/driver/earnings', params: { week } }), {
      itemsOf: (page) => page.trips,
      providesTags: ['Earnings'],
    }),
  }),
});
