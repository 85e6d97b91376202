import { notFound } from '../../refusal.js';
import { pick } from '../pick.js';
import { areaBounds, areaContains } from './area.js';
import { createOpenMaps } from './openMaps.js';

export const briefCoop = (coop) =>
  pick(coop, ['id', 'name', 'country', 'currency', 'timezone', 'contact', 'bounds']);

/**
 * This process's copy of the co-ops and their open maps. Areas are large, so it compares revisions
 * and reads again only what changed, which lets a new co-op, area or map take effect at once.
 */
export function createCoopDirectory({ db, settings, log, clock }) {
  const known = new Map();
  const maps = createOpenMaps({ settings, log, clock });

  async function current({ id, revision }) {
    if (known.get(id)?.revision !== revision) {
      const coop = await db.coop.findUniqueOrThrow({ where: { id } });
      await maps.forgetDamage(coop.mapId);
      known.set(id, { ...coop, bounds: areaBounds(coop.areaPolygon) });
    }
    return known.get(id);
  }

  /** Oldest first. */
  async function all() {
    const revisions = await db.$queryRaw`SELECT id, revision FROM "Coop" ORDER BY "createdAt", id`;
    const coops = await Promise.all(revisions.map(current));
    maps.keepOnly(coops.map(({ mapId }) => mapId));
    return coops;
  }

  async function get(id) {
    if (!known.has(id)) await all();
    if (!known.has(id)) throw notFound('co-op');
    return known.get(id);
  }

  /** Those that are whole, so that one co-op's broken map is not every co-op's. */
  async function allMaps() {
    const states = await Promise.all((await all()).map(maps.check));
    return [...new Set(states.map(({ map }) => map))].filter(Boolean);
  }

  return {
    all,
    /** As of the last `all`, so the area and the map may be the previous ones. */
    get,
    countries: async () => (await all()).map(({ country }) => country),
    mapOf: maps.mapOf,
    /** What is wrong with a co-op's map, if anything. */
    mapDamageOf: async (coop) => (await maps.check(coop)).damage,
    allMaps,
    serving: async (point) =>
      (await all()).find((coop) => areaContains(coop.areaPolygon, point)) ?? null,
    warm: async () => Promise.all((await allMaps()).map((map) => map.warm())),
    close: maps.close,
  };
}
