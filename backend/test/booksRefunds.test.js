import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../common/rules.js';
import { auditRides } from './support/audit.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const reason = 'Detour';

const refunds = async () => (await world.processorRecord()).filter((line) => /^refund/.test(line));

/** A completed ride, which costs 1000 unless it is slow, and its co-op's admin. */
async function endedRide({ minutes, ...cast } = {}) {
  const admin = await world.admin({ name: 'Karin' });
  const trip = await world.rideAt('in_progress', cast);
  await trip.driver.drive({ minutes });
  await trip.driver.post(`${trip.path}/complete`);
  await world.ctx.background.idle();
  const url = (action) => `/admin${trip.path}/${action}`;
  return {
    ...trip,
    admin,
    url,
    refund: (body) => admin.post(url('refund'), { reason, ...body }),
    refused: (body) => admin.refused('post', url('refund'), { reason, ...body }),
  };
}

describe('a part refund', () => {
  test('is made several times, but never beyond what was paid', async () => {
    const { refund, refused } = await endedRide();
    expect(await refund({ amount: 150 })).toMatchObject({
      paymentStatus: 'captured',
      amountRefunded: 150,
      amountRefundable: 850,
      adjustments: [{ kind: 'refund', amount: 150, reason, byName: 'Karin' }],
    });
    await refund({ amount: 250 });
    expect(await refused({ amount: 601 })).toMatchObject({
      code: 'over_payment',
      message: 'At most CHF\u00a06.00 can be refunded.',
    });
    expect(await refund()).toMatchObject({ paymentStatus: 'refunded', amountRefunded: 1000 });
    expect((await refused({ amount: 1 })).code).toBe('over_payment');
    expect(await refunds()).toEqual(['refund 150', 'refund 250', 'refund 600']);
    expect(await auditRides(world.db)).toEqual([]);
  });

  test('is made once under a double tap, and again when it is meant again', async () => {
    const { refund } = await endedRide();
    await Promise.all([1, 2, 3].map(() => refund({ amount: 150 })));
    expect((await refund({ amount: 150 })).amountRefunded).toBe(150);
    await world.advance(MINUTE);
    expect((await refund({ amount: 150 })).amountRefunded).toBe(300);
  });

  test('with a key is made once however late the repeat, and another key makes another', async () => {
    const { refund, refused } = await endedRide();
    await refund({ amount: 150, key: 'a' });
    await refund({ amount: 150, key: 'b' });
    await world.advance(10 * MINUTE);
    expect((await refund({ amount: 150, key: 'a' })).amountRefunded).toBe(300);
    expect((await refused({ amount: 200, key: 'a' })).code).toBe('already_refunded');
  });

  test('that waits for the processor is not ordered twice, and counts against the rest', async () => {
    const { refund, refused } = await endedRide();
    world.fault = () => 'timeout';
    await refund({ amount: 600 });
    await world.advance(5 * MINUTE);
    await refund({ amount: 600 });
    expect((await refused({ amount: 500 })).message).toContain('4.00');
    world.fault = undefined;
    await world.advance(10 * MINUTE);
    expect(await refunds()).toEqual(['refund 600']);
  });

  test('that was declined lapses, and can be ordered again at once', async () => {
    const { refund, refused } = await endedRide();
    world.fault = (method) => method === 'refund' && 'decline';
    expect((await refused({ amount: 150 })).code).toBe('refund_declined');
    world.fault = undefined;
    await refund({ amount: 150 });
    expect(await refund({ amount: 150 })).toMatchObject({
      amountRefunded: 150,
      adjustments: [{ isDeclined: true }, { isDeclined: false }],
    });
  });

  test('spans the two payments of a fare above the hold', async () => {
    const { refund, ride } = await endedRide({ minutes: 40 });
    const amount = ride.quotedFare + 100;
    expect((await refund({ amount })).amountRefunded).toBe(amount);
    expect(await refunds()).toEqual([`refund ${ride.quotedFare}`, 'refund 100']);
  });

  test('takes only a whole amount above zero, under its own name', async () => {
    const { refused } = await endedRide();
    for (const amount of [0, -150, 1.5, '150', null, 2 ** 31]) {
      expect(await refused({ amount })).toMatchObject({ status: 400, field: 'amount' });
    }
    expect((await refused({ ammount: 150 })).message).toContain('ammount');
    expect(await refunds()).toEqual([]);
  });
});

describe('a write-off', () => {
  test.each(['write-off', 'refund'])('by %s frees the rider, and is no refund', async (action) => {
    const { admin, rider, url } = await endedRide({ card: 'fake_capture_fails' });
    await admin.post(url(action), { reason });
    expect(await admin.post(url(action), { reason })).toMatchObject({
      paymentStatus: 'voided',
      amountOwed: 0,
      amountRefunded: 0,
      amountWrittenOff: 1000,
      adjustments: [{ kind: 'write_off', amount: 1000 }],
    });
    expect((await rider.get('/me')).unpaidRide).toBeNull();
    expect((await admin.get('/admin/member-totals')).members).toMatchObject([
      { collected: 0, unpaid: 0, refunded: 0, writtenOff: 1000 },
    ]);
  });

  test('leaves what was paid, and is refused when nothing is owed', async () => {
    world.fault = (method) => method === 'charge' && 'decline';
    const { admin, url, ride } = await endedRide({ minutes: 40 });
    expect(await admin.post(url('write-off'), { reason })).toMatchObject({
      paymentStatus: 'captured',
      amountCollected: ride.quotedFare,
      amountWrittenOff: ride.fareRange.max - ride.quotedFare,
    });
    const paid = await endedRide();
    expect((await admin.refused('post', paid.url('write-off'), { reason })).code).toBe(
      'nothing_owed',
    );
  });

  test('that a payment under way overtakes is undone, and the payment goes back', async () => {
    world.fault = (method) => method === 'capture' && 'lost_reply';
    const { admin, path, url } = await endedRide();
    world.fault = () => 'timeout';
    await admin.post(url('write-off'), { reason });
    world.fault = undefined;
    await world.advance(10 * MINUTE);
    expect(await admin.get(path)).toMatchObject({
      paymentStatus: 'refunded',
      amountRefunded: 1000,
      amountWrittenOff: 0,
    });
    expect(await auditRides(world.db)).toEqual([]);
  });
});

test('the rider hears of card activity that changes no amount', async () => {
  world.fault = (method) => method === 'void' && 'timeout';
  const { rider, path } = await endedRide({ card: 'fake_capture_fails' });
  const last = ({ charges }) => `${charges.at(-1).kind} ${charges.at(-1).status}`;
  const waiting = await rider.get(path);
  expect(last(waiting)).toBe('void pending');
  world.fault = undefined;
  await world.advance(MINUTE);
  const heard = await rider.heard('ride', (ride) => last(ride) === 'void succeeded');
  expect(heard.version).toBeGreaterThan(waiting.version);
});
