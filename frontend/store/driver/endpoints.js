import { isTracked } from '../../../common/rides.js';
import { selectUser, userUpdated } from '../account/slice';
import { api, dispatchResult } from '../api';
import { partIn, rideReceived, selectRide } from '../ride/slice';
import { startedDrivingHere } from './device';

/** The ride that the server last said this user is driving, or null. */
export function selectDrivenRide(state) {
  const ride = selectRide(state);
  return isTracked(ride) && partIn(ride, selectUser(state)?.id) === 'driver' ? ride : null;
}

export const selectDriverOnline = (state) => selectUser(state)?.driver?.online ?? false;

export const selectOnShift = (state) =>
  selectDriverOnline(state) || Boolean(selectDrivenRide(state));

const onlineSwitched = (driver) => (dispatch, getState) => {
  dispatch(userUpdated({ ...selectUser(getState()), driver }));
  if (driver.online) dispatch(startedDrivingHere());
};

export const {
  useSetOnlineMutation,
  useCancelAsDriverMutation,
  useAcknowledgeDestinationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    setOnline: build.mutation({
      query: (online) => ({ url: '/driver/online', method: 'PUT', body: { online } }),
      onQueryStarted: dispatchResult(onlineSwitched),
    }),
    cancelAsDriver: build.mutation({
      query: (rideId) => ({ url: `/rides/${rideId}/cancel`, method: 'POST', body: {} }),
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
