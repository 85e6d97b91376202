import { notFound } from '../../refusal.js';
import { openMap } from '../maps/index.js';
import { pick } from '../pick.js';
import { areaBounds, areaContains } from './area.js';

export const briefCoop = (coop) =>
  pick(coop, ['id', 'name', 'country', 'currency', 'timezone', 'contact', 'bounds']);

/**
 * This process's copy of the co-ops and their open maps. Areas are large, so it compares revisions
 * and reads again only what changed, which lets a new co-op, area or map take effect at once.
 */
export function createCoopDirectory({ db, settings, log }) {
  const known = new Map();
  const maps = new Map();

  async function current({ id, revision }) {
    if (known.get(id)?.revision !== revision) {
      const coop = await db.coop.findUniqueOrThrow({ where: { id } });
      known.set(id, { ...coop, bounds: areaBounds(coop.areaPolygon) });
    }
    return known.get(id);
  }

  /** Oldest first. */
  async function all() {
    const revisions = await db.$queryRaw`SELECT id, revision FROM "Coop" ORDER BY "createdAt", id`;
    const coops = await Promise.all(revisions.map(current));
    for (const mapId of maps.keys()) {
      // Not closed, because a request may still be using it; it is freed with its last user.
      if (!coops.some((coop) => coop.mapId === mapId)) maps.delete(mapId);
    }
    return coops;
  }

  async function get(id) {
    if (!known.has(id)) await all();
    if (!known.has(id)) throw notFound('co-op');
    return known.get(id);
  }

  function mapOf({ mapId }) {
    if (!maps.has(mapId)) {
      const opening = openMap(settings.mapsDir, mapId);
      opening.catch(() => maps.delete(mapId));
      maps.set(mapId, opening);
    }
    return maps.get(mapId);
  }

  /** Those that open, so that one co-op's broken map is not every co-op's. */
  async function allMaps() {
    const opening = (await all()).map((coop) =>
      mapOf(coop).catch((err) => log.error({ err, coopId: coop.id }, 'map not opened')),
    );
    return [...new Set(await Promise.all(opening))].filter(Boolean);
  }

  return {
    all,
    /** As of the last `all`, so the area and the map may be the previous ones. */
    get,
    countries: async () => (await all()).map(({ country }) => country),
    mapOf,
    allMaps,
    serving: async (point) =>
      (await all()).find((coop) => areaContains(coop.areaPolygon, point)) ?? null,
    warm: async () => Promise.all((await all()).map(async (coop) => (await mapOf(coop)).warm())),
    close: () => Promise.allSettled([...maps.values()].map(async (map) => (await map).close())),
  };
}
