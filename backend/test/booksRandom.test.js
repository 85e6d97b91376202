import { parse } from 'csv-parse/sync';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount } from '../../common/money.js';
import { DAY, HOUR, MINUTE } from '../../common/rules.js';
import { weekAround } from '../src/services/coops/calendar.js';
import { auditRides } from './support/audit.js';
import { PICKUP } from './support/people.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const reason = 'Goodwill';
const STEPS = 45;

const weekNow = () => weekAround(world.clock.now(), world.coop.timezone);
const oneOf = (list, pick) => list[pick % list.length];

/** Refusals are part of the game, but a fault of the server is not. */
const attempt = async (person, url, body) =>
  expect((await person.call('post', url, body)).status).toBeLessThan(500);

async function beginRide(town, status, pick) {
  const driver = oneOf(town.drivers, pick);
  const card = pick % 3 === 0 ? 'fake_capture_fails' : 'fake_ok';
  await driver.put('/driver/online', { online: true });
  await driver.pingFrom(PICKUP);
  const trip = await world.rideAt(status, { driver, card });
  town.trips.push(trip);
  return trip;
}

/** Each is `[weight, action]`. `pick` is a random number for the action's own choices. */
const ACTIONS = {
  ride: [
    8,
    async (town, pick) => {
      const { driver, path } = await beginRide(town, 'in_progress', pick);
      // A slow trip costs more than its hold, and a Complete may be long on its way.
      await driver.drive({ minutes: pick % 4 === 0 ? 30 : 4 });
      const tappedAt = world.clock.now();
      world.tick(pick % 5 === 0 ? HOUR : 0);
      await driver.post(`${path}/complete`, { tappedAt });
      await driver.put('/driver/online', { online: false });
    },
  ],
  fee: [
    2,
    async (town, pick) => {
      const { rider, driver, path } = await beginRide(town, 'accepted', pick);
      await world.advance(3 * MINUTE);
      await rider.post(`${path}/cancel`);
      await driver.put('/driver/online', { online: false });
    },
  ],
  payLate: [
    3,
    async (town, pick) => {
      const { rider, path } = (await someUnpaid(town, pick)) ?? {};
      const card = await rider?.call('post', '/payment-methods', { providerToken: 'fake_ok' });
      if (card) await attempt(rider, `${path}/pay`, { paymentMethodId: card.body.id });
    },
  ],
  refundPart: [
    4,
    ({ admin, trips }, pick) => {
      const refund = () =>
        attempt(admin, `/admin${oneOf(trips, pick).path}/refund`, { reason, amount: 1 + pick });
      return Promise.all([refund(), refund()]);
    },
  ],
  refundAll: [
    1,
    ({ admin, trips }, pick) =>
      attempt(admin, `/admin${oneOf(trips, pick).path}/refund`, { reason }),
  ],
  writeOff: [
    2,
    async (town, pick) => {
      const { path } = (await someUnpaid(town, pick)) ?? oneOf(town.trips, pick);
      await attempt(town.admin, `/admin${path}/write-off`, { reason });
    },
  ],
  riderLeaves: [1, (town, pick) => leave(town, oneOf(town.trips, pick).rider)],
  memberLeaves: [
    1,
    async (town, pick) => {
      const seat = pick % town.drivers.length;
      await leave(town, town.drivers[seat]);
      town.drivers[seat] = await world.driver({ online: false });
    },
  ],
  nightPasses: [2, () => world.advance(DAY)],
  sundayNight: [
    2,
    () => world.advance(Math.max(0, weekNow().until - world.clock.now() - 20 * MINUTE)),
  ],
  weekEnds: [2, () => world.advance(weekNow().until - world.clock.now())],
};

async function someUnpaid({ trips }, pick) {
  const unpaid = await world.db.ride.findMany({ where: { paymentStatus: 'failed' } });
  return oneOf(
    trips.filter(({ ride }) => unpaid.some(({ id }) => id === ride.id)),
    pick,
  );
}

async function leave({ admin }, person) {
  const { status, body } = await person.call('post', '/me/deletion');
  if (status === 200) await attempt(admin, `/admin/deletions/${body.id}/done`);
}

/** A week's totals and entries as the admin sees them, less the names that deletion takes. */
async function readWeek(admin, start) {
  const { members } = await admin.get(`/admin/member-totals?week=${start}`);
  const csv = await admin.get(`/admin/statement.csv?week=${start}`);
  const entries = parse(csv, { bom: true, columns: true }).map(({ Member, ...entry }) => entry);
  const totals = members
    .filter(({ memberNumber }) => entries.some((row) => +row['Member number'] === memberNumber))
    .map(({ name, ...member }) => member)
    .sort((a, b) => a.memberNumber - b.memberNumber);
  return { totals, entries };
}

const minor = (cell) =>
  (cell.startsWith('-') ? -1 : 1) * parseAmount(cell.replace('-', ''), 'CHF').minor;

/** What the rides that were first entered in this week owe at this moment, by the rides' own rows. */
async function owedByThisWeeksRides() {
  const firstEntry = { isCorrection: false, kind: { in: ['fare', 'fee'] } };
  const rides = await world.db.ride.findMany({
    where: { entries: { some: { ...firstEntry, bookedAt: { gte: weekNow().from } } } },
  });
  return sum(rides, (ride) => ride.amountDue - ride.amountCollected - ride.amountWrittenOff);
}

const weighted = (pairs) =>
  fc.oneof(...pairs.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));

const step = fc.record({ act: weighted(Object.values(ACTIONS)), pick: fc.nat(699) });
const fault = weighted([
  [10, undefined],
  [1, 'timeout'],
  [1, 'lost_reply'],
  [1, 'decline'],
]);

test.each([1, 2, 3])(
  'ended weeks never change, and the entries equal the ledger (seed %i)',
  async (seed) => {
    const town = { admin: await world.admin(), drivers: [], trips: [] };
    for (let n = 0; n < 2; n++) town.drivers.push(await world.driver({ online: false }));
    const faults = fc.sample(fault, { seed, numRuns: 1000, unbiased: true });
    world.fault = (method) => ['capture', 'charge', 'refund'].includes(method) && faults.pop();
    const ended = new Map();
    let { start } = weekNow();

    await ACTIONS.ride[1](town, 1);
    for (const { act, pick } of fc.sample(step, { seed, numRuns: STEPS, unbiased: true })) {
      await act(town, pick);
      await world.ctx.background.idle();
      if (weekNow().start !== start) ended.set(start, await readWeek(town.admin, start));
      ({ start } = weekNow());

      const { members } = await town.admin.get('/admin/member-totals');
      expect(sum(members, ({ unpaid }) => unpaid)).toBe(await owedByThisWeeksRides());
      for (const driver of town.drivers) {
        const { userId, memberNumber, name, ...totals } = members.find(
          (m) => m.userId === driver.id,
        );
        expect((await driver.get('/driver/earnings')).week).toMatchObject(totals);
      }
    }
    world.fault = undefined;
    await world.advance(3 * HOUR);

    expect(ended.size).toBeGreaterThan(1);
    for (const [monday, shown] of ended) expect(await readWeek(town.admin, monday)).toEqual(shown);
    expect(await auditRides(world.db)).toEqual([]);

    const mondays = new Set([...ended.keys(), start, weekNow().start]);
    const weeks = await Promise.all([...mondays].map((monday) => readWeek(town.admin, monday)));
    const operations = await world.db.paymentOperation.findMany({ where: { status: 'succeeded' } });
    const moved = sum(
      operations,
      ({ kind, amount }) => ({ capture: 1, charge: 1, refund: -1 })[kind] * amount,
    );
    expect(
      sum(
        weeks.flatMap(({ totals }) => totals),
        ({ collected }) => collected,
      ),
    ).toBe(moved);
    expect(
      sum(
        weeks.flatMap(({ entries }) => entries),
        (row) => minor(row.Collected),
      ),
    ).toBe(moved);
  },
);
