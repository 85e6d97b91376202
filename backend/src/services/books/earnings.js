import { dayOf, localDate, weekOf } from '../coops/calendar.js';
import { newestFirst } from '../paging.js';
import { pick } from '../pick.js';

const NOTHING = { trips: 0, collected: 0, unpaid: 0, refunded: 0 };

/** Each driver's sums for a span. `collected` is net of refunds, and a refund forgives a debt. */
const takings = (db, coopId, { from, until }, driverId = null) => db.$queryRaw`
  SELECT "driverId" AS "userId",
    (count(*) FILTER (WHERE status = 'completed'))::int AS trips,
    sum("amountCollected" - "amountRefunded")::float8 AS collected,
    sum(CASE WHEN "refundReason" IS NULL THEN "amountDue" - "amountCollected" ELSE 0 END)::float8 AS unpaid,
    sum("amountRefunded")::float8 AS refunded
  FROM "Ride"
  WHERE "coopId" = ${coopId}::uuid AND "endedAt" >= ${from} AND "endedAt" < ${until}
    AND "amountDue" > 0 AND (${driverId}::uuid IS NULL OR "driverId" = ${driverId}::uuid)
  GROUP BY "driverId"`;

const TRIP_FIELDS = ['id', 'endedAt', 'status', 'pickupLabel', 'dropLabel', 'paymentStatus'];

/** Gross: fares and cancellation fees, paid or not, in the member's present co-op. */
export async function showEarnings(ctx, { userId: driverId, coopId }, page) {
  const { currency, timezone } = await ctx.coops.get(coopId);
  const date = localDate(ctx.clock.now(), timezone);
  const thisWeek = weekOf(date, timezone);

  async function earnedIn(span) {
    const [{ trips, collected, unpaid } = NOTHING] = await takings(ctx.db, coopId, span, driverId);
    return { total: collected + unpaid, trips, unpaid };
  }

  const [today, week, rides] = await Promise.all([
    earnedIn(dayOf(date, timezone)),
    earnedIn(thisWeek),
    ctx.db.ride.findMany({
      ...newestFirst({ driverId, coopId, amountDue: { gt: 0 } }, page),
      omit: { polyline: true },
    }),
  ]);
  return {
    currency,
    timezone,
    today: pick(today, ['total', 'trips']),
    week: { start: thisWeek.start, ...week },
    trips: rides.map((ride) => ({ ...pick(ride, TRIP_FIELDS), amount: ride.amountDue })),
  };
}

const namesOf = (db, where) => db.user.findMany({ where, select: { id: true, name: true } });

/** The week that has `date` in it: every approved member, and anyone else who drove then. */
export async function memberTotals(ctx, coopId, date) {
  const { currency, timezone } = await ctx.coops.get(coopId);
  const week = weekOf(date ?? localDate(ctx.clock.now(), timezone), timezone);
  const [rows, people] = await Promise.all([
    takings(ctx.db, coopId, week),
    namesOf(ctx.db, { coopId, driver: { status: 'approved' } }),
  ]);
  const sums = new Map(rows.map((row) => [row.userId, row]));
  const approved = new Set(people.map(({ id }) => id));
  const others = [...sums.keys()].filter((id) => !approved.has(id));
  if (others.length > 0) people.push(...(await namesOf(ctx.db, { id: { in: others } })));
  const members = people
    .map(({ id, name }) => ({ userId: id, name, ...NOTHING, ...sums.get(id) }))
    .sort((a, b) => b.collected - a.collected || a.name.localeCompare(b.name));
  return { weekStart: week.start, currency, members };
}
