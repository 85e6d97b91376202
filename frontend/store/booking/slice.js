import { createSlice } from '@reduxjs/toolkit';
import { isActive } from '../../../common/rides.js';
import { rideReceived } from '../ride/slice';

/** A `pickup` of null means wherever the rider is. */
const NOTHING_PLANNED = { pickup: null, drop: null };

const bare = (place) => place && { lat: place.lat, lng: place.lng, label: place.label };

const slice = createSlice({
  name: 'booking',
  initialState: NOTHING_PLANNED,
  reducers: {
    /** Sets `pickup`, `drop` or both. */
    tripPlanned(state, { payload: ends }) {
      for (const [end, place] of Object.entries(ends)) state[end] = bare(place);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rideReceived, (state, { payload: ride }) =>
      isActive(ride) ? NOTHING_PLANNED : state,
    ),
});

export const bookingReducer = slice.reducer;
export const { tripPlanned } = slice.actions;

export const selectBooking = (state) => state.booking;
