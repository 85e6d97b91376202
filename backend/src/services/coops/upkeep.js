import { join } from 'node:path';
import { Refusal } from '../../refusal.js';
import { findDamage, readManifest } from '../maps/folder.js';
import { fitAreaToMap, withImportedMap } from './coopMaps.js';
import { withCoopsLocked } from './lock.js';
import { describeDamage } from './openMaps.js';
import { assertNoOverlap } from './overlap.js';

/** The co-op with this name or id, or the only one when none is named. */
export async function chooseCoop(ctx, typed) {
  const coops = await ctx.coops.all();
  const wanted = typed?.trim().normalize('NFC').toLowerCase();
  const matches = coops.filter(
    ({ id, name }) => !wanted || [id, name.toLowerCase()].includes(wanted),
  );
  if (matches.length === 1) return matches[0];
  const problem = wanted ? `There is no co-op “${typed}”.` : 'There are several co-ops.';
  const message =
    coops.length === 0
      ? 'There is no co-op yet. Check DATA_DIR and DATABASE_URL, or run: coop-rideshare coop create'
      : `${problem} Give --coop one of: ${coops.map(({ name }) => name).join(', ')}.`;
  throw new Refusal(404, 'not_found', message);
}

const revise = (tx, id, data) =>
  tx.coop.update({ where: { id }, data: { ...data, revision: { increment: 1 } } });

export async function assertNameFree(db, { id, name }) {
  const others = await db.coop.findMany({ where: { id: { not: id } }, select: { name: true } });
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal(409, 'name_taken', `There is already a co-op named ${name}.`);
  }
}

/** Takes parsed `changeableDetails`, and returns the co-op as it is then. */
export const changeDetails = (ctx, { id }, details) =>
  withCoopsLocked(ctx, async (tx) => {
    if (details.name) await assertNameFree(tx, { id, name: details.name });
    return revise(tx, id, details);
  });

const folderOf = ({ settings }, { mapId }) => join(settings.mapsDir, mapId);

/** Keeps the co-op's map. Returns what `fitAreaToMap` does. */
export const changeArea = (ctx, { id }, area) =>
  withCoopsLocked(ctx, async (tx) => {
    const coop = await tx.coop.findUniqueOrThrow({ where: { id } });
    const damage = await findDamage(folderOf(ctx, coop));
    if (damage) throw new Refusal(409, 'map_missing', describeDamage(ctx.settings, coop, damage));
    const fit = await fitAreaToMap(ctx, coop.mapId, area);
    await assertNoOverlap(tx, area, id);
    await revise(tx, id, { areaPolygon: area });
    return fit;
  });

/** Imports `mapFile`. The area and the reach stay as they are, unless new ones are given. */
export async function changeMap(ctx, { id }, { area, reachKm, ...source }) {
  const coop = await ctx.db.coop.findUniqueOrThrow({ where: { id } });
  // Once now, so that nobody waits for an import in vain, and again under the lock.
  if (area) await assertNoOverlap(ctx.db, area, id);
  const previous = await readManifest(folderOf(ctx, coop)).catch(() => undefined);
  const part = { area: area ?? coop.areaPolygon, reachKm: reachKm ?? previous?.keptPart?.reachKm };

  return withImportedMap(ctx, { ...source, ...part }, async (tx, mapId) => {
    if (area) await assertNoOverlap(tx, area, id);
    const { areaPolygon } = await revise(tx, id, { mapId, areaPolygon: area });
    return fitAreaToMap(ctx, mapId, areaPolygon);
  });
}
