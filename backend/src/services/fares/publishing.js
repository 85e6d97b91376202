import { RATE_NAMES } from '../../../../common/fields.js';
import { DAY, MINUTE } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { dayOf } from '../coops/calendar.js';
import { lockCoop } from '../coops/lock.js';
import { fareTablesOf, viewTable } from './tables.js';

const MAX_COMING = 10;
const FARTHEST_AHEAD_DAYS = 730;

const badStart = (message) => new Refusal(400, 'invalid', message, { field: 'effectiveAt' });

/** Null means at once. A date alone means the start of that day in the co-op's time zone. */
function startOf(typed, { timezone, current, now }) {
  if (!typed) return null;
  const start = typed.includes('T') ? new Date(typed) : dayOf(typed, timezone).from;
  if (start - now > FARTHEST_AHEAD_DAYS * DAY) throw badStart('Choose a day within two years.');
  if (start > now) return start;
  // A client may send back the table as it got it, or give its own idea of now.
  if (+start === +current.effectiveAt || now - start < MINUTE) return null;
  throw badStart('New fares cannot start in the past. Choose a later day, or none.');
}

const hasRates = (table, rates) => RATE_NAMES.every((name) => rates[name] === table[name]);

async function publish(tx, { authorId, coopId, timezone, now }, order) {
  const { version, effectiveAt: typedStart, ...rates } = order;
  await lockCoop(tx, coopId);
  const {
    history: [current],
    coming,
  } = await fareTablesOf(tx, coopId, now);
  if ((version ?? current.version) !== current.version) {
    const message = 'The fares were changed while you were editing. Check them and save again.';
    throw new Refusal(409, 'fares_changed', message, { current });
  }
  const effectiveAt = startOf(typedStart, { timezone, current, now });
  const rival = coming.find((table) => +table.effectiveAt === +effectiveAt);
  const before = coming.findLast((table) => table.effectiveAt <= effectiveAt) ?? current;
  if (hasRates(before, rates)) return before;
  if (rival || (effectiveAt && coming.length >= MAX_COMING)) {
    const problem = rival ? 'Other fares already start then' : `${MAX_COMING} changes are coming`;
    throw new Refusal(409, 'change_coming', `${problem}. Withdraw that change first.`);
  }
  const { _max } = await tx.fareTable.aggregate({ where: { coopId }, _max: { version: true } });
  const table = await tx.fareTable.create({
    data: {
      ...rates,
      coopId,
      authorId,
      effectiveAt,
      version: _max.version + 1,
      updatedAt: new Date(now),
    },
    include: { author: { select: { name: true } } },
  });
  return viewTable(table);
}

/** Adds a table. The order's `version`, if it has one, is the table in force as the admin saw it. */
export async function changeFares(ctx, { id: authorId, coopId }, order) {
  const { timezone } = await ctx.coops.get(coopId);
  return ctx.db.$transaction((tx) =>
    publish(tx, { authorId, coopId, timezone, now: ctx.clock.now() }, order),
  );
}

/** Repeating it does nothing. */
export async function withdrawFares(ctx, coopId, version) {
  const now = ctx.clock.date();
  const { count } = await ctx.db.fareTable.updateMany({
    where: { coopId, version, withdrawnAt: null, effectiveAt: { gt: now } },
    data: { withdrawnAt: now },
  });
  if (count > 0) return;
  const table = await ctx.db.fareTable.findFirst({ where: { coopId, version } });
  if (!table) throw notFound('fare table');
  if (table.withdrawnAt) return;
  throw new Refusal(409, 'in_effect', 'Those fares have taken effect. Publish new ones instead.');
}
