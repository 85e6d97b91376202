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

/** A browser keeps a tile and draws it at once. It asks now and then whether the map has changed. */
export async function tile(ctx, { params }, res) {
  const found = await drawTile(ctx, params);
  res.set('Cache-Control', 'public, max-age=600, stale-while-revalidate=2592000');
  if (!found) return;
  res.set('ETag', `W/"${found.mapId}"`);
  res.type('application/vnd.mapbox-vector-tile').send(found.bytes);
}
