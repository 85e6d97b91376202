import { Notifier } from '../../services/alerts/Notifier';
import { request } from '../../services/server/api';
import { firstName } from '../../utils/format';
import { selectUser } from '../account/slice';
import { assignmentOf } from '../ride/resync';
import { partIn, selectRide } from '../ride/slice';
import { messageFailed, messageSending, messagesReceived, selectMessages } from './slice';

const MOST_FETCHED = 100;

export const selectAssignment = (state) => assignmentOf(selectRide(state));
const selectPart = (state) => partIn(selectRide(state), selectUser(state).id);

// The id only makes a retry harmless, so it need not be unguessable. Hermes has no `crypto`.
const hex = (length) =>
  Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join('');
const newUuid = () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;

/** Takes messages from the server, oldest first, and sounds if the other person's are new. */
export const receiveMessages = (messages) => (dispatch, getState) => {
  const ride = selectRide(getState());
  const ours = messages
    .filter(({ rideId }) => assignmentOf(ride) && rideId === ride.id)
    // A message keeps the id that it was sent with, so that it replaces its own unsent copy.
    .map(({ draftId, ...message }) => ({ ...message, id: draftId ?? message.id }));
  if (ours.length === 0) return;
  const known = new Set(selectMessages(getState()).map(({ id }) => id));
  dispatch(messagesReceived(ours));

  const part = selectPart(getState());
  const newest = ours.filter(({ id, from }) => from !== part && !known.has(id)).at(-1);
  if (!newest) return;
  const title = `Message from ${firstName(ride[newest.from].name)}`;
  Notifier.notify({ id: 'message', title, body: newest.text, sound: 'message', quiet: true });
};

/** Drops an answer that comes after the ride has ended or has got another driver. */
const askAboutRide = (config, toMessages) => async (dispatch, getState) => {
  const assignment = selectAssignment(getState());
  if (!assignment) return;
  const answer = await request({ url: `/rides/${selectRide(getState()).id}/messages`, ...config });
  if (selectAssignment(getState()) === assignment) dispatch(receiveMessages(toMessages(answer)));
};

/** Sends one of the user's own messages, or sends it again. */
export const deliverMessage = (message) => (dispatch) => {
  const { id, text } = message;
  dispatch(messageSending(message));
  return dispatch(askAboutRide({ method: 'POST', body: { id, text } }, (sent) => [sent])).catch(
    (error) => dispatch(messageFailed({ id, error: error.message })),
  );
};

export const sendMessage = (text) => (dispatch, getState) =>
  dispatch(deliverMessage({ id: newUuid(), from: selectPart(getState()), text }));

/** Fetches what was missed, and sends what could not be sent. */
export const catchUpMessages = () => async (dispatch, getState) => {
  const fetchAll = askAboutRide({ params: { limit: MOST_FETCHED } }, (list) => list.reverse());
  // After a failure, the next re-sync tries again.
  await dispatch(fetchAll).catch(() => {});
  const unsent = selectMessages(getState()).filter(({ createdAt }) => !createdAt);
  for (const message of unsent) await dispatch(deliverMessage(message));
};
