import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Vibration } from 'react-native';

const CHANNEL = 'rides';

/** An inactive iOS app is still on screen, where its own notifications are not shown. */
export const isInFront = () => ['active', 'inactive'].includes(AppState.currentState);

export async function askToAlert() {
  // Android 13 shows its question only once a channel exists. iOS has none and ignores this.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Offers and ride updates',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

export const mayAlert = async () => (await Notifications.getPermissionsAsync()).granted;

export const openAlertSettings = () => Linking.openSettings();

export function buzz(tone) {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  return Haptics.notificationAsync(tone === 'good' || tone === 'info' ? Success : Warning);
}

/** Stronger than `buzz`: it can be felt through a car's phone mount. */
export const vibrate = () => Vibration.vibrate();

const schedule = ({ id, title, body, urgent }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: urgent ? 'timeSensitive' : 'active' },
    trigger: { ...trigger, channelId: CHANNEL },
  });

/** Made on the phone itself: no push service is involved. */
export const showAlert = (message) => schedule(message);

/** The system shows it, even if the app has been put to sleep. It replaces one with the same id. */
export const showAlertLater = (message, milliseconds) =>
  schedule(message, {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.round(milliseconds / 1000),
  });

export const removeAlert = (id) =>
  Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
