import { z } from 'zod';
import { rating } from '../../../common/fields.js';
import * as profile from '../controllers/profileController.js';
import { photoUpload } from '../middleware/photoUpload.js';
import { deletionRequest, user } from './answers/accounts.js';
import { storedRating } from './answers/ratings.js';
import { idParam } from './schemas.js';

export const profileRoutes = [
  {
    method: 'put',
    path: '/me/photo',
    access: 'user',
    summary: 'Replace your photo with the picture in the multipart field “photo”',
    upload: z.object({ photo: z.string().meta({ format: 'binary' }) }),
    before: [photoUpload],
    answer: user,
    handle: profile.setPhoto,
  },
  {
    method: 'get',
    path: '/photos/:id',
    access: 'public',
    summary: 'A profile photo, for those who were given its address',
    params: idParam,
    download: 'image/jpeg',
    handle: profile.photo,
  },
  {
    method: 'post',
    path: '/rides/:id/rating',
    access: 'user',
    summary: 'Rate the other person of a completed ride, once',
    params: idParam,
    body: rating,
    answer: storedRating,
    handle: profile.rate,
  },
  {
    method: 'post',
    path: '/me/deletion',
    access: 'user',
    summary: 'Ask for your data to be deleted, which signs you out everywhere',
    answer: deletionRequest,
    handle: profile.askDeletion,
  },
];
