import { requestDeletion } from '../services/flows/deletion.js';
import { readPhoto, replacePhoto } from '../services/accounts/photos.js';
import { viewUser } from '../services/flows/account.js';
import { rateRide } from '../services/ratings/ratings.js';

export async function setPhoto(ctx, { user, file }) {
  await replacePhoto(ctx, user.id, file.buffer);
  return viewUser(ctx, user.id);
}

export async function photo(ctx, { params }, res) {
  const jpeg = await readPhoto(ctx, params.id);
  res.set('Cache-Control', 'private, max-age=86400').type('jpeg').send(Buffer.from(jpeg));
}

export const rate = (ctx, { user, params, body }) => rateRide(ctx, user.id, params.id, body);

export const askDeletion = (ctx, { user }) => requestDeletion(ctx, user);
