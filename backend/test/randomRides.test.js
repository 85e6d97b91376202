import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRIVER_TAPS } from '../../common/rides.js';
import { HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { auditRides } from './support/audit.js';
import { DROP, PICKUP } from './support/people.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const CARDS = ['fake_ok', 'fake_ok', 'fake_ok', 'fake_capture_fails', 'fake_declined'];

/** Refusals are part of the game, but a fault of the server is not. */
async function attempt(person, method, url, body) {
  const answer = await person.call(method, url, body);
  expect(answer.status).toBeLessThan(500);
  return answer.body;
}

async function onActiveRide(person, act) {
  const ride = await person.get('/rides/active');
  if (ride) await act(`/rides/${ride.id}`, ride);
}

async function answerOffer(driver, accept) {
  const { offer } = await driver.pingFrom(PICKUP);
  const offerId = (offer ?? driver.received('offer').at(-1))?.id;
  if (offerId)
    expect((await driver.emit('offer:response', { offerId, accept })).code).not.toBe('server');
}

const cancel = (person) =>
  onActiveRide(person, (path) => attempt(person, 'post', `${path}/cancel`));

/** Each is `[weight, action]`. */
const ACTIONS = {
  request: [
    6,
    async ({ rider }) =>
      attempt(rider, 'post', '/rides', { quoteId: (await rider.quote(PICKUP, DROP)).id }),
  ],
  accept: [8, ({ driver }) => answerOffer(driver, true)],
  decline: [1, ({ driver }) => answerOffer(driver, false)],
  nextTap: [
    14,
    ({ driver }) =>
      onActiveRide(driver, (path, { status }) => {
        const tap = Object.keys(DRIVER_TAPS).find((name) => DRIVER_TAPS[name].from === status);
        return attempt(driver, 'post', `${path}/${tap}`);
      }),
  ],
  earlyComplete: [
    1,
    ({ driver }) => onActiveRide(driver, (path) => attempt(driver, 'post', `${path}/complete`)),
  ],
  riderCancels: [1, ({ rider }) => cancel(rider)],
  driverCancels: [1, ({ driver }) => cancel(driver)],
  goOffline: [1, ({ driver }) => attempt(driver, 'put', '/driver/online', { online: false })],
  goOnline: [3, ({ driver }) => attempt(driver, 'put', '/driver/online', { online: true })],
  pay: [
    4,
    async ({ rider }) => {
      const { unpaidRide } = await rider.get('/me');
      if (unpaidRide)
        await attempt(rider, 'post', `/rides/${unpaidRide.id}/pay`, {
          paymentMethodId: rider.spare.id,
        });
    },
  ],
  refund: [
    1,
    async ({ rider, admin }) => {
      const [ride] = await rider.get('/rides?limit=1');
      if (ride)
        await attempt(admin, 'post', `/admin/rides/${ride.id}/refund`, { reason: 'Goodwill' });
    },
  ],
};

const weighted = (pairs) =>
  fc.oneof(...pairs.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));

const round = fc.record({
  // Made at once, so that they race on PostgreSQL.
  moves: fc.array(fc.record({ act: weighted(Object.values(ACTIONS)), who: fc.nat(19) }), {
    minLength: 4,
    maxLength: 9,
  }),
  wait: weighted([
    [8, SECOND],
    [6, 6 * SECOND],
    [2, 21 * SECOND],
    [1, 130 * SECOND],
    [1, 40 * MINUTE],
  ]),
  reconnects: fc.nat(19),
});
const fault = weighted([
  [14, undefined],
  [2, 'timeout'],
  [2, 'lost_reply'],
  [1, 'decline'],
]);

test.each([1, 2, 3])(
  'random taps, cancels, expiries and processor faults break no rule (seed %i)',
  async (seed) => {
    const [riders, drivers, admin] = [[], [], await world.admin()];
    for (const card of CARDS) {
      const rider = await world.rider({ card });
      riders.push(
        Object.assign(rider, {
          spare: await rider.post('/payment-methods', { providerToken: 'fake_ok' }),
        }),
      );
    }
    for (let n = 0; n < 4; n++) drivers.push(await world.driver());
    const faults = fc.sample(fault, { seed, numRuns: 2000, unbiased: true });
    world.fault = () => faults.pop();

    for (const { moves, wait, reconnects } of fc.sample(round, {
      seed,
      numRuns: 70,
      unbiased: true,
    })) {
      await Promise.all(
        moves.map(({ act, who }) =>
          act({ admin, rider: riders[who % 5], driver: drivers[who % 4] }),
        ),
      );
      await world.advance(wait);
      await drivers[reconnects % 4].connect();
      const active = await world.db.ride.findMany({
        where: { status: { in: ['accepted', 'arrived', 'in_progress'] } },
      });
      expect(new Set(active.map(({ driverId }) => driverId)).size).toBe(active.length);
    }

    world.fault = undefined;
    await world.advance(3 * HOUR);
    expect(await auditRides(world.db)).toEqual([]);
    expect(await world.db.ride.count({ where: { status: 'completed' } })).toBeGreaterThan(3);
    expect(await world.db.offer.count({ where: { response: 'pending' } })).toBe(0);
    expect(world.logs.filter((line) => !line.includes('"task":"payment"'))).toEqual([]);
  },
);
