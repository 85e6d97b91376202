import { createSlice } from '@reduxjs/toolkit';
import { rideReceived } from './slice';

/** What stays on a rider's screen until they deal with it. */
const slice = createSlice({
  name: 'attention',
  initialState: { seenNotice: null, uncancelledRideId: null, noShowRideId: null },
  reducers: {
    noticeSeen(state, { payload: key }) {
      state.seenNotice = key;
    },
    /** The rider tapped Cancel, but the server was not reached. */
    cancelFailed(state, { payload: rideId }) {
      state.uncancelledRideId = rideId;
    },
    rideKept(state) {
      state.uncancelledRideId = null;
    },
  },
  // Once the search goes on, the ride itself no longer says why its first driver left.
  extraReducers: (builder) =>
    builder.addCase(rideReceived, (state, { payload: ride }) => {
      if (ride.awaitingRider) state.noShowRideId = ride.id;
    }),
});

export const attentionReducer = slice.reducer;
export const { noticeSeen, cancelFailed, rideKept } = slice.actions;

export const selectAttention = (state) => state.attention;
