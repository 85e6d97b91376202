import AsyncStorage from '@react-native-async-storage/async-storage';
import { leadAtLastAnswer } from '../server/clock';
import { mayHideClockChange, onPresentClock } from './clockChange';

/** Over two hours at the full rate. */
export const MAX_BACKLOG = 2000;

const keyOf = (userId) => `pings:${userId}`;
let lastTurn = Promise.resolve();
/** By user, a backlog that a full phone could not save. The trip must go on regardless. */
const unsaved = new Map();

/** The screen and the background task both write here, so each waits for the one before. */
function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

const read = async (userId) =>
  unsaved.get(userId) ?? JSON.parse(await AsyncStorage.getItem(keyOf(userId))) ?? [];

async function write(userId, records) {
  try {
    if (records.length > 0) await AsyncStorage.setItem(keyOf(userId), JSON.stringify(records));
    else await AsyncStorage.removeItem(keyOf(userId));
    unsaved.delete(userId);
  } catch {
    unsaved.set(userId, records);
  }
}

const change = (userId, edit) => inTurn(async () => write(userId, edit(await read(userId))));

const isPing = (record) => !record.tap;
const markOf = ({ rideId, name }) => `${rideId} ${name}`;
const withLead = (record) => ({ ...record, lead: leadAtLastAnswer() });

/** Drops the ping that is missed least, so a very long trip is thinned but keeps both its ends. */
function thinned(records) {
  while (records.length > MAX_BACKLOG) {
    const gapWithout = (index) =>
      isPing(records[index]) ? Math.abs(records[index + 1].ts - records[index - 1].ts) : Infinity;
    let spare = 1;
    for (let index = 2; index < records.length - 1; index++) {
      if (gapWithout(index) < gapWithout(spare)) spare = index;
    }
    records.splice(spare, 1);
  }
  return records;
}

/**
 * A driver's trip pings that the server has not yet said it stored, oldest first. The moments of
 * their queued taps lie among them, so that a change of the phone's clock is undone for both alike.
 */
export const backlog = {
  of: (userId) =>
    inTurn(async () => (await read(userId)).filter(isPing).map(({ lead, ...ping }) => ping)),

  add: (userId, pings) => change(userId, (kept) => thinned([...kept, ...pings.map(withLead)])),

  remove(userId, pings) {
    const stored = new Set(pings.map(({ ts }) => ts));
    return change(userId, (kept) => kept.filter((one) => !isPing(one) || !stored.has(one.ts)));
  },

  addTap: (tap) =>
    change(tap.userId, (kept) => [
      ...kept.filter((record) => record.tap !== markOf(tap)),
      withLead({ tap: markOf(tap), ts: tap.tappedAt }),
    ]),

  /** When the tap was made, on the same clock as the pings. */
  timeOfTap: (tap) =>
    inTurn(async () => {
      const mark = (await read(tap.userId)).find((record) => record.tap === markOf(tap));
      return mark?.ts ?? tap.tappedAt;
    }),

  removeTap: (tap) =>
    change(tap.userId, (kept) => kept.filter((record) => record.tap !== markOf(tap))),

  mayHideClockChange: (userId) =>
    inTurn(async () => mayHideClockChange(await read(userId), Date.now())),

  /** Call it just after an answer from the server. */
  moveToPresentClock: (userId) =>
    change(userId, (kept) => onPresentClock(kept, { now: Date.now(), lead: leadAtLastAnswer() })),

  clear: (userId) => inTurn(() => write(userId, [])),
};
