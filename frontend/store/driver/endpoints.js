import { selectUser, userUpdated } from '../account/slice';
import { api, dispatchResult } from '../api';
import { rideReceived } from '../ride/slice';
import { startedDrivingHere } from './device';

const wentOnline = (driver) => (dispatch, getState) => {
  dispatch(userUpdated({ ...selectUser(getState()), driver }));
  dispatch(startedDrivingHere());
};

export const {
  useGoOnlineMutation,
  useTakeBackArrivedMutation,
  useReportNoShowMutation,
  useCancelAsDriverMutation,
  useAcknowledgeDestinationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    goOnline: build.mutation({
      query: () => ({ url: '/driver/online', method: 'PUT', body: { online: true } }),
      onQueryStarted: dispatchResult(wentOnline),
    }),
    cancelAsDriver: build.mutation({
      query: (rideId) => ({ url: `/rides/${rideId}/cancel`, method: 'POST', body: {} }),
      onQueryStarted: dispatchResult(rideReceived),
    }),
    takeBackArrived: build.mutation({
      query: (rideId) => ({ url: `/rides/${rideId}/arrive`, method: 'DELETE' }),
      onQueryStarted: dispatchResult(rideReceived),
    }),
    reportNoShow: build.mutation({
      query: (rideId) => ({ url: `/rides/${rideId}/no-show`, method: 'POST', body: {} }),
      onQueryStarted: dispatchResult(rideReceived),
    }),
    acknowledgeDestination: build.mutation({
      query: ({ rideId, quoteId }) => ({
        url: `/rides/${rideId}/destination/acknowledge`,
        method: 'POST',
        body: { quoteId },
      }),
      onQueryStarted: dispatchResult(rideReceived),
      extraOptions: { noToast: true },
    }),
  }),
});
