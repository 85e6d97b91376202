import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '../../refusal.js';
import { importMap, openMap } from '../maps/index.js';
import { MANIFEST } from '../maps/openMap.js';
import { assertAreaOnMap } from './area.js';
import { withCoopsLocked } from './lock.js';

const hasMap = ({ settings }, mapId) => existsSync(join(settings.mapsDir, mapId, MANIFEST));

export function assertMapPresent(ctx, { id, name, mapId }) {
  if (hasMap(ctx, mapId)) return;
  throw new Refusal(
    409,
    'map_missing',
    `The map of ${name} is missing from ${join(ctx.settings.mapsDir, mapId)}. Set DATA_DIR to the ` +
      `folder that has it, or import it again: coop-rideshare coop set-map --coop ${id} --map FILE`,
  );
}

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
