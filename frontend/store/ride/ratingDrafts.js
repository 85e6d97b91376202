import { createSlice } from '@reduxjs/toolkit';

/** Ratings that a driver was writing when they took the next ride, by the id of the rated ride. */
const slice = createSlice({
  name: 'ratingDrafts',
  initialState: {},
  reducers: {
    /** Also drops the drafts of rides that can no longer be rated. */
    ratingDraftKept(state, { payload: { rideId, now, ...draft } }) {
      const open = Object.entries(state).filter(([, { until }]) => Date.parse(until) > now);
      return { ...Object.fromEntries(open), [rideId]: draft };
    },
    ratingDraftDropped(state, { payload: rideId }) {
      delete state[rideId];
    },
  },
});

export const ratingDraftsReducer = slice.reducer;
export const { ratingDraftKept, ratingDraftDropped } = slice.actions;

export const selectRatingDraft = (state, rideId) => state.ratingDrafts[rideId];
