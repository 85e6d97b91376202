import AsyncStorage from '@react-native-async-storage/async-storage';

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

async function write(userId, pings) {
  try {
    if (pings.length > 0) await AsyncStorage.setItem(keyOf(userId), JSON.stringify(pings));
    else await AsyncStorage.removeItem(keyOf(userId));
    unsaved.delete(userId);
  } catch {
    unsaved.set(userId, pings);
  }
}

const change = (userId, edit) => inTurn(async () => write(userId, edit(await read(userId))));

/** Drops the ping that is missed least, so a very long trip is thinned but keeps both its ends. */
function thinned(pings) {
  while (pings.length > MAX_BACKLOG) {
    const gapWithout = (index) => pings[index + 1].ts - pings[index - 1].ts;
    let spare = 1;
    for (let index = 2; index < pings.length - 1; index++) {
      if (gapWithout(index) < gapWithout(spare)) spare = index;
    }
    pings.splice(spare, 1);
  }
  return pings;
}

/** A driver's trip pings that the server has not yet said it stored, oldest first. */
export const backlog = {
  of: (userId) => inTurn(() => read(userId)),

  add: (userId, pings) => change(userId, (kept) => thinned([...kept, ...pings])),

  remove(userId, pings) {
    const stored = new Set(pings.map(({ ts }) => ts));
    return change(userId, (kept) => kept.filter(({ ts }) => !stored.has(ts)));
  },

  clear: (userId) => inTurn(() => write(userId, [])),
};
