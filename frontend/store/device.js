import { createSlice } from '@reduxjs/toolkit';

/** Being online belongs to the account, and every device hears of it. Only one is in the car. */
const slice = createSlice({
  name: 'device',
  initialState: { driving: false },
  reducers: {
    startedDrivingHere: () => ({ driving: true }),
    shiftEnded: () => ({ driving: false }),
  },
});

export const deviceReducer = slice.reducer;
export const { startedDrivingHere, shiftEnded } = slice.actions;

export const selectDrivingHere = (state) => state.device.driving;
