import { SECOND } from '../../../../common/rules.js';
import { finishDueWork } from '../../services/flows/deadlines.js';
import { createHailing, hasPassedPeople } from './hailing.js';
import { readScene } from './scene.js';

const SHORTEST_STEP_MS = SECOND;
const SEARCH_STEP_MS = 2 * SECOND;

/** Cues the scripted `drivers` and `riders`, both maps by user id, in real time or faster. */
export function createStage(ctx, { drivers, riders, carOf, moveClock }) {
  const scriptedIds = [...drivers.keys(), ...riders.keys()];
  const hailing = createHailing(ctx, { drivers, riders, scriptedIds });
  const look = () => readScene(ctx, scriptedIds);

  /** Scripted drivers stand aside for a person at the wheel, until that leaves a rider waiting. */
  const areDriversNeeded = ({ seats, searches }) =>
    seats.length === 0 ||
    searches.some(
      (ride) => !riders.has(ride.riderId) && hasPassedPeople(ride, drivers, ctx.clock.now()),
    );

  async function cue({ stored } = {}) {
    const scene = await look();
    await hailing.giveWay(scene);
    const onDuty = areDriversNeeded(scene);
    const acts = [...drivers.values(), ...riders.values()].map((one) =>
      one.act({ onDuty, stored }),
    );
    const failure = (await Promise.allSettled(acts)).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    return scene;
  }

  /** Jumps from one scripted step to the next, so that every car keeps its own timetable. */
  async function playUntil(goalOf) {
    for (;;) {
      await cue({ stored: true });
      await finishDueWork(ctx);
      const scene = await look();
      const goal = await goalOf(scene);
      const now = ctx.clock.now();
      if (goal <= now) return;
      const steps = [...drivers.values()].map((driver) => driver.dueAt() - now);
      if (scene.searches.length > 0) steps.push(SEARCH_STEP_MS);
      moveClock(Math.min(goal - now, Math.max(SHORTEST_STEP_MS, Math.min(...steps))));
    }
  }

  return {
    ctx,
    drivers,
    carOf,
    hailing,
    readScene: look,
    cue,
    playUntil,
    play: async () => hailing.hailWhoeverWaits(await cue()),
  };
}
