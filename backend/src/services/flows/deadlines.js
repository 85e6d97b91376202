import { DEADLINE } from '../deadlines/schedule.js';
import { startDueWork } from '../deadlines/worker.js';
import { watchCardSetup } from '../payments/cardSetups.js';
import { waitForPhones } from '../rides/abandonment.js';
import { announceAccount } from './account.js';
import { changeRide } from './changeRide.js';
import { carryOutDeletion } from './deletion.js';
import { enterReversal } from './paymentNews.js';
import { carWatched, decisionOverdue, paymentOverdue, searchGoesOn, settleRide } from './ride.js';
import { endIfAbandoned } from './rideActions/stuckRides.js';
import { sweep } from './sweep.js';

const onRide = (step) => (ctx, rideId) => changeRide(ctx, rideId, step);

/** Each may run twice, since a slow process cannot be told from a dead one. */
const HANDLERS = {
  [DEADLINE.search]: onRide(searchGoesOn),
  [DEADLINE.carWatch]: onRide(carWatched),
  [DEADLINE.undecided]: onRide(decisionOverdue),
  [DEADLINE.payment]: settleRide,
  [DEADLINE.stuckPayment]: onRide(paymentOverdue),
  [DEADLINE.reversal]: enterReversal,
  [DEADLINE.cardSetup]: watchCardSetup,
  [DEADLINE.abandonment]: endIfAbandoned,
  [DEADLINE.accountNews]: announceAccount,
  [DEADLINE.deletion]: carryOutDeletion,
  [DEADLINE.sweep]: sweep,
};

/** Returns the function that a server calls again and again. */
export function createDeadlinePoll(ctx) {
  let lostDatabase = false;
  return async () => {
    try {
      if (lostDatabase) await waitForPhones(ctx);
      await startDueWork(ctx, HANDLERS);
      lostDatabase = false;
    } catch (error) {
      lostDatabase = true;
      throw error;
    }
  };
}

/** Works until nothing is due, for those who move the clock. */
export async function finishDueWork(ctx) {
  do await ctx.background.idle();
  while ((await startDueWork(ctx, HANDLERS)) > 0);
}
