import { SECOND } from '../../../../common/rules.js';
import { createApiClient, untilConnected } from '../../apiClient.js';
import { endSessions, openSession } from '../../services/accounts/sessions.js';
import { lastFixOf } from '../../services/tracking/fixes.js';
import { SCRIPTED_DRIVERS, SCRIPTED_RIDERS } from '../people.js';
import { createUserCars } from './userCars.js';
import { startScriptedDriver } from './scriptedDriver.js';
import { startScriptedRider } from './scriptedRider.js';
import { skipAhead } from './skip.js';
import { createSimulation } from './simulation.js';

const TICK_MS = SECOND / 2;

/** The scripted people. They begin once `start` is given the running server's address. */
export function createScriptedPeople(ctx, moveClock, layout) {
  const carOf = createUserCars(ctx, layout);
  const sockets = [];
  let simulation, timer, ticking;
  let lastTurn = Promise.resolve();

  /** Runs ticks and skips one at a time. A skip waits for `ctx.background`, so they stay out of it. */
  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  /** Signed in directly, since the limit on codes would stop a demo that is restarted often. */
  async function signInAndStart(url, person, startPerson) {
    const { id, driver } = await ctx.db.user.findUniqueOrThrow({
      where: { email: person.contact },
      include: { driver: true },
    });
    await endSessions(ctx, { userId: id });
    const api = createApiClient(() => url, await openSession(ctx, id));
    const socket = await untilConnected(api.openSocket());
    sockets.push(socket);
    const lastPosition = driver && lastFixOf(driver);
    return [id, await startPerson({ api, socket }, ctx.clock, { ...person, lastPosition })];
  }

  function tickInRealTime() {
    ticking ??= inTurn(simulation.tick)
      .catch((err) => ctx.log.error({ err }, 'a scripted person failed'))
      .finally(() => (ticking = null));
  }

  return {
    carOf,
    start: (url) =>
      inTurn(async () => {
        const all = async (people, startPerson) =>
          new Map(
            await Promise.all(people.map((person) => signInAndStart(url, person, startPerson))),
          );
        const atStands = SCRIPTED_DRIVERS.map((one, i) => ({ ...one, stand: layout.stands[i] }));
        const drivers = await all(atStands, startScriptedDriver);
        const riders = await all(SCRIPTED_RIDERS, startScriptedRider);
        simulation = createSimulation(ctx, { drivers, riders, carOf, moveClock, layout });
        await simulation.letEveryoneAct();
        timer = setInterval(tickInRealTime, TICK_MS);
      }),
    skipAhead: (userId) => inTurn(() => skipAhead(simulation, userId)),
    advance: (milliseconds) =>
      inTurn(async () => {
        const goal = ctx.clock.now() + milliseconds;
        await simulation.runUntil(() => goal);
        await simulation.tick();
      }),
    stop() {
      clearInterval(timer);
      return inTurn(() => sockets.forEach((socket) => socket.close()));
    },
  };
}
