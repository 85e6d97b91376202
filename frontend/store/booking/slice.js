import { createSlice } from '@reduxjs/toolkit';
import { isActive } from '../../../common/rides.js';
import { rideReceived } from '../ride/slice';

/** A `pickup` of null means wherever the rider is. A `note` of null is the pickup's own, if any. */
const NOTHING_PLANNED = { pickup: null, drop: null, note: null };

const bare = (place) => place && { lat: place.lat, lng: place.lng, label: place.label };

const slice = createSlice({
  name: 'booking',
  initialState: NOTHING_PLANNED,
  reducers: {
    /** Sets `pickup`, `drop` or both. */
    tripPlanned(state, { payload: ends }) {
      for (const [end, place] of Object.entries(ends)) state[end] = bare(place);
      // A flat that was typed with the new pickup must not be hidden by an earlier note.
      if (ends.pickup?.note) state.note = null;
    },
    noteWritten(state, { payload: note }) {
      state.note = note;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rideReceived, (state, { payload: ride }) =>
      isActive(ride) ? NOTHING_PLANNED : state,
    ),
});

export const bookingReducer = slice.reducer;
export const { tripPlanned, noteWritten } = slice.actions;

export const selectBooking = (state) => state.booking;
export const selectNote = ({ booking }) => booking.note ?? booking.pickup?.note ?? '';
