import { join } from 'node:path';
import { currentFareTable } from '../fares/tables.js';
import { findDamage } from '../maps/folder.js';

/** Each co-op with its admins, its numbers of members and its fares, for the operator. */
export async function describeCoops({ db, clock, coops, settings }) {
  const describe = async (coop) => {
    const where = { coopId: coop.id };
    const counts = await db.driverProfile.groupBy({ by: 'status', where, _count: true });
    return {
      ...coop,
      mapDamage: await findDamage(join(settings.mapsDir, coop.mapId)),
      admins: await db.user.findMany({
        where: { ...where, role: 'admin' },
        orderBy: { id: 'asc' },
      }),
      members: Object.fromEntries(counts.map(({ status, _count }) => [status, _count])),
      fareTable: await currentFareTable(db, coop.id, clock.now()),
    };
  };
  return Promise.all((await coops.all()).map(describe));
}
