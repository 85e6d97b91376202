import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../common/rules.js';
import { ids } from './support/coops.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const reason = 'The driver took a long way round';

/** The driver is silent from acceptance on, which puts the fee before the admin. */
async function doubtfulFee(cast) {
  const made = await world.rideAt('accepted', cast);
  await world.advance(3 * MINUTE);
  return { ...made, ride: await made.rider.post(`${made.path}/cancel`) };
}

describe('an admin’s rides', () => {
  test('those marked for review come first, on every page size', async () => {
    const admin = await world.admin();
    const cast = { rider: await world.rider(), driver: await world.driver() };
    const rides = [];
    for (const make of [doubtfulFee, null, doubtfulFee, null]) {
      rides.push((await (make ? make(cast) : world.rideAt('completed', cast))).ride.id);
    }
    const declined = await world.rider({ card: 'fake_declined' });
    await expect(declined.request()).rejects.toThrow('card_declined');

    for (const limit of [1, 2, 3, 20]) {
      const seen = [];
      const next = () =>
        admin.get(`/admin/rides?limit=${limit}${seen.length ? `&before=${seen.at(-1)}` : ''}`);
      for (let page; (page = await next()).length > 0;) seen.push(...ids(page));
      expect(seen).toEqual([rides[2], rides[0], rides[3], rides[1]]);
    }
  });

  test('a review by a colleague between two pages hides no marked ride', async () => {
    const admin = await world.admin();
    const [older, newer] = [await doubtfulFee(), await doubtfulFee()];
    const [last] = await admin.get('/admin/rides?limit=1');
    await (await world.admin()).post(`/admin${newer.path}/reviewed`);
    const next = `/admin/rides?limit=1&before=${last.id}&beforeMarked=${last.needsReview}`;
    expect(ids(await admin.get(next))).toEqual([older.ride.id]);
  });

  test('a review is the admin’s alone, and closing it lets the charge stand', async () => {
    const admin = await world.admin();
    const { rider, path } = await doubtfulFee();
    expect(await admin.get(path)).toMatchObject({
      needsReview: true,
      reviewReasons: ['fee_driver_silent'],
    });
    expect(await rider.get(path)).not.toHaveProperty('reviewReasons');
    expect(await admin.post(`/admin${path}/reviewed`)).toMatchObject({
      needsReview: false,
      reviewReasons: ['fee_driver_silent'],
      paymentStatus: 'captured',
    });
  });

  test('a refund needs a reason, is made once under a double tap, and reaches the rider', async () => {
    const admin = await world.admin();
    const { rider, path } = await doubtfulFee();
    expect((await admin.refused('post', `/admin${path}/refund`, { reason: ' ' })).message).toBe(
      'Enter a reason.',
    );
    await Promise.all([1, 2].map(() => admin.post(`/admin${path}/refund`, { reason })));
    expect(await admin.get(path)).toMatchObject({
      paymentStatus: 'refunded',
      amountRefunded: 300,
      refundReason: reason,
      needsReview: false,
    });
    expect((await world.processorRecord()).slice(1)).toEqual(['capture 300', 'refund 300']);
    await rider.heard('ride', (ride) => ride.paymentStatus === 'refunded');
  });

  test('a refund forgives an unpaid fare, so that the rider can ride again', async () => {
    const { rider, path } = await world.rideAt('completed', { card: 'fake_capture_fails' });
    await (await world.admin()).post(`/admin${path}/refund`, { reason });
    expect((await rider.get('/me')).unpaidRide).toBeNull();
    expect((await rider.request()).status).toBe('requested');
  });

  test('a refund ordered while the processor is down is made when it is back', async () => {
    const admin = await world.admin();
    const { path, ride } = await world.rideAt('completed');
    world.fault = () => 'timeout';
    expect((await admin.post(`/admin${path}/refund`, { reason })).amountRefunded).toBe(0);
    world.fault = undefined;
    await world.advance(MINUTE);
    expect((await admin.get(path)).amountRefunded).toBe(ride.finalFare);
  });

  test('ending an unstarted ride is free, frees both people, and leaves nothing to refund', async () => {
    const admin = await world.admin();
    const { rider, driver, path } = await world.rideAt('arrived');
    await world.advance(10 * MINUTE);
    expect((await admin.refused('post', `/admin${path}/refund`, { reason })).code).toBe(
      'ride_active',
    );
    const ended = { status: 'cancelled', endReason: 'admin', paymentStatus: 'voided' };
    expect(await admin.post(`/admin${path}/end`)).toMatchObject(ended);
    expect(await admin.post(`/admin${path}/end`)).toMatchObject(ended);
    expect([await rider.get('/rides/active'), await driver.get('/rides/active')]).toEqual([
      null,
      null,
    ]);
    expect((await admin.refused('post', `/admin${path}/refund`, { reason })).code).toBe(
      'nothing_charged',
    );
  });

  test('a started ride is ended as of its last ping, and a finished one is not ended again', async () => {
    const admin = await world.admin();
    const { driver, path } = await world.rideAt('in_progress');
    await driver.drive();
    await world.advance(50 * MINUTE);
    expect(await admin.post(`/admin${path}/end`)).toMatchObject({
      status: 'completed',
      actualMin: 10,
      endReason: 'admin',
    });
    const finished = await world.rideAt('completed', { driver });
    expect((await admin.refused('post', `/admin${finished.path}/end`)).code).toBe('ride_ended');
  });
});

describe('ratings', () => {
  test('acceptance check 8: four stars update the driver’s average, and a second rating is refused', async () => {
    const { rider, driver, path } = await world.rideAt('completed');
    expect(await rider.post(`${path}/rating`, { stars: 4, comment: ' Calm ' })).toMatchObject({
      stars: 4,
      comment: 'Calm',
      toUserId: driver.id,
    });
    expect(await rider.refused('post', `${path}/rating`, { stars: 1 })).toMatchObject({
      status: 409,
      code: 'already_rated',
    });
    expect(await driver.get('/me')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
    expect((await rider.get(path)).myRating).toEqual({ stars: 4, comment: 'Calm' });
  });

  test('double taps from two riders at once count once each', async () => {
    const first = await world.rideAt('completed');
    const second = await world.rideAt('completed', { driver: first.driver });
    const rate = ({ rider, path }, stars) => rider.call('post', `${path}/rating`, { stars });
    const answers = await Promise.all([
      rate(first, 5),
      rate(first, 5),
      rate(second, 2),
      rate(second, 2),
    ]);
    expect(ids(answers, 'status').sort()).toEqual([200, 200, 409, 409]);
    expect(await first.driver.get('/me')).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
  });

  test('only a completed ride is rated, through its seventh day', async () => {
    const { rider, driver, path } = await world.rideAt('in_progress');
    expect((await rider.refused('post', `${path}/rating`, { stars: 5 })).code).toBe('wrong_state');
    await driver.post(`${path}/complete`);
    await world.advance(7 * DAY);
    await driver.post(`${path}/rating`, { stars: 3 });
    await world.advance(1);
    expect((await rider.refused('post', `${path}/rating`, { stars: 5 })).code).toBe(
      'rating_closed',
    );
    expect(await rider.get('/me')).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  });

  test('stars are whole, from 1 to 5, and a comment has up to 300 characters', async () => {
    const { rider, path } = await world.rideAt('completed');
    for (const body of [
      {},
      { stars: 0 },
      { stars: 6 },
      { stars: 4.5 },
      { stars: 4, comment: 'x'.repeat(301) },
    ]) {
      expect((await rider.refused('post', `${path}/rating`, body)).status).toBe(400);
    }
    await rider.post(`${path}/rating`, { stars: 4, comment: '🚕'.repeat(300) });
  });

  test('two stars or less are flagged, and only the admin learns who said what', async () => {
    const { rider, driver, path, ride } = await world.rideAt('completed', {
      name: 'Maja',
      driver: await world.driver({ name: 'Amir' }),
    });
    await rider.post(`${path}/rating`, { stars: 2, comment: 'Too fast' });
    await driver.post(`${path}/rating`, { stars: 3 });
    expect(await (await world.admin()).get('/admin/flagged-ratings')).toMatchObject([
      {
        rideId: ride.id,
        stars: 2,
        comment: 'Too fast',
        fromName: 'Maja',
        toName: 'Amir',
        fromRole: 'rider',
      },
    ]);
    const seenByDriver = JSON.stringify([
      await driver.get(path),
      await driver.get('/rides'),
      driver.received('ride'),
    ]);
    expect(seenByDriver).toContain('Maja');
    expect(seenByDriver).not.toMatch(/Too fast|@example/);
    expect(JSON.stringify(await rider.get(path))).not.toContain('@example');
  });
});
