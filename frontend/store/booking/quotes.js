import { api, dispatchResult } from '../api';
import { rideReceived } from '../ride/slice';

const quotesApi = api.injectEndpoints({
  endpoints: (build) => ({
    createQuote: build.mutation({
      query: (body) => ({ url: '/quote', method: 'POST', body }),
      extraOptions: { noToast: true },
    }),
    requestRide: build.mutation({
      query: (body) => ({ url: '/rides', method: 'POST', body }),
      extraOptions: { noToast: ['no_card', 'card_declined'] },
      onQueryStarted: dispatchResult(rideReceived),
      invalidatesTags: (ride) => (ride ? ['Rides', 'RecentPlaces'] : []),
    }),
  }),
});

export const { useCreateQuoteMutation, useRequestRideMutation } = quotesApi;
