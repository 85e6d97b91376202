import { RIDE, pickupOf } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { MINUTE } from '../../../../common/rules.js';
import { newestFirst } from '../paging.js';
import { REAL_RIDES } from '../rides/history.js';

const RETRY_WITHIN_MS = MINUTE;
/** A pickup that follows the phone's position moves a little between two requests. */
const SAME_PICKUP_METRES = 100;

/** When the rider first asked, if this quote retries a search that has just found nobody. */
export async function firstRequestOf(db, quote, now) {
  const theirs = { riderId: quote.riderId, ...REAL_RIDES };
  const [last] = await db.ride.findMany(newestFirst(theirs, { limit: 1 }));
  const isRetry =
    last?.status === RIDE.noDriver &&
    now - last.endedAt <= RETRY_WITHIN_MS &&
    metresBetween(pickupOf(last), pickupOf(quote)) <= SAME_PICKUP_METRES;
  return isRetry ? (last.firstRequestedAt ?? last.requestedAt) : null;
}
