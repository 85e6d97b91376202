import { createSlice } from '@reduxjs/toolkit';
import { isActive } from '../../../common/rides.js';
import { rideReceived } from '../ride/slice';

/** A `pickup` of null means wherever the rider is. A `note` of null is the pickup's own, if any. */
const NOTHING_PLANNED = { pickup: null, drop: null, note: null, pinDraft: {} };

const bare = ({ lat, lng, label, note }) => ({ lat, lng, label, ...(note && { note }) });

const slice = createSlice({
  name: 'booking',
  initialState: NOTHING_PLANNED,
  reducers: {
    /** Sets `pickup`, `drop` or both. */
    tripPlanned(state, { payload: ends }) {
      for (const [end, place] of Object.entries(ends)) state[end] = place && bare(place);
      // A flat that was typed with the new pickup must not be hidden by an earlier note.
      if (ends.pickup?.note) state.note = null;
    },
    /** What search hands to the pin's screen. A route's parameters would show in a browser's URL. */
    pinDrafted(state, { payload: draft }) {
      state.pinDraft = draft;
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
export const { tripPlanned, pinDrafted, noteWritten } = slice.actions;

export const selectBooking = (state) => state.booking;
export const selectNote = ({ booking }) => booking.note ?? booking.pickup?.note ?? '';
