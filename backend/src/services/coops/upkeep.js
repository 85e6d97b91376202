import { Refusal } from '../../refusal.js';
import { assertMapPresent, countRoadsIn, withImportedMap } from './coopMaps.js';
import { withCoopsLocked } from './lock.js';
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

/** Returns how many roads the new area has. */
export const changeArea = (ctx, { id }, area) =>
  withCoopsLocked(ctx, async (tx) => {
    const coop = await tx.coop.findUniqueOrThrow({ where: { id } });
    assertMapPresent(ctx, coop);
    const roads = await countRoadsIn(ctx, coop.mapId, area);
    await assertNoOverlap(tx, area, id);
    await revise(tx, id, { areaPolygon: area });
    return roads;
  });

export const changeMap = (ctx, { id }, source) =>
  withImportedMap(ctx, source, async (tx, mapId) => {
    const { areaPolygon } = await revise(tx, id, { mapId });
    return { roadsInArea: await countRoadsIn(ctx, mapId, areaPolygon) };
  });
