import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'shift';
let current;

/**
 * `{ userId, rideId, finished, taps, handover }` while the driver shares their position, else null.
 * It is stored apart from the Redux state because the background task may run without a store.
 */
export function readShift() {
  current ??= AsyncStorage.getItem(KEY).then(JSON.parse);
  return current;
}

export async function writeShift(shift) {
  // A copy, so that `replaceShift` can tell this shift from an equal one that came before.
  current = Promise.resolve(shift && { ...shift });
  try {
    await (shift ? AsyncStorage.setItem(KEY, JSON.stringify(shift)) : AsyncStorage.removeItem(KEY));
  } catch {
    // On a full phone, the shift lasts as long as the app does.
  }
}

/** The count only rises, so an answer that was slow on its way cannot stop the right device. */
export const isTakenOver = (handover, handovers) => handover !== null && handovers > handover;

/** For slow work: a sign-out or a new sign-in in the meantime has the last word. */
export async function replaceShift(seen, shift) {
  const reading = readShift();
  if ((await reading) === seen && reading === current) await writeShift(shift);
}
