// The server places a ping or a tap by how long before `sentAt` it was stamped. That goes wrong if
// the phone's clock is set in between, so what is kept on the phone is first moved to the new clock.
// A record is `{ ts, lead }`: its stamp, and the server's lead over the phone as last heard by then.
import { SECOND } from '../../../common/rules.js';

/** A slow answer alone can change the measured lead by up to half of this. */
const SMALLEST_CHANGE_MS = 30 * SECOND;

/** The time from each record to the next, in the order of recording, and from the last until now. */
const stepsOf = (records, now) => records.map(({ ts }, at) => (records[at + 1]?.ts ?? now) - ts);

/** Records that follow each other closely up to now cannot hide a change of the clock. */
export const mayHideClockChange = (records, now) =>
  stepsOf(records, now).some((step) => Math.abs(step) > SMALLEST_CHANGE_MS);

/** The step in which the clock was moved by `change`, or undefined if none can hold it. */
function stepHolding(change, steps) {
  const rising = [...steps].sort((a, b) => a - b);
  if (change > 0) return rising.find((step) => step > change - SMALLEST_CHANGE_MS / 2);
  // A clock that was put back shows as a step backwards, unless that fell in a long pause.
  return rising[0] < -SMALLEST_CHANGE_MS / 2 ? rising[0] : rising.at(-1);
}

/** The records with their stamps on the present clock, over which the server has this `lead`. */
export function onPresentClock(records, { now, lead }) {
  const earlierLead = records.find((record) => record.lead !== undefined)?.lead;
  const change = earlierLead - lead;
  if (!(Math.abs(change) > SMALLEST_CHANGE_MS)) return records;

  const steps = stepsOf(records, now);
  const lastOnOldClock = steps.indexOf(stepHolding(change, steps));
  return records.map((record, at) => ({
    ...record,
    ts: at <= lastOnOldClock ? record.ts + change : record.ts,
    lead,
  }));
}
