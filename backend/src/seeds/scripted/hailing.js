import { MINUTE, SECOND } from '../../../../common/rules.js';
import { driverAsked, isRiderAbout, rideOf } from './townState.js';
import { tripNear } from './trips.js';

const HAIL_AFTER_MS = { first: 3 * SECOND, next: 15 * SECOND, riderAbout: 2 * MINUTE };
/** Long enough for the search to have asked a driver, if it can. */
const UNANSWERED_MS = 3 * SECOND;

/** Whether a search has no user left to ask: it is asking a scripted driver, or nobody. */
export function hasNoUserToAsk(search, drivers, now) {
  const asked = driverAsked(search);
  return asked ? drivers.has(asked) : now - search.searchStartedAt >= UNANSWERED_MS;
}

/** Has scripted riders request rides from users who wait to drive. */
export function createHailing(ctx, { riders, drivers, scriptedIds, layout }) {
  let waitingSince = new Map();
  const hailed = new Set();
  let turn = 0;

  async function hail({ userId, position }, town) {
    const free = [...riders].filter(([id]) => !rideOf(town.rides, id));
    if (free.length === 0) return false;
    const [, rider] = free[turn % free.length];
    waitingSince.delete(userId);
    hailed.add(userId);
    await rider.request(tripNear(layout.landmarks, position, turn++));
    return true;
  }

  /** Cancels a scripted rider's request if no user will drive it, or if a user needs the driver. */
  async function giveWay({ searches }) {
    const userWaits = searches.some((ride) => !riders.has(ride.riderId) && !driverAsked(ride));
    for (const ride of searches.filter(({ riderId }) => riders.has(riderId))) {
      const unwanted = hasNoUserToAsk(ride, drivers, ctx.clock.now());
      if (userWaits || unwanted) await riders.get(ride.riderId).cancel(ride.id);
    }
  }

  async function hailWhoeverWaits(town) {
    const now = ctx.clock.now();
    const asked = new Set(town.searches.map(driverAsked));
    const waitingDrivers = town.waitingDrivers.filter(({ userId }) => !asked.has(userId));
    waitingSince = new Map(
      waitingDrivers.map(({ userId }) => [userId, waitingSince.get(userId) ?? now]),
    );
    if (waitingDrivers.length === 0 || asked.has(undefined)) return;

    const { first, next, riderAbout } = HAIL_AFTER_MS;
    const heldBack = await isRiderAbout(ctx, scriptedIds);
    const patience = (userId) => (heldBack ? riderAbout : hailed.has(userId) ? next : first);
    const due = waitingDrivers.find(
      ({ userId }) => now - waitingSince.get(userId) >= patience(userId),
    );
    if (due) await hail(due, town);
  }

  return { hail, giveWay, hailWhoeverWaits };
}
