import { isAnyOf } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { whenSessionEnds } from '../../services/server/api';
import { sendSignOuts } from '../../services/server/signOuts';
import { clearToken } from '../../services/server/tokenStorage';
import { api } from '../api';
import { appForegrounded, isBackOnline } from '../connection/slice';
import { isRehydration } from '../watch';
import { refreshUser } from './endpoints';
import { selectUser, signedOut } from './slice';

const isStartOrReturn = isAnyOf(isRehydration, appForegrounded);

/** Keeps fetched data and the stored user fresh, and forgets them and the token at sign-out. */
export function listenToAccount({ listen, dispatch, getState }) {
  whenSessionEnds(() => selectUser(getState()) && dispatch(signedOut()));
  listen({
    actionCreator: signedOut,
    effect() {
      clearToken();
      dispatch(api.util.resetApiState());
    },
  });

  // By default RTK Query learns of these two from a browser's window, which a phone does not have.
  const { onOnline, onFocus } = setupListeners(dispatch, (_dispatch, actions) => actions);
  listen({ predicate: isBackOnline, effect: () => dispatch(onOnline()) });
  listen({ actionCreator: appForegrounded, effect: () => dispatch(onFocus()) });

  listen({
    predicate: (action, state, before) =>
      isStartOrReturn(action) || isBackOnline(action, state, before),
    effect() {
      sendSignOuts();
      if (selectUser(getState())) dispatch(refreshUser());
    },
  });
}
