import { afterEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../common/rules.js';
import { createDeadlinePoll } from '../src/services/flows/deadlines.js';
import { changeRide } from '../src/services/flows/changeRide.js';
import { searchGoesOn } from '../src/services/flows/ride.js';
import { requestRide } from '../src/services/flows/rideActions/request.js';
import { auditRides } from './support/audit.js';
import { addNeighbour, ids } from './support/coops.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { useWorld } from './support/world.js';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

/** Has `meanwhile` happen while the processor works on its next such call. */
function during(method, meanwhile) {
  const real = world.ctx.processor[method];
  vi.spyOn(world.ctx.processor, method).mockImplementationOnce(async (call) => {
    await meanwhile(call);
    return real(call);
  });
}

test('a hold granted just after the request ran out is voided, even if the first void fails', async () => {
  const rider = await world.rider();
  world.fault = () => 'timeout';
  await rider.request();
  world.fault = (method) => method === 'void' && 'timeout';
  during('authorize', async ({ rideId }) => {
    world.tick(6 * SECOND);
    await changeRide(world.ctx, rideId, searchGoesOn);
  });
  await world.advance(25 * SECOND);
  expect(await rider.get('/rides/active')).toBeNull();
  world.fault = undefined;
  await world.advance(HOUR);
  expect(await auditRides(world.db)).toEqual([]);
});

test('a card that is being removed backs no ride, and one that could not be removed still does', async () => {
  const rider = await world.rider();
  const order = { quoteId: (await rider.quote()).id };
  let answer;
  during('removeCard', async () => (answer = await rider.call('post', '/rides', order)));
  world.fault = (method) => method === 'removeCard' && 'timeout';
  expect((await rider.refused('delete', `/payment-methods/${rider.card.id}`)).code).toBe(
    'processor_down',
  );
  expect(answer.body.code).toBe('no_card');
  expect((await rider.post('/rides', order)).paymentStatus).toBe('authorized');
});

test('a member who requests and accepts at once gets one ride', async () => {
  const member = await world.driver();
  await member.post('/payment-methods', { providerToken: 'fake_ok' });
  const { id: quoteId } = await member.post('/quote', { pickup: PICKUP, drop: DROP });
  await (await world.rider()).request();
  const { id: offerId } = await member.heard('offer');
  const [requested, accepted] = await Promise.all([
    member.call('post', '/rides', { quoteId }),
    member.emit('offer:response', { offerId, accept: true }),
  ]);
  expect([requested.status === 200, accepted.ok].sort()).toEqual([false, true]);
});

test('a request let in just before a deletion makes no ride', async () => {
  const rider = await world.rider();
  const { id: quoteId } = await rider.quote();
  await rider.post('/me/deletion');
  await expect(requestRide(world.ctx, rider.id, { quoteId })).rejects.toMatchObject({
    code: 'signed_out',
  });
});

test('a declined refund is said to be so, marks the ride, and can be ordered again', async () => {
  const [admin, { path }] = [await world.admin(), await world.rideAt('completed')];
  const refund = [`/admin${path}/refund`, { reason: 'Goodwill' }];
  world.fault = (method) => method === 'refund' && 'decline';
  expect((await admin.refused('post', ...refund)).code).toBe('refund_declined');
  expect(await admin.get(path)).toMatchObject({ needsReview: true, paymentStatus: 'captured' });
  world.fault = undefined;
  expect(await admin.post(...refund)).toMatchObject({ needsReview: false, amountRefunded: 1000 });
});

test.each(['driver', 'admin'])(
  'the %s can end a trip that the meter cannot measure',
  async (who) => {
    const [admin, { driver, path }] = [await world.admin(), await world.rideAt('in_progress')];
    await driver.drive();
    vi.spyOn(world.ctx.coops, 'mapOf').mockRejectedValue(new Error('The map is unreadable.'));
    const ending =
      who === 'admin' ? admin.post(`/admin${path}/end`) : driver.post(`${path}/complete`);
    expect(await ending).toMatchObject({ status: 'completed', distanceSource: 'quoted' });
  },
);

test.each([null, 51])('a decline whose code is %s is a decline', async (code) => {
  const { driver, path } = await world.rideAt('in_progress');
  vi.spyOn(world.ctx.processor, 'capture').mockResolvedValue({ ok: false, code });
  await driver.drive();
  expect((await driver.post(`${path}/complete`)).paymentStatus).toBe('failed');
});

test('a card that the processor knows again is saved once', async () => {
  const rider = await world.rider({ card: null });
  const saved = { ok: true, token: 'same', brand: 'Visa', last4: '4242' };
  vi.spyOn(world.ctx.processor, 'saveCard').mockResolvedValue(saved);
  const add = () => rider.post('/payment-methods', { providerToken: 'from-the-sheet' });
  const [card] = await Promise.all([add(), add()]);
  expect(await rider.get('/payment-methods')).toEqual([card]);
});

test('a queued Start that loses a race with the rider’s cancel marks the ride', async () => {
  const [admin, { rider, driver, path }] = [await world.admin(), await world.rideAt('arrived')];
  const tappedAt = world.clock.now();
  world.tick(3 * MINUTE);
  const findRide = world.db.ride.findUnique;
  vi.spyOn(world.db.ride, 'findUnique').mockImplementationOnce(async (query) => {
    const seen = await findRide(query);
    await rider.post(`${path}/cancel`);
    return seen;
  });
  expect((await driver.post(`${path}/start`, { tappedAt })).status).toBe('cancelled');
  expect((await admin.get(path)).reviewReasons).toContain('start_before_cancel');
});

test('after hours without a server, phones get time to report before a ride is given up', async () => {
  const [heard, lost] = [await world.rideAt('in_progress'), await world.rideAt('accepted')];
  const pings = await heard.driver.drive({ send: false });
  const tappedAt = world.clock.now();
  world.tick(3 * HOUR);
  await world.restart();
  await world.advance(MINUTE);
  await heard.driver.post('/driver/pings', { pings });
  expect(await heard.driver.post(`${heard.path}/complete`, { tappedAt })).toMatchObject({
    actualKm: 5,
    endReason: null,
  });
  await world.advance(4 * MINUTE);
  expect((await lost.rider.get(lost.path)).cancelledBy).toBe('system');
});

test('they get the same time after hours without a database', async () => {
  const { rider, path } = await world.rideAt('accepted');
  const poll = createDeadlinePoll(world.ctx);
  vi.spyOn(world.db, '$queryRaw').mockRejectedValueOnce(new Error('no database'));
  await expect(poll()).rejects.toThrow('no database');
  world.tick(3 * HOUR);
  await poll();
  await world.advance(4 * MINUTE);
  expect((await rider.get(path)).status).toBe('accepted');
  await poll();
  await world.advance(MINUTE);
  expect((await rider.get(path)).cancelledBy).toBe('system');
});

test('restarts do not put off the clearing of expired codes', async () => {
  await world.client().post('/auth/code', { contact: 'maja@example.org' });
  for (let restarts = 0; restarts < 2; restarts++) {
    await world.restart();
    await world.advance(6 * MINUTE);
  }
  expect(await world.db.signInCode.count()).toBe(0);
});

test('a map that cannot be opened takes no other co-op’s search with it', async () => {
  const rider = await world.rider();
  await world.addCoop({ name: 'Lost', mapId: 'gone', areaPolygon: TOWN.area(0, 5000, 900, 6000) });
  expect((await rider.get('/places?q=town hall'))[0].label).toBe('Town Hall');
});

test('the processor is told whose account a card was saved through', async () => {
  const [east, rider] = [await addNeighbour(world), await world.rider()];
  const seen = vi.fn();
  during('authorize', seen);
  await rider.request(
    ...[16_000, 18_000].map((metres) => ({ ...TOWN.at(metres, 1000), label: 'East' })),
  );
  expect(seen.mock.calls).toMatchObject([[{ coopId: east.id, cardCoopId: world.coop.id }]]);
  expect(ids(await rider.get(`/coops?limit=1&before=${world.coop.id}`))).toEqual([east.id]);
  expect((await rider.refused('get', `/coops?before=${rider.id}`)).code).toBe('not_found');
});
