import { request } from '../../services/server/api';
import { api, dispatchResult } from '../api';
import { signedOut, userUpdated } from './slice';

export const { useUploadPhotoMutation, useApplyToDriveMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation({
      query: (form) => ({ url: '/me/photo', method: 'PUT', body: form }),
      onQueryStarted: dispatchResult(userUpdated),
    }),
    applyToDrive: build.mutation({
      query: (body) => ({ url: '/driver/application', method: 'POST', body }),
      // Earnings are those of one co-op, and this may name another.
      invalidatesTags: ['Earnings'],
    }),
  }),
});

/** Not a mutation: the socket reports the ended sign-in before the reply, which would abort one. */
export const requestDeletion = () => async (dispatch) => {
  await request({ url: '/me/deletion', method: 'POST' });
  dispatch(signedOut({ explicit: true }));
};
