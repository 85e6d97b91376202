import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../common/rules.js';
import { setTrialAside } from '../src/services/books/counters.js';
import { addNeighbour, ids } from './support/coops.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const reason = 'Goodwill';
const [FIRST_WEEK, SECOND_WEEK] = ['2026-06-08', '2026-06-15'];
/** Midnight in Vaduz. */
const END_OF_FIRST_WEEK = '2026-06-14T22:00:00Z';

const totalsOf = async (admin, week) =>
  (await admin.get(`/admin/member-totals?week=${week}`)).members;

describe('a week that has ended', () => {
  test('is not changed by a late payment, refund or write-off, which show in their own', async () => {
    const [admin, driver] = [await world.admin(), await world.driver()];
    const paid = await world.rideAt('completed', { driver });
    const paidLate = await world.rideAt('completed', { driver, card: 'fake_capture_fails' });
    const forgiven = await world.rideAt('completed', { driver, card: 'fake_capture_fails' });
    await world.advance(7 * DAY);
    const first = { trips: 3, collected: 1000, unpaid: 2000, refunded: 0, writtenOff: 0 };
    expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([first]);

    const card = await paidLate.rider.post('/payment-methods', { providerToken: 'fake_ok' });
    await paidLate.rider.post(`${paidLate.path}/pay`, { paymentMethodId: card.id });
    await admin.post(`/admin${paid.path}/refund`, { reason, amount: 150 });
    await admin.post(`/admin${forgiven.path}/write-off`, { reason });

    const second = { trips: 0, collected: 850, unpaid: 0, refunded: 150, writtenOff: 1000 };
    expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([first]);
    expect(await totalsOf(admin, SECOND_WEEK)).toMatchObject([second]);
    expect(await driver.get(`/driver/earnings?week=${SECOND_WEEK}`)).toMatchObject({
      memberNumber: 1,
      week: second,
      trips: [],
      corrections: [
        { kind: 'write_off', amount: 1000, rideId: forgiven.ride.id, receiptNumber: 3 },
        { kind: 'refund', amount: 150, rideId: paid.ride.id, receiptNumber: 1 },
        { kind: 'payment', amount: 1000, rideId: paidLate.ride.id, receiptNumber: 2 },
      ],
    });
    const earlier = await driver.get(`/driver/earnings?week=${FIRST_WEEK}`);
    expect(earlier).toMatchObject({ week: { ...first, total: 3000 }, corrections: [] });
    expect(ids(earlier.trips)).toEqual([forgiven, paidLate, paid].map(({ ride }) => ride.id));
  });

  test('takes no charge that an admin confirms later, which is the new week’s own', async () => {
    const admin = await world.admin();
    const { rider, path, ride } = await world.rideAt('completed', { card: 'fake_capture_fails' });
    await world.advance(7 * DAY);
    await world.db.ride.update({ where: { id: ride.id }, data: { amountUndecided: 400 } });
    await admin.call('post', `/admin${path}/charge`, { amount: 400 });
    expect(await totalsOf(admin, SECOND_WEEK)).toMatchObject([{ trips: 0, unpaid: 400 }]);

    const card = await rider.post('/payment-methods', { providerToken: 'fake_ok' });
    await rider.post(`${path}/pay`, { paymentMethodId: card.id });
    expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([{ collected: 0, unpaid: 1000 }]);
    expect(await totalsOf(admin, SECOND_WEEK)).toMatchObject([{ collected: 1400, unpaid: 0 }]);
  });

  test('takes no trip that reaches the server afterwards', async () => {
    world.setTime('2026-06-14T21:40:00Z');
    const admin = await world.admin();
    const { driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    const tappedAt = world.clock.now();
    world.tick(HOUR);
    await driver.post(`${path}/complete`, { tappedAt });
    await world.ctx.background.idle();
    expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([
      { trips: 0, collected: 0, unpaid: 0 },
    ]);
    expect(await totalsOf(admin, SECOND_WEEK)).toMatchObject([{ trips: 1, collected: 1000 }]);
  });

  test('once shown, takes no entry from a server whose clock is behind', async () => {
    const admin = await world.admin();
    const { path } = await world.rideAt('completed');
    world.setTime(END_OF_FIRST_WEEK);
    const shown = await totalsOf(admin, FIRST_WEEK);
    world.tick(-MINUTE);
    await admin.post(`/admin${path}/refund`, { reason });
    expect(await totalsOf(admin, FIRST_WEEK)).toEqual(shown);
    expect(await totalsOf(admin, SECOND_WEEK)).toMatchObject([{ collected: -1000 }]);
  });
});

test.each(['UPDATE "BookEntry" SET amount = 1', 'DELETE FROM "BookEntry"', 'TRUNCATE "BookEntry"'])(
  'the database refuses %s',
  async (sql) => {
    await world.rideAt('completed');
    await expect(world.db.$executeRawUnsafe(sql)).rejects.toThrow(/cannot be changed or deleted/);
  },
);

test('a trial’s entries can be set aside, and later ones count', async () => {
  const [admin, driver] = [await world.admin(), await world.driver()];
  await world.rideAt('completed', { driver });
  await world.db.ride.updateMany({ data: { isTrial: true } });
  await setTrialAside(world.db);
  const { ride } = await world.rideAt('completed', { driver });
  expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([{ trips: 1, collected: 1000 }]);
  expect(ids((await driver.get('/driver/earnings')).trips)).toEqual([ride.id]);
});

test('a member’s number tells namesakes apart, outlasts deletion and is never used again', async () => {
  const admin = await world.admin();
  const approve = async () => {
    const member = await world.driver({ name: 'Amir', status: 'pending' });
    return (await admin.put(`/admin/drivers/${member.id}`, { status: 'approved' })).memberNumber;
  };
  expect(await approve()).toBe(1);
  const driver = await world.driver({ name: 'Amir' });
  await world.rideAt('completed', { driver });
  await world.advance(7 * DAY);
  await world.rideAt('completed', { driver, card: 'fake_capture_fails' });

  const { id } = await driver.post('/me/deletion');
  expect((await admin.get('/admin/deletions'))[0].takings).toMatchObject({
    memberNumber: 2,
    thisWeek: { start: SECOND_WEEK, collected: 0, unpaid: 1000 },
    lastWeek: { start: FIRST_WEEK, collected: 1000, unpaid: 0 },
  });
  await admin.post(`/admin/deletions/${id}/done`);
  expect(await totalsOf(admin, FIRST_WEEK)).toMatchObject([
    { memberNumber: 2, name: 'Deleted user', collected: 1000 },
    { memberNumber: 1, name: 'Amir', collected: 0 },
  ]);
  expect((await Promise.all([approve(), approve()])).sort()).toEqual([3, 4]);
});

describe('a receipt', () => {
  test('has the next number of its co-op, and a free ride has none', async () => {
    const driver = await world.driver();
    const first = await world.rideAt('completed', { driver });
    const free = await world.rideAt('accepted', { driver });
    expect((await free.rider.post(`${free.path}/cancel`)).receiptNumber).toBeNull();
    const late = await world.rideAt('accepted', { driver });
    await world.advance(3 * MINUTE);
    const withFee = await late.rider.post(`${late.path}/cancel`);
    expect([first.ride.receiptNumber, withFee.receiptNumber]).toEqual([1, 2]);
  });

  test('keeps the vehicle, the legal line and the tax of its day', async () => {
    const revise = (data) => world.db.coop.update({ where: { id: world.coop.id }, data });
    await revise({ legalLine: 'Tiny Town eG, VAT 12345', taxPercent: 8.1 });
    const { rider, driver, path, ride } = await world.rideAt('completed');
    const asIssued = {
      issuer: { name: 'Tiny Town Co-op', legalLine: 'Tiny Town eG, VAT 12345' },
      tax: { percent: 8.1, amount: 75 },
      driver: { vehicleMake: 'Volvo', plate: expect.stringMatching(/^FL/) },
    };
    expect(ride).toMatchObject(asIssued);
    await revise({ name: 'Big Town Co-op', legalLine: null, taxPercent: 20 });
    const vehicle = { vehicleMake: 'Kia', plate: 'NEW1' };
    await world.db.driverProfile.update({ where: { userId: driver.id }, data: vehicle });
    expect(await rider.get(path)).toMatchObject(asIssued);
  });
});

test('an admin finds a ride by its receipt, its member or its day', async () => {
  const admin = await world.admin();
  const zoe = await world.driver({ name: 'Zoë Lund' });
  const first = (await world.rideAt('completed', { driver: zoe })).ride.id;
  await zoe.put('/driver/online', { online: false });
  world.setTime('2026-06-10T22:05:00Z');
  const second = (await world.rideAt('completed')).ride.id;

  const found = async (query, who = admin) =>
    ids(await who.get(`/admin/rides?${encodeURI(query)}`));
  expect(await found('receipt=2')).toEqual([second]);
  expect(await found('receipt=No. 001')).toEqual([first]);
  expect(await found('member=lund ZOE')).toEqual([first]);
  expect(await found('member=2')).toEqual([second]);
  expect(await found('member=nobody')).toEqual([]);
  expect(await found('day=2026-06-10')).toEqual([first]);
  expect(await found('day=2026-06-11')).toEqual([second]);
  expect(await found('day=2026-06-11&member=1')).toEqual([]);
  expect(await found('receipt=1', await world.admin({ coop: await addNeighbour(world) }))).toEqual(
    [],
  );
  expect((await admin.refused('get', '/admin/rides?receipt=one')).field).toBe('receipt');
});

test('a route that moves money or sets fares refuses a field that it does not know', async () => {
  const admin = await world.admin();
  const { rider, driver, path, ride } = await world.rideAt('in_progress');
  const calls = [
    [rider, 'post', '/rides', { quoteId: ride.id }],
    [rider, 'post', `${path}/cancel`],
    [rider, 'post', `${path}/pay`],
    [rider, 'post', `${path}/destination`, { quoteId: ride.id }],
    [driver, 'post', `${path}/complete`],
    [rider, 'post', `${path}/end`],
    [admin, 'post', `/admin${path}/end`],
    [admin, 'post', `/admin${path}/charge`, { amount: 100 }],
    [admin, 'post', `/admin${path}/waive`],
    [admin, 'post', `/admin${path}/refund`, { reason }],
    [admin, 'post', `/admin${path}/write-off`, { reason }],
    [admin, 'put', '/admin/fares', ride.rates],
  ];
  for (const [person, method, url, body] of calls) {
    const refusal = await person.refused(method, url, { ...body, tip: 100 });
    expect({ url, ...refusal }).toMatchObject({ url, status: 400, field: 'tip' });
  }
  const { fareTable } = await admin.get(`/coops/${world.coop.id}`);
  expect((await admin.put('/admin/fares', { ...fareTable, perKm: 130 })).perKm).toBe(130);
});
