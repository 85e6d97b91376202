import { RIDE } from '../../../../common/rides.js';
import { HOUR } from '../../../../common/rules.js';
import { Refusal } from '../../refusal.js';
import { driverAsked, rideOf } from './townState.js';

const LONGEST_SKIP_MS = 2 * HOUR;

const cannotSkip = (message) => new Refusal(409, 'nothing_to_skip', message);

async function bringRider({ ctx, letEveryoneAct, hailing }, userId) {
  // If the user has only just come online, their position is not stored yet, and the scripted
  // drivers are still online.
  await ctx.tracker.flush();
  const town = await letEveryoneAct();
  const driver = town.waitingDrivers.find((waiting) => waiting.userId === userId);
  if (!driver) throw cannotSkip('Request a ride, or go online as a driver, and then skip ahead.');
  if (town.searches.some((ride) => driverAsked(ride) === userId)) {
    throw cannotSkip('Accept or decline the offer first.');
  }
  if (!(await hailing.hail(driver, town))) throw cannotSkip('Every scripted rider is on a trip.');
}

/**
 * Moves time on until the user's ride takes its next step, or that step is a person's to take.
 * A driver who is waiting for a request gets one.
 */
export async function skipAhead(simulation, userId) {
  const { ctx, drivers, carOf } = simulation;
  const town = await simulation.readTown();
  const before = rideOf(town.rides, userId);
  if (!before) return bringRider(simulation, userId);

  const limit = ctx.clock.now() + LONGEST_SKIP_MS;
  async function nextStepAt({ rides }) {
    const ride = rides.find(({ id }) => id === before.id);
    if (ride?.status !== before.status) return 0;
    const driverId = driverAsked(ride);
    if (!driverId || drivers.has(driverId)) return limit;
    const isDriving = ride.status === RIDE.accepted || ride.status === RIDE.inProgress;
    return isDriving ? (await carOf(driverId)).drive.arriveAt : 0;
  }

  if ((await nextStepAt(town)) <= ctx.clock.now()) {
    throw cannotSkip(
      before.driverId === userId
        ? 'You are there. The next tap is yours.'
        : 'A person is driving this ride, and the next tap is theirs.',
    );
  }
  return simulation.runUntil(nextStepAt);
}
