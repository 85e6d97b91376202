import { join } from 'node:path';
import { MINUTE } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { findDamage, findMissingPart } from '../maps/folder.js';
import { openMap } from '../maps/index.js';

/** A folder may be restored from a backup at any time, but checking one reads all of it. */
const RECHECK_MS = MINUTE;

/** For the operator: what is wrong with a co-op's map, and how to mend it. */
export const describeDamage = ({ mapsDir }, { id, mapId }, damage) =>
  `The map in ${join(mapsDir, mapId)} cannot be used: ${damage}. Check DATA_DIR, or import it ` +
  `again: coop-rideshare coop set-map --coop ${id} --map FILE`;

/** The maps that this process has open. One that is missing or damaged stops only its co-ops. */
export function createOpenMaps({ settings, log, clock }) {
  /** By map id, a promise of `{ map }` or of `{ damage, checkedAt }`. */
  const opened = new Map();
  const loggedDamage = new Map();
  const folderOf = (mapId) => join(settings.mapsDir, mapId);

  async function open(mapId) {
    const damage = await findDamage(folderOf(mapId));
    if (damage) return { damage, checkedAt: clock.now() };
    return { map: await openMap(settings.mapsDir, mapId) };
  }

  async function stateOf(mapId) {
    const damage = findMissingPart(folderOf(mapId));
    if (damage) {
      opened.delete(mapId);
      return { damage };
    }
    if (!opened.has(mapId)) opened.set(mapId, open(mapId));
    const opening = opened.get(mapId);
    opening.catch(() => opened.delete(mapId));
    const state = await opening;
    if (state.map || clock.now() - state.checkedAt < RECHECK_MS) return state;
    if (opened.get(mapId) === opening) opened.delete(mapId);
    return stateOf(mapId);
  }

  /** `{ map }` or `{ damage }`. Damage is logged when it is first met. */
  async function check(coop) {
    const state = await stateOf(coop.mapId);
    if (state.damage && state.damage !== loggedDamage.get(coop.id)) {
      const problem = describeDamage(settings, coop, state.damage);
      log.error({ coopId: coop.id, problem }, 'map missing or damaged');
    }
    loggedDamage.set(coop.id, state.damage);
    return state;
  }

  return {
    check,
    async mapOf(coop) {
      const { map } = await check(coop);
      if (map) return map;
      const message = `${coop.name} cannot take rides right now, because its map is out of order. Please try again later.`;
      throw new Refusal(424, 'map_unavailable', message);
    },
    /** After a command that may have mended it. */
    async forgetDamage(mapId) {
      if ((await opened.get(mapId))?.damage) opened.delete(mapId);
    },
    /** They are not closed, because a request may still be using one; it is freed with its last user. */
    keepOnly(mapIds) {
      for (const mapId of opened.keys()) if (!mapIds.includes(mapId)) opened.delete(mapId);
    },
    close: () =>
      Promise.allSettled([...opened.values()].map(async (it) => (await it).map?.close())),
  };
}
