import { SECOND } from '../../../../common/rules.js';
import { finishDueWork } from '../../services/flows/deadlines.js';
import { createHailing, hasNoUserToAsk } from './hailing.js';
import { readTownState } from './townState.js';

const SHORTEST_STEP_MS = SECOND;
const SEARCH_STEP_MS = 2 * SECOND;

/** Runs the scripted `drivers` and `riders`, both maps by user id, in real time or faster. */
export function createSimulation(ctx, { drivers, riders, carOf, moveClock, layout }) {
  const scriptedIds = [...drivers.keys(), ...riders.keys()];
  const hailing = createHailing(ctx, { drivers, riders, scriptedIds, layout });
  const readTown = () => readTownState(ctx, scriptedIds);

  /** Scripted drivers go offline while a user waits to drive, unless that leaves a rider waiting. */
  const areDriversNeeded = ({ waitingDrivers, searches }) =>
    waitingDrivers.length === 0 ||
    searches.some(
      (ride) => !riders.has(ride.riderId) && hasNoUserToAsk(ride, drivers, ctx.clock.now()),
    );

  /** Has everyone do what is due, and returns the town's state from before that. */
  async function letEveryoneAct({ stored } = {}) {
    const town = await readTown();
    await hailing.giveWay(town);
    const onDuty = areDriversNeeded(town);
    const acts = [...drivers.values(), ...riders.values()].map((one) =>
      one.act({ onDuty, stored }),
    );
    const failure = (await Promise.allSettled(acts)).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    return town;
  }

  /** Moves the clock to the time that `goalOf` gives, stopping at each scripted step on the way. */
  async function runUntil(goalOf) {
    for (;;) {
      await letEveryoneAct({ stored: true });
      await finishDueWork(ctx);
      const town = await readTown();
      const goal = await goalOf(town);
      const now = ctx.clock.now();
      if (goal <= now) return;
      const steps = [...drivers.values()].map((driver) => driver.dueAt() - now);
      if (town.searches.length > 0) steps.push(SEARCH_STEP_MS);
      moveClock(Math.min(goal - now, Math.max(SHORTEST_STEP_MS, Math.min(...steps))));
    }
  }

  return {
    ctx,
    drivers,
    carOf,
    hailing,
    readTown,
    letEveryoneAct,
    runUntil,
    tick: async () => hailing.hailWhoeverWaits(await letEveryoneAct()),
  };
}
