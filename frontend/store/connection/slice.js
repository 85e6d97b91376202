import { createAction, createSlice } from '@reduxjs/toolkit';

export const appForegrounded = createAction('connection/appForegrounded');
export const appLeft = createAction('connection/appLeft');

const slice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
  },
});

export const connectionReducer = slice.reducer;
export const { connectionChanged } = slice.actions;

export const selectOnline = (state) => state.connection.online;

/** A listener's predicate for the moment at which the server answers again. */
export const isBackOnline = (_action, state, before) =>
  selectOnline(state) && !selectOnline(before);
