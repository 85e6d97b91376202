import { metresBetween } from '../../../../common/routeLine.js';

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

const isSamePlace = (a, b) => a.label === b.label && metresBetween(a, b) < 50;

export async function searchPlaces(ctx, text, near) {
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
