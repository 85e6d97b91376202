import { createSlice } from '@reduxjs/toolkit';

/**
 * The messages of the ride on screen, oldest first. One of the user's own has no `createdAt` until
 * the server has it, and an `error` while it could not be sent.
 */
const NO_MESSAGES = { list: [], lastReadId: null };

const byTime = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt);

const slice = createSlice({
  name: 'messages',
  initialState: NO_MESSAGES,
  reducers: {
    messagesReceived(state, { payload: received }) {
      const others = state.list.filter(({ id }) => received.every((message) => message.id !== id));
      const delivered = [...others.filter(({ createdAt }) => createdAt), ...received].sort(byTime);
      state.list = [...delivered, ...others.filter(({ createdAt }) => !createdAt)];
    },
    messageSending(state, { payload: message }) {
      const earlierTry = state.list.find(({ id }) => id === message.id);
      if (earlierTry) delete earlierTry.error;
      else state.list.push(message);
    },
    messageFailed(state, { payload: { id, error } }) {
      const message = state.list.find((other) => other.id === id);
      if (message && !message.createdAt) message.error = error;
    },
    messagesRead(state, { payload: id }) {
      state.lastReadId = id;
    },
    messagesErased: () => NO_MESSAGES,
  },
});

export const messagesReducer = slice.reducer;
export const { messagesReceived, messageSending, messageFailed, messagesRead, messagesErased } =
  slice.actions;

export const selectMessages = (state) => state.messages.list;

/** How many of the other person's messages are newer than the last one read. */
export function selectUnreadCount({ messages: { list, lastReadId } }, part) {
  const theirs = list.filter(({ from }) => from !== part);
  return theirs.length - 1 - theirs.findIndex(({ id }) => id === lastReadId);
}
