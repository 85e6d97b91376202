import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

/** The browser build raises in-app messages only, whether or not its tab is showing. */
export const isInFront = () => true;
export const askToAlert = async () => true;
export const mayAlert = async () => true;
export const openAlertSettings = async () => {};
export const showAlert = async () => {};
export const showAlertLater = async () => {};
export const removeAlert = async () => {};

// Browsers log an error for a vibration before the first touch.
const mayVibrate = () => navigator.userActivation?.hasBeenActive;

export async function buzz() {
  if (mayVibrate()) await Haptics.notificationAsync();
}

export function vibrate() {
  if (mayVibrate()) Vibration.vibrate();
}
