import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { importMap, openMap } from '../maps/index.js';
import { MANIFEST } from '../maps/openMap.js';
import { areasOverlap, assertAreaOnMap } from './area.js';
import { badArea } from './areaFile.js';

const COOPS_LOCK = 7_201_002;
/** Counting the roads in a large area with a detailed border is slow. */
const PATIENCE = { timeout: 10 * MINUTE };

/** One change to the co-ops at a time, across processes, so that no two claim the same ground. */
export const withCoopsLocked = (ctx, work) =>
  ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT pg_advisory_xact_lock(${COOPS_LOCK}::bigint)`;
    return work(tx);
  }, PATIENCE);

export async function assertGroundFree(db, area, ownId) {
  const others = await db.coop.findMany({ where: { id: { not: ownId } } });
  const rival = others.find(({ areaPolygon }) => areasOverlap(area, areaPolygon));
  if (!rival) return;
  throw badArea(
    `overlaps that of ${rival.name}. Areas may share a border but no ground: redraw one of them.`,
  );
}

export const hasMap = ({ settings }, mapId) => existsSync(join(settings.mapsDir, mapId, MANIFEST));

export const countRoadsIn = async ({ settings }, mapId, area) =>
  assertAreaOnMap(area, await openMap(settings.mapsDir, mapId));

const discardUnusedMap = (ctx, mapId) =>
  withCoopsLocked(ctx, async (tx) => {
    if (await tx.coop.count({ where: { mapId } })) return;
    await rm(join(ctx.settings.mapsDir, mapId), { recursive: true, force: true });
  });

/**
 * Imports an extract and runs `adopt(tx, mapId)` with the co-ops locked. A map that is not adopted
 * is removed again. Returns the import's account and what `adopt` returned.
 */
export async function withImportedMap(ctx, { mapFile, onProgress }, adopt) {
  const map = await importMap({ file: mapFile, mapsDir: ctx.settings.mapsDir, onProgress });
  try {
    const adopted = await withCoopsLocked(ctx, (tx) => {
      if (hasMap(ctx, map.id)) return adopt(tx, map.id);
      const folder = join(ctx.settings.mapsDir, map.id);
      const message = `${folder} is incomplete. Delete it if it is there, and run this again.`;
      throw new Refusal(409, 'map_missing', message);
    });
    return { ...map, ...adopted };
  } catch (error) {
    if (!map.reused) await discardUnusedMap(ctx, map.id);
    throw error;
  }
}
