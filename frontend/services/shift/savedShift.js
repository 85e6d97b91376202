import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'shift';
let current;

/**
 * `{ userId, rideId, started, finished, taps, handover }` while the driver shares their position,
 * else null. It is stored apart from the Redux state because the task may run without a store.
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

/** Writes `shift` only if the `seen` one has not been replaced meanwhile, as by a sign-out. */
export async function replaceShift(seen, shift) {
  const reading = readShift();
  if ((await reading) === seen && reading === current) await writeShift(shift);
}
