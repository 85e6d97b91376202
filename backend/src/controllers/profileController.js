import { requestDeletion } from '../services/accounts/deletion.js';
import { readPhoto, replacePhoto } from '../services/accounts/photos.js';
import { rateRide } from '../services/rides/ratings.js';

export const setPhoto = (ctx, { user, file }) => replacePhoto(ctx, user.id, file.buffer);

export async function photo(ctx, { params }, res) {
  const jpeg = await readPhoto(ctx, params.id);
  res.set('Cache-Control', 'private, max-age=86400').type('jpeg').send(Buffer.from(jpeg));
}

export const rate = (ctx, { user, params, body }) => rateRide(ctx, user.id, params.id, body);

export const askDeletion = (ctx, { user }) => requestDeletion(ctx, user);
