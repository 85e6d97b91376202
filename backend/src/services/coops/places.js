import { characterCount, MAX_LABEL_LENGTH } from '../../../../common/fields.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { Refusal } from '../../refusal.js';
import { isSamePlace, readPasted } from '../maps/index.js';

const RESULTS = 8;
/** A place this far outside a map's bounds can still be reached from it. */
const MARGIN_DEGREES = 0.01;

const covers = ({ bounds: [west, south, east, north] }, { lat, lng }) =>
  lng >= west - MARGIN_DEGREES &&
  lng <= east + MARGIN_DEGREES &&
  lat >= south - MARGIN_DEGREES &&
  lat <= north + MARGIN_DEGREES;

/** The map of the co-op that serves the point, else every map that has it, else all of them. */
async function mapsAround(ctx, point) {
  const coop = point && (await ctx.coops.serving(point));
  if (coop) return [await ctx.coops.mapOf(coop)];
  const maps = await ctx.coops.allMaps();
  const covering = point ? maps.filter((map) => covers(map, point)) : [];
  return covering.length > 0 ? covering : maps;
}

async function searchMaps(ctx, text, near) {
  if (characterCount(text) > MAX_LABEL_LENGTH) {
    const message = `Keep the search to ${MAX_LABEL_LENGTH} characters.`;
    throw new Refusal(400, 'invalid', message, { field: 'q' });
  }
  const maps = await mapsAround(ctx, near);
  const lists = await Promise.all(maps.map((map) => map.search(text, { near, limit: RESULTS })));
  const found = lists.length === 1 ? lists[0] : lists.flat().sort((a, b) => b.score - a.score);
  return found
    .filter((place, index) => found.findIndex((other) => isSamePlace(place, other)) === index)
    .slice(0, RESULTS)
    .map(({ score, ...place }) => place);
}

export async function namePoint(ctx, point) {
  const names = await Promise.all((await mapsAround(ctx, point)).map((map) => map.nameAt(point)));
  return { label: null, detail: null, ...names.find(Boolean), ...point };
}

/** A pasted position is named as a pin is. Some programs put the longitude first. */
async function placeAt(ctx, pasted, near) {
  const maps = await ctx.coops.allMaps();
  const orders = [pasted, { lat: pasted.lng, lng: pasted.lat }];
  const point = orders.find((order) => maps.some((map) => covers(map, order))) ?? pasted;
  const { label, detail } = await namePoint(ctx, point);
  return {
    label: label ?? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
    detail,
    ...point,
    ...(near && { distanceM: Math.round(metresBetween(near, point)) }),
  };
}

const LINK_PROBLEMS = {
  short: 'A short link holds no position. Open it, and copy the address or the coordinates.',
  long: 'That link holds no position. Open it, and copy the address or the coordinates.',
};

/** Finds what was typed or pasted: a name, an address, a corner, a kind of place or a position. */
export async function searchPlaces(ctx, text, near) {
  const { position, words, link } = readPasted(text);
  if (position) return [await placeAt(ctx, position, near)];
  const found = await searchMaps(ctx, words, near);
  if (link && found.length === 0) throw new Refusal(422, 'unreadable_link', LINK_PROBLEMS[link]);
  return found;
}

const namelessWithoutMap = (error) =>
  error.code === 'map_unavailable' ? {} : Promise.reject(error);

/** Adds the second line that search would have shown, where the map has the place by that name. */
export const describePlaces = (ctx, places) =>
  Promise.all(
    places.map(async (place) => {
      const point = { lat: place.lat, lng: place.lng };
      const { label, detail } = await namePoint(ctx, point).catch(namelessWithoutMap);
      return { ...place, detail: label === place.label ? detail : null };
    }),
  );

/** `{ bytes, mapId }`, if any map has the tile. Where maps overlap, the one with the most to show. */
export async function drawTile(ctx, { z, x, y }) {
  const tileOf = async (map) => ({ bytes: await map.tile(z, x, y), mapId: map.id });
  const tiles = await Promise.all((await ctx.coops.allMaps()).map(tileOf));
  return tiles.filter(({ bytes }) => bytes).sort((a, b) => b.bytes.length - a.bytes.length)[0];
}
