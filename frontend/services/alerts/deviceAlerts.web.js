import * as Haptics from 'expo-haptics';

/** The browser build raises in-app messages only, whether or not its tab is showing. */
export const isInFront = () => true;
export const askToAlert = async () => true;
export const mayAlert = async () => true;
export const openAlertSettings = async () => {};
export const showAlert = async () => {};
export const removeAlert = async () => {};

export async function buzz() {
  // Browsers log an error for a vibration before the first touch.
  if (navigator.userActivation?.hasBeenActive) await Haptics.notificationAsync();
}
