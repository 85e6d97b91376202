import { expect, test } from 'vitest';
import { MINUTE } from '../../common/rules.js';
import { routes } from '../src/routes/index.js';
import { VEHICLE, addNeighbour, photoForm, picture, uploadPhoto } from './support/coops.js';
import { DROP, PICKUP } from './support/people.js';
import { TOWN } from './support/tinyTown.js';
import { RATES, useWorld } from './support/world.js';

const world = useWorld();

// The rider and the driver share a ride, which is the admin's co-op's. The others have no part in it.
const CALLERS = ['stranger', 'rider', 'driver', 'admin', 'passerBy', 'colleague', 'neighbourAdmin'];
const OK = 'ok';
const ANYONE = [OK, OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK, OK, OK, OK];
const DRIVERS = [401, 403, OK, 403, 403, OK, 403];
const ADMINS = [401, 403, 403, OK, 403, 403, OK];
const ITS_ADMIN = [401, 403, 403, OK, 403, 403, 404];
const ITS_RIDER = [401, OK, 404, 404, 404, 404, 404];
const ITS_DRIVER = [401, 403, OK, 403, 403, 404, 403];
const ITS_PEOPLE = [401, OK, OK, 404, 404, 404, 404];

const near = { lat: PICKUP.lat, lng: PICKUP.lng };
const drop = { ...TOWN.at(9000, 1000), label: 'Farther on' };
const card = ({ rider }) => ({ id: rider.card.id });

async function newDestination({ rider, path }) {
  return { body: { quoteId: (await rider.post(`${path}/destination/quote`, { drop })).id } };
}

async function finishedCardSetup({ rider }) {
  const setup = { status: 'failed', ref: 'setup', wayBack: {}, createdAt: world.clock.date() };
  const data = { ...setup, userId: rider.id, coopId: world.coop.id };
  return { id: (await world.db.cardSetup.create({ data })).id };
}

function afterFiveMinutes() {
  world.tick(5 * MINUTE);
  return {};
}

const undecided =
  (body) =>
  async ({ ride }) => {
    await world.db.ride.update({ where: { id: ride.id }, data: { amountUndecided: 100 } });
    return { body };
  };

async function lowRating(people) {
  people.rating ??= await people.rider.post(`${people.path}/rating`, { stars: 1 });
  return { id: people.rating.id, body: { note: 'Spoke to both' } };
}

async function code() {
  const contact = `new${world.outbox.length}@example.org`;
  await world.client().post('/auth/code', { contact });
  return { body: { contact, code: world.lastCode() } };
}

/** For each route: the answer that each caller gets, the ride's status, and the request's input. */
const ROWS = {
  'get /openapi.json': [ANYONE],
  'get /health': [ANYONE],
  'get /config': [ANYONE],
  'get /privacy': [ANYONE],
  'get /deletion': [ANYONE],
  'post /auth/code': [ANYONE, { body: { contact: 'new@example.org' } }],
  'post /auth/verify': [ANYONE, code],
  'post /auth/sign-out': [SIGNED_IN],
  'get /me': [SIGNED_IN],
  'patch /me': [SIGNED_IN, { body: { name: 'Maja' } }],
  'put /me/photo': [SIGNED_IN, async () => ({ body: photoForm(await picture().png().toBuffer()) })],
  'get /photos/:id': [
    ANYONE,
    async ({ rider }) => ({ id: (await uploadPhoto(rider)).photoUrl.split('/')[2] }),
  ],
  // Each admin is their co-op's only one.
  'post /me/deletion': [[401, OK, OK, 409, OK, OK, 409]],
  'get /places': [SIGNED_IN, { query: { q: 'station' } }],
  'get /places/at': [SIGNED_IN, { query: near }],
  'get /places/recent': [SIGNED_IN],
  'get /coverage': [SIGNED_IN, { query: near }],
  'get /tiles/:z/:x/:y': [ANYONE, { z: 8, x: 134, y: 89 }],
  'get /coops': [SIGNED_IN],
  'get /coops/:id': [SIGNED_IN, () => ({ id: world.coop.id })],
  'get /payment-methods': [SIGNED_IN],
  'post /payment-methods': [SIGNED_IN, { body: { providerToken: 'fake_ok' } }],
  'post /payment-methods/:id/default': [ITS_RIDER, card],
  'delete /payment-methods/:id': [ITS_RIDER, card],
  // The fake processor has neither a card page nor webhooks; paymentPages.test.js has one that does.
  'post /card-setups': [[401, 409, 409, 409, 409, 409, 409], { body: { returnTo: 'browser' } }],
  'post /card-setups/:id/finish': [ITS_RIDER, finishedCardSetup],
  'get /payments/return/:id': [ANYONE, card],
  'post /payments/webhook': [CALLERS.map(() => 404)],
  'post /quote': [SIGNED_IN, { body: { pickup: PICKUP, drop: DROP } }],
  'post /rides': [
    ITS_RIDER,
    async ({ rider }) => ({ body: { quoteId: (await rider.quote()).id } }),
  ],
  'get /rides': [SIGNED_IN],
  'get /rides/active': [SIGNED_IN],
  'get /rides/:id': [[401, OK, OK, OK, 404, 404, 404], {}, 'accepted'],
  'get /rides/:id/live': [ITS_PEOPLE, {}, 'accepted'],
  'post /rides/:id/arrive': [ITS_DRIVER, {}, 'accepted'],
  'delete /rides/:id/arrive': [ITS_DRIVER, {}, 'arrived'],
  'post /rides/:id/messages': [ITS_PEOPLE, { body: { text: 'Hello' } }, 'accepted'],
  'get /rides/:id/messages': [ITS_PEOPLE, {}, 'accepted'],
  'post /rides/:id/no-show': [ITS_DRIVER, afterFiveMinutes, 'arrived'],
  'post /rides/:id/search-again': [ITS_RIDER, {}, 'accepted'],
  'post /rides/:id/end': [ITS_RIDER, afterFiveMinutes, 'in_progress'],
  'post /rides/:id/problem': [ITS_PEOPLE, { body: { text: 'Too fast' } }, 'completed'],
  'post /rides/:id/start': [ITS_DRIVER, {}, 'arrived'],
  'post /rides/:id/complete': [ITS_DRIVER, {}, 'in_progress'],
  'post /rides/:id/cancel': [ITS_PEOPLE, {}, 'accepted'],
  'post /rides/:id/pay': [ITS_RIDER, {}, 'completed'],
  'post /rides/:id/rating': [ITS_PEOPLE, { body: { stars: 5 } }, 'completed'],
  'post /rides/:id/destination/quote': [ITS_RIDER, { body: { drop } }, 'in_progress'],
  'post /rides/:id/destination': [ITS_RIDER, newDestination, 'in_progress'],
  'delete /rides/:id/destination': [ITS_RIDER, {}, 'in_progress'],
  'post /rides/:id/destination/acknowledge': [ITS_DRIVER, newDestination, 'in_progress'],
  'post /driver/application': [
    [401, OK, OK, OK, OK, OK, 409],
    () => ({ body: { coopId: world.coop.id, ...VEHICLE } }),
  ],
  'put /driver/online': [DRIVERS, { body: { online: true } }],
  'put /driver/device': [DRIVERS],
  'post /driver/pings': [DRIVERS, { body: { pings: [] } }],
  'get /driver/offer': [DRIVERS],
  'get /driver/earnings': [DRIVERS],
  'get /admin/drivers': [ADMINS],
  'get /admin/drivers/:userId': [ITS_ADMIN, ({ driver }) => ({ userId: driver.id })],
  'put /admin/drivers/:userId': [
    ITS_ADMIN,
    ({ driver }) => ({ userId: driver.id, body: { status: 'suspended' } }),
  ],
  'get /admin/member-totals': [ADMINS],
  'get /admin/member-totals.csv': [ADMINS],
  'get /admin/statement.csv': [ADMINS],
  'post /admin/fares/preview': [ADMINS, { body: RATES }],
  'put /admin/fares': [ADMINS, { body: RATES }],
  'delete /admin/fares/:version': [
    ITS_ADMIN,
    ({ admin }) => admin.put('/admin/fares', { ...RATES, perKm: 150, effectiveAt: '2026-07-01' }),
  ],
  'get /admin/rides': [ADMINS],
  'post /admin/rides/:id/refund': [ITS_ADMIN, { body: { reason: 'Goodwill' } }, 'completed'],
  'post /admin/rides/:id/write-off': [
    ITS_ADMIN,
    async (cast) => {
      const { driver } = cast;
      cast.unpaid ??= await world.rideAt('completed', { driver, card: 'fake_capture_fails' });
      return { id: cast.unpaid.ride.id, body: { reason: 'Hardship' } };
    },
  ],
  'post /admin/rides/:id/end': [ITS_ADMIN, {}, 'accepted'],
  'post /admin/rides/:id/reviewed': [ITS_ADMIN, {}, 'completed'],
  'post /admin/rides/:id/charge': [ITS_ADMIN, undecided({ amount: 100 }), 'completed'],
  'post /admin/rides/:id/waive': [ITS_ADMIN, undecided({}), 'completed'],
  'get /admin/flagged-ratings': [ADMINS],
  'post /admin/flagged-ratings/:id/handled': [ITS_ADMIN, lowRating, 'completed'],
  'get /admin/deletions': [ADMINS],
  'post /admin/deletions/:id/done': [
    ITS_ADMIN,
    async () => (await world.driver({ online: false })).post('/me/deletion'),
  ],
};

async function gatherCallers(status) {
  const cast = {
    stranger: world.client(),
    rider: await world.rider(),
    driver: await world.driver(),
    admin: await world.admin(),
    passerBy: await world.person(),
    colleague: await world.driver({ online: false }),
    neighbourAdmin: await world.admin({ coop: await addNeighbour(world) }),
  };
  return status ? { ...cast, ...(await world.rideAt(status, cast)) } : cast;
}

test('every route has a row here', () => {
  const names = routes.map(({ method, path }) => `${method} ${path}`);
  expect(names.sort()).toEqual(Object.keys(ROWS).sort());
});

test.each(Object.keys(ROWS))('%s answers each caller as it should', async (name) => {
  const [answers, input = {}, status] = ROWS[name];
  const [method, pattern] = name.split(' ');
  const cast = await gatherCallers(status);
  const expected = Object.fromEntries(CALLERS.map((caller, index) => [caller, answers[index]]));
  // Those to be refused go first, while there is still something to be had.
  const inOrder = CALLERS.toSorted((a, b) => (expected[a] === OK) - (expected[b] === OK));

  const got = {};
  for (const caller of inOrder) {
    const { body, query, ...params } = typeof input === 'function' ? await input(cast) : input;
    const url = pattern.replace(/:(\w+)/g, (_, param) => params[param] ?? cast.ride.id);
    const response = await cast[caller].call(method, url, body, { params: query });
    got[caller] = response.status < 300 ? OK : response.status;
  }
  expect(got).toEqual(expected);
});
