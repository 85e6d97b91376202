import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '../../refusal.js';
import { findMissingPart } from '../maps/folder.js';
import { importMap, openMap } from '../maps/index.js';
import { areaOffMap, assertAreaOnMap } from './area.js';
import { badArea } from './badArea.js';
import { withCoopsLocked } from './lock.js';

/**
 * Refuses an area that a map cannot serve. Returns `roadsInArea`, and `shortReachKm` if the map
 * was cut around another area and so reaches less far past this one.
 */
export async function fitAreaToMap({ settings }, mapId, area) {
  const map = await openMap(settings.mapsDir, mapId);
  const reachLeftKm = map.reachPast(area);
  if (reachLeftKm < 0) {
    throw badArea(
      `goes beyond the imported map, which ends ${map.reachKm} km past the area that it was ` +
        'imported for. The map must be imported again: run this with --area and --map together.',
    );
  }
  return {
    roadsInArea: await assertAreaOnMap(area, map),
    shortReachKm: reachLeftKm < map.reachKm ? reachLeftKm : undefined,
  };
}

/** A map that was cut to its co-op's reach has no roads further out. */
export async function assertWithinReach(ctx, coop, drop) {
  const map = await ctx.coops.mapOf(coop);
  if (!map.wasLeftOut(drop)) return;
  const message = `That is too far for ${coop.name}, which drives up to ${map.reachKm} km past its area. Choose a nearer destination.`;
  throw new Refusal(422, 'no_route', message);
}

const discardUnusedMap = (ctx, mapId) =>
  withCoopsLocked(ctx, async (tx) => {
    if (await tx.coop.count({ where: { mapId } })) return;
    await rm(join(ctx.settings.mapsDir, mapId), { recursive: true, force: true });
  });

/**
 * Imports the part of an extract around `area`, and runs `adopt(tx, mapId)` with the co-ops locked.
 * A map that is not adopted is removed again. Returns the import's account and what `adopt` returned.
 */
export async function withImportedMap(ctx, { mapFile, area, reachKm, onProgress }, adopt) {
  const { mapsDir } = ctx.settings;
  const map = await importMap({ file: mapFile, mapsDir, area, reachKm, onProgress }).catch(
    (error) => {
      throw error.code === 'area_off_map' ? areaOffMap(area, error.details.bounds) : error;
    },
  );
  try {
    const adopted = await withCoopsLocked(ctx, (tx) => {
      if (!findMissingPart(join(mapsDir, map.id))) return adopt(tx, map.id);
      const message = 'Another command has just removed the same map. Run this one again.';
      throw new Refusal(409, 'map_missing', message);
    });
    return { ...map, ...adopted };
  } catch (error) {
    if (!map.reused) await discardUnusedMap(ctx, map.id);
    throw error;
  }
}
