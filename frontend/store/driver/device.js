import { createSlice } from '@reduxjs/toolkit';

/** `handover` is the driver's `handovers` when this device took over; null until the server knows. */
const NOT_DRIVING = { driving: false, handover: null };

/** Being online belongs to the account, and every device hears of it. Only one is in the car. */
const slice = createSlice({
  name: 'device',
  initialState: NOT_DRIVING,
  reducers: {
    startedDrivingHere: () => ({ driving: true, handover: null }),
    handedOver(state, { payload: handover }) {
      state.handover = handover;
    },
    stoppedDrivingHere: () => NOT_DRIVING,
    /** The driver has gone offline, and the server has yet to hear. `handovers` is their count then. */
    switchedOff: (_state, { payload }) => ({ ...NOT_DRIVING, switchedOff: payload }),
    switchOffSettled(state) {
      delete state.switchedOff;
    },
  },
});

export const deviceReducer = slice.reducer;
export const { startedDrivingHere, handedOver, stoppedDrivingHere, switchedOff, switchOffSettled } =
  slice.actions;

export const selectDrivingHere = (state) => state.device.driving;
export const selectSwitchedOff = (state) => state.device.switchedOff;
export const selectHandover = (state) => state.device.handover;
