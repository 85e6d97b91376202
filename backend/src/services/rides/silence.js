import { HOUR, MINUTE } from '../../../../common/rules.js';
import { DEADLINE, schedule } from '../deadlines/schedule.js';

/** Nothing is ended sooner, since the driver may only be out of signal. */
export const SILENCE_MS = 2 * HOUR;
const TIME_TO_RECONNECT_MS = 5 * MINUTE;

export const watchForAbandonment = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.abandonment, ride.id, now + SILENCE_MS);

/** After a start or an outage the silence may have been ours, and phones may hold pings and taps. */
export function waitForPhones({ db, clock }) {
  const dueAt = new Date(clock.now() + TIME_TO_RECONNECT_MS);
  return db.deadline.updateMany({
    where: { kind: DEADLINE.abandonment, dueAt: { lt: dueAt } },
    data: { dueAt },
  });
}
