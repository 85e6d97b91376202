import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { socketDisconnected } from '../connection/events';
import { appLeft } from '../connection/slice';
import { driverLocated, selectDriverLocation, trackingCleared } from './tracking';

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

const mayEndPings = isAnyOf(appLeft, socketDisconnected);

export const lastSeenMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (mayEndPings(action)) {
      dispatch(slice.actions.carLastSeen(selectDriverLocation(getState())));
    } else if (action.type === REHYDRATE && getState().lastSeen.location) {
      dispatch(driverLocated(getState().lastSeen.location));
    }
    return result;
  };
