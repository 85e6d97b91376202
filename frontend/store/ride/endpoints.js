import { OFFLINE } from '../../services/server/api';
import { returnTo } from '../../services/outsidePage';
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
  useQuoteDestinationQuery,
  useChangeDestinationMutation,
  useKeepDestinationMutation,
  useSearchAgainMutation,
  useEndTripMutation,
  useReportProblemMutation,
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
      extraOptions: { noToast: ['fee_changed', OFFLINE.code] },
    }),
    quoteDestination: build.query({ query: post('destination/quote'), keepUnusedDataFor: 0 }),
    changeDestination: build.mutation({ query: post('destination'), onQueryStarted: keepRide }),
    keepDestination: build.mutation({
      query: ({ rideId }) => ({ url: `/rides/${rideId}/destination`, method: 'DELETE' }),
      onQueryStarted: keepRide,
    }),
    searchAgain: build.mutation({ query: post('search-again'), onQueryStarted: keepRide }),
    endTrip: build.mutation({ query: post('end'), onQueryStarted: keepRide }),
    reportProblem: build.mutation({
      query: post('problem'),
      onQueryStarted: keepRide,
      invalidatesTags: theRide,
    }),
    payRide: build.mutation({
      query: (order) => post('pay')({ ...order, returnTo: returnTo() }),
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
