import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../common/rules.js';
import { auditRides } from './support/audit.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const eastTo = (metres) => ({ ...TOWN.at(metres, 1000), label: `${metres} m east` });

async function driveTo(driver, toMetres, minutes) {
  const fromMetres = driver.metres ?? 1000;
  driver.metres = toMetres;
  return driver.drive({ fromMetres, toMetres, minutes });
}

/** Each plays one way in which a started trip goes wrong, up to the driver's Complete. */
const MISHAPS = {
  none: ({ driver }) => driveTo(driver, 6000, 8),
  earlyComplete: ({ driver }) => driveTo(driver, 2500, 2),
  async forgottenComplete({ driver }) {
    await driveTo(driver, 6000, 6);
    await driveTo(driver, 6000, 1);
    await driveTo(driver, 14_000, 8);
  },
  async changedDestination({ rider, driver, seen, path }, late) {
    const quote = await rider.post(`${path}/destination/quote`, { drop: eastTo(9000) });
    await rider.post(`${path}/destination`, { quoteId: quote.id });
    if (late) await driveTo(driver, 6000, 3);
    const answer = await driver.post(`${path}/destination/acknowledge`, { quoteId: quote.id });
    expect(answer.destinationChanged).toBe(!late);
    if (!late) seen.highest = Math.floor(quote.fare * 1.2);
    await driveTo(driver, 12_000, 30);
  },
  async deadPhone({ rider, driver, path }, long) {
    await driveTo(driver, 3000, 4);
    await world.advance(long ? 3 * HOUR : 6 * MINUTE);
    await rider.post(`${path}/end`);
  },
};

/** Each plays a ride from its acceptance on. `coin` varies it. */
const STORIES = {
  ...Object.fromEntries(
    Object.entries(MISHAPS).map(([name, mishap]) => [
      name,
      async (trip, coin) => {
        const { driver, seen, path } = trip;
        for (const tap of ['arrive', 'start']) await driver.post(`${path}/${tap}`);
        seen.driven = true;
        await mishap(trip, coin);
        await driver.post(`${path}/complete`);
      },
    ]),
  ),
  async farTaps({ rider, driver, path }, riderGivesUp) {
    await driveTo(driver, 4000, 3);
    await driver.post(`${path}/arrive`);
    if (riderGivesUp) await rider.post(`${path}/cancel`);
    else for (const tap of ['start', 'complete']) await driver.post(`${path}/${tap}`);
    expect((await rider.get(path)).review.status).toBe('open');
  },
  async noShow({ rider, driver, path }, answers) {
    await driver.post(`${path}/arrive`);
    await world.advance(5 * MINUTE);
    await driver.post(`${path}/no-show`);
    if (answers) await rider.post(`${path}/search-again`);
    await world.advance(3 * MINUTE);
    expect((await rider.get(path)).amountDue).toBe(0);
  },
  async lateTaps({ rider, driver, seen, path }, completes) {
    const startedAt = world.clock.now();
    const pings = await driver.drive({ minutes: 6, send: false });
    await rider.post(`${path}/cancel`);
    const completedAt = world.clock.now();
    await world.advance(20 * MINUTE);
    for (const tap of ['arrive', 'start'])
      await driver.post(`${path}/${tap}`, { tappedAt: startedAt });
    await driver.post('/driver/pings', { pings });
    if (completes) await driver.post(`${path}/complete`, { tappedAt: completedAt });
    seen.driven = true;
  },
};

const plays = fc.shuffledSubarray(
  Object.keys(STORIES).flatMap((name) => [true, false].map((coin) => ({ name, coin }))),
  { minLength: 12 },
);
const decision = fc.constantFrom('charge', 'waive', 'ignore');
const fault = fc.constantFrom(...Array(8).fill(undefined), 'timeout', 'lost_reply');

async function decide(admin, { path, seen }, choice) {
  const { amountUndecided: amount } = await admin.get(path);
  if (amount === 0 || choice === 'ignore') return;
  await admin.post(`/admin${path}/${choice}`, choice === 'charge' ? { amount } : {});
  seen.confirmed = choice === 'charge' ? amount : 0;
}

test.each([1, 2])(
  'nobody pays above their range unless an admin decides, and no trip is lost (seed %i)',
  async (seed) => {
    const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });
    const [decisions, faults] = [sample(decision, 50), sample(fault, 500)];
    const [rider, driver, admin] = [await world.rider(), await world.driver(), await world.admin()];
    const trips = [];
    for (const { name, coin } of sample(plays, 1)[0]) {
      const trip = await world.rideAt('accepted', { rider, driver });
      trip.seen = { name, highest: trip.ride.fareRange.max, confirmed: 0 };
      driver.metres = 1000;
      world.fault = () => faults.pop();
      await STORIES[name](trip, coin);
      world.fault = undefined;
      await world.advance(3 * HOUR);
      trip.seen.wasPutToAdmin = (await admin.get(trip.path)).needsReview;
      await decide(admin, trip, decisions.pop());
      trips.push(trip);
    }

    await world.advance(15 * DAY);
    for (const { path, seen } of trips) {
      const ride = await rider.get(path);
      expect(ride.amountCollected, seen.name).toBeLessThanOrEqual(seen.highest + seen.confirmed);
      expect(ride.amountUndecided, seen.name).toBe(0);
      const isPaidAsTrip =
        ride.status === 'completed' && ride.amountCollected >= ride.fareRange.min;
      if (seen.driven) expect(isPaidAsTrip || seen.wasPutToAdmin, seen.name).toBe(true);
    }
    expect(await auditRides(world.db)).toEqual([]);
    expect(world.logs.filter((line) => !line.includes('"task":"payment"'))).toEqual([]);
  },
);
