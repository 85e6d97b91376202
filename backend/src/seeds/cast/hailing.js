import { MINUTE, SECOND } from '../../../../common/rules.js';
import { driverAsked, isRiderAbout, rideOf } from './scene.js';
import { tripNear } from './scriptedRider.js';

const HAIL_AFTER_MS = { first: 3 * SECOND, next: 15 * SECOND, riderAbout: 2 * MINUTE };
/** Long enough for the search to have asked a driver, if it can. */
const UNANSWERED_MS = 3 * SECOND;

/** Whether a search has got past the people at the wheel, to a scripted driver or to nobody. */
export function hasPassedPeople(search, drivers, now) {
  const asked = driverAsked(search);
  return asked ? drivers.has(asked) : now - search.searchStartedAt >= UNANSWERED_MS;
}

/** Sends scripted riders to the people in a driver's seat, and keeps them out of everyone's way. */
export function createHailing(ctx, { riders, drivers, scriptedIds }) {
  let waitingSince = new Map();
  const hailed = new Set();
  let turn = 0;

  async function hail({ userId, position }, scene) {
    const free = [...riders].filter(([id]) => !rideOf(scene.rides, id));
    if (free.length === 0) return false;
    const [, rider] = free[turn % free.length];
    waitingSince.delete(userId);
    hailed.add(userId);
    await rider.request(tripNear(position, turn++));
    return true;
  }

  /** A scripted rider wants only a person for a driver, and yields to a person who needs one. */
  async function giveWay({ searches }) {
    const personWaits = searches.some((ride) => !riders.has(ride.riderId) && !driverAsked(ride));
    for (const ride of searches.filter(({ riderId }) => riders.has(riderId))) {
      const unwanted = hasPassedPeople(ride, drivers, ctx.clock.now());
      if (personWaits || unwanted) await riders.get(ride.riderId).cancel(ride.id);
    }
  }

  async function hailWhoeverWaits(scene) {
    const now = ctx.clock.now();
    const asked = new Set(scene.searches.map(driverAsked));
    const seats = scene.seats.filter(({ userId }) => !asked.has(userId));
    waitingSince = new Map(seats.map(({ userId }) => [userId, waitingSince.get(userId) ?? now]));
    if (seats.length === 0 || asked.has(undefined)) return;

    const { first, next, riderAbout } = HAIL_AFTER_MS;
    const heldBack = await isRiderAbout(ctx, scriptedIds);
    const patience = (userId) => (heldBack ? riderAbout : hailed.has(userId) ? next : first);
    const due = seats.find(({ userId }) => now - waitingSince.get(userId) >= patience(userId));
    if (due) await hail(due, scene);
  }

  return { hail, giveWay, hailWhoeverWaits };
}
