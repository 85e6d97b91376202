import { HOUR, MINUTE } from '../../../../common/rules.js';
import { DEADLINE, schedule, unschedule } from '../deadlines/schedule.js';

/** A ride with no ping or tap is ended only after this long, as its driver may be out of signal. */
export const ABANDONED_AFTER_MS = 2 * HOUR;
const TIME_TO_RECONNECT_MS = 5 * MINUTE;

export const watchForAbandonment = ({ tx, ride, now }) =>
  schedule(tx, DEADLINE.abandonment, ride.id, now + ABANDONED_AFTER_MS);

export const stopWatchingForAbandonment = ({ tx, ride }) =>
  unschedule(tx, [DEADLINE.abandonment], ride.id);

/** While the server was down no phone could reach it, so each gets time to send what it kept. */
export function waitForPhones({ db, clock }) {
  const dueAt = new Date(clock.now() + TIME_TO_RECONNECT_MS);
  return db.deadline.updateMany({
    where: { kind: DEADLINE.abandonment, dueAt: { lt: dueAt } },
    data: { dueAt },
  });
}
