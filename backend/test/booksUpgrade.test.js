import { expect, test } from 'vitest';
import { useWorld } from './support/world.js';
import { record, restoreReleasedData } from './upgrade/fixture.js';

// upgrade.test.js shows that each past week keeps its totals. This is what the books add.

const world = useWorld({ stored: { now: Date.parse(record.now), restore: restoreReleasedData } });
const as = (name) => world.client(record.people[name].token);
const rideNamed = (name) => as('karin').get(`/rides/${record.rides[name]}`);

test('stored members and rides are numbered in order, within their own co-op', async () => {
  const numberOf = async (name) => (await as(name).get('/driver/earnings')).memberNumber;
  const numbers = await Promise.all(['amir', 'bo', 'sam', 'eli', 'cleo'].map(numberOf));
  expect(numbers).toEqual([1, 2, 3, 1, null]);
  const rides = await Promise.all(['paid', 'refunded', 'cancelledFree'].map(rideNamed));
  expect(rides.map(({ receiptNumber }) => receiptNumber)).toEqual([1, 2, null]);
});

test('a stored debt that was forgiven is a write-off, with its reason', async () => {
  const ride = await rideNamed('forgiven');
  expect(ride).toMatchObject({
    amountRefunded: 0,
    amountWrittenOff: ride.amountDue,
    adjustments: [{ kind: 'write_off', reason: 'Hardship' }],
  });
});

test('a stored ride has its vehicle only if the member’s record vouches for it', async () => {
  expect((await rideNamed('paid')).driver.plate).toMatch(/^FL/);
  expect((await rideNamed('ofSuspendedMember')).driver.plate).toBeUndefined();
});

test('a refund of a stored ride leaves its week as it was', async () => {
  const firstWeek = () => as('karin').get('/admin/member-totals?week=2026-06-01');
  const before = await firstWeek();
  await as('karin').post(`/admin/rides/${record.rides.paid}/refund`, {
    reason: 'Late',
    amount: 150,
  });
  expect((await rideNamed('paid')).amountRefunded).toBe(150);
  expect(await firstWeek()).toEqual(before);
});
