import { randomUUID } from 'node:crypto';
import { text } from '../../../../common/fields.js';
import { parseOrRefuse } from '../../refusal.js';
import { parseContact } from '../accounts/contacts.js';
import { appointAdmin, assertMayAdminister } from '../coops/admins.js';
import { fitAreaToMap, withImportedMap } from '../coops/coopMaps.js';
import { coopDetails } from '../coops/details.js';
import { assertNoOverlap } from '../coops/overlap.js';
import { assertNameFree } from '../coops/upkeep.js';
import { payableRates } from '../fares/tables.js';
import { assertProcessorServes } from './readiness.js';

export const foundingDetails = coopDetails.extend({
  admin: text({ what: 'the admin’s phone number or e-mail', max: 254 }),
  rates: payableRates,
});

async function assertRoomFor(db, coop, adminContact) {
  await assertNoOverlap(db, coop.areaPolygon);
  await assertNameFree(db, coop);
  await assertMayAdminister(db, coop.id, adminContact);
}

/**
 * Makes a co-op, its map, its first fare table and its first admin, or none of them. Takes the
 * fields of `foundingDetails`, a parsed `area`, `mapFile` and perhaps `reachKm`. Returns `{ coop, admin, map }`.
 */
export async function foundCoop(ctx, { area, mapFile, reachKm, onProgress, ...given }) {
  const { admin: typedContact, rates, ...details } = parseOrRefuse(foundingDetails, given);
  const contact = parseContact(typedContact, [details.country]);
  const planned = { id: randomUUID(), ...details, areaPolygon: area };
  // Once now, so that nobody waits for an import in vain, and again under the lock.
  await assertRoomFor(ctx.db, planned, contact);
  if (ctx.processor) await assertProcessorServes(ctx, planned);

  async function adopt(tx, mapId) {
    const { roadsInArea } = await fitAreaToMap(ctx, mapId, area);
    await assertRoomFor(tx, planned, contact);
    const createdAt = ctx.clock.date();
    const fareTables = { create: { ...rates, version: 1, updatedAt: createdAt } };
    const coop = await tx.coop.create({ data: { ...planned, mapId, createdAt, fareTables } });
    return { coop, admin: await appointAdmin(tx, coop.id, contact, createdAt), roadsInArea };
  }

  const source = { mapFile, area, reachKm, onProgress };
  const { coop, admin, ...map } = await withImportedMap(ctx, source, adopt);
  return { coop, admin, map };
}
