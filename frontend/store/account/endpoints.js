import { SECOND } from '../../../common/rules.js';
import { serverNow } from '../../services/server/clock';
import { rememberSignOut } from '../../services/server/signOuts';
import { writeToken } from '../../services/server/tokenStorage';
import { api, dispatchResult } from '../api';
import { codeSent, signedIn, signedOut, userUpdated } from './slice';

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
      extraOptions: { noToast: true },
      onQueryStarted: dispatchResult(({ resendAfterSeconds, ...sent }) =>
        codeSent({ ...sent, resendAt: serverNow() + resendAfterSeconds * SECOND }),
      ),
    }),
    verifyCode: build.mutation({
      query: (body) => ({ url: '/auth/verify', method: 'POST', body }),
      extraOptions: { noToast: true },
      onQueryStarted: dispatchResult(startSession),
    }),
    revokeSession: build.mutation({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
      extraOptions: { noToast: true },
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

/** The device is cleared even when the server cannot be told, which it then is later. */
export const signOut = () => async (dispatch) => {
  const { error } = await dispatch(accountApi.endpoints.revokeSession.initiate());
  if (error && error.status !== 401) await rememberSignOut();
  dispatch(signedOut({ explicit: true }));
};
