import { nextRideInLine } from '../dispatch/candidates.js';
import { offerToNearest } from '../dispatch/search.js';
import { changeRide } from './changeRide.js';

/**
 * Lets the waiting rides choose among the free drivers, in the order in which they were requested.
 * Every offer is made here. It is called when a ride starts to wait and when a driver comes free
 * or moves, so waiting itself costs nothing. Several processes may run it at once.
 */
export async function offerWaitingRides(ctx) {
  const served = [];
  for (let id; (id = await nextRideInLine(ctx.db, ctx.clock.now(), served));) {
    served.push(id);
    await changeRide(ctx, id, offerToNearest);
  }
}
