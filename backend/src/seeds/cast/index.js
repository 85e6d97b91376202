import { SECOND } from '../../../../common/rules.js';
import { createApiClient, untilConnected } from '../../apiClient.js';
import { endSessions, openSession } from '../../services/accounts/sessions.js';
import { lastFixOf } from '../../services/tracking/fixes.js';
import { SCRIPTED_DRIVERS, SCRIPTED_RIDERS } from '../people.js';
import { createDriverSeats } from './driverSeat.js';
import { startScriptedDriver } from './scriptedDriver.js';
import { startScriptedRider } from './scriptedRider.js';
import { skipAhead } from './skip.js';
import { createStage } from './stage.js';

const CUE_EVERY_MS = SECOND / 2;

/** The scripted people. They come on once `enter` is given the running server's address. */
export function createCast(ctx, moveClock) {
  const carOf = createDriverSeats(ctx);
  const sockets = [];
  let stage, timer, playing;
  let lastTurn = Promise.resolve();

  /** Real time and skips take turns. Not as background work, which a skip waits for. */
  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  /** Signed in directly, since the limit on codes would stop a demo that is restarted often. */
  async function bringOn(url, person, start) {
    const { id, driver } = await ctx.db.user.findUniqueOrThrow({
      where: { email: person.contact },
      include: { driver: true },
    });
    await endSessions(ctx, { userId: id });
    const api = createApiClient(() => url, await openSession(ctx, id));
    const socket = await untilConnected(api.openSocket());
    sockets.push(socket);
    const lastPosition = driver && lastFixOf(driver);
    return [id, await start({ api, socket }, ctx.clock, { ...person, lastPosition })];
  }

  function playInRealTime() {
    playing ??= inTurn(stage.play)
      .catch((err) => ctx.log.error({ err }, 'a scripted person failed'))
      .finally(() => (playing = null));
  }

  return {
    carOf,
    enter: (url) =>
      inTurn(async () => {
        const all = async (people, start) =>
          new Map(await Promise.all(people.map((person) => bringOn(url, person, start))));
        const drivers = await all(SCRIPTED_DRIVERS, startScriptedDriver);
        const riders = await all(SCRIPTED_RIDERS, startScriptedRider);
        stage = createStage(ctx, { drivers, riders, carOf, moveClock });
        await stage.cue();
        timer = setInterval(playInRealTime, CUE_EVERY_MS);
      }),
    skipAhead: (userId) => inTurn(() => skipAhead(stage, userId)),
    advance: (milliseconds) =>
      inTurn(async () => {
        const goal = ctx.clock.now() + milliseconds;
        await stage.playUntil(() => goal);
        await stage.play();
      }),
    leave() {
      clearInterval(timer);
      return inTurn(() => sockets.forEach((socket) => socket.close()));
    },
  };
}
