import { afterEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '../../common/rules.js';
import { dayOf, weekOf } from '../src/services/coops/calendar.js';
import { ids } from './support/coops.js';
import { useWorld } from './support/world.js';

const world = useWorld();
afterEach(() => vi.unstubAllEnvs());

const moveCoopTo = (timezone) =>
  world.db.coop.update({ where: { id: world.coop.id }, data: { timezone, revision: 2 } });

async function tripEnding(iso, cast) {
  world.setTime(new Date(Date.parse(iso) - MINUTE).toISOString());
  const { driver, path } = await world.rideAt('in_progress', cast);
  world.tick(MINUTE);
  return driver.post(`${path}/complete`);
}

test('earnings are gross, with fees and unpaid fares, and agree with what the admin is to pay', async () => {
  const admin = await world.admin();
  const driver = await world.driver({ name: 'Amir' });
  const idle = await world.driver({ name: 'Bo', online: false });
  const paid = await world.rideAt('completed', { driver });
  const unpaid = await world.rideAt('completed', { driver, card: 'fake_capture_fails' });
  const refunded = await world.rideAt('completed', { driver });
  await admin.post(`/admin${refunded.path}/refund`, { reason: 'Goodwill' });
  const free = await world.rideAt('accepted', { driver });
  await free.rider.post(`${free.path}/cancel`);
  const late = await world.rideAt('accepted', { driver });
  await world.advance(3 * MINUTE);
  await late.rider.post(`${late.path}/cancel`);

  const [collected, owed] = [paid.ride.finalFare + 300, unpaid.ride.finalFare];
  expect(await driver.get('/driver/earnings')).toMatchObject({
    currency: 'CHF',
    today: { total: collected + owed, trips: 3 },
    week: { start: '2026-06-08', total: collected + owed, trips: 3, unpaid: owed },
    trips: [
      { status: 'cancelled', amount: 300 },
      { paymentStatus: 'refunded' },
      { paymentStatus: 'failed', amount: owed },
      { paymentStatus: 'captured', dropLabel: 'General Hospital' },
    ],
  });
  expect(await admin.get('/admin/member-totals')).toEqual({
    weekStart: '2026-06-08',
    currency: 'CHF',
    members: [
      {
        userId: driver.id,
        memberNumber: 1,
        name: 'Amir',
        writtenOff: 0,
        trips: 3,
        collected,
        unpaid: owed,
        refunded: refunded.ride.finalFare,
      },
      {
        userId: idle.id,
        memberNumber: 2,
        name: 'Bo',
        writtenOff: 0,
        trips: 0,
        collected: 0,
        unpaid: 0,
        refunded: 0,
      },
    ],
  });
  const page = await driver.get(`/driver/earnings?limit=1&before=${refunded.ride.id}`);
  expect(ids(page.trips)).toEqual([unpaid.ride.id]);
  expect(await idle.get('/driver/earnings')).toMatchObject({
    today: { total: 0, trips: 0 },
    trips: [],
  });
});

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'local days: of Kolkata trips ending 18:29Z and 18:31Z only the second is today, on a server in %s',
  async (serverZone) => {
    vi.stubEnv('TZ', serverZone);
    await moveCoopTo('Asia/Kolkata');
    const driver = await world.driver();
    const first = await tripEnding('2026-06-10T18:29:00Z', { driver });
    const second = await tripEnding('2026-06-10T18:31:00Z', { driver });
    world.setTime('2026-06-10T19:00:00Z');
    expect(await driver.get('/driver/earnings')).toMatchObject({
      today: { trips: 1, total: second.finalFare },
      week: { trips: 2, total: first.finalFare + second.finalFare },
    });
  },
);

test('clock change: a Berlin trip ending 2026-10-25T22:30Z is in the week of 19 October', async () => {
  await moveCoopTo('Europe/Berlin');
  world.setTime('2026-10-25T22:00:00Z');
  const [admin, driver] = [await world.admin(), await world.driver()];
  await tripEnding('2026-10-25T22:30:00Z', { driver });
  expect((await driver.get('/driver/earnings')).week).toMatchObject({
    start: '2026-10-19',
    trips: 1,
  });
  world.setTime('2026-10-25T23:00:00Z');
  expect((await driver.get('/driver/earnings')).week).toMatchObject({
    start: '2026-10-26',
    trips: 0,
  });
  expect(await admin.get('/admin/member-totals?week=2026-10-22')).toMatchObject({
    weekStart: '2026-10-19',
    members: [{ trips: 1 }],
  });
  for (const week of ['2026-02-30', 'last', '0001-01-01']) {
    expect((await admin.refused('get', `/admin/member-totals?week=${week}`)).field).toBe('week');
  }
});

test.each(['UTC', 'Europe/London', 'America/Santiago'])(
  'a day is as long as its clocks make it, even if they change at midnight, on a server in %s',
  (serverZone) => {
    vi.stubEnv('TZ', serverZone);
    const hours = ({ from, until }) => (until - from) / HOUR;
    expect(hours(dayOf('2026-03-29', 'Europe/Berlin'))).toBe(23);
    expect(hours(weekOf('2026-10-25', 'Europe/Berlin'))).toBe(169);
    expect(dayOf('2026-09-06', 'America/Santiago').from).toEqual(new Date('2026-09-06T04:00Z'));
    expect(hours(dayOf('2026-04-04', 'America/Santiago'))).toBe(25);
    expect(dayOf('2026-10-25', 'America/New_York').from).toEqual(new Date('2026-10-25T04:00Z'));
    expect(dayOf('2026-01-05', 'Europe/London').from).toEqual(new Date('2026-01-05T00:00Z'));
  },
);
