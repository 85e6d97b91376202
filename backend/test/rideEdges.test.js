import { describe, expect, test } from 'vitest';
import { EVENT } from '../../common/events.js';
import { MINUTE, SECOND } from '../../common/rules.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const offerOf = (driver) => driver.get('/driver/offer');
const eastTo = (metres) => ({ ...TOWN.at(metres, 1000), label: `${metres} m east` });
const storedRide = ({ id }) => world.db.ride.findUnique({ where: { id } });

describe('dispatch', () => {
  test('a member who is taking a ride is offered none', async () => {
    const member = await world.driver();
    await member.post('/payment-methods', { providerToken: 'fake_ok' });
    const { id: quoteId } = await member.post('/quote', { pickup: PICKUP, drop: DROP });
    await member.post('/rides', { quoteId });
    await (await world.rider()).request();
    expect(await offerOf(member)).toBeNull();
  });

  test('a re-dispatch has five offers and three minutes of its own', async () => {
    const { driver, rider, path } = await world.rideAt('accepted');
    await world.advance(5 * MINUTE);
    const others = [];
    for (let i = 1; i <= 5; i++) others.push(await world.driver({ at: eastTo(1000 + 250 * i) }));
    await driver.post(`${path}/cancel`);
    for (const other of others.slice(0, 4)) await other.answer(false);
    await others[4].answer(true);
    expect((await rider.get(path)).driverId).toBe(others[4].id);
  });

  test('nobody is asked until the hold is in place', async () => {
    const [rider, driver] = [await world.rider(), await world.driver()];
    const { id } = await rider.quote();
    world.fault = () => 'timeout';
    const ride = await rider.post('/rides', { quoteId: id });
    await world.db.deadline.updateMany({ data: { dueAt: world.clock.date() } });
    await world.advance(0);
    expect(await offerOf(driver)).toBeNull();
    world.fault = undefined;
    await world.advance(10 * SECOND);
    expect((await offerOf(driver)).rideId).toBe(ride.id);
  });
});

test('the position of an offline or unapproved driver is not kept', async () => {
  for (const details of [{ online: false }, { status: 'pending' }]) {
    const driver = await world.driver(details);
    await driver.pingFrom(PICKUP);
    await driver.emit(EVENT.ping, driver.fix(DROP));
  }
  expect(await world.db.driverProfile.count({ where: { lastLat: { not: null } } })).toBe(0);
});

describe('the processor', () => {
  async function withProcessor(methods, work) {
    const { processor } = world.ctx;
    world.ctx.processor = { ...processor, ...methods };
    await work().finally(() => (world.ctx.processor = processor));
  }

  test('an answer that makes no sense is no decline, and is asked again', async () => {
    const { driver, rider, path } = await world.rideAt('in_progress');
    await driver.drive();
    await withProcessor({ capture: async () => ({ error: 'busy' }) }, () =>
      driver.post(`${path}/complete`),
    );
    expect((await rider.get(path)).paymentStatus).toBe('authorized');
    await world.advance(MINUTE);
    expect((await rider.get(path)).paymentStatus).toBe('captured');
  });

  test('a lost answer is looked up, so a processor that forgets keys takes nothing twice', async () => {
    const { driver, rider, path } = await world.rideAt('in_progress');
    await driver.drive();
    world.fault = () => 'lost_reply';
    await driver.post(`${path}/complete`);
    world.fault = undefined;
    const resent = [];
    await withProcessor({ capture: async (call) => resent.push(call) }, () =>
      world.advance(MINUTE),
    );
    expect(resent).toEqual([]);
    expect((await rider.get(path)).paymentStatus).toBe('captured');
  });
});

test.each([
  [5 * MINUTE - SECOND, []],
  [5 * MINUTE, ['fee_driver_late']],
])('a fee while the driver is %i ms late is marked %j', async (lateness, reasons) => {
  const { driver, rider, ride, path } = await world.rideAt('accepted');
  world.tick((await storedRide(ride)).pickupDueAt - world.clock.now() + lateness);
  await driver.pingFrom(PICKUP);
  await rider.post(`${path}/cancel`);
  expect((await storedRide(ride)).reviewReasons).toEqual(reasons);
});

test('acknowledging a destination that the rider has since replaced binds nothing', async () => {
  const { driver, rider, path } = await world.rideAt('in_progress');
  const quoteIds = [];
  for (const drop of [eastTo(8000), eastTo(9000)]) {
    const { id: quoteId } = await rider.post(`${path}/destination/quote`, { drop });
    await rider.post(`${path}/destination`, { quoteId });
    quoteIds.push(quoteId);
  }
  const ride = await driver.post(`${path}/destination/acknowledge`, { quoteId: quoteIds[0] });
  expect(ride).toMatchObject({
    destinationChanged: false,
    pendingDestination: { quoteId: quoteIds[1] },
  });
});
