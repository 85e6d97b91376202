import { returnTo } from '../../services/outsidePage';
import { api, dispatchResult } from '../api';
import { rideReceived } from '../ride/slice';

/** The refusals of a request that another card may mend. */
export const CARD_TROUBLE = ['no_card', 'card_declined'];

const quotesApi = api.injectEndpoints({
  endpoints: (build) => ({
    createQuote: build.mutation({
      query: (body) => ({ url: '/quote', method: 'POST', body }),
      extraOptions: { noToast: true },
    }),
    requestRide: build.mutation({
      query: (body) => ({ url: '/rides', method: 'POST', body: { ...body, returnTo: returnTo() } }),
      extraOptions: { noToast: CARD_TROUBLE },
      onQueryStarted: dispatchResult(rideReceived),
      invalidatesTags(ride, error) {
        if (ride) return ['Rides', 'RecentPlaces'];
        return CARD_TROUBLE.includes(error?.code) ? ['Cards'] : [];
      },
    }),
  }),
});

export const { useCreateQuoteMutation, useRequestRideMutation } = quotesApi;
