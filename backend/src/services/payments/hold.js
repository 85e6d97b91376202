import { DEADLINE, schedule } from '../deadlines/schedule.js';
import { giveUpTimeOf } from './attempts.js';
import { operationsOf } from './ledger.js';

/** For a request whose hold has no outcome. Returns why it must end, or else sets its deadline. */
export async function awaitHold({ tx, ride, now }) {
  const [hold] = await operationsOf(tx, ride.id);
  if (now >= giveUpTimeOf(hold)) return hold.bankUrl ? 'bank_unconfirmed' : 'processor_down';
  await schedule(tx, DEADLINE.search, ride.id, giveUpTimeOf(hold));
}
