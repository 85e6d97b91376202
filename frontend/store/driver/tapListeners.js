import { isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { SECOND } from '../../../common/rules.js';
import { Notifier } from '../../services/alerts/Notifier';
import { isRefusal } from '../../services/server/api';
import { sendTap } from '../../services/shift/taps';
import { signedIn } from '../account/slice';
import { pingAnswered, socketConnected } from '../connection/events';
import { appForegrounded, connectionChanged } from '../connection/slice';
import { resync } from '../ride/resync';
import { rideReceived } from '../ride/slice';
import { selectMyTaps, tapDelivered, tapQueued, tapRefused } from './taps';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = 15 * SECOND;

const isWorthATry = isAnyOf(
  tapQueued,
  signedIn,
  socketConnected,
  pingAnswered,
  appForegrounded,
  (action) => connectionChanged.match(action) && action.payload,
  (action) => action.type === REHYDRATE,
);

/** Sends the driver's taps in order, one at a time, until each is confirmed or refused. */
export function tapMiddleware({ dispatch, getState }) {
  let sending = false;
  let failures = 0;
  let retryTimer;

  const nextTap = () => selectMyTaps(getState())[0];

  async function deliver(tap) {
    try {
      dispatch(rideReceived(await sendTap(tap)));
      dispatch(tapDelivered(tap));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      dispatch(tapRefused(tap));
      Notifier.notify({ title: 'Your tap did not count', body: error.message, tone: 'danger' });
      dispatch(resync());
    }
  }

  async function sendAll() {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    try {
      while (nextTap()) await deliver(nextTap());
      failures = 0;
    } catch {
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      retryTimer = setTimeout(sendAll, backoff * (1 - Math.random() / 2));
    } finally {
      sending = false;
    }
  }

  return (next) => (action) => {
    const result = next(action);
    if (isWorthATry(action)) sendAll();
    return result;
  };
}
