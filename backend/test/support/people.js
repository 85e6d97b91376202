import { TRIP_PING_MS } from '../../../common/rules.js';
import { numberMember } from '../../src/services/members/numbers.js';
import { createClient } from './client.js';
import { TOWN } from './tinyTown.js';

/** 5 km apart, on one straight street. */
export const PICKUP = { ...TOWN.at(1000, 1000), label: 'Central Station' };
export const DROP = { ...TOWN.at(6000, 1000), label: 'General Hospital' };

const RIDE_ENDINGS = /\/(complete|cancel|no-show|end)$/;

/** The people of a test world and their usual doings, all through the public API. */
export function peopleOf(world) {
  let count = 0;

  function client(token) {
    const made = createClient(() => world.server.url, token, world.connection);
    world.clients.push(made);
    return world.ctx ? awaitingSettlement(made) : made;
  }

  /** Ending a ride does not wait for the processor, but `post` does. Use `call` to see the former. */
  function awaitingSettlement(made) {
    const { post } = made;
    made.post = async (url, data) => {
      const answer = await post(url, data);
      if (!answer?.endedAt || !RIDE_ENDINGS.test(url)) return answer;
      await world.ctx.background.idle();
      return made.get(`/rides/${answer.id}`);
    };
    return made;
  }

  const lastCode = () => /\d{6}/.exec(world.outbox.at(-1).text)[0];

  async function signIn(contact = `person${++count}@example.org`) {
    const stranger = client();
    const { contact: sentTo } = await stranger.post('/auth/code', { contact });
    const [code] = /\d{6}/.exec(world.outbox.findLast(({ to }) => to === sentTo).text);
    const { token, user } = await stranger.post('/auth/verify', { contact, code });
    return Object.assign(client(token), { id: user.id, contact });
  }

  async function person({ name = `Person ${count + 1}`, contact } = {}) {
    const made = await signIn(contact);
    await made.patch('/me', { name });
    await made.connect();
    return made;
  }

  async function rider({ card = 'fake_ok', ...details } = {}) {
    const made = await person(details);
    if (card) made.card = await made.post('/payment-methods', { providerToken: card });
    made.quote = (pickup = PICKUP, drop = DROP) => made.post('/quote', { pickup, drop });
    made.request = async (...trip) =>
      made.post('/rides', { quoteId: (await made.quote(...trip)).id });
    return made;
  }

  /** An approved member, online at `at`, unless told otherwise. */
  async function driver({
    at = PICKUP,
    coop = world.coop,
    status = 'approved',
    online = status === 'approved',
    ...details
  } = {}) {
    const made = await person(details);
    const vehicle = {
      vehicleMake: 'Volvo',
      vehicleModel: 'V60',
      plate: `FL${1000 + count}`,
      seats: 4,
    };
    await world.db.user.update({
      where: { id: made.id },
      data: {
        role: 'driver',
        coopId: coop.id,
        driver: { create: { coopId: coop.id, status, ...vehicle } },
      },
    });
    if (status === 'approved') await numberMember(world.db, coop.id, made.id);
    made.fix = ({ lat, lng }, ts = world.clock.now()) => ({ lat, lng, heading: 90, ts });
    made.pingFrom = (point) => made.post('/driver/pings', { pings: [made.fix(point)] });
    made.answer = async (accept) =>
      made.emit('offer:response', { offerId: (await made.get('/driver/offer')).id, accept });
    /** Drives east or west along the pickup's street at an even speed, moving the clock. */
    made.drive = async ({ fromMetres = 1000, toMetres = 6000, minutes = 10, send = true } = {}) => {
      const steps = (minutes * 60_000) / TRIP_PING_MS;
      const pings = Array.from({ length: steps + 1 }, (_, step) =>
        made.fix(
          TOWN.at(fromMetres + ((toMetres - fromMetres) * step) / steps, 1000),
          world.clock.now() + step * TRIP_PING_MS,
        ),
      );
      world.tick(minutes * 60_000);
      if (send) await made.post('/driver/pings', { pings });
      return pings;
    };
    if (online) {
      await made.put('/driver/online', { online: true });
      await made.pingFrom(at);
    }
    return made;
  }

  async function admin({ coop = world.coop, ...details } = {}) {
    const made = await person(details);
    await world.db.user.update({
      where: { id: made.id },
      data: { role: 'admin', coopId: coop.id },
    });
    return made;
  }

  /** Takes a new ride as far as `status`. Returns `{ rider, driver, ride, path }`. */
  async function rideAt(status, cast = {}) {
    const people = {
      rider: cast.rider ?? (await rider(cast)),
      driver: cast.driver ?? (await driver()),
    };
    if (cast.driver) await people.driver.pingFrom(PICKUP);
    const path = `/rides/${(await people.rider.request()).id}`;
    const steps = {
      requested: () => {},
      accepted: () => people.driver.answer(true),
      arrived: () => people.driver.post(`${path}/arrive`),
      in_progress: () => people.driver.post(`${path}/start`),
      completed: () => people.driver.drive().then(() => people.driver.post(`${path}/complete`)),
    };
    for (const [reached, step] of Object.entries(steps)) {
      await step();
      if (reached === status) break;
    }
    return { ...people, path, ride: await people.rider.get(path) };
  }

  /** What the fake processor did, oldest first, as "capture 1000" or "charge 200 declined". */
  async function processorRecord() {
    const entries = await world.db.fakeProcessorEntry.findMany({
      where: { kind: { not: 'card' } },
      orderBy: { key: 'asc' },
    });
    return entries.map(
      ({ kind, amount, declineCode }) => `${kind} ${amount}${declineCode ? ' declined' : ''}`,
    );
  }

  return { client, lastCode, signIn, person, rider, driver, admin, rideAt, processorRecord };
}
