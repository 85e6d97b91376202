import { briefCoop } from '../services/coops/directory.js';
import { describePlaces, drawTile, namePoint, searchPlaces } from '../services/coops/places.js';
import { recentDestinations } from '../services/rides/history.js';

export const search = (ctx, { query: { q, lat, lng } }) =>
  searchPlaces(ctx, q, lat === undefined || lng === undefined ? undefined : { lat, lng });

export const nameAt = (ctx, { query }) => namePoint(ctx, query);

export const recent = async (ctx, { user }) =>
  describePlaces(ctx, await recentDestinations(ctx, user.id));

export async function coverage(ctx, { query }) {
  const coop = await ctx.coops.serving(query);
  return { coop: coop && briefCoop(coop) };
}

export async function tile(ctx, { params }, res) {
  const bytes = await drawTile(ctx, params);
  res.set('Cache-Control', 'public, max-age=600');
  if (bytes) res.type('application/vnd.mapbox-vector-tile').send(bytes);
}
