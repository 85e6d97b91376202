import { afterEach, expect, test, vi } from 'vitest';
import { HOUR, SECOND } from '../../common/rules.js';
import { requestRide } from '../src/services/rides/request.js';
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

test('a hold granted just after the search ran out is voided, even if the first void fails', async () => {
  const rider = await world.rider();
  world.fault = () => 'timeout';
  await rider.request();
  world.fault = (method) => method === 'void' && 'timeout';
  during('authorize', () => world.tick(6 * SECOND));
  await world.advance(175 * SECOND);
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

test('an admin can end a trip that the meter cannot measure', async () => {
  const [admin, { driver, path }] = [await world.admin(), await world.rideAt('in_progress')];
  await driver.drive();
  vi.spyOn(world.ctx.coops, 'mapOf').mockRejectedValue(new Error('The map is unreadable.'));
  expect(await admin.post(`/admin${path}/end`)).toMatchObject({
    status: 'completed',
    distanceSource: 'quoted',
  });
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
});
