import { createSlice } from '@reduxjs/toolkit';
import { trackingCleared } from './tracking';

/** The car's position when its pings stopped reaching us, saved for a reopening without signal. */
const slice = createSlice({
  name: 'lastSeen',
  initialState: { location: null },
  reducers: {
    carLastSeen(state, { payload: location }) {
      state.location = location;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(trackingCleared, (state) => {
      state.location = null;
    }),
});

export const lastSeenReducer = slice.reducer;
export const { carLastSeen } = slice.actions;

export const selectLastSeen = (state) => state.lastSeen.location;
