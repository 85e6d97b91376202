import { setupListeners } from '@reduxjs/toolkit/query';
import { REHYDRATE } from 'redux-persist';
import { SECOND } from '../../../common/rules.js';
import { whenSessionEnds } from '../../services/server/api';
import { serverNow } from '../../services/server/clock';
import { clearToken, writeToken } from '../../services/server/tokenStorage';
import { api, dispatchResult } from '../api';
import { appForegrounded, connectionChanged, selectOnline } from '../connection/slice';
import { codeSent, selectUser, signedIn, signedOut, userUpdated } from './slice';

const startSession =
  ({ token, user }) =>
  async (dispatch) => {
    await writeToken(token);
    dispatch(signedIn(user));
  };

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    config: build.query({ query: () => '/config' }),
    sendCode: build.mutation({
      query: (contact) => ({ url: '/auth/code', method: 'POST', body: { contact } }),
      extraOptions: { silent: true },
      onQueryStarted: dispatchResult(({ resendAfterSeconds, ...sent }) =>
        codeSent({ ...sent, resendAt: serverNow() + resendAfterSeconds * SECOND }),
      ),
    }),
    verifyCode: build.mutation({
      query: (body) => ({ url: '/auth/verify', method: 'POST', body }),
      extraOptions: { silent: true },
      onQueryStarted: dispatchResult(startSession),
    }),
    revokeSession: build.mutation({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
      extraOptions: { silent: true },
    }),
    me: build.query({ query: () => '/me', onQueryStarted: dispatchResult(userUpdated) }),
    updateName: build.mutation({
      query: (name) => ({ url: '/me', method: 'PATCH', body: { name } }),
      onQueryStarted: dispatchResult(userUpdated),
    }),
  }),
});

export const {
  useConfigQuery,
  useLazyConfigQuery,
  useSendCodeMutation,
  useVerifyCodeMutation,
  useUpdateNameMutation,
} = accountApi;

export const refreshUser = () =>
  accountApi.endpoints.me.initiate(undefined, { subscribe: false, forceRefetch: true });

/** The device is cleared even when the server cannot be told. */
export const signOut = () => async (dispatch) => {
  await dispatch(accountApi.endpoints.revokeSession.initiate());
  dispatch(signedOut({ explicit: true }));
};

/** Keeps the stored user fresh, and forgets the token and all fetched data at sign-out. */
export function accountMiddleware({ dispatch, getState }) {
  whenSessionEnds(() => selectUser(getState()) && dispatch(signedOut()));
  // The default handler listens to a browser's window. Ours are the app's own actions, below.
  const { onOnline, onFocus } = setupListeners(dispatch, (_dispatch, actions) => actions);

  return (next) => (action) => {
    const reconnected =
      connectionChanged.match(action) && action.payload && !selectOnline(getState());
    const result = next(action);
    if (signedOut.match(action)) {
      clearToken();
      dispatch(api.util.resetApiState());
    }
    if (reconnected) dispatch(onOnline());
    if (appForegrounded.match(action)) dispatch(onFocus());

    const mayBeStale = reconnected || appForegrounded.match(action) || action.type === REHYDRATE;
    if (mayBeStale && selectUser(getState())) dispatch(refreshUser());
    return result;
  };
}
