import { RATE_NAMES, fareRates } from '../../../../common/fields.js';
import { MIN_TRIP_METRES } from '../../../../common/rules.js';
import { pick } from '../pick.js';
import { fareRange, priceTrip } from './pricing.js';

const SHORTEST_TRIP = { km: MIN_TRIP_METRES / 1000, minutes: 0.1 };
const EXAMPLE_TRIP = { km: 5, minutes: 10 };
const SAMPLE_TRIPS = [{ km: 2, minutes: 5 }, EXAMPLE_TRIP, { km: 15, minutes: 25 }];

/** No processor holds an amount of nothing, so such a trip could never be requested. */
export const payableRates = fareRates.refine(
  (rates) => priceTrip(rates, SHORTEST_TRIP).fare > 0,
  'With these amounts a short trip would cost nothing. Set a base fare or a minimum fare.',
);

/** The author is null for the table that the co-op was founded with. */
export const viewTable = (table) => ({
  ...pick(table, ['coopId', 'version', ...RATE_NAMES, 'updatedAt']),
  effectiveAt: table.effectiveAt ?? table.updatedAt,
  authorName: table.author?.name ?? null,
});

/** `history` begins with the table in force. `coming` has those that start later, soonest first. */
export async function fareTablesOf(db, coopId, now) {
  const stored = await db.fareTable.findMany({
    where: { coopId, withdrawnAt: null },
    include: { author: { select: { name: true } } },
  });
  const inOrder = (isComing) =>
    stored
      .filter(({ effectiveAt }) => effectiveAt > now === isComing)
      .map(viewTable)
      .sort((a, b) => a.effectiveAt - b.effectiveAt || a.version - b.version);
  return { history: inOrder(false).reverse(), coming: inOrder(true) };
}

export const currentFareTable = async (db, coopId, now) =>
  (await fareTablesOf(db, coopId, now)).history[0];

export function workedExample(rates) {
  const priced = priceTrip(rates, EXAMPLE_TRIP);
  return { ...priced, fareRange: fareRange(rates, priced.fare) };
}

export async function previewFares(ctx, coopId, rates) {
  const current = await currentFareTable(ctx.db, coopId, ctx.clock.now());
  return {
    samples: SAMPLE_TRIPS.map((trip) => ({
      ...trip,
      before: priceTrip(current, trip).fare,
      after: priceTrip(rates, trip).fare,
    })),
    largeChange: RATE_NAMES.some(
      (name) => 2 * Math.abs(rates[name] - current[name]) > current[name],
    ),
  };
}
