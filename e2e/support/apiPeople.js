import { createApiClient, untilConnected } from '../../backend/src/apiClient.js';
import { DEMO_ACCOUNTS } from '../../backend/src/seeds/people.js';
import { openSession } from '../../backend/src/services/accounts/sessions.js';
import { EVENT } from '../../common/events.js';
import { decodeLine, pointAt } from '../../common/routeLine.js';
import { MINUTE, TRIP_PING_MS } from '../../common/rules.js';
import { DROP, expect, PICKUP } from './town.js';

// Those whose screen a test does not look at use the API, which spares the machine a browser.

async function clientOf(town, role) {
  const { contact: email } = DEMO_ACCOUNTS.find((account) => account.role === role);
  const { id } = await town.db.user.findUniqueOrThrow({ where: { email } });
  return createApiClient(() => town.url, await openSession(town.ctx, id));
}

export async function apiUser(town, role) {
  const api = await clientOf(town, role);
  const socket = await untilConnected(api.openSocket());
  town.atEnd(() => socket.close());
  return { ...api, socket };
}

export async function giveRiderCard(town, providerToken = 'fake_ok') {
  await (await clientOf(town, 'rider')).post('/payment-methods', { providerToken });
}

export async function apiRider(town, providerToken) {
  await giveRiderCard(town, providerToken);
  const rider = await apiUser(town, 'rider');
  return {
    ...rider,
    async request() {
      const quote = await rider.post('/quote', { pickup: PICKUP, drop: DROP });
      return rider.post('/rides', { quoteId: quote.id });
    },
  };
}

export async function apiDriver(town) {
  const driver = await apiUser(town, 'driver');
  const { clock } = town.ctx;
  const report = (pings) => driver.post('/driver/pings', { pings });
  const tap = async (name) => driver.post(`/rides/${(await town.latestRide()).id}/${name}`);

  const accept = (hail) =>
    town.time.held(async () => {
      await driver.put('/driver/online', { online: true });
      await report([{ lat: PICKUP.lat, lng: PICKUP.lng, ts: clock.now() }]);
      await hail();
      await expect.poll(() => driver.get('/driver/offer')).not.toBeNull();
      const { id: offerId } = await driver.get('/driver/offer');
      const answer = await driver.socket.emitWithAck(EVENT.offerResponse, {
        offerId,
        accept: true,
      });
      expect(answer).toMatchObject({ ok: true });
    });

  /** Drives the quoted route in the quoted time, unless given another, and completes the ride. */
  const finish = (minutes) =>
    town.time.held(async () => {
      const { polyline, quotedMin } = await town.latestRide();
      const line = decodeLine(polyline);
      const duration = Math.round((minutes ?? quotedMin) * MINUTE);
      const steps = Math.floor(duration / TRIP_PING_MS);
      const pings = Array.from({ length: steps + 1 }, (_, step) => ({
        ...pointAt(line, (line.length * step) / steps),
        ts: clock.now() + step * TRIP_PING_MS,
      }));
      await town.time.pass(duration);
      await report(pings);
      await tap('complete');
    });

  /** Takes the ride that `hail` requests all the way. */
  const serve = (hail, minutes) =>
    town.time.held(async () => {
      await accept(hail);
      await tap('arrive');
      await tap('start');
      await finish(minutes);
    });

  return { accept, tap, finish, serve };
}
