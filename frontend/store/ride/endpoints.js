import { api, dispatchResult } from '../api';
import { rideReceived } from './slice';

const keepRide = dispatchResult(rideReceived);

const post =
  (path) =>
  ({ rideId, ...body }) => ({ url: `/rides/${rideId}/${path}`, method: 'POST', body });

const theRide = (_result, _error, { rideId }) => [{ type: 'Ride', id: rideId }];

export const {
  useGetRideQuery,
  useCancelAsRiderMutation,
  useQuoteDestinationMutation,
  useChangeDestinationMutation,
  useKeepDestinationMutation,
  usePayRideMutation,
  useRateRideMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getRide: build.query({
      query: (id) => `/rides/${id}`,
      providesTags: (_result, _error, id) => [{ type: 'Ride', id }],
    }),
    cancelAsRider: build.mutation({
      query: post('cancel'),
      onQueryStarted: keepRide,
      extraOptions: { noToast: ['fee_changed'] },
    }),
    quoteDestination: build.mutation({
      query: post('destination/quote'),
      extraOptions: { noToast: true },
    }),
    changeDestination: build.mutation({ query: post('destination'), onQueryStarted: keepRide }),
    keepDestination: build.mutation({
      query: ({ rideId }) => ({ url: `/rides/${rideId}/destination`, method: 'DELETE' }),
      onQueryStarted: keepRide,
    }),
    payRide: build.mutation({
      query: post('pay'),
      onQueryStarted: keepRide,
      invalidatesTags: theRide,
    }),
    rateRide: build.mutation({
      query: post('rating'),
      invalidatesTags: theRide,
      extraOptions: { noToast: ['already_rated'] },
    }),
  }),
});
