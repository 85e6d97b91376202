import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'locationPrompt',
  initialState: { answered: false },
  reducers: {
    locationPromptAnswered: () => ({ answered: true }),
  },
});

export const locationPromptReducer = slice.reducer;
export const { locationPromptAnswered } = slice.actions;

export const selectLocationPromptAnswered = (state) => state.locationPrompt.answered;
