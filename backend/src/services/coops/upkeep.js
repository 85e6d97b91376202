import { Refusal } from '../../refusal.js';
import { currentFareTable } from '../fares/tables.js';
import { assertGroundFree, countRoadsIn, withCoopsLocked, withImportedMap } from './ground.js';
import { assertMapPresent } from './readiness.js';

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

export async function describeCoops({ db, coops }) {
  const describe = async (coop) => {
    const where = { coopId: coop.id };
    const counts = await db.driverProfile.groupBy({ by: 'status', where, _count: true });
    return {
      ...coop,
      admins: await db.user.findMany({
        where: { ...where, role: 'admin' },
        orderBy: { id: 'asc' },
      }),
      members: Object.fromEntries(counts.map(({ status, _count }) => [status, _count])),
      fareTable: await currentFareTable(db, coop.id),
    };
  };
  return Promise.all((await coops.all()).map(describe));
}

const revise = (tx, id, data) =>
  tx.coop.update({ where: { id }, data: { ...data, revision: { increment: 1 } } });

/** Returns how many roads the new area has. */
export const changeArea = (ctx, { id }, area) =>
  withCoopsLocked(ctx, async (tx) => {
    const coop = await tx.coop.findUniqueOrThrow({ where: { id } });
    assertMapPresent(ctx, coop);
    const roads = await countRoadsIn(ctx, coop.mapId, area);
    await assertGroundFree(tx, area, id);
    await revise(tx, id, { areaPolygon: area });
    return roads;
  });

export const changeMap = (ctx, { id }, source) =>
  withImportedMap(ctx, source, async (tx, mapId) => {
    const { areaPolygon } = await revise(tx, id, { mapId });
    return { roadsInArea: await countRoadsIn(ctx, mapId, areaPolygon) };
  });
