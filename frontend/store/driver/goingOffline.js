import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND } from '../../../common/rules.js';
import { toast } from '../../services/alerts/toast';
import { isRefusal, request } from '../../services/server/api';
import { selectUser, userUpdated } from '../account/slice';
import { selectHandover, selectSwitchedOff, switchedOff, switchOffSettled } from './device';

const RETRY_MS = 10 * SECOND;

/** Stops sharing at once, signal or not. The server is told as soon as it can be. */
export const goOffline = () => (dispatch, getState) => {
  const { handovers } = selectUser(getState()).driver;
  dispatch(switchedOff({ handovers: Math.max(handovers, selectHandover(getState()) ?? 0) }));
};

async function tellServer(action, { dispatch, getState }) {
  // When told late, the server may by then have a newer shift, begun on another device.
  const { driver } = switchedOff.match(action)
    ? selectUser(getState())
    : await request({ url: '/me' });
  const waiting = selectSwitchedOff(getState());
  if (!waiting) return;
  const settled =
    driver.online && driver.handovers <= waiting.handovers
      ? await request({ url: '/driver/online', method: 'PUT', body: { online: false } })
      : driver;
  if (!selectSwitchedOff(getState())) return;
  dispatch(userUpdated({ ...selectUser(getState()), driver: settled }));
  dispatch(switchOffSettled());
}

// The user is read again at each start, reconnect and return to the foreground.
const isWorthATry = isAnyOf(switchedOff, userUpdated);

export function listenForGoingOffline({ listen, dispatch, getState }) {
  let busy = false;
  let retryTimer;

  async function attempt(action) {
    if (busy || !selectSwitchedOff(getState())) return;
    busy = true;
    clearTimeout(retryTimer);
    try {
      await tellServer(action, { dispatch, getState });
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(switchOffSettled());
        toast.error(error.message);
      } else {
        retryTimer = setTimeout(attempt, RETRY_MS);
      }
    } finally {
      busy = false;
    }
  }

  listen({ matcher: isWorthATry, effect: attempt });
}
