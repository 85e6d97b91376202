import { api, dispatchResult } from './api';
import { signedOut, userUpdated } from './session';

export const { useUploadPhotoMutation, useRequestDeletionMutation, useApplyToDriveMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      uploadPhoto: build.mutation({
        query: (form) => ({ url: '/me/photo', method: 'PUT', body: form }),
        onQueryStarted: dispatchResult(userUpdated),
      }),
      requestDeletion: build.mutation({
        query: () => ({ url: '/me/deletion', method: 'POST' }),
        onQueryStarted: dispatchResult(() => signedOut({ explicit: true })),
      }),
      applyToDrive: build.mutation({
        query: (body) => ({ url: '/driver/application', method: 'POST', body }),
      }),
    }),
  });
