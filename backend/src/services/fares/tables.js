import { RATE_NAMES, fareRates } from '../../../../common/fields.js';
import { MIN_TRIP_METRES } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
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

export const currentFareTable = (db, coopId) =>
  db.fareTable.findFirstOrThrow({ where: { coopId }, orderBy: { version: 'desc' } });

/** Newest first. The author is null for the table that the co-op was founded with. */
export async function fareHistory(db, coopId, take) {
  const tables = await db.fareTable.findMany({
    where: { coopId },
    orderBy: { version: 'desc' },
    include: { author: { select: { name: true } } },
    take,
  });
  return tables.map((table) => ({
    ...pick(table, ['coopId', 'version', ...RATE_NAMES, 'updatedAt']),
    authorName: table.author?.name ?? null,
  }));
}

export function workedExample(rates) {
  const priced = priceTrip(rates, EXAMPLE_TRIP);
  return { ...priced, fareRange: fareRange(rates, priced.fare) };
}

export async function previewFares(ctx, coopId, rates) {
  const current = await currentFareTable(ctx.db, coopId);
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

/** Adds a version. `version` is the one that the admin was looking at, if they say. */
export const changeFares = (ctx, { id: authorId, coopId }, { version, ...rates }) =>
  ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT 1 FROM "Coop" WHERE id = ${coopId}::uuid FOR NO KEY UPDATE`;
    const [current] = await fareHistory(tx, coopId, 1);
    if ((version ?? current.version) !== current.version) {
      const message = 'The fares were changed while you were editing. Check them and save again.';
      throw new Refusal(409, 'fares_changed', message, { current });
    }
    if (RATE_NAMES.every((name) => rates[name] === current[name])) return current;
    await tx.fareTable.create({
      data: {
        ...rates,
        coopId,
        authorId,
        version: current.version + 1,
        updatedAt: ctx.clock.date(),
      },
    });
    return (await fareHistory(tx, coopId, 1))[0];
  });
